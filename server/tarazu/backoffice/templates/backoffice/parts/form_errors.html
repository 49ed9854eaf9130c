{% for error in errors %}<p class="notice error" role="alert">{{ error }}</p>{% endfor %}
