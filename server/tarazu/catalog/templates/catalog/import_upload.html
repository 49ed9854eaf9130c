{% extends "catalog/import_base.html" %}
{% load unfold %}

{% block content %}
  <div class="rate-import">
    {% if problems %}
      <section class="rate-import-problems" role="alert">
        <h2>Nothing was imported from {{ file_name }}</h2>
        <p>Fix {{ problems|length|pluralize:"this problem,these problems" }} in the file, then upload it again.</p>
        <ul>
          {% for problem in problems %}<li>{{ problem }}</li>{% endfor %}
        </ul>
      </section>
    {% endif %}

    {% component "unfold/components/card.html" with title="Import rates" %}
      <form method="post" enctype="multipart/form-data">
        {% csrf_token %}
        {% include "unfold/helpers/field.html" with field=form.rate_file %}
        <div class="rate-import-actions">
          {% component "unfold/components/button.html" with submit=1 size="md" %}Preview changes{% endcomponent %}
          <span>Nothing is saved until you approve the preview.</span>
        </div>
      </form>
    {% endcomponent %}

    {% component "unfold/components/card.html" with title="What the file needs" %}
      <div class="catalog-section">
        <table class="rate-table">
          <thead>
            <tr><th>category</th><th>item</th><th>unit</th><th>rate</th></tr>
          </thead>
          <tbody>
            <tr><td>Paper</td><td>Newspaper</td><td>kg</td><td>14</td></tr>
            <tr><td>E-waste</td><td>Laptop</td><td>piece</td><td>300</td></tr>
          </tbody>
        </table>
        <p>
          The columns <strong>item_hi</strong> (the Hindi name) and <strong>search_terms</strong> are optional.
          New items are added to their category, and items that the file leaves out stay as they are.
        </p>
        <p>
          The easiest start is to
          <a class="text-link" href="{% url 'admin:catalog_rateitem_export_xlsx' %}">download today's rates</a>
          and edit them.
        </p>
      </div>
    {% endcomponent %}
  </div>
{% endblock %}
