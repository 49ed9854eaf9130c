{% load backoffice %}
<section class="card">
  <h2>History</h2>
  <ol class="history">
    {% for event in events %}
      <li>
        <b>
          {{ event.get_type_display }}
          {% if event.type == "booked" or event.type == "rescheduled" %}
            for {{ event.slot_start|date:"D, j M" }}, {{ event.slot_start|slot_hours }}
          {% elif event.type == "confirmed" or event.type == "quote_revised" or event.type == "completed" %}
            {% if event.amount_inr is not None %}at {{ event.amount_inr|inr }}{% endif %}
          {% endif %}
        </b>
        <small>{{ event.occurred_at }} · {{ event.operator|default:event.get_actor_display }}</small>
      </li>
    {% endfor %}
  </ol>
</section>
