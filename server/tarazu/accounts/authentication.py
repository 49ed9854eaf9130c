from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from tarazu.accounts.models import Token, User
from tarazu.accounts.tokens import authenticate_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        token = authenticate_token(key=key)
        if token is None:
            raise AuthenticationFailed
        return token.user, token
