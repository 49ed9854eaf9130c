"""Submit: turns a draft into an order."""

import hashlib
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple, TypedDict
from uuid import UUID

from django.db import transaction

from tarazu.accounts.models import User
from tarazu.accounts.services import lock_user, require_active_area
from tarazu.addresses.services import lock_address
from tarazu.catalog.models import Category
from tarazu.common.errors import ErrorCode, FieldError, ServiceError
from tarazu.common.jobs import enqueue_on_commit
from tarazu.common.renderers import encode_json
from tarazu.orders.models import Actor, Order, OrderDraft, OrderEventType, OrderItem, OrderPhoto
from tarazu.orders.references import insert_with_unique_reference
from tarazu.orders.services.drafts import lock_live_draft, require_no_deletion_request
from tarazu.orders.services.transitions import record_event
from tarazu.orders.tasks import delete_discarded_photos
from tarazu.slots.services import reserve_slot

MAX_OPEN_ORDER_COUNT = 10


class BookingItem(TypedDict):
    category_id: UUID
    est_weight_kg: Decimal | None


class BookingResult(NamedTuple):
    order: Order
    is_created: bool


@transaction.atomic
def create_order(
    *,
    user: User,
    draft_id: UUID,
    photo_ids: Sequence[UUID],
    items: Sequence[BookingItem],
    address_id: UUID,
    slot_start: datetime,
    notes: str = "",
) -> BookingResult:
    """Create the draft's order, or return it if an identical request already did."""
    request_digest = _compute_digest(photo_ids, items, address_id, slot_start, notes)
    # This lock also makes a repeated Submit wait until the first one has committed.
    user = lock_user(user_id=user.id)
    if submitted_order := Order.objects.filter(id=draft_id, user=user).first():
        if submitted_order.request_digest != request_digest:
            raise ServiceError(
                ErrorCode.DRAFT_ALREADY_SUBMITTED,
                f"Draft {draft_id} was submitted with a different body.",
            )
        return BookingResult(submitted_order, is_created=False)

    require_no_deletion_request(user)
    draft = lock_live_draft(user=user, draft_id=draft_id)
    address = lock_address(user=user, address_id=address_id)
    require_active_area(address.area)
    _require_open_order_allowed(user)
    _require_active_categories(items)

    order = Order(
        id=draft_id, user=user, slot_start=slot_start, notes=notes, request_digest=request_digest
    )
    order.copy_address(address)
    insert_with_unique_reference(order)
    OrderItem.objects.bulk_create(OrderItem(order=order, **item) for item in items)
    _move_photos(draft, order, photo_ids)
    record_event(order, OrderEventType.BOOKED, actor=Actor.SELLER)
    # Last, because every booking of this slot waits for its row until the commit.
    reserve_slot(slot_start)
    return BookingResult(order, is_created=True)


def _compute_digest(
    photo_ids: Sequence[UUID],
    items: Sequence[BookingItem],
    address_id: UUID,
    slot_start: datetime,
    notes: str,
) -> str:
    weights = sorted((item["category_id"], item["est_weight_kg"]) for item in items)
    content = [sorted(photo_ids), weights, address_id, slot_start.timestamp(), notes]
    return hashlib.sha256(encode_json(content)).hexdigest()


def _require_open_order_allowed(user: User) -> None:
    if Order.objects.filter(user=user).filter_open().count() >= MAX_OPEN_ORDER_COUNT:
        raise ServiceError(
            ErrorCode.OPEN_ORDER_LIMIT_REACHED,
            f"User already has {MAX_OPEN_ORDER_COUNT} open orders.",
        )


def _require_active_categories(items: Sequence[BookingItem]) -> None:
    category_ids = [item["category_id"] for item in items]
    if Category.objects.filter(id__in=category_ids, is_active=True).count() != len(items):
        raise FieldError("items", "category_unavailable")


def _move_photos(draft: OrderDraft, order: Order, photo_ids: Sequence[UUID]) -> None:
    """Give `order` the listed photos of `draft`, in that sequence, and discard the others."""
    draft_photos = OrderPhoto.objects.filter(draft=draft)
    for sort_index, photo_id in enumerate(photo_ids):
        photo = draft_photos.filter(id=photo_id)
        if not photo.update(draft=None, order=order, sort_index=sort_index):
            raise FieldError("photoIds", "does_not_exist")
    if discarded_ids := [str(photo_id) for photo_id in draft_photos.values_list("id", flat=True)]:
        draft_photos.update(draft=None)
        enqueue_on_commit(delete_discarded_photos, discarded_ids)
