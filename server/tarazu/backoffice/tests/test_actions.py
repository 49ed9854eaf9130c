from decimal import Decimal
from unittest.mock import patch

import pytest
from django.contrib.admin.models import LogEntry

from tarazu.backoffice.tests.helpers import QUEUE_URL, get_order_url, post_action
from tarazu.catalog.tests.factories import RateItemFactory
from tarazu.orders.models import OrderEventType, OrderStatus
from tarazu.orders.services import operator_actions, seller_actions
from tarazu.orders.tests.factories import CollectorFactory, OrderFactory, OrderItemFactory
from tarazu.slots.tests.factories import SlotFactory, get_slot_start


def test_pending_order_suggests_the_estimate(operator_client):
    item = OrderItemFactory(est_weight_kg=Decimal("20.5"))
    RateItemFactory(category=item.category, rate_inr=Decimal(13))

    assert 'name="quoted_inr" value="267"' in operator_client.get(get_order_url(item.order)).text


def test_confirming_saves_the_quote_and_collector(operator_client):
    order, collector = OrderFactory(), CollectorFactory()

    post_action(operator_client, order, "confirm", quoted_inr="₹1,200", collector=collector.id)

    assert (order.status, order.quoted_inr, order.collector) == ("confirmed", 1200, collector)


def test_action_is_recorded_as_an_event_and_not_as_a_log_entry(operator_client, operator):
    order = OrderFactory()

    post_action(operator_client, order, "confirm", quoted_inr="300")

    assert order.events.get().operator == operator
    assert not LogEntry.objects.exists()


def test_confirming_leads_to_the_next_order_and_not_to_a_skipped_one(operator_client):
    _, order, next_order = (OrderFactory(slot_start=get_slot_start(day)) for day in (1, 2, 3))

    response = post_action(operator_client, order, "confirm", quoted_inr="300")

    assert response.context["order"] == next_order


def test_confirming_the_last_order_leads_to_the_queue(operator_client):
    response = post_action(operator_client, OrderFactory(), "confirm", quoted_inr="300")

    assert response.request["PATH_INFO"] == QUEUE_URL


def test_invalid_quote_is_kept_with_its_error(operator_client):
    response = post_action(operator_client, OrderFactory(), "confirm", quoted_inr="3oo")

    assert 'value="3oo"' in response.text
    assert "Enter an amount in rupees" in response.text


def test_page_from_before_the_sellers_reschedule_is_refused(operator_client):
    order = OrderFactory()
    seller_actions.reschedule_order(
        user=order.user, order_id=order.id, slot_start=get_slot_start(3)
    )

    response = post_action(operator_client, order, "confirm", quoted_inr="300")

    assert order.status == OrderStatus.PENDING
    assert "changed after you opened the page (rescheduled by the seller)" in response.text


def test_page_from_before_the_sellers_cancellation_is_refused(operator_client):
    order = OrderFactory()
    seller_actions.cancel_order(user=order.user, order_id=order.id, reason="")

    response = post_action(operator_client, order, "confirm", quoted_inr="300")

    assert order.status == OrderStatus.CANCELLED
    assert "changed after you opened the page (cancelled by the seller)" in response.text


def test_refused_page_keeps_the_input_and_carries_the_new_version(operator_client):
    order = OrderFactory(version=2)

    response = post_action(operator_client, order, "confirm", quoted_inr="777", version=1)

    assert 'value="777"' in response.text
    assert 'name="version" value="2"' in response.text


def test_change_during_the_request_is_refused(operator_client):
    order = OrderFactory()
    confirm_order = operator_actions.confirm_order

    def cancel_then_confirm(**arguments):
        seller_actions.cancel_order(user=order.user, order_id=order.id, reason="")
        return confirm_order(**arguments)

    with patch.object(operator_actions, "confirm_order", cancel_then_confirm):
        response = post_action(operator_client, order, "confirm", quoted_inr="300")

    assert "(cancelled by the seller)" in response.text


def test_revises_the_quote(operator_client):
    order = OrderFactory(confirmed=True)

    post_action(operator_client, order, "revise_quote", quoted_inr="Rs 450")

    assert (order.quoted_inr, order.events.get().type) == (450, OrderEventType.QUOTE_REVISED)


def test_assigns_a_collector(operator_client):
    order, collector = OrderFactory(confirmed=True), CollectorFactory()

    post_action(operator_client, order, "assign_collector", collector=collector.id)

    assert order.collector == collector


def test_inactive_collector_is_not_offered(operator_client):
    collector = CollectorFactory(is_active=False)

    assert collector.name not in operator_client.get(get_order_url(OrderFactory())).text


def test_cancels_with_a_reason(operator_client):
    order = OrderFactory(confirmed=True)

    post_action(operator_client, order, "cancel", reason="Nobody was home.")

    assert (order.status, order.cancel_reason) == ("cancelled", "Nobody was home.")


def test_cancelling_needs_a_reason(operator_client):
    order = OrderFactory()

    response = post_action(operator_client, order, "cancel", reason="  ")

    assert order.is_open
    assert "reason" in response.context["form"].errors


def test_reschedules_past_the_deadline_without_using_the_sellers_changes(operator_client):
    order = OrderFactory(slot_start=get_slot_start(0, hour=9), reschedule_count=3)
    slot_start = get_slot_start(10)

    post_action(operator_client, order, "reschedule", slot_start=slot_start.isoformat())

    assert (order.slot_start, order.reschedule_count) == (slot_start, 3)


def test_full_slot_is_refused(operator_client):
    slot = SlotFactory(start=get_slot_start(3), capacity=1, booked=1)

    response = post_action(operator_client, OrderFactory(), "reschedule", slot_start=slot.start)

    assert "That slot is full" in response.text


def test_marking_an_address_as_seen_clears_the_flag(operator_client):
    order = OrderFactory(confirmed=True, needs_address_review=True)

    post_action(operator_client, order, "acknowledge_address")

    assert not order.needs_address_review


def test_opening_the_mark_as_seen_url_leads_to_the_order(operator_client):
    order = OrderFactory(needs_address_review=True)

    response = operator_client.get(get_order_url(order, "acknowledge_address"))

    assert response["Location"] == get_order_url(order)


@pytest.mark.parametrize(
    "action", ["assign_collector", "cancel", "complete", "confirm", "reschedule", "revise_quote"]
)
def test_completed_order_is_read_only(operator_client, action):
    response = post_action(operator_client, OrderFactory(completed=True), action)

    assert "is completed, so that is not possible" in response.text


def test_sellers_text_stays_text(operator_client):
    order = OrderFactory(notes="<script>alert(1)</script>")

    assert "&lt;script&gt;alert(1)" in operator_client.get(get_order_url(order)).text


def test_order_of_an_erased_seller_opens(operator_client):
    order = OrderFactory(completed=True)
    order.user = None
    order.save()

    assert "Erased on request" in operator_client.get(get_order_url(order)).text
