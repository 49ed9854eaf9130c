"""Cell values as people type them. A ValueError carries a text for the operator."""

import re
import unicodedata
from decimal import Decimal

from tarazu.catalog.models import MAX_RATE_INR, MIN_RATE_INR, Unit
from tarazu.common.digits import normalize_digits

UNITS_BY_SPELLING = {
    **dict.fromkeys(
        ("kg", "kgs", "kilo", "kilos", "kilogram", "kilograms", "किलो", "किग्रा", "किलोग्राम"),
        Unit.KG,
    ),
    **dict.fromkeys(
        ("piece", "pieces", "pc", "pcs", "no", "nos", "each", "unit", "units", "पीस", "नग"),
        Unit.PIECE,
    ),
}

INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\u200b\u200e\u200f\ufeff]")
# A spreadsheet hides the apostrophe that keeps such a value from being read as a formula.
FORMULA_ESCAPE_PATTERN = re.compile(r"^'(?=[=+\-@])")
CURRENCY_PATTERN = re.compile(r"^(₹|rs\.?|inr|रु\.?) ?| ?(₹|rs\.?|inr|rupees?|रु\.?|रुपये|/-)$")
# Groups of two or three digits and a last group of three: 120,000 and 1,20,000.
GROUPED_DIGITS = r"[1-9][0-9]{{0,2}}(?:{0}[0-9]{{2,3}})*{0}[0-9]{{3}}"
AMOUNT_PATTERNS = (
    re.compile(r"(?P<rupees>[0-9]*)(?:[.,](?P<paise>[0-9]{1,2})|\.)?"),
    re.compile(rf"(?P<rupees>{GROUPED_DIGITS.format('[, ]')})(?:\.(?P<paise>[0-9]{{1,2}}))?"),
    re.compile(rf"(?P<rupees>{GROUPED_DIGITS.format('[. ]')}),(?P<paise>[0-9]{{1,2}})"),
)


def clean_text(value: object) -> str:
    """Return a cell as text, without invisible characters or repeated white space."""
    if value is None:
        return ""
    # Twelve digits drop the binary noise of a spreadsheet's 14.100000000000001.
    text = f"{value:.12g}" if isinstance(value, float) else str(value)
    text = " ".join(INVISIBLE_CHARACTER_PATTERN.sub("", text).split())
    return FORMULA_ESCAPE_PATTERN.sub("", text)


def normalize_name(name: str) -> str:
    """Return the form in which two spellings of one name are equal."""
    return unicodedata.normalize("NFKC", clean_text(name)).casefold()


def parse_unit(text: str) -> Unit:
    spelling = re.sub(r"^(per |प्रति |/ ?)|\.", "", normalize_name(text))
    if spelling not in UNITS_BY_SPELLING:
        raise ValueError(f"The unit “{text}” is not kg or piece.")
    return UNITS_BY_SPELLING[spelling]


def parse_amount(text: str) -> Decimal | None:
    """Return the rupees in `text`, or None unless it is an amount with at most 2 decimals."""
    amount_text = CURRENCY_PATTERN.sub("", normalize_digits(normalize_name(text)))
    for pattern in AMOUNT_PATTERNS:
        match = pattern.fullmatch(amount_text)
        if match and (match["rupees"] or match["paise"]):
            rupees = re.sub("[,. ]", "", match["rupees"])
            return Decimal(f"{rupees}.{(match['paise'] or '').ljust(2, '0')}")
    return None


def parse_rate(text: str) -> Decimal:
    rate_inr = parse_amount(text)
    if rate_inr is None:
        raise ValueError(
            f"The rate “{text}” is not an amount in rupees with at most 2 decimals. "
            "Write it like 14.50 or 1200."
        )
    if not MIN_RATE_INR <= rate_inr <= MAX_RATE_INR:
        raise ValueError(f"The rate “{text}” must be above 0 and below ₹10,00,000.")
    return rate_inr
