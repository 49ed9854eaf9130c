"""Form fields that accept values as people type them."""

import re
from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from tarazu.catalog.rate_files.cells import normalize_name, parse_amount
from tarazu.common.digits import normalize_digits
from tarazu.common.money import format_inr
from tarazu.common.phones import normalize_phone
from tarazu.orders.services.receipts import MAX_AMOUNT_INR, MAX_QUANTITY

QUANTITY_UNIT_PATTERN = re.compile(r" ?(kgs?|pcs?|pieces?)\.?$")
# A comma before three digits groups thousands, and one before fewer is a decimal comma.
DECIMAL_COMMA_PATTERN = re.compile(r"^([0-9]+),([0-9]{1,2})$")
QUANTITY_PATTERN = re.compile(
    r"([0-9]+|[1-9][0-9]{0,2}(,[0-9]{2,3})*,[0-9]{3})(\.[0-9]{0,3})?|\.[0-9]{1,3}"
)
DECIMAL_INPUT = forms.TextInput({"inputmode": "decimal", "autocomplete": "off"})


class AmountField(forms.Field):
    """Rupees, such as 1200, ₹1,200 or Rs. 14.50."""

    widget = DECIMAL_INPUT

    def __init__(self, *, max_value: Decimal = MAX_AMOUNT_INR, **kwargs: Any) -> None:
        limit = MaxValueValidator(max_value, f"Enter at most {format_inr(max_value)}.")
        super().__init__(validators=[limit], **kwargs)

    def to_python(self, value: str | None) -> Decimal | None:
        if not (value and value.strip()):
            return None
        amount_inr = parse_amount(value)
        if amount_inr is None:
            raise forms.ValidationError("Enter an amount in rupees, such as 1,200 or 14.50.")
        return amount_inr


class QuantityField(forms.Field):
    """A weight or a count, such as 12.5, 2,5, 1,000 or 12 kg."""

    widget = DECIMAL_INPUT
    default_validators = [
        MinValueValidator(Decimal("0.001"), "Enter more than 0."),
        MaxValueValidator(MAX_QUANTITY, "Enter at most %(limit_value)s."),
    ]

    def to_python(self, value: str | None) -> Decimal | None:
        if not (value and value.strip()):
            return None
        text = QUANTITY_UNIT_PATTERN.sub("", normalize_digits(normalize_name(value)))
        text = DECIMAL_COMMA_PATTERN.sub(r"\1.\2", text)
        if not QUANTITY_PATTERN.fullmatch(text):
            raise forms.ValidationError("Enter a number such as 12.5, with at most 3 decimals.")
        return Decimal(text.replace(",", ""))


class PhoneField(forms.CharField):
    def to_python(self, value: str | None) -> str:
        if not value:
            return ""
        phone = normalize_phone(value)
        if phone is None:
            raise forms.ValidationError("Enter a 10-digit mobile number.")
        return phone


class DayField(forms.DateField):
    """A date from the browser's own picker, in a range where date arithmetic cannot overflow."""

    widget = forms.DateInput({"type": "date"}, format="%Y-%m-%d")
    default_validators = [
        MinValueValidator(date(2000, 1, 1), "Enter a date after the year 2000."),
        MaxValueValidator(date(2099, 12, 31), "Enter a date before the year 2100."),
    ]
