import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from tarazu.catalog import services
from tarazu.catalog.models import RateItem, Unit
from tarazu.catalog.serializers import CategorySerializer, RateItemSerializer
from tarazu.catalog.tests.factories import CategoryFactory, RateChangeFactory, RateItemFactory
from tarazu.catalog.tests.helpers import change_rate, create_png
from tarazu.common.tests.helpers import count_queries


def list_values(api_client, url, field):
    return [row[field] for row in api_client.get(url).json()]


class TestCategories:
    def test_category_has_the_documented_fields(self, api_client):
        category = CategoryFactory(name="Paper", name_hi="रद्दी", color="#2F6FDE", sort_order=3)

        [body] = api_client.get("/categories").json()

        assert body == {
            "id": str(category.id),
            "name": "Paper",
            "nameHi": "रद्दी",
            "color": "#2F6FDE",
            "iconUrl": None,
            "sortOrder": 3,
            "medianKgRateInr": None,
        }
        assert body.keys() == CategorySerializer().fields.keys()

    def test_active_categories_are_listed_in_sort_order(self, api_client):
        CategoryFactory(name="Appliances", sort_order=2)
        CategoryFactory(name="Paper", sort_order=1)
        CategoryFactory(is_active=False)

        assert list_values(api_client, "/categories", "name") == ["Paper", "Appliances"]

    @pytest.mark.parametrize(
        ("rates", "expected_median"), [([5, 8, 100], 8), ([12, 15], 13.5), (["0.01", "0.02"], 0.02)]
    )
    def test_median_kg_rate(self, api_client, rates, expected_median):
        category = CategoryFactory()
        for rate_inr in rates:
            RateItemFactory(category=category, rate_inr=rate_inr)

        assert list_values(api_client, "/categories", "medianKgRateInr") == [expected_median]

    @pytest.mark.parametrize("attributes", [{"unit": Unit.PIECE}, {"is_active": False}])
    def test_median_ignores_pieces_and_retired_items(self, api_client, attributes):
        RateItemFactory(**attributes)

        assert list_values(api_client, "/categories", "medianKgRateInr") == [None]

    def test_icon_is_public_and_cacheable(self, api_client, anonymous_client):
        services.replace_category_icon(category=CategoryFactory(), png_content=create_png())

        response = anonymous_client.get(list_values(api_client, "/categories", "iconUrl")[0])

        assert response.content == create_png()
        assert response["Cache-Control"].startswith("public")

    def test_new_icon_gets_a_new_url(self, api_client):
        category = CategoryFactory()
        services.replace_category_icon(category=category, png_content=create_png())
        old_urls = list_values(api_client, "/categories", "iconUrl")

        services.replace_category_icon(category=category, png_content=create_png())

        assert list_values(api_client, "/categories", "iconUrl") != old_urls


class TestRates:
    def test_rate_has_the_documented_fields(self, api_client, time_machine):
        time_machine.move_to(datetime.fromisoformat("2027-01-10T06:00Z"), tick=False)
        item = RateItemFactory(name="Iron", name_hi="लोहा", search_terms="loha", rate_inr=24)
        change_rate(item, "25.50")

        [body] = api_client.get("/rates").json()

        assert body.keys() == RateItemSerializer().fields.keys()
        assert datetime.fromisoformat(body.pop("updatedAt")) == timezone.now()
        assert datetime.fromisoformat(body.pop("rateChangedAt")) == timezone.now()
        assert body == {
            "id": str(item.id),
            "categoryId": str(item.category_id),
            "name": "Iron",
            "nameHi": "लोहा",
            "searchTerms": "loha",
            "unit": "kg",
            "rateInr": 25.5,
            "previousRateInr": 24,
        }

    def test_category_filter(self, api_client):
        item, _ = RateItemFactory.create_batch(2)

        assert list_values(api_client, f"/rates?categoryId={item.category_id}", "id") == [
            str(item.id)
        ]

    def test_malformed_category_id_is_refused(self, api_client):
        response = api_client.get("/rates?categoryId=paper")

        assert (response.status_code, list(response.json()["fields"])) == (422, ["categoryId"])

    @pytest.mark.parametrize("attributes", [{"is_active": False}, {"category__is_active": False}])
    def test_retired_rate_is_not_listed(self, api_client, attributes):
        RateItemFactory(**attributes)

        assert api_client.get("/rates").json() == []


class TestCaching:
    @pytest.mark.parametrize("url", ["/rates", "/categories"])
    def test_query_count_is_the_same_for_1_and_50_rows(self, api_client, url):
        RateItemFactory()
        expected_query_count = count_queries(api_client, url)

        RateItemFactory.create_batch(49)

        assert count_queries(api_client, url) == expected_query_count

    @pytest.mark.parametrize("url", ["/rates", "/categories"])
    def test_repeated_request_takes_one_query(self, api_client, url):
        RateItemFactory()
        api_client.get(url)

        assert count_queries(api_client, url) == 1

    @pytest.mark.parametrize("etag_prefix", ["", "W/"])
    def test_unchanged_rates_answer_304(self, api_client, etag_prefix):
        RateItemFactory()
        etag = etag_prefix + api_client.get("/rates")["ETag"]

        assert api_client.get("/rates", headers={"If-None-Match": etag}).status_code == 304

    @pytest.mark.parametrize(
        "edit_catalog",
        [
            lambda items: change_rate(items.get(), 99),
            lambda items: services.mark_rates_checked(items=items),
            lambda items: services.set_rate_items_active(items=items, is_active=False),
            lambda items: items.delete(),
            lambda items: RateItemFactory(),
        ],
        ids=["new rate", "checked", "retired", "deleted", "new item"],
    )
    def test_edit_replaces_the_cached_body(self, api_client, edit_catalog):
        RateItemFactory()
        etag = api_client.get("/rates")["ETag"]

        edit_catalog(RateItem.objects.all())

        assert api_client.get("/rates", headers={"If-None-Match": etag}).status_code == 200

    def test_cached_body_still_needs_a_token(self, api_client, anonymous_client):
        api_client.get("/rates")

        assert anonymous_client.get("/rates").status_code == 401


class TestHistory:
    @pytest.fixture(autouse=True)
    def freeze_clock(self, time_machine):
        time_machine.move_to(datetime.fromisoformat("2027-01-10T12:00+05:30"), tick=False)

    def record_rate(self, item, rate_inr, days_ago, **attributes):
        changed_at = timezone.now() - timedelta(days=days_ago)
        RateChangeFactory(item=item, rate_inr=rate_inr, changed_at=changed_at, **attributes)

    def test_older_rate_is_carried_into_the_30_days(self, api_client):
        item = RateItemFactory()
        self.record_rate(item, 10, days_ago=90)
        self.record_rate(item, 12, days_ago=45)
        self.record_rate(item, 14, days_ago=1)

        assert (
            list_values(api_client, f"/rates/{item.id}/history", "rateInr") == [12] * 28 + [14] * 2
        )

    def test_history_starts_on_the_indian_date_of_the_first_rate(self, api_client):
        change = RateChangeFactory(changed_at=datetime.fromisoformat("2027-01-09T19:00Z"))

        body = api_client.get(f"/rates/{change.item_id}/history").json()

        assert body == [{"date": "2027-01-10", "rateInr": 14}]

    def test_last_change_of_a_day_wins(self, api_client):
        item = RateItemFactory()
        self.record_rate(item, 140, days_ago=0.1)
        self.record_rate(item, 14, days_ago=0)

        assert list_values(api_client, f"/rates/{item.id}/history", "rateInr") == [14]

    def test_days_in_another_unit_are_left_out(self, api_client):
        item = RateItemFactory(unit=Unit.PIECE)
        self.record_rate(item, 35, days_ago=5, unit=Unit.KG)
        self.record_rate(item, 150, days_ago=0)

        assert list_values(api_client, f"/rates/{item.id}/history", "rateInr") == [150]

    def test_unknown_item_is_not_found(self, api_client):
        assert api_client.get(f"/rates/{uuid.uuid4()}/history").json()["code"] == "not_found"

    def test_query_count_is_the_same_for_1_and_50_changes(self, api_client):
        item = RateChangeFactory().item
        expected_query_count = count_queries(api_client, f"/rates/{item.id}/history")

        RateChangeFactory.create_batch(49, item=item)

        assert count_queries(api_client, f"/rates/{item.id}/history") == expected_query_count
