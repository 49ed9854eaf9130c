"""Writes to the catalog."""

from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from tarazu.accounts.models import User
from tarazu.catalog.models import Category, CategoryIcon, RateChange, RateItem, RateItemQuerySet
from tarazu.catalog.revisions import advance_catalog_revision

WRITABLE_ITEM_FIELDS = tuple(
    field.name for field in RateItem._meta.concrete_fields if not field.primary_key
)


@transaction.atomic
def save_rate_items(*, items: Sequence[RateItem], author: User | None, is_checked: bool) -> None:
    """Insert or update `items`, and record each new rate in the history.

    A new rate refreshes `updated_at`. With `is_checked`, an unchanged rate does too.
    """
    advance_catalog_revision()
    now = timezone.now()
    stored_items = RateItem.objects.order_by().in_bulk([item.id for item in items])
    changes = []
    for item in items:
        stored = stored_items.get(item.id)
        if stored is not None and (stored.unit, stored.rate_inr) == (item.unit, item.rate_inr):
            item.previous_rate_inr = stored.previous_rate_inr
            item.rate_changed_at = stored.rate_changed_at
            item.updated_at = now if is_checked else stored.updated_at
            continue
        # A rate per kg and a rate per piece cannot be compared.
        is_comparable = stored is not None and stored.unit == item.unit
        item.previous_rate_inr = stored.rate_inr if stored and is_comparable else None
        item.rate_changed_at = now if is_comparable else None
        item.updated_at = now
        changes.append(
            RateChange(
                item_id=item.id,
                unit=item.unit,
                rate_inr=item.rate_inr,
                previous_rate_inr=item.previous_rate_inr,
                changed_at=now,
                author=author,
            )
        )
    RateItem.objects.bulk_create(
        items, update_conflicts=True, unique_fields=["id"], update_fields=WRITABLE_ITEM_FIELDS
    )
    RateChange.objects.bulk_create(changes)


@transaction.atomic
def mark_rates_checked(*, items: RateItemQuerySet) -> int:
    """Refresh `updated_at` with no history entry; return the item count."""
    advance_catalog_revision()
    return items.update(updated_at=timezone.now())


@transaction.atomic
def set_rate_items_active(*, items: RateItemQuerySet, is_active: bool) -> int:
    """Retire or restore items; return the item count."""
    advance_catalog_revision()
    return items.update(is_active=is_active)


@transaction.atomic
def replace_category_icon(*, category: Category, png_content: bytes) -> None:
    advance_catalog_revision()
    CategoryIcon.objects.filter(category=category).delete()
    CategoryIcon.objects.create(category=category, content=png_content)
