"""The seller's reads. Each starts from an index on the user or the order id."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, OuterRef, Q, Subquery, Sum

from tarazu.accounts.models import User
from tarazu.catalog.models import Unit
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.orders.models import Order, OrderItem, OrderPhoto, OrderStatus, ReceiptLine

PAGE_SIZE = 20


class Cursor(NamedTuple):
    """The sort key of the last row of a page."""

    created_at: datetime
    id: UUID


class OrderRow(NamedTuple):
    id: UUID
    reference: str
    status: str
    slot_start: datetime
    address_label: str
    quoted_inr: Decimal | None
    final_inr: Decimal | None
    created_at: datetime
    category_ids: list[UUID]
    first_photo_id: UUID | None


class OrderPage(NamedTuple):
    rows: list[OrderRow]
    next_cursor: Cursor | None


class Summary(NamedTuple):
    completed_order_count: int
    total_earnings_inr: Decimal
    sold_weight_kg: Decimal


# Built once, because resolving the subqueries costs more than running them.
_ORDER_ROWS = (
    Order.objects.annotate(
        category_ids=ArraySubquery(
            OrderItem.objects.filter(order=OuterRef("id")).values("category")
        ),
        first_photo_id=Subquery(OrderPhoto.objects.filter(order=OuterRef("id")).values("id")[:1]),
    )
    .order_by("-created_at", "-id")
    .values_list(*OrderRow._fields)
)


def list_orders(*, user: User, statuses: Collection[str], cursor: Cursor | None) -> OrderPage:
    """Return the page after `cursor`, newest first. Empty `statuses` means every status."""
    orders = _ORDER_ROWS.filter(user=user)
    if statuses:
        orders = orders.filter(status__in=statuses)
    if cursor is not None:
        orders = orders.filter(created_at__lte=cursor.created_at).filter(
            Q(created_at__lt=cursor.created_at) | Q(id__lt=cursor.id)
        )
    rows = [OrderRow(*values) for values in orders[: PAGE_SIZE + 1]]
    if len(rows) <= PAGE_SIZE:
        return OrderPage(rows, next_cursor=None)
    last_row = rows[PAGE_SIZE - 1]
    return OrderPage(rows[:PAGE_SIZE], Cursor(last_row.created_at, last_row.id))


def get_order(*, user: User, order_id: UUID) -> Order:
    try:
        return Order.objects.select_related("area", "collector").get(id=order_id, user=user)
    except Order.DoesNotExist:
        raise ServiceError(ErrorCode.NOT_FOUND, f"Order {order_id} does not exist.") from None


def get_summary(*, user: User) -> Summary:
    totals = Order.objects.filter(user=user, status=OrderStatus.COMPLETED).aggregate(
        order_count=Count("id"), earnings_inr=Sum("final_inr", default=0)
    )
    weighed_lines = ReceiptLine.objects.filter(order__user=user, unit=Unit.KG)
    weight_kg = weighed_lines.aggregate(total=Sum("quantity", default=0))["total"]
    return Summary(totals["order_count"], totals["earnings_inr"], weight_kg)
