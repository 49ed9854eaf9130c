from collections import Counter
from functools import partial

import pytest

from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.tests.helpers import run_in_parallel
from tarazu.slots import services
from tarazu.slots.models import Slot
from tarazu.slots.tests.factories import SlotFactory, get_slot_start

pytestmark = pytest.mark.django_db(transaction=True)


def attempt_reservation():
    try:
        services.reserve_slot(get_slot_start())
    except ServiceError as error:
        return error.code
    return "reserved"


def test_parallel_reservations_of_a_new_slot_stop_at_its_capacity():
    outcomes = run_in_parallel([attempt_reservation] * 12)

    assert Counter(outcomes) == {"reserved": 8, ErrorCode.SLOT_FULL: 4}
    assert Slot.objects.get().booked == 8


def test_one_of_two_parallel_reservations_gets_the_last_opening():
    SlotFactory(capacity=8, booked=7)

    outcomes = run_in_parallel([attempt_reservation] * 2)

    assert Counter(outcomes) == {"reserved": 1, ErrorCode.SLOT_FULL: 1}


def test_parallel_moves_in_opposite_directions_do_not_deadlock():
    first = SlotFactory(start=get_slot_start(hour=9), capacity=10, booked=5)
    second = SlotFactory(start=get_slot_start(hour=11), capacity=10, booked=5)
    move_forward = partial(services.move_reservation, first.start, second.start)
    move_back = partial(services.move_reservation, second.start, first.start)

    run_in_parallel([move_forward, move_back] * 5)

    assert list(Slot.objects.values_list("booked", flat=True)) == [5, 5]


def test_closing_a_day_during_reservations_loses_no_booking():
    close_day = partial(services.close_day, get_slot_start().date())

    outcomes = run_in_parallel([close_day] + [attempt_reservation] * 6)

    slot = Slot.objects.get(start=get_slot_start())
    assert (slot.capacity, slot.booked) == (0, outcomes.count("reserved"))
