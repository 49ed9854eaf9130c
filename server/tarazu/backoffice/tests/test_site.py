import pytest
from django.contrib import admin
from django.urls import reverse
from django.utils import timezone

from tarazu.accounts.tests.factories import SellerFactory, StaffFactory
from tarazu.areas.tests.factories import AreaFactory
from tarazu.backoffice.tests.helpers import QUEUE_URL
from tarazu.catalog.tests.factories import RateChangeFactory
from tarazu.common.tests.helpers import count_queries
from tarazu.notifications.tests.factories import SmsMessageFactory
from tarazu.orders.tests import factories
from tarazu.slots.tests.factories import get_slot_start

REGISTERED_MODELS = list(admin.site._registry)
LIST_URLS = [
    reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")
    for model in REGISTERED_MODELS
]


def add_rows_to_every_list():
    collector = factories.CollectorFactory()
    for order in (
        factories.OrderFactory(),
        factories.OrderFactory(confirmed=True, collector=collector, slot_start=get_slot_start(0)),
        factories.ProblemReportFactory().order,
    ):
        factories.OrderItemFactory(order=order)
        factories.OrderPhotoFactory(order=order)
    RateChangeFactory(author=StaffFactory())
    SellerFactory(area=AreaFactory(), deletion_requested_at=timezone.now())
    SmsMessageFactory()


def list_sidebar_items(client, url="/admin/"):
    sections = client.get(url).context["sidebar_navigation"]
    return [item for section in sections for item in section["items"]]


def test_query_count_test_fills_every_registered_list(db):
    add_rows_to_every_list()

    assert [model for model in REGISTERED_MODELS if not model.objects.exists()] == []


@pytest.mark.parametrize(
    "url", [*LIST_URLS, "/admin/", f"{QUEUE_URL}?status=all", f"{QUEUE_URL}pickup-sheet/"]
)
def test_query_count_is_constant(superuser_client, url):
    add_rows_to_every_list()
    expected_count = count_queries(superuser_client, url)

    for _ in range(3):
        add_rows_to_every_list()

    assert count_queries(superuser_client, url) == expected_count


def test_sidebar_links_to_every_registered_list(superuser_client):
    assert {item["link"] for item in list_sidebar_items(superuser_client)} >= set(LIST_URLS)


def test_operator_can_open_every_link_in_their_sidebar(operator_client):
    urls = [item["link"] for item in list_sidebar_items(operator_client)]

    assert {operator_client.get(url).status_code for url in urls} == {200}


def test_sidebar_highlights_only_the_current_page(operator_client):
    items = list_sidebar_items(operator_client, f"{QUEUE_URL}pickup-sheet/")

    assert [item["title"] for item in items if item["active"]] == ["Pickup sheet"]
