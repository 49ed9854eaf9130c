"""The CSV export of orders."""

import csv
import io
from collections.abc import Iterator
from datetime import datetime
from typing import Any

from django import forms
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.http import HttpRequest, StreamingHttpResponse
from django.utils import timezone

from tarazu.areas.models import Area
from tarazu.backoffice.counts import count_rows
from tarazu.backoffice.fields import DayField
from tarazu.backoffice.orders.selectors import QueueTab, filter_by_days, list_orders
from tarazu.backoffice.views import SitePageView
from tarazu.common.phones import format_phone
from tarazu.common.spreadsheets import escape_cell
from tarazu.orders.models import Order, OrderItem
from tarazu.slots.schedule import get_today

# Keeps an export well inside the database's and the web server's timeouts.
MAX_ROW_COUNT = 50_000
CHUNK_SIZE_CHARACTERS = 64_000
# Without it, Excel reads Hindi text in a legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FIELDS_BY_HEADING = {
    "Reference": "reference",
    "Status": "status",
    "Slot": "slot_start",
    "Booked on": "created_at",
    "Seller": "user__phone",
    "Area": "area__name",
    "Address": "address_line1",
    "Landmark": "address_landmark",
    "Pincode": "address_pincode",
    "Categories": "category_names",
    "Collector": "collector__name",
    "Quote (INR)": "quoted_inr",
    "Paid (INR)": "final_inr",
    "Paid by": "payment_method",
    "Notes": "notes",
    "Cancelled by": "cancelled_by",
    "Cancel reason": "cancel_reason",
}


class ExportForm(forms.Form):
    first_day = DayField(label="Pickups from")
    last_day = DayField(label="To")
    status = forms.ChoiceField(choices=QueueTab.choices)
    area = forms.ModelChoiceField(Area.objects.all(), required=False, empty_label="All areas")

    def clean(self) -> None:
        if self.errors:
            return
        if self.cleaned_data["last_day"] < self.cleaned_data["first_day"]:
            self.add_error("last_day", "Enter a date on or after the first one.")
        elif count_rows(self.list_orders(), MAX_ROW_COUNT) > MAX_ROW_COUNT:
            raise forms.ValidationError(
                f"One file holds at most {MAX_ROW_COUNT:,} orders. Choose fewer days."
            )

    def list_orders(self) -> QuerySet[Order]:
        values = self.cleaned_data
        orders = list_orders(values["status"])
        orders = filter_by_days(orders, values["first_day"], values["last_day"])
        return orders.filter(area=values["area"]) if values["area"] else orders


class ExportView(SitePageView):
    permission_required = "orders.view_order"
    template_name = "backoffice/orders/export.html"
    title = "Export orders"

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        today = get_today()
        initial = {"first_day": today.replace(day=1), "last_day": today, "status": QueueTab.ALL}
        form = ExportForm(request.GET or None, initial=initial)
        if not form.is_valid():
            return self.render_to_response(self.get_context_data(form=form))
        file_name = "orders-{first_day}-to-{last_day}.csv".format(**form.cleaned_data)
        response = StreamingHttpResponse(
            generate_csv(form.list_orders()), content_type="text/csv; charset=utf-8"
        )
        response["Content-Disposition"] = f'attachment; filename="{file_name}"'
        return response


def generate_csv(orders: QuerySet[Order]) -> Iterator[str]:
    category_names = OrderItem.objects.filter(order=OuterRef("id")).values("category__name")
    rows = orders.annotate(category_names=ArraySubquery(category_names)).values(
        *FIELDS_BY_HEADING.values()
    )
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    # Quoting every cell keeps it whole where a spreadsheet also splits at semicolons or tabs.
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    writer.writerow(FIELDS_BY_HEADING)
    for row in rows.iterator():
        # A spreadsheet would read a leading + as the start of a formula.
        row["user__phone"] = format_phone(row["user__phone"] or "").removeprefix("+91 ")
        row["category_names"] = ", ".join(row["category_names"])
        writer.writerow(format_cell(row[field]) for field in FIELDS_BY_HEADING.values())
        if buffer.tell() >= CHUNK_SIZE_CHARACTERS:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return f"{timezone.localtime(value):%Y-%m-%d %H:%M}"
    return escape_cell(value) if isinstance(value, str) else value
