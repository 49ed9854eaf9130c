{% extends "backoffice/orders/base.html" %}

{% block panel %}
  <h2>{% block heading %}{% endblock %}</h2>
  <form method="post" action="{% block action_url %}{{ request.get_full_path }}{% endblock %}">
    {% csrf_token %}
    <input type="hidden" name="version" value="{{ order.version }}">
    {% include "backoffice/parts/form_errors.html" with errors=form.non_field_errors %}
    {% block introduction %}{% endblock %}
    {% block fields %}
      {% for field in form %}{% include "backoffice/parts/field.html" %}{% endfor %}
    {% endblock %}
    <div class="button-row">
      {% block submit %}{% endblock %}
      {% block back %}<a class="button" href="{% url 'admin:orders_order_change' order.id %}">Back</a>{% endblock %}
    </div>
  </form>
  {% block after_form %}{% endblock %}
{% endblock %}
