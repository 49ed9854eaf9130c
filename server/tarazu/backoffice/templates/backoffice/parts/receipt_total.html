{% load backoffice %}
<div class="receipt-total">
  <span><b>Total, by {{ payment_label }}</b><small>The quote was {{ order.quoted_inr|inr }}</small></span>
  <strong>{{ total_inr|inr }}</strong>
</div>
