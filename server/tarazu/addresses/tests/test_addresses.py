from collections import Counter
from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError

from tarazu.addresses.models import Address
from tarazu.addresses.tests.factories import AddressFactory, build_address_body
from tarazu.areas.tests.factories import AreaFactory
from tarazu.common.tests.helpers import run_in_parallel


@pytest.fixture
def body(db):
    area = AreaFactory(name="Indiranagar", name_hi="इंदिरानगर")
    return {"label": "Home", "line1": "42, 5th Cross", "areaId": str(area.id), "pincode": "560038"}


def test_created_address_is_listed(api_client, seller, body):
    response = api_client.post("/addresses", body)

    assert response.status_code == 201
    assert api_client.get("/addresses").json() == [
        {
            **body,
            "id": response.json()["id"],
            "userId": str(seller.id),
            "areaName": "Indiranagar",
            "areaNameHi": "इंदिरानगर",
            "landmark": None,
            "lat": None,
            "lng": None,
        }
    ]


def test_landmark_and_pin_are_kept(api_client, body):
    optional_fields = {"landmark": "Near the park", "lat": 12.97, "lng": 77.64}

    address = api_client.post("/addresses", {**body, **optional_fields}).json()

    assert optional_fields.items() <= address.items()


def test_repeated_request_saves_one_address(api_client, body):
    first_response = api_client.post("/addresses", body)

    assert api_client.post("/addresses", body).json() == first_response.json()


@pytest.mark.parametrize("pincode", ["560 038", " 560-038 ", "५६००३८", "560\u00a0038", 560038])
def test_pincode_is_normalized(api_client, body, pincode):
    assert api_client.post("/addresses", {**body, "pincode": pincode}).json()["pincode"] == "560038"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("pincode", "56003", "invalid"),
        ("pincode", "5600381", "invalid"),
        ("pincode", "060038", "invalid"),
        ("pincode", "56OO38", "invalid"),
        ("label", "  ", "blank"),
        ("label", "x" * 201, "max_length"),
        ("line1", "x" * 201, "max_length"),
        ("line1", "a\0b", "null_characters_not_allowed"),
        ("landmark", "x" * 201, "max_length"),
        ("areaId", str(uuid4()), "does_not_exist"),
        ("lat", 90.1, "max_value"),
        ("lat", "NaN", "invalid"),
        ("lng", -180.1, "min_value"),
    ],
    ids=lambda value: ascii(value)[:8] if len(str(value)) < 30 else "long",
)
def test_invalid_field_is_named(api_client, body, field, value, expected_code):
    response = api_client.post("/addresses", {**body, field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: [expected_code]})


def test_fields_of_200_characters_are_accepted(api_client, body):
    body.update(dict.fromkeys(["label", "line1", "landmark"], "क" * 200))

    assert api_client.post("/addresses", body).status_code == 201


def test_pin_needs_both_coordinates(api_client, body):
    response = api_client.post("/addresses", {**body, "lat": 12.97})

    assert response.json()["fields"] == {"lng": ["required"]}


def test_new_address_needs_an_active_area(api_client, body):
    body["areaId"] = str(AreaFactory(is_active=False).id)

    assert api_client.post("/addresses", body).json()["code"] == "area_inactive"


@pytest.mark.django_db(transaction=True)
def test_limit_of_20_addresses_holds_under_parallel_requests(create_api_client, seller, body):
    AddressFactory.create_batch(19, user=seller)

    responses = run_in_parallel(
        partial(create_api_client(seller).post, "/addresses", {**body, "label": label})
        for label in ("Home", "Shop", "Office", "Godown")
    )

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "address_limit_reached": 3}


def test_update_replaces_every_field(api_client, seller, body):
    address = AddressFactory(user=seller, landmark="Near the park", lat=12.97, lng=77.64)

    updated = api_client.put(f"/addresses/{address.id}", body).json()

    assert (updated["areaName"], updated["landmark"], updated["lat"]) == ("Indiranagar", None, None)
    assert api_client.get("/addresses").json() == [updated]


def test_address_in_a_retired_area_can_still_be_edited(api_client, seller):
    address = AddressFactory(user=seller, area__is_active=False)

    response = api_client.put(f"/addresses/{address.id}", build_address_body(address, label="Shop"))

    assert response.json()["label"] == "Shop"


def test_address_cannot_move_to_an_inactive_area(api_client, seller):
    address = AddressFactory(user=seller)
    body = build_address_body(address, areaId=str(AreaFactory(is_active=False).id))

    assert api_client.put(f"/addresses/{address.id}", body).json()["code"] == "area_inactive"


def test_deleted_address_leaves_the_list(api_client, seller):
    address = AddressFactory(user=seller)

    assert api_client.delete(f"/addresses/{address.id}").status_code == 204
    assert api_client.get("/addresses").json() == []


def test_another_users_address_is_not_listed(api_client):
    AddressFactory()

    assert api_client.get("/addresses").json() == []


@pytest.mark.parametrize("method", ["put", "delete"])
def test_another_users_address_is_not_found(api_client, body, method):
    response = getattr(api_client, method)(f"/addresses/{AddressFactory().id}", body)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("address_count", [1, 50])
def test_list_query_count_is_constant(api_client, seller, django_assert_num_queries, address_count):
    AddressFactory.create_batch(address_count, user=seller)

    with django_assert_num_queries(2):
        api_client.get("/addresses")


@pytest.mark.django_db
@pytest.mark.parametrize("fields", [{"pincode": "56003"}, {"lat": 12.97}])
def test_database_rejects_an_invalid_address(fields):
    AddressFactory()

    with pytest.raises(IntegrityError):
        Address.objects.update(**fields)
