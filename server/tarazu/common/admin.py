from typing import Any

from django.contrib import admin
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin

from tarazu.common.phones import format_phone, normalize_phone


class ReadOnlyModelAdmin(ModelAdmin):
    """Shows rows that only service functions may write."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


class PhoneRecordAdmin(ReadOnlyModelAdmin):
    """For a model with an indexed `phone`, which is searched as people type it."""

    search_fields = ("phone",)
    search_help_text = "Full phone number"

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        if search_term.strip():
            queryset = queryset.filter(phone=normalize_phone(search_term) or "")
        return queryset, False

    @admin.display(description="Phone")
    def get_phone(self, record: Any) -> str:
        return format_phone(record.phone)
