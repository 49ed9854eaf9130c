from django.db import models
from django.db.models import Q
from django.utils import timezone

from tarazu.common.languages import Language
from tarazu.common.models import UuidModel


class SmsTemplate(models.TextChoices):
    PIN = "pin", "PIN"
    ORDER_CONFIRMED = "order_confirmed", "Pickup confirmed"
    PICKUP_REMINDER = "pickup_reminder", "Pickup reminder"
    ORDER_CANCELLED = "order_cancelled", "Pickup cancelled"
    ORDER_COMPLETED = "order_completed", "Pickup completed"


class SmsStatus(models.TextChoices):
    PENDING = "pending", "Waiting"
    SENT = "sent", "Sent"
    FAILED = "failed", "Failed"
    DISCARDED = "discarded", "No longer needed"


class SmsMessage(UuidModel):
    """An outbox row. It never holds a PIN, which is generated at the moment of sending."""

    phone = models.CharField(max_length=13, db_index=True)
    template = models.CharField(max_length=20, choices=SmsTemplate)
    language = models.CharField(max_length=2, choices=Language)
    variables = models.JSONField(default=dict)
    topic = models.CharField(max_length=100, blank=True)
    status = models.CharField(max_length=10, choices=SmsStatus, default=SmsStatus.PENDING)
    attempt_count = models.PositiveSmallIntegerField("attempts", default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    last_error = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    sent_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name = "SMS message"
        indexes = [
            models.Index(
                name="sms_pending_by_time",
                fields=["next_attempt_at"],
                condition=Q(status=SmsStatus.PENDING),
            ),
            models.Index(
                name="sms_pending_by_topic", fields=["topic"], condition=Q(status=SmsStatus.PENDING)
            ),
            models.Index(
                name="sms_failed", fields=["created_at"], condition=Q(status=SmsStatus.FAILED)
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_template_display()} SMS"
