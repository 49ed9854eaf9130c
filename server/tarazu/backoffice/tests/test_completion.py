from decimal import Decimal

import pytest

from tarazu.backoffice.tests.helpers import post_action
from tarazu.catalog.models import RateItem, Unit
from tarazu.catalog.tests.factories import RateItemFactory
from tarazu.orders.models import OrderStatus
from tarazu.orders.tests.factories import OrderFactory


@pytest.fixture
def order(db):
    return OrderFactory(confirmed=True)


@pytest.fixture
def newspaper(db):
    return RateItemFactory(rate_inr=Decimal(14))


@pytest.fixture
def submit_receipt(operator_client, order):
    """Posts lines of (item, quantity, rate). None stands for a line that was removed."""

    def submit(*lines, **fields):
        data = {"payment_method": "upi", "lines-INITIAL_FORMS": 0, "lines-TOTAL_FORMS": len(lines)}
        for index, line in enumerate(lines):
            if line is not None:
                item, quantity, rate = line
                data[f"lines-{index}-item"] = item.id
                data[f"lines-{index}-quantity"] = quantity
                data[f"lines-{index}-rate_inr"] = rate
        return post_action(operator_client, order, "complete", **data | fields)

    return submit


def test_first_submit_shows_the_total_and_saves_nothing(submit_receipt, order, newspaper):
    response = submit_receipt((newspaper, "22.5", "14"))

    assert "Complete at ₹315" in response.text
    assert order.status == OrderStatus.CONFIRMED


def test_reviewed_receipt_is_saved(submit_receipt, order, newspaper):
    laptop = RateItemFactory(unit=Unit.PIECE)

    submit_receipt((newspaper, "22.5", "14"), (laptop, "2", "₹1,200"), reviewed_total="2715.00")

    assert (order.status, order.final_inr, order.payment_method) == ("completed", 2715, "upi")
    assert [line.amount_inr for line in order.receipt_lines.all()] == [315, 2400]


def test_blank_rate_is_todays_rate(submit_receipt, newspaper):
    assert submit_receipt((newspaper, "10", "")).context["total_inr"] == 140


def test_rate_change_after_the_review_needs_another_review(submit_receipt, order, newspaper):
    RateItem.objects.update(rate_inr=15)

    response = submit_receipt((newspaper, "10", ""), reviewed_total="140.00")

    assert "Complete at ₹150" in response.text
    assert order.status == OrderStatus.CONFIRMED


def test_removed_line_is_ignored(submit_receipt, newspaper):
    assert submit_receipt(None, (newspaper, "10", "14")).context["total_inr"] == 140


def test_plain_total_is_saved_without_lines(submit_receipt, order):
    submit_receipt(total_inr="1,250", reviewed_total="1250.00")

    assert (order.final_inr, order.receipt_lines.count()) == (1250, 0)


def test_edit_returns_to_the_filled_form(submit_receipt, newspaper):
    response = submit_receipt((newspaper, "22.5", "14"), edit="")

    assert 'type="text" name="lines-0-quantity" value="22.5"' in response.text


def test_lines_and_a_plain_total_are_refused_together(submit_receipt, newspaper):
    response = submit_receipt((newspaper, "10", "14"), total_inr="200")

    assert "the lines above give the total" in response.text


def test_empty_receipt_is_refused(submit_receipt):
    assert "Add what was weighed" in submit_receipt(None).text


def test_line_without_a_quantity_is_refused(submit_receipt, newspaper):
    assert "Enter the weight or count" in submit_receipt((newspaper, "", "14")).text


def test_fraction_of_a_piece_is_refused(submit_receipt):
    laptop = RateItemFactory(unit=Unit.PIECE)

    assert "whole number of pieces" in submit_receipt((laptop, "1.5", "300")).text


def test_total_above_the_limit_is_refused(submit_receipt, newspaper):
    assert "The total can be at most" in submit_receipt((newspaper, "100000", "1000")).text


def test_payment_method_is_required(submit_receipt):
    assert "Choose how the seller" in submit_receipt(total_inr="5", payment_method="").text
