from collections import Counter

from deployment_tests.clients import ApiClient, send_in_parallel
from deployment_tests.sms_inbox import wait_for_pin
from deployment_tests.stack.stack import API_INSTANCES
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tokens import issue_token
from tarazu.orders.models import Order
from tarazu.orders.tests.helpers import build_booking_body, get_refusal
from tarazu.slots.tests.factories import get_slot_start


def test_200_bookings_for_a_slot_of_8_give_8_orders(stack):
    slot_start = get_slot_start(days_ahead=5)
    bodies_by_client = {
        ApiClient(stack, issue_token(user=seller)): build_booking_body(
            seller, slotStart=slot_start.isoformat()
        )
        for seller in SellerFactory.create_batch(200)
    }

    responses = send_in_parallel(
        lambda client: client.post("/orders", bodies_by_client[client]), bodies_by_client
    )

    assert Counter(map(get_refusal, responses)) == {(201, None): 8, (409, "slot_full"): 192}
    assert Order.objects.filter(slot_start=slot_start).count() == 8
    assert stack.find_api_instances(responses) == set(API_INSTANCES)


def test_50_wrong_pins_get_5_checks(stack, anonymous_client, phone):
    anonymous_client.request_pin(phone)
    pin = int(wait_for_pin(stack, phone))
    wrong_pins = [f"{(pin + offset) % 10**6:06d}" for offset in range(1, 51)]

    responses = send_in_parallel(lambda pin: anonymous_client.verify_pin(phone, pin), wrong_pins)

    # The fifth check itself answers with the lock.
    expected_counts = {(422, "pin_incorrect"): 4, (423, "phone_locked"): 46}
    assert Counter(map(get_refusal, responses)) == expected_counts
    assert stack.find_api_instances(responses) == set(API_INSTANCES)


def test_20_repeats_of_a_submit_give_one_order(stack, seller, api_client, booking_body):
    responses = send_in_parallel(lambda body: api_client.post("/orders", body), [booking_body] * 20)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 19}
    assert Order.objects.filter(user=seller).count() == 1
    assert stack.find_api_instances(responses) == set(API_INSTANCES)
