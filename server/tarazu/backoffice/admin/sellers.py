from datetime import datetime
from typing import Any

from django.contrib import admin
from django.db.models import Func, IntegerField, OuterRef, QuerySet, Subquery
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils.html import format_html
from unfold.paginator import InfinitePaginator

from tarazu.backoffice.models import Seller
from tarazu.common.admin import PhoneRecordAdmin
from tarazu.orders.models import Order


@admin.register(Seller)
class SellerAdmin(PhoneRecordAdmin):
    list_display = ("get_phone", "area", "language", "get_join_date", "render_orders_link")
    list_display_links = None
    list_per_page = 50
    list_select_related = ("area",)
    fields = ("phone", "area", "language")
    # The unique index on the phone gives this sequence, and nothing counts the table.
    ordering = ("phone",)
    sortable_by = ()
    paginator = InfinitePaginator
    show_full_result_count = False

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        orders = Order.objects.filter(user=OuterRef("id"))
        order_count = Subquery(
            orders.values(row_count=Func("id", function="COUNT")), IntegerField()
        )
        return Seller.objects.filter(phone__isnull=False).annotate(order_count=order_count)

    @admin.display(description="Joined on")
    def get_join_date(self, seller: Seller) -> datetime:
        return seller.created_at

    @admin.display(description="Orders")
    def render_orders_link(self, seller: Any) -> str:
        if not seller.order_count:
            return "None yet"
        text = f"{seller.order_count} order{pluralize(seller.order_count)}"
        url = reverse("admin:orders_order_changelist", query={"q": seller.phone})
        return format_html('<a class="link" href="{}">{}</a>', url, text)
