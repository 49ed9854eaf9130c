{# The frame of the pages that need no session: sign-in and errors. #}{% load static %}<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} | Tarazu</title>
  <link rel="icon" href="{% static 'common/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'unfold/fonts/inter/styles.css' %}">
  <link rel="stylesheet" href="{% static 'backoffice/standalone.css' %}">
</head>
<body>
  <header>
    <img src="{% static 'common/logo.svg' %}" alt="" width="96" height="96">
    <strong>Tarazu</strong>
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
