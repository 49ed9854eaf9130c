"""Sends outbox rows, at least once each."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from tarazu.notifications.models import SmsMessage, SmsStatus
from tarazu.notifications.senders import SmsDeliveryError, create_sms_sender
from tarazu.notifications.texts import get_dlt_template_id, render_text

logger = logging.getLogger(__name__)

# How long an attempt keeps other workers away. It exceeds a sender's timeout.
ATTEMPT_LEASE = timedelta(seconds=30)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=10)
SWEEP_BATCH_SIZE = 500
RETENTION_PERIOD = timedelta(days=30)

# Returns variables that must not be stored, or None if the message is obsolete.
SecretProvider = Callable[[SmsMessage], dict[str, str] | None]
_secret_providers: dict[str, SecretProvider] = {}


def register_secret_provider(template: str, provider: SecretProvider) -> None:
    _secret_providers[template] = provider


def deliver_message(*, message_id: UUID) -> None:
    """Make one attempt, if the message is due. A duplicate task does nothing."""
    message = claim_message(message_id)
    if message is None:
        return
    row = SmsMessage.objects.filter(id=message_id)

    provider = _secret_providers.get(message.template)
    secrets = provider(message) if provider else {}
    if secrets is None:
        row.update(status=SmsStatus.DISCARDED)
        return

    try:
        send_message(message, secrets)
    except SmsDeliveryError as error:
        logger.warning("SMS %s failed on attempt %s: %s", message_id, message.attempt_count, error)
        next_attempt_at = timezone.now() + get_retry_delay(message.attempt_count)
        row.update(last_error=str(error), next_attempt_at=next_attempt_at)
    else:
        row.update(status=SmsStatus.SENT, sent_at=timezone.now(), last_error="")


@transaction.atomic
def claim_message(message_id: UUID) -> SmsMessage | None:
    """Take the lease on a due message. If this worker dies, the sweep retries when it ends."""
    message = filter_due_messages().select_for_update().filter(id=message_id).first()
    if message:
        message.attempt_count += 1
        message.next_attempt_at = timezone.now() + ATTEMPT_LEASE
        message.save(update_fields=["attempt_count", "next_attempt_at"])
    return message


def send_message(message: SmsMessage, secrets: dict[str, str]) -> None:
    template, language = message.template, message.language
    text = render_text(template=template, language=language, variables=message.variables | secrets)
    dlt_template_id = get_dlt_template_id(template=template, language=language)
    create_sms_sender().send(phone=message.phone, text=text, dlt_template_id=dlt_template_id)


def get_retry_delay(attempt_count: int) -> timedelta:
    multiplier: int = 2 ** min(attempt_count - 1, 10)
    return min(FIRST_RETRY_DELAY * multiplier, MAX_RETRY_DELAY)


def filter_due_messages() -> QuerySet[SmsMessage]:
    now = timezone.now()
    return SmsMessage.objects.filter(
        status=SmsStatus.PENDING, next_attempt_at__lte=now, expires_at__gt=now
    )


def list_due_message_ids() -> list[UUID]:
    message_ids = filter_due_messages().order_by("expires_at").values_list("id", flat=True)
    return list(message_ids[:SWEEP_BATCH_SIZE])


def fail_expired_messages() -> None:
    messages = SmsMessage.objects.filter(status=SmsStatus.PENDING, expires_at__lte=timezone.now())
    messages.update(status=SmsStatus.FAILED)


def purge_old_messages() -> None:
    SmsMessage.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
