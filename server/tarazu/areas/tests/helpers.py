from django.contrib.auth.models import Permission
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext

from tarazu.accounts.tests.factories import StaffFactory


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(url)
    assert response.status_code == 200
    return len(queries)


def create_staff_client(**permission_filters):
    """Return a client signed in as `client.user`, who has the permissions that match."""
    client = Client()
    client.user = StaffFactory()
    client.user.user_permissions.set(Permission.objects.filter(**permission_filters))
    client.force_login(client.user, backend="django.contrib.auth.backends.ModelBackend")
    return client
