from typing import Any

from django import forms
from django.contrib import admin
from django.core.files.uploadedfile import UploadedFile
from django.db.models import Count, F, Max, Min, Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from unfold.widgets import UnfoldAdminColorInputWidget, UnfoldAdminFileFieldWidget

from tarazu.catalog.admin.spread_warnings import SpreadWarningAdmin
from tarazu.catalog.formatting import format_rate
from tarazu.catalog.icons import convert_icon_to_png, get_icon_path
from tarazu.catalog.models import Category, Unit
from tarazu.catalog.revisions import advance_catalog_revision
from tarazu.catalog.services import replace_category_icon
from tarazu.common.money import format_inr

# A `Category` with the annotations of `CategoryAdmin.get_queryset`.
AnnotatedCategory = Any


class CategoryForm(forms.ModelForm[Category]):
    new_icon = forms.FileField(
        required=False,
        widget=UnfoldAdminFileFieldWidget(attrs={"accept": "image/png"}),
        help_text="A PNG of a white symbol on a transparent background, up to 2,000 px a side.",
    )

    class Meta:
        model = Category
        fields = ("name", "name_hi", "color", "sort_order", "is_active")
        widgets = {"color": UnfoldAdminColorInputWidget}

    def clean_new_icon(self) -> bytes | None:
        file: UploadedFile | None = self.cleaned_data["new_icon"]
        return convert_icon_to_png(file) if file else None


@admin.register(Category)
class CategoryAdmin(SpreadWarningAdmin):
    form = CategoryForm
    fields = ("name", "name_hi", "color", "render_preview", "new_icon", "sort_order", "is_active")
    readonly_fields = ("render_preview",)
    list_display = (
        "render_name",
        "name_hi",
        "render_item_count",
        "format_kg_rate_range",
        "sort_order",
        "is_active",
    )
    ordering = ("sort_order", "name")
    search_fields = ("name", "name_hi")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Category]:
        is_active_item = Q(rate_items__is_active=True)
        is_kg_item = is_active_item & Q(rate_items__unit=Unit.KG)
        return Category.objects.annotate(
            icon_id=F("icon__id"),
            item_count=Count("rate_items", filter=is_active_item),
            min_kg_rate_inr=Min("rate_items__rate_inr", filter=is_kg_item),
            max_kg_rate_inr=Max("rate_items__rate_inr", filter=is_kg_item),
        ).order_by(*self.ordering)

    def save_model(
        self, request: HttpRequest, obj: Category, form: CategoryForm, change: bool
    ) -> None:
        # Taking the catalog lock before the row lock keeps the order that imports use.
        advance_catalog_revision()
        obj.save()
        if png_content := form.cleaned_data["new_icon"]:
            replace_category_icon(category=obj, png_content=png_content)

    @admin.display(description="In the app")
    def render_preview(self, category: AnnotatedCategory) -> str:
        icon_id = getattr(category, "icon_id", None)
        image = format_html('<img src="{}" alt="">', get_icon_path(icon_id)) if icon_id else ""
        return format_html(
            '<span class="category-tile" style="background: {}">{}</span>', category.color, image
        )

    @admin.display(description="Category", ordering="name")
    def render_name(self, category: AnnotatedCategory) -> str:
        return format_html(
            '<span class="category-name">{}{}</span>', self.render_preview(category), category.name
        )

    @admin.display(description="Items", ordering="item_count")
    def render_item_count(self, category: AnnotatedCategory) -> str:
        return format_html(
            '<a class="text-link" href="{}?category__id__exact={}">{} {}</a>',
            reverse("admin:catalog_rateitem_changelist"),
            category.id,
            category.item_count,
            "item" if category.item_count == 1 else "items",
        )

    @admin.display(description="Rates by weight")
    def format_kg_rate_range(self, category: AnnotatedCategory) -> str | None:
        lowest, highest = category.min_kg_rate_inr, category.max_kg_rate_inr
        if highest is None:
            return None
        prefix = "" if lowest == highest else f"{format_inr(lowest)} to "
        return prefix + format_rate(highest, Unit.KG)
