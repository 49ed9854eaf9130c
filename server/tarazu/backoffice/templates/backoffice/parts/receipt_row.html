{% load backoffice %}
<li>
  <span><b>{{ item.name }}</b><small>{{ line.quantity|quantity }} {{ item.unit }}{% if item.unit == "piece" %}{{ line.quantity|pluralize }}{% endif %} × {{ line.rate_inr|inr }}</small></span>
  <b>{{ line.amount_inr|inr }}</b>
</li>
