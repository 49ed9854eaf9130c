{% extends "privacy/base.html" %}

{% block language_link %}{% endblock %}

{% block heading %}
<h1>{{ text.pin_title }}</h1>
<p>
  {{ text.pin_sent_to }} {{ phone }} ·
  <a href="{% url 'privacy-delete' %}?language={{ language }}">{{ text.pin_change }}</a>
</p>
{% endblock %}

{% block content %}
{% if notice %}<p class="banner" role="status">{{ notice }}</p>{% endif %}
<form method="post" action="{% url 'privacy-delete-confirm' %}?language={{ language }}">
  {% csrf_token %}
  <input type="hidden" name="phone" value="{{ phone }}">
  <label for="pin">{{ text.pin_label }}</label>
  <div class="field pin">
    <input id="pin" name="pin" inputmode="numeric" autocomplete="one-time-code" value="{{ pin }}"
      {% if error %}aria-invalid="true" aria-describedby="pin-error"{% endif %} required autofocus>
  </div>
  {% if error %}<p id="pin-error" class="help error" role="alert">{{ error }}</p>{% endif %}
  <button class="button destructive">{{ text.pin_submit }}</button>
</form>
<form method="post" action="{% url 'privacy-delete' %}?language={{ language }}">
  {% csrf_token %}
  <input type="hidden" name="phone" value="{{ phone }}">
  <button class="button plain">{{ text.pin_resend }}</button>
</form>
{% endblock %}
