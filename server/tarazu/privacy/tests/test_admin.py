from datetime import UTC, datetime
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
def requester(db):
    return SellerFactory(deletion_requested_at=timezone.now())


def get_fulfil_url(seller):
    return reverse("admin:privacy_deletionrequest_fulfil", args=[seller.id])


def is_erased(seller):
    return not User.objects.filter(id=seller.id).exists()


def test_queue_lists_only_pending_requests(admin_client, requester, seller):
    page = admin_client.get(QUEUE_URL).text

    assert format_phone(requester.phone) in page
    assert format_phone(seller.phone) not in page


def test_queue_shows_the_dates_in_india_standard_time(admin_client):
    SellerFactory(deletion_requested_at=datetime(2027, 1, 9, 20, tzinfo=UTC))

    page = admin_client.get(QUEUE_URL).text

    assert "10 Jan 2027" in page
    assert "9 Feb 2027" in page


def test_queue_query_count_is_constant(admin_client, requester):
    expected_query_count = count_queries(admin_client, QUEUE_URL)

    SellerFactory.create_batch(49, deletion_requested_at=timezone.now())

    assert count_queries(admin_client, QUEUE_URL) == expected_query_count


def test_fulfil_asks_before_erasing(admin_client, requester):
    assert "It cannot be undone" in admin_client.get(get_fulfil_url(requester)).text
    assert not is_erased(requester)


def test_confirming_erases_the_seller(admin_client, requester):
    admin_client.post(get_fulfil_url(requester))

    assert is_erased(requester)


def test_withdrawn_request_is_refused(admin_client, seller):
    page = admin_client.post(get_fulfil_url(seller), follow=True).text

    assert "This request was withdrawn" in page
    assert not is_erased(seller)


def test_operator_is_told_when_the_broker_is_down(admin_client, requester):
    with mock.patch.object(erase_user, "delay", side_effect=OperationalError):
        page = admin_client.post(get_fulfil_url(requester), follow=True).text

    assert "Erasure could not start" in page


def test_view_permission_does_not_allow_fulfil(client, requester):
    staff = StaffFactory()
    staff.user_permissions.add(Permission.objects.get(codename="view_deletionrequest"))
    client.force_login(staff)

    assert client.post(get_fulfil_url(requester)).status_code == 403
