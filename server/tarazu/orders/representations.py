"""Response bodies as plain dicts, because a nested serializer costs more than the queries.

serializers/responses.py describes them in the OpenAPI file, and a test keeps the two equal.
"""

from tarazu.orders.models import (
    Order,
    OrderEventType,
    OrderPhoto,
    OrderStatus,
    PhotoVariant,
    ReceiptLine,
)
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.orders.selectors import OrderRow
from tarazu.slots.schedule import SLOT_DURATION

JsonObject = dict[str, object]


def represent_order_row(row: OrderRow, url_builder: PhotoUrlBuilder) -> JsonObject:
    photo_id = row.first_photo_id
    return {
        "id": row.id,
        "reference": row.reference,
        "status": row.status,
        "slotStart": row.slot_start,
        "slotEnd": row.slot_start + SLOT_DURATION,
        "categoryIds": row.category_ids,
        "addressLabel": row.address_label,
        "thumbnailUrl": photo_id and url_builder.build_url(photo_id, PhotoVariant.THUMBNAIL),
        "quotedInr": row.quoted_inr,
        "finalInr": row.final_inr,
        "createdAt": row.created_at,
    }


def represent_order(order: Order, url_builder: PhotoUrlBuilder) -> JsonObject:
    events = list(order.events.values_list("type", "occurred_at", "actor"))
    is_completed = order.status == OrderStatus.COMPLETED
    receipt_lines = order.receipt_lines.all() if is_completed else ()
    return {
        "id": order.id,
        "reference": order.reference,
        "userId": order.user_id,
        "status": order.status,
        "createdAt": order.created_at,
        "notes": order.notes or None,
        "slotStart": order.slot_start,
        "slotEnd": order.slot_end,
        "modifiableUntil": order.modifiable_until,
        "rescheduleCount": order.reschedule_count,
        "reschedulesRemaining": order.reschedules_remaining,
        "addressId": order.address_id,
        "address": _represent_address(order),
        "items": _represent_items(order),
        "photos": [represent_photo(photo, url_builder) for photo in order.photos.all()],
        "events": [
            {"type": event_type, "occurredAt": occurred_at, "actor": actor}
            for event_type, occurred_at, actor in events
        ],
        "collector": _represent_collector(order),
        "quotedInr": order.quoted_inr,
        "finalInr": order.final_inr,
        "receiptLines": [_represent_receipt_line(line) for line in receipt_lines],
        "paymentMethod": order.payment_method or None,
        "cancelledBy": order.cancelled_by or None,
        "cancelReason": order.cancel_reason or None,
        "isProblemReported": any(event[0] == OrderEventType.PROBLEM_REPORTED for event in events),
    }


def represent_photo(photo: OrderPhoto, url_builder: PhotoUrlBuilder) -> JsonObject:
    return {
        "id": photo.id,
        "storageKey": photo.get_storage_key(),
        "width": photo.width,
        "height": photo.height,
        "uploadedAt": photo.uploaded_at,
        "url": url_builder.build_url(photo.id, PhotoVariant.FULL),
        "thumbnailUrl": url_builder.build_url(photo.id, PhotoVariant.THUMBNAIL),
    }


def _represent_address(order: Order) -> JsonObject:
    return {
        "label": order.address_label,
        "line1": order.address_line1,
        "landmark": order.address_landmark or None,
        "areaId": order.area_id,
        "areaName": order.area.name,
        "areaNameHi": order.area.name_hi or None,
        "pincode": order.address_pincode,
        "lat": order.address_lat,
        "lng": order.address_lng,
    }


def _represent_items(order: Order) -> list[JsonObject]:
    return [
        {
            "categoryId": item.category_id,
            "name": item.category.name,
            "nameHi": item.category.name_hi or None,
            "color": item.category.color,
            "estWeightKg": item.est_weight_kg,
        }
        for item in order.items.select_related("category")
    ]


def _represent_collector(order: Order) -> JsonObject | None:
    if order.collector is None:
        return None
    return {"name": order.collector.name, "phone": order.collector.phone if order.is_open else None}


def _represent_receipt_line(line: ReceiptLine) -> JsonObject:
    return {
        "name": line.name,
        "nameHi": line.name_hi or None,
        "unit": line.unit,
        "quantity": line.quantity,
        "rateInr": line.rate_inr,
        "amountInr": line.amount_inr,
    }
