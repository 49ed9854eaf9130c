from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest
from unfold.admin import ModelAdmin

from tarazu.areas.models import Area


class RetirableModelAdmin(ModelAdmin):
    """For rows that old orders refer to: `is_active` retires them, and nobody deletes them."""

    list_filter: tuple[object, ...] = ("is_active",)
    warn_unsaved_form = True

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


@admin.register(Area)
class AreaAdmin(RetirableModelAdmin):
    list_display = ("name", "name_hi", "lat", "lng", "radius_km", "is_active")
    search_fields = ("name", "name_hi")
    fieldsets = (
        (None, {"fields": ("name", "name_hi", "is_active")}),
        (
            "Centre of the area",
            {
                "description": "“Use my location” picks the nearest centre within 15 km.",
                "fields": ("lat", "lng", "radius_km"),
            },
        ),
    )
