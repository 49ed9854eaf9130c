import pytest
from django.contrib.admin.models import CHANGE, LogEntry

from tarazu.accounts.tests.factories import SellerFactory, StaffFactory
from tarazu.accounts.tests.helpers import PHONE, request_code
from tarazu.accounts.tokens import issue_token
from tarazu.addresses.tests.factories import AddressFactory
from tarazu.notifications.tests.factories import SmsMessageFactory
from tarazu.orders.tests import factories as order_factories
from tarazu.privacy.tests.helpers import store_photo


@pytest.fixture
def seller_with_history(db):
    """A seller with data of every kind. Each personal text starts with "private"."""
    seller = SellerFactory(phone=PHONE)
    issue_token(user=seller)
    request_code(PHONE)
    SmsMessageFactory(phone=PHONE)
    address = AddressFactory(
        user=seller,
        label="private label",
        line1="private street",
        landmark="private landmark",
        pincode="561234",
        lat=12.918273,
        lng=77.645546,
    )

    def create_order(**fields):
        return order_factories.OrderFactory(user=seller, address=address, **fields)

    open_order = create_order(notes="private notes")
    create_order(cancelled=True, cancel_reason="private reason")
    completed_order = create_order(completed=True)
    order_factories.OrderItemFactory(order=completed_order)
    order_factories.ReceiptLineFactory(order=completed_order)
    report = order_factories.ProblemReportFactory(
        order=completed_order, notes="private problem", resolution="private resolution"
    )
    store_photo(seller, completed_order)
    store_photo(seller)
    operator = StaffFactory()
    for instance in (seller, address, open_order, report):
        LogEntry.objects.log_actions(operator.id, [instance], CHANGE, "private log message")
    return seller
