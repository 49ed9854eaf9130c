"""These tests read each log from its start, so they also cover whatever ran before them."""

import re
from urllib.parse import parse_qs, urlsplit

import pytest

from deployment_tests.sms_inbox import PIN_PATTERN, list_texts, wait_for_pin
from deployment_tests.stack.processes import wait_until
from deployment_tests.stack.stack import UNIT_BY_PROCESS

JSON_LOGS = (*UNIT_BY_PROCESS, "nginx-access")
TEXT_LOGS = ("https", "nginx-error", "bearerbox", "smsbox", "kannel-bearerbox", "kannel-smsbox")


def find_logs_matching(stack, pattern):
    return [
        name
        for name in (*JSON_LOGS, *TEXT_LOGS)
        if re.search(pattern, (stack.log_directory / f"{name}.log").read_text())
    ]


def build_number_pattern(digits):
    """Match `digits`, but not inside an id or a timestamp, where they can occur by chance."""
    return rf"(?<![\w.-])(?:{digits})(?![\w-])"


@pytest.mark.parametrize("name", JSON_LOGS)
def test_every_line_is_json_with_a_timestamp_and_a_request_id(stack, name):
    records = stack.read_log_records(name)

    assert [record for record in records if not {"timestamp", "request_id"} <= set(record)] == []


def test_request_id_links_the_response_to_both_logs(stack, api_client):
    response = api_client.get("/me")
    request_id = response.headers["X-Request-ID"]

    wait_until(lambda: "nginx-access" in find_logs_matching(stack, request_id), "nginx's line")
    assert len(stack.find_api_instances([response])) == 1


def test_no_log_holds_a_pin(stack, anonymous_client, phone):
    anonymous_client.request_pin(phone)
    anonymous_client.verify_pin(phone, wait_for_pin(stack, phone))

    pins = [match[0] for text in list_texts(stack) if (match := PIN_PATTERN.match(text))]
    assert find_logs_matching(stack, build_number_pattern("|".join(pins))) == []


def test_no_log_holds_a_token(stack, api_client):
    with api_client.subscribe_to_updates():
        api_client.get("/me")

    assert find_logs_matching(stack, re.escape(api_client.token)) == []


def test_no_log_holds_a_phone_number(stack, operator_client, order):
    operator_client.get("/admin/orders/order/", params={"q": order.user.phone})

    assert find_logs_matching(stack, build_number_pattern(r"(?:%2B)?(?:91)?[6-9]\d{9}")) == []


def test_no_log_holds_a_photo_signature_even_after_an_upstream_error(stack, api_client, order):
    url = api_client.get(f"/orders/{order.id}").json()["photos"][0]["url"]
    with stack.processes["api-1"].stopped():
        for _ in range(4):
            api_client.get(url).raise_for_status()
    stack.wait_for_api_instances()

    [signature] = parse_qs(urlsplit(url).query)["signature"]
    assert find_logs_matching(stack, re.escape(signature)) == []


@pytest.mark.parametrize("variable", ["SECRET_KEY", "KANNEL_PASSWORD", "OBJECT_STORE_SECRET_KEY"])
def test_no_log_holds_a_credential(stack, variable):
    assert find_logs_matching(stack, stack.environment[variable]) == []
