from datetime import datetime, timedelta

from django.contrib.auth.models import AbstractUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tarazu.common.languages import Language
from tarazu.common.models import UuidModel

DELETION_PERIOD = timedelta(days=30)


class User(UuidModel, AbstractUser):
    """A seller, who has only a phone number, or a staff member, who has only a username."""

    username = models.CharField(  # type: ignore[assignment]  # noqa: DJ001
        max_length=150, unique=True, null=True, validators=[AbstractUser.username_validator]
    )
    phone = models.CharField(max_length=13, unique=True, null=True, blank=True)
    area = models.ForeignKey(
        "areas.Area", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)
    date_joined = None  # type: ignore[assignment]

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_is_seller_or_staff",
                condition=Q(phone__isnull=True, username__isnull=False)
                | Q(phone__isnull=False, username__isnull=True, is_staff=False, is_superuser=False),
            ),
            # Token authentication does not read the user row, so it would ignore `is_active`.
            models.CheckConstraint(
                name="user_seller_is_active", condition=Q(phone__isnull=True) | Q(is_active=True)
            ),
        ]
        indexes = [
            models.Index(
                name="user_pending_deletion",
                fields=["deletion_requested_at"],
                condition=Q(deletion_requested_at__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return self.phone or self.username or ""

    @property
    def deletion_due_at(self) -> datetime | None:
        if self.deletion_requested_at is None:
            return None
        return self.deletion_requested_at + DELETION_PERIOD


class Token(models.Model):
    """One device's sign-in. Only the SHA-256 digest of its key is stored."""

    digest = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Token of user {self.user_id}"


class PhoneVerification(models.Model):
    """The PIN state of one number. Its row lock serializes that number's requests."""

    phone = models.CharField(primary_key=True, max_length=13)
    # The outbox message that carries the current PIN. A newer request replaces it.
    sms_message_id = models.UUIDField(null=True)
    # One hash per delivery attempt: an attempt that seemed to fail may still have been delivered.
    pin_hashes = ArrayField(models.TextField(), default=list)
    pin_expires_at = models.DateTimeField(null=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Verification of the number ending in {self.phone[-4:]}"

    def is_locked(self) -> bool:
        return self.locked_until is not None and timezone.now() < self.locked_until

    def has_live_pin(self) -> bool:
        """Return whether an unexpired PIN was sent or is about to be."""
        return self.pin_expires_at is not None and timezone.now() < self.pin_expires_at


class RateLimitCounter(models.Model):
    """The times of the recent requests from one phone number or IP address."""

    key = models.TextField(primary_key=True)
    request_times = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"{len(self.request_times)} recent requests"
