from abc import ABC, abstractmethod

from django.conf import settings
from django.utils.module_loading import import_string


class SmsDeliveryError(Exception):
    """The gateway did not accept a message. Operators see the text, so it must hold no secret."""


class SmsSender(ABC):
    """The interface to an SMS gateway. The SMS_SENDER setting names the class in use."""

    @abstractmethod
    def send(self, *, phone: str, text: str, dlt_template_id: str | None) -> None:
        """Send `text` to the E.164 number `phone`, or raise SmsDeliveryError within 20 seconds."""


def create_sms_sender() -> SmsSender:
    sender_class: type[SmsSender] = import_string(settings.SMS_SENDER)
    return sender_class()
