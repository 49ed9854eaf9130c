from celery import shared_task

from tarazu.orders.services import cleanup, sms


@shared_task
def send_pickup_reminders() -> None:
    sms.queue_due_reminders()


@shared_task
def delete_discarded_photos(photo_ids: list[str]) -> None:
    cleanup.delete_discarded_photos(photo_ids=photo_ids)


@shared_task
def purge_expired_drafts() -> None:
    cleanup.purge_expired_drafts()
