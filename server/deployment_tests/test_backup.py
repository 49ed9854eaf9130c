import subprocess

import pytest
from django.db import connection


@pytest.fixture
def empty_database_url(stack):
    path = f"{stack.database_url.path}_restored"
    name = connection.ops.quote_name(path.removeprefix("/"))
    with connection.cursor() as cursor:
        cursor.execute(f"DROP DATABASE IF EXISTS {name} (FORCE)")
        cursor.execute(f"CREATE DATABASE {name}")
        yield stack.database_url._replace(path=path).geturl()
        cursor.execute(f"DROP DATABASE {name} (FORCE)")


def test_restored_dump_serves_the_same_order(
    stack, api_client, order, empty_database_url, tmp_path, exit_stack
):
    expected_order = api_client.get(f"/orders/{order.id}").json()
    dump_path = tmp_path / "tarazu.dump"
    dump_options = ["--format", "custom", "--file", dump_path]
    subprocess.run(["pg_dump", *dump_options, stack.database_url.geturl()], check=True)
    # Only the original database has this change.
    api_client.post(f"/orders/{order.id}/cancel", {}).raise_for_status()

    restore_options = ["--no-owner", "--single-transaction", "--dbname", empty_database_url]
    subprocess.run(["pg_restore", *restore_options, dump_path], check=True)
    exit_stack.callback(stack.restart_api_instances)
    stack.restart_api_instances(DATABASE_URL=empty_database_url)

    assert api_client.get(f"/orders/{order.id}").json() == expected_order
