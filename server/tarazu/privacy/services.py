"""Deletion requests and their fulfilment. Each holds the user's row lock, as booking does."""

import logging
from datetime import timedelta
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.utils import timezone

from tarazu.accounts.models import PhoneVerification, User
from tarazu.accounts.services import lock_user
from tarazu.accounts.tokens import revoke_all_tokens
from tarazu.notifications.models import SmsMessage
from tarazu.orders.models import ProblemReport
from tarazu.orders.services.erasure import anonymize_orders, cancel_modifiable_orders
from tarazu.privacy.models import DeletionRequest

logger = logging.getLogger(__name__)

# Two days before the promised 30, which leaves time for retries.
AUTOMATIC_ERASURE_AGE = timedelta(days=28)


@transaction.atomic
def request_deletion(*, user_id: UUID) -> User:
    """Record the request and sign the seller out everywhere. A repeat keeps the first due date."""
    user = lock_user(user_id=user_id)
    if user.deletion_requested_at is None:
        user.deletion_requested_at = timezone.now()
        user.save(update_fields=["deletion_requested_at"])
    revoke_all_tokens(user=user)
    cancel_modifiable_orders(user=user)
    return user


@transaction.atomic
def withdraw_deletion(*, user_id: UUID) -> User:
    user = lock_user(user_id=user_id)
    user.deletion_requested_at = None
    user.save(update_fields=["deletion_requested_at"])
    return user


def list_overdue_user_ids() -> list[UUID]:
    cutoff = timezone.now() - AUTOMATIC_ERASURE_AGE
    overdue_requests = DeletionRequest.objects.filter(deletion_requested_at__lte=cutoff)
    return list(overdue_requests.values_list("id", flat=True))


@transaction.atomic
def erase_user(*, user_id: UUID) -> None:
    """Erase a seller whose request is pending. If this raises, the request stays in the queue."""
    user = DeletionRequest.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        return
    # The log entries are found through the orders, so they go while those are still linked.
    delete_admin_log_entries(user)
    anonymize_orders(user=user)
    revoke_all_tokens(user=user)
    SmsMessage.objects.filter(phone=user.phone).delete()
    PhoneVerification.objects.filter(phone=user.phone).delete()
    user.delete()
    logger.info("Erased a seller's data")


def delete_admin_log_entries(user: User) -> None:
    object_ids = [
        user.id,
        *user.addresses.values_list("id", flat=True),
        *user.orders.values_list("id", flat=True),
        *ProblemReport.objects.filter(order__user=user).values_list("id", flat=True),
    ]
    LogEntry.objects.filter(object_id__in=[str(object_id) for object_id in object_ids]).delete()
