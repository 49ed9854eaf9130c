{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'slots/capacity.css' %}">
{% endblock %}

{% block content %}
  <div class="capacity-page">
    <p>
      Each number is how many pickups a slot can take: {{ default_capacity }} unless you change it, and 0 closes the slot.
      Pickups that are already booked are never cancelled from here.
    </p>

    <div class="capacity-toolbar">
      <nav aria-label="Weeks">
        {% with day=previous_day.isoformat %}
          {% component "unfold/components/button.html" with href="?day="|add:day variant="default" %}Earlier{% endcomponent %}
        {% endwith %}
        {% component "unfold/components/button.html" with href=request.path variant="default" %}Today{% endcomponent %}
        {% with day=next_day.isoformat %}
          {% component "unfold/components/button.html" with href="?day="|add:day variant="default" %}Later{% endcomponent %}
        {% endwith %}
      </nav>
      <form method="get">
        {{ day_form.day.label_tag }}
        {{ day_form.day }}
        {% component "unfold/components/button.html" with submit=1 variant="default" %}Go{% endcomponent %}
      </form>
    </div>

    <form method="post" class="capacity-days">
      {% csrf_token %}
      <input type="hidden" name="day" value="{{ first_day.isoformat }}">
      {% for day in days %}
        <fieldset class="capacity-day" aria-label="{{ day.date|date:'l, j F' }}" {% if not can_change %}disabled{% endif %}>
          <h2>
            {{ day.date|date:"D, j M" }}
            {% if day.date == today %}{% include "unfold/helpers/label.html" with text="Today" variant="primary" %}{% endif %}
            {% if day.is_closed %}{% include "unfold/helpers/label.html" with text="Closed" variant="danger" %}{% endif %}
          </h2>

          <div class="capacity-slots">
            {% for slot, field in day.slot_fields %}
              <label>
                <span>{{ slot.start|time:"g" }}–{{ slot.end|time:"g A"|lower }}</span>
                {{ field }}
                <small{% if slot.booked %} class="has-bookings"{% endif %}>
                  {{ slot.booked }} booked{% if slot.booked and slot.booked >= slot.capacity %}, full{% endif %}
                </small>
              </label>
            {% endfor %}
          </div>

          {% if can_change %}
            <div class="capacity-actions">
              {% component "unfold/components/button.html" with submit=1 %}Save{% endcomponent %}
              {% if day.is_closed %}
                {% component "unfold/components/button.html" with submit=1 name="reopen" value=day.date.isoformat variant="default" %}Reopen day{% endcomponent %}
              {% else %}
                {% component "unfold/components/button.html" with submit=1 name="close" value=day.date.isoformat variant="default" %}Close day{% endcomponent %}
              {% endif %}
            </div>
          {% endif %}
        </fieldset>
      {% endfor %}
    </form>
  </div>
{% endblock %}
