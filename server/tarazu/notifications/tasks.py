from uuid import UUID

from celery import shared_task

from tarazu.notifications import delivery


@shared_task
def send_sms(message_id: str) -> None:
    delivery.deliver_message(message_id=UUID(message_id))


@shared_task
def sweep_outbox() -> None:
    """Publish the messages that are due for a retry, or whose task was lost."""
    delivery.fail_expired_messages()
    for message_id in delivery.list_due_message_ids():
        send_sms.delay(str(message_id))


@shared_task
def purge_old_sms() -> None:
    delivery.purge_old_messages()
