from datetime import date, timedelta

import pytest

from tarazu.areas.tests.helpers import create_staff_client
from tarazu.common.tests.helpers import count_queries
from tarazu.slots.forms import get_field_name
from tarazu.slots.models import Slot
from tarazu.slots.schedule import get_today, list_slot_starts
from tarazu.slots.services import close_day, list_slots
from tarazu.slots.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db

PAGE_URL = "/admin/slots/slot/"
DISTANT_DAY = date(2030, 1, 26)


@pytest.fixture
def staff_client():
    return create_staff_client(content_type__app_label="slots")


def list_capacities(day):
    return [slot.capacity for slot in list_slots(day, day_count=1)]


def create_form_data(first_day, **fields):
    """Return what a browser posts for the page as it is now, with `fields` edited."""
    form_data = {"day": first_day}
    for slot in list_slots(first_day):
        name = get_field_name(slot.start)
        form_data[name] = form_data[f"initial-{name}"] = slot.capacity
    return form_data | fields


def test_capacities_of_several_days_are_saved_beyond_the_booking_window(staff_client):
    form_data = create_form_data(DISTANT_DAY, capacity_20300126_09=1, capacity_20300127_13=0)

    staff_client.post(PAGE_URL, form_data)

    assert list_capacities(DISTANT_DAY) == [1, 8, 8, 8, 8]
    assert list_capacities(DISTANT_DAY + timedelta(days=1)) == [8, 8, 0, 8, 8]


def test_untouched_fields_keep_another_operators_edit(staff_client):
    form_data = create_form_data(DISTANT_DAY, capacity_20300126_09=1)
    close_day(DISTANT_DAY)

    staff_client.post(PAGE_URL, form_data)

    assert list_capacities(DISTANT_DAY) == [1, 0, 0, 0, 0]


@pytest.mark.parametrize("capacity", ["-1", "", "many", "99999"])
def test_invalid_capacity_saves_nothing_and_keeps_the_form(staff_client, capacity):
    form_data = create_form_data(
        DISTANT_DAY, capacity_20300126_09=37, capacity_20300126_17=capacity
    )

    response = staff_client.post(PAGE_URL, form_data)

    assert "Nothing was saved" in response.text
    assert 'value="37"' in response.text
    assert not Slot.objects.exists()


def test_day_is_closed(staff_client):
    staff_client.post(PAGE_URL, create_form_data(DISTANT_DAY, close=DISTANT_DAY))

    assert list_capacities(DISTANT_DAY) == [0] * 5


def test_reopened_day_has_the_default_capacity(staff_client):
    close_day(DISTANT_DAY)

    staff_client.post(PAGE_URL, create_form_data(DISTANT_DAY, reopen=DISTANT_DAY))

    assert list_capacities(DISTANT_DAY) == [8] * 5


def test_closing_a_day_warns_of_its_bookings(staff_client):
    day = SlotFactory(booked=3).start.date()

    response = staff_client.post(PAGE_URL, create_form_data(day, close=day), follow=True)

    assert "3 pickups are still booked" in response.text


def test_page_starts_at_the_requested_day(staff_client):
    response = staff_client.get(PAGE_URL, {"day": DISTANT_DAY})

    assert response.context["days"][0]["date"] == DISTANT_DAY


def test_viewer_cannot_close_a_day():
    client = create_staff_client(codename="view_slot")

    assert client.post(PAGE_URL, {"close": DISTANT_DAY}).status_code == 403


def test_page_needs_a_slot_permission():
    assert create_staff_client(codename="view_area").get(PAGE_URL).status_code == 403


def test_query_count_is_the_same_for_1_and_50_rows(staff_client):
    first_start, *other_starts = list_slot_starts(get_today(), day_count=10)
    SlotFactory(start=first_start)
    expected_query_count = count_queries(staff_client, PAGE_URL)

    for start in other_starts:
        SlotFactory(start=start)

    assert count_queries(staff_client, PAGE_URL) == expected_query_count
