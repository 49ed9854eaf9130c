from django.contrib import admin
from django.urls import URLPattern, path

from tarazu.backoffice.orders import actions
from tarazu.backoffice.orders.completion import CompleteView
from tarazu.backoffice.orders.detail import OrderDetailView
from tarazu.backoffice.orders.export import ExportView
from tarazu.backoffice.orders.pickup_sheet import PickupSheetView
from tarazu.backoffice.orders.queue import QueueView
from tarazu.common.admin import ReadOnlyModelAdmin
from tarazu.orders.models import Order

ROUTES = (
    ("", QueueView, "changelist"),
    ("export/", ExportView, "export"),
    ("pickup-sheet/", PickupSheetView, "pickup_sheet"),
    ("<uuid:object_id>/", OrderDetailView, "change"),
    ("<uuid:object_id>/address/", actions.AcknowledgeAddressView, "acknowledge_address"),
    ("<uuid:object_id>/cancel/", actions.CancelView, "cancel"),
    ("<uuid:object_id>/collector/", actions.AssignCollectorView, "assign_collector"),
    ("<uuid:object_id>/complete/", CompleteView, "complete"),
    ("<uuid:object_id>/confirm/", actions.ConfirmView, "confirm"),
    ("<uuid:object_id>/quote/", actions.ReviseQuoteView, "revise_quote"),
    ("<uuid:object_id>/reschedule/", actions.RescheduleView, "reschedule"),
)


@admin.register(Order)
class OrderAdmin(ReadOnlyModelAdmin):
    """Has none of Django's generic pages: only services write orders, and events are their log."""

    def get_urls(self) -> list[URLPattern]:
        return [
            path(route, self.admin_site.admin_view(view.as_view()), name=f"orders_order_{name}")
            for route, view, name in ROUTES
        ]
