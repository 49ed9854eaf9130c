from datetime import date, timedelta
from itertools import groupby
from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils.formats import date_format
from unfold.admin import ModelAdmin

from tarazu.slots import services
from tarazu.slots.forms import MAX_SLOT_CAPACITY, DayCapacityForm, DayForm
from tarazu.slots.models import Slot, get_default_capacity
from tarazu.slots.schedule import get_today

PAGE_DURATION = timedelta(days=7)


@admin.register(Slot)
class SlotAdmin(ModelAdmin):
    """A calendar in place of the list, since most slots have no row."""

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.changelist_view)
        return [path("", view, name="slots_slot_changelist")]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        if request.method == "POST":
            self.update_day(request)
            return redirect(request.get_full_path())
        if not self.has_view_permission(request):
            raise PermissionDenied

        query = DayForm(request.GET)
        first_day: date = query.cleaned_data["day"] if query.is_valid() else get_today()
        context = {
            **self.admin_site.each_context(request),
            "title": "Slot capacity",
            "opts": self.opts,
            "day_form": DayForm(initial={"day": first_day}),
            "days": list_calendar_days(first_day),
            "previous_day": first_day - PAGE_DURATION,
            "next_day": first_day + PAGE_DURATION,
            "today": get_today(),
            "default_capacity": get_default_capacity(),
            "max_capacity": MAX_SLOT_CAPACITY,
            "can_change": self.has_change_permission(request),
        }
        return TemplateResponse(request, "slots/capacity.html", context)

    def update_day(self, request: HttpRequest) -> None:
        if not self.has_change_permission(request):
            raise PermissionDenied
        action = request.POST.get("action")
        form = DayForm(request.POST) if action else DayCapacityForm(request.POST)
        if not form.is_valid():
            messages.error(
                request, f"Nothing was saved. A capacity is a number from 0 to {MAX_SLOT_CAPACITY}."
            )
            return

        day: date = form.cleaned_data["day"]
        day_name = date_format(day, "D, j M")
        if isinstance(form, DayCapacityForm):
            services.set_slot_capacities(form.get_capacities_by_start())
            messages.success(request, f"Saved the capacity for {day_name}.")
        elif action == "close":
            services.close_day(day)
            messages.success(request, f"{day_name} is closed to new bookings.")
        elif action == "reopen":
            services.reopen_day(day)
            messages.success(request, f"{day_name} is open again.")
        warn_of_excess_bookings(request, day)


def list_calendar_days(first_day: date) -> list[dict[str, object]]:
    days: list[dict[str, object]] = []
    slots = services.list_slots(first_day, PAGE_DURATION.days)
    for day, group in groupby(slots, key=lambda slot: slot.start.date()):
        day_slots = list(group)
        is_closed = not any(slot.capacity for slot in day_slots)
        days.append({"date": day, "slots": day_slots, "is_closed": is_closed})
    return days


def warn_of_excess_bookings(request: HttpRequest, day: date) -> None:
    slots = services.list_slots(day, day_count=1)
    excess_count = sum(max(slot.booked - slot.capacity, 0) for slot in slots)
    if excess_count:
        messages.warning(
            request,
            f"{excess_count} pickup{pluralize(excess_count, ' is,s are')} still booked above the "
            "capacity. To move or cancel a pickup, open it in Orders.",
        )
