from unittest.mock import patch

from tarazu.areas.tests.factories import AreaFactory
from tarazu.catalog.serializers import AreaSerializer
from tarazu.common.tests.helpers import count_queries


def test_area_has_the_documented_fields(api_client):
    area = AreaFactory(name="Indiranagar", name_hi="इंदिरानगर", lat=12.97, lng=77.63, radius_km=4)

    [body] = api_client.get("/areas").json()

    assert body == {
        "id": str(area.id),
        "name": "Indiranagar",
        "nameHi": "इंदिरानगर",
        "lat": 12.97,
        "lng": 77.63,
        "radiusKm": 4,
        "active": True,
    }
    assert body.keys() == AreaSerializer().fields.keys()


def test_missing_hindi_name_is_null(api_client):
    AreaFactory(name_hi="")

    assert api_client.get("/areas").json()[0]["nameHi"] is None


def test_areas_are_sorted_by_name(api_client):
    AreaFactory(name="Whitefield")
    AreaFactory(name="Banaswadi")

    names = [area["name"] for area in api_client.get("/areas").json()]

    assert names == ["Banaswadi", "Whitefield"]


def test_retired_area_is_not_listed(api_client):
    AreaFactory(is_active=False)

    assert api_client.get("/areas").json() == []


def test_unchanged_areas_answer_304(api_client):
    AreaFactory()
    etag = api_client.get("/areas")["ETag"]

    assert api_client.get("/areas", headers={"If-None-Match": etag}).status_code == 304


def test_edit_replaces_the_cached_body(api_client):
    area = AreaFactory(name="Hebal")
    api_client.get("/areas")

    area.name = "Hebbal"
    area.save()

    assert api_client.get("/areas").json()[0]["name"] == "Hebbal"


def test_edit_publishes_a_live_update(db, django_capture_on_commit_callbacks):
    area = AreaFactory()

    with (
        patch("tarazu.catalog.revisions.publish_rates_changed") as publish_rates_changed,
        django_capture_on_commit_callbacks(execute=True),
    ):
        area.save()

    publish_rates_changed.assert_called_once_with()


def test_query_count_is_the_same_for_1_and_50_areas(api_client):
    AreaFactory()
    expected_query_count = count_queries(api_client, "/areas")

    AreaFactory.create_batch(49)

    assert count_queries(api_client, "/areas") == expected_query_count
