"""Drafts and the photos that are uploaded to them."""

from datetime import timedelta
from typing import IO
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef
from django.utils import timezone

from tarazu.accounts.models import User
from tarazu.accounts.services import lock_user
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.expressions import CachedArraySubquery, CachedSubquery
from tarazu.orders.images import process_photo
from tarazu.orders.models import Order, OrderDraft, OrderPhoto, PhotoVariant
from tarazu.orders.models.photo import DRAFT_LIFETIME
from tarazu.orders.photo_files import write_photo

MAX_DRAFTS_PER_DAY = 30
MAX_UPLOADS_PER_DRAFT = 30

# Built once, because resolving its subqueries costs more than running them.
_DRAFTS_WITH_CONTENTS = OrderDraft.objects.annotate(
    order_id=CachedSubquery(Order.objects.filter(id=OuterRef("id")).values("id")),
    photo_ids=CachedArraySubquery(OrderPhoto.objects.filter(draft=OuterRef("id")).values("id")),
)


@transaction.atomic
def create_draft(*, user: User) -> OrderDraft:
    require_no_deletion_request(lock_user(user_id=user.id))
    recent_drafts = user.drafts.filter(created_at__gt=timezone.now() - timedelta(days=1))
    if recent_drafts.count() >= MAX_DRAFTS_PER_DAY:
        raise ServiceError(
            ErrorCode.UPLOAD_LIMIT_REACHED,
            f"User has created {MAX_DRAFTS_PER_DAY} drafts in the last 24 hours.",
        )
    return OrderDraft.objects.create(user=user)


def upload_photo(*, user: User, draft_id: UUID, upload: IO[bytes]) -> OrderPhoto:
    """Store `upload` and attach it to the draft. No lock is held while it is decoded or stored."""
    _require_upload_allowed(user, draft_id)
    processed = process_photo(upload)
    photo = OrderPhoto.objects.create(width=processed.width, height=processed.height)
    write_photo(photo, PhotoVariant.FULL, processed.content)
    write_photo(photo, PhotoVariant.THUMBNAIL, processed.thumbnail_content)
    with transaction.atomic():
        lock_live_draft(user=user, draft_id=draft_id)
        # Submit or a parallel upload may have come first.
        _require_upload_allowed(user, draft_id)
        photo.draft_id = draft_id
        photo.save(update_fields=["draft"])
    return photo


def lock_live_draft(*, user: User, draft_id: UUID) -> OrderDraft:
    """Lock the user's draft, which keeps uploads and Submit from overlapping."""
    try:
        draft = OrderDraft.objects.select_for_update().get(id=draft_id)
    except OrderDraft.DoesNotExist:
        raise _explain_unusable_draft(user, draft_id) from None
    if not _is_live_draft(draft, user):
        raise _explain_unusable_draft(user, draft_id)
    return draft


def require_no_deletion_request(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ServiceError(ErrorCode.DELETION_PENDING, "User has a pending deletion request.")


def _require_upload_allowed(user: User, draft_id: UUID) -> None:
    try:
        draft = _DRAFTS_WITH_CONTENTS.get(id=draft_id)
    except OrderDraft.DoesNotExist:
        raise _explain_unusable_draft(user, draft_id) from None
    if not _is_live_draft(draft, user) or draft.order_id is not None:
        raise _explain_unusable_draft(user, draft_id)
    if len(draft.photo_ids) >= MAX_UPLOADS_PER_DRAFT:
        raise ServiceError(
            ErrorCode.UPLOAD_LIMIT_REACHED,
            f"Draft {draft_id} already has {MAX_UPLOADS_PER_DRAFT} uploads.",
        )


def _is_live_draft(draft: OrderDraft, user: User) -> bool:
    return draft.user_id == user.id and timezone.now() - draft.created_at < DRAFT_LIFETIME


def _explain_unusable_draft(user: User, draft_id: UUID) -> ServiceError:
    order = Order.objects.filter(id=draft_id).first()
    record = order or OrderDraft.objects.filter(id=draft_id).first()
    if record is not None and record.user_id != user.id:
        return ServiceError(ErrorCode.NOT_FOUND, f"Draft {draft_id} does not exist.")
    if order is not None:
        return ServiceError(ErrorCode.DRAFT_ALREADY_SUBMITTED, f"Draft {draft_id} is an order.")
    # A purged draft leaves no row, so an unknown id counts as expired.
    return ServiceError(ErrorCode.DRAFT_EXPIRED, f"Draft {draft_id} has expired.")
