{% extends "backoffice/base.html" %}

{% block content %}
  <section class="card narrow">
    <h2>Export orders</h2>
    <p>A CSV file for Excel or Google Sheets, with one row for each order. It holds sellers' phone numbers and addresses, so keep it private.</p>
    <form>
      {% include "backoffice/parts/form_errors.html" with errors=form.non_field_errors %}
      <div class="field-row">{% for field in form %}{% include "backoffice/parts/field.html" %}{% endfor %}</div>
      <div class="button-row">
        <button class="button primary" type="submit">Download CSV</button>
        <a class="button" href="{% url 'admin:orders_order_changelist' %}">Back</a>
      </div>
    </form>
  </section>
{% endblock %}
