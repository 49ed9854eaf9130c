{% extends "backoffice/orders/action.html" %}

{% block heading %}Cancel this order{% endblock %}
{% block introduction %}<p>This frees the slot and sends the seller an SMS. It cannot be undone.</p>{% endblock %}
{% block submit %}<button class="button danger" type="submit">Cancel order</button>{% endblock %}
