from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from tarazu.common.models import UuidModel
from tarazu.orders.models.order import Order

DRAFT_LIFETIME = timedelta(days=7)


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def format_storage_key(photo_id: UUID | str, variant: PhotoVariant) -> str:
    return f"photos/{photo_id}/{variant}.jpg"


class OrderDraft(UuidModel):
    """Holds photos until Submit, which creates an order with the same id.

    The row stays after Submit, because it counts towards the daily limit on drafts.
    """

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="drafts"
    )
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Draft {self.id}"


class OrderPhoto(UuidModel):
    """A photo of a draft or of an order.

    A row with neither is detached: its upload is unfinished or it was discarded. A row is written
    before its objects and deleted after them, so the object store never holds an untracked file.
    """

    draft = models.ForeignKey(
        OrderDraft, on_delete=models.SET_NULL, null=True, related_name="photos"
    )
    order = models.ForeignKey(
        Order, on_delete=models.PROTECT, null=True, related_name="photos", db_index=False
    )
    sort_index = models.PositiveSmallIntegerField(default=0)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    uploaded_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ("sort_index",)
        indexes = (
            # With `id`, the order list reads only this index.
            models.Index(fields=("order", "sort_index"), include=("id",), name="photo_by_order"),
            models.Index(
                fields=("uploaded_at",), condition=Q(draft=None, order=None), name="photo_detached"
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(draft=None) | Q(order=None), name="photo_has_at_most_one_owner"
            ),
        )

    def __str__(self) -> str:
        return f"Photo {self.id}"

    def get_storage_key(self, variant: PhotoVariant = PhotoVariant.FULL) -> str:
        return format_storage_key(self.id, variant)
