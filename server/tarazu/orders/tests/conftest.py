from unittest.mock import patch

import pytest
from botocore.exceptions import EndpointConnectionError

from tarazu.accounts.tests.factories import StaffFactory
from tarazu.orders.tests.factories import OrderDraftFactory
from tarazu.orders.tests.helpers import NOW, build_booking_body


@pytest.fixture(autouse=True)
def freeze_time(clock):
    """Stops the time at 08:00 IST, when every slot of the day is still ahead."""
    clock.move_to(NOW, tick=False)


@pytest.fixture
def operator(db):
    return StaffFactory()


@pytest.fixture
def run_operator_action(operator):
    """Runs an operator action on the version of the order that the test holds."""

    def run_action(action, order, **arguments):
        return action(
            operator=operator, order_id=order.id, expected_version=order.version, **arguments
        )

    return run_action


@pytest.fixture
def draft(seller):
    return OrderDraftFactory(user=seller)


@pytest.fixture
def booking_body(seller):
    return build_booking_body(seller)


@pytest.fixture
def object_store_outage():
    """A context manager in which no request reaches the object store."""
    error = EndpointConnectionError(endpoint_url="object store")
    return patch("botocore.httpsession.URLLib3Session.send", side_effect=error)
