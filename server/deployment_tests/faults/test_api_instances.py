from concurrent.futures import ThreadPoolExecutor

import psutil
import pytest
from django.db import connection, transaction

from deployment_tests.stack.processes import wait_until
from deployment_tests.stack.stack import API_INSTANCES
from tarazu.orders.tests.helpers import build_booking_body, get_refusal
from tarazu.slots.models import Slot


@pytest.fixture(autouse=True)
def restore_api_instances(stack):
    yield
    stack.start_processes()
    stack.wait_for_api_instances()


def is_slot_lock_awaited():
    """Return whether another connection waits for a lock that this one holds."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE NOT granted "
            "AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def test_booking_cut_off_by_a_kill_can_be_repeated(stack, api_client, booking_body, slot_start):
    first_instance, second_instance = (stack.processes[name] for name in API_INSTANCES)
    # The slot is a booking's last write, so its lock stops the request inside the transaction.
    with second_instance.stopped(), ThreadPoolExecutor() as executor, transaction.atomic():
        Slot.objects.select_for_update().get(start=slot_start)
        request = executor.submit(api_client.post, "/orders", booking_body)
        wait_until(is_slot_lock_awaited, "the booking to reach its slot")
        first_instance.kill()
    wait_until(lambda: api_client.get("/health").ok, "the second instance")

    repeated_response = api_client.post("/orders", booking_body)

    assert get_refusal(request.result()) == (503, "service_unavailable")
    assert repeated_response.status_code == 201
    assert api_client.get(repeated_response.json()["photos"][0]["url"]).status_code == 200


def test_one_instance_serves_every_booking_while_the_other_is_down(
    stack, seller, api_client, slot_start
):
    bodies = [build_booking_body(seller, slotStart=slot_start.isoformat()) for _ in range(4)]
    stack.processes["api-1"].kill()

    assert [api_client.post("/orders", body).status_code for body in bodies] == [201] * 4


def test_killed_workers_are_replaced(stack, api_client, order):
    for name in API_INSTANCES:
        for worker in psutil.Process(stack.processes[name].pid).children():
            worker.kill()

    assert api_client.get(f"/orders/{order.id}").status_code == 200
