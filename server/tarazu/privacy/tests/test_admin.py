from unittest import mock

import pytest
from django.contrib.auth.models import Permission
from django.urls import reverse
from django.utils import timezone
from kombu.exceptions import OperationalError

from tarazu.accounts.models import User
from tarazu.accounts.tests.factories import SellerFactory, StaffFactory
from tarazu.common.phones import format_phone
from tarazu.common.tests.helpers import count_queries
from tarazu.privacy.tasks import erase_user

QUEUE_URL = "/admin/privacy/deletionrequest/"


@pytest.fixture
def leaving_seller(db):
    return SellerFactory(deletion_requested_at=timezone.now())


def get_fulfil_url(seller):
    return reverse("admin:privacy_deletionrequest_fulfil", args=[seller.id])


def is_erased(seller):
    return not User.objects.filter(id=seller.id).exists()


def test_queue_lists_only_pending_requests(admin_client, leaving_seller, seller):
    page = admin_client.get(QUEUE_URL).text

    assert format_phone(leaving_seller.phone) in page
    assert format_phone(seller.phone) not in page


def test_queue_query_count_is_constant(admin_client, leaving_seller):
    count_for_one_row = count_queries(admin_client, QUEUE_URL)

    SellerFactory.create_batch(49, deletion_requested_at=timezone.now())

    assert count_queries(admin_client, QUEUE_URL) == count_for_one_row


def test_fulfil_asks_before_erasing(admin_client, leaving_seller):
    assert "It cannot be undone" in admin_client.get(get_fulfil_url(leaving_seller)).text
    assert not is_erased(leaving_seller)


def test_confirming_erases_the_seller(admin_client, leaving_seller):
    admin_client.post(get_fulfil_url(leaving_seller))

    assert is_erased(leaving_seller)


def test_withdrawn_request_is_refused(admin_client, seller):
    page = admin_client.post(get_fulfil_url(seller), follow=True).text

    assert "This request was withdrawn" in page
    assert not is_erased(seller)


def test_operator_is_told_when_the_broker_is_down(admin_client, leaving_seller):
    with mock.patch.object(erase_user, "delay", side_effect=OperationalError):
        page = admin_client.post(get_fulfil_url(leaving_seller), follow=True).text

    assert "Erasure could not start" in page


def test_view_permission_does_not_allow_fulfil(client, leaving_seller):
    staff = StaffFactory()
    staff.user_permissions.add(Permission.objects.get(codename="view_deletionrequest"))
    client.force_login(staff)

    assert client.post(get_fulfil_url(leaving_seller)).status_code == 403
