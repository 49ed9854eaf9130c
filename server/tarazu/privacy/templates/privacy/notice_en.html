{% extends "privacy/base.html" %}

{% block title %}{{ text.notice_title }}{% endblock %}

{% block heading %}
<h1>{{ text.notice_title }}</h1>
<p>{{ business_name }} runs Tarazu. We use your data only to pick up your scrap and pay you. We don't sell it, and the app has no ads or trackers.</p>
{% endblock %}

{% block content %}
<h2>What we collect</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="phone" color="green" title="Your mobile number" body="To sign you in, text you about pickups and call you on the day." %}
  {% include "privacy/row.html" with icon="pin" color="amber" title="Addresses and area" body="So the collector finds you. Your phone works out the nearest area itself. We save a GPS position only if you add one to an address." %}
  {% include "privacy/row.html" with icon="camera" color="blue" title="Photos of your scrap" body="To give you a quote. We remove the location and other hidden details from every photo." %}
  {% include "privacy/row.html" with icon="receipt" color="grey" title="Pickups and receipts" body="Dates, notes, weights, amounts and any problem you report." %}
  {% include "privacy/row.html" with icon="lock" color="grey" title="Security records" body="Sign-in attempts and server logs, which can include your IP address, to stop misuse." %}
</ul>

<h2>Who sees it</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="person" color="green" title="Our staff and your collector" body="They see what they need to quote for your scrap and collect it." %}
  {% include "privacy/row.html" with icon="mail" color="blue" title="Mobile carriers" body="They deliver our SMS messages to your number." %}
  {% include "privacy/row.html" with icon="lock" color="grey" title="Nobody else" body="Unless the law requires it. Everything the app sends is encrypted on the way." %}
</ul>

<h2>How long we keep it</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="clock" color="amber" title="Until you delete it" body="Photos from a booking you never submit go after 7 days. Records of our SMS messages go after 30 days." %}
</ul>

<h2>Your choices</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="download" color="blue" title="Get a copy, or correct it" body="Get a copy from Profile in the app. You can edit your addresses there too." %}
  {% include "privacy/row.html" with icon="bin" color="red" title="Delete it" body="Ask in the app or below. Within 30 days we erase your number, addresses, photos and notes. Dates, areas, weights and amounts stay, linked to no person." %}
  {% include "privacy/row.html" with icon="person" color="green" title="Ask or complain" body="Call or email us. If we don't put it right, you can go to the Data Protection Board of India." %}
</ul>

<a class="button tonal" href="{% url 'privacy-delete' %}?language=en">{{ text.delete_title }}</a>
{% endblock %}
