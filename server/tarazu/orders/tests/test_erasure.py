from datetime import timedelta

import pytest
from botocore.exceptions import BotoCoreError

from tarazu.orders.models import Order, OrderDraft, OrderPhoto, ProblemReport
from tarazu.orders.services.erasure import anonymize_orders, cancel_modifiable_orders
from tarazu.orders.tests.factories import OrderFactory, ProblemReportFactory, ReceiptLineFactory
from tarazu.orders.tests.helpers import NOW, get_booked_count, list_storage_keys, post_photo

IMMINENT_SLOT_START = NOW + timedelta(hours=1)


def test_deletion_request_cancels_only_orders_before_their_deadline(seller):
    OrderFactory(user=seller, slot_start=IMMINENT_SLOT_START)
    OrderFactory(user=seller)

    cancel_modifiable_orders(user=seller)

    statuses = seller.orders.order_by("slot_start").values_list("status", flat=True)
    assert list(statuses) == ["pending", "cancelled"]


def test_erasure_cancels_what_is_still_open(seller):
    order = OrderFactory(user=seller, slot_start=IMMINENT_SLOT_START)

    anonymize_orders(user=seller)

    order.refresh_from_db()
    assert (order.status, order.cancelled_by) == ("cancelled", "system")
    assert get_booked_count(IMMINENT_SLOT_START) == 0


def test_erasure_removes_the_sellers_text_and_position(seller):
    address_fields = {f"address__{name}": "Private" for name in ("label", "line1", "landmark")}
    order = OrderFactory(
        user=seller,
        cancelled=True,
        notes="Private",
        cancel_reason="Private",
        request_digest="Private",
        address__lat=12.5,
        address__lng=77.5,
        **address_fields,
    )
    ProblemReportFactory(order=order, notes="Private")

    anonymize_orders(user=seller)

    personal_values = {"Private", "560038", 12.5, 77.5, seller.id, order.address_id}
    assert personal_values.isdisjoint(Order.objects.values_list().get())
    assert not ProblemReport.objects.exists()


def test_erasure_keeps_dates_areas_weights_and_amounts(seller):
    ReceiptLineFactory(order__user=seller)
    records = Order.objects.values("slot_start", "area", "final_inr", "receipt_lines__quantity")
    expected_record = records.get()

    anonymize_orders(user=seller)

    assert records.get() == expected_record


def test_erasure_deletes_order_and_draft_photos(api_client, seller, draft, bucket):
    order_photo_id = post_photo(api_client, draft.id).json()["id"]
    OrderPhoto.objects.filter(id=order_photo_id).update(draft=None, order=OrderFactory(user=seller))
    post_photo(api_client, draft.id)

    anonymize_orders(user=seller)

    assert list_storage_keys(bucket) == []
    assert not OrderPhoto.objects.exists()
    assert not OrderDraft.objects.exists()


def test_erasure_resumes_after_a_store_outage(
    api_client, seller, draft, bucket, object_store_outage
):
    post_photo(api_client, draft.id)
    with object_store_outage, pytest.raises(BotoCoreError):
        anonymize_orders(user=seller)

    anonymize_orders(user=seller)

    assert list_storage_keys(bucket) == []


def test_erasure_does_not_change_other_sellers_orders(seller):
    OrderPhoto.objects.create(order=OrderFactory(notes="Call first"), width=1, height=1)
    expected_row = Order.objects.values().get()

    anonymize_orders(user=seller)

    assert Order.objects.values().get() == expected_row
    assert OrderPhoto.objects.exists()
