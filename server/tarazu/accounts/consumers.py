import asyncio
import logging
from typing import Any

import orjson
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import Error as DatabaseError

from tarazu.accounts.tokens import ValidToken, find_valid_token
from tarazu.common.live_updates import BROADCAST_GROUP, get_user_group

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 5
# Catches expiry, and a revocation whose event was lost while Redis was down.
TOKEN_CHECK_INTERVAL_SECONDS = 60
MAX_MESSAGE_BYTES = 1024

# Close codes: 4000 plus the matching HTTP status.
CLOSE_BAD_MESSAGE = 4400
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408
CLOSE_MESSAGE_TOO_LARGE = 4413
CLOSE_SERVICE_UNAVAILABLE = 4503


def parse_token_key(message: str) -> str | None:
    """Return the token of an `authenticate` message, or None for any other message."""
    try:
        content = orjson.loads(message)
    except orjson.JSONDecodeError:
        return None
    match content:
        case {"type": "authenticate", "token": str(token_key)}:
            return token_key
    return None


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
    """Forwards events to a seller. The client sends one message: `authenticate`."""

    token_key: str | None = None
    timer: asyncio.Task[None] | None = None
    is_closed = False

    async def __call__(self, *args: Any) -> None:
        # Channels skips `disconnect` when a handler raises, such as when Redis is down.
        try:
            await super().__call__(*args)
        finally:
            self.cancel_timer()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first closes old connections on the one database thread, so every event
        # would queue there. `database_sync_to_async` closes them around the only query.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.timer = asyncio.create_task(self.close_after_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        message = text_data or ""
        if len(message.encode()) > MAX_MESSAGE_BYTES:
            await self.close_once(CLOSE_MESSAGE_TOO_LARGE)
        elif self.token_key is None and (token_key := parse_token_key(message)):
            await self.authenticate(token_key)
        else:
            await self.close_once(CLOSE_BAD_MESSAGE)

    async def authenticate(self, token_key: str) -> None:
        self.cancel_timer()
        self.token_key = token_key
        token = await self.check_token()
        if token is None:
            return
        # The base class leaves every group in `self.groups` on disconnect.
        self.groups = [BROADCAST_GROUP, get_user_group(token.user_id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.timer = asyncio.create_task(self.check_token_periodically())
        await self.send_event({"type": "authenticated"})

    async def order_changed(self, event: dict[str, str]) -> None:
        await self.send_event(event)

    async def rates_changed(self, event: dict[str, str]) -> None:
        await self.send_event(event)

    async def tokens_revoked(self, event: dict[str, str]) -> None:
        await self.check_token()

    async def check_token(self) -> ValidToken | None:
        """Return the socket's token, or close the socket if the token is not valid."""
        find_token = database_sync_to_async(find_valid_token)
        try:
            token: ValidToken | None = await find_token(key=self.token_key)
        except DatabaseError:
            logger.exception("Token check of a WebSocket failed")
            await self.close_once(CLOSE_SERVICE_UNAVAILABLE)
            return None
        if token is None:
            await self.close_once(CLOSE_NOT_AUTHENTICATED)
        return token

    async def check_token_periodically(self) -> None:
        while not self.is_closed:
            await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
            await self.check_token()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close_once(CLOSE_AUTHENTICATION_TIMEOUT)

    async def send_event(self, event: dict[str, str]) -> None:
        if not self.is_closed:
            await self.send_json(event)

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    def cancel_timer(self) -> None:
        if self.timer:
            self.timer.cancel()
