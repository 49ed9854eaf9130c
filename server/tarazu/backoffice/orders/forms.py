from datetime import date
from typing import Any

from django import forms
from django.db.models import Q

from tarazu.backoffice.fields import AmountField, DayField
from tarazu.orders.models import MAX_TEXT_LENGTH, Collector, Order
from tarazu.slots.schedule import get_today

TEXTAREA = forms.Textarea({"rows": 3})


def create_collector_field(condition: Q) -> forms.ModelChoiceField[Collector]:
    collectors = Collector.objects.filter(condition)
    return forms.ModelChoiceField(collectors, required=False, empty_label="Not assigned")


class QuoteForm(forms.Form):
    quoted_inr = AmountField(label="Quote (₹)")


class ConfirmForm(QuoteForm):
    collector = create_collector_field(Q(is_active=True))


class CollectorForm(forms.Form):
    def __init__(self, *args: Any, order: Order, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["collector"] = create_collector_field(
            Q(is_active=True) | Q(id=order.collector_id)
        )


class CancelForm(forms.Form):
    reason = forms.CharField(
        max_length=MAX_TEXT_LENGTH, widget=TEXTAREA, help_text="The seller sees this in the app."
    )


class RescheduleForm(forms.Form):
    slot_start = forms.DateTimeField(error_messages={"required": "Choose a slot."})


class ResolutionForm(forms.Form):
    resolution = forms.CharField(
        label="What was done",
        required=False,
        max_length=MAX_TEXT_LENGTH,
        widget=TEXTAREA,
        help_text="The seller gets this note only in a copy of their data.",
    )


class DayForm(forms.Form):
    day = DayField(required=False)

    def get_day(self) -> date:
        """Return the chosen day, or today if it is blank or invalid."""
        self.full_clean()
        day: date = self.cleaned_data.get("day") or get_today()
        return day
