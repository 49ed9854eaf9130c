import csv
import io

import pytest

from tarazu.backoffice.orders import export
from tarazu.backoffice.tests.helpers import QUEUE_URL
from tarazu.orders.tests.factories import OrderFactory, OrderItemFactory
from tarazu.slots.tests.factories import get_slot_start


def request_export(client, **filters):
    defaults = {"first_day": "2027-01-11", "last_day": "2027-01-12", "status": "all"}
    return client.get(f"{QUEUE_URL}export/", defaults | filters)


def read_rows(response):
    return list(csv.DictReader(io.StringIO(response.getvalue().decode("utf-8-sig"), newline="")))


def test_row_describes_the_order(operator_client):
    order = OrderFactory(completed=True, user__phone="+919876543210")
    OrderItemFactory(order=order, category__name="Paper")
    OrderItemFactory(order=order, category__name="Iron")

    [row] = read_rows(request_export(operator_client))

    expected_cells = {
        "Reference": order.reference,
        "Slot": "2027-01-11 11:00",
        "Seller": "98765 43210",
        "Categories": "Paper, Iron",
        "Paid (INR)": "325.00",
    }
    assert row.items() >= expected_cells.items()


def test_range_includes_its_first_and_last_day(operator_client):
    orders = [OrderFactory(slot_start=get_slot_start(day)) for day in range(4)]

    references = {row["Reference"] for row in read_rows(request_export(operator_client))}

    assert references == {orders[1].reference, orders[2].reference}


@pytest.mark.parametrize(
    ("notes", "expected"),
    [("=SUM(A1)", "'=SUM(A1)"), ("@home", "'@home"), ('दूसरी, "मंज़िल"\nघंटी', 'दूसरी, "मंज़िल"\nघंटी')],
)
def test_text_stays_text(operator_client, notes, expected):
    OrderFactory(notes=notes)

    assert read_rows(request_export(operator_client))[0]["Notes"] == expected


def test_file_is_streamed_in_chunks(operator_client, monkeypatch):
    monkeypatch.setattr(export, "CHUNK_SIZE_CHARACTERS", 1)
    OrderFactory.create_batch(3)

    chunks = list(request_export(operator_client).streaming_content)

    assert [chunk.count(b"TZ-") for chunk in chunks if chunk] == [1, 1, 1]


def test_export_above_the_row_limit_is_refused(operator_client, monkeypatch):
    monkeypatch.setattr(export, "MAX_ROW_COUNT", 1)
    OrderFactory.create_batch(2)

    assert "Choose fewer days" in request_export(operator_client).text


def test_reversed_range_is_refused(operator_client):
    assert "on or after the first" in request_export(operator_client, last_day="2027-01-01").text
