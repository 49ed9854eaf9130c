"""What an operator can do to an order.

`expected_version` is the `Order.version` that the operator's page showed. If the order has
changed since, an action raises `StaleOrderError`. Every other refusal is a `ServiceError`.
"""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tarazu.accounts.models import User
from tarazu.common.errors import FieldError
from tarazu.notifications.models import SmsTemplate
from tarazu.orders.models import (
    Actor,
    Collector,
    Order,
    OrderEventType,
    OrderStatus,
    PaymentMethod,
    ProblemReport,
    ReceiptLine,
)
from tarazu.orders.services.receipts import (
    ReceiptEntry,
    build_receipt_line,
    compute_receipt_total,
    validate_amount,
)
from tarazu.orders.services.sms import discard_order_sms, queue_order_sms
from tarazu.orders.services.transitions import (
    apply_cancellation,
    apply_reschedule,
    require_open,
    save_change,
)


class StaleOrderError(Exception):
    """The order changed after the operator's page was opened."""


@transaction.atomic
def confirm_order(
    *,
    operator: User,
    order_id: UUID,
    expected_version: int,
    quoted_inr: Decimal,
    collector: Collector | None = None,
) -> Order:
    order = _lock_open_order(order_id, expected_version)
    _require_status(order, OrderStatus.PENDING)
    validate_amount("quoted_inr", quoted_inr)
    _require_active_collector(collector)
    order.status = OrderStatus.CONFIRMED
    order.quoted_inr = quoted_inr
    order.collector = collector
    order.needs_address_review = False
    save_change(order, OrderEventType.CONFIRMED, actor=Actor.OPERATOR, operator=operator)
    _queue_quote_sms(order, quoted_inr)
    return order


@transaction.atomic
def revise_quote(
    *, operator: User, order_id: UUID, expected_version: int, quoted_inr: Decimal
) -> Order:
    order = _lock_open_order(order_id, expected_version)
    _require_status(order, OrderStatus.CONFIRMED)
    validate_amount("quoted_inr", quoted_inr)
    if quoted_inr != order.quoted_inr:
        order.quoted_inr = quoted_inr
        save_change(order, OrderEventType.QUOTE_REVISED, actor=Actor.OPERATOR, operator=operator)
        discard_order_sms(order)
        _queue_quote_sms(order, quoted_inr)
    return order


@transaction.atomic
def assign_collector(
    *, operator: User, order_id: UUID, expected_version: int, collector: Collector | None
) -> Order:
    """Set the collector of a confirmed order. None removes the current one."""
    order = _lock_open_order(order_id, expected_version)
    _require_status(order, OrderStatus.CONFIRMED)
    if collector != order.collector:
        _require_active_collector(collector)
        order.collector = collector
        save_change(
            order, OrderEventType.COLLECTOR_ASSIGNED, actor=Actor.OPERATOR, operator=operator
        )
    return order


@transaction.atomic
def complete_order(
    *,
    operator: User,
    order_id: UUID,
    expected_version: int,
    payment_method: str,
    entries: Sequence[ReceiptEntry] = (),
    total_inr: Decimal | None = None,
) -> Order:
    """Record the payment, from either receipt `entries` or a plain `total_inr`."""
    order = _lock_open_order(order_id, expected_version)
    _require_status(order, OrderStatus.CONFIRMED)
    if payment_method not in PaymentMethod.values:
        raise FieldError("payment_method", "invalid_choice")
    if bool(entries) == (total_inr is not None):
        raise FieldError("total_inr", "conflicts_with_entries" if entries else "required")
    receipt_lines = [build_receipt_line(order, entry) for entry in entries]
    final_inr = compute_receipt_total(entries) if total_inr is None else total_inr
    validate_amount("total_inr", final_inr)

    ReceiptLine.objects.bulk_create(receipt_lines)
    order.status = OrderStatus.COMPLETED
    order.final_inr = final_inr
    order.payment_method = payment_method
    order.needs_address_review = False
    save_change(order, OrderEventType.COMPLETED, actor=Actor.OPERATOR, operator=operator)
    discard_order_sms(order)
    queue_order_sms(order, SmsTemplate.ORDER_COMPLETED, amount=final_inr)
    return order


@transaction.atomic
def cancel_order(*, operator: User, order_id: UUID, expected_version: int, reason: str) -> Order:
    """Cancel an open order at any time. The seller sees `reason`."""
    order = _lock_open_order(order_id, expected_version)
    if not reason.strip():
        raise FieldError("reason", "required")
    apply_cancellation(order, reason.strip(), actor=Actor.OPERATOR, operator=operator)
    queue_order_sms(order, SmsTemplate.ORDER_CANCELLED)
    return order


@transaction.atomic
def reschedule_order(
    *, operator: User, order_id: UUID, expected_version: int, slot_start: datetime
) -> Order:
    """Move an open order at any time, without using one of the seller's reschedules."""
    order = _lock_open_order(order_id, expected_version)
    if slot_start != order.slot_start:
        apply_reschedule(order, slot_start, actor=Actor.OPERATOR, operator=operator)
    return order


@transaction.atomic
def acknowledge_address_change(*, order_id: UUID, expected_version: int) -> Order:
    order = _lock_open_order(order_id, expected_version)
    order.needs_address_review = False
    order.save(update_fields=["needs_address_review"])
    return order


@transaction.atomic
def resolve_problem_report(*, operator: User, report_id: UUID, resolution: str = "") -> Order:
    """Close a report. Its only other state is resolved, so that state serves as its version."""
    order = Order.objects.lock().get(id=ProblemReport.objects.get(id=report_id).order_id)
    resolved_count = ProblemReport.objects.filter(id=report_id, resolved_at=None).update(
        resolved_at=timezone.now(), resolved_by=operator, resolution=resolution
    )
    if resolved_count == 0:
        raise StaleOrderError(f"Problem report {report_id} is already resolved.")
    save_change(order, OrderEventType.PROBLEM_RESOLVED, actor=Actor.OPERATOR, operator=operator)
    return order


def _lock_open_order(order_id: UUID, expected_version: int) -> Order:
    order = Order.objects.lock().get(id=order_id)
    if order.version != expected_version:
        raise StaleOrderError(
            f"Order {order.reference} is at version {order.version}, not {expected_version}."
        )
    require_open(order)
    return order


def _require_status(order: Order, expected_status: OrderStatus) -> None:
    if order.status != expected_status:
        raise FieldError("status", f"not_{expected_status}")


def _require_active_collector(collector: Collector | None) -> None:
    if collector is not None and not collector.is_active:
        raise FieldError("collector", "inactive")


def _queue_quote_sms(order: Order, quoted_inr: Decimal) -> None:
    queue_order_sms(
        order, SmsTemplate.ORDER_CONFIRMED, slot_start=order.slot_start, amount=quoted_inr
    )
