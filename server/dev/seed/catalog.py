"""Sample areas, categories and rates, with a month of rate history."""

from datetime import timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone

from dev.seed.files import SEED_DIRECTORY, read_csv_rows
from tarazu.accounts.models import User
from tarazu.areas.models import Area
from tarazu.catalog.models import Category, RateItem
from tarazu.catalog.rate_files.services import preview_rate_file
from tarazu.catalog.services import mark_rates_checked, replace_category_icon, save_rate_items

# How many days ago the operator revised the rates.
REVISION_AGES_DAYS = (40, 26, 21, 16, 11, 5, 2)
# An item's rate at each revision, as a percentage of today's. Items take these in turn.
RATE_TRENDS = (
    (88, 92, 88, 92, 96, 96, 100),
    (110, 110, 104, 108, 108, 100, 100),
    (92, 92, 96, 104, 100, 100, 100),
)
# Left unchecked since an early revision, so that the operator's start page has rates to show.
OUTDATED_ITEM_NAMES = ("Milk pouches", "CRT television")


def create_areas() -> None:
    Area.objects.bulk_create(
        Area(
            name=row["name"],
            name_hi=row["name_hi"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            radius_km=float(row["radius_km"]),
        )
        for row in read_csv_rows("areas.csv")
    )


def create_categories() -> None:
    for position, row in enumerate(read_csv_rows("categories.csv"), start=1):
        category = Category.objects.create(
            name=row["name"], name_hi=row["name_hi"], color=row["color"], sort_order=position * 10
        )
        icon_path = SEED_DIRECTORY / "icons" / f"{row['glyph']}.png"
        replace_category_icon(category=category, png_content=icon_path.read_bytes())


def create_rates(operator: User) -> None:
    content = (SEED_DIRECTORY / "rates.csv").read_bytes()
    items = [rate.item for rate in preview_rate_file(file_name="rates.csv", content=content)]
    current_rates = [item.rate_inr for item in items]
    now = timezone.now()

    for revision_index, age_days in enumerate(REVISION_AGES_DAYS):
        for item_index, item in enumerate(items):
            trend = RATE_TRENDS[item_index % len(RATE_TRENDS)]
            percent = 100 if item.name in OUTDATED_ITEM_NAMES else trend[revision_index]
            item.rate_inr = Decimal(round(current_rates[item_index] * percent / 100))
        with time_machine.travel(now - timedelta(days=age_days)):
            save_rate_items(items=items, author=operator, is_checked=False)
    mark_rates_checked(items=RateItem.objects.exclude(name__in=OUTDATED_ITEM_NAMES))
