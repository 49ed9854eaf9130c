import re
import unicodedata


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of every script, such as ९, with ASCII digits."""
    return re.sub(r"\d", lambda match: str(unicodedata.decimal(match[0])), text)
