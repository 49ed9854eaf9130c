from datetime import timedelta

import pytest
from django.utils.dateparse import parse_datetime

from tarazu.orders.models import ProblemReport
from tarazu.orders.tests.factories import CollectorFactory, OrderFactory, ProblemReportFactory
from tarazu.orders.tests.helpers import NOW, get_booked_count, get_refusal, post_reschedule
from tarazu.slots.tests.factories import SlotFactory, get_slot_start

NEW_SLOT_START = NOW.replace(day=14, hour=15)
CHANGE_BODY = {"slotStart": NEW_SLOT_START.isoformat()}


@pytest.fixture
def order(seller):
    return OrderFactory(user=seller, confirmed=True, collector=CollectorFactory())


def test_reschedule_moves_the_order_and_counts_the_change(api_client, order):
    body = post_reschedule(api_client, order, NEW_SLOT_START).json()

    assert parse_datetime(body["slotStart"]) == NEW_SLOT_START
    assert (body["rescheduleCount"], body["reschedulesRemaining"]) == (1, 2)


def test_reschedule_returns_a_confirmed_order_to_pending(api_client, order):
    body = post_reschedule(api_client, order, NEW_SLOT_START).json()

    assert (body["status"], body["quotedInr"], body["collector"]) == ("pending", None, None)


def test_reschedule_moves_the_reservation(api_client, order):
    post_reschedule(api_client, order, NEW_SLOT_START)

    assert (get_booked_count(order.slot_start), get_booked_count(NEW_SLOT_START)) == (0, 1)


def test_reschedule_to_the_current_slot_changes_nothing(api_client, order):
    expected_body = api_client.get(f"/orders/{order.id}").json()

    assert post_reschedule(api_client, order, order.slot_start).json() == expected_body


def test_reschedule_to_a_full_slot_keeps_the_order_as_it_was(api_client, order):
    SlotFactory(start=NEW_SLOT_START, capacity=0)
    expected_body = api_client.get(f"/orders/{order.id}").json()

    assert get_refusal(post_reschedule(api_client, order, NEW_SLOT_START)) == (409, "slot_full")
    assert api_client.get(f"/orders/{order.id}").json() == expected_body
    assert get_booked_count(order.slot_start) == 1


@pytest.mark.parametrize(
    "slot_start", ["2027-01-11T09:00+05:30", "2027-01-18T09:00+05:30", "0001-01-01T06:00+05:30"]
)
def test_reschedule_outside_the_booking_window_is_refused(api_client, order, slot_start):
    response = api_client.post(f"/orders/{order.id}/reschedule", {"slotStart": slot_start})

    assert get_refusal(response) == (409, "slot_unavailable")


def test_fourth_reschedule_is_refused(api_client, order):
    responses = [post_reschedule(api_client, order, get_slot_start(day)) for day in (2, 3, 4, 5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 409]
    assert responses[-1].json()["code"] == "reschedule_limit_reached"


def test_third_reschedule_can_be_repeated(api_client, seller):
    order = OrderFactory(user=seller, reschedule_count=2)
    post_reschedule(api_client, order, NEW_SLOT_START)

    assert post_reschedule(api_client, order, NEW_SLOT_START).status_code == 200


def test_cancel_records_who_cancelled_and_why(api_client, order):
    body = api_client.post(f"/orders/{order.id}/cancel", {"reason": " Not at home "}).json()

    assert body["status"] == "cancelled"
    assert (body["cancelledBy"], body["cancelReason"]) == ("seller", "Not at home")


def test_cancel_needs_no_reason(api_client, order):
    assert api_client.post(f"/orders/{order.id}/cancel").json()["cancelReason"] is None


def test_cancel_refuses_a_reason_above_500_characters(api_client, order):
    response = api_client.post(f"/orders/{order.id}/cancel", {"reason": "x" * 501})

    assert response.json()["fields"] == {"reason": ["max_length"]}


def test_cancel_releases_the_slot(api_client, order):
    api_client.post(f"/orders/{order.id}/cancel")

    assert get_booked_count(order.slot_start) == 0


@pytest.mark.parametrize("action", ["reschedule", "cancel"])
class TestChange:
    def test_is_allowed_exactly_2_hours_before_the_slot(self, api_client, order, clock, action):
        clock.move_to(order.slot_start - timedelta(hours=2), tick=False)

        assert api_client.post(f"/orders/{order.id}/{action}", CHANGE_BODY).status_code == 200

    def test_is_refused_a_second_later(self, api_client, order, clock, action):
        clock.move_to(order.slot_start - timedelta(hours=2, seconds=-1), tick=False)

        response = api_client.post(f"/orders/{order.id}/{action}", CHANGE_BODY)

        assert get_refusal(response) == (409, "change_deadline_passed")

    @pytest.mark.parametrize("status", ["completed", "cancelled"])
    def test_is_refused_for_a_closed_order(self, api_client, seller, action, status):
        order = OrderFactory(user=seller, **{status: True})

        response = api_client.post(f"/orders/{order.id}/{action}", CHANGE_BODY)

        assert get_refusal(response) == (409, "order_closed")

    def test_is_an_event_by_the_seller(self, api_client, order, action):
        [event] = api_client.post(f"/orders/{order.id}/{action}", CHANGE_BODY).json()["events"]

        assert event["type"] == {"reschedule": "rescheduled", "cancel": "cancelled"}[action]
        assert event["actor"] == "seller"


@pytest.mark.parametrize("action", ["reschedule", "cancel", "problem-reports"])
def test_another_users_order_is_not_found(api_client, action):
    body = {**CHANGE_BODY, "type": "other"}

    response = api_client.post(f"/orders/{OrderFactory().id}/{action}", body)

    assert get_refusal(response) == (404, "not_found")


def test_problem_report_is_stored_and_shown_on_the_order(api_client, seller):
    order = OrderFactory(user=seller, completed=True)
    body = {"type": "weight", "notes": "The scale read low"}

    response = api_client.post(f"/orders/{order.id}/problem-reports", body)

    assert (response.status_code, response.json()["isProblemReported"]) == (201, True)
    assert list(order.problem_reports.values("type", "notes")) == [body]


@pytest.mark.parametrize(("second_type", "expected_count"), [("rate", 1), ("weight", 2)])
def test_only_a_different_problem_adds_a_report(api_client, order, second_type, expected_count):
    api_client.post(f"/orders/{order.id}/problem-reports", {"type": "rate"})

    api_client.post(f"/orders/{order.id}/problem-reports", {"type": second_type})

    assert ProblemReport.objects.count() == expected_count


def test_unknown_problem_type_is_refused(api_client, order):
    response = api_client.post(f"/orders/{order.id}/problem-reports", {"type": "smell"})

    assert response.json()["fields"] == {"type": ["invalid_choice"]}


def test_eleventh_problem_report_is_refused(api_client, order):
    ProblemReportFactory.create_batch(10, order=order)

    response = api_client.post(f"/orders/{order.id}/problem-reports", {"type": "rate"})

    assert response.json()["fields"] == {"type": ["limit_reached"]}
