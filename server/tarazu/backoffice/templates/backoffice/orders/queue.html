{% extends "backoffice/base.html" %}
{% load backoffice %}

{% block nav-global-side %}
  <a class="button" href="{% url 'admin:orders_order_export' %}">{% include "backoffice/parts/icon.html" with name="download" %} Export CSV</a>
{% endblock %}

{% block content %}
  <div class="page">
    <div class="toolbar">
      <form class="field search" role="search">{% include "backoffice/parts/search.html" %}</form>
      <form class="filters" data-submit-on-change>
        <input type="hidden" name="status" value="{{ current_tab }}">
        {% if form.q.value %}{{ form.q.as_hidden }}{% endif %}
        {% include "backoffice/parts/field.html" with field=form.day %}
        {% include "backoffice/parts/field.html" with field=form.area %}
      </form>
    </div>

    <section class="card list">
      <nav class="tabs" aria-label="Status">
        {% for tab, row_count in tabs %}
          <a href="{% querystring status=tab.value page=None %}" {% if tab == current_tab %}aria-current="page"{% endif %}>
            {{ tab.label }}{% if row_count %} <span class="badge">{{ row_count|count }}</span>{% endif %}
          </a>
        {% endfor %}
      </nav>
      {% include "backoffice/parts/order_rows.html" %}
      {% if not orders %}
        <div class="empty-state">
          {% if form.q.value or form.day.value or form.area.value or form.errors %}
            {% include "backoffice/parts/icon.html" with name="search_off" %}
            <h2>No orders match</h2>
            {% if form.q.value %}<p>Enter a whole reference, such as TZ-4K7M2, or all 10 digits of a phone number.</p>{% endif %}
            <a class="button" href="?status={{ current_tab }}">Clear search and filters</a>
          {% else %}
            {% include "backoffice/parts/icon.html" with name="task_alt" %}
            <h2>No orders here</h2>
            <p>Sellers' bookings arrive under “To confirm”.</p>
          {% endif %}
        </div>
      {% endif %}
    </section>

    {% if previous_page_number or next_page_number %}
      <nav class="pager" aria-label="Pages">
        {% if previous_page_number %}<a class="button" href="{% querystring page=previous_page_number %}">Previous</a>{% endif %}
        <span>Page {{ previous_page_number|add:1 }}</span>
        {% if next_page_number %}<a class="button" href="{% querystring page=next_page_number %}">Next</a>{% endif %}
      </nav>
    {% endif %}
  </div>
{% endblock %}
