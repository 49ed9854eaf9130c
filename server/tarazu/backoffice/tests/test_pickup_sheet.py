from tarazu.backoffice.tests.helpers import QUEUE_URL
from tarazu.orders.tests.factories import CollectorFactory, OrderFactory
from tarazu.slots.tests.factories import get_slot_start

SHEET_URL = f"{QUEUE_URL}pickup-sheet/"


def create_pickup(hour=11, **fields):
    return OrderFactory(confirmed=True, slot_start=get_slot_start(0, hour), **fields)


def list_sheet(client, **filters):
    return list(client.get(SHEET_URL, filters).context["orders"])


def test_sheet_is_sorted_by_collector_slot_and_area(operator_client):
    anil, babu = CollectorFactory(name="Anil"), CollectorFactory(name="Babu")
    unassigned = create_pickup(9)
    fourth = create_pickup(9, collector=babu)
    third = create_pickup(13, collector=anil, address__area__name="Adugodi")
    second = create_pickup(11, collector=anil, address__area__name="Whitefield")
    first = create_pickup(11, collector=anil, address__area__name="Hebbal")

    assert list_sheet(operator_client) == [first, second, third, fourth, unassigned]


def test_sheet_has_only_the_chosen_day(operator_client):
    create_pickup()
    order = OrderFactory(confirmed=True, slot_start=get_slot_start(1))

    assert list_sheet(operator_client, day="2027-01-11") == [order]


def test_sheet_filters_by_collector(operator_client):
    order = create_pickup(collector=CollectorFactory())
    create_pickup(collector=CollectorFactory())

    assert list_sheet(operator_client, collector=order.collector_id) == [order]


def test_sheet_warns_of_unconfirmed_orders(operator_client):
    OrderFactory(slot_start=get_slot_start(0))

    assert "1 order for this day is not confirmed" in operator_client.get(SHEET_URL).text
