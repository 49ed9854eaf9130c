from typing import cast

from rest_framework.request import Request

from tarazu.accounts.models import User


def get_seller(request: Request) -> User:
    """Return the user of a request that passed the IsAuthenticated permission."""
    return cast(User, request.user)
