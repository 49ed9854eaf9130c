from datetime import date
from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError

from tarazu.common.admin import PhoneRecordAdmin
from tarazu.orders.models import OPEN_STATUSES
from tarazu.privacy.models import DeletionRequest
from tarazu.privacy.tasks import erase_user


@admin.register(DeletionRequest)
class DeletionRequestAdmin(PhoneRecordAdmin):
    list_display = ("get_phone", "get_request_date", "get_due_date", "get_open_order_count")
    list_display_links = None
    fields = ("phone", "deletion_requested_at")
    ordering = ("deletion_requested_at",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[DeletionRequest]:
        open_order_count = Count("orders", filter=Q(orders__status__in=OPEN_STATUSES))
        return DeletionRequest.objects.annotate(open_order_count=open_order_count).order_by(
            *self.ordering
        )

    def get_list_display(self, request: HttpRequest) -> tuple[str, ...]:
        can_fulfil = self.has_fulfil_permission(request)
        return (*self.list_display, "render_fulfil_link") if can_fulfil else self.list_display

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.fulfil_view)
        fulfil_url = path("<uuid:user_id>/fulfil/", view, name="privacy_deletionrequest_fulfil")
        return [fulfil_url, *super().get_urls()]

    def has_fulfil_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("privacy.fulfil_deletionrequest")

    @admin.display(description="Requested on", ordering="deletion_requested_at")
    def get_request_date(self, seller: DeletionRequest) -> date:
        return timezone.localdate(seller.deletion_requested_at)

    @admin.display(description="Due by", ordering="deletion_requested_at")
    def get_due_date(self, seller: DeletionRequest) -> date:
        return timezone.localdate(seller.deletion_due_at)

    @admin.display(description="Open pickups")
    def get_open_order_count(self, seller: Any) -> int:
        return int(seller.open_order_count)

    @admin.display(description="Action")
    def render_fulfil_link(self, seller: DeletionRequest) -> str:
        url = reverse("admin:privacy_deletionrequest_fulfil", args=[seller.id])
        return render_to_string("admin/privacy/fulfil_link.html", {"url": url})

    def fulfil_view(self, request: HttpRequest, user_id: UUID) -> HttpResponse:
        """Ask for confirmation, and on POST start the erasure task."""
        if not self.has_fulfil_permission(request):
            raise PermissionDenied
        seller = self.get_queryset(request).filter(id=user_id).first()
        if seller is None:
            messages.warning(request, "This request was withdrawn or is already fulfilled.")
        elif request.method == "POST":
            start_erasure(request, user_id)
        else:
            context = {
                "title": "Fulfil deletion request",
                "opts": self.opts,
                "seller": seller,
                "phone": self.get_phone(seller),
            }
            site_context = self.admin_site.each_context(request)
            return render(request, "admin/privacy/fulfil.html", site_context | context)
        return redirect("admin:privacy_deletionrequest_changelist")


def start_erasure(request: HttpRequest, user_id: UUID) -> None:
    try:
        erase_user.delay(str(user_id))
    except BrokerError:
        messages.error(request, "Erasure could not start, and nothing was erased. Try again soon.")
    else:
        # The message is stored in a cookie or session, so it must not name the seller.
        messages.success(
            request, "Erasure has started. Reload in a moment, and the request is gone."
        )
