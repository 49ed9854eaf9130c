import logging
from typing import Any

from config.settings.environment import env

# Otherwise a library's warning, such as Pillow's about a huge image, is printed as plain text.
logging.captureWarnings(True)

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "tarazu.common.logs.RedactingJsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "INFO"},
        # The request log already has a line for every 4xx response.
        "django.request": {"level": "ERROR"},
        # Replaces the plain-text handlers that the servers install.
        "gunicorn.error": {"handlers": ["console"], "propagate": False},
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
        # Below ERROR, these libraries log URLs that hold credentials and message texts.
        "urllib3": {"level": "ERROR"},
        "botocore": {"level": "ERROR"},
    },
}
