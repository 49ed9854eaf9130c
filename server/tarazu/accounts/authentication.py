from django.db import DEFAULT_DB_ALIAS
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from tarazu.accounts.models import User
from tarazu.accounts.tokens import (
    TOKEN_ROWS,
    TokenRows,
    ValidToken,
    find_valid_token,
    record_token_use,
)


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def __init__(self, token_rows: TokenRows = TOKEN_ROWS) -> None:
        """A view can pass its own `token_rows`, to read a value in the same query as the token."""
        self.token_rows = token_rows

    def authenticate_credentials(self, key: str) -> tuple[User, ValidToken]:
        token = find_valid_token(key=key, token_rows=self.token_rows)
        if token is None:
            raise AuthenticationFailed
        record_token_use(token=token)
        # Most views need only the id, and joining the user row nearly doubles this lookup's CPU.
        # The other fields are deferred: `load_seller` reads them in one query.
        return User.from_db(DEFAULT_DB_ALIAS, ["id"], [token.user_id]), token
