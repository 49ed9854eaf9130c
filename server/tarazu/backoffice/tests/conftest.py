from datetime import datetime

import pytest
from django.contrib.auth.models import Group
from django.test import Client

from tarazu.accounts.tests.factories import StaffFactory
from tarazu.backoffice.permissions import OPERATORS_GROUP_NAME
from tarazu.slots.schedule import INDIA_TIME_ZONE


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Stops the time at 08:00 IST, when every slot of the day is still ahead."""
    time_machine.move_to(datetime(2027, 1, 10, 8, tzinfo=INDIA_TIME_ZONE), tick=False)
    return time_machine


@pytest.fixture
def operator(db):
    user = StaffFactory()
    user.groups.add(Group.objects.get(name=OPERATORS_GROUP_NAME))
    return user


@pytest.fixture
def operator_client(operator):
    client = Client()
    client.force_login(operator)
    return client


@pytest.fixture
def superuser(db):
    return StaffFactory(is_superuser=True)


@pytest.fixture
def superuser_client(superuser):
    client = Client()
    client.force_login(superuser)
    return client
