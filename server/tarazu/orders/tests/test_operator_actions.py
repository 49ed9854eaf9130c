from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest

from tarazu.common.errors import ServiceError
from tarazu.orders.services import seller_actions
from tarazu.orders.services.operator_actions import (
    StaleOrderError,
    assign_collector,
    cancel_order,
    complete_order,
    confirm_order,
    reschedule_order,
    resolve_problem_report,
    revise_quote,
)
from tarazu.orders.tests.factories import CollectorFactory, OrderFactory, ProblemReportFactory
from tarazu.orders.tests.helpers import NOW, get_booked_count
from tarazu.slots.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db

NEW_SLOT_START = NOW.replace(day=14, hour=15)
ARGUMENTS_BY_ACTION = {
    confirm_order: {"quoted_inr": Decimal(400)},
    revise_quote: {"quoted_inr": Decimal(400)},
    assign_collector: {"collector": None},
    complete_order: {"payment_method": "upi", "total_inr": Decimal(450)},
    cancel_order: {"reason": "No collector is free"},
    reschedule_order: {"slot_start": NEW_SLOT_START},
}


def create_eligible_order(action):
    if action is confirm_order:
        return OrderFactory()
    return OrderFactory(confirmed=True, collector=CollectorFactory())


@pytest.mark.parametrize("action", ARGUMENTS_BY_ACTION)
class TestEveryAction:
    def test_is_an_event_by_the_operator(self, run_operator_action, operator, action):
        order = create_eligible_order(action)

        run_operator_action(action, order, **ARGUMENTS_BY_ACTION[action])

        assert list(order.events.values_list("actor", "operator")) == [("operator", operator.id)]

    def test_notifies_the_sellers_app(self, run_operator_action, action):
        order = create_eligible_order(action)

        with patch("tarazu.orders.services.transitions.publish_order_changed") as publish:
            run_operator_action(action, order, **ARGUMENTS_BY_ACTION[action])

        publish.assert_called_once_with(user_id=order.user_id, order_id=order.id)

    def test_is_refused_after_the_seller_changed_the_order(self, run_operator_action, action):
        order = create_eligible_order(action)
        seller_actions.reschedule_order(
            user=order.user, order_id=order.id, slot_start=order.slot_start + timedelta(days=1)
        )

        with pytest.raises(StaleOrderError):
            run_operator_action(action, order, **ARGUMENTS_BY_ACTION[action])

    @pytest.mark.parametrize("status", ["completed", "cancelled"])
    def test_is_refused_for_a_closed_order(self, run_operator_action, action, status):
        order = OrderFactory(**{status: True})

        with pytest.raises(ServiceError) as error:
            run_operator_action(action, order, **ARGUMENTS_BY_ACTION[action])

        assert error.value.code == "order_closed"

    def test_is_allowed_past_the_sellers_deadline(self, run_operator_action, clock, action):
        order = create_eligible_order(action)
        clock.move_to(order.slot_end + timedelta(hours=1))

        result = run_operator_action(action, order, **ARGUMENTS_BY_ACTION[action])

        assert result.version == order.version + 1


@pytest.mark.parametrize("action", [revise_quote, assign_collector, complete_order])
def test_action_needs_a_confirmed_order(run_operator_action, action):
    with pytest.raises(ServiceError, match="not_confirmed"):
        run_operator_action(action, OrderFactory(), **ARGUMENTS_BY_ACTION[action])


def test_confirm_sets_the_quote_and_the_collector(run_operator_action):
    order, collector = OrderFactory(), CollectorFactory()

    run_operator_action(confirm_order, order, quoted_inr=Decimal(400), collector=collector)

    order.refresh_from_db()
    assert (order.status, order.quoted_inr, order.collector) == ("confirmed", 400, collector)


def test_confirm_needs_a_pending_order(run_operator_action):
    with pytest.raises(ServiceError, match="not_pending"):
        run_operator_action(confirm_order, OrderFactory(confirmed=True), quoted_inr=Decimal(1))


@pytest.mark.parametrize("quote", ["-1", "10000000", "10.005"])
def test_invalid_quote_is_refused(run_operator_action, quote):
    with pytest.raises(ServiceError, match="quoted_inr"):
        run_operator_action(confirm_order, OrderFactory(), quoted_inr=Decimal(quote))


def test_revised_quote_replaces_the_old_one(run_operator_action):
    order = OrderFactory(confirmed=True)

    run_operator_action(revise_quote, order, quoted_inr=Decimal("99.50"))

    order.refresh_from_db()
    assert order.quoted_inr == order.events.get().amount_inr == Decimal("99.50")


def test_assigned_collector_is_saved(run_operator_action):
    order, collector = OrderFactory(confirmed=True), CollectorFactory()

    run_operator_action(assign_collector, order, collector=collector)

    assert list(collector.orders.all()) == [order]


def test_inactive_collector_is_refused(run_operator_action):
    collector = CollectorFactory(is_active=False)

    with pytest.raises(ServiceError, match="inactive"):
        run_operator_action(assign_collector, OrderFactory(confirmed=True), collector=collector)


def test_seller_sees_the_operators_reason(run_operator_action, api_client, seller):
    order = OrderFactory(user=seller)

    run_operator_action(cancel_order, order, reason="The road is flooded")

    body = api_client.get(f"/orders/{order.id}").json()
    assert (body["cancelledBy"], body["cancelReason"]) == ("operator", "The road is flooded")


def test_cancel_releases_the_slot(run_operator_action):
    order = OrderFactory()

    run_operator_action(cancel_order, order, reason="The road is flooded")

    assert get_booked_count(order.slot_start) == 0


def test_cancel_needs_a_reason(run_operator_action):
    with pytest.raises(ServiceError, match="reason"):
        run_operator_action(cancel_order, OrderFactory(), reason="  ")


def test_reschedule_uses_none_of_the_sellers_changes(run_operator_action):
    order = OrderFactory(confirmed=True, reschedule_count=3)

    run_operator_action(reschedule_order, order, slot_start=NEW_SLOT_START)

    order.refresh_from_db()
    assert (order.slot_start, order.reschedule_count) == (NEW_SLOT_START, 3)


def test_reschedule_needs_no_lead_time(run_operator_action):
    slot_start = NOW + timedelta(hours=1)

    run_operator_action(reschedule_order, OrderFactory(), slot_start=slot_start)

    assert get_booked_count(slot_start) == 1


def test_reschedule_respects_capacity(run_operator_action):
    SlotFactory(start=NEW_SLOT_START, capacity=0)

    with pytest.raises(ServiceError) as error:
        run_operator_action(reschedule_order, OrderFactory(), slot_start=NEW_SLOT_START)

    assert error.value.code == "slot_full"


def test_resolving_a_report_records_who_and_when(operator):
    report = ProblemReportFactory()

    resolve_problem_report(operator=operator, report_id=report.id, resolution="Paid the rest")

    report.refresh_from_db()
    assert (report.resolved_by, report.resolved_at) == (operator, NOW)
    assert report.order.events.get().type == "problem_resolved"


def test_report_is_resolved_only_once(operator):
    report = ProblemReportFactory(resolved_at=NOW)

    with pytest.raises(StaleOrderError):
        resolve_problem_report(operator=operator, report_id=report.id)
