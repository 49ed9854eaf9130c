from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from tarazu.slots.services import SlotAvailability

# Keeps date arithmetic far from the limits of `datetime`.
DATE_RANGE_VALIDATORS = (MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2100, 1, 1)))


class SlotQuerySerializer(serializers.Serializer[None]):
    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "from": serializers.DateField(
                required=False,
                validators=list(DATE_RANGE_VALIDATORS),
                help_text="The first day, in India Standard Time. The default is today.",
            )
        }


class SlotSerializer(serializers.Serializer[SlotAvailability]):
    """A two-hour pickup slot. `date`, `start` and `end` are in India Standard Time."""

    date = serializers.DateField()
    start = serializers.RegexField(r"^[0-9]{2}:[0-9]{2}$")
    end = serializers.RegexField(r"^[0-9]{2}:[0-9]{2}$")
    capacity = serializers.IntegerField()
    booked = serializers.IntegerField()
    slotStart = serializers.DateTimeField()
    slotEnd = serializers.DateTimeField()
    isBookable = serializers.BooleanField()
