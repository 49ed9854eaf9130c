from datetime import datetime

import pytest

from tarazu.common.tests.helpers import count_queries
from tarazu.slots.schedule import get_today, list_slot_starts
from tarazu.slots.serializers import SlotSerializer
from tarazu.slots.tests.factories import SlotFactory, get_slot_start


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    # In India this is 00:30 on 11 January.
    time_machine.move_to(datetime.fromisoformat("2027-01-10T19:00Z"), tick=False)


def list_bookable_flags(api_client, **query):
    return [slot["isBookable"] for slot in api_client.get("/slots", query).json()]


def test_first_slot_is_at_nine_on_the_indian_date(api_client):
    first_slot = api_client.get("/slots").json()[0]

    assert first_slot == {
        "date": "2027-01-11",
        "start": "09:00",
        "end": "11:00",
        "capacity": 8,
        "booked": 0,
        "slotStart": "2027-01-11T09:00:00+05:30",
        "slotEnd": "2027-01-11T11:00:00+05:30",
        "isBookable": True,
    }
    assert first_slot.keys() == SlotSerializer().fields.keys()


def test_seven_days_of_slots_exist_without_any_row(api_client):
    slots = api_client.get("/slots").json()

    assert (len(slots), slots[-1]["slotEnd"]) == (35, "2027-01-17T19:00:00+05:30")


def test_stored_counters_are_reported(api_client):
    SlotFactory(start=get_slot_start(days_ahead=6, hour=17), capacity=4, booked=3)

    last_slot = api_client.get("/slots").json()[-1]

    assert (last_slot["capacity"], last_slot["booked"], last_slot["isBookable"]) == (4, 3, True)


def test_full_slot_is_not_bookable(api_client):
    SlotFactory(start=get_slot_start(days_ahead=0, hour=9), capacity=2, booked=2)

    assert list_bookable_flags(api_client)[:2] == [False, True]


@pytest.mark.parametrize(("now", "is_bookable"), [("14:00:00", True), ("14:00:01", False)])
def test_slot_is_bookable_until_three_hours_before(api_client, time_machine, now, is_bookable):
    time_machine.move_to(datetime.fromisoformat(f"2027-01-11T{now}+05:30"), tick=False)

    assert list_bookable_flags(api_client)[:5] == [False] * 4 + [is_bookable]


def test_days_past_the_window_are_not_bookable(api_client):
    assert list_bookable_flags(api_client, **{"from": "2027-01-17"}) == [True] * 5 + [False] * 30


@pytest.mark.parametrize("from_date", ["tomorrow", "2027-02-30", "9999-12-31", "0001-01-01"])
def test_invalid_from_date_is_refused(api_client, from_date):
    response = api_client.get("/slots", {"from": from_date})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["from"])


def test_query_count_is_the_same_for_1_and_50_rows(api_client):
    first_start, *other_starts = list_slot_starts(get_today(), day_count=10)
    SlotFactory(start=first_start)
    expected_query_count = count_queries(api_client, "/slots")

    for start in other_starts:
        SlotFactory(start=start)

    assert count_queries(api_client, "/slots") == expected_query_count
