from collections.abc import Mapping
from datetime import datetime, timedelta

from django.utils import timezone

from tarazu.common.jobs import enqueue_on_commit
from tarazu.notifications.models import SmsMessage, SmsStatus, SmsTemplate
from tarazu.notifications.tasks import send_sms
from tarazu.notifications.texts import SmsVariable, format_variable

DEFAULT_LIFETIME = timedelta(hours=6)


def queue_sms(
    *,
    phone: str,
    template: SmsTemplate,
    language: str,
    variables: Mapping[str, SmsVariable],
    topic: str = "",
    expires_at: datetime | None = None,
) -> SmsMessage:
    """Write an outbox row in the caller's transaction. The worker sends it after the commit.

    `variables` fills the template's text in texts.py. `topic` names what the message is about,
    for `discard_pending_sms`. Delivery is retried until `expires_at`.
    """
    message = SmsMessage.objects.create(
        phone=phone,
        template=template,
        language=language,
        variables={name: format_variable(value, language) for name, value in variables.items()},
        topic=topic,
        expires_at=expires_at or timezone.now() + DEFAULT_LIFETIME,
    )
    enqueue_on_commit(send_sms, str(message.id))
    return message


def discard_pending_sms(*, topic: str) -> None:
    """Stop the unsent messages about `topic`, because what they say is no longer true."""
    messages = SmsMessage.objects.filter(topic=topic, status=SmsStatus.PENDING)
    messages.update(status=SmsStatus.DISCARDED)
