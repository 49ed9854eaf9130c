import string
from urllib.parse import urlencode

import requests
from django.conf import settings

from tarazu.notifications.senders import SmsDeliveryError, SmsSender

TIMEOUT_SECONDS = (3, 10)  # Connect, read.
CODING_UCS2 = "2"
# The ASCII characters of the GSM 03.38 basic alphabet.
GSM_CHARACTERS = frozenset(string.ascii_letters + string.digits + " \n@$_!\"#%&'()*+,-./:;<=>?")


class KannelSmsSender(SmsSender):
    """Sends through the sendsms HTTP interface of a Kannel gateway, at KANNEL_URL."""

    def send(self, *, phone: str, text: str, dlt_template_id: str | None) -> None:
        try:
            response = requests.get(
                settings.KANNEL_URL,
                params=build_parameters(phone, text, dlt_template_id),
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The error's text has the URL, which holds the password and the message.
            raise SmsDeliveryError(f"Kannel did not answer: {type(error).__name__}.") from None
        if response.status_code != requests.codes.accepted:
            raise SmsDeliveryError(f"Kannel refused the message: HTTP {response.status_code}.")


def build_parameters(phone: str, text: str, dlt_template_id: str | None) -> dict[str, str]:
    parameters = {
        "username": settings.KANNEL_USERNAME,
        "password": settings.KANNEL_PASSWORD,
        "from": settings.KANNEL_SENDER_ID,
        "to": phone,
        "text": text,
        "charset": "UTF-8",
    }
    if not GSM_CHARACTERS.issuperset(text):
        # Without this, Kannel accepts the message and delivers "?" for each such character.
        parameters["coding"] = CODING_UCS2
    if dlt_template_id:
        # The gateway's smpp-tlv groups map these two names to the carrier's tags.
        tlv_values = {"entity_id": settings.SMS_DLT_ENTITY_ID, "template_id": dlt_template_id}
        parameters["meta-data"] = f"?smpp?{urlencode(tlv_values)}"
    return parameters
