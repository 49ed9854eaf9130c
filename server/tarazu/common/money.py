from decimal import Decimal

from django.utils import numberformat

INDIAN_DIGIT_GROUPING = (3, 2, 0)


def format_inr(amount: Decimal) -> str:
    """Format as ₹1,20,000 or ₹14.50: Indian digit grouping, and paise only if there are some."""
    digits = numberformat.format(
        amount,
        decimal_sep=".",
        decimal_pos=2 if amount % 1 else 0,
        grouping=INDIAN_DIGIT_GROUPING,
        thousand_sep=",",
        force_grouping=True,
    )
    return f"₹{digits}"
