{% load admin_urls %}
<div class="card empty-state">
  {% include "backoffice/parts/icon.html" with name="inbox" %}
  {% if cl.query or cl.has_active_filters %}
    <h2>No {{ cl.opts.verbose_name_plural }} match</h2>
    <a class="button" href="?">Clear search and filters</a>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }}</h2>
    {% if has_add_permission %}
      <a class="button primary" href="{% url cl.opts|admin_urlname:'add' %}">Add {{ cl.opts.verbose_name }}</a>
    {% endif %}
  {% endif %}
</div>
