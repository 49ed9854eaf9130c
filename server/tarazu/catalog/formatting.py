from decimal import Decimal

from tarazu.common.money import format_inr


def format_rate(rate_inr: Decimal, unit: str) -> str:
    return f"{format_inr(rate_inr)} / {unit}"
