{% extends "backoffice/orders/base.html" %}

{% block panel %}
  <header>
    <h2>{{ report }}</h2>
    <span class="badge {{ report.resolved_at|yesno:'success,error' }}">{{ report.resolved_at|yesno:"Resolved,Open" }}</span>
  </header>
  <blockquote><small>Reported on {{ report.created_at }}</small>{{ report.notes|default:"The seller left no note."|linebreaksbr }}</blockquote>
  {% if order.status == "completed" %}{% include "backoffice/parts/receipt.html" %}{% endif %}
  {% if report.resolved_at %}
    <blockquote><small>Resolved by {{ report.resolved_by }} on {{ report.resolved_at }}</small>{{ report.resolution|linebreaksbr }}</blockquote>
  {% elif perms.orders.change_problemreport %}
    <form method="post">
      {% csrf_token %}
      {% include "backoffice/parts/field.html" with field=form.resolution %}
      <button class="button primary" type="submit">Mark as resolved</button>
    </form>
  {% endif %}
{% endblock %}
