from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from tarazu.orders.models import OrderPhoto
from tarazu.orders.tests.factories import OrderFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import create_jpeg, get_refusal, post_photo


@pytest.fixture
def photo(api_client, draft):
    return post_photo(api_client, draft.id, create_jpeg((800, 600))).json()


@pytest.mark.parametrize(("field", "size"), [("url", (800, 600)), ("thumbnailUrl", (320, 240))])
def test_url_serves_the_jpeg_without_a_token(anonymous_client, photo, field, size):
    response = anonymous_client.get(photo[field])

    assert response["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == size


def test_url_is_on_the_api_host(photo):
    assert photo["url"].startswith("http://testserver/photos/")


def test_only_private_caches_may_keep_a_photo(anonymous_client, photo):
    assert "private" in anonymous_client.get(photo["url"])["Cache-Control"]


def test_url_stays_the_same_for_hours(api_client, seller, clock):
    OrderPhotoFactory(order=OrderFactory(user=seller))
    first_url = api_client.get("/orders").json()["results"][0]["thumbnailUrl"]

    clock.shift(timedelta(hours=12))

    assert api_client.get("/orders").json()["results"][0]["thumbnailUrl"] == first_url


@pytest.mark.parametrize(("age_hours", "expected_status"), [(24, 200), (48, 404)])
def test_url_expires_after_one_to_two_days(
    anonymous_client, photo, clock, age_hours, expected_status
):
    clock.shift(timedelta(hours=age_hours))

    assert anonymous_client.get(photo["url"]).status_code == expected_status


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        ("signature=", "signature=x"),
        ("signature=", "signature=क:"),
        ("signature=", "other="),
        ("expires=", "expires=1"),
        ("expires=", "expires=x"),
        ("/thumbnail", "/full"),
        ("/thumbnail", "/other"),
    ],
)
def test_altered_url_is_not_found(anonymous_client, photo, old_text, new_text):
    response = anonymous_client.get(photo["thumbnailUrl"].replace(old_text, new_text))

    assert get_refusal(response) == (404, "not_found")


def test_signature_does_not_open_another_photo(api_client, anonymous_client, draft, photo):
    other_id = post_photo(api_client, draft.id).json()["id"]

    assert anonymous_client.get(photo["url"].replace(photo["id"], other_id)).status_code == 404


def test_url_of_a_discarded_photo_is_not_found(anonymous_client, photo):
    OrderPhoto.objects.update(draft=None)

    assert anonymous_client.get(photo["url"]).status_code == 404


def test_url_of_a_missing_object_is_not_found(anonymous_client, photo, bucket):
    bucket.objects.delete()

    assert anonymous_client.get(photo["url"]).status_code == 404


def test_store_outage_is_reported_as_unavailable(anonymous_client, photo, object_store_outage):
    with object_store_outage:
        response = anonymous_client.get(photo["url"])

    assert get_refusal(response) == (503, "service_unavailable")
