"""Signed photo URLs, which image components load without an Authorization header."""

import time
from uuid import UUID

from django.core.signing import BadSignature, Signer
from django.http import HttpRequest

from tarazu.orders.models import PhotoVariant

# A URL is the same for one period, so that image caches work, and is valid through the next.
PERIOD_SECONDS = 24 * 60 * 60
SIGNER_SALT = "tarazu.orders.photo"


class PhotoUrlBuilder:
    """Builds the absolute photo URLs of one response."""

    def __init__(self, request: HttpRequest) -> None:
        self.root_url = request.build_absolute_uri("/")
        self.expires = (int(time.time()) // PERIOD_SECONDS + 2) * PERIOD_SECONDS
        self.signer = Signer(salt=SIGNER_SALT)

    def build_url(self, photo_id: UUID | str, variant: PhotoVariant) -> str:
        signature = self.signer.signature(_format_payload(photo_id, variant, self.expires))
        query = f"expires={self.expires}&signature={signature}"
        return f"{self.root_url}photos/{photo_id}/{variant}?{query}"


def is_signature_valid(*, photo_id: UUID, variant: str, expires: int, signature: str) -> bool:
    payload = _format_payload(photo_id, variant, expires)
    try:
        return (
            Signer(salt=SIGNER_SALT).unsign(f"{payload}:{signature}") == payload
            and time.time() < expires
        )
    except BadSignature:
        return False


def _format_payload(photo_id: UUID | str, variant: str, expires: int) -> str:
    return f"{photo_id}/{variant}/{expires}"
