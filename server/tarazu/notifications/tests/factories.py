from datetime import timedelta

import factory
from django.utils import timezone

from tarazu.notifications.models import SmsMessage, SmsTemplate


class SmsMessageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SmsMessage

    phone = "+919876543210"
    template = SmsTemplate.ORDER_CANCELLED
    language = "en"
    variables = {"reference": "TZ-4K7M2"}
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=6))
