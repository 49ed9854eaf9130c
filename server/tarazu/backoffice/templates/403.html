{% extends "backoffice/standalone.html" %}

{% block title %}No access{% endblock %}

{% block content %}
  <h1>No access</h1>
  <p>Your account cannot open this page. Ask your administrator if you need it.</p>
  <a href="{% url 'admin:index' %}">Go to the start page</a>
{% endblock %}
