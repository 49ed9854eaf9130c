import hashlib
import secrets
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from tarazu.accounts.models import Token, User
from tarazu.common.live_updates import publish_tokens_revoked

TOKEN_IDLE_TIMEOUT = timedelta(days=30)
# `last_used_at` is written at most this often, so that reads stay reads.
LAST_USE_RESOLUTION = timedelta(hours=1)
ALL_TOKENS = Token.objects.all()


def hash_token_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def issue_token(*, user: User) -> str:
    """Create a token and return its key, which cannot be read again."""
    key = secrets.token_urlsafe(32)
    Token.objects.create(digest=hash_token_key(key), user=user)
    return key


def find_valid_token(*, key: str, tokens: QuerySet[Token] = ALL_TOKENS) -> Token | None:
    """Return the token for `key`, or None if it is expired or revoked."""
    try:
        token = tokens.get(digest=hash_token_key(key))
    except Token.DoesNotExist:
        return None
    is_expired = timezone.now() - token.last_used_at >= TOKEN_IDLE_TIMEOUT
    return None if is_expired else token


def record_token_use(*, token: Token) -> None:
    now = timezone.now()
    if now - token.last_used_at >= LAST_USE_RESOLUTION:
        Token.objects.filter(digest=token.digest).update(last_used_at=now)


def revoke_token(*, token: Token) -> None:
    token.delete()
    publish_tokens_revoked(user_id=token.user_id)


def revoke_all_tokens(*, user: User) -> None:
    user.tokens.all().delete()
    publish_tokens_revoked(user_id=user.id)


def purge_expired_tokens() -> None:
    Token.objects.filter(last_used_at__lte=timezone.now() - TOKEN_IDLE_TIMEOUT).delete()
