"""Celery and the Channels layer, which share one Redis."""

import redis
from celery.schedules import crontab
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from config.settings.core import TIME_ZONE
from config.settings.environment import env, get_secure_url

REDIS_URL = get_secure_url("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="tarazu")

_redis_timeouts = {"socket_timeout": 1, "socket_connect_timeout": 1}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_TIMEOUT = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    # A publisher connects once. Workers keep reconnecting, by the setting above.
    "max_retries": 0,
    **_redis_timeouts,
}
# A request never waits for Redis to recover: periodic sweeps pick up whatever was not published.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_TIME_LIMIT = 600
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_TIMEZONE = TIME_ZONE

# `expires` drops the runs that pile up while no worker is running.
CELERY_BEAT_SCHEDULE = {
    "sweep-outbox": {
        "task": "tarazu.notifications.tasks.sweep_outbox",
        "schedule": 10,
        "options": {"expires": 10},
    },
    "send-pickup-reminders": {
        "task": "tarazu.orders.tasks.send_pickup_reminders",
        "schedule": crontab(minute="*/5"),
        "options": {"expires": 300},
    },
    "purge-expired-credentials": {
        "task": "tarazu.accounts.tasks.purge_expired_credentials",
        "schedule": crontab(minute=10),
    },
    "purge-expired-drafts": {
        "task": "tarazu.orders.tasks.purge_expired_drafts",
        "schedule": crontab(minute=20),
    },
    "purge-old-sms": {
        "task": "tarazu.notifications.tasks.purge_old_sms",
        "schedule": crontab(minute=30),
    },
    # Hourly, so that a failed run has many retries before the 30 days are up.
    "erase-overdue-users": {
        "task": "tarazu.privacy.tasks.erase_overdue_users",
        "schedule": crontab(minute=40),
    },
}

_channel_layer_host = {
    "address": REDIS_URL,
    # Nothing reads the subscriber's connection while no WebSocket is open. These two options
    # replace it if Redis restarted in that time, instead of failing the next WebSocket.
    "health_check_interval": 1,
    "retry": Retry(NoBackoff(), retries=1, supported_errors=(redis.ConnectionError,)),
    **_redis_timeouts,
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [_channel_layer_host],
            "prefix": REDIS_KEY_PREFIX,
        },
    },
}
