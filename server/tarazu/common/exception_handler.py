"""Turns every expected exception into a `{code, message}` response."""

import logging
from collections.abc import Iterator
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from django.contrib.auth import get_user_model
from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import Http404, JsonResponse, UnreadablePostError
from rest_framework import exceptions

from tarazu.common.errors import ErrorCode, ServiceError

logger = logging.getLogger(__name__)

DEPENDENCY_ERRORS = (OperationalError, InterfaceError, BotoCoreError, ClientError)
UNREADABLE_BODY_ERRORS = (
    exceptions.ParseError,
    exceptions.UnsupportedMediaType,
    SuspiciousOperation,
    UnreadablePostError,
)


def handle_exception(exception: Exception, context: object) -> JsonResponse | None:
    """DRF's exception handler. For None, DRF re-raises and Django logs a 500."""
    error = convert_exception(exception)
    return create_error_response(error) if error else None


def create_error_response(error: ServiceError) -> JsonResponse:
    details = {convert_to_camel_case(name): value for name, value in error.details.items()}
    body = {"code": error.code, "message": error.message, **details}
    response = JsonResponse(body, status=error.code.status)
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if "retryAfterSeconds" in details:
        response["Retry-After"] = str(details["retryAfterSeconds"])
    return response


def convert_exception(exception: Exception) -> ServiceError | None:
    if isinstance(exception, ServiceError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        return ServiceError(ErrorCode.NOT_AUTHENTICATED, "Token is missing, expired or revoked.")
    if isinstance(exception, get_user_model().DoesNotExist):
        return ServiceError(ErrorCode.NOT_AUTHENTICATED, "User was erased during the request.")
    if isinstance(exception, Http404 | exceptions.NotFound):
        return ServiceError(ErrorCode.NOT_FOUND, "Resource does not exist.")
    if isinstance(exception, exceptions.MethodNotAllowed):
        return ServiceError(ErrorCode.METHOD_NOT_ALLOWED, str(exception))
    if isinstance(exception, UNREADABLE_BODY_ERRORS):
        message = f"Request is malformed: {exception}"
        return ServiceError(ErrorCode.VALIDATION_FAILED, message, fields={"body": ["malformed"]})
    if isinstance(exception, DEPENDENCY_ERRORS):
        logger.error("Database or object store call failed", exc_info=exception)
        return ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "A dependency is unavailable.")
    return None


def convert_validation_error(exception: exceptions.ValidationError) -> ServiceError:
    fields: dict[str, list[str]] = {}
    for field, code in flatten_codes(exception.get_codes(), path=()):
        fields.setdefault(field, []).append(code)
    message = f"Invalid fields: {', '.join(fields)}."
    return ServiceError(ErrorCode.VALIDATION_FAILED, message, fields=fields)


def flatten_codes(codes: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield `(field, code)` pairs. A nested field is named by its path: `items.0.estWeightKg`."""
    if isinstance(codes, dict):
        for name, child in codes.items():
            child_path = path if name == "non_field_errors" else (*path, str(name))
            yield from flatten_codes(child, child_path)
    elif isinstance(codes, list):
        for index, child in enumerate(codes):
            yield from flatten_codes(child, path if isinstance(child, str) else (*path, str(index)))
    else:
        yield ".".join(path) or "body", codes


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
