from datetime import timedelta
from unittest import mock

import pytest

from tarazu.common.tests.helpers import run_in_parallel
from tarazu.notifications.delivery import claim_message
from tarazu.notifications.models import SmsMessage, SmsStatus, SmsTemplate
from tarazu.notifications.senders import SmsDeliveryError
from tarazu.notifications.services import discard_pending_sms, queue_sms
from tarazu.notifications.tasks import purge_old_sms, send_sms, sweep_outbox
from tarazu.notifications.tests.factories import SmsMessageFactory
from tarazu.notifications.tests.fakes import RecordingSmsSender

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def patch_gateway_failure():
    return mock.patch.object(RecordingSmsSender, "send", side_effect=SmsDeliveryError("HTTP 503"))


def queue_cancellation():
    return queue_sms(
        phone="+919876543210",
        template=SmsTemplate.ORDER_CANCELLED,
        language="en",
        variables={"reference": "TZ-4K7M2"},
    )


def test_message_is_sent_only_after_the_commit(django_capture_on_commit_callbacks, sent_sms):
    with django_capture_on_commit_callbacks(execute=True):
        queue_cancellation()
        assert sent_sms == []

    assert "TZ-4K7M2" in sent_sms[0].text
    assert SmsMessage.objects.get().status == SmsStatus.SENT


def test_sweep_sends_a_message_whose_task_was_not_published(
    django_capture_on_commit_callbacks, sent_sms
):
    broken_broker = mock.patch.object(send_sms, "delay", side_effect=ConnectionError)
    with broken_broker, django_capture_on_commit_callbacks(execute=True):
        queue_cancellation()

    sweep_outbox()

    assert len(sent_sms) == 1


def test_sender_gets_the_dlt_template_id_of_the_language(settings, sent_sms):
    settings.SMS_DLT_TEMPLATE_IDS = {"order_cancelled.en": "1101", "order_cancelled.hi": "1102"}
    SmsMessageFactory(language="hi")

    sweep_outbox()

    assert sent_sms[0].dlt_template_id == "1102"


def test_retries_back_off(clock):
    SmsMessageFactory()
    attempt_counts = []

    with patch_gateway_failure() as send:
        for _ in range(8):
            sweep_outbox()
            attempt_counts.append(send.call_count)
            clock.shift(timedelta(seconds=10))

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_message_is_sent_when_the_gateway_recovers(clock, sent_sms):
    SmsMessageFactory()
    with patch_gateway_failure():
        sweep_outbox()
    clock.shift(timedelta(seconds=10))

    sweep_outbox()

    assert len(sent_sms) == 1


def test_message_fails_with_its_cause_when_it_expires(clock):
    SmsMessageFactory()
    with patch_gateway_failure():
        sweep_outbox()
    clock.shift(timedelta(hours=6))

    sweep_outbox()

    message = SmsMessage.objects.get()
    assert (message.status, message.last_error) == (SmsStatus.FAILED, "HTTP 503")


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_dead_workers_message_is_sent_after_its_lease(
    elapsed_seconds, expected_count, clock, sent_sms
):
    claim_message(SmsMessageFactory().id)
    clock.shift(timedelta(seconds=elapsed_seconds))

    sweep_outbox()

    assert len(sent_sms) == expected_count


@pytest.mark.django_db(transaction=True)
def test_parallel_tasks_send_a_message_once(sent_sms):
    message_id = str(SmsMessageFactory().id)

    run_in_parallel([lambda: send_sms(message_id)] * 6)

    assert len(sent_sms) == 1


def test_discard_stops_only_its_topic(sent_sms):
    SmsMessageFactory(topic="order:1", phone="+919000000001")
    SmsMessageFactory(topic="order:2", phone="+919000000002")

    discard_pending_sms(topic="order:1")
    sweep_outbox()

    assert [message.phone for message in sent_sms] == ["+919000000002"]


def test_purge_deletes_messages_after_30_days(clock):
    SmsMessageFactory()
    clock.shift(timedelta(days=30, seconds=1))
    recent_message = SmsMessageFactory()

    purge_old_sms()

    assert list(SmsMessage.objects.all()) == [recent_message]
