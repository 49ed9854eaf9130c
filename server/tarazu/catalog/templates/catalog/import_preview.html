{% extends "catalog/import_base.html" %}
{% load unfold %}

{% block content %}
  <div class="rate-import">
    <form class="catalog-section" method="post" action="{% url 'admin:catalog_rateitem_import_confirm' pending_file.id %}">
      {% csrf_token %}
      <h2>Preview of {{ pending_file.name }}: {{ summary }}</h2>
      {% if unchanged_count %}
        <p>Unchanged rates are not listed. They will be marked as checked today.</p>
      {% endif %}
      {% if large_change_count %}
        <p class="rate-import-warning" role="alert">
          {{ large_change_count }} rate{{ large_change_count|pluralize:" changes,s change" }} by more than
          {{ large_change_percent }}%, or to another unit. Check the highlighted row{{ large_change_count|pluralize }} before you apply.
        </p>
      {% endif %}
      <div class="rate-import-actions">
        {% component "unfold/components/button.html" with submit=1 size="md" %}Apply import{% endcomponent %}
        {% url 'admin:catalog_rateitem_import' as upload_url %}
        {% component "unfold/components/button.html" with href=upload_url variant="default" size="md" %}Choose another file{% endcomponent %}
      </div>
    </form>

    {% if changed_rates %}
      <table class="rate-table">
        <thead>
          <tr><th>Item</th><th>Old rate</th><th>New rate</th><th>Change</th></tr>
        </thead>
        <tbody>
          {% for rate in changed_rates %}
            <tr{% if rate.is_large_change %} class="large-change"{% endif %}>
              <td>
                <strong>{{ rate.item.name }}</strong>
                <small>{{ rate.item.category.name }} · row {{ rate.row_number }}</small>
                {% for note in rate.list_notes %}<small>{{ note }}</small>{% endfor %}
              </td>
              <td>{{ rate.format_old_rate }}</td>
              <td><strong>{{ rate.format_new_rate }}</strong></td>
              <td>{{ rate.describe_rate_change }}{% if rate.is_large_change %}<small>Large change</small>{% endif %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% endif %}
  </div>
{% endblock %}
