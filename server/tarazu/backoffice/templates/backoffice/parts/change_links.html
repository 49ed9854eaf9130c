<div class="button-row">
  <a class="button" href="{% url 'admin:orders_order_reschedule' order.id %}">Reschedule</a>
  <a class="button destructive" href="{% url 'admin:orders_order_cancel' order.id %}">Cancel order</a>
</div>
