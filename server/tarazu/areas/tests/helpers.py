from django.contrib.auth.models import Permission
from django.test import Client

from tarazu.accounts.tests.factories import StaffFactory


def create_staff_client(**permission_filters):
    """Return a client signed in as `client.user`, who has the permissions that match."""
    client = Client()
    client.user = StaffFactory()
    client.user.user_permissions.set(Permission.objects.filter(**permission_filters))
    client.force_login(client.user, backend="django.contrib.auth.backends.ModelBackend")
    return client
