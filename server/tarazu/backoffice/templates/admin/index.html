{% extends "backoffice/base.html" %}
{% load backoffice %}

{% block content %}
  {% url "admin:orders_order_changelist" as queue_url %}
  <div class="page">
    <div class="page-heading">
      <div><h2>{{ today|date:"l, j F" }}</h2><p>What needs doing</p></div>
      {% if perms.orders.view_order %}
        <form class="field search" action="{{ queue_url }}" role="search">{% include "backoffice/parts/search.html" %}</form>
      {% endif %}
    </div>

    <div class="tiles">
      {% for tile in tiles %}
        <a class="card tile" href="{{ tile.url }}">
          <span class="tile-icon {% if tile.row_count %}{{ tile.tone }}{% endif %}">{% include "backoffice/parts/icon.html" with name=tile.icon %}</span>
          <strong>{{ tile.row_count|count }}</strong>
          <span>{{ tile.title }}</span>
        </a>
      {% endfor %}
    </div>

    {% if perms.orders.view_order %}
      <div class="columns">
        <section class="card list">
          <header><h2>To confirm</h2><a class="link" href="{{ queue_url }}">Open the queue</a></header>
          {% include "backoffice/parts/order_rows.html" with orders=pending_orders %}
          {% if not pending_orders %}<p>Every order is confirmed. New bookings appear here.</p>{% endif %}
        </section>
        <section class="card list">
          <header><h2>Today's pickups</h2><a class="link" href="{% url 'admin:orders_order_pickup_sheet' %}">Pickup sheet</a></header>
          {% include "backoffice/parts/order_rows.html" with orders=todays_orders %}
          {% if not todays_orders %}<p>No confirmed pickup is left for today.</p>{% endif %}
        </section>
      </div>
    {% endif %}

    {% if perms.privacy.view_deletionrequest and deletion_requests %}
      <section class="card">
        <header><h2>Deletion requests</h2><a class="link" href="{% url 'admin:privacy_deletionrequest_changelist' %}">Open the list</a></header>
        <ul class="pairs">
          {% for seller in deletion_requests %}
            <li><b>{{ seller.phone|phone }}</b><span>Due by {{ seller.deletion_due_at|date }}</span></li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
  </div>
{% endblock %}
