from datetime import timedelta

import pytest
from django.utils.dateparse import parse_datetime

from tarazu.catalog.tests.factories import CategoryFactory
from tarazu.common.tests.helpers import count_queries
from tarazu.orders.serializers.responses import OrderPageSerializer, OrderSerializer
from tarazu.orders.tests.factories import (
    CollectorFactory,
    OrderFactory,
    OrderItemFactory,
    OrderPhotoFactory,
    ReceiptLineFactory,
)
from tarazu.orders.tests.helpers import NOW, get_refusal


def list_order_ids(client, **query):
    """Return the ids on every page."""
    page = client.get("/orders", query).json()
    order_ids = [row["id"] for row in page["results"]]
    if page["next"]:
        order_ids += list_order_ids(client, **{**query, "cursor": page["next"]})
    return order_ids


def add_order_details(order):
    OrderItemFactory(order=order)
    OrderPhotoFactory(order=order)
    ReceiptLineFactory(order=order)
    order.events.create(type="booked", actor="seller", slot_start=order.slot_start)


def list_key_paths(value, prefix=""):
    if isinstance(value, list):
        return list_key_paths(value[0], prefix)
    if not isinstance(value, dict):
        return {prefix}
    return {path for key in value for path in list_key_paths(value[key], f"{prefix}/{key}")}


def test_list_has_the_sellers_orders_newest_first(api_client, seller):
    older = OrderFactory(user=seller, created_at=NOW - timedelta(days=1))
    newer = OrderFactory(user=seller)
    OrderFactory()

    assert list_order_ids(api_client) == [str(newer.id), str(older.id)]


def test_list_filters_by_several_statuses(api_client, seller):
    open_orders = [OrderFactory(user=seller), OrderFactory(user=seller, confirmed=True)]
    OrderFactory(user=seller, cancelled=True)

    order_ids = list_order_ids(api_client, status=["pending", "confirmed"])

    assert set(order_ids) == {str(order.id) for order in open_orders}


@pytest.mark.parametrize(("order_count", "has_next_page"), [(20, False), (21, True)])
def test_page_has_20_rows(api_client, seller, order_count, has_next_page):
    OrderFactory.create_batch(order_count, user=seller, cancelled=True)

    page = api_client.get("/orders").json()

    assert (len(page["results"]), page["next"] is not None) == (20, has_next_page)


def test_pages_list_each_order_once_even_with_equal_times(api_client, seller):
    orders = [
        OrderFactory(
            user=seller, cancelled=True, created_at=NOW + timedelta(microseconds=index % 2)
        )
        for index in range(45)
    ]

    assert sorted(list_order_ids(api_client)) == sorted(str(order.id) for order in orders)


@pytest.mark.parametrize(
    "query", ["status=open", "cursor=abc", "cursor=1_abc", f"cursor={'9' * 30}_{'a' * 32}"]
)
def test_invalid_query_is_refused(api_client, query):
    assert get_refusal(api_client.get(f"/orders?{query}")) == (422, "validation_failed")


def test_row_has_its_categories_in_booking_sequence(api_client, seller):
    items = OrderItemFactory.create_batch(5, order=OrderFactory(user=seller))

    [row] = api_client.get("/orders").json()["results"]

    assert row["categoryIds"] == [str(item.category_id) for item in items]


def test_row_has_the_thumbnail_of_the_first_photo(api_client, seller):
    order = OrderFactory(user=seller)
    OrderPhotoFactory(order=order, sort_index=1)
    first_photo = OrderPhotoFactory(order=order, sort_index=0)

    [row] = api_client.get("/orders").json()["results"]

    assert f"/photos/{first_photo.id}/thumbnail?" in row["thumbnailUrl"]


def test_another_users_order_is_not_found(api_client):
    assert get_refusal(api_client.get(f"/orders/{OrderFactory().id}")) == (404, "not_found")


def test_order_is_modifiable_until_2_hours_before_its_slot(api_client, seller):
    order = OrderFactory(user=seller)

    body = api_client.get(f"/orders/{order.id}").json()

    assert parse_datetime(body["modifiableUntil"]) == order.slot_start - timedelta(hours=2)


def test_retired_category_still_reads(api_client, seller):
    category = CategoryFactory(name="Paper", name_hi="काग़ज़", is_active=False)
    order = OrderItemFactory(order__user=seller, category=category).order

    [item] = api_client.get(f"/orders/{order.id}").json()["items"]

    assert (item["name"], item["nameHi"], item["color"]) == ("Paper", "काग़ज़", category.color)


@pytest.mark.parametrize(
    ("status", "expected_phone"),
    [("confirmed", "+919876543210"), ("completed", None), ("cancelled", None)],
)
def test_collector_phone_is_shown_only_while_open(api_client, seller, status, expected_phone):
    collector = CollectorFactory(name="Ravi", phone="+919876543210")
    order = OrderFactory(user=seller, collector=collector, **{status: True})

    body = api_client.get(f"/orders/{order.id}").json()

    assert body["collector"] == {"name": "Ravi", "phone": expected_phone}


@pytest.mark.parametrize(
    ("path", "serializer_class"),
    [("/orders", OrderPageSerializer), ("/orders/{id}", OrderSerializer)],
)
def test_body_matches_its_openapi_schema(api_client, seller, path, serializer_class):
    order = OrderFactory(user=seller, completed=True, collector=CollectorFactory())
    add_order_details(order)
    body = api_client.get(path.format(id=order.id), HTTP_HOST="localhost").json()

    serializer = serializer_class(data=body)

    assert serializer.is_valid(), serializer.errors
    assert list_key_paths(body) == list_key_paths(serializer.data)


@pytest.mark.parametrize("path", ["/orders", "/me/summary"])
def test_query_count_is_the_same_for_1_and_50_orders(api_client, seller, path):
    add_order_details(OrderFactory(user=seller, completed=True))
    expected_count = count_queries(api_client, path)

    for order in OrderFactory.create_batch(49, user=seller, completed=True):
        add_order_details(order)

    assert count_queries(api_client, path) == expected_count


def test_detail_query_count_is_the_same_for_1_and_50_rows(api_client, seller):
    order = OrderFactory(user=seller, completed=True)
    add_order_details(order)
    expected_count = count_queries(api_client, f"/orders/{order.id}")

    for _ in range(49):
        add_order_details(order)

    assert count_queries(api_client, f"/orders/{order.id}") == expected_count
