from datetime import datetime
from decimal import Decimal
from string import Formatter

import pytest

from tarazu.notifications.kannel import GSM_CHARACTERS
from tarazu.notifications.models import SmsTemplate
from tarazu.notifications.texts import TEXTS, format_variable, render_text


def list_variable_names(text):
    return [name for _, name, _, _ in Formatter().parse(text) if name]


@pytest.mark.parametrize("template", SmsTemplate)
def test_both_languages_have_the_same_variables(template):
    assert list_variable_names(TEXTS[template]["hi"]) == list_variable_names(TEXTS[template]["en"])


@pytest.mark.parametrize("template", SmsTemplate)
def test_english_text_fits_one_gsm_part(template):
    variables = {
        "pin": "123456",
        "reference": "TZ-4K7M2",
        "slot_start": "Wed, 30 Sep, 11 AM",
        "amount": "12,20,000.50",
    }

    text = render_text(template=template, language="en", variables=variables)

    assert len(text) <= 160
    assert GSM_CHARACTERS.issuperset(text)


@pytest.mark.parametrize(
    ("value", "language", "expected"),
    [
        (Decimal("120000.00"), "en", "1,20,000"),
        (Decimal("14.5"), "hi", "14.50"),
        (datetime.fromisoformat("2027-01-14T03:30Z"), "en", "Thu, 14 Jan, 9 AM"),
        (datetime.fromisoformat("2027-01-14T03:30Z"), "hi", "14 जनवरी को सुबह 9 बजे"),
        (datetime.fromisoformat("2027-01-14T07:30Z"), "hi", "14 जनवरी को दोपहर 1 बजे"),
        (datetime.fromisoformat("2027-01-14T11:30Z"), "hi", "14 जनवरी को शाम 5 बजे"),
    ],
)
def test_formats_variables_for_india(value, language, expected):
    assert format_variable(value, language) == expected
