from typing import Any
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils.functional import cached_property

from tarazu.backoffice.orders.detail import OrderPageView
from tarazu.backoffice.orders.forms import ResolutionForm
from tarazu.orders.models import ProblemReport
from tarazu.orders.services.operator_actions import StaleOrderError, resolve_problem_report


class ProblemReportView(OrderPageView):
    """Shows a report beside its order, and resolves it."""

    permission_required = "orders.view_problemreport"
    template_name = "backoffice/orders/problem_report.html"

    @cached_property
    def report(self) -> ProblemReport:
        return get_object_or_404(ProblemReport, id=self.kwargs["object_id"])

    def get_order_id(self) -> UUID:
        return self.report.order_id

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = ResolutionForm(self.request.POST or None)
        return super().get_context_data(report=self.report, form=form) | {"original": self.report}

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if not self.operator.has_perm("orders.change_problemreport"):
            raise PermissionDenied
        form = ResolutionForm(request.POST)
        if not form.is_valid():
            return self.render_to_response(self.get_context_data())
        try:
            resolve_problem_report(
                operator=self.operator, report_id=self.report.id, **form.cleaned_data
            )
        except StaleOrderError:
            messages.error(request, "Nothing was saved: this report is already resolved.")
            return redirect(request.path)
        messages.success(request, f"Resolved the report on {self.order}.")
        return redirect("admin:orders_problemreport_changelist")
