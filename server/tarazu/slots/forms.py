from collections.abc import Iterable
from datetime import datetime

from django import forms
from django.http import QueryDict
from unfold.widgets import INPUT_CLASSES

from tarazu.slots.serializers import DATE_RANGE_VALIDATORS
from tarazu.slots.services import SlotAvailability

MAX_SLOT_CAPACITY = 10_000


class DayForm(forms.Form):
    day = forms.DateField(
        label="Go to date",
        validators=DATE_RANGE_VALIDATORS,
        widget=forms.DateInput(
            attrs={"type": "date", "class": " ".join(INPUT_CLASSES)}, format="%Y-%m-%d"
        ),
    )


class CapacityForm(forms.Form):
    """The capacities of all slots on the page, and optionally a day to close or reopen."""

    close = forms.DateField(required=False, validators=DATE_RANGE_VALIDATORS)
    reopen = forms.DateField(required=False, validators=DATE_RANGE_VALIDATORS)

    def __init__(self, slots: Iterable[SlotAvailability], data: QueryDict | None) -> None:
        super().__init__(data)
        self.starts_by_name: dict[str, datetime] = {}
        for slot in slots:
            name = get_field_name(slot.start)
            self.starts_by_name[name] = slot.start
            # With the hidden initial value, an untouched field cannot undo another operator's edit.
            self.fields[name] = forms.IntegerField(
                min_value=0,
                max_value=MAX_SLOT_CAPACITY,
                initial=slot.capacity,
                show_hidden_initial=True,
                widget=forms.NumberInput(attrs={"inputmode": "numeric"}),
            )

    def get_changed_capacities(self) -> dict[datetime, int]:
        return {
            start: self.cleaned_data[name]
            for name, start in self.starts_by_name.items()
            if name in self.changed_data
        }


def get_field_name(slot_start: datetime) -> str:
    return f"capacity_{slot_start:%Y%m%d_%H}"
