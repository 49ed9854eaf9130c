"""An order's page, and the base of the pages that act on it."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils.functional import cached_property

from tarazu.backoffice.orders.forms import ConfirmForm
from tarazu.backoffice.orders.selectors import find_next_pending_order, load_rows
from tarazu.backoffice.views import SitePageView
from tarazu.catalog.selectors import get_median_kg_rates
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.orders.models import OPEN_STATUSES, Order, OrderStatus
from tarazu.orders.services.operator_actions import StaleOrderError
from tarazu.orders.services.receipts import compute_estimate

REFUSAL_TEXTS = {
    ErrorCode.SLOT_FULL: "That slot is full. Choose another, or raise its capacity.",
    ErrorCode.SLOT_UNAVAILABLE: "That slot has ended. Choose a later one.",
}
DEFAULT_REFUSAL_TEXT = "Nothing was saved. Check the values and try again."


class OrderPageView(SitePageView):
    """Shows an order beside a panel, which each subclass's template fills."""

    permission_required = "orders.view_order"

    @cached_property
    def order(self) -> Order:
        return get_object_or_404(load_rows(Order.objects.all()), id=self.get_order_id())

    @cached_property
    def estimate_inr(self) -> Decimal | None:
        """The seller's estimate at today's rates, in whole rupees."""
        estimate_inr = compute_estimate(self.order.items.all(), get_median_kg_rates())
        return estimate_inr.quantize(Decimal(1), ROUND_HALF_UP) if estimate_inr else None

    @property
    def has_unweighed_items(self) -> bool:
        return any(item.est_weight_kg is None for item in self.order.items.all())

    @cached_property
    def next_pending_order(self) -> Order | None:
        return find_next_pending_order(self.order)

    def get_order_id(self) -> UUID:
        order_id: UUID = self.kwargs["object_id"]
        return order_id

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            title=self.order.reference,
            order=self.order,
            events=self.order.events.select_related("operator").reverse(),
            # Unfold builds the breadcrumbs from these two.
            opts=Order._meta,
            original=self.order,
            **kwargs,
        )


class OrderDetailView(OrderPageView):
    """Offers the actions of the order's status. For a pending order that is the Confirm form."""

    def get_template_names(self) -> list[str]:
        can_confirm = self.order.status == OrderStatus.PENDING and self.operator.has_perm(
            "orders.change_order"
        )
        return [f"backoffice/orders/{'confirm' if can_confirm else 'detail'}.html"]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = ConfirmForm(initial={"quoted_inr": self.estimate_inr})
        return super().get_context_data(form=form)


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
