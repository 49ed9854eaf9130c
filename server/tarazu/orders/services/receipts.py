"""The arithmetic of receipts and estimates."""

from collections.abc import Iterable, Mapping
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from tarazu.catalog.models import MAX_RATE_INR, RateItem, Unit
from tarazu.catalog.selectors import PAISA
from tarazu.common.errors import FieldError
from tarazu.orders.models import Order, OrderItem, ReceiptLine

MAX_AMOUNT_INR = Decimal("9999999.99")
MAX_QUANTITY = Decimal(100_000)
QUANTITY_STEPS: dict[str, Decimal] = {Unit.KG: Decimal("0.001"), Unit.PIECE: Decimal(1)}


class ReceiptEntry(NamedTuple):
    """One line of a receipt as the operator enters it."""

    rate_item: RateItem
    quantity: Decimal
    rate_inr: Decimal

    @property
    def amount_inr(self) -> Decimal:
        return round_to_paisa(self.quantity * self.rate_inr)


def round_to_paisa(amount_inr: Decimal) -> Decimal:
    return amount_inr.quantize(PAISA, ROUND_HALF_UP)


def compute_receipt_total(entries: Iterable[ReceiptEntry]) -> Decimal:
    """Add the rounded amounts, so that the lines of a receipt add up to its total."""
    return sum((entry.amount_inr for entry in entries), Decimal(0))


def compute_estimate(
    items: Iterable[OrderItem], median_kg_rates: Mapping[UUID, Decimal]
) -> Decimal | None:
    """Return the estimate at `median_kg_rates`, or None if no item has a weight and a rate."""
    amounts = [
        item.est_weight_kg * median_kg_rates[item.category_id]
        for item in items
        if item.est_weight_kg is not None and item.category_id in median_kg_rates
    ]
    return round_to_paisa(sum(amounts, Decimal(0))) if amounts else None


def build_receipt_line(order: Order, entry: ReceiptEntry) -> ReceiptLine:
    """Validate `entry` and return its unsaved line."""
    item = entry.rate_item
    if not 0 < entry.quantity <= MAX_QUANTITY or entry.quantity % QUANTITY_STEPS[item.unit]:
        raise FieldError("quantity", "invalid")
    validate_amount("rate_inr", entry.rate_inr, max_value=MAX_RATE_INR)
    return ReceiptLine(
        order=order,
        rate_item=item,
        name=item.name,
        name_hi=item.name_hi,
        unit=item.unit,
        quantity=entry.quantity,
        rate_inr=entry.rate_inr,
        amount_inr=entry.amount_inr,
    )


def validate_amount(field: str, amount_inr: Decimal, max_value: Decimal = MAX_AMOUNT_INR) -> None:
    """Refuse an amount that is negative, above `max_value` or finer than a paisa."""
    if not 0 <= amount_inr <= max_value or amount_inr % PAISA:
        raise FieldError(field, "invalid")
