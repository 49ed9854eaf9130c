from datetime import date, datetime

from django import forms
from django.http import QueryDict
from unfold.widgets import INPUT_CLASSES

from tarazu.slots.schedule import SLOT_START_TIMES, list_slot_starts
from tarazu.slots.serializers import DATE_RANGE_VALIDATORS

MAX_SLOT_CAPACITY = 10_000
CAPACITY_FIELD_NAMES = tuple(f"capacity_{start_time.hour}" for start_time in SLOT_START_TIMES)


class DayForm(forms.Form):
    day = forms.DateField(
        label="Go to date",
        validators=DATE_RANGE_VALIDATORS,
        widget=forms.DateInput(
            attrs={"type": "date", "class": " ".join(INPUT_CLASSES)}, format="%Y-%m-%d"
        ),
    )


class DayCapacityForm(DayForm):
    """One capacity for each slot of `day`."""

    def __init__(self, data: QueryDict) -> None:
        super().__init__(data)
        for name in CAPACITY_FIELD_NAMES:
            self.fields[name] = forms.IntegerField(min_value=0, max_value=MAX_SLOT_CAPACITY)

    def get_capacities_by_start(self) -> dict[datetime, int]:
        day: date = self.cleaned_data["day"]
        capacities = [self.cleaned_data[name] for name in CAPACITY_FIELD_NAMES]
        return dict(zip(list_slot_starts(day), capacities, strict=True))
