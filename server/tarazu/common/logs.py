import logging
import re
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.json import JsonFormatter

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Libraries attach more: Django the request with its full URL, and Celery an unredacted traceback.
LOGGED_FIELDS = {
    "timestamp",
    "level",
    "logger",
    "message",
    "exc_info",
    "route",
    "status",
    "duration_ms",
}

# Our own messages hold neither of these, but an exception text from a library can.
QUERY_STRING_PATTERN = re.compile(r"\?[\w.%-]+=[^\s\"'\\]*")
PHONE_PATTERN = re.compile(r"(?<![\w-])(?:\+?91)?[6-9][0-9]{5}([0-9]{4})(?![\w-])")


def redact_text(text: str) -> str:
    """Remove query strings, and all but the last 4 digits of each mobile number."""
    return PHONE_PATTERN.sub(r"******\1", QUERY_STRING_PATTERN.sub("?[redacted]", text))


class RedactingJsonFormatter(JsonFormatter):
    """Writes one JSON object per record, with the id of the current request."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        for name in log_data.keys() - LOGGED_FIELDS:
            del log_data[name]
        log_data["request_id"] = current_request_id.get()
        for name in ("message", "exc_info"):
            if log_data.get(name):
                log_data[name] = redact_text(log_data[name])
