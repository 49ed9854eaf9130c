from rest_framework import serializers

from tarazu.areas.models import Area


class AreaSerializer(serializers.Serializer[Area]):
    """An area in which pickups are offered."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radiusKm = serializers.FloatField()
    active = serializers.BooleanField()
