import pytest

from tarazu.accounts.models import User
from tarazu.backoffice.permissions import OPERATOR_PERMISSIONS
from tarazu.backoffice.tests.helpers import list_rows

STAFF_URL = "/admin/backoffice/staffaccount/"


def test_new_staff_account_is_an_operator(superuser_client):
    password = "correct horse battery"
    fields = {"username": "meena", "password1": password, "password2": password}

    superuser_client.post(f"{STAFF_URL}add/", fields)

    account = User.objects.get(username="meena")
    assert account.is_staff
    assert account.get_all_permissions() == set(OPERATOR_PERMISSIONS)


def test_superuser_deactivates_an_operator(superuser_client, operator, operator_client):
    superuser_client.post(f"{STAFF_URL}{operator.id}/change/", {"username": operator.username})

    assert operator_client.get("/admin/").status_code == 302


def test_superuser_cannot_remove_their_own_access(superuser_client, superuser):
    superuser_client.post(f"{STAFF_URL}{superuser.id}/change/", {"username": "owner"})

    superuser.refresh_from_db()
    assert (superuser.username, superuser.is_active, superuser.is_superuser) == (
        "owner",
        True,
        True,
    )


@pytest.mark.parametrize("route", ["", "add/", "{id}/change/", "{id}/password/", "{id}/history/"])
def test_operator_cannot_manage_staff(operator_client, superuser, route):
    assert operator_client.get(STAFF_URL + route.format(id=superuser.id)).status_code == 403


def test_staff_list_has_no_sellers(superuser_client, superuser, seller):
    assert list_rows(superuser_client, STAFF_URL) == [superuser]


def test_superuser_sets_a_new_password(superuser_client, operator):
    password = "correct horse battery"
    fields = {"password1": password, "password2": password}

    superuser_client.post(f"{STAFF_URL}{operator.id}/password/", fields)

    operator.refresh_from_db()
    assert operator.check_password(password)


def test_staff_account_needs_a_password(superuser_client):
    response = superuser_client.post(f"{STAFF_URL}add/", {"username": "meena"})

    assert "password1" in response.context["adminform"].form.errors
