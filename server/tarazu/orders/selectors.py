"""The seller's reads. Each starts from an index on the user or the order id."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple, TypedDict, cast
from uuid import UUID

from django.db.models import Count, F, Func, JSONField, Model, OuterRef, Q, QuerySet, Sum
from django_stubs_ext import WithAnnotations

from tarazu.accounts.models import User
from tarazu.catalog.models import Unit
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.expressions import CachedArraySubquery, CachedSubquery
from tarazu.orders.models import Order, OrderEvent, OrderItem, OrderPhoto, OrderStatus, ReceiptLine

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


class OrderAnnotations(TypedDict):
    area_name: str
    area_name_hi: str
    collector_name: str | None
    collector_phone: str | None
    item_rows: list[list[Any]]
    photo_rows: list[list[Any]]
    event_rows: list[list[Any]]
    receipt_rows: list[list[Any]]


OrderDetail = WithAnnotations[Order, OrderAnnotations]


class Summary(NamedTuple):
    completed_order_count: int
    total_earnings_inr: Decimal
    sold_weight_kg: Decimal


class JsonRow(Func):
    """Several columns as one JSON array, so that a subquery can return whole rows."""

    function = "JSONB_BUILD_ARRAY"
    output_field = JSONField()


def _select_rows(model: type[Model], *field_names: str) -> CachedArraySubquery:
    rows = model._default_manager.filter(order=OuterRef("id"))
    return CachedArraySubquery(rows.values_list(JsonRow(*field_names)))


# Both querysets are built once, because resolving their subqueries costs more than running them.
_ORDER_ROWS = (
    Order.objects.annotate(
        category_ids=CachedArraySubquery(
            OrderItem.objects.filter(order=OuterRef("id")).values("category")
        ),
        first_photo_id=CachedSubquery(
            OrderPhoto.objects.filter(order=OuterRef("id")).values("id")[:1]
        ),
    )
    .order_by("-created_at", "-id")
    .values_list(*OrderRow._fields)
)
_ORDER_DETAILS = cast(
    "QuerySet[OrderDetail]",
    Order.objects.annotate(
        area_name=F("area__name"),
        area_name_hi=F("area__name_hi"),
        collector_name=F("collector__name"),
        collector_phone=F("collector__phone"),
        item_rows=_select_rows(
            OrderItem,
            "category",
            "category__name",
            "category__name_hi",
            "category__color",
            "est_weight_kg",
        ),
        photo_rows=_select_rows(OrderPhoto, "id", "width", "height", "uploaded_at"),
        event_rows=_select_rows(OrderEvent, "type", "occurred_at", "actor"),
        receipt_rows=_select_rows(
            ReceiptLine, "name", "name_hi", "unit", "quantity", "rate_inr", "amount_inr"
        ),
    ),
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


def list_order_details(*, user: User) -> QuerySet[OrderDetail]:
    """Return every order of the user, oldest first."""
    return _ORDER_DETAILS.filter(user=user).order_by("created_at")


def get_order_detail(*, user: User, order_id: UUID) -> OrderDetail:
    """Read the order and its rows in one query, and so from one snapshot of the database."""
    try:
        return _ORDER_DETAILS.get(id=order_id, user_id=user.id)
    except Order.DoesNotExist:
        raise ServiceError(ErrorCode.NOT_FOUND, f"Order {order_id} does not exist.") from None


def get_summary(*, user: User) -> Summary:
    totals = Order.objects.filter(user=user, status=OrderStatus.COMPLETED).aggregate(
        order_count=Count("id"), earnings_inr=Sum("final_inr", default=0)
    )
    weighed_lines = ReceiptLine.objects.filter(order__user=user, unit=Unit.KG)
    weight_kg = weighed_lines.aggregate(total=Sum("quantity", default=0))["total"]
    return Summary(totals["order_count"], totals["earnings_inr"], weight_kg)
