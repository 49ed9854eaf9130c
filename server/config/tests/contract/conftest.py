import pytest

from config.tests.contract.valid_requests import build_valid_requests


@pytest.fixture
def valid_requests(seller):
    return build_valid_requests(seller)
