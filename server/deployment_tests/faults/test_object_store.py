from tarazu.orders.models import OrderPhoto
from tarazu.orders.tests.helpers import get_refusal


def test_upload_fails_during_an_outage_and_succeeds_after_it(create_outage, api_client):
    draft_id = api_client.create_draft()

    with create_outage("object-store-proxy"):
        response = api_client.upload_photo(draft_id)

    assert get_refusal(response) == (503, "service_unavailable")
    assert api_client.upload_photo(draft_id).status_code == 201
    assert OrderPhoto.objects.filter(draft=draft_id).count() == 1


def test_order_submitted_during_an_outage_keeps_its_photo(create_outage, api_client, booking_body):
    with create_outage("object-store-proxy"):
        photo_url = api_client.post("/orders", booking_body).json()["photos"][0]["url"]
        response = api_client.get(photo_url)

    assert get_refusal(response) == (503, "service_unavailable")
    assert api_client.get(photo_url).status_code == 200
