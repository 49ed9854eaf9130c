{% load unfold %}

{% if recent_changes %}
  <section class="catalog-section">
    <h2>Rate history</h2>
    <p>Last changed or checked: {{ original.updated_at }}</p>
    {% component "unfold/components/table.html" with table=recent_changes %}{% endcomponent %}
    <a class="text-link" href="{% url 'admin:catalog_ratechange_changelist' %}?item={{ original.id }}">See every change</a>
  </section>
{% endif %}
