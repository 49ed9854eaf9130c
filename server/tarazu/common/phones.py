import re

from tarazu.common.digits import normalize_digits

# Whitespace, dots, brackets, dashes, and the invisible direction marks that contact apps copy.
SEPARATOR_PATTERN = re.compile(r"[\s.()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]")
MOBILE_NUMBER_PATTERN = re.compile(r"(?:\+91|0091|91)?0?([6-9][0-9]{9})")


def normalize_phone(text: str) -> str | None:
    """Return the Indian mobile number in `text` as E.164, or None if it is not one."""
    match = MOBILE_NUMBER_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", normalize_digits(text)))
    return f"+91{match[1]}" if match else None


def format_phone(phone: str) -> str:
    """Format +919876543210 as +91 98765 43210. Any other shape is returned unchanged."""
    return re.sub(r"^\+91([0-9]{5})([0-9]{5})$", r"+91 \1 \2", phone)
