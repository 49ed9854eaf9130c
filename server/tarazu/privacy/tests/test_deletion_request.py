from datetime import timedelta

import pytest
from django.utils import timezone

from tarazu.accounts.tests.helpers import get_last_pin, request_code, verify_code
from tarazu.orders.models import OrderStatus
from tarazu.orders.tests.factories import OrderFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_request_is_due_in_30_days(api_client, seller):
    body = api_client.post("/me/deletion").json()

    seller.refresh_from_db()
    assert seller.deletion_requested_at == timezone.now()
    assert body["deletionDueAt"] == (timezone.localtime() + timedelta(days=30)).isoformat()


def test_request_signs_out_every_device(api_client, create_api_client, seller):
    other_device = create_api_client(seller)

    api_client.post("/me/deletion")

    assert [client.get("/me").status_code for client in (api_client, other_device)] == [401, 401]


@pytest.mark.parametrize(
    ("lead_time", "expected_status"),
    [
        (timedelta(hours=2), OrderStatus.CANCELLED),
        (timedelta(hours=2, seconds=-1), OrderStatus.PENDING),
    ],
)
def test_request_cancels_orders_before_their_deadline(
    lead_time, expected_status, api_client, seller, clock
):
    order = OrderFactory(user=seller)
    clock.move_to(order.slot_start - lead_time)

    api_client.post("/me/deletion")

    order.refresh_from_db()
    assert order.status == expected_status


def test_repeated_request_keeps_the_first_due_date(api_client, create_api_client, seller, clock):
    due_at = api_client.post("/me/deletion").json()["deletionDueAt"]
    clock.shift(timedelta(days=5))

    assert create_api_client(seller).post("/me/deletion").json()["deletionDueAt"] == due_at


def test_signing_in_shows_the_pending_request(api_client, seller):
    due_at = api_client.post("/me/deletion").json()["deletionDueAt"]
    request_code(seller.phone)

    assert verify_code(get_last_pin(), seller.phone).json()["user"]["deletionDueAt"] == due_at


def test_withdrawal_clears_the_request(api_client, create_api_client, seller):
    api_client.post("/me/deletion")
    client = create_api_client(seller)

    assert client.delete("/me/deletion").json()["deletionRequestedAt"] is None
    assert client.get("/me").json()["deletionDueAt"] is None
