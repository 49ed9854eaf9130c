{% extends "backoffice/base.html" %}
{% load backoffice static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'backoffice/pickup-sheet.css' %}">
{% endblock %}

{% block content %}
  <div class="page">
    <div class="toolbar">
      <form class="filters" data-submit-on-change>
        {% for field in form %}{% include "backoffice/parts/field.html" %}{% endfor %}
      </form>
      <button class="button primary" type="button" x-on:click="window.print()">{% include "backoffice/parts/icon.html" with name="print" %} Print</button>
    </div>

    {% if pending_count %}
      <a class="notice warning" href="{% url 'admin:orders_order_changelist' %}?day={{ day.isoformat }}">
        {{ pending_count|count }} order{{ pending_count|pluralize }} for this day {{ pending_count|pluralize:"is,are" }} not confirmed yet, and so not on the sheet.
        {% include "backoffice/parts/icon.html" with name="chevron_right" %}
      </a>
    {% endif %}

    {% regroup orders by collector as sheets %}
    {% for collector, pickups in sheets %}
      <section class="card sheet">
        <header>
          <h2>{{ collector|default:"No collector yet" }} <small>{{ collector.phone|phone }}</small></h2>
          <span>{{ day|date:"l, j F Y" }} · {{ pickups|length }} pickup{{ pickups|length|pluralize }}</span>
        </header>
        <table>
          <thead>
            <tr><th>Slot</th><th>Area and address</th><th>Seller</th><th>Scrap</th><th>Quote</th><th class="handwritten">Weighed and paid</th></tr>
          </thead>
          <tbody>
            {% for order in pickups %}
              <tr>
                <td><b>{{ order.slot_start|slot_hours }}</b><br><a class="link" href="{% url 'admin:orders_order_change' order.id %}">{{ order.reference }}</a></td>
                <td><b>{{ order.area }}</b><br>{{ order.address_line1 }}{% if order.address_landmark %}, {{ order.address_landmark }}{% endif %}, {{ order.address_pincode }}</td>
                <td><a class="link" href="tel:{{ order.user.phone }}">{{ order.user.phone|phone }}</a></td>
                <td>{{ order|items }}{% if order.notes %}<br><i>{{ order.notes }}</i>{% endif %}</td>
                <td><b>{{ order.quoted_inr|inr }}</b></td>
                <td class="handwritten"></td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </section>
    {% empty %}
      <div class="card empty-state">
        {% include "backoffice/parts/icon.html" with name="local_shipping" %}
        <h2>No confirmed pickups on {{ day|date:"l, j F" }}</h2>
        <p>Choose another day or collector above.</p>
      </div>
    {% endfor %}
  </div>
{% endblock %}
