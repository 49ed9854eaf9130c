import pytest

from tarazu.areas.models import Area
from tarazu.areas.tests.factories import AreaFactory
from tarazu.areas.tests.helpers import create_staff_client
from tarazu.common.tests.helpers import count_queries

LIST_URL = "/admin/areas/area/"
FORM_DATA = {"name": "Hebbal", "lat": "13.03", "lng": "77.59", "radius_km": "5", "is_active": "on"}


@pytest.fixture
def staff_client(db):
    return create_staff_client(content_type__app_label="areas")


def test_added_area_reaches_the_api(staff_client, api_client):
    staff_client.post(f"{LIST_URL}add/", FORM_DATA)

    assert api_client.get("/areas").json()[0]["name"] == "Hebbal"


@pytest.mark.parametrize("latitude", ["91", "nan", "north"])
def test_invalid_latitude_is_refused(staff_client, latitude):
    response = staff_client.post(f"{LIST_URL}add/", {**FORM_DATA, "lat": latitude})

    assert list(response.context["adminform"].errors) == ["lat"]


def test_name_that_differs_only_in_case_is_refused(staff_client):
    AreaFactory(name="HEBBAL")

    response = staff_client.post(f"{LIST_URL}add/", FORM_DATA)

    assert "An area with this name already exists." in response.text


def test_area_cannot_be_deleted(staff_client):
    area = AreaFactory()

    response = staff_client.post(f"{LIST_URL}{area.id}/delete/", {"post": "yes"})

    assert response.status_code == 403
    assert Area.objects.exists()


def test_query_count_is_the_same_for_1_and_50_areas(staff_client):
    AreaFactory()
    expected_query_count = count_queries(staff_client, LIST_URL)

    AreaFactory.create_batch(49)

    assert count_queries(staff_client, LIST_URL) == expected_query_count
