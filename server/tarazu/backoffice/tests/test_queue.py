import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.backoffice.orders import queue
from tarazu.backoffice.tests.helpers import QUEUE_URL, list_queue
from tarazu.orders.tests.factories import OrderFactory, OrderPhotoFactory
from tarazu.slots.tests.factories import get_slot_start


def test_queue_opens_on_pending_orders_with_the_soonest_first(operator_client):
    later_order = OrderFactory(slot_start=get_slot_start(2))
    sooner_order = OrderFactory(slot_start=get_slot_start(1))
    OrderFactory(confirmed=True)

    assert list_queue(operator_client) == [sooner_order, later_order]


def test_completed_orders_have_the_latest_first(operator_client):
    older_order = OrderFactory(completed=True, slot_start=get_slot_start(-2))
    newer_order = OrderFactory(completed=True, slot_start=get_slot_start(-1))

    assert list_queue(operator_client, status="completed") == [newer_order, older_order]


def test_open_order_is_overdue_once_its_slot_has_ended(operator_client, clock):
    ended_order = OrderFactory(confirmed=True, slot_start=get_slot_start(0, hour=9))
    OrderFactory(completed=True, slot_start=get_slot_start(0, hour=9))
    OrderFactory(confirmed=True, slot_start=get_slot_start(0, hour=11))
    clock.move_to(get_slot_start(0, hour=11), tick=False)

    assert list_queue(operator_client, status="overdue") == [ended_order]


def test_changed_address_has_its_own_tab(operator_client):
    flagged_order = OrderFactory(confirmed=True, needs_address_review=True)
    OrderFactory(confirmed=True)

    assert list_queue(operator_client, status="address") == [flagged_order]


def test_changed_address_is_flagged_in_its_row(operator_client):
    OrderFactory(needs_address_review=True)

    assert 'badge warning">Address changed' in operator_client.get(QUEUE_URL).text


def test_filters_by_day(operator_client):
    order = OrderFactory(slot_start=get_slot_start(1))
    OrderFactory(slot_start=get_slot_start(2))

    assert list_queue(operator_client, day="2027-01-11") == [order]


def test_filters_by_area(operator_client):
    order, _ = OrderFactory.create_batch(2)

    assert list_queue(operator_client, area=order.area_id) == [order]


@pytest.mark.parametrize(
    "search_text",
    ["TZ-4K7M2", "tz 4k7m2", " 4K7M2 ", "#TZ4K7M2", "+91 98765 43210", "09876543210", "९८७६५४३२१०"],
)
def test_search_finds_an_order_of_any_status(operator_client, search_text):
    seller = SellerFactory(phone="+919876543210")
    order = OrderFactory(completed=True, reference="TZ-4K7M2", user=seller)
    OrderFactory()

    assert list_queue(operator_client, q=search_text) == [order]


def test_search_finds_a_code_that_begins_like_the_prefix(operator_client):
    order = OrderFactory(reference="TZ-TZ7M2")

    assert list_queue(operator_client, q="tz7m2") == [order]


@pytest.mark.parametrize(
    "filters",
    [{"day": "9999-12-31"}, {"area": "x"}, {"status": "x"}, {"page": 10**20}, {"q": "\x00"}],
)
def test_invalid_filter_matches_nothing(operator_client, filters):
    OrderFactory()

    assert "No orders match" in operator_client.get(QUEUE_URL, filters).text


def test_pages_list_each_order_once(operator_client, monkeypatch):
    monkeypatch.setattr(queue, "PAGE_SIZE", 2)
    orders = OrderFactory.create_batch(3)

    listed_orders = list_queue(operator_client) + list_queue(operator_client, page=2)

    assert listed_orders == sorted(orders, key=lambda order: order.id)


def test_row_loads_only_the_thumbnail(operator_client):
    photo = OrderPhotoFactory(order=OrderFactory())

    page_text = operator_client.get(QUEUE_URL).text

    assert f"/photos/{photo.id}/thumbnail?" in page_text
    assert f"/photos/{photo.id}/full" not in page_text


@pytest.mark.parametrize("url", ["/admin/", QUEUE_URL, f"{QUEUE_URL}?status=all"])
def test_every_query_on_orders_has_a_limit(operator_client, url):
    with CaptureQueriesContext(connection) as queries:
        operator_client.get(url)

    statements = [query["sql"] for query in queries if 'FROM "orders_order" ' in query["sql"]]
    assert statements
    assert all(" LIMIT " in statement for statement in statements)
