from datetime import datetime

import pytest
from django.contrib.auth import authenticate
from django.core.management import call_command
from django.test import RequestFactory

from dev.seed.files import read_csv_rows, read_logins
from tarazu.catalog.models import RateItem
from tarazu.catalog.selectors import list_rate_history
from tarazu.orders.models import Order, OrderStatus

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("now", ["2027-01-10T00:00+05:30", "2027-01-10T23:58+05:30"])
def test_each_status_has_an_order_at_any_time_of_day(time_machine, now):
    time_machine.move_to(datetime.fromisoformat(now))

    call_command("seed")

    assert set(Order.objects.values_list("status", flat=True)) == set(OrderStatus.values)


def test_30_days_of_history_end_at_the_sample_rates():
    call_command("seed")

    histories = {item.name: list_rate_history(item) for item in RateItem.objects.all()}
    assert {name: (len(points), points[-1].rate_inr) for name, points in histories.items()} == {
        row["item"]: (30, int(row["rate"])) for row in read_csv_rows("rates.csv")
    }


def test_operator_login_is_in_the_operators_group():
    call_command("seed")

    logins = read_logins()
    operator = authenticate(
        RequestFactory().post("/"),
        username=logins["operatorUsername"],
        password=logins["operatorPassword"],
    )
    assert operator.groups.get().name == "Operators"


def test_second_run_restores_the_photos_of_an_emptied_store(bucket):
    call_command("seed")
    expected_objects = {(item.key, item.e_tag) for item in bucket.objects.all()}
    bucket.objects.delete()

    call_command("seed")

    assert {(item.key, item.e_tag) for item in bucket.objects.all()} == expected_objects != set()
