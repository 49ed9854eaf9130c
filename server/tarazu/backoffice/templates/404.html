{% extends "backoffice/standalone.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
  <h1>Page not found</h1>
  <p>This page does not exist, or what it showed has been erased. Go back and try another link.</p>
{% endblock %}
