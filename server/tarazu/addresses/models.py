from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tarazu.areas.models import Area
from tarazu.common.models import UuidModel

MAX_FIELD_LENGTH = 200
PINCODE_PATTERN = r"^[1-9][0-9]{5}$"


class Address(UuidModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="addresses"
    )
    label = models.CharField(max_length=MAX_FIELD_LENGTH)
    line1 = models.CharField("house and street", max_length=MAX_FIELD_LENGTH)
    landmark = models.CharField(max_length=MAX_FIELD_LENGTH, blank=True)
    area = models.ForeignKey(Area, on_delete=models.PROTECT, related_name="+")
    pincode = models.CharField(max_length=6)
    lat = models.FloatField("latitude", null=True, blank=True)
    lng = models.FloatField("longitude", null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        ordering = ("created_at", "id")
        verbose_name_plural = "addresses"
        constraints = (
            models.CheckConstraint(
                condition=Q(pincode__regex=PINCODE_PATTERN), name="address_pincode_valid"
            ),
            models.CheckConstraint(
                condition=Q(lat__isnull=True, lng__isnull=True)
                | Q(lat__isnull=False, lng__isnull=False),
                name="address_coordinates_paired",
            ),
        )

    def __str__(self) -> str:
        return self.label
