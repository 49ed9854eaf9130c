{% extends "backoffice/error.html" %}

{% block title %}Page not found{% endblock %}

{% block message %}
  <h1>Page not found</h1>
  <p>This page does not exist, or what it showed has been erased.</p>
{% endblock %}
