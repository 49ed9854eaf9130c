"""What a seller can do to an existing order."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction

from tarazu.accounts.models import User
from tarazu.addresses.models import Address
from tarazu.common.errors import ErrorCode, FieldError, ServiceError
from tarazu.orders.models import Actor, Order, OrderEventType
from tarazu.orders.services.transitions import (
    apply_cancellation,
    apply_reschedule,
    require_open,
    save_change,
)

MAX_PROBLEM_REPORT_COUNT = 10


@transaction.atomic
def reschedule_order(*, user: User, order_id: UUID, slot_start: datetime) -> Order:
    order = _lock_order(user, order_id)
    require_open(order)
    # Before the other checks, so that repeating a request that succeeded succeeds again.
    if slot_start == order.slot_start:
        return order
    _require_before_deadline(order)
    if order.reschedules_remaining == 0:
        raise ServiceError(
            ErrorCode.RESCHEDULE_LIMIT_REACHED,
            f"Order {order.reference} has been rescheduled {order.reschedule_count} times.",
        )
    order.reschedule_count += 1
    apply_reschedule(order, slot_start, actor=Actor.SELLER)
    return order


@transaction.atomic
def cancel_order(*, user: User, order_id: UUID, reason: str = "") -> Order:
    order = _lock_order(user, order_id)
    require_open(order)
    _require_before_deadline(order)
    apply_cancellation(order, reason, actor=Actor.SELLER)
    return order


@transaction.atomic
def report_problem(*, user: User, order_id: UUID, problem_type: str, notes: str = "") -> Order:
    """Add a report to the operators' queue, unless an identical one is waiting there."""
    order = _lock_order(user, order_id)
    if order.problem_reports.filter(type=problem_type, notes=notes, resolved_at=None).exists():
        return order
    if order.problem_reports.count() >= MAX_PROBLEM_REPORT_COUNT:
        raise FieldError("type", "limit_reached")
    order.problem_reports.create(type=problem_type, notes=notes)
    save_change(order, OrderEventType.PROBLEM_REPORTED, actor=Actor.SELLER)
    return order


def follow_address_update(
    *, address: Address, open_orders: Iterable[Order], **signal_arguments: object
) -> None:
    """Receive `address_updated`: copy the edit to the open orders and flag them for operators."""
    for order in open_orders:
        order.copy_address(address)
        order.needs_address_review = True
        save_change(order, OrderEventType.ADDRESS_CHANGED, actor=Actor.SELLER)


def _lock_order(user: User, order_id: UUID) -> Order:
    order = Order.objects.filter(id=order_id, user=user).lock().first()
    if order is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"Order {order_id} does not exist.")
    return order


def _require_before_deadline(order: Order) -> None:
    if not order.is_modifiable:
        raise ServiceError(
            ErrorCode.CHANGE_DEADLINE_PASSED,
            f"Order {order.reference} was modifiable until {order.modifiable_until.isoformat()}.",
        )
