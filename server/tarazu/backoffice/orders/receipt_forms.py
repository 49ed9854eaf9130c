from decimal import Decimal
from typing import Any

from django import forms

from tarazu.backoffice.fields import AmountField, QuantityField
from tarazu.catalog.models import MAX_RATE_INR, RateItem
from tarazu.common.money import format_inr
from tarazu.orders.models import Order, PaymentMethod
from tarazu.orders.services.receipts import (
    MAX_AMOUNT_INR,
    QUANTITY_STEPS,
    ReceiptEntry,
    compute_receipt_total,
)

MAX_LINE_COUNT = 50


class ReceiptLineForm(forms.Form):
    item = forms.TypedChoiceField(error_messages={"required": "Choose an item."})
    quantity = QuantityField(error_messages={"required": "Enter the weight or count."})
    rate_inr = AmountField(label="Rate (₹)", required=False, max_value=MAX_RATE_INR)

    def __init__(self, *args: Any, items_by_id: dict[str, RateItem], **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        item_field: Any = self.fields["item"]
        item_field.choices = items_by_id
        item_field.coerce = items_by_id.get

    def clean(self) -> None:
        item, quantity = self.cleaned_data.get("item"), self.cleaned_data.get("quantity")
        if item and quantity and quantity % QUANTITY_STEPS[item.unit]:
            self.add_error("quantity", "Enter a whole number of pieces.")

    def get_entry(self) -> ReceiptEntry:
        item, rate_inr = self.cleaned_data["item"], self.cleaned_data["rate_inr"]
        return ReceiptEntry(
            item, self.cleaned_data["quantity"], item.rate_inr if rate_inr is None else rate_inr
        )


ReceiptLineFormSet = forms.formset_factory(
    ReceiptLineForm, extra=2, max_num=MAX_LINE_COUNT, validate_max=True
)


class ReceiptForm(forms.Form):
    """The payment of an order, as either receipt lines or a plain total."""

    total_inr = AmountField(label="Or only a total (₹)", required=False)
    payment_method = forms.ChoiceField(
        label="Paid by",
        choices=PaymentMethod.choices,
        widget=forms.RadioSelect,
        error_messages={"required": "Choose how the seller was paid."},
    )

    def __init__(self, data: Any, *, order: Order) -> None:
        super().__init__(data)
        booked_category_ids = {item.category_id for item in order.items.all()}
        self.items = sorted(
            RateItem.objects.filter_published().select_related("category"),
            key=lambda item: item.category_id not in booked_category_ids,
        )
        items_by_id = {str(item.id): item for item in self.items}
        self.lines = ReceiptLineFormSet(
            data, prefix="lines", form_kwargs={"items_by_id": items_by_id}
        )

    def clean(self) -> None:
        if not self.lines.is_valid():
            raise forms.ValidationError(
                list(self.lines.non_form_errors()) or "Check the marked lines."
            )
        if "total_inr" not in self.cleaned_data:
            return
        has_plain_total = self.cleaned_data["total_inr"] is not None
        if self.list_entries() and has_plain_total:
            self.add_error("total_inr", "Leave this empty: the lines above give the total.")
        elif not self.list_entries() and not has_plain_total:
            raise forms.ValidationError("Add what was weighed, or enter a total.")
        elif self.compute_total() > MAX_AMOUNT_INR:
            raise forms.ValidationError(f"The total can be at most {format_inr(MAX_AMOUNT_INR)}.")

    def list_entries(self) -> list[ReceiptEntry]:
        return [line.get_entry() for line in self.lines if line.cleaned_data]

    def compute_total(self) -> Decimal:
        plain_total: Decimal | None = self.cleaned_data["total_inr"]
        return compute_receipt_total(self.list_entries()) if plain_total is None else plain_total
