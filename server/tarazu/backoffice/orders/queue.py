from typing import Any

from django import forms
from django.db.models import QuerySet

from tarazu.areas.models import Area
from tarazu.backoffice.counts import count_rows
from tarazu.backoffice.fields import DayField
from tarazu.backoffice.orders import selectors
from tarazu.backoffice.orders.selectors import OPEN_TABS, QueueTab
from tarazu.backoffice.views import SitePageView
from tarazu.orders.models import Order

PAGE_SIZE = 25
# The cost of an OFFSET grows with it. Older orders are reached by day or by search.
MAX_PAGE_NUMBER = 400


class QueueFilterForm(forms.Form):
    q = forms.CharField(label="Search", required=False, max_length=100)
    status = forms.ChoiceField(choices=QueueTab.choices, required=False)
    day = DayField(required=False)
    area = forms.ModelChoiceField(Area.objects.all(), required=False, empty_label="All areas")
    page = forms.IntegerField(required=False, min_value=1, max_value=MAX_PAGE_NUMBER)

    def get_tab(self) -> str:
        default_tab = QueueTab.ALL if self.cleaned_data.get("q") else QueueTab.PENDING
        return str(self.cleaned_data.get("status") or default_tab)

    def list_orders(self, tab: str) -> QuerySet[Order]:
        if self.errors:
            return Order.objects.none()
        orders = selectors.list_orders(tab)
        if search_text := self.cleaned_data["q"]:
            orders = selectors.filter_by_search(orders, search_text)
        if day := self.cleaned_data["day"]:
            orders = selectors.filter_by_days(orders, day, day)
        if area := self.cleaned_data["area"]:
            orders = orders.filter(area=area)
        return orders


class QueueView(SitePageView):
    """Replaces Django's change list, which counts every matching row."""

    permission_required = "orders.view_order"
    template_name = "backoffice/orders/queue.html"
    title = "Orders"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = QueueFilterForm(self.request.GET)
        form.full_clean()
        current_tab = form.get_tab()
        page_number = form.cleaned_data.get("page") or 1
        offset = (page_number - 1) * PAGE_SIZE
        # The extra row shows whether a next page exists.
        rows = selectors.load_rows(form.list_orders(current_tab))[offset : offset + PAGE_SIZE + 1]
        orders = list(rows)
        has_next_page = len(orders) > PAGE_SIZE and page_number < MAX_PAGE_NUMBER
        return super().get_context_data(
            form=form,
            current_tab=current_tab,
            tabs=[
                (tab, count_rows(form.list_orders(tab)) if tab in OPEN_TABS else 0)
                for tab in QueueTab
            ],
            orders=orders[:PAGE_SIZE],
            previous_page_number=page_number - 1,
            next_page_number=page_number + 1 if has_next_page else None,
        )
