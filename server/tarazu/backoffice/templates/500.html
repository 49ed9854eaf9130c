{% extends "backoffice/standalone.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p>The page could not be loaded. Go back and try again in a moment.</p>
{% endblock %}
