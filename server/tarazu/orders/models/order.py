from datetime import datetime, timedelta
from typing import Self

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tarazu.addresses.models import MAX_FIELD_LENGTH, Address
from tarazu.areas.models import Area
from tarazu.common.models import UuidModel
from tarazu.orders.models.choices import OPEN_STATUSES, Actor, OrderStatus, PaymentMethod
from tarazu.slots.schedule import SLOT_DURATION

MAX_TEXT_LENGTH = 500
MAX_RESCHEDULE_COUNT = 3
MIN_CHANGE_NOTICE = timedelta(hours=2)


class Collector(UuidModel):
    """The person who weighs and pays at the door."""

    name = models.CharField(max_length=80)
    phone = models.CharField(max_length=13)
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="Turn this off to stop offering the collector for new pickups.",
    )

    class Meta:
        ordering = ("name",)

    def __str__(self) -> str:
        return self.name


class OrderQuerySet(models.QuerySet["Order"]):
    def filter_open(self) -> Self:
        return self.filter(status__in=OPEN_STATUSES)

    def lock(self) -> Self:
        """Lock the rows in order of id, so that two callers cannot deadlock."""
        return self.select_for_update(no_key=True).order_by("id")


class Order(UuidModel):
    """A pickup. Write it only through `tarazu.orders.services`."""

    reference = models.CharField(max_length=16, unique=True)
    # Null after the seller's data is erased.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.PROTECT,
        null=True,
        related_name="orders",
        db_index=False,
        verbose_name="seller",
    )
    status = models.CharField(max_length=9, choices=OrderStatus, default=OrderStatus.PENDING)
    # Incremented by every event, so that an action from an outdated page can be refused.
    version = models.PositiveIntegerField(default=1)
    # The SHA-256 of the Submit request, which tells a repeat from an edited form.
    request_digest = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField("booked on", default=timezone.now)
    notes = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    slot_start = models.DateTimeField("slot")
    reschedule_count = models.PositiveSmallIntegerField(default=0)
    is_reminder_queued = models.BooleanField(default=False)

    # The fields after `address` are a copy of it, which follows edits while the order is open.
    address = models.ForeignKey(
        Address, on_delete=models.SET_NULL, null=True, related_name="orders"
    )
    area = models.ForeignKey(Area, on_delete=models.PROTECT, related_name="+", db_index=False)
    address_label = models.CharField(max_length=MAX_FIELD_LENGTH, blank=True)
    address_line1 = models.CharField(max_length=MAX_FIELD_LENGTH, blank=True)
    address_landmark = models.CharField(max_length=MAX_FIELD_LENGTH, blank=True)
    address_pincode = models.CharField(max_length=6, blank=True)
    address_lat = models.FloatField(null=True)
    address_lng = models.FloatField(null=True)
    needs_address_review = models.BooleanField("address changed", default=False)

    collector = models.ForeignKey(
        Collector, on_delete=models.PROTECT, null=True, related_name="orders"
    )
    quoted_inr = models.DecimalField("quote (₹)", max_digits=10, decimal_places=2, null=True)
    final_inr = models.DecimalField("paid (₹)", max_digits=10, decimal_places=2, null=True)
    payment_method = models.CharField(max_length=4, choices=PaymentMethod, blank=True)
    cancelled_by = models.CharField(max_length=8, choices=Actor, blank=True)
    cancel_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    objects = OrderQuerySet.as_manager()

    class Meta:
        indexes = (
            # A seller's orders lie on as many table pages, so their list reads only this index.
            models.Index(
                fields=("user", "-created_at", "-id"),
                include=(
                    "reference",
                    "status",
                    "slot_start",
                    "address_label",
                    "quoted_inr",
                    "final_inr",
                ),
                name="order_by_user",
            ),
            models.Index(
                fields=("user",), condition=Q(status__in=OPEN_STATUSES), name="order_open_by_user"
            ),
            models.Index(fields=("status", "slot_start"), name="order_by_status"),
            models.Index(fields=("slot_start",), name="order_by_slot"),
            models.Index(
                fields=("slot_start",),
                condition=Q(status__in=OPEN_STATUSES),
                name="order_open_by_slot",
            ),
            models.Index(fields=("area", "slot_start"), name="order_by_area"),
            models.Index(
                fields=("slot_start",),
                condition=Q(needs_address_review=True),
                name="order_needs_address_review",
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="order_amounts_match_status",
                condition=Q(status=OrderStatus.PENDING, quoted_inr=None, final_inr=None)
                | Q(status=OrderStatus.CONFIRMED, quoted_inr__isnull=False, final_inr=None)
                | Q(status=OrderStatus.COMPLETED, quoted_inr__isnull=False, final_inr__isnull=False)
                | Q(status=OrderStatus.CANCELLED, final_inr=None),
            ),
            models.CheckConstraint(
                name="order_amounts_not_negative",
                condition=Q(quoted_inr__gte=0, final_inr__gte=0),
            ),
            models.CheckConstraint(
                name="order_payment_matches_status",
                condition=Q(status=OrderStatus.COMPLETED, payment_method__in=PaymentMethod.values)
                | (~Q(status=OrderStatus.COMPLETED) & Q(payment_method="")),
            ),
            models.CheckConstraint(
                name="order_cancellation_matches_status",
                condition=Q(status=OrderStatus.CANCELLED, cancelled_by__in=Actor.values)
                | (~Q(status=OrderStatus.CANCELLED) & Q(cancelled_by="", cancel_reason="")),
            ),
            models.CheckConstraint(
                name="order_open_has_user_and_address",
                condition=~Q(status__in=OPEN_STATUSES)
                | Q(user__isnull=False, address__isnull=False),
            ),
            models.CheckConstraint(
                name="order_reschedule_count_within_limit",
                condition=Q(reschedule_count__lte=MAX_RESCHEDULE_COUNT),
            ),
        )

    def __str__(self) -> str:
        return self.reference

    @property
    def slot_end(self) -> datetime:
        return self.slot_start + SLOT_DURATION

    @property
    def modifiable_until(self) -> datetime:
        return self.slot_start - MIN_CHANGE_NOTICE

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def is_modifiable(self) -> bool:
        """Whether the seller can still cancel the order, move it or edit its address."""
        return self.is_open and timezone.now() <= self.modifiable_until

    @property
    def reschedules_remaining(self) -> int:
        return MAX_RESCHEDULE_COUNT - self.reschedule_count

    def copy_address(self, address: Address) -> None:
        self.address = address
        self.area_id = address.area_id
        self.address_label = address.label
        self.address_line1 = address.line1
        self.address_landmark = address.landmark
        self.address_pincode = address.pincode
        self.address_lat = address.lat
        self.address_lng = address.lng
