from datetime import timedelta
from unittest.mock import patch

import pytest
from botocore.exceptions import BotoCoreError

from tarazu.orders.models import OrderDraft, OrderPhoto
from tarazu.orders.tasks import purge_expired_drafts
from tarazu.orders.tests.helpers import list_storage_keys, post_photo


@pytest.fixture
def stored_booking_body(api_client, booking_body):
    """A Submit body whose photo is in the object store."""
    OrderPhoto.objects.all().delete()
    photo = post_photo(api_client, booking_body["draftId"]).json()
    return {**booking_body, "photoIds": [photo["id"]]}


def list_stored_photo_ids(bucket):
    return sorted({key.split("/")[1] for key in list_storage_keys(bucket)})


def test_submit_deletes_the_photos_that_it_does_not_list(
    api_client, stored_booking_body, bucket, django_capture_on_commit_callbacks
):
    post_photo(api_client, stored_booking_body["draftId"])

    with django_capture_on_commit_callbacks(execute=True):
        api_client.post("/orders", stored_booking_body)

    assert list_stored_photo_ids(bucket) == stored_booking_body["photoIds"]
    assert OrderPhoto.objects.count() == 1


def test_purge_deletes_unlisted_photos_whose_task_was_lost(
    api_client, stored_booking_body, bucket, clock
):
    post_photo(api_client, stored_booking_body["draftId"])
    api_client.post("/orders", stored_booking_body)
    clock.shift(timedelta(hours=1))

    purge_expired_drafts()

    assert list_stored_photo_ids(bucket) == stored_booking_body["photoIds"]


def test_purge_deletes_the_files_of_an_interrupted_upload(api_client, draft, bucket, clock):
    with (
        patch("tarazu.orders.services.drafts.lock_live_draft", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        post_photo(api_client, draft.id)
    assert len(list_storage_keys(bucket)) == 2
    clock.shift(timedelta(hours=1))

    purge_expired_drafts()

    assert list_storage_keys(bucket) == []


def test_purge_leaves_an_upload_in_progress(db):
    photo = OrderPhoto.objects.create(width=64, height=48)

    purge_expired_drafts()

    assert list(OrderPhoto.objects.all()) == [photo]


def test_purge_deletes_an_expired_draft_with_its_photos(stored_booking_body, bucket, clock):
    clock.shift(timedelta(days=7, hours=1))

    purge_expired_drafts()

    assert list_storage_keys(bucket) == []
    assert not OrderDraft.objects.exists()


def test_purge_leaves_a_live_draft(stored_booking_body, bucket, clock):
    clock.shift(timedelta(days=6, hours=23))

    purge_expired_drafts()

    assert list_stored_photo_ids(bucket) == stored_booking_body["photoIds"]


def test_purge_leaves_the_photos_of_an_order(api_client, stored_booking_body, bucket, clock):
    api_client.post("/orders", stored_booking_body)
    clock.shift(timedelta(days=8))

    purge_expired_drafts()

    assert list_stored_photo_ids(bucket) == stored_booking_body["photoIds"]


def test_purge_resumes_after_a_store_outage(
    stored_booking_body, bucket, clock, object_store_outage
):
    clock.shift(timedelta(days=8))
    with object_store_outage, pytest.raises(BotoCoreError):
        purge_expired_drafts()

    purge_expired_drafts()

    assert list_storage_keys(bucket) == []
