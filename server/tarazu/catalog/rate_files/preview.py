"""What an import changes, row by row."""

from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple, Self

from tarazu.catalog.formatting import format_rate
from tarazu.catalog.models import RateItem

LARGE_CHANGE_PERCENT = 50


class StoredValues(NamedTuple):
    unit: str
    rate_inr: Decimal
    name_hi: str
    search_terms: str


def get_stored_values(item: RateItem) -> StoredValues:
    return StoredValues(item.unit, item.rate_inr, item.name_hi, item.search_terms)


@dataclass(frozen=True)
class ImportedRate:
    """One row of a file. `item` has the file's values, and `old` is None for a new item."""

    row_number: int
    item: RateItem
    old: StoredValues | None

    @classmethod
    def capture(cls, row_number: int, item: RateItem, is_new: bool) -> Self:
        """Remember the values of `item` before the file's are assigned to it."""
        return cls(row_number, item, None if is_new else get_stored_values(item))

    @property
    def is_unchanged(self) -> bool:
        return self.old == get_stored_values(self.item)

    @property
    def change_percent(self) -> Decimal | None:
        """None if there is no old rate in the same unit."""
        if self.old is None or self.old.unit != self.item.unit:
            return None
        return (self.item.rate_inr - self.old.rate_inr) * 100 / self.old.rate_inr

    @property
    def is_large_change(self) -> bool:
        """True above `LARGE_CHANGE_PERCENT` in either direction, and for another unit."""
        percent = self.change_percent
        return self.old is not None and (percent is None or abs(percent) > LARGE_CHANGE_PERCENT)

    def format_old_rate(self) -> str:
        return format_rate(self.old.rate_inr, self.old.unit) if self.old else "–"

    def format_new_rate(self) -> str:
        return format_rate(self.item.rate_inr, self.item.unit)

    def describe_rate_change(self) -> str:
        if self.old is None:
            return "New item"
        if self.change_percent is None:
            return "New unit"
        return f"{self.change_percent:+.1f}%" if self.change_percent else "Same rate"

    def list_notes(self) -> list[str]:
        """Describe what happens to the item apart from its rate."""
        old_name_hi, old_terms = (self.old.name_hi, self.old.search_terms) if self.old else ("", "")
        notes = [
            f"{label}: {old_text} → {new_text}" if old_text else f"{label}: {new_text}"
            for label, old_text, new_text in (
                ("Hindi name", old_name_hi, self.item.name_hi),
                ("Search terms", old_terms, self.item.search_terms),
            )
            if old_text != new_text
        ]
        if not (self.item.is_active and self.item.category.is_active):
            notes.append("Retired: stays hidden from sellers")
        return notes


def summarize_import(rates: list[ImportedRate]) -> str:
    new_count = sum(rate.old is None for rate in rates)
    unchanged_count = sum(rate.is_unchanged for rate in rates)
    changed_count = len(rates) - new_count - unchanged_count
    return f"{changed_count} changed, {new_count} new, {unchanged_count} unchanged"
