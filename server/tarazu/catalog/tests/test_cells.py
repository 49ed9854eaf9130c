from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarazu.catalog.models import MAX_RATE_INR
from tarazu.catalog.rate_files.cells import clean_text, parse_rate, parse_unit
from tarazu.common.money import format_inr


@pytest.mark.parametrize(
    ("cell", "expected_rate"),
    [
        ("14", "14"),
        ("14.5", "14.50"),
        ("14,5", "14.50"),
        (".50", "0.50"),
        ("Rs. 14", "14"),
        ("Rs.14/-", "14"),
        ("14 INR", "14"),
        ("₹1,200", "1200"),
        ("₹\u00a01,20,000.50", "120000.50"),
        ("120,000", "120000"),
        ("1\u202f200", "1200"),
        ("1.200,50", "1200.50"),
        ("रु. १४", "14"),
        (14.100000000000001, "14.10"),
        (300.0, "300"),
    ],
)
def test_rate_as_people_write_it(cell, expected_rate):
    assert parse_rate(clean_text(cell)) == Decimal(expected_rate)


@pytest.mark.parametrize(
    "cell",
    [
        "1.200",
        "0,125",
        "1,2,3",
        "12-14",
        "14 15",
        "-5",
        "0",
        "1000000",
        "NaN",
        "1e3",
        "₹",
        ".",
        "$5",
    ],
)
def test_ambiguous_or_impossible_rate_is_refused(cell):
    with pytest.raises(ValueError, match="The rate"):
        parse_rate(cell)


@given(st.decimals(min_value="0.01", max_value=MAX_RATE_INR, places=2))
def test_displayed_amount_parses_back(rate_inr):
    assert parse_rate(format_inr(rate_inr)) == rate_inr


@pytest.mark.parametrize("cell", ["kg", "KG", "Kgs.", "per kg", "/kg", "Kilo", "किलो"])
def test_kg_spellings(cell):
    assert parse_unit(cell) == "kg"


@pytest.mark.parametrize("cell", ["piece", "pcs", "Pc.", "Nos", "each", "per piece", "नग"])
def test_piece_spellings(cell):
    assert parse_unit(cell) == "piece"


@pytest.mark.parametrize("cell", ["g", "ton", "quintal", "10 kg"])
def test_other_unit_is_refused(cell):
    with pytest.raises(ValueError, match="is not kg or piece"):
        parse_unit(cell)
