from datetime import timedelta

import pytest

from tarazu.accounts.models import PhoneVerification, RateLimitCounter
from tarazu.accounts.pins import request_pin
from tarazu.accounts.tasks import purge_expired_credentials
from tarazu.accounts.tests.helpers import (
    PHONE,
    get_last_pin,
    request_code,
    submit_wrong_pins,
    verify_code,
)
from tarazu.notifications.models import SmsMessage
from tarazu.notifications.senders import SmsDeliveryError
from tarazu.notifications.tasks import send_sms, sweep_outbox
from tarazu.notifications.tests.fakes import RecordingSmsSender

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def test_pin_is_stored_only_as_an_argon2_hash():
    request_code()

    [pin_hash] = PhoneVerification.objects.get().pin_hashes
    assert pin_hash.startswith("argon2$argon2id$v=19$m=19456,")
    assert SmsMessage.objects.get().variables == {}


def test_redelivered_task_sends_no_second_pin(sent_sms):
    request_code()

    send_sms(str(SmsMessage.objects.get().id))

    assert len(sent_sms) == 1


def test_pin_delivered_despite_a_timeout_survives_the_retry(clock, monkeypatch, sent_sms):
    record_message = RecordingSmsSender.send

    def send_then_time_out(self, **message):
        record_message(self, **message)
        raise SmsDeliveryError("Timeout")

    monkeypatch.setattr(RecordingSmsSender, "send", send_then_time_out)
    request_code()
    first_pin = get_last_pin()
    clock.shift(timedelta(seconds=10))
    sweep_outbox()

    assert len(sent_sms) == 2
    assert verify_code(first_pin).status_code == 200


def test_replaced_request_is_not_sent(sent_sms):
    request_pin(phone=PHONE, language="en")
    request_pin(phone=PHONE, language="hi")

    sweep_outbox()

    assert ["OTP" in message.text for message in sent_sms] == [True]


def test_expired_request_is_not_sent(clock, sent_sms):
    request_pin(phone=PHONE, language="en")
    clock.shift(timedelta(minutes=5))

    sweep_outbox()

    assert sent_sms == []


def test_purge_clears_an_expired_hash(clock):
    request_code()
    clock.shift(timedelta(minutes=5))

    purge_expired_credentials()

    assert PhoneVerification.objects.get().pin_hashes == []


def test_purge_keeps_a_lock(clock):
    request_code()
    submit_wrong_pins(5)
    clock.shift(timedelta(minutes=14))

    purge_expired_credentials()

    assert request_code().status_code == 423


def test_purge_forgets_an_idle_number(clock):
    request_code()
    clock.shift(timedelta(days=1, seconds=1))

    purge_expired_credentials()

    assert (PhoneVerification.objects.count(), RateLimitCounter.objects.count()) == (0, 0)
