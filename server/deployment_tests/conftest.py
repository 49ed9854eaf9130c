import contextlib
import itertools
from collections import Counter
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

from config.settings.environment import env
from deployment_tests.clients import ApiClient, OperatorClient
from deployment_tests.stack.stack import Stack
from dev.management.commands.prepare_database import create_database
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tokens import issue_token
from tarazu.orders.models import Order, OrderStatus
from tarazu.orders.tests.helpers import build_booking_body
from tarazu.slots.models import Slot
from tarazu.slots.tests.factories import SlotFactory, get_slot_start

OPERATOR_PASSWORD = "deployment-test-password"
REPORTED_LOG_LENGTH = 3000
phone_indexes = itertools.count()


@pytest.fixture(scope="session")
def stack(django_db_blocker):
    """One stack for every test. Rows are committed and stay, so each test has its own seller."""
    database_path = f"/{settings.DATABASES['default']['NAME']}"
    database_url = urlsplit(env.str("DATABASE_URL"))._replace(path=database_path).geturl()
    with django_db_blocker.unblock():
        create_database(reset=True)
        with Stack(database_url) as stack:
            yield stack
        connection.close()


@pytest.hookimpl(wrapper=True)
def pytest_runtest_makereport(item):
    """Add the end of each log to a failure's report, because the stack deletes its logs."""
    report = yield
    if report.failed and (stack := item.funcargs.get("stack")):
        for path in sorted(stack.log_directory.iterdir()):
            report.sections.append((path.name, path.read_text()[-REPORTED_LOG_LENGTH:]))
    return report


@pytest.fixture(autouse=True)
def check_slot_counts(stack):
    """Fails any test after which a slot's count differs from its orders."""
    yield
    orders = Order.objects.exclude(status=OrderStatus.CANCELLED)
    booked_counts = dict(Slot.objects.filter(booked__gt=0).values_list("start", "booked"))
    assert booked_counts == Counter(orders.values_list("slot_start", flat=True))


@pytest.fixture(scope="session")
def slot_start(stack):
    """The start of a slot with room for every test's orders."""
    return SlotFactory(start=get_slot_start(days_ahead=3), capacity=1000).start


@pytest.fixture
def phone():
    """A number that has no account."""
    return f"+9190{next(phone_indexes):08d}"


@pytest.fixture
def seller(stack):
    return SellerFactory()


@pytest.fixture
def api_client(stack, seller):
    return ApiClient(stack, issue_token(user=seller))


@pytest.fixture
def anonymous_client(stack):
    return ApiClient(stack)


@pytest.fixture(scope="session")
def operator_client(stack):
    """Signed in to the first operator account, created as docs/deployment.md says."""
    options = ["--no-input", "--username", "owner", "--email", "owner@tarazu.example"]
    stack.run_manage("createsuperuser", *options, DJANGO_SUPERUSER_PASSWORD=OPERATOR_PASSWORD)
    client = OperatorClient(stack)
    assert client.sign_in("owner", OPERATOR_PASSWORD).status_code == 302
    return client


@pytest.fixture
def booking_body(seller, api_client, slot_start):
    """A Submit body, whose photo was uploaded through the stack."""
    body = build_booking_body(seller, slotStart=slot_start.isoformat())
    photo = api_client.upload_photo(body["draftId"]).json()
    return {**body, "photoIds": [photo["id"]]}


@pytest.fixture
def order(api_client, booking_body):
    response = api_client.post("/orders", booking_body)
    assert response.status_code == 201
    return Order.objects.get(id=response.json()["id"])


@pytest.fixture
def exit_stack():
    with contextlib.ExitStack() as exit_stack:
        yield exit_stack
