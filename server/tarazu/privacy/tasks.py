from uuid import UUID

from celery import shared_task

from tarazu.common.exception_handler import DEPENDENCY_ERRORS
from tarazu.privacy import services


@shared_task(autoretry_for=DEPENDENCY_ERRORS, retry_backoff=10, max_retries=8)
def erase_user(user_id: str) -> None:
    services.erase_user(user_id=UUID(user_id))


@shared_task
def erase_overdue_users() -> None:
    for user_id in services.list_overdue_user_ids():
        erase_user.delay(str(user_id))
