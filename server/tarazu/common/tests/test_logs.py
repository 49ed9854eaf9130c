import json
import logging

import pytest

from tarazu.common.logs import RedactingJsonFormatter, redact_text


@pytest.fixture
def read_log_lines(caplog):
    caplog.handler.setFormatter(RedactingJsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_its_id(anonymous_client, read_log_lines):
    response = anonymous_client.get("/health")

    [line] = read_log_lines()
    assert (line["route"], line["status"]) == ("/health", 200)
    assert line["request_id"] == response["X-Request-ID"]


def test_request_log_has_no_query_string(anonymous_client, read_log_lines):
    anonymous_client.get("/health?signature=secret")

    assert "secret" not in str(read_log_lines())


def test_fields_that_libraries_attach_are_dropped(read_log_lines):
    logging.getLogger("celery").error("Task failed", extra={"data": {"traceback": "secret"}})

    assert set(read_log_lines()[0]) == {"timestamp", "level", "logger", "message", "request_id"}


def test_traceback_is_redacted(read_log_lines):
    error = ValueError("Key (phone)=(+919876543210) already exists.")

    logging.getLogger("tarazu").error("Insert failed", exc_info=error)

    assert "(phone)=(******3210)" in read_log_lines()[0]["exc_info"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("to 9876543210.", "to ******3210."),
        ("GET /sendsms?password=a&text=123456 failed", "GET /sendsms?[redacted] failed"),
        ("id 0a1b2c3d-0000-4000-8000-919876543210", "id 0a1b2c3d-0000-4000-8000-919876543210"),
    ],
)
def test_redacts_numbers_and_query_strings(text, expected):
    assert redact_text(text) == expected
