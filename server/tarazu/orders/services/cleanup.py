"""Deletion of photos and drafts that nothing needs any more."""

from collections.abc import Collection, Iterable
from datetime import timedelta

from django.utils import timezone

from tarazu.orders.models import OrderDraft, OrderPhoto
from tarazu.orders.models.photo import DRAFT_LIFETIME
from tarazu.orders.photo_files import delete_photo_files

# Far longer than any request, so that a purge never removes what a running request is using.
GRACE_PERIOD = timedelta(minutes=10)


def delete_photos(photos: Iterable[OrderPhoto]) -> None:
    """Delete each photo's objects and then its row, so that a failure can be retried."""
    for photo in photos:
        delete_photo_files(photo)
        photo.delete()


def delete_discarded_photos(*, photo_ids: Collection[str]) -> None:
    delete_photos(OrderPhoto.objects.filter(id__in=photo_ids, draft=None, order=None))


def purge_expired_drafts() -> None:
    """Delete expired drafts with their photos, and the photos that were left detached."""
    cutoff = timezone.now() - GRACE_PERIOD
    OrderDraft.objects.filter(created_at__lte=cutoff - DRAFT_LIFETIME).delete()
    delete_photos(OrderPhoto.objects.filter(draft=None, order=None, uploaded_at__lte=cutoff))
