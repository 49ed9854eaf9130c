{% extends "backoffice/orders/action.html" %}

{% block heading %}Revise the quote{% endblock %}
{% block introduction %}<p>The seller gets the new quote in the app and by SMS.</p>{% endblock %}
{% block submit %}<button class="button primary" type="submit">Save quote</button>{% endblock %}
