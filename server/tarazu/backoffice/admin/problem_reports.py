from django.contrib import admin
from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils.text import Truncator
from unfold.decorators import display

from tarazu.backoffice.orders.problem_reports import ProblemReportView
from tarazu.common.admin import ReadOnlyModelAdmin
from tarazu.common.phones import format_phone
from tarazu.orders.models import ProblemReport


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("open", "Open"), ("resolved", "Resolved")]

    def queryset(
        self, request: HttpRequest, queryset: QuerySet[ProblemReport]
    ) -> QuerySet[ProblemReport]:
        if self.value() is None:
            return queryset
        return queryset.filter(resolved_at__isnull=self.value() == "open")


@admin.register(ProblemReport)
class ProblemReportAdmin(ReadOnlyModelAdmin):
    list_display = ("order", "get_status", "type", "get_notes", "get_phone", "created_at")
    list_filter = (StatusFilter, "type")
    list_select_related = ("order__user",)
    # Open reports come first, the oldest on top.
    ordering = (F("resolved_at").desc(nulls_first=True), "created_at")
    show_full_result_count = False
    sortable_by = ()

    def get_urls(self) -> list[URLPattern]:
        wrap_view = self.admin_site.admin_view
        report_view = ProblemReportView.as_view()
        return [
            path("", wrap_view(self.changelist_view), name="orders_problemreport_changelist"),
            path("<uuid:object_id>/", wrap_view(report_view), name="orders_problemreport_change"),
        ]

    @display(description="Status", label={"Open": "danger", "Resolved": "success"})
    def get_status(self, report: ProblemReport) -> str:
        return "Resolved" if report.resolved_at else "Open"

    @admin.display(description="Note")
    def get_notes(self, report: ProblemReport) -> str:
        return Truncator(report.notes).chars(60)

    @admin.display(description="Seller")
    def get_phone(self, report: ProblemReport) -> str:
        seller = report.order.user
        return format_phone(seller.phone) if seller and seller.phone else ""
