"""Publishes events to open WebSockets after the commit.

An event is only a hint to refetch, so a failure to publish is logged and not raised.
"""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

BROADCAST_GROUP = "broadcast"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_order_changed(*, user_id: UUID, order_id: UUID) -> None:
    event = {"type": "order.changed", "orderId": str(order_id)}
    publish_on_commit(get_user_group(user_id), event)


def publish_rates_changed() -> None:
    publish_on_commit(BROADCAST_GROUP, {"type": "rates.changed"})


def publish_tokens_revoked(*, user_id: UUID) -> None:
    """Make each of the user's sockets check its token again."""
    publish_on_commit(get_user_group(user_id), {"type": "tokens.revoked"})


def publish_on_commit(group: str, event: dict[str, str]) -> None:
    def publish_event() -> None:
        async_to_sync(get_channel_layer().group_send)(group, event)

    transaction.on_commit(publish_event, robust=True)
