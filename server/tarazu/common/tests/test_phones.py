import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarazu.common.phones import format_phone, normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "9876543210",
        "+91 98765 43210",
        "09876543210",
        "919876543210",
        "0091 9876543210",
        "(+91) 98765-43210",
        "+91 (0) 98765 43210",
        "९८७६५४३२१०",
        "৯৮৭৬৫৪৩২১০",
        "\u202a+91\u00a098765\u201143210\u202c\n",
    ],
)
def test_normalizes_a_number_as_typed_or_pasted(text):
    assert normalize_phone(text) == "+919876543210"


def test_leading_91_of_a_10_digit_number_is_not_a_country_code():
    assert normalize_phone("9123456789") == "+919123456789"


@pytest.mark.parametrize(
    "text",
    ["+9198242565487", "5876543210", "987654321", "+19876543210", "+9123456789", "98765x43210"],
)
def test_refuses_other_numbers(text):
    assert normalize_phone(text) is None


@given(st.integers(6_000_000_000, 9_999_999_999), st.sampled_from(["", "0", "91", "+91"]))
def test_keeps_every_digit_of_a_valid_number(number, prefix):
    assert normalize_phone(f"{prefix}{number}") == f"+91{number}"


@pytest.mark.parametrize(
    ("phone", "expected"), [("+919876543210", "+91 98765 43210"), ("18001234", "18001234")]
)
def test_formats_only_10_digit_indian_numbers(phone, expected):
    assert format_phone(phone) == expected
