from datetime import timedelta
from decimal import Decimal

import pytest

from tarazu.notifications.models import SmsMessage, SmsStatus, SmsTemplate
from tarazu.orders.services import operator_actions, seller_actions
from tarazu.orders.tasks import send_pickup_reminders
from tarazu.orders.tests.factories import OrderFactory
from tarazu.orders.tests.helpers import NOW
from tarazu.slots.tests.factories import get_slot_start

pytestmark = pytest.mark.django_db

DUE_SLOT_START = NOW + timedelta(hours=3)


def count_pending_reminders():
    reminders = SmsMessage.objects.filter(template=SmsTemplate.PICKUP_REMINDER)
    return reminders.filter(status=SmsStatus.PENDING).count()


@pytest.mark.parametrize(
    ("action", "arguments", "expected_text"),
    [
        (operator_actions.confirm_order, {"quoted_inr": Decimal(1200)}, "1,200"),
        (operator_actions.revise_quote, {"quoted_inr": Decimal(1300)}, "1,300"),
        (operator_actions.cancel_order, {"reason": "Rain"}, "cancel"),
        (
            operator_actions.complete_order,
            {"payment_method": "upi", "total_inr": Decimal(688)},
            "688",
        ),
    ],
)
def test_operator_action_sends_the_seller_an_sms(
    run_operator_action,
    sent_sms,
    django_capture_on_commit_callbacks,
    action,
    arguments,
    expected_text,
):
    order = OrderFactory(confirmed=action is not operator_actions.confirm_order)

    with django_capture_on_commit_callbacks(execute=True):
        run_operator_action(action, order, **arguments)

    [message] = sent_sms
    assert message.phone == order.user.phone
    assert order.reference in message.text
    assert expected_text in message.text


def test_sms_is_in_the_sellers_language(run_operator_action):
    order = OrderFactory(user__language="hi")

    run_operator_action(operator_actions.confirm_order, order, quoted_inr=Decimal(1))

    assert SmsMessage.objects.get().language == "hi"


def test_sellers_own_cancellation_sends_no_sms():
    order = OrderFactory()

    seller_actions.cancel_order(user=order.user, order_id=order.id)

    assert not SmsMessage.objects.exists()


def test_reminder_is_sent_once_3_hours_before_the_slot(
    sent_sms, django_capture_on_commit_callbacks
):
    order = OrderFactory(confirmed=True, slot_start=DUE_SLOT_START)

    with django_capture_on_commit_callbacks(execute=True):
        send_pickup_reminders()
        send_pickup_reminders()

    [message] = sent_sms
    assert order.reference in message.text


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"confirmed": True, "slot_start": NOW + timedelta(hours=5)}, id="not_due"),
        pytest.param({"confirmed": True, "slot_start": NOW - timedelta(hours=15)}, id="past"),
        pytest.param({"slot_start": DUE_SLOT_START}, id="pending"),
        pytest.param({"cancelled": True, "slot_start": DUE_SLOT_START}, id="cancelled"),
    ],
)
def test_other_orders_get_no_reminder(fields):
    OrderFactory(**fields)

    send_pickup_reminders()

    assert count_pending_reminders() == 0


@pytest.mark.parametrize(
    ("action", "arguments"),
    [
        (seller_actions.cancel_order, {}),
        (seller_actions.reschedule_order, {"slot_start": DUE_SLOT_START + timedelta(days=1)}),
    ],
)
def test_unsent_reminder_is_dropped_when_its_slot_is_released(action, arguments):
    order = OrderFactory(confirmed=True, slot_start=DUE_SLOT_START)
    send_pickup_reminders()

    action(user=order.user, order_id=order.id, **arguments)

    assert count_pending_reminders() == 0


def test_moved_order_gets_a_reminder_for_its_new_slot(run_operator_action, clock):
    order = OrderFactory(confirmed=True, slot_start=DUE_SLOT_START)
    send_pickup_reminders()
    order = run_operator_action(
        operator_actions.reschedule_order, order, slot_start=get_slot_start()
    )
    run_operator_action(operator_actions.confirm_order, order, quoted_inr=Decimal(1))
    clock.shift(timedelta(days=1))

    send_pickup_reminders()

    assert count_pending_reminders() == 1
