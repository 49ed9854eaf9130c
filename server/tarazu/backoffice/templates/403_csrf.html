{% extends "backoffice/error.html" %}

{% block title %}This page has expired{% endblock %}

{% block message %}
  <h1>This page has expired</h1>
  <p>Nothing was saved. Go back, reload the page and try again. Cookies must be allowed.</p>
{% endblock %}
