"""Django's error views, answering in the API's format except on paths that serve HTML."""

from django.http import HttpRequest, HttpResponse
from django.views import defaults

from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.exception_handler import create_error_response
from tarazu.common.middleware import is_page_request


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_page_request(request):
        return defaults.bad_request(request, exception)
    return create_error_response(ServiceError(ErrorCode.BAD_REQUEST, "Request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_page_request(request):
        return defaults.page_not_found(request, exception)
    return create_error_response(ServiceError(ErrorCode.NOT_FOUND, "Resource does not exist."))


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if is_page_request(request):
        return defaults.server_error(request)
    return create_error_response(ServiceError(ErrorCode.INTERNAL_ERROR, "Unexpected error."))
