from django import forms
from django.contrib import admin
from unfold.widgets import UnfoldAdminTextInputWidget

from tarazu.areas.admin import RetirableModelAdmin
from tarazu.backoffice.fields import PhoneField
from tarazu.common.phones import format_phone
from tarazu.orders.models import Collector


class CollectorAdminForm(forms.ModelForm[Collector]):
    phone = PhoneField(
        widget=UnfoldAdminTextInputWidget({"type": "tel"}),
        help_text="Sellers can call this number while their order is open.",
    )


@admin.register(Collector)
class CollectorAdmin(RetirableModelAdmin):
    form = CollectorAdminForm
    fields = ("name", "phone", "is_active")
    list_display = ("name", "get_phone", "is_active")
    search_fields = ("name",)
    search_help_text = "Name"

    @admin.display(description="Phone")
    def get_phone(self, collector: Collector) -> str:
        return format_phone(collector.phone)
