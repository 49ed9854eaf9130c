from datetime import timedelta
from unittest import mock

import pytest
from botocore.exceptions import EndpointConnectionError
from django.apps import apps
from django.core.files.storage import default_storage

from tarazu.accounts.models import User
from tarazu.accounts.tests.helpers import PHONE, get_last_pin, request_code, verify_code
from tarazu.common.errors import ServiceError
from tarazu.common.tests.helpers import run_in_parallel
from tarazu.orders.models import Order, OrderStatus
from tarazu.orders.tests.factories import OrderFactory
from tarazu.privacy.models import DeletionRequest
from tarazu.privacy.services import erase_user, request_deletion, withdraw_deletion
from tarazu.privacy.tasks import erase_overdue_users
from tarazu.privacy.tests.helpers import store_photo
from tarazu.slots.models import Slot


def request_and_erase(seller):
    request_deletion(user_id=seller.id)
    erase_user(user_id=seller.id)


def find_tables_containing(texts):
    return {
        model._meta.db_table
        for model in apps.get_models(include_auto_created=True)
        if any(text in str(list(model._base_manager.values_list())) for text in texts)
    }


def test_no_table_holds_the_sellers_data(seller_with_history):
    texts = ["private", PHONE[3:], str(seller_with_history.id), "'561234'", "12.918273"]
    assert len(find_tables_containing(texts)) >= 9

    request_and_erase(seller_with_history)

    assert find_tables_containing(texts) == set()


def test_object_store_holds_none_of_the_sellers_photos(seller_with_history, bucket):
    assert len(list(bucket.objects.all())) == 4

    request_and_erase(seller_with_history)

    assert list(bucket.objects.all()) == []


def test_weights_and_amounts_remain_without_a_person(seller_with_history):
    request_and_erase(seller_with_history)

    order = Order.objects.get(status=OrderStatus.COMPLETED)
    assert (order.user, order.final_inr, order.receipt_lines.get().quantity) == (None, 325, 10)


def test_other_sellers_keep_their_data(seller_with_history, seller, bucket):
    order = OrderFactory(user=seller, notes="Ring twice")
    store_photo(seller, order)

    request_and_erase(seller_with_history)

    assert seller.orders.get().notes == "Ring twice"
    assert len(list(bucket.objects.all())) == 2


def test_order_past_its_deadline_is_cancelled_and_its_slot_released(seller, clock):
    order = OrderFactory(user=seller)
    clock.move_to(order.slot_start - timedelta(hours=1))

    request_and_erase(seller)

    assert (Order.objects.get().status, Slot.objects.get().booked) == (OrderStatus.CANCELLED, 0)


def test_number_signs_up_afresh(seller):
    request_and_erase(seller)
    request_code(seller.phone)

    user = verify_code(get_last_pin(), seller.phone).json()["user"]

    assert user["id"] != str(seller.id)
    assert user["deletionRequestedAt"] is None


def test_withdrawn_request_is_not_erased(seller):
    request_deletion(user_id=seller.id)
    withdraw_deletion(user_id=seller.id)

    erase_user(user_id=seller.id)

    assert User.objects.filter(id=seller.id).exists()


def test_store_failure_leaves_the_request_in_the_queue(seller_with_history):
    error = EndpointConnectionError(endpoint_url="")

    with (
        mock.patch.object(default_storage, "delete", side_effect=error),
        pytest.raises(type(error)),
    ):
        request_and_erase(seller_with_history)

    assert DeletionRequest.objects.get().orders.count() == 3


@pytest.mark.parametrize(
    ("age", "is_erased"), [(timedelta(days=28, seconds=-1), False), (timedelta(days=28), True)]
)
def test_request_is_fulfilled_automatically_at_28_days(age, is_erased, seller, clock):
    request_deletion(user_id=seller.id)
    clock.shift(age)

    erase_overdue_users()

    assert User.objects.filter(id=seller.id).exists() != is_erased


@pytest.mark.django_db(transaction=True)
def test_parallel_withdrawal_succeeds_only_if_nothing_is_erased(seller_with_history, bucket):
    user_id = request_deletion(user_id=seller_with_history.id).id

    def try_withdrawal():
        try:
            withdraw_deletion(user_id=user_id)
        except ServiceError:
            return False
        return True

    is_withdrawn, _ = run_in_parallel([try_withdrawal, lambda: erase_user(user_id=user_id)])

    assert User.objects.filter(id=user_id).exists() == is_withdrawn
    assert len(list(bucket.objects.all())) == (4 if is_withdrawn else 0)
