from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from tarazu.accounts.pins import count_pin_request
from tarazu.accounts.serializers import PinSerializer


def get_ip_address(request: HttpRequest) -> str:
    """Return the client's address, trusting only the X-Forwarded-For entries of our own proxies."""
    return BaseThrottle().get_ident(Request(request))


class PinRequestThrottle(BaseThrottle):
    """Limits PIN requests per number and per IP address.

    DRF's own throttles read and write a cache without a lock, so parallel requests pass them.
    """

    def allow_request(self, request: Request, view: APIView) -> bool:
        serializer = PinSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        count_pin_request(
            phone=serializer.validated_data["phone"], ip_address=self.get_ident(request)
        )
        # A refusal is raised above, because it carries more than DRF's `wait()` can.
        return True
