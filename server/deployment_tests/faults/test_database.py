import pytest

from deployment_tests.clients import receive_event
from deployment_tests.stack.processes import wait_until
from tarazu.orders.models import Order
from tarazu.orders.tests.helpers import get_refusal


@pytest.fixture(autouse=True)
def replace_broken_connections(stack):
    """An API worker finds out that its connection was cut by failing one request."""
    yield
    stack.restart_api_instances()


def test_submit_fails_during_an_outage_and_gives_one_order_after_it(
    create_outage, seller, api_client, booking_body
):
    with create_outage("database-proxy"):
        response = api_client.post("/orders", booking_body)

    assert get_refusal(response) == (503, "service_unavailable")
    wait_until(lambda: api_client.post("/orders", booking_body).ok, "Submit to succeed")
    assert Order.objects.filter(user=seller).count() == 1


def test_live_updates_resume_after_an_outage(stack, api_client, order):
    with stack.processes["database-proxy"].stopped():
        assert api_client.get("/health").status_code == 503

    with api_client.subscribe_to_updates() as websocket:
        wait_until(lambda: api_client.post(f"/orders/{order.id}/cancel", {}).ok, "a cancellation")

        assert receive_event(websocket)["orderId"] == str(order.id)
