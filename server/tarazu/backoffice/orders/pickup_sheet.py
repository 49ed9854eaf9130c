from typing import Any

from django import forms

from tarazu.backoffice.counts import count_rows
from tarazu.backoffice.orders import selectors
from tarazu.backoffice.orders.forms import DayForm
from tarazu.backoffice.orders.selectors import QueueTab
from tarazu.backoffice.views import SitePageView
from tarazu.orders.models import Collector
from tarazu.slots.schedule import get_today


class PickupSheetForm(DayForm):
    collector = forms.ModelChoiceField(
        Collector.objects.all(), required=False, empty_label="All collectors"
    )


class PickupSheetView(SitePageView):
    permission_required = "orders.view_order"
    template_name = "backoffice/orders/pickup_sheet.html"
    title = "Pickup sheet"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = PickupSheetForm({"day": get_today()} | self.request.GET.dict())
        day = form.get_day()
        orders = selectors.list_sheet_orders(day)
        if collector := form.cleaned_data.get("collector"):
            orders = orders.filter(collector=collector)
        pending_orders = selectors.filter_by_days(selectors.list_orders(QueueTab.PENDING), day, day)
        return super().get_context_data(
            form=form,
            day=day,
            orders=selectors.load_rows(orders),
            pending_count=count_rows(pending_orders),
        )
