from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone

from tarazu.accounts.tests.factories import StaffFactory
from tarazu.catalog import selectors, services
from tarazu.catalog.models import RateChange, RateItem, Unit
from tarazu.catalog.tests.factories import RateItemFactory
from tarazu.catalog.tests.helpers import change_rate
from tarazu.common.tests.helpers import run_in_parallel

pytestmark = pytest.mark.django_db


@pytest.fixture
def now(clock):
    return timezone.now()


def test_new_rate_is_recorded_with_its_time_and_author(now):
    author = StaffFactory()

    change_rate(RateItemFactory(rate_inr=14), 15, author)

    change = RateChange.objects.get()
    assert (change.previous_rate_inr, change.rate_inr) == (14, 15)
    assert (change.changed_at, change.author) == (now, author)


def test_renaming_an_item_keeps_its_updated_on_date(now):
    item = RateItemFactory(updated_at=now - timedelta(days=3))
    item.name = "Newspaper"

    services.save_rate_items(items=[item], author=None, is_checked=False)

    assert RateItem.objects.get().updated_at == now - timedelta(days=3)


def test_rate_in_a_new_unit_has_no_previous_rate():
    item = RateItemFactory(unit=Unit.KG)
    item.unit = Unit.PIECE

    change_rate(item, 150)

    assert RateItem.objects.values_list("previous_rate_inr", "rate_changed_at").get() == (
        None,
        None,
    )


def test_marking_as_checked_refreshes_the_date_without_history(now):
    RateItemFactory(updated_at=now - timedelta(days=9))

    services.mark_rates_checked(items=RateItem.objects.all())

    assert RateItem.objects.get().updated_at == now
    assert not RateChange.objects.exists()


def test_rate_is_outdated_after_seven_days(now):
    outdated_item = RateItemFactory(updated_at=now - timedelta(days=7))
    RateItemFactory(updated_at=now - timedelta(days=7) + timedelta(seconds=1))

    assert list(selectors.list_outdated_rate_items()) == [outdated_item]


@pytest.mark.parametrize(
    ("attributes", "expected_warning_count"),
    [
        ({"rate_inr": "40.00"}, 0),
        ({"rate_inr": "40.01"}, 1),
        ({"rate_inr": 500, "unit": Unit.PIECE}, 0),
        ({"rate_inr": 500, "is_active": False}, 0),
    ],
)
def test_spread_warning_needs_kg_rates_over_four_times_apart(attributes, expected_warning_count):
    category = RateItemFactory(rate_inr=10).category
    RateItemFactory(category=category, **attributes)

    assert len(selectors.describe_wide_rate_spreads()) == expected_warning_count


def test_transaction_of_many_edits_publishes_one_event(django_capture_on_commit_callbacks):
    items = RateItemFactory.create_batch(3)

    with (
        patch("tarazu.catalog.revisions.publish_rates_changed") as publish_rates_changed,
        django_capture_on_commit_callbacks(execute=True),
    ):
        for item in items:
            change_rate(item, 20)

    publish_rates_changed.assert_called_once_with()


@pytest.mark.django_db(transaction=True)
def test_parallel_edits_leave_an_unbroken_history():
    RateItemFactory(rate_inr=10)
    edits = [partial(change_rate, RateItem.objects.get(), rate_inr) for rate_inr in range(11, 16)]

    run_in_parallel(edits)

    old_rates, new_rates = zip(
        *RateChange.objects.order_by("id").values_list("previous_rate_inr", "rate_inr"), strict=True
    )
    assert (*old_rates, RateItem.objects.get().rate_inr) == (10, *new_rates)
