"""OpenAPI descriptions of error responses."""

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from tarazu.common.errors import ErrorCode

# What any endpoint with a JSON body can return.
BODY_ERRORS = (ErrorCode.VALIDATION_FAILED, ErrorCode.PAYLOAD_TOO_LARGE)


class ApiErrorSerializer(serializers.Serializer[None]):
    code = serializers.ChoiceField([(code.value, code.name) for code in ErrorCode])
    message = serializers.CharField(help_text="Technical English, for logs.")
    attemptsRemaining = serializers.IntegerField(required=False)
    retryAfterSeconds = serializers.IntegerField(required=False)
    hasLivePin = serializers.BooleanField(
        required=False, help_text="With `rate_limited`: whether an earlier PIN still works."
    )

    def get_fields(self) -> dict[str, serializers.Field]:  # type: ignore[type-arg]
        # As a class attribute, `fields` would shadow Serializer.fields.
        codes_by_field = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="Error codes by field path, such as `items.0.estWeightKg`.",
        )
        return {**super().get_fields(), "fields": codes_by_field}


def describe_errors(*codes: ErrorCode, is_public: bool = False) -> dict[int, OpenApiResponse]:
    """Return `extend_schema` responses for `codes`, a 503, and a 401 unless `is_public`."""
    all_codes = {*codes, ErrorCode.SERVICE_UNAVAILABLE}
    if not is_public:
        all_codes.add(ErrorCode.NOT_AUTHENTICATED)
    return {
        status: OpenApiResponse(
            ApiErrorSerializer,
            description=", ".join(sorted(code for code in all_codes if code.status == status)),
        )
        for status in sorted({code.status for code in all_codes})
    }
