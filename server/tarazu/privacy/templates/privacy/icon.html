{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'privacy/icons.svg' %}#{{ name }}"/></svg>
