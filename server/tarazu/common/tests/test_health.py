from unittest import mock

from django.db import OperationalError, connection


def test_is_200_without_a_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_is_503_while_the_database_is_down(anonymous_client):
    with mock.patch.object(connection, "cursor", side_effect=OperationalError):
        assert anonymous_client.get("/health").status_code == 503
