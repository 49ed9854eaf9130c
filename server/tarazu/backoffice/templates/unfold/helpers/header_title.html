{# Unfold's breadcrumbs without the Django app, which means nothing to an operator. #}
{% for part in parts %}
  {% if not forloop.first or forloop.last %}
    {% if part.link %}
      <a class="truncate" href="{{ part.link }}">{{ part.title|capfirst }}</a>
    {% else %}
      <span class="truncate">{{ part.title|capfirst }}</span>
    {% endif %}
    {% if not forloop.last %}<span class="material-symbols-outlined mx-2 text-subtle" aria-hidden="true">chevron_right</span>{% endif %}
  {% endif %}
{% endfor %}
