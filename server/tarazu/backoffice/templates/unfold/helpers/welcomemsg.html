{# Unfold's page title, with a labelled menu button that a thumb can hit. #}
{% load unfold %}
<div class="flex grow items-center gap-1 min-w-0 mr-3 font-semibold">
  {% if not is_popup %}
    <button class="button quiet menu-button" type="button" aria-label="Menu" x-on:click="sidebarMobileOpen = !sidebarMobileOpen">
      {% include "backoffice/parts/icon.html" with name="menu" %}
    </button>
  {% endif %}
  <h1 class="flex items-center overflow-hidden whitespace-nowrap text-important xl:text-base">{% header_title %}</h1>
</div>
