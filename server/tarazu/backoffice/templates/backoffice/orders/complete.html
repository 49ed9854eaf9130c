{% extends "backoffice/orders/action.html" %}
{% load backoffice static %}

{% block extrahead %}
  {{ block.super }}
  <script type="module" src="{% static 'backoffice/receipt.js' %}"></script>
{% endblock %}

{% block layout_class %}panel-first wide-panel{% endblock %}
{% block heading %}What was weighed?{% endblock %}

{% block introduction %}
  <p>The quote was <b>{{ order.quoted_inr|inr }}</b>. Each rate is filled in from today's list, and you can change it.</p>
{% endblock %}

{% block fields %}
  {{ form.lines.management_form }}
  <div id="receipt-lines">
    {% for line in form.lines %}{% include "backoffice/parts/receipt_line_form.html" %}{% endfor %}
  </div>
  <template id="empty-line">{% include "backoffice/parts/receipt_line_form.html" with line=form.lines.empty_form %}</template>
  <button id="add-line" class="button" type="button">{% include "backoffice/parts/icon.html" with name="add" %} Add a line</button>
  <hr>
  <div class="field-row">
    {% include "backoffice/parts/field.html" with field=form.total_inr %}
    <div class="field" role="radiogroup" aria-labelledby="payment-label">
      <b id="payment-label">{{ form.payment_method.label }}</b>
      <div class="choices">{% for choice in form.payment_method %}{{ choice }}{% endfor %}</div>
      {{ form.payment_method.errors }}
    </div>
  </div>
{% endblock %}

{% block submit %}<button class="button primary" type="submit">Review total</button>{% endblock %}
