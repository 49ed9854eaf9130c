"""Values as the site's pages write them."""

from datetime import date, datetime
from decimal import Decimal

from django.utils import dateformat, timezone

from tarazu.orders.models import Order
from tarazu.slots.schedule import SLOT_DURATION, get_today

DAY_NAMES_BY_OFFSET = {-1: "Yesterday", 0: "Today", 1: "Tomorrow"}


def format_day(value: date) -> str:
    day = timezone.localdate(value) if isinstance(value, datetime) else value
    today = get_today()
    date_text = dateformat.format(day, "D, j M" if day.year == today.year else "j M Y")
    return DAY_NAMES_BY_OFFSET.get((day - today).days, date_text)


def format_slot_hours(slot_start: datetime) -> str:
    """Format the range, with the start's am or pm only if it differs from the end's."""
    start = timezone.localtime(slot_start)
    end = start + SLOT_DURATION
    start_format = "g" if (start.hour < 12) == (end.hour < 12) else "g A"
    return f"{dateformat.format(start, start_format)}–{dateformat.format(end, 'g A')}".lower()


def format_slot(slot_start: datetime) -> str:
    return f"{format_day(slot_start)}, {format_slot_hours(slot_start)}"


def format_quantity(quantity: Decimal) -> str:
    return f"{quantity.normalize():f}"


def format_items(order: Order) -> str:
    return ", ".join(
        f"{item.category} {format_quantity(item.est_weight_kg)} kg"
        if item.est_weight_kg
        else str(item.category)
        for item in order.items.all()
    )
