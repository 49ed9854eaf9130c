<li class="row">
  <span class="tile {{ color }}">{% include "privacy/icon.html" with name=icon %}</span>
  <span><strong>{{ title }}</strong>{{ body }}</span>
</li>
