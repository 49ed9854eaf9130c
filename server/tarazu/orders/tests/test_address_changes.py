from datetime import timedelta

import pytest

from tarazu.addresses.tests.factories import build_address_body
from tarazu.areas.tests.factories import AreaFactory
from tarazu.orders.services.operator_actions import acknowledge_address_change
from tarazu.orders.tests.factories import OrderFactory
from tarazu.orders.tests.helpers import get_refusal


@pytest.fixture
def edit_address(api_client):
    def put_address(order, **overrides):
        body = build_address_body(order.address, **overrides)
        return api_client.put(f"/addresses/{order.address_id}", body)

    return put_address


def test_open_order_follows_an_edit(api_client, seller, edit_address):
    order = OrderFactory(user=seller, confirmed=True)

    edit_address(order, line1="7, Lake Road")

    body = api_client.get(f"/orders/{order.id}").json()
    assert (body["address"]["line1"], body["status"]) == ("7, Lake Road", "confirmed")
    assert [event["type"] for event in body["events"]] == ["address_changed"]


def test_edit_is_flagged_until_an_operator_acknowledges_it(seller, edit_address):
    order = OrderFactory(user=seller)
    edit_address(order, landmark="Near the temple")
    order.refresh_from_db()
    assert order.needs_address_review

    acknowledge_address_change(order_id=order.id, expected_version=order.version)

    order.refresh_from_db()
    assert not order.needs_address_review


def test_saving_an_unchanged_address_is_no_event(seller, edit_address):
    order = OrderFactory(user=seller)

    assert edit_address(order).status_code == 200
    assert not order.events.exists()


def test_area_of_an_open_order_cannot_change(seller, edit_address):
    response = edit_address(OrderFactory(user=seller), areaId=str(AreaFactory().id))

    assert get_refusal(response) == (409, "address_in_use")


@pytest.mark.parametrize(
    ("delay_seconds", "expected_result"), [(0, (200, None)), (1, (409, "address_in_use"))]
)
def test_edits_end_at_the_change_deadline(
    seller, edit_address, clock, delay_seconds, expected_result
):
    order = OrderFactory(user=seller)
    clock.move_to(order.modifiable_until + timedelta(seconds=delay_seconds), tick=False)

    assert get_refusal(edit_address(order, line1="7, Lake Road")) == expected_result


@pytest.mark.parametrize("traits", [{}, {"confirmed": True}], ids=["pending", "confirmed"])
def test_address_of_an_open_order_cannot_be_deleted(api_client, seller, traits):
    order = OrderFactory(user=seller, **traits)

    response = api_client.delete(f"/addresses/{order.address_id}")

    assert get_refusal(response) == (409, "address_in_use")


@pytest.mark.parametrize("status", ["completed", "cancelled"])
def test_closed_order_keeps_its_address_after_an_edit(api_client, seller, edit_address, status):
    order = OrderFactory(user=seller, **{status: True})
    expected_body = api_client.get(f"/orders/{order.id}").json()

    response = edit_address(order, line1="7, Lake Road", areaId=str(AreaFactory().id))

    assert response.status_code == 200
    assert api_client.get(f"/orders/{order.id}").json() == expected_body


@pytest.mark.parametrize("status", ["completed", "cancelled"])
def test_closed_order_keeps_its_address_after_a_deletion(api_client, seller, status):
    order = OrderFactory(user=seller, **{status: True})
    old_body = api_client.get(f"/orders/{order.id}").json()

    api_client.delete(f"/addresses/{order.address_id}")

    assert api_client.get(f"/orders/{order.id}").json() == {**old_body, "addressId": None}
