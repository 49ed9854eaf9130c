"""The steps that the seller's, the operator's and erasure's actions share.

    pending --confirm--> confirmed --complete--> completed
    pending, confirmed --reschedule--> pending
    pending, confirmed --cancel--> cancelled

Each function expects its caller to hold the order's row lock. Locks are always taken in this
sequence: user, draft, address, orders by id, slots by start.
"""

from datetime import datetime

from tarazu.accounts.models import User
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.live_updates import publish_order_changed
from tarazu.orders.models import Actor, Order, OrderEvent, OrderEventType, OrderStatus
from tarazu.orders.services.sms import discard_order_sms
from tarazu.slots.services import move_reservation, release_slot


def require_open(order: Order) -> None:
    if not order.is_open:
        raise ServiceError(ErrorCode.ORDER_CLOSED, f"Order {order.reference} is {order.status}.")


def apply_reschedule(
    order: Order, slot_start: datetime, *, actor: Actor, operator: User | None = None
) -> None:
    old_slot_start = order.slot_start
    order.slot_start = slot_start
    order.status = OrderStatus.PENDING
    order.quoted_inr = None
    order.collector = None
    order.is_reminder_queued = False
    save_change(order, OrderEventType.RESCHEDULED, actor=actor, operator=operator)
    discard_order_sms(order)
    move_reservation(old_slot_start, slot_start, enforce_booking_window=actor == Actor.SELLER)


def apply_cancellation(
    order: Order, reason: str, *, actor: Actor, operator: User | None = None
) -> None:
    order.status = OrderStatus.CANCELLED
    order.cancelled_by = actor
    order.cancel_reason = reason
    order.needs_address_review = False
    save_change(order, OrderEventType.CANCELLED, actor=actor, operator=operator)
    discard_order_sms(order)
    release_slot(order.slot_start)


def save_change(
    order: Order, event_type: OrderEventType, *, actor: Actor, operator: User | None = None
) -> None:
    """Save `order` as its next version, with the event that describes the change."""
    order.version += 1
    order.save()
    record_event(order, event_type, actor=actor, operator=operator)


def record_event(
    order: Order, event_type: OrderEventType, *, actor: Actor, operator: User | None = None
) -> None:
    OrderEvent.objects.create(
        order=order,
        type=event_type,
        actor=actor,
        operator=operator,
        slot_start=order.slot_start,
        amount_inr=order.quoted_inr if order.final_inr is None else order.final_inr,
    )
    if order.user_id is not None:
        publish_order_changed(user_id=order.user_id, order_id=order.id)
