from collections.abc import Sequence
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
from tarazu.slots.forms import MAX_SLOT_CAPACITY, CapacityForm, DayForm, get_field_name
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
        is_saving = request.method == "POST"
        can_change = self.has_change_permission(request)
        if not self.has_view_permission(request) or (is_saving and not can_change):
            raise PermissionDenied

        # A posted form names its first day, since today may have changed since it was opened.
        day_form = DayForm(request.POST if is_saving else request.GET)
        first_day: date = day_form.cleaned_data["day"] if day_form.is_valid() else get_today()
        slots = services.list_slots(first_day, PAGE_DURATION.days)
        form = CapacityForm(slots, request.POST if is_saving else None)
        if form.is_valid():
            save_capacities(request, form)
            warn_of_excess_bookings(request, first_day)
            return redirect(request.get_full_path())
        if is_saving:
            messages.error(
                request, f"Nothing was saved. A capacity is a number from 0 to {MAX_SLOT_CAPACITY}."
            )

        context = {
            **self.admin_site.each_context(request),
            "title": "Slot capacity",
            "day_form": DayForm(initial={"day": first_day}),
            "first_day": first_day,
            "days": list_calendar_days(slots, form),
            "previous_day": first_day - PAGE_DURATION,
            "next_day": first_day + PAGE_DURATION,
            "today": get_today(),
            "default_capacity": get_default_capacity(),
            "can_change": can_change,
        }
        return TemplateResponse(request, "slots/capacity.html", context)


def save_capacities(request: HttpRequest, form: CapacityForm) -> None:
    if capacities := form.get_changed_capacities():
        services.set_slot_capacities(capacities)
        slot_count = len(capacities)
        messages.success(
            request, f"Saved the capacity of {slot_count} slot{pluralize(slot_count)}."
        )
    if day := form.cleaned_data["close"]:
        services.close_day(day)
        messages.success(request, f"{date_format(day, 'D, j M')} is closed to new bookings.")
    if day := form.cleaned_data["reopen"]:
        services.reopen_day(day)
        messages.success(request, f"{date_format(day, 'D, j M')} is open again.")


def list_calendar_days(
    slots: Sequence[services.SlotAvailability], form: CapacityForm
) -> list[dict[str, object]]:
    days: list[dict[str, object]] = []
    for day, group in groupby(slots, key=lambda slot: slot.start.date()):
        day_slots = list(group)
        is_closed = not any(slot.capacity for slot in day_slots)
        slot_fields = [(slot, form[get_field_name(slot.start)]) for slot in day_slots]
        days.append({"date": day, "slot_fields": slot_fields, "is_closed": is_closed})
    return days


def warn_of_excess_bookings(request: HttpRequest, first_day: date) -> None:
    slots = services.list_slots(first_day, PAGE_DURATION.days)
    excess_count = sum(max(slot.booked - slot.capacity, 0) for slot in slots)
    if excess_count:
        messages.warning(
            request,
            f"{excess_count} pickup{pluralize(excess_count, ' is,s are')} still booked above the "
            "capacity. To move or cancel a pickup, open it in Orders.",
        )
