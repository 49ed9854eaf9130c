"""The operator's reads of orders. Each one is served by an index, in that index's sequence."""

import re
from datetime import date, datetime, time, timedelta

from django.db import models
from django.db.models import BooleanField, ExpressionWrapper, Prefetch, Q, QuerySet
from django.utils import timezone

from tarazu.common.digits import normalize_digits
from tarazu.common.phones import normalize_phone
from tarazu.orders.models import OPEN_STATUSES, Order, OrderItem, OrderStatus
from tarazu.slots.schedule import INDIA_TIME_ZONE, SLOT_DURATION

SOONEST_FIRST = ("slot_start", "created_at", "id")


class QueueTab(models.TextChoices):
    PENDING = "pending", "To confirm"
    CONFIRMED = "confirmed", "Confirmed"
    OVERDUE = "overdue", "Overdue"
    ADDRESS_CHANGED = "address", "Address changed"
    COMPLETED = "completed", "Completed"
    CANCELLED = "cancelled", "Cancelled"
    ALL = "all", "All"


OPEN_TABS = (QueueTab.PENDING, QueueTab.CONFIRMED, QueueTab.OVERDUE, QueueTab.ADDRESS_CHANGED)


def list_orders(tab: str) -> QuerySet[Order]:
    """Return a tab's orders: the soonest slot first in `OPEN_TABS`, and otherwise the latest."""
    special_conditions: dict[str, Q] = {
        QueueTab.OVERDUE: build_overdue_condition(),
        QueueTab.ADDRESS_CHANGED: Q(status__in=OPEN_STATUSES, needs_address_review=True),
        QueueTab.ALL: Q(),
    }
    orders = Order.objects.filter(special_conditions.get(tab, Q(status=tab)))
    orders = orders.order_by(*SOONEST_FIRST)
    return orders if tab in OPEN_TABS else orders.reverse()


def build_overdue_condition() -> Q:
    return Q(status__in=OPEN_STATUSES, slot_start__lte=timezone.now() - SLOT_DURATION)


def filter_by_days(orders: QuerySet[Order], first_day: date, last_day: date) -> QuerySet[Order]:
    start = datetime.combine(first_day, time.min, INDIA_TIME_ZONE)
    end = datetime.combine(last_day + timedelta(days=1), time.min, INDIA_TIME_ZONE)
    return orders.filter(slot_start__gte=start, slot_start__lt=end)


def filter_by_search(orders: QuerySet[Order], search_text: str) -> QuerySet[Order]:
    """Match a whole phone number or a whole reference, with or without its TZ- prefix."""
    if phone := normalize_phone(search_text):
        return orders.filter(user__phone=phone)
    code = re.sub(r"[^0-9A-Z]", "", normalize_digits(search_text).upper())
    # The code after the prefix can itself begin with TZ.
    return orders.filter(reference__in=(f"TZ-{code}", f"TZ-{code.removeprefix('TZ')}"))


def load_rows(orders: QuerySet[Order]) -> QuerySet[Order]:
    """Add what a row of a list shows, without joins, which could run before the LIMIT."""
    items = Prefetch("items", OrderItem.objects.select_related("category"))
    is_overdue = ExpressionWrapper(build_overdue_condition(), output_field=BooleanField())
    return orders.annotate(is_overdue=is_overdue).prefetch_related(
        "user", "area", "collector", "photos", items
    )


def find_next_pending_order(order: Order) -> Order | None:
    """Return the pending order after `order` in the queue, wrapping around to the first."""
    pending_orders = list_orders(QueueTab.PENDING).exclude(id=order.id)
    later_orders = pending_orders.filter(slot_start__gte=order.slot_start).exclude(
        slot_start=order.slot_start, created_at__lt=order.created_at
    )
    return later_orders.first() or pending_orders.first()


def list_sheet_orders(day: date) -> QuerySet[Order]:
    """Return a day's confirmed orders by collector, slot and area."""
    orders = filter_by_days(Order.objects.filter(status=OrderStatus.CONFIRMED), day, day)
    return orders.order_by("collector__name", "collector_id", "slot_start", "area__name", "id")
