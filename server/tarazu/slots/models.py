from django.conf import settings
from django.db import models
from django.utils import timezone


def get_default_capacity() -> int:
    capacity: int = settings.DEFAULT_SLOT_CAPACITY
    return capacity


class Slot(models.Model):
    """The counters of one slot. A slot without a row has the default capacity and no booking."""

    start = models.DateTimeField(unique=True)
    capacity = models.PositiveSmallIntegerField(default=get_default_capacity)
    booked = models.PositiveSmallIntegerField(default=0)
    # Bookings that were left above `capacity` when an operator lowered it. Counting them apart
    # lets the database refuse every other way of exceeding the capacity.
    excess_booked = models.PositiveSmallIntegerField(default=0)

    class Meta:
        default_permissions = ("view", "change")
        constraints = (
            models.CheckConstraint(
                condition=models.Q(booked__lte=models.F("capacity") + models.F("excess_booked")),
                name="slot_booked_within_capacity",
            ),
        )

    def __str__(self) -> str:
        return f"{timezone.localtime(self.start):%Y-%m-%d %H:%M}"
