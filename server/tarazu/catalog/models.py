import uuid
from decimal import Decimal

from django.conf import settings
from django.core.validators import MinValueValidator, RegexValidator
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from tarazu.common.models import UuidModel

MIN_RATE_INR = Decimal("0.01")
MAX_RATE_INR = Decimal("999999.99")


class Unit(models.TextChoices):
    KG = "kg", "kg"
    PIECE = "piece", "piece"


class Category(UuidModel):
    name = models.CharField(max_length=60)
    name_hi = models.CharField("Hindi name", max_length=60, blank=True)
    color = models.CharField(
        "colour",
        max_length=7,
        default="#146C43",
        validators=[RegexValidator(r"^#[0-9A-Fa-f]{6}\Z", "Enter a colour such as #146C43.")],
        help_text="The tile behind the icon.",
    )
    sort_order = models.PositiveSmallIntegerField(
        "order", default=100, help_text="Lower numbers come first in the app."
    )
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="Turn this off to hide the category and its rates. Existing orders keep it.",
    )

    class Meta:
        ordering = ("sort_order", "name")
        verbose_name_plural = "categories"
        constraints = (
            models.UniqueConstraint(
                Lower("name"),
                name="category_name_unique",
                violation_error_message="A category with this name already exists.",
            ),
        )

    def __str__(self) -> str:
        return self.name


class CategoryIcon(UuidModel):
    """A PNG of a few kilobytes. A replacement is a new row, so its URL is cacheable for ever."""

    category = models.OneToOneField(Category, on_delete=models.CASCADE, related_name="icon")
    content = models.BinaryField()

    def __str__(self) -> str:
        return f"Icon of category {self.category_id}"


class RateItemQuerySet(models.QuerySet["RateItem"]):
    def filter_published(self) -> "RateItemQuerySet":
        """Keep the items that sellers see: active ones in an active category."""
        return self.filter(is_active=True, category__is_active=True)


class RateItem(UuidModel):
    """An item and its current rate. Write it through `services.save_rate_items`."""

    category = models.ForeignKey(Category, on_delete=models.PROTECT, related_name="rate_items")
    name = models.CharField("item", max_length=100)
    name_hi = models.CharField("Hindi name", max_length=100, blank=True)
    search_terms = models.CharField(
        max_length=200,
        blank=True,
        help_text="Other words that sellers may search for, such as “raddi akhbar”.",
    )
    unit = models.CharField(max_length=5, choices=Unit, default=Unit.KG)
    rate_inr = models.DecimalField(
        "rate (₹)", max_digits=8, decimal_places=2, validators=[MinValueValidator(MIN_RATE_INR)]
    )
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="Turn this off to hide the item from sellers. Existing receipts keep it.",
    )
    # The last time that an operator changed or checked the rate.
    updated_at = models.DateTimeField("updated on", default=timezone.now, editable=False)
    # Both are null until the rate first changes, and again after the unit changes.
    previous_rate_inr = models.DecimalField(
        max_digits=8, decimal_places=2, null=True, editable=False
    )
    rate_changed_at = models.DateTimeField(null=True, editable=False)

    objects = RateItemQuerySet.as_manager()

    class Meta:
        ordering = ("category__sort_order", "category__name", "name")
        verbose_name = "rate"
        constraints = (
            models.UniqueConstraint(
                "category",
                Lower("name"),
                name="rate_item_name_unique",
                violation_error_message="This category already has an item with this name.",
            ),
            models.CheckConstraint(
                condition=models.Q(rate_inr__gt=0), name="rate_item_rate_positive"
            ),
            models.CheckConstraint(
                condition=models.Q(unit__in=Unit.values), name="rate_item_unit_valid"
            ),
        )

    def __str__(self) -> str:
        return self.name


class RateChange(models.Model):
    """A rate that an item took at `changed_at`, its first rate included."""

    item = models.ForeignKey(
        RateItem, on_delete=models.CASCADE, related_name="changes", db_index=False
    )
    unit = models.CharField(max_length=5, choices=Unit)
    rate_inr = models.DecimalField("rate (₹)", max_digits=8, decimal_places=2)
    previous_rate_inr = models.DecimalField(max_digits=8, decimal_places=2, null=True)
    changed_at = models.DateTimeField("changed on", default=timezone.now, db_index=True)
    # Null for an import from the command line.
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+"
    )

    class Meta:
        ordering = ("-changed_at", "-id")
        indexes = (models.Index(fields=("item", "changed_at"), name="rate_change_item_time"),)
        default_permissions = ("view",)

    def __str__(self) -> str:
        return f"₹{self.rate_inr} per {self.unit}"


class PendingRateFile(UuidModel):
    """A file between its preview and its confirmation, which may reach another server."""

    uploader = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    name = models.CharField(max_length=255)
    content = models.BinaryField()

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return self.name


class CatalogRevision(models.Model):
    """One row, whose `token` is replaced by every transaction that writes to the catalog.

    The token is random rather than a counter, so that a restored backup cannot reach a value
    under which a running process has cached other content.
    """

    token = models.UUIDField(default=uuid.uuid4)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return str(self.token)
