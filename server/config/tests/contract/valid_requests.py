"""One valid request for each operation of the OpenAPI file."""

from dataclasses import dataclass, field
from io import BytesIO
from urllib.parse import parse_qsl, urlsplit

import schemathesis
from django.conf import settings
from django.test import RequestFactory

from tarazu.accounts.pins import request_pin
from tarazu.addresses.tests.factories import AddressFactory, build_address_body
from tarazu.catalog.models import CategoryIcon
from tarazu.catalog.tests.factories import RateChangeFactory
from tarazu.notifications.delivery import deliver_message
from tarazu.notifications.models import SmsMessage
from tarazu.notifications.tests.fakes import RecordingSmsSender
from tarazu.orders.models import PhotoVariant
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.orders.services.drafts import upload_photo
from tarazu.orders.tests import factories
from tarazu.orders.tests.helpers import build_booking_body, create_jpeg, post_photo
from tarazu.slots.tests.factories import get_slot_start

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in schemathesis.openapi.from_path(SCHEMA_PATH).get_all_operations()
}


@dataclass
class ValidRequest:
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None


def send_request(client, operation_id, request):
    operation = OPERATIONS[operation_id]
    send = getattr(client, operation.method)
    path = operation.path.format_map(request.path_parameters)
    if operation.method == "get":
        return send(path, request.query)
    if operation_id == "uploadPhoto":
        return post_photo(client, request.path_parameters["id"], request.body["photo"])
    return send(path, request.body)


def build_valid_requests(seller):
    """Give `seller` one of every kind of object, and return the requests by operation id."""
    open_order = {"id": str(factories.OrderFactory(user=seller, confirmed=True).id)}
    completed_order = factories.OrderFactory(user=seller, completed=True)
    factories.OrderItemFactory(order=completed_order)
    factories.OrderPhotoFactory(order=completed_order)
    factories.ReceiptLineFactory(order=completed_order)
    address = AddressFactory(user=seller)
    booking_body = build_booking_body(seller)
    photo = upload_photo(
        user=seller, draft_id=booking_body["draftId"], upload=BytesIO(create_jpeg())
    )
    photo_url = PhotoUrlBuilder(RequestFactory().get("/")).build_url(photo.id, PhotoVariant.FULL)
    rate_item = RateChangeFactory().item
    icon = CategoryIcon.objects.create(category=rate_item.category, content=b"png")

    return {
        **{operation_id: ValidRequest() for operation_id in OPERATIONS},
        "requestCode": ValidRequest(body={"phone": "+919000000001"}),
        "verifyCode": ValidRequest(body={"phone": seller.phone, "code": send_pin(seller.phone)}),
        "updateMe": ValidRequest(body={"areaId": str(address.area_id), "language": "hi"}),
        "getCategoryIcon": ValidRequest({"id": str(icon.id)}),
        "getRateHistory": ValidRequest({"id": str(rate_item.id)}),
        "createAddress": ValidRequest(body=build_address_body(address, line1="7, MG Road")),
        "updateAddress": ValidRequest(
            {"id": str(address.id)}, body=build_address_body(address, label="Shop")
        ),
        "deleteAddress": ValidRequest({"id": str(address.id)}),
        "uploadPhoto": ValidRequest({"id": booking_body["draftId"]}, body={"photo": create_jpeg()}),
        "getPhotoFile": ValidRequest(
            {"id": str(photo.id), "variant": "full"}, dict(parse_qsl(urlsplit(photo_url).query))
        ),
        "createOrder": ValidRequest(body=booking_body),
        "getOrder": ValidRequest({"id": str(completed_order.id)}),
        "rescheduleOrder": ValidRequest(
            open_order, body={"slotStart": get_slot_start(days_ahead=2).isoformat()}
        ),
        "cancelOrder": ValidRequest(open_order, body={"reason": "Sold elsewhere"}),
        "createProblemReport": ValidRequest(
            {"id": str(completed_order.id)}, body={"type": "weight"}
        ),
    }


def send_pin(phone):
    request_pin(phone=phone, language="en")
    deliver_message(message_id=SmsMessage.objects.get(phone=phone).id)
    return RecordingSmsSender.messages[-1].text[:6]
