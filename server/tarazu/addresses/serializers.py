import re
from typing import Any

from rest_framework import serializers

from tarazu.addresses.models import MAX_FIELD_LENGTH, PINCODE_PATTERN
from tarazu.common.digits import normalize_digits


class OptionalTextField(serializers.CharField):
    """Text that is "" in the database and null in a response when it is absent."""

    def __init__(self, **options: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, **options)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return "" if data is serializers.empty else super().run_validation(data) or ""

    def to_representation(self, value: str) -> Any:
        return value or None


class AddressFieldsSerializer(serializers.Serializer[None]):
    """`lat` and `lng` are the optional pin: send both or neither."""

    label = serializers.CharField(max_length=MAX_FIELD_LENGTH)  # type: ignore[assignment]
    line1 = serializers.CharField(max_length=MAX_FIELD_LENGTH)
    landmark = OptionalTextField(max_length=MAX_FIELD_LENGTH, required=False)
    areaId = serializers.UUIDField(source="area_id")
    pincode = serializers.CharField(
        max_length=20, help_text="Six digits in any script. Spaces and hyphens are ignored."
    )
    lat = serializers.FloatField(min_value=-90, max_value=90, allow_null=True, default=None)
    lng = serializers.FloatField(min_value=-180, max_value=180, allow_null=True, default=None)

    def validate_pincode(self, text: str) -> str:
        pincode = re.sub(r"[\s-]", "", normalize_digits(text))
        if not re.fullmatch(PINCODE_PATTERN, pincode):
            raise serializers.ValidationError("pincode must have 6 digits.", code="invalid")
        return pincode

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["lat"] is None) != (attrs["lng"] is None):
            missing_field = "lat" if attrs["lat"] is None else "lng"
            raise serializers.ValidationError(
                {missing_field: "lat and lng must be sent together."}, code="required"
            )
        return attrs


class PostalAddressSerializer(serializers.Serializer[Any]):
    """Where a pickup takes place."""

    label = serializers.CharField()  # type: ignore[assignment]
    line1 = serializers.CharField()
    landmark = OptionalTextField()
    areaId = serializers.UUIDField(source="area_id")
    areaName = serializers.CharField(source="area.name")
    areaNameHi = OptionalTextField(source="area.name_hi")
    pincode = serializers.CharField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)


class AddressSerializer(PostalAddressSerializer):
    """A saved address."""

    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id")
