"""Order references that can be read over the phone, such as TZ-4K7M2."""

import secrets

from django.db import IntegrityError, transaction

from tarazu.orders.models import Order

# No vowel, so that no word appears, and nothing that looks like another character (0, 1, L).
ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
# The length of each attempt. Five characters give 17 million references; as they run out,
# collisions lead to longer ones.
ATTEMPT_LENGTHS = (5, 5, 5, 5, 5, 6, 6, 7, 8, 12)


def generate_reference(length: int = ATTEMPT_LENGTHS[0]) -> str:
    return "TZ-" + "".join(secrets.choice(ALPHABET) for _ in range(length))


def insert_with_unique_reference(order: Order) -> None:
    for length in ATTEMPT_LENGTHS:
        order.reference = generate_reference(length)
        try:
            with transaction.atomic():
                order.save(force_insert=True)
            return
        except IntegrityError:
            if not Order.objects.filter(reference=order.reference).exists():
                raise
    raise RuntimeError(f"No unused reference was found in {len(ATTEMPT_LENGTHS)} attempts.")
