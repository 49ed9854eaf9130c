{% load static %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#146C43">
  <title>{% block title %}{{ text.delete_title }}{% endblock %} · Tarazu</title>
  <link rel="icon" href="{% static 'common/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'privacy/pages.css' %}">
  <link rel="stylesheet" href="{% static 'privacy/forms.css' %}">
</head>
<body>
  <header class="hero">
    <nav>
      <a class="brand" href="{% url 'privacy-notice' %}?language={{ language }}">
        <img src="{% static 'common/logo.svg' %}" alt="" width="32" height="32"> Tarazu
      </a>
      {% block language_link %}
      <a class="language" lang="{{ other_language }}" href="?language={{ other_language }}">
        {{ text.other_language_name }}
      </a>
      {% endblock %}
    </nav>
    {% block heading %}{% endblock %}
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <div class="card">
      <a class="row" href="tel:{{ support_phone }}">
        <span class="tile green">{% include "privacy/icon.html" with name="phone" %}</span>
        <span><strong>{{ text.call }}</strong>{{ formatted_support_phone }}</span>
      </a>
      <a class="row" href="mailto:{{ support_email }}">
        <span class="tile blue">{% include "privacy/icon.html" with name="mail" %}</span>
        <span><strong>{{ text.email }}</strong>{{ support_email }}</span>
      </a>
    </div>
    <p>{{ business_name }}</p>
  </footer>
</body>
</html>
