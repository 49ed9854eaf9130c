"""The request and error handling. `npm run test:deploy` runs against a real gateway."""

import traceback
from unittest import mock

import pytest
import requests

from tarazu.notifications.kannel import KannelSmsSender
from tarazu.notifications.senders import SmsDeliveryError


@pytest.fixture
def http_get(settings):
    settings.KANNEL_URL = "http://127.0.0.1:13013/cgi-bin/sendsms"
    settings.KANNEL_USERNAME = "tarazu"
    settings.KANNEL_PASSWORD = "gateway-password"
    settings.KANNEL_SENDER_ID = "TARAZU"
    settings.SMS_DLT_ENTITY_ID = "1201"
    with mock.patch("requests.get", return_value=mock.Mock(status_code=202)) as get:
        yield get


def send_text(text="Hello", dlt_template_id=None):
    KannelSmsSender().send(phone="+919876543210", text=text, dlt_template_id=dlt_template_id)


@pytest.mark.parametrize(("text", "expected"), [("Rs 310", None), ("₹310", "2"), ("पिकअप", "2")])
def test_uses_ucs2_only_outside_the_gsm_alphabet(text, expected, http_get):
    send_text(text)

    assert http_get.call_args.kwargs["params"].get("coding") == expected


def test_passes_the_dlt_ids(http_get):
    send_text(dlt_template_id="1107")

    parameters = http_get.call_args.kwargs["params"]
    assert parameters["meta-data"] == "?smpp?entity_id=1201&template_id=1107"


def test_refusal_is_a_delivery_error(http_get):
    http_get.return_value.status_code = 403

    with pytest.raises(SmsDeliveryError, match="HTTP 403"):
        send_text()


def test_connection_error_does_not_reveal_the_url(http_get):
    http_get.side_effect = requests.ConnectionError("/sendsms?password=gateway-password")

    with pytest.raises(SmsDeliveryError) as caught:
        send_text()

    assert "gateway-password" not in "".join(traceback.format_exception(caught.value))
