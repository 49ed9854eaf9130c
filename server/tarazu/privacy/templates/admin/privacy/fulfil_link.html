{% load unfold %}
{% component "unfold/components/button.html" with href=url variant="default" class="inline-flex" %}Fulfil{% endcomponent %}
