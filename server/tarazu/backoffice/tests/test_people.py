import pytest

from tarazu.accounts.models import User
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.backoffice.permissions import OPERATOR_PERMISSIONS
from tarazu.orders.models import Collector
from tarazu.orders.tests.factories import OrderFactory

COLLECTORS_URL = "/admin/orders/collector/"
SELLERS_URL = "/admin/backoffice/seller/"
STAFF_URL = "/admin/backoffice/staffaccount/"


def list_rows(client, url, **filters):
    return list(client.get(url, filters).context["cl"].result_list)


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


def test_seller_list_has_no_staff(operator_client, seller):
    assert list_rows(operator_client, SELLERS_URL) == [seller]


def test_seller_row_counts_their_orders(operator_client, seller):
    OrderFactory.create_batch(2, user=seller)

    assert "2 orders</a>" in operator_client.get(SELLERS_URL).text


def test_seller_is_found_by_a_number_as_people_type_it(operator_client, seller):
    expected_seller = SellerFactory(phone="+919876543210")

    assert list_rows(operator_client, SELLERS_URL, q="098765-43210") == [expected_seller]


@pytest.mark.parametrize("action", ["change", "delete"])
def test_sellers_are_read_only_even_for_a_superuser(superuser_client, seller, action):
    assert superuser_client.post(f"{SELLERS_URL}{seller.id}/{action}/").status_code == 403


def test_collectors_phone_is_normalized(operator_client):
    operator_client.post(f"{COLLECTORS_URL}add/", {"name": "Ravi", "phone": "+91 98765 43210"})

    assert Collector.objects.get().phone == "+919876543210"


def test_collectors_invalid_phone_is_refused(operator_client):
    response = operator_client.post(f"{COLLECTORS_URL}add/", {"name": "Ravi", "phone": "12345"})

    assert "Enter a 10-digit mobile number" in response.text


def test_superuser_sets_a_new_password(superuser_client, operator):
    password = "correct horse battery"
    fields = {"password1": password, "password2": password}

    superuser_client.post(f"{STAFF_URL}{operator.id}/password/", fields)

    operator.refresh_from_db()
    assert operator.check_password(password)


def test_staff_account_needs_a_password(superuser_client):
    response = superuser_client.post(f"{STAFF_URL}add/", {"username": "meena"})

    assert "password1" in response.context["adminform"].form.errors
