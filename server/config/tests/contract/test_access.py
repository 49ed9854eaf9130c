"""Every operation, with no token and with another seller's."""

from enum import Enum, auto

import pytest

from config.tests.contract.valid_requests import OPERATIONS, send_request
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.orders.tests.helpers import get_refusal


class Access(Enum):
    PUBLIC = auto()
    # Any seller may call it, and it reads or changes nobody else's data.
    SELLER = auto()
    # The request names an object, which only its owner can reach.
    OWNER = auto()


ACCESS_BY_OPERATION = {
    "getCategoryIcon": Access.PUBLIC,
    "getConfig": Access.PUBLIC,
    "getHealth": Access.PUBLIC,
    "getPhotoFile": Access.PUBLIC,
    "requestCode": Access.PUBLIC,
    "verifyCode": Access.PUBLIC,
    "createAddress": Access.SELLER,
    "createDraft": Access.SELLER,
    "getDataExport": Access.SELLER,
    "getMe": Access.SELLER,
    "getRateHistory": Access.SELLER,
    "getSummary": Access.SELLER,
    "listAddresses": Access.SELLER,
    "listAreas": Access.SELLER,
    "listCategories": Access.SELLER,
    "listOrders": Access.SELLER,
    "listRates": Access.SELLER,
    "listSlots": Access.SELLER,
    "requestDeletion": Access.SELLER,
    "signOut": Access.SELLER,
    "updateMe": Access.SELLER,
    "withdrawDeletion": Access.SELLER,
    "cancelOrder": Access.OWNER,
    "createOrder": Access.OWNER,
    "createProblemReport": Access.OWNER,
    "deleteAddress": Access.OWNER,
    "getOrder": Access.OWNER,
    "rescheduleOrder": Access.OWNER,
    "updateAddress": Access.OWNER,
    "uploadPhoto": Access.OWNER,
}


def parametrize_operations(*accesses):
    operation_ids = [key for key, access in ACCESS_BY_OPERATION.items() if access in accesses]
    return pytest.mark.parametrize("operation_id", operation_ids)


@pytest.fixture
def other_client(create_api_client):
    return create_api_client(SellerFactory())


def test_table_lists_every_operation():
    assert set(ACCESS_BY_OPERATION) == set(OPERATIONS)


@parametrize_operations(Access.PUBLIC)
def test_public_operation_needs_no_token(anonymous_client, valid_requests, operation_id):
    response = send_request(anonymous_client, operation_id, valid_requests[operation_id])

    assert 200 <= response.status_code < 300


@parametrize_operations(Access.SELLER, Access.OWNER)
def test_request_with_no_token_is_refused(anonymous_client, valid_requests, operation_id):
    response = send_request(anonymous_client, operation_id, valid_requests[operation_id])

    assert get_refusal(response) == (401, "not_authenticated")


@parametrize_operations(Access.OWNER)
def test_another_sellers_object_is_not_found(other_client, valid_requests, operation_id):
    response = send_request(other_client, operation_id, valid_requests[operation_id])

    assert get_refusal(response) == (404, "not_found")


@parametrize_operations(Access.SELLER)
def test_another_seller_sees_nothing_of_the_owner(
    seller, other_client, valid_requests, operation_id
):
    owned_objects = [seller, *seller.orders.all(), *seller.addresses.all()]
    private_values = [seller.phone, *(str(owned_object.id) for owned_object in owned_objects)]

    response = send_request(other_client, operation_id, valid_requests[operation_id])

    assert 200 <= response.status_code < 300
    assert [value for value in private_values if value in response.text] == []


@parametrize_operations(Access.SELLER, Access.OWNER)
def test_another_seller_changes_nothing_of_the_owner(
    clock, api_client, other_client, valid_requests, operation_id
):
    expected_export = api_client.get("/me/export").json()

    send_request(other_client, operation_id, valid_requests[operation_id])

    assert api_client.get("/me/export").json() == expected_export
