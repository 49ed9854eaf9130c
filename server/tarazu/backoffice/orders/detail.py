"""An order's page."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.functional import cached_property

from tarazu.backoffice.orders.forms import ConfirmForm
from tarazu.backoffice.orders.selectors import find_next_pending_order, load_rows
from tarazu.backoffice.views import SitePageView
from tarazu.catalog.selectors import get_median_kg_rates
from tarazu.orders.models import Order, OrderStatus
from tarazu.orders.services.receipts import compute_estimate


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
