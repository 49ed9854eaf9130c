from collections.abc import Hashable, Sequence
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tarazu.addresses.serializers import OptionalTextField
from tarazu.orders.models import MAX_TEXT_LENGTH, OrderStatus, ProblemType
from tarazu.orders.models.records import MAX_WEIGHT_KG
from tarazu.orders.selectors import Cursor
from tarazu.orders.services.booking import BookingItem

MAX_PHOTO_COUNT = 5
MAX_ITEM_COUNT = 50
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def encode_cursor(cursor: Cursor) -> str:
    return f"{(cursor.created_at - UNIX_EPOCH) // MICROSECOND}_{cursor.id.hex}"


@extend_schema_field(str)
class CursorField(serializers.Field[Cursor, str, str, None]):
    def to_internal_value(self, data: str) -> Cursor:
        microseconds, _, order_id = data.partition("_")
        try:
            return Cursor(UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(order_id))
        except (ValueError, OverflowError):
            raise serializers.ValidationError("cursor is malformed.", code="invalid") from None


class OrderQuerySerializer(serializers.Serializer[None]):
    status = serializers.ListField(
        child=serializers.ChoiceField(OrderStatus.choices),
        required=False,
        help_text="May repeat. Without it, every status is listed.",
    )
    cursor = CursorField(required=False, help_text="The `next` value of the previous page.")


class PhotoQuerySerializer(serializers.Serializer[None]):
    expires = serializers.IntegerField()
    signature = serializers.CharField()


class PhotoUploadSerializer(serializers.Serializer[None]):
    photo = serializers.FileField(
        allow_empty_file=True, help_text="JPEG, PNG or WebP, at most 10 MB and 20 megapixels."
    )


class BookingItemSerializer(serializers.Serializer[None]):
    categoryId = serializers.UUIDField(source="category_id")
    estWeightKg = serializers.DecimalField(
        source="est_weight_kg",
        max_digits=7,
        decimal_places=2,
        min_value=Decimal("0.01"),
        max_value=MAX_WEIGHT_KG,
        allow_null=True,
        default=None,
    )


class BookingSerializer(serializers.Serializer[None]):
    draftId = serializers.UUIDField(source="draft_id")
    photoIds = serializers.ListField(
        source="photo_ids", child=serializers.UUIDField(), min_length=1, max_length=MAX_PHOTO_COUNT
    )
    items = serializers.ListField(
        child=BookingItemSerializer(), min_length=1, max_length=MAX_ITEM_COUNT
    )
    addressId = serializers.UUIDField(source="address_id")
    slotStart = serializers.DateTimeField(source="slot_start")
    notes = OptionalTextField(max_length=MAX_TEXT_LENGTH, required=False)

    def validate_photoIds(self, photo_ids: list[UUID]) -> list[UUID]:  # noqa: N802
        validate_unique(photo_ids)
        return photo_ids

    def validate_items(self, items: list[BookingItem]) -> list[BookingItem]:
        validate_unique([item["category_id"] for item in items])
        return items


class RescheduleSerializer(serializers.Serializer[None]):
    slotStart = serializers.DateTimeField(source="slot_start")


class CancellationSerializer(serializers.Serializer[None]):
    reason = OptionalTextField(max_length=MAX_TEXT_LENGTH, required=False)


class ProblemReportSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(ProblemType.choices, source="problem_type")
    notes = OptionalTextField(max_length=MAX_TEXT_LENGTH, required=False)


def validate_unique(ids: Sequence[Hashable]) -> None:
    if len(set(ids)) != len(ids):
        raise serializers.ValidationError("An id is listed more than once.", code="duplicate")
