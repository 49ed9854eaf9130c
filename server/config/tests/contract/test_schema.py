"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file.

For a long run, set SCHEMA_EXAMPLE_COUNT, the number of random cases for each operation.
"""

import os

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.tests.contract.valid_requests import OPERATIONS, SCHEMA_PATH
from tarazu.accounts.tokens import issue_token

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A random value in one of these fields is refused before the other fields are used.
REFERENCE_FIELDS = {"addressId", "areaId", "categoryId", "draftId", "phone", "photoIds", "pincode"}

schema = schemathesis.openapi.from_path(SCHEMA_PATH, config=schemathesis.Config(seed=1))
# Random tokens would use up the cases. test_access.py covers authentication.
schema.config.generation.update(with_security_parameters=False)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_connection_open():
    """As Django's test client does, so that the test's transaction outlives each request."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def headers(seller):
    return {"Authorization": f"Bearer {issue_token(user=seller)}"}


def replace_references(value, valid_value):
    """Return the generated `value`, with the REFERENCE_FIELDS of `valid_value`."""
    if isinstance(value, list) and isinstance(valid_value, list):
        return [replace_references(item, valid_value[0]) for item in value]
    if not (isinstance(value, dict) and isinstance(valid_value, dict)):
        return value
    return {
        key: valid_value.get(key, item)
        if key in REFERENCE_FIELDS
        else replace_references(item, valid_value.get(key))
        for key, item in value.items()
    }


def send_and_roll_back(case, headers):
    # A view's durable transaction would refuse to run inside `transaction.atomic`.
    savepoint_id = transaction.savepoint()
    try:
        case.call_and_validate(headers=headers, checks=CHECKS)
        # Foreign keys are otherwise checked only by a commit.
        connection.check_constraints()
    finally:
        transaction.savepoint_rollback(savepoint_id)
        transaction.savepoint_commit(savepoint_id)


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
def test_response_follows_the_schema(case, headers, valid_requests):
    send_and_roll_back(case, headers)

    valid_request = valid_requests[case.operation.definition.raw["operationId"]]
    is_documented_method = case.method.lower() == case.operation.method
    if is_documented_method and (valid_request.path_parameters or valid_request.body):
        case_with_references = case.operation.Case(
            path_parameters=valid_request.path_parameters,
            query=case.query,
            body=replace_references(case.body, valid_request.body),
            media_type=case.media_type,
        )
        send_and_roll_back(case_with_references, headers)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_success_follows_the_schema(operation_id, headers, valid_requests):
    """Random input seldom gets past a PIN, a signature, a slot or an image decoder."""
    request = valid_requests[operation_id]
    operation = schema.find_operation_by_id(operation_id)
    body = {} if request.body is None else {"body": request.body}
    case = operation.Case(path_parameters=request.path_parameters, query=request.query, **body)

    response = case.call_and_validate(headers=headers, checks=CHECKS)

    assert 200 <= response.status_code < 300
