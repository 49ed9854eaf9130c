"""A faster reader of PostgreSQL's timestamps.

Django replaces psycopg's compiled loader with one that parses in Python, which is the largest
cost of reading a page of orders or slots.
"""

from datetime import UTC, datetime

from django.db.backends.base.base import BaseDatabaseWrapper
from psycopg.abc import Buffer
from psycopg.adapt import Loader


class IsoTimestampLoader(Loader):
    # Django puts its own loader back unless this equals the connection's time zone.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_timestamp_loader(connection: BaseDatabaseWrapper, **signal_arguments: object) -> None:
    connection.connection.adapters.register_loader("timestamptz", IsoTimestampLoader)
