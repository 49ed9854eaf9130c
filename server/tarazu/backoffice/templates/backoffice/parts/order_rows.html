{% load backoffice %}
<ul class="order-rows">
  {% for order in orders %}
    <li>
      <a class="order-row" href="{% url 'admin:orders_order_change' order.id %}">
        <span class="thumbnail">
          {% with photos=order.photos.all %}
            {% if photos %}
              <img src="{% build_photo_url photos.0 'thumbnail' %}" alt="" loading="lazy">
              {% if photos|length > 1 %}<small aria-hidden="true">+{{ photos|length|add:-1 }}</small>{% endif %}
            {% else %}
              {% include "backoffice/parts/icon.html" with name="hide_image" %}
            {% endif %}
          {% endwith %}
        </span>
        <span class="summary"><strong>{{ order.reference }}</strong><span>{{ order|items }}</span></span>
        <span class="slot"><b>{{ order.slot_start|slot }}</b><span>{{ order.area }}</span></span>
        <span class="people">
          <b>{{ order.user.phone|phone|default:"Seller erased" }}</b>
          <span>{% if order.collector %}Collector: {{ order.collector }}{% elif order.status == "confirmed" %}No collector yet{% endif %}</span>
        </span>
        {% include "backoffice/parts/status.html" %}
        <span class="amount">
          {% if order.final_inr is not None %}
            <strong>{{ order.final_inr|inr }}</strong><span>paid</span>
          {% elif order.status == "confirmed" %}
            <strong>{{ order.quoted_inr|inr }}</strong><span>quote</span>
          {% endif %}
        </span>
      </a>
    </li>
  {% endfor %}
</ul>
