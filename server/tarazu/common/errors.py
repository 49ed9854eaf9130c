from enum import StrEnum


class ErrorCode(StrEnum):
    """The `code` of an error response. The app has its own text for each."""

    BAD_REQUEST = "bad_request"
    NOT_AUTHENTICATED = "not_authenticated"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    SLOT_FULL = "slot_full"
    SLOT_UNAVAILABLE = "slot_unavailable"
    CHANGE_DEADLINE_PASSED = "change_deadline_passed"
    RESCHEDULE_LIMIT_REACHED = "reschedule_limit_reached"
    ORDER_CLOSED = "order_closed"
    ADDRESS_IN_USE = "address_in_use"
    AREA_INACTIVE = "area_inactive"
    DRAFT_EXPIRED = "draft_expired"
    DRAFT_ALREADY_SUBMITTED = "draft_already_submitted"
    OPEN_ORDER_LIMIT_REACHED = "open_order_limit_reached"
    ADDRESS_LIMIT_REACHED = "address_limit_reached"
    UPLOAD_LIMIT_REACHED = "upload_limit_reached"
    DELETION_PENDING = "deletion_pending"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    PIN_INCORRECT = "pin_incorrect"
    PIN_EXPIRED = "pin_expired"
    PHOTO_INVALID = "photo_invalid"
    PHONE_LOCKED = "phone_locked"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    @property
    def status(self) -> int:
        return _STATUS_BY_CODE.get(self, 409)


# Every other code is a 409: a valid request that the current state does not allow.
_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.PIN_INCORRECT: 422,
    ErrorCode.PIN_EXPIRED: 422,
    ErrorCode.PHOTO_INVALID: 422,
    ErrorCode.PHONE_LOCKED: 423,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ServiceError(Exception):
    """A refusal. The API returns it as `{code, message}` plus `details` in camelCase."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class FieldError(ServiceError):
    """A `validation_failed` refusal of one request field, named as in the API."""

    def __init__(self, field: str, code: str) -> None:
        message = f"Field {field} is invalid: {code}."
        super().__init__(ErrorCode.VALIDATION_FAILED, message, fields={field: [code]})
