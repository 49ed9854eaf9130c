import pytest

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.backoffice.tests.helpers import list_rows
from tarazu.orders.tests.factories import OrderFactory

SELLERS_URL = "/admin/backoffice/seller/"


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
