{% load backoffice %}
<div class="receipt-line" role="group" aria-label="Receipt line">
  <div class="field item">
    <label for="{{ line.item.id_for_label }}">Item</label>
    <select name="{{ line.item.html_name }}" id="{{ line.item.id_for_label }}">
      <option value="">Choose an item</option>
      {% regroup form.items by category as categories %}
      {% for category, items in categories %}
        <optgroup label="{{ category }}">
          {% for item in items %}
            <option value="{{ item.id }}" data-rate="{{ item.rate_inr|quantity }}" data-unit="{{ item.unit }}"
                    {% if line.item.value == item.id|stringformat:"s" %}selected{% endif %}>{{ item.name }}</option>
          {% endfor %}
        </optgroup>
      {% endfor %}
    </select>
    {{ line.item.errors }}
  </div>
  {% include "backoffice/parts/field.html" with field=line.quantity %}
  {% include "backoffice/parts/field.html" with field=line.rate_inr %}
  <button class="button quiet" type="button" aria-label="Remove line" data-remove-line>
    {% include "backoffice/parts/icon.html" with name="close" %}
  </button>
</div>
