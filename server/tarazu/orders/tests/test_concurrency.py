"""Races between real database connections."""

from collections import Counter
from decimal import Decimal
from functools import partial

import pytest

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.addresses.models import Address
from tarazu.addresses.tests.factories import build_address_body
from tarazu.areas.tests.factories import AreaFactory
from tarazu.common.tests.helpers import run_in_parallel
from tarazu.notifications.models import SmsMessage
from tarazu.orders.models import Order, OrderPhoto
from tarazu.orders.services.operator_actions import StaleOrderError, confirm_order
from tarazu.orders.tasks import send_pickup_reminders
from tarazu.orders.tests.factories import OrderDraftFactory, OrderFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import (
    build_booking_body,
    get_booked_count,
    get_refusal,
    post_photo,
    post_reschedule,
)
from tarazu.slots.tests.factories import SlotFactory, get_slot_start

pytestmark = pytest.mark.django_db(transaction=True)

# A race between two requests can go either way, so such tests run it several times.
RACE_COUNT = 5


def count_outcomes(requests):
    return Counter(get_refusal(response) for response in run_in_parallel(requests))


@pytest.fixture
def prepare_post(create_api_client):
    """Returns a function that sends one POST from a new device of `user`."""
    return lambda user, path, body=None: partial(create_api_client(user).post, path, body)


@pytest.fixture
def prepare_booking(prepare_post):
    return lambda user: prepare_post(user, "/orders", build_booking_body(user))


def test_last_reservation_goes_to_one_of_two_bookings(prepare_booking):
    SlotFactory(capacity=8, booked=7)

    outcomes = count_outcomes(prepare_booking(user) for user in SellerFactory.create_batch(2))

    assert outcomes == {(201, None): 1, (409, "slot_full"): 1}
    assert get_booked_count(get_slot_start()) == 8


def test_first_bookings_of_a_slot_stop_at_its_capacity(prepare_booking):
    outcomes = count_outcomes(prepare_booking(user) for user in SellerFactory.create_batch(12))

    assert outcomes == {(201, None): 8, (409, "slot_full"): 4}
    assert get_booked_count(get_slot_start()) == Order.objects.count() == 8


def test_repeats_of_one_submit_create_one_order(prepare_post, seller, booking_body):
    outcomes = count_outcomes(prepare_post(seller, "/orders", booking_body) for _ in range(8))

    assert outcomes == {(201, None): 1, (200, None): 7}
    assert get_booked_count(get_slot_start()) == 1


def test_open_order_limit_holds(prepare_booking, seller):
    OrderFactory.create_batch(9, user=seller, slot_start=get_slot_start(days_ahead=2))

    outcomes = count_outcomes(prepare_booking(seller) for _ in range(4))

    assert outcomes == {(201, None): 1, (409, "open_order_limit_reached"): 3}


def test_draft_limit_holds(prepare_post, seller):
    OrderDraftFactory.create_batch(29, user=seller)

    outcomes = count_outcomes(prepare_post(seller, "/orders/drafts") for _ in range(4))

    assert outcomes == {(201, None): 1, (409, "upload_limit_reached"): 3}


def test_upload_limit_holds(create_api_client, seller, draft):
    OrderPhotoFactory.create_batch(29, draft=draft)

    outcomes = count_outcomes(
        partial(post_photo, create_api_client(seller), draft.id) for _ in range(4)
    )

    assert outcomes == {(201, None): 1, (409, "upload_limit_reached"): 3}


def test_upload_during_submit_leaves_no_photo_in_the_draft(api_client, prepare_post, seller):
    for _ in range(RACE_COUNT):
        body = build_booking_body(seller)
        upload = partial(post_photo, api_client, body["draftId"])

        response, _ = run_in_parallel([prepare_post(seller, "/orders", body), upload])

        assert [photo["id"] for photo in response.json()["photos"]] == body["photoIds"]
        assert not OrderPhoto.objects.filter(draft=body["draftId"]).exists()


def test_orders_swap_slots_without_deadlock_or_miscount(create_api_client):
    first_start, second_start = get_slot_start(hour=9), get_slot_start(hour=11)
    moves = [(first_start, second_start), (second_start, first_start)] * 4
    requests = []
    for old_start, new_start in moves:
        order = OrderFactory(slot_start=old_start)
        requests.append(partial(post_reschedule, create_api_client(order.user), order, new_start))

    assert count_outcomes(requests) == {(200, None): 8}
    assert (get_booked_count(first_start), get_booked_count(second_start)) == (4, 4)


def test_repeated_cancel_releases_one_reservation(prepare_post):
    order, _ = OrderFactory.create_batch(2)

    outcomes = count_outcomes(
        prepare_post(order.user, f"/orders/{order.id}/cancel") for _ in range(4)
    )

    assert outcomes == {(200, None): 1, (409, "order_closed"): 3}
    assert get_booked_count(order.slot_start) == 1


def test_reschedule_limit_holds(create_api_client, seller):
    order = OrderFactory(user=seller, reschedule_count=2)

    outcomes = count_outcomes(
        partial(post_reschedule, create_api_client(seller), order, get_slot_start(days_ahead))
        for days_ahead in (2, 3, 4)
    )

    assert outcomes == {(200, None): 1, (409, "reschedule_limit_reached"): 2}


def test_order_matches_an_address_that_is_edited_during_submit(api_client, prepare_post, seller):
    for edit in [{"line1": "7, Lake Road"}, {"areaId": str(AreaFactory().id)}] * 3:
        body = build_booking_body(seller)
        address = Address.objects.get(id=body["addressId"])
        put = partial(
            api_client.put, f"/addresses/{address.id}", build_address_body(address, **edit)
        )

        run_in_parallel([prepare_post(seller, "/orders", body), put])

        order = Order.objects.get(id=body["draftId"])
        assert (order.address_line1, order.area) == (order.address.line1, order.address.area)


def test_either_submit_or_the_deletion_of_its_address_succeeds(api_client, prepare_post, seller):
    for _ in range(RACE_COUNT):
        body = build_booking_body(seller)
        delete = partial(api_client.delete, f"/addresses/{body['addressId']}")

        responses = run_in_parallel([prepare_post(seller, "/orders", body), delete])

        assert [response.status_code for response in responses] in ([201, 409], [404, 204])


def test_one_of_several_operators_confirms_an_order(run_operator_action):
    order = OrderFactory()

    def try_confirm():
        try:
            return run_operator_action(confirm_order, order, quoted_inr=Decimal(400)).status
        except StaleOrderError:
            return "stale"

    assert Counter(run_in_parallel([try_confirm] * 4)) == {"confirmed": 1, "stale": 3}


def test_overlapping_reminder_tasks_queue_one_reminder():
    OrderFactory(confirmed=True, slot_start=get_slot_start(days_ahead=0, hour=11))

    run_in_parallel([send_pickup_reminders] * 4)

    assert SmsMessage.objects.count() == 1
