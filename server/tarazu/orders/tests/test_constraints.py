import pytest
from django.db import IntegrityError

from tarazu.orders.models import Order
from tarazu.orders.tests.factories import (
    OrderDraftFactory,
    OrderFactory,
    OrderItemFactory,
    OrderPhotoFactory,
    ReceiptLineFactory,
)

pytestmark = pytest.mark.django_db

COMPLETED_FIELDS = {"status": "completed", "quoted_inr": 1, "final_inr": 1, "payment_method": "upi"}


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"status": "lost"}, "order_amounts_match_status"),
        ({"quoted_inr": 1}, "order_amounts_match_status"),
        ({"status": "confirmed"}, "order_amounts_match_status"),
        ({**COMPLETED_FIELDS, "final_inr": None}, "order_amounts_match_status"),
        ({"status": "confirmed", "quoted_inr": -1}, "order_amounts_not_negative"),
        ({**COMPLETED_FIELDS, "payment_method": ""}, "order_payment_matches_status"),
        ({"payment_method": "cash"}, "order_payment_matches_status"),
        ({"status": "cancelled"}, "order_cancellation_matches_status"),
        ({"cancel_reason": "Rain"}, "order_cancellation_matches_status"),
        ({"address": None}, "order_open_has_user_and_address"),
        ({"user": None}, "order_open_has_user_and_address"),
        ({"reschedule_count": 4}, "order_reschedule_count_within_limit"),
    ],
)
def test_inconsistent_order_is_rejected(fields, constraint_name):
    OrderFactory()

    with pytest.raises(IntegrityError, match=constraint_name):
        Order.objects.update(**fields)


def test_reference_is_unique():
    with pytest.raises(IntegrityError, match="reference"):
        OrderFactory.create_batch(2, reference="TZ-4K7M2")


@pytest.mark.parametrize("weight", [0, 10_001])
def test_weight_out_of_range_is_rejected(weight):
    with pytest.raises(IntegrityError, match="order_item_weight_in_range"):
        OrderItemFactory(est_weight_kg=weight)


def test_receipt_amount_must_equal_quantity_times_rate():
    with pytest.raises(IntegrityError, match="receipt_line_amount_matches"):
        ReceiptLineFactory(quantity=2, rate_inr=14, amount_inr=29)


def test_photo_cannot_belong_to_a_draft_and_an_order():
    with pytest.raises(IntegrityError, match="photo_has_at_most_one_owner"):
        OrderPhotoFactory(draft=OrderDraftFactory(), order=OrderFactory())
