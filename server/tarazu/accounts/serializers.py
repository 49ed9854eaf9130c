from typing import Any

from rest_framework import serializers

from tarazu.accounts.models import User
from tarazu.accounts.validation import clean_phone, clean_pin
from tarazu.common.languages import Language


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    phone = serializers.CharField(help_text="E.164.")
    createdAt = serializers.DateTimeField(source="created_at")
    areaId = serializers.UUIDField(source="area_id", allow_null=True)
    language = serializers.ChoiceField(Language.choices)
    deletionRequestedAt = serializers.DateTimeField(source="deletion_requested_at", allow_null=True)
    deletionDueAt = serializers.DateTimeField(
        source="deletion_due_at",
        allow_null=True,
        help_text="When the data is erased at the latest.",
    )


class ProfileSerializer(serializers.Serializer[None]):
    areaId = serializers.UUIDField(source="area_id", required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class PinSerializer(serializers.Serializer[None]):
    phone = serializers.CharField(max_length=40, help_text="An Indian mobile number, as typed.")
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="The language that the app is showing."
    )

    def validate_phone(self, value: str) -> str:
        return clean_phone(value)


class SignInSerializer(PinSerializer):
    code = serializers.CharField(max_length=20, help_text="The 6-digit PIN.")

    def validate_code(self, value: str) -> str:
        return clean_pin(value)


class ResendDelaySerializer(serializers.Serializer[dict[str, Any]]):
    resendAfterSeconds = serializers.IntegerField()


class SessionSerializer(serializers.Serializer[dict[str, Any]]):
    token = serializers.CharField()
    user = UserSerializer()
