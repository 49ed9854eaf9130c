from django.db import DEFAULT_DB_ALIAS
from django.db.models import QuerySet
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from tarazu.accounts.models import Token, User
from tarazu.accounts.tokens import ALL_TOKENS, find_valid_token, record_token_use


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def __init__(self, tokens: QuerySet[Token] = ALL_TOKENS) -> None:
        """A view can annotate `tokens`, to read a value in the same query as the token."""
        self.tokens = tokens

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        token = find_valid_token(key=key, tokens=self.tokens)
        if token is None:
            raise AuthenticationFailed
        record_token_use(token=token)
        # Most views need only the id, and joining the user row nearly doubles this lookup's CPU.
        # The other fields are deferred: `load_seller` reads them in one query.
        return User.from_db(DEFAULT_DB_ALIAS, ["id"], [token.user_id]), token
