from django.contrib import admin
from django.utils import timezone
from django.utils.formats import date_format

from tarazu.catalog.formatting import format_rate
from tarazu.catalog.models import RateChange, RateItem
from tarazu.common.admin import ReadOnlyModelAdmin

RECENT_CHANGE_COUNT = 10


@admin.register(RateChange)
class RateChangeAdmin(ReadOnlyModelAdmin):
    list_display = ("item", "format_old_rate", "format_new_rate", "changed_at", "format_author")
    fields = readonly_fields = list_display
    list_filter = ("item__category",)
    list_select_related = ("item", "author")
    list_per_page = 50
    search_fields = ("item__name", "item__name_hi")

    @admin.display(description="Old rate")
    def format_old_rate(self, change: RateChange) -> str | None:
        if change.previous_rate_inr is None:
            return None
        return format_rate(change.previous_rate_inr, change.unit)

    @admin.display(description="New rate")
    def format_new_rate(self, change: RateChange) -> str:
        return format_rate(change.rate_inr, change.unit)

    @admin.display(description="Changed by")
    def format_author(self, change: RateChange) -> str:
        return get_author_name(change)


def get_author_name(change: RateChange) -> str:
    return change.author.get_username() if change.author else "Command-line import"


def create_history_table(item: RateItem) -> dict[str, object]:
    """Return the item's latest changes in the shape of Unfold's table component."""
    changes = item.changes.select_related("author")[:RECENT_CHANGE_COUNT]
    return {
        "headers": ["Changed on", "Rate", "Changed by"],
        "rows": [
            [
                date_format(timezone.localtime(change.changed_at), "DATETIME_FORMAT"),
                format_rate(change.rate_inr, change.unit),
                get_author_name(change),
            ]
            for change in changes
        ],
    }
