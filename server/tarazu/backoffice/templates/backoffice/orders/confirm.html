{% extends "backoffice/orders/action.html" %}
{% load backoffice %}

{% block layout_class %}{% if form.errors %}panel-first{% endif %}{% endblock %}
{% block heading %}Confirm this order{% endblock %}
{% block action_url %}{% url "admin:orders_order_confirm" order.id %}{% endblock %}

{% block introduction %}
  <p>
    {% if view.estimate_inr %}
      The seller's weights come to about <b>{{ view.estimate_inr|inr }}</b> at today's rates.
      {% if view.has_unweighed_items %}Add the items that have no weight.{% endif %}
    {% else %}
      The seller gave no weight, so quote from the photos.
    {% endif %}
  </p>
{% endblock %}

{% block submit %}<button class="button primary" type="submit">Confirm order</button>{% endblock %}

{% block back %}
  {% if view.next_pending_order %}<a class="button" href="{% url 'admin:orders_order_change' view.next_pending_order.id %}">Skip</a>{% endif %}
{% endblock %}

{% block after_form %}<hr>{% include "backoffice/parts/change_links.html" %}{% endblock %}
