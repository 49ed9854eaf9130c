{% for warning in spread_warnings %}
  {% include "unfold/helpers/messages/warning.html" with message=warning %}
{% endfor %}
