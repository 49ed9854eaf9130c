import pytest
from django.conf import settings
from django.core.files.storage import default_storage
from django.test import override_settings
from django.utils import timezone
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from dev.object_store import start_object_store
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tokens import issue_token
from tarazu.notifications.tests.fakes import RecordingSmsSender

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def object_store_server():
    server = start_object_store(port=0)
    host, port = server.get_host_and_port()
    storage = {**settings.STORAGES["default"], "OPTIONS": {"endpoint_url": f"http://{host}:{port}"}}
    with override_settings(STORAGES={**settings.STORAGES, "default": storage}):
        yield
    server.stop()


@pytest.fixture(autouse=True)
def bucket(object_store_server):
    """The default storage's boto3 bucket, empty at the start of each test."""
    default_storage.bucket.objects.delete()
    return default_storage.bucket


@pytest.fixture(autouse=True)
def sent_sms():
    """The messages that reached the SMS sender in this test, oldest first."""
    RecordingSmsSender.messages.clear()
    return RecordingSmsSender.messages


@pytest.fixture
def seller(db):
    return SellerFactory()


@pytest.fixture
def create_api_client(db):
    def create_client(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")
        return client

    return create_client


@pytest.fixture
def api_client(seller, create_api_client):
    return create_api_client(seller)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def clock(time_machine):
    """Stops the clock at the current time. Move it with `clock.shift(timedelta(...))`."""
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine
