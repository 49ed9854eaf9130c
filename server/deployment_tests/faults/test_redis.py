import time

from redis import Redis

from deployment_tests.clients import receive_event
from deployment_tests.sms_inbox import wait_for_pin
from deployment_tests.stack.processes import wait_until


def test_orders_are_submitted_and_read_during_an_outage(create_outage, api_client, booking_body):
    with create_outage("redis"):
        order = api_client.post("/orders", booking_body).json()

        assert api_client.get(f"/orders/{order['id']}").json() == order
        assert api_client.get("/orders").json()["results"][0]["id"] == order["id"]


def test_pin_requested_during_an_outage_arrives_after_it(
    stack, create_outage, anonymous_client, phone
):
    with create_outage("redis"):
        assert anonymous_client.request_pin(phone).status_code == 202

    assert anonymous_client.verify_pin(phone, wait_for_pin(stack, phone)).status_code == 200


def test_open_websocket_gets_updates_after_an_outage(
    stack, create_outage, api_client, order, phone
):
    with api_client.subscribe_to_updates() as websocket:
        with create_outage("redis"):
            # This request publishes a task, so a freeze outlasts the Redis timeouts.
            api_client.request_pin(phone)
        wait_for_subscription(stack, order.user)

        api_client.post(f"/orders/{order.id}/cancel", {})

        assert receive_event(websocket) == {"type": "order.changed", "orderId": str(order.id)}


def test_seller_who_disconnected_during_an_outage_gets_updates_after_it(
    stack, create_outage, api_client, order, phone
):
    with api_client.subscribe_to_updates() as websocket, create_outage("redis"):
        websocket.close()
        api_client.request_pin(phone)

    with api_client.subscribe_to_updates() as websocket:
        wait_for_subscription(stack, order.user)
        api_client.post(f"/orders/{order.id}/cancel", {})

        assert receive_event(websocket) == {"type": "order.changed", "orderId": str(order.id)}


def test_first_websocket_after_a_restart_gets_updates(stack, api_client, order):
    with api_client.subscribe_to_updates():
        wait_for_subscription(stack, order.user)
    wait_until(lambda: not is_subscribed(stack, order.user), "uvicorn to unsubscribe")
    with stack.processes["redis"].stopped():
        # Longer than the channel layer's health_check_interval.
        time.sleep(2)

    with api_client.subscribe_to_updates() as websocket:
        wait_for_subscription(stack, order.user)
        api_client.post(f"/orders/{order.id}/cancel", {})

        assert receive_event(websocket) == {"type": "order.changed", "orderId": str(order.id)}


def is_subscribed(stack, seller):
    with Redis.from_url(stack.environment["REDIS_URL"]) as redis:
        return bool(redis.pubsub_channels(f"*{seller.id}"))


def wait_for_subscription(stack, seller):
    wait_until(lambda: is_subscribed(stack, seller), "uvicorn to subscribe")
