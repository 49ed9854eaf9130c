{% extends "backoffice/standalone.html" %}

{% block title %}Sign-in is locked{% endblock %}

{% block content %}
  <h1>Sign-in is locked</h1>
  <p>There were {{ failure_limit }} wrong tries. Try again in {% widthratio cooloff_timedelta.seconds 60 1 %} minutes, or ask your administrator to unlock the account.</p>
  <a class="button" href="{% url 'admin:login' %}">Back to sign-in</a>
{% endblock %}
