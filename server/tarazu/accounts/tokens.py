import hashlib
import secrets
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet, Subquery
from django.utils import timezone

from tarazu.accounts.models import Token, User
from tarazu.common.live_updates import publish_tokens_revoked

TOKEN_IDLE_TIMEOUT = timedelta(days=30)
# `last_used_at` is written at most this often, so that reads stay reads.
LAST_USE_RESOLUTION = timedelta(hours=1)

TokenRows = QuerySet[Token, tuple[Any, ...]]


class ValidToken(NamedTuple):
    """The columns that authentication reads on every request. A tuple costs less than a model."""

    digest: str
    user_id: UUID
    last_used_at: datetime
    extra_values: list[Any]


def select_token_rows(*extra_columns: Subquery) -> TokenRows:
    """Build a queryset for `find_valid_token`. `extra_columns` become its `extra_values`."""
    return Token.objects.values_list("user_id", "last_used_at", *extra_columns)


TOKEN_ROWS = select_token_rows()


def hash_token_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def issue_token(*, user: User) -> str:
    """Create a token and return its key, which cannot be read again."""
    key = secrets.token_urlsafe(32)
    Token.objects.create(digest=hash_token_key(key), user=user)
    return key


def find_valid_token(*, key: str, token_rows: TokenRows = TOKEN_ROWS) -> ValidToken | None:
    """Return the token for `key`, or None if it is expired or revoked."""
    digest = hash_token_key(key)
    for user_id, last_used_at, *extra_values in token_rows.filter(digest=digest):
        if timezone.now() - last_used_at < TOKEN_IDLE_TIMEOUT:
            return ValidToken(digest, user_id, last_used_at, extra_values)
    return None


def record_token_use(*, token: ValidToken) -> None:
    now = timezone.now()
    if now - token.last_used_at >= LAST_USE_RESOLUTION:
        Token.objects.filter(digest=token.digest).update(last_used_at=now)


def revoke_token(*, token: ValidToken) -> None:
    Token.objects.filter(digest=token.digest).delete()
    publish_tokens_revoked(user_id=token.user_id)


def revoke_all_tokens(*, user: User) -> None:
    user.tokens.all().delete()
    publish_tokens_revoked(user_id=user.id)


def purge_expired_tokens() -> None:
    Token.objects.filter(last_used_at__lte=timezone.now() - TOKEN_IDLE_TIMEOUT).delete()
