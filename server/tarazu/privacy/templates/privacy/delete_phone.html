{% extends "privacy/base.html" %}

{% block heading %}
<h1>{{ text.delete_title }}</h1>
<p>{{ text.delete_intro }}</p>
{% endblock %}

{% block content %}
<form method="post" action="{% url 'privacy-delete' %}?language={{ language }}">
  {% csrf_token %}
  <label for="phone">{{ text.phone_label }}</label>
  <div class="field">
    <span>+91</span>
    <input id="phone" name="phone" type="tel" autocomplete="tel-national" value="{{ phone }}"
      aria-describedby="phone-message" {% if error %}aria-invalid="true" autofocus{% endif %} required>
  </div>
  {% if error %}
  <p id="phone-message" class="help error" role="alert">{{ error }}</p>
  {% else %}
  <p id="phone-message" class="help">{{ text.phone_help }}</p>
  {% endif %}
  <button class="button">{{ text.phone_submit }}</button>
</form>

<h2>{{ text.effects_title }}</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="clock" color="amber" title=text.effect_now_title body=text.effect_now %}
  {% include "privacy/row.html" with icon="bin" color="red" title=text.effect_erased_title body=text.effect_erased %}
  {% include "privacy/row.html" with icon="receipt" color="grey" title=text.effect_kept_title body=text.effect_kept %}
</ul>
{% endblock %}
