"""The base of the pages that act on an order."""

from typing import Any

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from tarazu.backoffice.orders.detail import OrderPageView
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.orders.models import OPEN_STATUSES, OrderStatus
from tarazu.orders.services.operator_actions import StaleOrderError

REFUSAL_TEXTS = {
    ErrorCode.SLOT_FULL: "That slot is full. Choose another, or raise its capacity.",
    ErrorCode.SLOT_UNAVAILABLE: "That slot has ended. Choose a later one.",
}
DEFAULT_REFUSAL_TEXT = "Nothing was saved. Check the values and try again."


class OrderActionView(OrderPageView):
    """A form that calls one service. It is refused if the order changed after it was shown."""

    permission_required = "orders.change_order"
    allowed_statuses: tuple[OrderStatus, ...] = OPEN_STATUSES
    form_class: type[forms.Form] = forms.Form

    def create_form(self) -> forms.Form:
        return self.form_class(self.request.POST or None, initial=self.get_initial())

    def get_initial(self) -> dict[str, Any]:
        return {}

    def run_action(self, form: Any) -> HttpResponse:
        """Call the service with the valid `form`."""
        raise NotImplementedError

    def get_service_arguments(self) -> dict[str, Any]:
        return {
            "operator": self.operator,
            "order_id": self.order.id,
            "expected_version": self.order.version,
        }

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if self.order.status not in self.allowed_statuses:
            return self.refuse_status()
        return self.render_form(self.create_form())

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.POST.get("version") != str(self.order.version):
            return self.refuse_stale_page()
        if self.order.status not in self.allowed_statuses:
            return self.refuse_status()
        form = self.create_form()
        if form.is_valid():
            try:
                return self.run_action(form)
            except StaleOrderError:
                # The cached order is the outdated one.
                del self.order
                return self.refuse_stale_page()
            except ServiceError as error:
                form.add_error(None, REFUSAL_TEXTS.get(error.code, DEFAULT_REFUSAL_TEXT))
        return self.render_form(form)

    def render_form(self, form: forms.Form, **context: Any) -> HttpResponse:
        return self.render_to_response(self.get_context_data(form=form, **context))

    def refuse_status(self) -> HttpResponse:
        messages.warning(
            self.request, f"{self.order} is {self.order.status}, so that is not possible."
        )
        return self.redirect_to_order()

    def refuse_stale_page(self) -> HttpResponse:
        """Say what changed. While the action is still possible, keep what the operator typed."""
        event = self.order.events.last()
        change = f" ({event.get_type_display().lower()} by the {event.actor})" if event else ""
        messages.error(
            self.request,
            f"Nothing was saved: {self.order} changed after you opened the page{change}. "
            "This is the order as it is now.",
        )
        if self.order.status in self.allowed_statuses:
            return self.render_form(self.create_form())
        return self.redirect_to_order()

    def redirect_to_order(self) -> HttpResponse:
        return redirect("admin:orders_order_change", self.order.id)

    def report_success(self, text: str) -> HttpResponse:
        messages.success(self.request, text)
        return self.redirect_to_order()
