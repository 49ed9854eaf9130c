import asyncio
import threading
import uuid
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator

from tarazu.accounts import consumers
from tarazu.accounts.models import Token
from tarazu.accounts.routing import websocket_urlpatterns
from tarazu.accounts.tokens import find_valid_token, issue_token, revoke_token
from tarazu.common.live_updates import BROADCAST_GROUP, publish_order_changed, publish_rates_changed

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
RATES_CHANGED = {"type": "rates.changed"}


@pytest.fixture
def token_key(seller):
    return issue_token(user=seller)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(URLRouter(websocket_urlpatterns), "/ws")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().flush()


async def authenticate_socket(socket, token_key):
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"type": "authenticate", "token": token_key})
    assert await receive_event(socket) == {"type": "authenticated"}


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_owner_receives_order_changes(socket, token_key, seller):
    order_id = uuid.uuid4()
    await authenticate_socket(socket, token_key)

    await database_sync_to_async(publish_order_changed)(user_id=seller.id, order_id=order_id)

    assert await receive_event(socket) == {"type": "order.changed", "orderId": str(order_id)}


async def test_another_sellers_order_change_is_not_received(socket, token_key):
    await authenticate_socket(socket, token_key)

    await database_sync_to_async(publish_order_changed)(user_id=uuid.uuid4(), order_id=uuid.uuid4())
    await database_sync_to_async(publish_rates_changed)()

    assert await receive_event(socket) == RATES_CHANGED


async def test_event_is_delivered_while_the_database_thread_is_busy(socket, token_key):
    await authenticate_socket(socket, token_key)
    query_end = threading.Event()
    slow_query = asyncio.create_task(database_sync_to_async(query_end.wait)())

    try:
        await get_channel_layer().group_send(BROADCAST_GROUP, RATES_CHANGED)
        assert await receive_event(socket) == RATES_CHANGED
    finally:
        query_end.set()
        await slow_query


async def test_socket_outlives_the_authentication_and_redis_timeouts(socket, token_key):
    await authenticate_socket(socket, token_key)
    await asyncio.sleep(consumers.AUTHENTICATION_TIMEOUT_SECONDS + 0.5)

    await database_sync_to_async(publish_rates_changed)()

    assert await receive_event(socket) == RATES_CHANGED


async def test_closes_a_socket_that_does_not_authenticate(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4408


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ({"text_data": '{"type": "authenticate", "token": "unknown"}'}, 4401),
        ({"text_data": '{"type": "authenticate", "token": 5}'}, 4400),
        ({"text_data": '{"type": "authenticate", "token": "\\ud800"}'}, 4400),
        ({"text_data": "[]"}, 4400),
        ({"text_data": "not JSON"}, 4400),
        ({"bytes_data": b"\xff"}, 4400),
        ({"text_data": "x" * 1025}, 4413),
    ],
)
async def test_closes_on_a_bad_first_message(socket, message, expected_code):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(**message)

    assert await receive_close_code(socket) == expected_code


async def test_closes_when_the_token_is_revoked(socket, token_key):
    await authenticate_socket(socket, token_key)

    await database_sync_to_async(lambda: revoke_token(token=find_valid_token(key=token_key)))()

    assert await receive_close_code(socket) == 4401


async def test_stays_open_when_another_device_signs_out(socket, token_key, api_client):
    await authenticate_socket(socket, token_key)

    await database_sync_to_async(api_client.post)("/auth/sign-out")
    await database_sync_to_async(publish_rates_changed)()

    assert await receive_event(socket) == RATES_CHANGED


async def test_closes_when_the_token_expires(socket, token_key, seller, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_CHECK_INTERVAL_SECONDS", 0.05)
    await authenticate_socket(socket, token_key)

    last_used_at = seller.created_at - timedelta(days=30)
    await database_sync_to_async(Token.objects.update)(last_used_at=last_used_at)

    assert await receive_close_code(socket) == 4401
