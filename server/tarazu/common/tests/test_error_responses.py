import json
from unittest import mock

import pytest
from botocore.exceptions import EndpointConnectionError
from django.db import OperationalError
from rest_framework import serializers

from tarazu.common.exception_handler import handle_exception


def get_outcome(response):
    return response.status_code, response.json()["code"]


def patch_profile(client, body, content_type="application/json"):
    return client.generic("PATCH", "/me", body, content_type)


def break_profile_update(error):
    return mock.patch("tarazu.accounts.services.update_profile", side_effect=error)


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff\xfe",
        b"null",
        b"[]",
        b'"text"',
        b'{"language": NaN}',
        b'{"language": "\\ud800"}',
        b'{"language": "\\u0000"}',
        b'{"areaId": 1e999}',
        b'{"areaId": ' + b"9" * 5000 + b"}",
        b'{"language": ' + b"[" * 1000 + b"]" * 1000 + b"}",
        b"[" * 60_000,
    ],
    ids=lambda body: repr(body[:24]),
)
def test_bad_body_is_a_validation_error(body, api_client):
    assert get_outcome(patch_profile(api_client, body)) == (422, "validation_failed")


def test_other_media_type_is_a_validation_error(api_client):
    response = patch_profile(api_client, b"language=hi", "application/x-www-form-urlencoded")

    assert get_outcome(response) == (422, "validation_failed")


@pytest.mark.parametrize(("size", "expected_status"), [(65_536, 200), (65_537, 413)])
def test_json_body_is_limited_to_64_kb(size, expected_status, api_client):
    assert patch_profile(api_client, b"{}".ljust(size)).status_code == expected_status


@pytest.mark.parametrize("path", ["/unknown", "/me/", "/orders/not-a-uuid", "/me%00"])
def test_unknown_path_is_json(path, api_client):
    assert get_outcome(api_client.get(path)) == (404, "not_found")


def test_unknown_method_is_json(api_client):
    assert get_outcome(api_client.delete("/me")) == (405, "method_not_allowed")


def test_unknown_host_is_json(api_client):
    response = api_client.get("/config", headers={"Host": "other.example"})

    assert get_outcome(response) == (400, "bad_request")


def test_accept_header_is_ignored(api_client):
    response = api_client.get("/me", headers={"Accept": "text/html"})

    assert (response.status_code, response["Content-Type"]) == (200, "application/json")


@pytest.mark.parametrize("error", [OperationalError(), EndpointConnectionError(endpoint_url="")])
def test_dependency_failure_is_a_503(error, api_client):
    with break_profile_update(error):
        assert get_outcome(api_client.patch("/me", {})) == (503, "service_unavailable")


def test_unexpected_error_is_json_without_its_cause(api_client):
    api_client.raise_request_exception = False

    with break_profile_update(KeyError("internal detail")):
        response = api_client.patch("/me", {})

    assert get_outcome(response) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_nested_fields_are_named_by_path():
    class ItemSerializer(serializers.Serializer):
        weight = serializers.IntegerField(min_value=1)

    class BookingSerializer(serializers.Serializer):
        items = ItemSerializer(many=True)
        ids = serializers.ListField(child=serializers.UUIDField())

    serializer = BookingSerializer(data={"items": [{"weight": 1}, {"weight": 0}], "ids": ["x"]})
    serializer.is_valid()

    response = handle_exception(serializers.ValidationError(serializer.errors), {})

    expected = {"items.1.weight": ["min_value"], "ids.0": ["invalid"]}
    assert json.loads(response.content)["fields"] == expected
