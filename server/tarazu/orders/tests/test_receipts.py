from decimal import Decimal

import pytest

from tarazu.catalog.models import RateItem, Unit
from tarazu.catalog.tests.factories import RateItemFactory
from tarazu.common.errors import ServiceError
from tarazu.orders.services.operator_actions import complete_order
from tarazu.orders.services.receipts import ReceiptEntry, compute_estimate
from tarazu.orders.tests.factories import OrderFactory, OrderItemFactory, ReceiptLineFactory

pytestmark = pytest.mark.django_db


def create_entry(quantity, rate_inr, **item_fields):
    return ReceiptEntry(RateItemFactory(**item_fields), Decimal(quantity), Decimal(rate_inr))


@pytest.fixture
def complete_pickup(run_operator_action, api_client, seller):
    """Completes a new order and returns the body that its seller then reads."""

    def complete_new_order(payment_method="cash", **arguments):
        order = OrderFactory(user=seller, confirmed=True)
        run_operator_action(complete_order, order, payment_method=payment_method, **arguments)
        return api_client.get(f"/orders/{order.id}").json()

    return complete_new_order


def test_receipt_shows_quantity_rate_and_amount(complete_pickup):
    body = complete_pickup(entries=[create_entry("12.6", "25", name="Iron", name_hi="लोहा")])

    assert body["receiptLines"] == [
        {
            "name": "Iron",
            "nameHi": "लोहा",
            "unit": "kg",
            "quantity": 12.6,
            "rateInr": 25,
            "amountInr": 315,
        }
    ]


def test_rounded_lines_add_up_to_the_final_amount(complete_pickup):
    body = complete_pickup(entries=[create_entry("0.25", "10.50"), create_entry("1.25", "2.50")])

    assert [line["amountInr"] for line in body["receiptLines"]] == [2.63, 3.13]
    assert body["finalInr"] == 5.76


def test_plain_total_completes_an_order(complete_pickup):
    body = complete_pickup(payment_method="upi", total_inr=Decimal(450))

    assert (body["status"], body["finalInr"], body["paymentMethod"]) == ("completed", 450, "upi")


def test_receipt_ignores_later_catalog_edits(complete_pickup, api_client):
    body = complete_pickup(entries=[create_entry("2", "14")])

    RateItem.objects.update(name="Renamed", rate_inr=99, unit=Unit.PIECE, is_active=False)

    assert api_client.get(f"/orders/{body['id']}").json() == body


@pytest.mark.parametrize(
    ("quantity", "rate_inr", "unit", "expected_field"),
    [
        ("0", "14", Unit.KG, "quantity"),
        ("1.0005", "14", Unit.KG, "quantity"),
        ("1.5", "14", Unit.PIECE, "quantity"),
        ("1", "-1", Unit.KG, "rate_inr"),
        ("1", "14.005", Unit.KG, "rate_inr"),
        ("100000", "999999", Unit.KG, "total_inr"),
    ],
)
def test_invalid_entry_is_refused(complete_pickup, quantity, rate_inr, unit, expected_field):
    with pytest.raises(ServiceError, match=expected_field):
        complete_pickup(entries=[create_entry(quantity, rate_inr, unit=unit)])


def test_completion_needs_entries_or_a_total(complete_pickup):
    with pytest.raises(ServiceError, match="required"):
        complete_pickup()


def test_entries_and_a_total_together_are_refused(complete_pickup):
    with pytest.raises(ServiceError, match="conflicts_with_entries"):
        complete_pickup(entries=[create_entry("2", "14")], total_inr=Decimal(30))


def test_unknown_payment_method_is_refused(complete_pickup):
    with pytest.raises(ServiceError, match="payment_method"):
        complete_pickup(payment_method="card", total_inr=Decimal(30))


def test_estimate_sums_weight_times_median_rate():
    paper = OrderItemFactory(est_weight_kg=Decimal(20))
    iron = OrderItemFactory(est_weight_kg=Decimal("2.5"))
    rates = {paper.category_id: Decimal(12), iron.category_id: Decimal(25)}

    assert compute_estimate([paper, iron], rates) == Decimal("302.50")


def test_there_is_no_estimate_without_a_weight_and_a_rate():
    unweighed, priced_per_piece = OrderItemFactory(est_weight_kg=None), OrderItemFactory()

    rates = {unweighed.category_id: Decimal(12)}

    assert compute_estimate([unweighed, priced_per_piece], rates) is None


def test_summary_of_a_new_seller_is_zero(api_client):
    ReceiptLineFactory()

    assert api_client.get("/me/summary").json() == {
        "completedOrderCount": 0,
        "totalEarningsInr": 0,
        "soldWeightKg": 0,
    }


def test_summary_counts_payments_and_weighed_lines(complete_pickup, api_client, seller):
    complete_pickup(entries=[create_entry("2.5", "10"), create_entry("3", "50", unit=Unit.PIECE)])
    complete_pickup(total_inr=Decimal(100))
    OrderItemFactory(order=OrderFactory(user=seller, confirmed=True))

    assert api_client.get("/me/summary").json() == {
        "completedOrderCount": 2,
        "totalEarningsInr": 275,
        "soldWeightKg": 2.5,
    }
