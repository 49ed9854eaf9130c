{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
{% url "admin:privacy_deletionrequest_changelist" as queue_url %}
{% component "unfold/components/card.html" with class="max-w-2xl" %}
<form method="post" class="flex flex-col gap-4">
  {% csrf_token %}
  <h2 class="font-semibold text-lg text-important">Erase the data of {{ phone }}?</h2>
  <p>
    Requested on {{ seller.deletion_requested_at|date }}, and due by
    {{ seller.deletion_due_at|date }}.
  </p>
  <p>
    This erases the phone number, addresses, photos, notes, problem reports and SMS records.
    Dates, areas, weights and amounts remain, linked to no person.
    <strong class="font-semibold text-important">It cannot be undone.</strong>
  </p>
  {% if seller.open_order_count %}
  <p class="font-semibold text-important">
    {{ seller.open_order_count }} open pickup{{ seller.open_order_count|pluralize }} will be cancelled.
  </p>
  {% endif %}
  <div class="flex gap-2">
    {% component "unfold/components/button.html" with submit=1 variant="danger" %}Erase data{% endcomponent %}
    {% component "unfold/components/button.html" with href=queue_url variant="default" %}Back{% endcomponent %}
  </div>
</form>
{% endcomponent %}
{% endblock %}
