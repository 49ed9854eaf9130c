{% extends "backoffice/orders/action.html" %}

{% block heading %}Assign a collector{% endblock %}
{% block introduction %}<p>The seller sees the collector's name, and can call them.</p>{% endblock %}
{% block submit %}<button class="button primary" type="submit">Save collector</button>{% endblock %}
