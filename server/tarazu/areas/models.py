from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Lower

from tarazu.common.models import UuidModel


class Area(UuidModel):
    """A locality in which pickups are offered."""

    name = models.CharField(max_length=80)
    name_hi = models.CharField("Hindi name", max_length=80, blank=True)
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    radius_km = models.FloatField(
        "radius (km)",
        default=5,
        validators=[MinValueValidator(0.1), MaxValueValidator(100)],
        help_text="Sellers see a warning when their address pin is farther from the centre.",
    )
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="Turn this off to stop new bookings here. Existing orders are kept.",
    )

    class Meta:
        ordering = ("name",)
        constraints = (
            models.UniqueConstraint(
                Lower("name"),
                name="area_name_unique",
                violation_error_message="An area with this name already exists.",
            ),
        )

    def __str__(self) -> str:
        return self.name
