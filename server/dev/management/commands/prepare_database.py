from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is absent, and migrates it."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(reset=options["reset"])
        call_command("migrate", verbosity=0)
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is ready.")


def check_redis() -> None:
    try:
        Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2, socket_timeout=2).ping()
    except RedisError as error:
        raise CommandError(f"Redis is not reachable. Start it or set REDIS_URL. {error}") from error


def create_database(*, reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "options": ""}
    try:
        with psycopg.connect(**parameters, autocommit=True) as server:
            identifier = sql.Identifier(name)
            if reset:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"PostgreSQL is not usable. Start it or set DATABASE_URL. {cause}"
        ) from error
