"""Response bodies as plain dicts, because a nested serializer costs more than the queries.

serializers/responses.py describes them in the OpenAPI file, and a test keeps the two equal.
"""

from datetime import datetime
from uuid import UUID

from tarazu.orders.models import OrderEventType, OrderPhoto, PhotoVariant
from tarazu.orders.models.photo import format_storage_key
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.orders.selectors import OrderDetail, OrderRow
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


def represent_order(order: OrderDetail, url_builder: PhotoUrlBuilder) -> JsonObject:
    events = [
        {"type": event_type, "occurredAt": occurred_at, "actor": actor}
        for event_type, occurred_at, actor in order.event_rows
    ]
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
        "photos": [_represent_photo_row(url_builder, *row) for row in order.photo_rows],
        "events": events,
        "collector": _represent_collector(order),
        "quotedInr": order.quoted_inr,
        "finalInr": order.final_inr,
        "receiptLines": _represent_receipt_lines(order),
        "paymentMethod": order.payment_method or None,
        "cancelledBy": order.cancelled_by or None,
        "cancelReason": order.cancel_reason or None,
        "isProblemReported": any(
            event["type"] == OrderEventType.PROBLEM_REPORTED for event in events
        ),
    }


def represent_photo(photo: OrderPhoto, url_builder: PhotoUrlBuilder) -> JsonObject:
    return _represent_photo_row(url_builder, photo.id, photo.width, photo.height, photo.uploaded_at)


def _represent_photo_row(
    url_builder: PhotoUrlBuilder,
    photo_id: UUID | str,
    width: int,
    height: int,
    uploaded_at: datetime | str,
) -> JsonObject:
    return {
        "id": photo_id,
        "storageKey": format_storage_key(photo_id, PhotoVariant.FULL),
        "width": width,
        "height": height,
        "uploadedAt": uploaded_at,
        "url": url_builder.build_url(photo_id, PhotoVariant.FULL),
        "thumbnailUrl": url_builder.build_url(photo_id, PhotoVariant.THUMBNAIL),
    }


def _represent_address(order: OrderDetail) -> JsonObject:
    return {
        "label": order.address_label,
        "line1": order.address_line1,
        "landmark": order.address_landmark or None,
        "areaId": order.area_id,
        "areaName": order.area_name,
        "areaNameHi": order.area_name_hi or None,
        "pincode": order.address_pincode,
        "lat": order.address_lat,
        "lng": order.address_lng,
    }


def _represent_items(order: OrderDetail) -> list[JsonObject]:
    return [
        {
            "categoryId": category_id,
            "name": name,
            "nameHi": name_hi or None,
            "color": color,
            "estWeightKg": est_weight_kg,
        }
        for category_id, name, name_hi, color, est_weight_kg in order.item_rows
    ]


def _represent_collector(order: OrderDetail) -> JsonObject | None:
    if order.collector_id is None:
        return None
    return {"name": order.collector_name, "phone": order.collector_phone if order.is_open else None}


def _represent_receipt_lines(order: OrderDetail) -> list[JsonObject]:
    return [
        {
            "name": name,
            "nameHi": name_hi or None,
            "unit": unit,
            "quantity": quantity,
            "rateInr": rate_inr,
            "amountInr": amount_inr,
        }
        for name, name_hi, unit, quantity, rate_inr, amount_inr in order.receipt_rows
    ]
