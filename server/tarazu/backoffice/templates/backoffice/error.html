{% extends "backoffice/standalone.html" %}

{% block content %}
  {% block message %}{% endblock %}
  {# Django renders the same error templates for the public pages, whose visitors cannot sign in. #}
  {% if "/admin" in request.path %}
    <a class="button" href="{% url 'admin:index' %}">Go to the start page</a>
  {% else %}
    <a class="button" href="{% url 'privacy-notice' %}">Go to the privacy notice</a>
  {% endif %}
{% endblock %}
