"""One view for each of the operator's actions on an open order, except completion."""

from datetime import timedelta
from itertools import groupby
from typing import Any

from django import forms
from django.contrib import messages
from django.http import HttpResponse
from django.shortcuts import redirect
from django.utils import timezone

from tarazu.backoffice.formatting import format_quantity, format_slot
from tarazu.backoffice.orders.action_base import OrderActionView
from tarazu.backoffice.orders.forms import (
    CancelForm,
    CollectorForm,
    ConfirmForm,
    DayForm,
    QuoteForm,
    RescheduleForm,
)
from tarazu.common.money import format_inr
from tarazu.orders.models import OrderStatus
from tarazu.orders.services import operator_actions
from tarazu.slots.schedule import SLOT_DURATION, get_today
from tarazu.slots.services import list_slots


class ConfirmView(OrderActionView):
    allowed_statuses = (OrderStatus.PENDING,)
    form_class = ConfirmForm
    template_name = "backoffice/orders/confirm.html"

    def get_initial(self) -> dict[str, Any]:
        return {"quoted_inr": self.estimate_inr}

    def run_action(self, form: ConfirmForm) -> HttpResponse:
        operator_actions.confirm_order(**self.get_service_arguments(), **form.cleaned_data)
        text = f"Confirmed {self.order} at {format_inr(form.cleaned_data['quoted_inr'])}."
        if self.next_pending_order is None:
            messages.success(self.request, f"{text} That was the last order to confirm.")
            return redirect("admin:orders_order_changelist")
        messages.success(self.request, f"{text} Here is the next order to confirm.")
        return redirect("admin:orders_order_change", self.next_pending_order.id)


class ReviseQuoteView(OrderActionView):
    allowed_statuses = (OrderStatus.CONFIRMED,)
    form_class = QuoteForm
    template_name = "backoffice/orders/revise_quote.html"

    def get_initial(self) -> dict[str, Any]:
        quoted_inr = self.order.quoted_inr
        return {"quoted_inr": quoted_inr and format_quantity(quoted_inr)}

    def run_action(self, form: QuoteForm) -> HttpResponse:
        operator_actions.revise_quote(**self.get_service_arguments(), **form.cleaned_data)
        return self.report_success(f"The quote is {format_inr(form.cleaned_data['quoted_inr'])}.")


class AssignCollectorView(OrderActionView):
    allowed_statuses = (OrderStatus.CONFIRMED,)
    template_name = "backoffice/orders/assign_collector.html"

    def create_form(self) -> CollectorForm:
        initial = {"collector": self.order.collector}
        return CollectorForm(self.request.POST or None, initial=initial, order=self.order)

    def run_action(self, form: CollectorForm) -> HttpResponse:
        order = operator_actions.assign_collector(
            **self.get_service_arguments(), **form.cleaned_data
        )
        return self.report_success(f"{order.collector or 'Nobody'} is assigned to {order}.")


class CancelView(OrderActionView):
    form_class = CancelForm
    template_name = "backoffice/orders/cancel.html"

    def run_action(self, form: CancelForm) -> HttpResponse:
        operator_actions.cancel_order(**self.get_service_arguments(), **form.cleaned_data)
        return self.report_success(f"Cancelled {self.order}.")


class RescheduleView(OrderActionView):
    form_class = RescheduleForm
    template_name = "backoffice/orders/reschedule.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        first_day = max(DayForm(self.request.GET).get_day(), get_today())
        slots = list_slots(first_day)
        return super().get_context_data(
            days=[
                (day, list(group)) for day, group in groupby(slots, lambda slot: slot.start.date())
            ],
            earliest_start=timezone.now() - SLOT_DURATION,
            previous_week=first_day - timedelta(weeks=1) if first_day > get_today() else None,
            next_week=first_day + timedelta(weeks=1),
            **kwargs,
        )

    def run_action(self, form: RescheduleForm) -> HttpResponse:
        order = operator_actions.reschedule_order(
            **self.get_service_arguments(), **form.cleaned_data
        )
        return self.report_success(f"New slot for {order}: {format_slot(order.slot_start)}.")


class AcknowledgeAddressView(OrderActionView):
    def render_form(self, form: forms.Form, **context: Any) -> HttpResponse:
        """The form is a single button on the order's page."""
        return self.redirect_to_order()

    def run_action(self, form: forms.Form) -> HttpResponse:
        operator_actions.acknowledge_address_change(
            order_id=self.order.id, expected_version=self.order.version
        )
        return self.report_success("The new address is marked as seen.")
