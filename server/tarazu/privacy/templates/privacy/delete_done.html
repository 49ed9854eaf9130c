{% extends "privacy/base.html" %}

{% block language_link %}{% endblock %}

{% block heading %}
<h1>{% if due_at %}{{ text.done_title }}{% else %}{{ text.no_account_title }}{% endif %}</h1>
{% endblock %}

{% block content %}
<section class="card result">
  <span class="check">{% include "privacy/icon.html" with name="check" %}</span>
  {% if due_at %}
  <p>{{ text.done_due }}<strong>{{ due_at|date:"j F Y" }}</strong></p>
  <p>{{ text.done_withdraw }}</p>
  {% else %}
  <p>{{ text.no_account }}</p>
  {% endif %}
</section>
{% endblock %}
