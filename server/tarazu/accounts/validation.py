"""The input rules that the API and the public deletion page share."""

import re

from django.core.exceptions import ValidationError

from tarazu.accounts.pins import PIN_LENGTH
from tarazu.common.digits import normalize_digits
from tarazu.common.phones import normalize_phone


def clean_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise ValidationError("Expected 10 digits that start with 6 to 9.", code="invalid")
    return phone


def clean_pin(text: str) -> str:
    pin = "".join(normalize_digits(text).split())
    if not re.fullmatch(f"[0-9]{{{PIN_LENGTH}}}", pin):
        raise ValidationError(f"Expected {PIN_LENGTH} digits.", code="invalid")
    return pin
