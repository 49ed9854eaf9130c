from datetime import UTC, datetime

import pytest
from django.db import connection
from psycopg.pq import Format

from tarazu.common.timestamps import IsoTimestampLoader

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "timestamp",
    [
        datetime(2027, 1, 10, 9, 30, tzinfo=UTC),
        datetime(2027, 1, 10, 9, 30, 0, 120_000, tzinfo=UTC),
        datetime.min.replace(tzinfo=UTC),
        datetime.max.replace(tzinfo=UTC),
    ],
)
def test_timestamp_is_read_back_unchanged_and_in_utc(timestamp):
    with connection.cursor() as cursor:
        cursor.execute("SELECT %s", [timestamp])
        [loaded] = cursor.fetchone()

    assert (loaded, loaded.tzinfo) == (timestamp, UTC)


def test_djangos_cursors_use_the_loader():
    with connection.cursor() as cursor:
        oid = cursor.adapters.types["timestamptz"].oid

        assert cursor.adapters.get_loader(oid, Format.TEXT) is IsoTimestampLoader
