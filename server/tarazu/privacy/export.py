"""The document that "Get a copy of my data" shares. It covers everything that erasure removes."""

from django.utils import timezone

from tarazu.accounts.models import User
from tarazu.accounts.serializers import UserSerializer
from tarazu.addresses.serializers import AddressSerializer
from tarazu.notifications.models import SmsMessage
from tarazu.notifications.texts import render_stored_text
from tarazu.orders.models import Order, OrderPhoto
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.orders.representations import JsonObject, represent_order, represent_photo
from tarazu.orders.selectors import list_order_details


def build_data_export(*, user: User, url_builder: PhotoUrlBuilder) -> JsonObject:
    orders = list_order_details(user=user).prefetch_related("problem_reports")
    draft_photos = OrderPhoto.objects.filter(draft__user=user)
    return {
        "exportedAt": timezone.now(),
        "user": {**UserSerializer(user).data, "areaName": user.area.name if user.area else None},
        "addresses": [
            AddressSerializer(address).data for address in user.addresses.select_related("area")
        ],
        "orders": [
            {**represent_order(order, url_builder), "problemReports": list_problem_reports(order)}
            for order in orders
        ],
        "draftPhotos": [represent_photo(photo, url_builder) for photo in draft_photos],
        "smsMessages": list_sms_messages(user),
        "signIns": [
            {"createdAt": token.created_at, "lastUsedAt": token.last_used_at}
            for token in user.tokens.order_by("created_at")
        ],
    }


def list_problem_reports(order: Order) -> list[JsonObject]:
    return [
        {
            "type": report.type,
            "notes": report.notes or None,
            "createdAt": report.created_at,
            "resolvedAt": report.resolved_at,
            "resolution": report.resolution or None,
        }
        for report in order.problem_reports.all()
    ]


def list_sms_messages(user: User) -> list[JsonObject]:
    return [
        {
            "text": render_stored_text(message),
            "status": message.status,
            "createdAt": message.created_at,
        }
        for message in SmsMessage.objects.filter(phone=user.phone).order_by("created_at")
    ]
