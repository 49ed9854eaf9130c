"""Slot reservations and capacity.

A reservation locks its slot's row until the caller's transaction ends. Make it the last write of
that transaction, so that bookings for one slot wait for each other as briefly as possible.
"""

from collections.abc import Collection, Mapping
from datetime import date, datetime
from functools import lru_cache
from typing import NamedTuple

from django.db import transaction
from django.db.models import F, QuerySet
from django.db.models.functions import Greatest
from django.utils import timezone

from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.slots.models import Slot, get_default_capacity
from tarazu.slots.schedule import (
    BOOKING_WINDOW_DAYS,
    SLOT_DURATION,
    get_booking_window,
    is_slot_start,
    list_slot_starts,
)


class SlotAvailability(NamedTuple):
    start: datetime
    end: datetime
    capacity: int
    booked: int
    is_bookable: bool


def list_slots(from_date: date, day_count: int = BOOKING_WINDOW_DAYS) -> list[SlotAvailability]:
    """Return every slot of `day_count` days, with times in India Standard Time."""
    slot_starts = list_slot_starts(from_date, day_count)
    rows = _select_counters(slot_starts[0], slot_starts[-1]).all()
    counters_by_start = {start: (capacity, booked) for start, capacity, booked in rows}
    default_counters = (get_default_capacity(), 0)
    earliest_start, latest_start = get_booking_window()

    slots = []
    for start in slot_starts:
        capacity, booked = counters_by_start.get(start, default_counters)
        is_bookable = booked < capacity and earliest_start <= start <= latest_start
        slots.append(SlotAvailability(start, start + SLOT_DURATION, capacity, booked, is_bookable))
    return slots


def reserve_slot(slot_start: datetime, *, enforce_booking_window: bool = True) -> None:
    """Count one more booking in a slot, or raise `slot_unavailable` or `slot_full`.

    With `enforce_booking_window=False`, for operators, any slot that has not ended is accepted.
    """
    _validate_slot_start(slot_start, enforce_booking_window=enforce_booking_window)
    if _increment_booked(slot_start):
        return
    # The slot is either full or has no row yet.
    _create_missing_slots([slot_start])
    if not _increment_booked(slot_start):
        raise ServiceError(ErrorCode.SLOT_FULL, f"The slot at {slot_start.isoformat()} is full.")


def release_slot(slot_start: datetime) -> None:
    Slot.objects.filter(start=slot_start).update(
        booked=F("booked") - 1, excess_booked=Greatest(F("excess_booked") - 1, 0)
    )


@transaction.atomic
def move_reservation(
    old_slot_start: datetime, new_slot_start: datetime, *, enforce_booking_window: bool = True
) -> None:
    """Move one booking to another slot. If that slot is refused, the old one is kept."""
    if new_slot_start == old_slot_start:
        return
    _validate_slot_start(new_slot_start, enforce_booking_window=enforce_booking_window)
    _lock_slots([old_slot_start, new_slot_start])
    reserve_slot(new_slot_start, enforce_booking_window=enforce_booking_window)
    release_slot(old_slot_start)


@transaction.atomic
def set_slot_capacities(capacities_by_start: Mapping[datetime, int]) -> None:
    """Override capacities; 0 closes a slot. Bookings above a lowered capacity are kept."""
    slots = _lock_slots(capacities_by_start)
    for slot in slots:
        slot.capacity = capacities_by_start[slot.start]
        slot.excess_booked = max(slot.booked - slot.capacity, 0)
    Slot.objects.bulk_update(slots, ["capacity", "excess_booked"])


def close_day(day: date) -> None:
    set_slot_capacities(dict.fromkeys(list_slot_starts(day), 0))


def reopen_day(day: date) -> None:
    set_slot_capacities(dict.fromkeys(list_slot_starts(day), get_default_capacity()))


@lru_cache(maxsize=16)
def _select_counters(
    first_start: datetime, last_start: datetime
) -> "QuerySet[Slot, tuple[datetime, int, int]]":
    """Return a shared queryset, which callers copy with `all()`. No row is cached."""
    slots = Slot.objects.filter(start__range=(first_start, last_start))
    return slots.values_list("start", "capacity", "booked")


def _validate_slot_start(slot_start: datetime, *, enforce_booking_window: bool) -> None:
    earliest_start, latest_start = get_booking_window()
    if enforce_booking_window:
        is_in_range = earliest_start <= slot_start <= latest_start
    else:
        is_in_range = slot_start > timezone.now() - SLOT_DURATION
    if not (is_in_range and is_slot_start(slot_start)):
        raise ServiceError(
            ErrorCode.SLOT_UNAVAILABLE, f"No bookable slot starts at {slot_start.isoformat()}."
        )


def _increment_booked(slot_start: datetime) -> bool:
    """Check the capacity and count the booking in one statement; return whether it fitted."""
    open_slot = Slot.objects.filter(start=slot_start, booked__lt=F("capacity"))
    return open_slot.update(booked=F("booked") + 1) == 1


def _create_missing_slots(slot_starts: Collection[datetime]) -> None:
    slots = [Slot(start=start) for start in sorted(slot_starts)]
    Slot.objects.bulk_create(slots, ignore_conflicts=True)


def _lock_slots(slot_starts: Collection[datetime]) -> list[Slot]:
    """Lock rows in ascending order of `start`, so that two callers cannot deadlock."""
    _create_missing_slots(slot_starts)
    return list(Slot.objects.select_for_update().filter(start__in=slot_starts).order_by("start"))
