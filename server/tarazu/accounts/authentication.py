from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from tarazu.accounts.models import Token, User
from tarazu.accounts.tokens import find_valid_token, record_token_use


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        token = find_valid_token(key=key)
        if token is None:
            raise AuthenticationFailed
        record_token_use(token=token)
        return token.user, token
