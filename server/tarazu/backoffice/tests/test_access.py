from datetime import timedelta

import pytest
from django.contrib.auth import get_user
from django.contrib.auth.models import Group, Permission
from django.core.management import call_command
from django.test import Client

from tarazu.areas.tests.helpers import create_staff_client
from tarazu.backoffice.admin.orders import ROUTES
from tarazu.backoffice.permissions import OPERATOR_PERMISSIONS, OPERATORS_GROUP_NAME
from tarazu.backoffice.tests.helpers import QUEUE_URL, post_action
from tarazu.orders.tests.factories import OrderFactory

PASSWORD = "correct horse battery"
OFFICE_ADDRESS = "203.0.113.1"


@pytest.fixture
def sign_in(operator, settings):
    """Posts the sign-in form as if through one proxy, which sets X-Forwarded-For."""
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    operator.set_password(PASSWORD)
    operator.save()

    def post_credentials(password=PASSWORD, forwarded_for=OFFICE_ADDRESS):
        credentials = {"username": operator.username, "password": password}
        headers = {"X-Forwarded-For": forwarded_for}
        return Client().post("/admin/login/", credentials, headers=headers)

    return post_credentials


@pytest.fixture
def lockout(sign_in):
    return [sign_in("wrong") for _ in range(5)]


def is_signed_in(response):
    return get_user(response.client).is_authenticated


def test_operator_has_exactly_the_listed_permissions(operator):
    assert operator.get_all_permissions() == set(OPERATOR_PERMISSIONS)


def test_migrate_removes_a_permission_that_is_not_listed(db):
    group = Group.objects.get(name=OPERATORS_GROUP_NAME)
    group.permissions.add(Permission.objects.get(codename="delete_order"))

    call_command("migrate", verbosity=0)

    assert group.permissions.count() == len(OPERATOR_PERMISSIONS)


@pytest.mark.parametrize("route", [route for route, _, _ in ROUTES])
def test_order_page_needs_a_session_and_a_permission(db, client, route):
    url = QUEUE_URL + route.replace("<uuid:object_id>", str(OrderFactory().id))

    assert client.get(url).url.startswith("/admin/login/")
    assert create_staff_client(codename="none").get(url).status_code == 403


def test_viewer_cannot_confirm(db):
    client = create_staff_client(codename="view_order")

    assert post_action(client, OrderFactory(), "confirm", quoted_inr="300").status_code == 403


def test_sign_in_leads_to_the_start_page(sign_in):
    assert sign_in().url == "/admin/"


def test_fifth_wrong_password_shows_the_lockout(lockout):
    assert [response.status_code for response in lockout] == [200, 200, 200, 200, 429]
    assert "Try again in 15 minutes" in lockout[-1].text


def test_lockout_refuses_the_correct_password(sign_in, lockout):
    assert not is_signed_in(sign_in())


def test_lockout_ends_after_15_minutes(sign_in, lockout, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert is_signed_in(sign_in())


def test_lockout_does_not_apply_to_another_address_behind_the_proxy(sign_in, lockout):
    assert is_signed_in(sign_in(forwarded_for="203.0.113.2"))


def test_lockout_ignores_an_address_that_the_client_supplied(sign_in, lockout):
    assert not is_signed_in(sign_in(forwarded_for=f"198.51.100.7, {OFFICE_ADDRESS}"))


def test_superuser_ends_a_lockout(sign_in, lockout, operator, superuser_client):
    selection = {"action": "unlock_accounts", "_selected_action": operator.id}

    superuser_client.post("/admin/backoffice/staffaccount/", selection)

    assert is_signed_in(sign_in())
