{% extends "backoffice/standalone.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p>The page could not be loaded. Try again in a moment. If you were saving something, check whether it was saved.</p>
  {# Django renders this template without the request. An empty href is a GET of the same URL. #}
  <a class="button" href="">Try again</a>
{% endblock %}
