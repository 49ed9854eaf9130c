"""Reads of the catalog that more than one caller needs."""

import statistics
from collections import defaultdict
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, Max, Min
from django.utils import timezone

from tarazu.catalog.models import RateItem, RateItemQuerySet, Unit
from tarazu.common.money import format_inr

HISTORY_DAY_COUNT = 30
MAX_RATE_AGE = timedelta(days=7)
MAX_KG_RATE_RATIO = 4
PAISA = Decimal("0.01")


class RateHistoryPoint(NamedTuple):
    date: date
    rate_inr: Decimal


def get_median_kg_rates() -> dict[UUID, Decimal]:
    """Return the median rate by category id, for categories with a published kg item."""
    rates_by_category_id = defaultdict(list)
    kg_items = RateItem.objects.filter_published().filter(unit=Unit.KG).order_by()
    for category_id, rate_inr in kg_items.values_list("category_id", "rate_inr"):
        rates_by_category_id[category_id].append(rate_inr)
    return {
        category_id: statistics.median(rates).quantize(PAISA, ROUND_HALF_UP)
        for category_id, rates in rates_by_category_id.items()
    }


def get_outdated_rate_cutoff() -> datetime:
    return timezone.now() - MAX_RATE_AGE


def list_outdated_rate_items() -> RateItemQuerySet:
    """Return published items that nobody has changed or checked for `MAX_RATE_AGE`."""
    return RateItem.objects.filter_published().filter(updated_at__lte=get_outdated_rate_cutoff())


def describe_wide_rate_spreads() -> list[str]:
    """Warn of each category whose kg rates differ too much for a median to estimate well."""
    ranges = (
        RateItem.objects.filter_published()
        .filter(unit=Unit.KG)
        .values("category__name")
        .annotate(lowest=Min("rate_inr"), highest=Max("rate_inr"))
        .filter(highest__gt=F("lowest") * MAX_KG_RATE_RATIO)
        .order_by("category__name")
    )
    return [
        f"Rates in “{row['category__name']}” run from {format_inr(row['lowest'])} to "
        f"{format_inr(row['highest'])} per kg, more than {MAX_KG_RATE_RATIO} times apart. "
        "Sellers' estimates use the middle rate and may be far off, so consider splitting it."
        for row in ranges
    ]


def list_rate_history(item: RateItem) -> list[RateHistoryPoint]:
    """Return each day's closing rate, oldest first, for the last `HISTORY_DAY_COUNT` days.

    Days before the item's first rate, or on which it had another unit, have no point.
    """
    today = timezone.localdate()
    days = [today - timedelta(days=age) for age in reversed(range(HISTORY_DAY_COUNT))]
    change = item.changes.filter(changed_at__date__lt=days[0]).first()
    recent_changes = item.changes.filter(changed_at__date__gte=days[0]).reverse()
    closing_changes = {timezone.localdate(recent.changed_at): recent for recent in recent_changes}

    points = []
    for day in days:
        change = closing_changes.get(day, change)
        if change is not None and change.unit == item.unit:
            points.append(RateHistoryPoint(day, change.rate_inr))
    return points
