"""The rows that belong to an order: its items, events, receipt and problem reports."""

from decimal import Decimal

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Round
from django.utils import timezone

from tarazu.catalog.models import Category, RateItem, Unit
from tarazu.common.models import UuidModel
from tarazu.orders.models.choices import Actor, OrderEventType, ProblemType
from tarazu.orders.models.order import MAX_TEXT_LENGTH, Order

MAX_WEIGHT_KG = Decimal(10_000)


class OrderItem(models.Model):
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="items", db_index=False)
    category = models.ForeignKey(Category, on_delete=models.PROTECT, related_name="+")
    est_weight_kg = models.DecimalField(
        "estimated weight (kg)", max_digits=7, decimal_places=2, null=True
    )

    class Meta:
        ordering = ("id",)
        constraints = (
            # With `id`, the order list reads only this index.
            models.UniqueConstraint(
                fields=("order", "category"), include=("id",), name="order_item_unique"
            ),
            models.CheckConstraint(
                condition=Q(est_weight_kg__gt=0, est_weight_kg__lte=MAX_WEIGHT_KG),
                name="order_item_weight_in_range",
            ),
        )

    def __str__(self) -> str:
        return str(self.category)


class OrderEvent(models.Model):
    """One change to an order. It holds no text, so erasure leaves it as it is."""

    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="events")
    type = models.CharField(max_length=20, choices=OrderEventType)
    occurred_at = models.DateTimeField(default=timezone.now)
    actor = models.CharField(max_length=8, choices=Actor)
    operator = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+"
    )
    # The order's slot, and its final or else quoted amount, after the event.
    slot_start = models.DateTimeField()
    amount_inr = models.DecimalField(max_digits=10, decimal_places=2, null=True)

    class Meta:
        ordering = ("id",)

    def __str__(self) -> str:
        return self.get_type_display()


class ReceiptLine(models.Model):
    """A weighed item. The name, unit and rate are copies, which later catalog edits leave alone."""

    order = models.ForeignKey(
        Order, on_delete=models.CASCADE, related_name="receipt_lines", db_index=False
    )
    rate_item = models.ForeignKey(RateItem, on_delete=models.PROTECT, related_name="+")
    name = models.CharField(max_length=100)
    name_hi = models.CharField(max_length=100, blank=True)
    unit = models.CharField(max_length=5, choices=Unit)
    quantity = models.DecimalField(max_digits=9, decimal_places=3)
    rate_inr = models.DecimalField("rate (₹)", max_digits=8, decimal_places=2)
    amount_inr = models.DecimalField("amount (₹)", max_digits=10, decimal_places=2)

    class Meta:
        ordering = ("id",)
        indexes = (
            # A seller's summary reads only this index.
            models.Index(
                fields=("order",), include=("unit", "quantity"), name="receipt_line_by_order"
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(quantity__gt=0, rate_inr__gte=0), name="receipt_line_values_in_range"
            ),
            models.CheckConstraint(
                condition=Q(amount_inr=Round(F("quantity") * F("rate_inr"), 2)),
                name="receipt_line_amount_matches",
            ),
        )

    def __str__(self) -> str:
        return self.name


class ProblemReport(UuidModel):
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="problem_reports")
    type = models.CharField(max_length=9, choices=ProblemType)
    notes = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    created_at = models.DateTimeField("reported on", default=timezone.now)
    resolved_at = models.DateTimeField("resolved on", null=True)
    resolved_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+"
    )
    resolution = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        ordering = ("created_at",)
        indexes = (
            models.Index(
                fields=("created_at",), condition=Q(resolved_at=None), name="problem_unresolved"
            ),
        )

    def __str__(self) -> str:
        return f"{self.get_type_display()} problem"
