from django.http import HttpResponse

from tarazu.backoffice.orders.action_base import OrderActionView
from tarazu.backoffice.orders.receipt_forms import ReceiptForm
from tarazu.common.money import format_inr
from tarazu.orders.models import OrderStatus, PaymentMethod
from tarazu.orders.services.operator_actions import complete_order


class CompleteView(OrderActionView):
    """Takes the receipt, shows it for review, and saves it only at the total that was reviewed."""

    allowed_statuses = (OrderStatus.CONFIRMED,)
    template_name = "backoffice/orders/complete.html"

    def create_form(self) -> ReceiptForm:
        return ReceiptForm(self.request.POST or None, order=self.order)

    def run_action(self, form: ReceiptForm) -> HttpResponse:
        if "edit" in self.request.POST:
            return self.render_form(form)
        total_inr = form.compute_total()
        payment_method = PaymentMethod(form.cleaned_data["payment_method"])
        if self.request.POST.get("reviewed_total") != str(total_inr):
            self.template_name = "backoffice/orders/review_receipt.html"
            return self.render_form(form, total_inr=total_inr, payment_method=payment_method)
        complete_order(
            **self.get_service_arguments(),
            payment_method=payment_method,
            entries=form.list_entries(),
            total_inr=form.cleaned_data["total_inr"],
        )
        return self.report_success(f"Completed {self.order} at {format_inr(total_inr)}.")
