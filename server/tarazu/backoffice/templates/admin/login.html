{% extends "backoffice/standalone.html" %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <h1>Sign in</h1>
  <p>The operator site, for orders, rates and pickups.</p>
  {% if form.errors %}
    <p class="error" role="alert">That username and password do not match a staff account.</p>
  {% endif %}
  <form action="{{ app_path }}" method="post">
    {% csrf_token %}
    <label for="{{ form.username.id_for_label }}">Username</label>
    {{ form.username }}
    <label for="{{ form.password.id_for_label }}">Password</label>
    {{ form.password }}
    <button class="button" type="submit">Sign in</button>
  </form>
  <p>Forgot your password? Ask your administrator to set a new one.</p>
{% endblock %}
