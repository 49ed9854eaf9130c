from django.db import transaction
from django.utils import timezone

from tarazu.accounts.models import User
from tarazu.accounts.tokens import revoke_all_tokens


@transaction.atomic
def request_deletion(*, user: User) -> None:
    if user.deletion_requested_at is None:
        user.deletion_requested_at = timezone.now()
        user.save(update_fields=["deletion_requested_at"])
    revoke_all_tokens(user=user)


def withdraw_deletion(*, user: User) -> None:
    user.deletion_requested_at = None
    User.objects.filter(id=user.id).update(deletion_requested_at=None)
