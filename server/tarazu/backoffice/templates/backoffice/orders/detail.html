{% extends "backoffice/orders/base.html" %}
{% load backoffice %}

{% block panel %}
  {% if order.status == "completed" %}
    <h2>Receipt</h2>
    {% include "backoffice/parts/receipt.html" %}
    {% for report in order.problem_reports.all %}
      <a class="notice {{ report.resolved_at|yesno:'success,error' }}" href="{% url 'admin:orders_problemreport_change' report.id %}">
        {{ report }}: {{ report.resolved_at|yesno:"resolved,open" }} {% include "backoffice/parts/icon.html" with name="chevron_right" %}
      </a>
    {% endfor %}
  {% elif order.status == "cancelled" %}
    <h2>Cancelled by the {{ order.cancelled_by }}</h2>
    <p>{{ order.cancel_reason|default:"No reason was given."|linebreaksbr }}</p>
  {% elif order.status == "pending" %}
    <h2>Waiting for a quote</h2>
  {% else %}
    <h2>Ready for pickup</h2>
    <ul class="pairs">
      <li>
        <span><small>Quote</small><b>{{ order.quoted_inr|inr }}</b></span>
        {% if perms.orders.change_order %}<a class="button" href="{% url 'admin:orders_order_revise_quote' order.id %}">Revise quote</a>{% endif %}
      </li>
      <li>
        <span><small>Collector</small><b>{{ order.collector|default:"Not assigned" }}</b></span>
        {% if perms.orders.change_order %}<a class="button" href="{% url 'admin:orders_order_assign_collector' order.id %}">{{ order.collector|yesno:"Change,Assign,Assign" }} collector</a>{% endif %}
      </li>
    </ul>
    {% if perms.orders.change_order %}
      <a class="button primary" href="{% url 'admin:orders_order_complete' order.id %}">Complete order</a>
      <hr>
      {% include "backoffice/parts/change_links.html" %}
    {% endif %}
  {% endif %}
{% endblock %}
