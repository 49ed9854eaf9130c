from datetime import UTC, date, datetime

import pytest
from django.db import IntegrityError

from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.slots import services
from tarazu.slots.models import Slot
from tarazu.slots.tests.factories import SlotFactory, get_slot_start

pytestmark = pytest.mark.django_db


def parse_india_time(text):
    return datetime.fromisoformat(f"{text}+05:30")


def get_refusal_code(function, *args, **kwargs):
    with pytest.raises(ServiceError) as refusal:
        function(*args, **kwargs)
    return refusal.value.code


def get_booked(slot_start):
    return Slot.objects.get(start=slot_start).booked


@pytest.mark.parametrize(
    ("now", "slot_start"),
    [
        pytest.param("2027-01-10T14:00:00", "2027-01-10T17:00", id="exactly 3 hours ahead"),
        pytest.param("2027-01-10T00:00:00", "2027-01-16T17:00", id="last slot of the seventh day"),
    ],
)
def test_slot_at_the_edge_of_the_window_is_reserved(time_machine, now, slot_start):
    time_machine.move_to(parse_india_time(now), tick=False)

    services.reserve_slot(parse_india_time(slot_start))

    assert get_booked(parse_india_time(slot_start)) == 1


@pytest.mark.parametrize(
    ("now", "slot_start"),
    [
        pytest.param("2027-01-10T14:00:01", "2027-01-10T17:00", id="under 3 hours ahead"),
        pytest.param("2027-01-10T23:59:59", "2027-01-17T09:00", id="eighth day"),
        pytest.param("2027-01-10T12:00:00", "2027-01-09T11:00", id="past"),
        pytest.param("2027-01-10T12:00:00", "2027-01-11T10:00", id="between two starts"),
        pytest.param("2027-01-10T12:00:00", "2027-01-11T11:00:01", id="one second late"),
        pytest.param("2027-01-10T12:00:00", "2027-01-11T19:00", id="after the last slot"),
        pytest.param("2027-01-10T12:00:00", "0001-01-01T00:00", id="earliest datetime"),
    ],
)
def test_slot_outside_the_schedule_is_unavailable(time_machine, now, slot_start):
    time_machine.move_to(parse_india_time(now), tick=False)

    code = get_refusal_code(services.reserve_slot, parse_india_time(slot_start))

    assert code == ErrorCode.SLOT_UNAVAILABLE


def test_slot_start_may_have_any_offset():
    services.reserve_slot(get_slot_start().astimezone(UTC))

    assert get_booked(get_slot_start()) == 1


def test_first_reservation_uses_the_default_capacity(settings):
    settings.DEFAULT_SLOT_CAPACITY = 3

    services.reserve_slot(get_slot_start())

    assert Slot.objects.get().capacity == 3


@pytest.mark.parametrize("capacity", [0, 2])
def test_slot_booked_to_its_capacity_is_full(capacity):
    slot = SlotFactory(capacity=capacity, booked=capacity)

    assert get_refusal_code(services.reserve_slot, slot.start) == ErrorCode.SLOT_FULL


@pytest.mark.parametrize("slot_start", ["2027-01-10T11:00", "2027-03-01T09:00"])
def test_operator_reserves_outside_the_booking_window(time_machine, slot_start):
    time_machine.move_to(parse_india_time("2027-01-10T12:30"))

    services.reserve_slot(parse_india_time(slot_start), enforce_booking_window=False)

    assert get_booked(parse_india_time(slot_start)) == 1


def test_operator_cannot_reserve_a_slot_that_has_ended(time_machine):
    time_machine.move_to(parse_india_time("2027-01-10T13:00"), tick=False)
    slot_start = parse_india_time("2027-01-10T11:00")

    code = get_refusal_code(services.reserve_slot, slot_start, enforce_booking_window=False)

    assert code == ErrorCode.SLOT_UNAVAILABLE


def test_release_frees_one_booking():
    slot = SlotFactory(booked=2)

    services.release_slot(slot.start)

    assert get_booked(slot.start) == 1


def test_move_transfers_one_booking():
    old_slot = SlotFactory(booked=1)

    services.move_reservation(old_slot.start, get_slot_start(days_ahead=2))

    assert (get_booked(old_slot.start), get_booked(get_slot_start(days_ahead=2))) == (0, 1)


def test_refused_move_keeps_the_old_slot():
    old_slot = SlotFactory(booked=1)
    full_slot = SlotFactory(start=get_slot_start(days_ahead=2), capacity=1, booked=1)

    code = get_refusal_code(services.move_reservation, old_slot.start, full_slot.start)

    assert (code, get_booked(old_slot.start)) == (ErrorCode.SLOT_FULL, 1)


def test_move_within_one_full_slot_changes_nothing():
    slot = SlotFactory(capacity=1, booked=1)

    services.move_reservation(slot.start, slot.start)

    assert get_booked(slot.start) == 1


def test_lowering_the_capacity_keeps_the_bookings():
    slot = SlotFactory(booked=5)

    services.set_slot_capacities({slot.start: 2})

    assert Slot.objects.values_list("capacity", "booked").get() == (2, 5)


def test_release_above_a_lowered_capacity_leaves_the_slot_full():
    slot = SlotFactory(booked=3)
    services.set_slot_capacities({slot.start: 2})

    services.release_slot(slot.start)

    assert get_refusal_code(services.reserve_slot, slot.start) == ErrorCode.SLOT_FULL


def test_database_refuses_overbooking_once_the_excess_is_released():
    slot = SlotFactory(booked=3)
    services.set_slot_capacities({slot.start: 2})
    services.release_slot(slot.start)

    with pytest.raises(IntegrityError, match="slot_booked_within_capacity"):
        Slot.objects.update(booked=3)


def test_closing_a_day_closes_only_its_five_slots():
    services.close_day(date(2030, 1, 26))

    slots = services.list_slots(date(2030, 1, 26), day_count=2)

    assert [slot.capacity for slot in slots] == [0] * 5 + [8] * 5
