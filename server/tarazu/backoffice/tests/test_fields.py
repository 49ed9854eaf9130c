from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError

from tarazu.backoffice.fields import AmountField, QuantityField


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("₹1,200", "1200"),
        ("Rs. 14.50", "14.5"),
        ("1,20,000/-", "120000"),
        ("३५०", "350"),
        ("0", "0"),
    ],
)
def test_amount_is_read_as_people_type_it(text, expected):
    assert AmountField().clean(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["", " ", "-5", "12.345", "1e3", "NaN", "ten", "1,00,00,000"])
def test_invalid_amount_is_refused(text):
    with pytest.raises(ValidationError):
        AmountField().clean(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12.345", "12.345"),
        ("2,5", "2.5"),
        ("1,000", "1000"),
        (".5", "0.5"),
        ("12 KG", "12"),
        ("2 pcs", "2"),
        ("१२.५", "12.5"),
    ],
)
def test_quantity_is_read_as_people_type_it(text, expected):
    assert QuantityField().clean(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["", "0", "-1", "1.2345", "0,500", "1e3", "kg", "100001"])
def test_invalid_quantity_is_refused(text):
    with pytest.raises(ValidationError):
        QuantityField().clean(text)
