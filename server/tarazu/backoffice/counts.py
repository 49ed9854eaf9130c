"""Counts whose cost does not grow with the table."""

from typing import Any

from django.db.models import QuerySet

MAX_DISPLAYED_COUNT = 999


def count_rows(queryset: QuerySet[Any], limit: int = MAX_DISPLAYED_COUNT) -> int:
    """Return the row count, or `limit + 1` if it is above `limit`."""
    return queryset.order_by()[: limit + 1].count()


def format_count(row_count: int) -> str:
    return f"{MAX_DISPLAYED_COUNT}+" if row_count > MAX_DISPLAYED_COUNT else str(row_count)
