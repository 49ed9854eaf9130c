from typing import Any

from django.http import HttpRequest, HttpResponse

from tarazu.areas.admin import RetirableModelAdmin
from tarazu.catalog.selectors import describe_wide_rate_spreads


class SpreadWarningAdmin(RetirableModelAdmin):
    """Shows above the list which categories have kg rates that are too far apart."""

    list_before_template = "catalog/spread_warnings.html"

    class Media:
        css = {"all": ("catalog/catalog.css",)}

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        context = {**(extra_context or {}), "spread_warnings": describe_wide_rate_spreads()}
        response: HttpResponse = super().changelist_view(request, context)
        return response
