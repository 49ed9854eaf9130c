{% extends "backoffice/orders/action.html" %}
{% load backoffice %}

{% block layout_class %}panel-first wide-panel{% endblock %}
{% block heading %}Check the total{% endblock %}
{% block introduction %}<p>The seller gets this receipt. A completed order cannot be changed.</p>{% endblock %}

{% block fields %}
  {{ form.lines.management_form }}
  {% for line in form.lines %}{% for field in line %}{{ field.as_hidden }}{% endfor %}{% endfor %}
  {% for field in form %}{{ field.as_hidden }}{% endfor %}
  <ul class="pairs">
    {% for line in form.list_entries %}{% include "backoffice/parts/receipt_row.html" with item=line.rate_item %}{% endfor %}
  </ul>
  {% include "backoffice/parts/receipt_total.html" with payment_label=payment_method.label %}
{% endblock %}

{% block submit %}
  <button class="button primary" type="submit" name="reviewed_total" value="{{ total_inr|stringformat:'s' }}">Complete at {{ total_inr|inr }}</button>
{% endblock %}

{% block back %}<button class="button" type="submit" name="edit">Edit</button>{% endblock %}
