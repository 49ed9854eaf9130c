{% load backoffice %}
<section class="card details">
  <h2>Pickup</h2>
  <dl>
    <dt>Slot</dt>
    <dd>{{ order.slot_start|slot }}</dd>
    <dt>Seller</dt>
    <dd>
      {% if order.user %}
        <a class="link" href="tel:{{ order.user.phone }}">{{ order.user.phone|phone }}</a><br>
        {{ order.user.get_language_display }} ·
        <a class="link" href="{% url 'admin:orders_order_changelist' %}?q={{ order.user.phone|urlencode }}">All orders</a>
      {% else %}
        Erased on request
      {% endif %}
    </dd>
    <dt>Address</dt>
    <dd>
      {% if order.address_line1 %}{{ order.address_line1 }}<br>{% endif %}
      {% if order.address_landmark %}{{ order.address_landmark }}<br>{% endif %}
      {{ order.area }} {{ order.address_pincode }}
      {% if order.address_lat is not None %}
        <br><a class="link" href="geo:{{ order.address_lat }},{{ order.address_lng }}">{{ order.address_lat|floatformat:5 }}, {{ order.address_lng|floatformat:5 }}</a>
      {% endif %}
    </dd>
    {% if order.collector %}
      <dt>Collector</dt>
      <dd>{{ order.collector }}<br><a class="link" href="tel:{{ order.collector.phone }}">{{ order.collector.phone|phone }}</a></dd>
    {% endif %}
  </dl>
</section>
