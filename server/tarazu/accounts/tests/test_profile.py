import uuid

import pytest
from django.db import IntegrityError

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.areas.tests.factories import AreaFactory


def test_saves_the_area(api_client):
    area = AreaFactory()

    response = api_client.patch("/me", {"areaId": area.id})

    assert response.json()["areaId"] == api_client.get("/me").json()["areaId"] == str(area.id)


def test_changing_the_language_keeps_the_area(create_api_client):
    seller = SellerFactory(area=AreaFactory())
    client = create_api_client(seller)

    client.patch("/me", {"language": "hi"})

    user = client.get("/me").json()
    assert (user["language"], user["areaId"]) == ("hi", str(seller.area_id))


def test_refuses_an_inactive_area(api_client):
    response = api_client.patch("/me", {"areaId": AreaFactory(is_active=False).id})

    assert (response.status_code, response.json()["code"]) == (409, "area_inactive")


def test_refuses_an_unknown_area(api_client):
    response = api_client.patch("/me", {"areaId": uuid.uuid4()})

    assert response.json()["fields"] == {"areaId": ["does_not_exist"]}


def test_phone_cannot_be_changed(api_client, seller):
    api_client.patch("/me", {"phone": "+919123456789"})

    assert api_client.get("/me").json()["phone"] == seller.phone


@pytest.mark.django_db
def test_database_refuses_a_seller_who_is_staff():
    with pytest.raises(IntegrityError, match="user_is_seller_or_staff"):
        SellerFactory(is_staff=True)
