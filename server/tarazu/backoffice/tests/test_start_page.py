from datetime import timedelta

import pytest
from django.utils import timezone

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.areas.tests.helpers import create_staff_client
from tarazu.backoffice.counts import count_rows, format_count
from tarazu.catalog.tests.factories import RateItemFactory
from tarazu.notifications.tests.factories import SmsMessageFactory
from tarazu.orders.models import Order
from tarazu.orders.tests.factories import OrderFactory, ProblemReportFactory
from tarazu.slots.tests.factories import get_slot_start

ROW_FACTORIES_BY_TILE = {
    "Orders to confirm": OrderFactory,
    "Today's pickups": lambda: OrderFactory(confirmed=True, slot_start=get_slot_start(0)),
    "Overdue orders": lambda: OrderFactory(confirmed=True, slot_start=get_slot_start(-1)),
    "Address changed": lambda: OrderFactory(confirmed=True, needs_address_review=True),
    "Problem reports": ProblemReportFactory,
    "Deletion requests": lambda: SellerFactory(deletion_requested_at=timezone.now()),
    "Failed SMS in 7 days": lambda: SmsMessageFactory(status="failed"),
    "Rates 7 days old": lambda: RateItemFactory(updated_at=timezone.now() - timedelta(days=7)),
}


def list_nonzero_tiles(client):
    return [tile for tile in client.get("/admin/").context["tiles"] if tile.row_count]


@pytest.mark.parametrize("title", ROW_FACTORIES_BY_TILE)
def test_each_kind_of_work_is_counted_in_its_own_tile(operator_client, title):
    ROW_FACTORIES_BY_TILE[title]()

    [tile] = list_nonzero_tiles(operator_client)

    assert (tile.title, tile.row_count) == (title, 1)


@pytest.mark.parametrize("title", ROW_FACTORIES_BY_TILE)
def test_each_tile_links_to_its_rows(operator_client, title):
    row = ROW_FACTORIES_BY_TILE[title]()
    [tile] = list_nonzero_tiles(operator_client)

    assert str(row.id) in operator_client.get(tile.url).text


def test_deletion_request_shows_its_due_date(operator_client):
    SellerFactory(deletion_requested_at=timezone.now())

    assert "Due by 9 Feb 2027" in operator_client.get("/admin/").text


def test_staff_without_permissions_see_no_data(db):
    order = OrderFactory()

    response = create_staff_client(codename="none").get("/admin/")

    assert response.context["tiles"] == []
    assert order.reference not in response.text


def test_count_stops_one_above_its_limit(db):
    OrderFactory.create_batch(3)

    assert count_rows(Order.objects.all(), limit=1) == 2


def test_count_above_the_limit_is_shown_as_open_ended():
    assert [format_count(999), format_count(1000)] == ["999", "999+"]
