"""The SMS messages about an order."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from tarazu.notifications.models import SmsTemplate
from tarazu.notifications.services import discard_pending_sms, queue_sms
from tarazu.notifications.texts import SmsVariable
from tarazu.orders.models import Order, OrderStatus

# An hour before the change deadline, so that the seller can still move the pickup.
REMINDER_LEAD_TIME = timedelta(hours=3)


def queue_order_sms(
    order: Order,
    template: SmsTemplate,
    *,
    expires_at: datetime | None = None,
    **variables: SmsVariable,
) -> None:
    if order.user is None or order.user.phone is None:
        raise ValueError(f"Order {order.reference} has no seller with a phone number.")
    queue_sms(
        phone=order.user.phone,
        template=template,
        language=order.user.language,
        variables={"reference": order.reference, **variables},
        topic=_get_topic(order),
        expires_at=expires_at,
    )


def discard_order_sms(order: Order) -> None:
    """Stop the order's unsent messages, which describe a state that it has left."""
    discard_pending_sms(topic=_get_topic(order))


def queue_due_reminders() -> None:
    """Queue one reminder for each confirmed order whose slot starts soon."""
    now = timezone.now()
    due_orders = Order.objects.filter(
        status=OrderStatus.CONFIRMED,
        is_reminder_queued=False,
        slot_start__gt=now,
        slot_start__lte=now + REMINDER_LEAD_TIME,
    )
    for order_id in due_orders.values_list("id", flat=True):
        with transaction.atomic():
            # The order may have been moved, cancelled or reminded since it was listed.
            if order := due_orders.filter(id=order_id).lock().first():
                _queue_reminder(order)


def _queue_reminder(order: Order) -> None:
    order.is_reminder_queued = True
    order.save(update_fields=["is_reminder_queued"])
    queue_order_sms(
        order, SmsTemplate.PICKUP_REMINDER, expires_at=order.slot_start, slot_start=order.slot_start
    )


def _get_topic(order: Order) -> str:
    return f"order.{order.id}"
