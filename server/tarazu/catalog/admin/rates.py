from typing import Any, cast

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from import_export.formats.base_formats import XLSX
from unfold.decorators import action

from tarazu.accounts.models import User
from tarazu.catalog import services
from tarazu.catalog.admin.rate_changes import create_history_table
from tarazu.catalog.admin.rate_import import RateImportConfirmView, RateImportView
from tarazu.catalog.admin.spread_warnings import SpreadWarningAdmin
from tarazu.catalog.models import RateItem, RateItemQuerySet
from tarazu.catalog.rate_files.services import export_rates_as_csv, export_rates_as_xlsx
from tarazu.catalog.selectors import get_outdated_rate_cutoff, list_outdated_rate_items

RATE_FIELDS = frozenset({"rate_inr", "unit"})


class FreshnessFilter(admin.SimpleListFilter):
    title = "last update"
    parameter_name = "freshness"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("outdated", "Not updated for 7 days")]

    def queryset(
        self, request: HttpRequest, queryset: models.QuerySet[RateItem]
    ) -> models.QuerySet[RateItem]:
        return queryset & list_outdated_rate_items() if self.value() == "outdated" else queryset


@admin.register(RateItem)
class RateItemAdmin(SpreadWarningAdmin):
    fields = ("category", "name", "name_hi", "search_terms", "unit", "rate_inr", "is_active")
    list_display = ("name", "category", "rate_inr", "unit", "render_updated_on", "is_active")
    list_editable = ("rate_inr",)
    list_filter = (FreshnessFilter, "category", "unit", "is_active")
    list_select_related = ("category",)
    list_per_page = 50
    search_fields = ("name", "name_hi", "search_terms", "category__name")
    change_form_after_template = "catalog/recent_changes.html"
    actions = ("mark_as_checked", "retire_items", "restore_items")
    actions_list = (
        "open_import",
        {"title": "Export", "icon": "download", "items": ["export_xlsx", "export_csv"]},
    )
    actions_submit_line = ("save_and_mark_as_checked",)

    def get_urls(self) -> list[URLPattern]:
        wrap_view = self.admin_site.admin_view
        return [
            path(
                "import/",
                wrap_view(RateImportView.as_view(model_admin=self)),
                name="catalog_rateitem_import",
            ),
            path(
                "import/<uuid:file_id>/",
                wrap_view(RateImportConfirmView.as_view()),
                name="catalog_rateitem_import_confirm",
            ),
            *super().get_urls(),
        ]

    def formfield_for_dbfield(
        self, db_field: "models.Field[Any, Any]", request: HttpRequest, **kwargs: object
    ) -> forms.Field | None:
        # The form then knows which values the page showed, and `save_model` can tell an edit from
        # a page that was opened before a colleague changed them.
        field: forms.Field | None = super().formfield_for_dbfield(
            db_field, request, show_hidden_initial=db_field.name in RATE_FIELDS, **kwargs
        )
        return field

    def save_model(
        self, request: HttpRequest, obj: RateItem, form: forms.ModelForm[RateItem], change: bool
    ) -> None:
        if change and RATE_FIELDS.isdisjoint(form.changed_data):
            obj.refresh_from_db(fields=list(RATE_FIELDS))
        services.save_rate_items(items=[obj], author=cast(User, request.user), is_checked=False)
        # Unfold runs `actions_submit_line` from here.
        super().save_model(request, obj, form, change)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: object, **kwargs: object
    ) -> HttpResponse:
        if item := context["original"]:
            context["recent_changes"] = create_history_table(item)
        response: HttpResponse = super().render_change_form(request, context, *args, **kwargs)
        return response

    @admin.display(description="Updated on", ordering="updated_at")
    def render_updated_on(self, item: RateItem) -> str:
        day = date_format(timezone.localdate(item.updated_at))
        is_published = item.is_active and item.category.is_active
        if is_published and item.updated_at <= get_outdated_rate_cutoff():
            label = {"text": "Outdated", "variant": "warning"}
            return format_html("{} {}", day, render_to_string("unfold/helpers/label.html", label))
        return day

    @action(description="Mark as checked", permissions=["change"])
    def mark_as_checked(self, request: HttpRequest, items: RateItemQuerySet) -> None:
        item_count = services.mark_rates_checked(items=items)
        self.message_user(request, f"Marked as checked today: {format_item_count(item_count)}.")

    @action(description="Save and mark as checked", permissions=["change"])
    def save_and_mark_as_checked(self, request: HttpRequest, item: RateItem) -> None:
        services.mark_rates_checked(items=RateItem.objects.filter(id=item.id))

    @action(description="Retire (hide from sellers)", permissions=["change"])
    def retire_items(self, request: HttpRequest, items: RateItemQuerySet) -> None:
        item_count = services.set_rate_items_active(items=items, is_active=False)
        self.message_user(request, f"Retired {format_item_count(item_count)}.")

    @action(description="Restore (show to sellers)", permissions=["change"])
    def restore_items(self, request: HttpRequest, items: RateItemQuerySet) -> None:
        item_count = services.set_rate_items_active(items=items, is_active=True)
        self.message_user(request, f"Restored {format_item_count(item_count)}.")

    @action(description="Import", icon="upload", url_path="open-import", permissions=["change"])
    def open_import(self, request: HttpRequest) -> HttpResponse:
        return redirect("admin:catalog_rateitem_import")

    @action(description="Excel (XLSX)", url_path="export-xlsx", permissions=["view"])
    def export_xlsx(self, request: HttpRequest) -> HttpResponse:
        return create_download(export_rates_as_xlsx(), "xlsx", XLSX.CONTENT_TYPE)

    @action(description="CSV", url_path="export-csv", permissions=["view"])
    def export_csv(self, request: HttpRequest) -> HttpResponse:
        return create_download(export_rates_as_csv(), "csv", "text/csv; charset=utf-8")


def format_item_count(item_count: int) -> str:
    return f"{item_count} item{pluralize(item_count)}"


def create_download(content: bytes, extension: str, content_type: str) -> HttpResponse:
    file_name = f"tarazu-rates-{timezone.localdate()}.{extension}"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return HttpResponse(content, content_type=content_type, headers=headers)
