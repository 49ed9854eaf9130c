from datetime import date

import pytest

from tarazu.areas.tests.helpers import create_staff_client
from tarazu.common.tests.helpers import count_queries
from tarazu.slots.models import Slot
from tarazu.slots.schedule import get_today, list_slot_starts
from tarazu.slots.services import close_day, list_slots
from tarazu.slots.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db

PAGE_URL = "/admin/slots/slot/"
DISTANT_DAY = date(2030, 1, 26)
CAPACITIES = {
    "capacity_9": 1,
    "capacity_11": 2,
    "capacity_13": 0,
    "capacity_15": 4,
    "capacity_17": 5,
}


@pytest.fixture
def staff_client():
    return create_staff_client(content_type__app_label="slots")


def list_capacities(day):
    return [slot.capacity for slot in list_slots(day, day_count=1)]


def test_capacities_are_saved_beyond_the_booking_window(staff_client):
    staff_client.post(PAGE_URL, {"day": DISTANT_DAY, **CAPACITIES})

    assert list_capacities(DISTANT_DAY) == [1, 2, 0, 4, 5]


@pytest.mark.parametrize("capacity", ["-1", "", "many", "99999"])
def test_invalid_capacity_saves_nothing(staff_client, capacity):
    form_data = {"day": DISTANT_DAY, **CAPACITIES, "capacity_17": capacity}

    response = staff_client.post(PAGE_URL, form_data, follow=True)

    assert "Nothing was saved" in response.text
    assert not Slot.objects.exists()


def test_day_is_closed(staff_client):
    staff_client.post(PAGE_URL, {"day": DISTANT_DAY, "action": "close"})

    assert list_capacities(DISTANT_DAY) == [0] * 5


def test_reopened_day_has_the_default_capacity(staff_client):
    close_day(DISTANT_DAY)

    staff_client.post(PAGE_URL, {"day": DISTANT_DAY, "action": "reopen"})

    assert list_capacities(DISTANT_DAY) == [8] * 5


def test_closing_a_day_warns_of_its_bookings(staff_client):
    slot = SlotFactory(booked=3)

    response = staff_client.post(
        PAGE_URL, {"day": slot.start.date(), "action": "close"}, follow=True
    )

    assert "3 pickups are still booked" in response.text


def test_page_starts_at_the_requested_day(staff_client):
    response = staff_client.get(PAGE_URL, {"day": DISTANT_DAY})

    assert response.context["days"][0]["date"] == DISTANT_DAY


def test_viewer_cannot_close_a_day():
    client = create_staff_client(codename="view_slot")

    assert client.post(PAGE_URL, {"day": DISTANT_DAY, "action": "close"}).status_code == 403


def test_page_needs_a_slot_permission():
    assert create_staff_client(codename="view_area").get(PAGE_URL).status_code == 403


def test_query_count_is_the_same_for_1_and_50_rows(staff_client):
    first_start, *other_starts = list_slot_starts(get_today(), day_count=10)
    SlotFactory(start=first_start)
    expected_query_count = count_queries(staff_client, PAGE_URL)

    for start in other_starts:
        SlotFactory(start=start)

    assert count_queries(staff_client, PAGE_URL) == expected_query_count
