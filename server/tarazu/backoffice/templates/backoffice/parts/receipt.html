<ul class="pairs">
  {% for line in order.receipt_lines.all %}{% include "backoffice/parts/receipt_row.html" with item=line %}{% endfor %}
</ul>
{% include "backoffice/parts/receipt_total.html" with total_inr=order.final_inr payment_label=order.get_payment_method_display %}
