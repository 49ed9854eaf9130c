<span class="badges">
  <span class="badge {{ order.status }}">{{ order.get_status_display }}</span>
  {% if order.is_overdue %}<span class="badge error">Overdue</span>{% endif %}
  {% if order.needs_address_review %}<span class="badge warning">Address changed</span>{% endif %}
</span>
