from datetime import timedelta
from uuid import uuid4

import pytest

from tarazu.orders.images import MAX_UPLOAD_BYTES
from tarazu.orders.models import OrderPhoto
from tarazu.orders.tests.factories import OrderDraftFactory, OrderFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import (
    NOW,
    create_jpeg,
    get_refusal,
    list_storage_keys,
    post_photo,
)


def test_draft_is_created(api_client, seller):
    response = api_client.post("/orders/drafts")

    assert response.status_code == 201
    assert response.json() == {"id": str(seller.drafts.get().id)}


def test_draft_is_not_listed_as_an_order(api_client, draft):
    assert api_client.get("/orders").json()["results"] == []


def test_thirty_first_draft_of_a_day_is_refused(api_client, seller):
    OrderDraftFactory.create_batch(29, user=seller)

    assert api_client.post("/orders/drafts").status_code == 201
    assert get_refusal(api_client.post("/orders/drafts")) == (409, "upload_limit_reached")


def test_drafts_stop_counting_after_24_hours(api_client, seller):
    OrderDraftFactory.create_batch(30, user=seller, created_at=NOW - timedelta(days=1))

    assert api_client.post("/orders/drafts").status_code == 201


def test_draft_is_refused_while_deletion_is_pending(api_client, seller):
    seller.deletion_requested_at = NOW
    seller.save()

    assert get_refusal(api_client.post("/orders/drafts")) == (409, "deletion_pending")


def test_upload_returns_the_stored_size(api_client, draft):
    response = post_photo(api_client, draft.id, create_jpeg((3200, 2400)))

    assert response.status_code == 201
    assert (response.json()["width"], response.json()["height"]) == (1600, 1200)


def test_upload_stores_a_photo_and_a_thumbnail(api_client, draft, bucket):
    photo = post_photo(api_client, draft.id).json()

    assert list_storage_keys(bucket) == [photo["storageKey"], f"photos/{photo['id']}/thumbnail.jpg"]


@pytest.mark.parametrize("content", [b"", b"not an image", create_jpeg()[:300]])
def test_invalid_upload_is_refused_and_not_stored(api_client, draft, bucket, content):
    response = post_photo(api_client, draft.id, content)

    assert get_refusal(response) == (422, "photo_invalid")
    assert list_storage_keys(bucket) == []


def test_upload_without_a_file_names_the_field(api_client, draft):
    response = api_client.post(f"/orders/{draft.id}/photos", {"name": "x"}, format="multipart")

    assert response.json()["fields"] == {"photo": ["required"]}


def test_json_upload_is_refused(api_client, draft):
    response = api_client.post(f"/orders/{draft.id}/photos", {"photo": "x"})

    assert get_refusal(response) == (422, "validation_failed")


def test_upload_of_exactly_10_mb_is_accepted(api_client, draft):
    content = create_jpeg().ljust(MAX_UPLOAD_BYTES, b"\0")

    assert post_photo(api_client, draft.id, content).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_upload_above_10_mb_is_refused(api_client, draft, excess_byte_count):
    content = create_jpeg().ljust(MAX_UPLOAD_BYTES + excess_byte_count, b"\0")

    assert get_refusal(post_photo(api_client, draft.id, content)) == (413, "payload_too_large")


def test_thirty_first_upload_is_refused(api_client, draft):
    OrderPhotoFactory.create_batch(29, draft=draft)

    assert post_photo(api_client, draft.id).status_code == 201
    assert get_refusal(post_photo(api_client, draft.id)) == (409, "upload_limit_reached")


def test_upload_to_another_users_draft_is_not_found(api_client):
    assert get_refusal(post_photo(api_client, OrderDraftFactory().id)) == (404, "not_found")


def test_upload_to_another_users_order_is_not_found(api_client):
    assert get_refusal(post_photo(api_client, OrderFactory().id)) == (404, "not_found")


def test_upload_to_a_seven_day_old_draft_is_refused(api_client, seller):
    draft = OrderDraftFactory(user=seller, created_at=NOW - timedelta(days=7))

    assert get_refusal(post_photo(api_client, draft.id)) == (409, "draft_expired")


def test_upload_to_a_purged_draft_is_refused_as_expired(api_client):
    assert get_refusal(post_photo(api_client, uuid4())) == (409, "draft_expired")


def test_upload_to_a_submitted_draft_is_refused(api_client, booking_body):
    api_client.post("/orders", booking_body)

    response = post_photo(api_client, booking_body["draftId"])

    assert get_refusal(response) == (409, "draft_already_submitted")


def test_upload_to_a_submitted_and_purged_draft_points_to_the_order(api_client, seller):
    response = post_photo(api_client, OrderFactory(user=seller).id)

    assert get_refusal(response) == (409, "draft_already_submitted")


def test_upload_during_a_store_outage_is_not_acknowledged(api_client, draft, object_store_outage):
    with object_store_outage:
        response = post_photo(api_client, draft.id)

    assert get_refusal(response) == (503, "service_unavailable")
    assert not OrderPhoto.objects.filter(draft=draft).exists()
