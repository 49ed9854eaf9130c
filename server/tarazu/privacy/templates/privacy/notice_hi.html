{% extends "privacy/base.html" %}

{% block title %}{{ text.notice_title }}{% endblock %}

{% block heading %}
<h1>{{ text.notice_title }}</h1>
<p>Tarazu को {{ business_name }} चलाता है। आपका डेटा सिर्फ़ कबाड़ उठाने और आपको पैसे देने के काम आता है। हम इसे बेचते नहीं, और ऐप में न विज्ञापन हैं, न ट्रैकर।</p>
{% endblock %}

{% block content %}
<h2>हम क्या जानकारी लेते हैं</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="phone" color="green" title="आपका मोबाइल नंबर" body="साइन इन कराने, पिकअप के SMS भेजने और उस दिन आपको कॉल करने के लिए।" %}
  {% include "privacy/row.html" with icon="pin" color="amber" title="पते और इलाका" body="ताकि कलेक्टर आप तक पहुंच सके। पास का इलाका आपका फ़ोन ख़ुद ढूंढता है। GPS लोकेशन तभी सेव होती है, जब आप उसे पते में जोड़ते हैं।" %}
  {% include "privacy/row.html" with icon="camera" color="blue" title="कबाड़ की फ़ोटो" body="दाम बताने के लिए। हर फ़ोटो से लोकेशन और बाकी छिपी जानकारी हटा दी जाती है।" %}
  {% include "privacy/row.html" with icon="receipt" color="grey" title="पिकअप और रसीदें" body="तारीख़, नोट, वज़न, रकम और आपकी बताई कोई भी शिकायत।" %}
  {% include "privacy/row.html" with icon="lock" color="grey" title="सुरक्षा रिकॉर्ड" body="ग़लत इस्तेमाल रोकने के लिए साइन इन की कोशिशें और सर्वर लॉग, जिनमें आपका IP पता हो सकता है।" %}
</ul>

<h2>इसे कौन देखता है</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="person" color="green" title="हमारा स्टाफ़ और आपका कलेक्टर" body="उतना ही, जितना दाम बताने और कबाड़ उठाने के लिए ज़रूरी है।" %}
  {% include "privacy/row.html" with icon="mail" color="blue" title="मोबाइल कंपनियां" body="वे हमारे SMS आपके नंबर तक पहुंचाती हैं।" %}
  {% include "privacy/row.html" with icon="lock" color="grey" title="और कोई नहीं" body="जब तक क़ानून न मांगे। ऐप जो भी भेजता है, वह रास्ते में एन्क्रिप्ट रहता है।" %}
</ul>

<h2>हम इसे कब तक रखते हैं</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="clock" color="amber" title="जब तक आप न मिटाएं" body="जो बुकिंग आपने भेजी नहीं, उसकी फ़ोटो 7 दिन बाद मिट जाती हैं। हमारे SMS का रिकॉर्ड 30 दिन बाद मिट जाता है।" %}
</ul>

<h2>आपके हक़</h2>
<ul class="card">
  {% include "privacy/row.html" with icon="download" color="blue" title="कॉपी लें या सुधारें" body="ऐप की प्रोफ़ाइल से अपने डेटा की कॉपी लें। पते भी ऐप में बदल सकते हैं।" %}
  {% include "privacy/row.html" with icon="bin" color="red" title="डेटा मिटवाएं" body="ऐप में या नीचे अनुरोध करें। 30 दिन के अंदर आपका नंबर, पते, फ़ोटो और नोट मिट जाते हैं। तारीख़, इलाका, वज़न और रकम बचे रहते हैं, पर किसी व्यक्ति से जुड़े नहीं होते।" %}
  {% include "privacy/row.html" with icon="person" color="green" title="पूछें या शिकायत करें" body="हमें कॉल या ईमेल करें। हल न मिले, तो आप भारत के डेटा संरक्षण बोर्ड के पास जा सकते हैं।" %}
</ul>

<a class="button tonal" href="{% url 'privacy-delete' %}?language=hi">{{ text.delete_title }}</a>
{% endblock %}
