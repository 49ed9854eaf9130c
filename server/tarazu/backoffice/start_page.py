"""The start page: what needs doing now."""

from datetime import timedelta
from typing import Any, NamedTuple

from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone

from tarazu.backoffice.counts import count_rows
from tarazu.backoffice.orders.selectors import QueueTab, filter_by_days, list_orders, load_rows
from tarazu.catalog.selectors import list_outdated_rate_items
from tarazu.notifications.models import SmsMessage, SmsStatus
from tarazu.orders.models import ProblemReport
from tarazu.privacy.models import DeletionRequest
from tarazu.slots.schedule import get_today

PREVIEW_ROW_COUNT = 5
FAILED_SMS_PERIOD = timedelta(days=7)


class Tile(NamedTuple):
    title: str
    icon: str
    # The colour of the icon while the count is above 0.
    tone: str
    url: str
    row_count: int


def add_start_page_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """Unfold's DASHBOARD_CALLBACK. The template evaluates only the lists that the user may see."""
    today = get_today()
    pending_orders = list_orders(QueueTab.PENDING)
    todays_orders = filter_by_days(list_orders(QueueTab.CONFIRMED), today, today)
    overdue_orders = list_orders(QueueTab.OVERDUE)
    flagged_orders = list_orders(QueueTab.ADDRESS_CHANGED)
    open_reports = ProblemReport.objects.filter(resolved_at=None)
    deletion_requests = DeletionRequest.objects.all()
    failed_sms = SmsMessage.objects.filter(
        status=SmsStatus.FAILED, created_at__gte=timezone.now() - FAILED_SMS_PERIOD
    )
    outdated_rates = list_outdated_rate_items()

    tiles = []

    def add_tile(title: str, icon: str, tone: str, rows: QuerySet[Any], query: str = "") -> None:
        options = rows.model._meta
        if request.user.has_perm(f"{options.app_label}.view_{options.model_name}"):
            list_url = reverse(f"admin:{options.app_label}_{options.model_name}_changelist")
            tiles.append(Tile(title, icon, tone, list_url + query, count_rows(rows)))

    todays_query = f"?status=confirmed&day={today}"
    add_tile("Orders to confirm", "pending_actions", "warning", pending_orders)
    add_tile("Today's pickups", "local_shipping", "info", todays_orders, todays_query)
    add_tile("Overdue orders", "schedule", "error", overdue_orders, "?status=overdue")
    add_tile("Address changed", "edit_location_alt", "warning", flagged_orders, "?status=address")
    add_tile("Problem reports", "flag", "error", open_reports, "?status=open")
    add_tile("Deletion requests", "person_remove", "warning", deletion_requests)
    add_tile("Failed SMS in 7 days", "sms_failed", "error", failed_sms, "?status__exact=failed")
    add_tile("Rates 7 days old", "currency_rupee", "warning", outdated_rates, "?freshness=outdated")

    return context | {
        "title": "Today",
        "today": today,
        "tiles": tiles,
        "pending_orders": load_rows(pending_orders)[:PREVIEW_ROW_COUNT],
        "todays_orders": load_rows(todays_orders)[:PREVIEW_ROW_COUNT],
        "deletion_requests": deletion_requests[:PREVIEW_ROW_COUNT],
    }
