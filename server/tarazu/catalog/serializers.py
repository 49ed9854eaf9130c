"""The response serializers only describe the schema: rendering.py and the views build bodies."""

from rest_framework import serializers

from tarazu.areas.models import Area
from tarazu.catalog.models import Category, RateItem, Unit
from tarazu.catalog.selectors import RateHistoryPoint


class AreaSerializer(serializers.Serializer[Area]):
    """An area in which pickups are offered."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radiusKm = serializers.FloatField()
    active = serializers.BooleanField()


class CategorySerializer(serializers.Serializer[Category]):
    """A group of items of similar value. `medianKgRateInr` is null without a kg rate."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    color = serializers.CharField()
    iconUrl = serializers.URLField(allow_null=True)
    sortOrder = serializers.IntegerField()
    medianKgRateInr = serializers.FloatField(allow_null=True)


class RateItemSerializer(serializers.Serializer[RateItem]):
    """`previousRateInr` and `rateChangedAt` are null until the rate first changes."""

    id = serializers.UUIDField()
    categoryId = serializers.UUIDField()
    name = serializers.CharField()
    nameHi = serializers.CharField(allow_null=True)
    searchTerms = serializers.CharField(allow_blank=True)
    unit = serializers.ChoiceField(Unit.choices)
    rateInr = serializers.FloatField()
    previousRateInr = serializers.FloatField(allow_null=True)
    rateChangedAt = serializers.DateTimeField(allow_null=True)
    updatedAt = serializers.DateTimeField()


class RateQuerySerializer(serializers.Serializer[None]):
    categoryId = serializers.UUIDField(required=False)


class RateHistoryPointSerializer(serializers.Serializer[RateHistoryPoint]):
    """The rate at the end of a day in India Standard Time."""

    date = serializers.DateField()
    rateInr = serializers.FloatField()
