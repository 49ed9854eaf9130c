import pytest

from tarazu.common.spreadsheets import escape_cell


@pytest.mark.parametrize("text", ["=SUM(A1)", "+1", "-1", "@A1", "\tA1", " =A1", "\n=A1"])
def test_escapes_a_formula(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "Gate 2 = left", "रद्दी"])
def test_keeps_other_text(text):
    assert escape_cell(text) == text
