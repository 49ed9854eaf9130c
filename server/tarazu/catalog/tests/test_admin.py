import io
from datetime import timedelta
from functools import partial

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from django.urls import reverse
from django.utils import timezone
from PIL import Image

from tarazu.areas.tests.helpers import create_staff_client
from tarazu.catalog.models import CategoryIcon, PendingRateFile, RateChange, RateItem
from tarazu.catalog.tests.factories import CategoryFactory, RateChangeFactory, RateItemFactory
from tarazu.catalog.tests.helpers import change_rate, create_png
from tarazu.common.tests.helpers import count_queries, run_in_parallel

pytestmark = pytest.mark.django_db

CATEGORIES_URL = "/admin/catalog/category/"
RATES_URL = "/admin/catalog/rateitem/"
HISTORY_URL = "/admin/catalog/ratechange/"
IMPORT_URL = f"{RATES_URL}import/"


@pytest.mark.parametrize("url", [CATEGORIES_URL, RATES_URL, HISTORY_URL])
def test_query_count_is_the_same_for_1_and_50_rows(staff_client, url):
    RateChangeFactory(author=staff_client.user)
    expected_query_count = count_queries(staff_client, url)

    RateChangeFactory.create_batch(49, author=staff_client.user)

    assert count_queries(staff_client, url) == expected_query_count


@pytest.mark.parametrize("url", [CATEGORIES_URL, RATES_URL])
def test_list_warns_of_a_wide_rate_spread(staff_client, url):
    category = RateItemFactory(category__name="Metals", rate_inr=25).category
    RateItemFactory(category=category, rate_inr=425)

    assert "Rates in “Metals” run from ₹25 to ₹425 per kg" in staff_client.get(url).text


@pytest.mark.parametrize("url", [f"{CATEGORIES_URL}add/", f"{RATES_URL}add/", IMPORT_URL])
def test_empty_form_opens(staff_client, url):
    assert staff_client.get(url).status_code == 200


def test_history_entry_cannot_be_edited(staff_client):
    url = f"{HISTORY_URL}{RateChangeFactory().id}/change/"

    assert (staff_client.get(url).status_code, staff_client.post(url).status_code) == (200, 403)


class TestCategories:
    def add_category(self, client, icon_content):
        icon = SimpleUploadedFile("icon.png", icon_content)
        form_data = {"name": "Glass", "color": "#0E8A8A", "sort_order": 1, "new_icon": icon}
        return client.post(f"{CATEGORIES_URL}add/", form_data)

    def test_icon_is_stored_as_a_small_square(self, staff_client):
        self.add_category(staff_client, create_png(size=(800, 400)))

        assert Image.open(io.BytesIO(CategoryIcon.objects.get().content)).size == (128, 128)

    @pytest.mark.parametrize(
        "content",
        [b"<svg/>", create_png()[:60], create_png(size=(2001, 10))],
        ids=["not a PNG", "truncated", "too large"],
    )
    def test_unusable_icon_is_refused(self, staff_client, content):
        response = self.add_category(staff_client, content)

        assert list(response.context["adminform"].errors) == ["new_icon"]

    def test_name_stays_text(self, staff_client):
        CategoryFactory(name="<script>x</script>")

        assert "&lt;script&gt;x" in staff_client.get(CATEGORIES_URL).text


class TestRates:
    def submit_form(self, client, item, **changes):
        """Submit the item's form as a page that shows `item` would, with `changes` typed in."""
        form_data = {
            "category": item.category_id,
            "name": item.name,
            "unit": item.unit,
            "initial-unit": item.unit,
            "rate_inr": item.rate_inr,
            "initial-rate_inr": item.rate_inr,
            "is_active": "on",
        }
        return client.post(f"{RATES_URL}{item.id}/change/", {**form_data, **changes})

    def run_action(self, client, item, action):
        client.post(RATES_URL, {"action": action, "_selected_action": item.id})

    def test_edit_is_recorded_with_its_author(self, staff_client):
        self.submit_form(staff_client, RateItemFactory(), rate_inr="15")

        assert RateChange.objects.values_list("rate_inr", "author").get() == (
            15,
            staff_client.user.id,
        )

    def test_rate_is_edited_from_the_list(self, staff_client):
        item = RateItemFactory(rate_inr=14)
        formset = {"form-TOTAL_FORMS": 1, "form-INITIAL_FORMS": 1, "form-0-id": item.id}

        staff_client.post(
            RATES_URL,
            {**formset, "form-0-rate_inr": 16, "initial-form-0-rate_inr": 14, "_save": ""},
        )

        assert RateChange.objects.get().rate_inr == 16

    def test_older_page_does_not_revert_a_newer_rate(self, staff_client):
        displayed_item = RateItemFactory(rate_inr=14)
        change_rate(RateItem.objects.get(), 20)

        self.submit_form(staff_client, displayed_item, name="Renamed")

        assert RateItem.objects.values_list("name", "rate_inr").get() == ("Renamed", 20)

    def test_older_page_does_not_revert_a_newer_unit(self, staff_client):
        displayed_item = RateItemFactory(unit="kg", rate_inr=14)
        RateItem.objects.update(unit="piece", rate_inr=300)

        self.submit_form(staff_client, displayed_item, name="Renamed")

        assert RateItem.objects.values_list("unit", "rate_inr").get() == ("piece", 300)

    @pytest.mark.parametrize("field_name", ["rate_inr", "unit"])
    def test_form_carries_the_value_that_it_shows(self, staff_client, field_name):
        page = staff_client.get(f"{RATES_URL}{RateItemFactory().id}/change/").text

        assert f'name="initial-{field_name}"' in page

    def test_unit_is_edited(self, staff_client):
        self.submit_form(staff_client, RateItemFactory(unit="kg"), unit="piece")

        assert RateItem.objects.get().unit == "piece"

    def test_duplicate_name_in_a_category_is_refused(self, staff_client):
        books = RateItemFactory(name="Books")

        response = self.submit_form(
            staff_client, RateItemFactory(category=books.category), name="books"
        )

        assert "This category already has an item with this name." in response.text

    def test_form_shows_the_history(self, staff_client):
        change = RateChangeFactory(rate_inr="13.50", author=staff_client.user)

        assert "₹13.50 / kg" in staff_client.get(f"{RATES_URL}{change.item_id}/change/").text

    def test_save_and_mark_as_checked(self, staff_client):
        item = RateItemFactory(updated_at=timezone.now() - timedelta(days=9))

        self.submit_form(staff_client, item, catalog_rateitem_save_and_mark_as_checked="")

        assert RateItem.objects.get().updated_at > item.updated_at

    def test_added_item_starts_its_history(self, staff_client):
        form_data = {"category": CategoryFactory().id, "name": "Tin", "unit": "kg", "rate_inr": 18}

        staff_client.post(f"{RATES_URL}add/", form_data)

        assert RateChange.objects.values_list("item__name", "rate_inr").get() == ("Tin", 18)

    def test_mark_as_checked(self, staff_client):
        item = RateItemFactory(updated_at=timezone.now() - timedelta(days=9))

        self.run_action(staff_client, item, "mark_as_checked")

        assert RateItem.objects.get().updated_at > item.updated_at

    @pytest.mark.parametrize(
        ("action", "is_active"), [("retire_items", False), ("restore_items", True)]
    )
    def test_retire_and_restore(self, staff_client, action, is_active):
        self.run_action(staff_client, RateItemFactory(is_active=not is_active), action)

        assert RateItem.objects.get().is_active == is_active

    def test_outdated_filter(self, staff_client):
        outdated_item = RateItemFactory(updated_at=timezone.now() - timedelta(days=9))
        RateItemFactory()

        response = staff_client.get(RATES_URL, {"freshness": "outdated"})

        assert list(response.context["cl"].result_list) == [outdated_item]

    @pytest.mark.parametrize("is_category_active", [True, False])
    def test_only_a_published_rate_is_labelled_as_outdated(self, staff_client, is_category_active):
        RateItemFactory(
            category__is_active=is_category_active, updated_at=timezone.now() - timedelta(days=9)
        )

        assert ("Outdated" in staff_client.get(RATES_URL).text) == is_category_active

    def test_export_is_a_download(self, staff_client):
        RateItemFactory(category__name="Paper", name="Books", rate_inr=12)

        response = staff_client.get(f"{RATES_URL}export-csv/")

        assert response.content.decode("utf-8-sig").splitlines() == [
            "category,item,unit,rate,item_hi,search_terms",
            "Paper,Books,kg,12.00,,",
        ]


class TestImport:
    @pytest.fixture(autouse=True)
    def create_item(self):
        RateItemFactory(category__name="Paper", name="Books", rate_inr=10)

    def upload_rate(self, client, rate):
        content = f"category,item,unit,rate\nPaper,Books,kg,{rate}".encode()
        return client.post(IMPORT_URL, {"rate_file": SimpleUploadedFile("rates.csv", content)})

    def confirm_preview(self, client, preview):
        file_id = preview.context["pending_file"].id
        url = reverse("admin:catalog_rateitem_import_confirm", args=[file_id])
        return client.post(url, follow=True)

    def test_preview_saves_no_rate(self, staff_client):
        self.upload_rate(staff_client, 12)

        assert RateItem.objects.get().rate_inr == 10

    def test_preview_highlights_a_large_change(self, staff_client):
        assert 'class="large-change"' in self.upload_rate(staff_client, 100).text

    def test_confirmation_applies_the_file_as_the_operator(self, staff_client):
        self.confirm_preview(staff_client, self.upload_rate(staff_client, 12))

        assert RateChange.objects.values_list("rate_inr", "author").get() == (
            12,
            staff_client.user.id,
        )

    def test_applied_file_is_not_kept(self, staff_client):
        self.confirm_preview(staff_client, self.upload_rate(staff_client, 12))

        assert not PendingRateFile.objects.exists()

    def test_older_preview_cannot_apply_a_newer_file(self, staff_client):
        older_preview = self.upload_rate(staff_client, 12)
        self.upload_rate(staff_client, 99)

        response = self.confirm_preview(staff_client, older_preview)

        assert "replaced by a newer one" in response.text
        assert RateItem.objects.get().rate_inr == 10

    def test_opening_the_confirmation_url_leads_to_the_upload_form(self, staff_client):
        file_id = self.upload_rate(staff_client, 12).context["pending_file"].id

        assert staff_client.get(f"{IMPORT_URL}{file_id}/")["Location"] == IMPORT_URL

    @pytest.mark.django_db(transaction=True)
    def test_parallel_uploads_leave_one_pending_file(self, staff_client):
        clients = [Client() for _ in range(6)]
        for client in clients:
            client.cookies.update(staff_client.cookies)

        run_in_parallel(partial(self.upload_rate, client, 12) for client in clients)

        assert PendingRateFile.objects.count() == 1

    def test_bad_row_is_shown_as_text(self, staff_client):
        assert "Row 2: The rate “&lt;b&gt;”" in self.upload_rate(staff_client, "<b>").text

    def test_viewer_cannot_import(self):
        client = create_staff_client(codename="view_rateitem")

        assert self.upload_rate(client, 12).status_code == 403
