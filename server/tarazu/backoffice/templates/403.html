{% extends "backoffice/error.html" %}

{% block title %}No access{% endblock %}

{% block message %}
  <h1>No access</h1>
  <p>Your account cannot open this page. Ask your administrator if you need it.</p>
{% endblock %}
