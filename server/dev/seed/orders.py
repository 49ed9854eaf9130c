"""The demo seller and their orders, replayed through the real services at past times."""

import io
from datetime import datetime, time, timedelta
from decimal import Decimal

import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from dev.seed.demo_orders import DEMO_ORDERS, DemoOrder
from dev.seed.photos import draw_photo
from tarazu.accounts.models import User
from tarazu.addresses.services import create_address
from tarazu.areas.models import Area
from tarazu.catalog.models import Category, RateItem
from tarazu.orders.images import process_photo
from tarazu.orders.models import (
    Collector,
    Order,
    OrderDraft,
    OrderPhoto,
    OrderStatus,
    PhotoVariant,
    ProblemType,
)
from tarazu.orders.services import operator_actions, seller_actions
from tarazu.orders.services.booking import BookingItem, create_order
from tarazu.orders.services.drafts import upload_photo
from tarazu.orders.services.receipts import ReceiptEntry
from tarazu.orders.services.sms import discard_order_sms
from tarazu.slots.schedule import INDIA_TIME_ZONE, get_today

# Label, house and street, landmark, area, pincode.
ADDRESSES = (
    ("Home", "42, 5th Cross", "Opposite the water tank", "Indiranagar", "560038"),
    ("Shop", "7, Market Road", "", "Koramangala", "560034"),
)


def create_seller(phone: str) -> User:
    seller = User.objects.create(phone=phone, area=Area.objects.get(name="Indiranagar"))
    for label, line1, landmark, area_name, pincode in ADDRESSES:
        create_address(
            user=seller,
            fields={
                "label": label,
                "line1": line1,
                "landmark": landmark,
                "area_id": Area.objects.get(name=area_name).id,
                "pincode": pincode,
                "lat": None,
                "lng": None,
            },
        )
    return seller


def create_orders(seller: User, operator: User) -> None:
    # No Indian mobile number starts with 5, so the call button cannot reach a stranger.
    collector = Collector.objects.create(name="Ramesh Kumar", phone="+915550000001")
    for demo in DEMO_ORDERS:
        # The messages are about past events, so none is sent.
        discard_order_sms(replay_order(demo, seller, operator, collector))


def restore_photos() -> None:
    """Draw the demo photos again if the in-memory object store has restarted."""
    for demo in DEMO_ORDERS:
        category_names = list(demo.weights_kg_by_category)
        for photo in OrderPhoto.objects.filter(order_id=demo.id):
            thumbnail_key = photo.get_storage_key(PhotoVariant.THUMBNAIL)
            if default_storage.exists(thumbnail_key):
                continue
            images = process_photo(io.BytesIO(draw_photo(category_names[photo.sort_index])))
            default_storage.save(photo.get_storage_key(), ContentFile(images.content))
            default_storage.save(thumbnail_key, ContentFile(images.thumbnail_content))


def replay_order(demo: DemoOrder, seller: User, operator: User, collector: Collector) -> Order:
    slot_start = get_datetime(demo.days_from_today, time(demo.slot_hour))
    booked_at = get_datetime(min(demo.days_from_today - 2, -1), time(18, 12))

    with time_machine.travel(booked_at + timedelta(minutes=demo.days_from_today)) as clock:
        order = book_order(demo, seller, slot_start)
        clock.shift(timedelta(minutes=28))
        if demo.status == OrderStatus.PENDING:
            return order
        if demo.status == OrderStatus.CANCELLED:
            return seller_actions.cancel_order(
                user=seller, order_id=order.id, reason=demo.cancel_reason
            )
        order = operator_actions.confirm_order(
            operator=operator,
            order_id=order.id,
            expected_version=order.version,
            quoted_inr=Decimal(demo.quoted_inr),
            collector=collector,
        )
        if demo.status == OrderStatus.CONFIRMED:
            return order

        clock.move_to(slot_start + timedelta(minutes=48))
        order = operator_actions.complete_order(
            operator=operator,
            order_id=order.id,
            expected_version=order.version,
            payment_method=demo.payment_method,
            entries=list_receipt_entries(demo, slot_start),
        )
        if demo.weight_complaint:
            clock.shift(timedelta(hours=2))
            seller_actions.report_problem(
                user=seller,
                order_id=order.id,
                problem_type=ProblemType.WEIGHT,
                notes=demo.weight_complaint,
            )
        return order


def get_datetime(days_from_today: int, time_of_day: time) -> datetime:
    day = get_today() + timedelta(days=days_from_today)
    return datetime.combine(day, time_of_day, INDIA_TIME_ZONE)


def book_order(demo: DemoOrder, seller: User, slot_start: datetime) -> Order:
    draft = OrderDraft.objects.create(id=demo.id, user=seller)
    photos = [
        upload_photo(user=seller, draft_id=draft.id, upload=io.BytesIO(draw_photo(category_name)))
        for category_name in demo.weights_kg_by_category
    ]
    items = [
        BookingItem(
            category_id=Category.objects.get(name=category_name).id,
            est_weight_kg=Decimal(weight_kg) if weight_kg else None,
        )
        for category_name, weight_kg in demo.weights_kg_by_category.items()
    ]
    return create_order(
        user=seller,
        draft_id=draft.id,
        photo_ids=[photo.id for photo in photos],
        items=items,
        address_id=seller.addresses.get(label=demo.address_label).id,
        slot_start=slot_start,
        notes=demo.notes,
    ).order


def list_receipt_entries(demo: DemoOrder, weighed_at: datetime) -> list[ReceiptEntry]:
    entries = []
    for item_name, quantity in demo.quantities_by_item.items():
        item = RateItem.objects.get(name=item_name)
        rate_inr = item.changes.filter(changed_at__lte=weighed_at).latest("changed_at").rate_inr
        entries.append(ReceiptEntry(item, Decimal(quantity), rate_inr))
    return entries
