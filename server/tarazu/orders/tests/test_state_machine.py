"""Random sequences of actions, checked against an in-memory model of the rules."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import partial

import pytest
from django.db import transaction
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tarazu.accounts.tests.factories import StaffFactory
from tarazu.addresses.tests.factories import AddressFactory
from tarazu.catalog.tests.factories import CategoryFactory
from tarazu.common.errors import ServiceError
from tarazu.orders.models import Order
from tarazu.orders.services import operator_actions, seller_actions
from tarazu.orders.services.booking import create_order
from tarazu.orders.tests.factories import OrderDraftFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import NOW
from tarazu.slots.models import Slot
from tarazu.slots.tests.factories import SlotFactory

CAPACITY = 2
SLOT_STARTS = [NOW.replace(day=12, hour=hour) for hour in (9, 11, 13)]
OPEN_STATUSES = {"pending", "confirmed"}

slot_starts = st.sampled_from(SLOT_STARTS)
order_ids = st.runner().flatmap(lambda machine: st.sampled_from(list(machine.expected_orders)))
needs_order = precondition(lambda machine: machine.expected_orders)


@dataclass
class ExpectedOrder:
    slot_start: datetime
    status: str = "pending"
    reschedule_count: int = 0


def is_accepted(action, **arguments):
    try:
        action(**arguments)
    except ServiceError:
        return False
    return True


class OrderMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.expected_orders = {}
        self.address = AddressFactory()
        self.seller = self.address.user
        self.operator = StaffFactory()
        self.category = CategoryFactory()
        for start in SLOT_STARTS:
            SlotFactory(start=start, capacity=CAPACITY)

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def count_reservations(self):
        orders = self.expected_orders.values()
        return Counter(order.slot_start for order in orders if order.status != "cancelled")

    def has_capacity(self, slot_start):
        return self.count_reservations()[slot_start] < CAPACITY

    def bind_action(self, name, order_id, is_operator):
        if not is_operator:
            return partial(getattr(seller_actions, name), user=self.seller, order_id=order_id)
        return partial(
            getattr(operator_actions, name),
            operator=self.operator,
            order_id=order_id,
            expected_version=Order.objects.get(id=order_id).version,
        )

    def check_transition(self, order_id, action, old_statuses, new_status, **arguments):
        order = self.expected_orders[order_id]
        is_allowed = order.status in old_statuses
        assert is_accepted(action, **arguments) == is_allowed
        if is_allowed:
            order.status = new_status

    @rule(slot_start=slot_starts)
    def book_order(self, slot_start):
        draft = OrderDraftFactory(user=self.seller)
        is_allowed = self.has_capacity(slot_start)
        assert is_allowed == is_accepted(
            create_order,
            user=self.seller,
            draft_id=draft.id,
            photo_ids=[OrderPhotoFactory(draft=draft).id],
            items=[{"category_id": self.category.id, "est_weight_kg": None}],
            address_id=self.address.id,
            slot_start=slot_start,
        )
        if is_allowed:
            self.expected_orders[draft.id] = ExpectedOrder(slot_start)

    @needs_order
    @rule(order_id=order_ids, slot_start=slot_starts, is_operator=st.booleans())
    def reschedule_order(self, order_id, slot_start, is_operator):
        order = self.expected_orders[order_id]
        is_move = slot_start != order.slot_start
        can_move = self.has_capacity(slot_start) and (is_operator or order.reschedule_count < 3)
        is_allowed = order.status in OPEN_STATUSES and (can_move or not is_move)
        action = self.bind_action("reschedule_order", order_id, is_operator)
        assert is_accepted(action, slot_start=slot_start) == is_allowed
        if is_allowed and is_move:
            order.slot_start, order.status = slot_start, "pending"
            order.reschedule_count += 0 if is_operator else 1

    @needs_order
    @rule(order_id=order_ids, is_operator=st.booleans())
    def cancel_order(self, order_id, is_operator):
        action = self.bind_action("cancel_order", order_id, is_operator)
        self.check_transition(order_id, action, OPEN_STATUSES, "cancelled", reason="Rain")

    @needs_order
    @rule(order_id=order_ids)
    def confirm_order(self, order_id):
        action = self.bind_action("confirm_order", order_id, is_operator=True)
        self.check_transition(order_id, action, {"pending"}, "confirmed", quoted_inr=Decimal(1))

    @needs_order
    @rule(order_id=order_ids)
    def complete_order(self, order_id):
        action = self.bind_action("complete_order", order_id, is_operator=True)
        arguments = {"payment_method": "cash", "total_inr": Decimal(1)}
        self.check_transition(order_id, action, {"confirmed"}, "completed", **arguments)

    @invariant()
    def check_orders_match_the_model(self):
        rows = Order.objects.values_list("id", "slot_start", "status", "reschedule_count")
        assert {row[0]: ExpectedOrder(*row[1:]) for row in rows} == self.expected_orders

    @invariant()
    def check_booked_equals_the_orders_that_are_not_cancelled(self):
        assert (
            Counter(dict(Slot.objects.values_list("start", "booked"))) == self.count_reservations()
        )


@pytest.mark.django_db
def test_any_sequence_of_actions_follows_the_rules_and_keeps_slots_counted():
    run_state_machine_as_test(
        OrderMachine, settings=settings(max_examples=25, stateful_step_count=25)
    )
