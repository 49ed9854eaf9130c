{% extends "backoffice/error.html" %}

{% block title %}That request is not valid{% endblock %}

{% block message %}
  <h1>That request is not valid</h1>
  <p>The link or form has a value that this page does not accept. Nothing was saved.</p>
{% endblock %}
