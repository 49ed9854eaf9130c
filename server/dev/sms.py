"""An SmsSender that logs each message, and the /dev/sms view that lists them."""

import json
import logging
from functools import cache

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from django.views.decorators.http import require_GET
from redis import Redis

from tarazu.notifications.senders import SmsSender

logger = logging.getLogger(__name__)

MAX_STORED_MESSAGES = 500
MAX_LISTED_MESSAGES = 20
RETENTION_SECONDS = 24 * 60 * 60


@cache
def get_redis() -> Redis:
    return Redis.from_url(settings.REDIS_URL)


def get_messages_key() -> str:
    return f"{settings.REDIS_KEY_PREFIX}:dev-sms"


class ConsoleSmsSender(SmsSender):
    """Also stores messages in Redis, because the worker sends them and the API lists them."""

    def send(self, *, phone: str, text: str, dlt_template_id: str | None) -> None:
        logger.info("SMS to %s: %s", phone, text)
        message = {"phone": phone, "text": text, "sentAt": timezone.now().isoformat()}
        key = get_messages_key()
        with get_redis().pipeline() as pipeline:
            pipeline.lpush(key, json.dumps(message))
            pipeline.ltrim(key, 0, MAX_STORED_MESSAGES - 1)
            pipeline.expire(key, RETENTION_SECONDS)
            pipeline.execute()


@require_GET
def list_messages(request: HttpRequest) -> JsonResponse:
    """List the newest messages to `phone`, or to all numbers if that parameter is absent."""
    messages = [json.loads(item) for item in get_redis().lrange(get_messages_key(), 0, -1)]
    if "phone" in request.GET:
        # An unescaped "+" in a query string decodes to a space.
        phone = request.GET["phone"].replace(" ", "+")
        messages = [message for message in messages if message["phone"] == phone]
    return JsonResponse(messages[:MAX_LISTED_MESSAGES], safe=False)
