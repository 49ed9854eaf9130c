"""State changes that no seller can make. e2e/support/Server.ts is the client."""

from collections.abc import Callable
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils import timezone

from tarazu.accounts.models import Token, User
from tarazu.accounts.serializers import SessionSerializer
from tarazu.accounts.tokens import TOKEN_IDLE_TIMEOUT, issue_token
from tarazu.catalog.models import RateItem
from tarazu.catalog.services import save_rate_items
from tarazu.orders.models import Collector, Order, PaymentMethod
from tarazu.orders.services import operator_actions
from tarazu.orders.services.receipts import ReceiptEntry
from tarazu.slots.models import Slot, get_default_capacity
from tarazu.slots.services import release_slot, reserve_slot, set_slot_capacities

Action = Callable[..., object]
Amount = Decimal | int


def create_session(*, phone: str) -> object:
    user, _ = User.objects.get_or_create(phone=phone)
    return SessionSerializer({"token": issue_token(user=user), "user": user}).data


def expire_tokens(*, phone: str) -> None:
    Token.objects.filter(user__phone=phone).update(last_used_at=timezone.now() - TOKEN_IDLE_TIMEOUT)


def get_deletion_requested_at(*, phone: str) -> datetime | None:
    return User.objects.get(phone=phone).deletion_requested_at


def confirm_order(
    *, order_id: str, quoted_inr: Amount, collector_name: str, collector_phone: str
) -> None:
    operator_actions.confirm_order(
        **_build_operator_arguments(order_id),
        quoted_inr=Decimal(quoted_inr),
        collector=Collector.objects.create(name=collector_name, phone=collector_phone),
    )


def complete_order(*, order_id: str, lines: list[tuple[str, Amount, Amount]]) -> None:
    """Each line is an item name, a quantity and a rate."""
    entries = [
        ReceiptEntry(
            rate_item=RateItem.objects.get(name=item_name),
            quantity=Decimal(quantity),
            rate_inr=Decimal(rate_inr),
        )
        for item_name, quantity, rate_inr in lines
    ]
    operator_actions.complete_order(
        **_build_operator_arguments(order_id), payment_method=PaymentMethod.CASH, entries=entries
    )


def cancel_order(*, order_id: str, reason: str) -> None:
    operator_actions.cancel_order(**_build_operator_arguments(order_id), reason=reason)


@transaction.atomic
def move_order_start(*, order_id: str, minute_count: int) -> None:
    """Write the start directly: services accept only the five daily slot times."""
    order = Order.objects.lock().get(id=order_id)
    release_slot(order.slot_start)
    order.slot_start = timezone.now() + timedelta(minutes=minute_count)
    order.save(update_fields=["slot_start"])


def fill_slot(*, slot_start: str) -> None:
    """Book the last opening, so that the slot reads as full and not as closed."""
    start = datetime.fromisoformat(slot_start)
    reserve_slot(start)
    set_slot_capacities({start: Slot.objects.get(start=start).booked})


def reopen_slot(*, slot_start: str) -> None:
    set_slot_capacities({datetime.fromisoformat(slot_start): get_default_capacity()})


def change_rate(*, item_name: str, rate_inr: Amount) -> None:
    item = RateItem.objects.get(name=item_name)
    item.rate_inr = Decimal(rate_inr)
    save_rate_items(items=[item], author=_get_operator(), is_checked=True)


def _get_operator() -> User:
    return User.objects.filter(is_staff=True).earliest("created_at")


def _build_operator_arguments(order_id: str) -> dict[str, Any]:
    order = Order.objects.get(id=order_id)
    return {"operator": _get_operator(), "order_id": order.id, "expected_version": order.version}


ACTIONS: list[Action] = [
    cancel_order,
    change_rate,
    complete_order,
    confirm_order,
    create_session,
    expire_tokens,
    fill_slot,
    get_deletion_requested_at,
    move_order_start,
    reopen_slot,
]
