from uuid import uuid4

import pytest

from tarazu.addresses.tests.factories import AddressFactory
from tarazu.catalog.models import Category
from tarazu.orders.models import Order
from tarazu.orders.tests.factories import OrderDraftFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import get_refusal


@pytest.mark.parametrize("field", ["draftId", "photoIds", "items", "addressId", "slotStart"])
def test_missing_field_is_named(api_client, booking_body, field):
    del booking_body[field]

    assert api_client.post("/orders", booking_body).json()["fields"] == {field: ["required"]}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("photoIds", [], "min_length"),
        ("photoIds", [str(uuid4()) for _ in range(6)], "max_length"),
        ("items", [], "min_length"),
        ("items", "paper", "not_a_list"),
        ("notes", "x" * 501, "max_length"),
        ("notes", "a\0b", "null_characters_not_allowed"),
        ("slotStart", "tomorrow", "invalid"),
        ("slotStart", "9999-12-31T23:59:59-12:00", "overflow"),
        ("addressId", "home", "invalid"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named(api_client, booking_body, field, value, expected_code):
    response = api_client.post("/orders", {**booking_body, field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: [expected_code]})
    assert not Order.objects.exists()


@pytest.mark.parametrize("field", ["photoIds", "items"])
def test_repeated_entry_is_refused(api_client, booking_body, field):
    booking_body[field] *= 2

    assert api_client.post("/orders", booking_body).json()["fields"] == {field: ["duplicate"]}


def test_notes_of_500_characters_are_accepted(api_client, booking_body):
    assert api_client.post("/orders", {**booking_body, "notes": "क" * 500}).status_code == 201


@pytest.mark.parametrize("weight", [None, 0.01, 2.5, 10_000])
def test_valid_weight_is_kept(api_client, booking_body, weight):
    booking_body["items"][0]["estWeightKg"] = weight

    assert api_client.post("/orders", booking_body).json()["items"][0]["estWeightKg"] == weight


def test_weight_is_optional(api_client, booking_body):
    del booking_body["items"][0]["estWeightKg"]

    assert api_client.post("/orders", booking_body).json()["items"][0]["estWeightKg"] is None


@pytest.mark.parametrize("weight", [0, -1, 10_000.01, 2.555, 1e300, "1e999999", "NaN", "x", True])
def test_invalid_weight_is_refused(api_client, booking_body, weight):
    booking_body["items"][0]["estWeightKg"] = weight

    assert list(api_client.post("/orders", booking_body).json()["fields"]) == [
        "items.0.estWeightKg"
    ]


@pytest.mark.parametrize("body", [[], "text", 5])
def test_body_that_is_no_object_is_refused(api_client, body):
    assert get_refusal(api_client.post("/orders", body)) == (422, "validation_failed")


def test_retired_category_is_refused(api_client, booking_body):
    Category.objects.update(is_active=False)

    response = api_client.post("/orders", booking_body)

    assert response.json()["fields"] == {"items": ["category_unavailable"]}


def test_photo_of_another_draft_is_refused(api_client, booking_body):
    booking_body["photoIds"].append(str(OrderPhotoFactory(draft=OrderDraftFactory()).id))

    response = api_client.post("/orders", booking_body)

    assert response.json()["fields"] == {"photoIds": ["does_not_exist"]}
    assert not Order.objects.exists()


@pytest.mark.parametrize(
    ("field", "factory"), [("draftId", OrderDraftFactory), ("addressId", AddressFactory)]
)
def test_another_users_object_is_not_found(api_client, booking_body, field, factory):
    response = api_client.post("/orders", {**booking_body, field: str(factory().id)})

    assert get_refusal(response) == (404, "not_found")
