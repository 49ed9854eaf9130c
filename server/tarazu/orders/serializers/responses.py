"""The OpenAPI schemas of the responses. representations.py builds the order and photo bodies."""

from rest_framework import serializers

from tarazu.addresses.serializers import PostalAddressSerializer
from tarazu.catalog.models import Unit
from tarazu.orders.models import Actor, OrderDraft, OrderEventType, OrderStatus, PaymentMethod
from tarazu.orders.selectors import Summary


class DraftSerializer(serializers.Serializer[OrderDraft]):
    id = serializers.UUIDField()


class OrderPhotoSerializer(serializers.Serializer[None]):
    """The URLs need no token and are valid for 24 to 48 hours."""

    id = serializers.UUIDField()
    storageKey = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    uploadedAt = serializers.DateTimeField()
    url = serializers.URLField()
    thumbnailUrl = serializers.URLField()


class OrderItemSerializer(serializers.Serializer[None]):
    """Carries its category's names and colour, so that a retired category still reads."""

    categoryId = serializers.UUIDField()
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    color = serializers.CharField()
    estWeightKg = serializers.FloatField(allow_null=True)


class OrderEventSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(OrderEventType.choices)
    occurredAt = serializers.DateTimeField()
    actor = serializers.ChoiceField(Actor.choices)


class CollectorSerializer(serializers.Serializer[None]):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True, help_text="Null once the order is closed.")


class ReceiptLineSerializer(serializers.Serializer[None]):
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    unit = serializers.ChoiceField(Unit.choices)
    quantity = serializers.FloatField()
    rateInr = serializers.FloatField()
    amountInr = serializers.FloatField()


class BaseOrderSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    status = serializers.ChoiceField(OrderStatus.choices)
    slotStart = serializers.DateTimeField()
    slotEnd = serializers.DateTimeField()
    quotedInr = serializers.FloatField(allow_null=True)
    finalInr = serializers.FloatField(allow_null=True)
    createdAt = serializers.DateTimeField()


class OrderRowSerializer(BaseOrderSerializer):
    categoryIds = serializers.ListField(child=serializers.UUIDField())
    addressLabel = serializers.CharField()
    thumbnailUrl = serializers.URLField(allow_null=True)


class OrderSerializer(BaseOrderSerializer):
    userId = serializers.UUIDField()
    notes = serializers.CharField(allow_null=True)
    modifiableUntil = serializers.DateTimeField(
        help_text="The last moment at which an open order can be cancelled or rescheduled."
    )
    rescheduleCount = serializers.IntegerField()
    reschedulesRemaining = serializers.IntegerField()
    addressId = serializers.UUIDField(
        allow_null=True, help_text="Null once the saved address is deleted."
    )
    address = PostalAddressSerializer()
    items = OrderItemSerializer(many=True)
    photos = OrderPhotoSerializer(many=True)
    events = OrderEventSerializer(many=True, help_text="Oldest first.")
    collector = CollectorSerializer(allow_null=True)
    receiptLines = ReceiptLineSerializer(
        many=True, help_text="Empty until completion, and if only a total was recorded."
    )
    paymentMethod = serializers.ChoiceField(PaymentMethod.choices, allow_null=True)
    cancelledBy = serializers.ChoiceField(Actor.choices, allow_null=True)
    cancelReason = serializers.CharField(allow_null=True)
    isProblemReported = serializers.BooleanField()


class OrderPageSerializer(serializers.Serializer[None]):
    results = OrderRowSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="The `cursor` of the next page.")


class SummarySerializer(serializers.Serializer[Summary]):
    completedOrderCount = serializers.IntegerField(source="completed_order_count")
    totalEarningsInr = serializers.FloatField(source="total_earnings_inr")
    soldWeightKg = serializers.FloatField(
        source="sold_weight_kg", help_text="The sum of the receipt lines that were weighed."
    )
