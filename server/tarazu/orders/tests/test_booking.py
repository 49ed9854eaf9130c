import re
from datetime import UTC, timedelta
from unittest.mock import patch

import pytest
from django.utils.dateparse import parse_datetime

from tarazu.addresses.models import Address
from tarazu.areas.models import Area
from tarazu.areas.tests.factories import AreaFactory
from tarazu.orders.models import Order, OrderDraft
from tarazu.orders.tests.factories import OrderDraftFactory, OrderFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import NOW, get_booked_count, get_refusal
from tarazu.slots.tests.factories import SlotFactory, get_slot_start


def test_submit_creates_a_pending_order_with_the_draft_id(api_client, booking_body):
    response = api_client.post("/orders", booking_body)

    assert response.status_code == 201
    assert (response.json()["id"], response.json()["status"]) == (
        booking_body["draftId"],
        "pending",
    )


def test_submit_reserves_a_two_hour_slot(api_client, booking_body):
    order = api_client.post("/orders", booking_body).json()

    assert parse_datetime(order["slotEnd"]) == get_slot_start(hour=13)
    assert get_booked_count(get_slot_start()) == 1


def test_timeline_starts_with_the_sellers_booking(api_client, booking_body):
    [event] = api_client.post("/orders", booking_body).json()["events"]

    assert (event["type"], event["actor"]) == ("booked", "seller")
    assert parse_datetime(event["occurredAt"]) == NOW


def test_order_has_exactly_the_listed_photos_in_sequence(api_client, booking_body):
    photos = OrderPhotoFactory.create_batch(5, draft=OrderDraft.objects.get())
    photo_ids = [str(photo.id) for photo in reversed(photos)]

    order = api_client.post("/orders", {**booking_body, "photoIds": photo_ids}).json()

    assert [photo["id"] for photo in order["photos"]] == photo_ids


def test_notes_stay_text(api_client, booking_body):
    notes = "<script>alert(1)</script> =SUM(A1) गेट पर फ़ोन करें 🙏"

    assert api_client.post("/orders", {**booking_body, "notes": notes}).json()["notes"] == notes


def test_reference_is_short_and_readable(api_client, booking_body):
    reference = api_client.post("/orders", booking_body).json()["reference"]

    assert re.fullmatch(r"TZ-[2-9B-DF-HJKMNP-TV-Z]{5}", reference)


def test_colliding_references_lead_to_a_longer_one(api_client, booking_body):
    OrderFactory(reference="TZ-BBBBB")

    with patch("secrets.choice", return_value="B"):
        order = api_client.post("/orders", booking_body).json()

    assert order["reference"] == "TZ-BBBBBB"


def test_repeated_submit_returns_the_same_order(api_client, booking_body):
    first_response = api_client.post("/orders", booking_body)

    second_response = api_client.post("/orders", booking_body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())
    assert get_booked_count(get_slot_start()) == 1


def test_repeat_in_another_notation_counts_as_identical(api_client, booking_body):
    api_client.post("/orders", booking_body)
    booking_body["items"][0]["estWeightKg"] = "20.00"
    booking_body.update(slotStart=get_slot_start().astimezone(UTC).isoformat(), notes=None)

    assert api_client.post("/orders", booking_body).status_code == 200


def test_repeat_succeeds_after_the_slot_and_the_draft_are_gone(api_client, booking_body, clock):
    api_client.post("/orders", booking_body)
    OrderDraft.objects.all().delete()
    clock.shift(timedelta(days=8))

    assert api_client.post("/orders", booking_body).status_code == 200


@pytest.mark.parametrize("edit", [{"notes": "Call first"}, {"slotStart": "2027-01-13T11:00+05:30"}])
def test_edited_repeat_is_refused(api_client, booking_body, edit):
    api_client.post("/orders", booking_body)

    response = api_client.post("/orders", {**booking_body, **edit})

    assert get_refusal(response) == (409, "draft_already_submitted")


def test_another_user_cannot_repeat_a_submit(api_client, create_api_client, booking_body):
    api_client.post("/orders", booking_body)

    response = create_api_client(OrderDraftFactory().user).post("/orders", booking_body)

    assert get_refusal(response) == (404, "not_found")


def test_full_slot_is_refused(api_client, booking_body):
    SlotFactory(capacity=1, booked=1)

    assert get_refusal(api_client.post("/orders", booking_body)) == (409, "slot_full")
    assert not Order.objects.exists()


def test_refused_draft_can_be_submitted_for_another_slot(api_client, booking_body):
    SlotFactory(capacity=0)
    api_client.post("/orders", booking_body)

    booking_body["slotStart"] = get_slot_start(hour=13).isoformat()

    assert len(api_client.post("/orders", booking_body).json()["photos"]) == 1


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(0, 201), (1, 409)])
def test_slot_must_start_at_least_3_hours_ahead(
    api_client, booking_body, clock, delay_seconds, expected_status
):
    clock.move_to(get_slot_start() - timedelta(hours=3, seconds=-delay_seconds), tick=False)

    assert api_client.post("/orders", booking_body).status_code == expected_status


@pytest.mark.parametrize(
    "slot_start",
    [
        "2027-01-10T11:00+05:30",
        "2027-01-12T10:00+05:30",
        "2027-01-12T11:00Z",
        "2027-01-18T09:00+05:30",
    ],
)
def test_time_that_is_no_bookable_slot_is_refused(api_client, booking_body, slot_start):
    response = api_client.post("/orders", {**booking_body, "slotStart": slot_start})

    assert get_refusal(response) == (409, "slot_unavailable")


def test_address_in_an_inactive_area_is_refused(api_client, seller, booking_body):
    Area.objects.filter(id=Address.objects.get().area_id).update(is_active=False)
    seller.area = AreaFactory()
    seller.save()

    assert get_refusal(api_client.post("/orders", booking_body)) == (409, "area_inactive")


def test_expired_draft_is_refused(api_client, booking_body):
    OrderDraft.objects.update(created_at=NOW - timedelta(days=7))

    assert get_refusal(api_client.post("/orders", booking_body)) == (409, "draft_expired")


def test_booking_is_refused_while_deletion_is_pending(api_client, seller, booking_body):
    seller.deletion_requested_at = NOW
    seller.save()

    assert get_refusal(api_client.post("/orders", booking_body)) == (409, "deletion_pending")


def test_eleventh_open_order_is_refused(api_client, seller, booking_body):
    OrderFactory.create_batch(10, user=seller, slot_start=get_slot_start(days_ahead=2))

    response = api_client.post("/orders", booking_body)

    assert get_refusal(response) == (409, "open_order_limit_reached")


def test_closed_orders_do_not_count_towards_the_limit(api_client, seller, booking_body):
    other_slot_start = get_slot_start(days_ahead=2)
    OrderFactory.create_batch(9, user=seller, slot_start=other_slot_start)
    OrderFactory(user=seller, slot_start=other_slot_start, completed=True)
    OrderFactory(user=seller, cancelled=True)

    assert api_client.post("/orders", booking_body).status_code == 201


def test_submit_succeeds_while_redis_is_down(
    api_client, booking_body, django_capture_on_commit_callbacks
):
    OrderPhotoFactory(draft=OrderDraft.objects.get())

    with (
        patch("celery.Task.apply_async", side_effect=ConnectionError) as publish_task,
        patch("tarazu.common.live_updates.get_channel_layer", side_effect=ConnectionError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        response = api_client.post("/orders", booking_body)

    assert publish_task.called
    assert response.status_code == 201


def test_submit_succeeds_while_the_object_store_is_down(
    api_client, booking_body, object_store_outage
):
    with object_store_outage:
        assert api_client.post("/orders", booking_body).status_code == 201
