{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'backoffice/lists.css' %}">
  <link rel="stylesheet" href="{% static 'backoffice/order.css' %}">
  <script type="module" src="{% static 'backoffice/forms.js' %}"></script>
{% endblock %}
