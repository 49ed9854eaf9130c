{% extends "backoffice/base.html" %}
{% load backoffice %}

{% block content %}
  <div class="page">
    <div class="page-heading">
      <div><h2>{{ order.reference }}</h2><p>{{ order.slot_start|slot }} · {{ order.area }}</p></div>
      {% include "backoffice/parts/status.html" %}
    </div>

    {% if order.needs_address_review %}
      <form class="notice warning" method="post" action="{% url 'admin:orders_order_acknowledge_address' order.id %}">
        {% csrf_token %}
        <input type="hidden" name="version" value="{{ order.version }}">
        <span>The seller changed the address to “{{ order.address_line1 }}”. Tell the collector.</span>
        {# On an action's page, the button would discard what the operator typed. #}
        {% if perms.orders.change_order and request.resolver_match.url_name == "orders_order_change" %}
          <button class="button" type="submit">Mark as seen</button>
        {% endif %}
      </form>
    {% endif %}

    <div class="order-layout {% block layout_class %}panel-first{% endblock %}">
      <section class="card scrap">
        <h2>Scrap</h2>
        {% if order.photos.all %}
          <div class="photos">
            {% for photo in order.photos.all %}
              {% build_photo_url photo "full" as photo_url %}
              <a href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="Photo {{ forloop.counter }}"></a>
            {% endfor %}
          </div>
        {% endif %}
        <ul class="pairs">
          {% for item in order.items.all %}
            <li><b>{{ item.category }}</b><span>{% if item.est_weight_kg %}About {{ item.est_weight_kg|quantity }} kg{% else %}No weight given{% endif %}</span></li>
          {% endfor %}
        </ul>
        {% if order.notes %}<blockquote><small>Seller's note</small>{{ order.notes|linebreaksbr }}</blockquote>{% endif %}
      </section>
      <div class="side">
        <section class="card panel">{% block panel %}{% endblock %}</section>
        {% include "backoffice/parts/pickup_card.html" %}
      </div>
      {% include "backoffice/parts/history_card.html" %}
    </div>
  </div>
{% endblock %}
