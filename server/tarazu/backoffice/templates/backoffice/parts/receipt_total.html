{% load backoffice %}
<div class="receipt-total">
  <span><b>Total</b><small>Paid by {{ payment_label }} · quote was {{ order.quoted_inr|inr }}</small></span>
  <strong>{{ total_inr|inr }}</strong>
</div>
