"""Celery and the Channels layer, which share one Redis."""

from celery.schedules import crontab

from config.settings.core import TIME_ZONE
from config.settings.environment import env, get_secure_url

REDIS_URL = get_secure_url("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="tarazu")

_redis_timeouts = {"socket_timeout": 1, "socket_connect_timeout": 1}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_TIMEOUT = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:", **_redis_timeouts}
# A request never waits for Redis to recover: periodic sweeps pick up whatever was not published.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_TIME_LIMIT = 600
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_TIMEZONE = TIME_ZONE

CELERY_BEAT_SCHEDULE = {}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **_redis_timeouts}], "prefix": REDIS_KEY_PREFIX},
    },
}
