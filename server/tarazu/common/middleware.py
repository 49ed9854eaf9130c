import logging
import re
import time
import uuid
from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.contrib.auth.middleware import AuthenticationMiddleware
from django.contrib.messages.middleware import MessageMiddleware
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin

from tarazu.common.logs import current_request_id

logger = logging.getLogger("tarazu.request")

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")


def is_page_request(request: HttpRequest) -> bool:
    return request.path_info.startswith(settings.PAGE_PATH_PREFIXES)


class RequestLogMiddleware:
    """Gives each request an id, taken from the proxy's X-Request-ID if valid, and logs one line."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = request.META.get("HTTP_X_REQUEST_ID", "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid.uuid4().hex
        current_request_id.set(request_id)
        start_time = time.perf_counter()

        response = self.get_response(request)

        response["X-Request-ID"] = request_id
        duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
        # The route, unlike the URL, holds no signature and no search text.
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(unmatched)"
        status = response.status_code
        extra = {"route": route, "status": status, "duration_ms": duration_ms}
        logger.info("%s %s %s", request.method, route, status, extra=extra)
        return response


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps a response out of every HTTP cache, unless its view has set Cache-Control."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response


class PageOnlyMixin(MiddlewareMixin):
    """Skips a middleware on API requests, which have no cookies and serve no HTML."""

    def __call__(self, request: HttpRequest) -> Any:
        if is_page_request(request):
            return super().__call__(request)
        return self.get_response(request)


class PageSessionMiddleware(PageOnlyMixin, SessionMiddleware):
    pass


class PageAuthenticationMiddleware(PageOnlyMixin, AuthenticationMiddleware):
    pass


class PageMessageMiddleware(PageOnlyMixin, MessageMiddleware):
    pass
