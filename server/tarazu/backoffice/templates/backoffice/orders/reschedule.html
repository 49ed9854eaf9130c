{% extends "backoffice/orders/action.html" %}
{% load backoffice %}

{% block layout_class %}panel-first wide-panel{% endblock %}
{% block heading %}Reschedule{% endblock %}

{% block introduction %}
  <p>The order goes back to Pending, to be confirmed again. None of the seller's own changes is used.</p>
{% endblock %}

{% block fields %}
  {% include "backoffice/parts/form_errors.html" with errors=form.slot_start.errors %}
  {% for day, slots in days %}
    <div class="slot-day" role="radiogroup" aria-label="{{ day|day }}">
      <b>{{ day|day }}</b>
      <div class="choices">
        {% for slot in slots %}
          <label>
            <input type="radio" name="slot_start" value="{{ slot.start.isoformat }}" required
                   {% if slot.start == order.slot_start or slot.start <= earliest_start or slot.booked >= slot.capacity %}disabled{% endif %}>
            {{ slot.start|slot_hours }}
            <small>
              {% if slot.start == order.slot_start %}Current{% elif slot.start <= earliest_start %}Ended{% elif not slot.capacity %}Closed{% elif slot.booked >= slot.capacity %}Full{% else %}{{ slot.booked }} of {{ slot.capacity }}{% endif %}
            </small>
          </label>
        {% endfor %}
      </div>
    </div>
  {% endfor %}
  <nav class="pager" aria-label="Weeks">
    {% if previous_week %}<a class="link" href="?day={{ previous_week.isoformat }}">Earlier days</a>{% endif %}
    <a class="link" href="?day={{ next_week.isoformat }}">Later days</a>
  </nav>
{% endblock %}

{% block submit %}<button class="button primary" type="submit">Move order</button>{% endblock %}
