import pytest

from tarazu.areas.tests.helpers import create_staff_client


@pytest.fixture
def staff_client(db):
    return create_staff_client(content_type__app_label="catalog")
