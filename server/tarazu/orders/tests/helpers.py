from datetime import datetime
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from tarazu.addresses.tests.factories import AddressFactory
from tarazu.catalog.tests.factories import CategoryFactory
from tarazu.orders.tests.factories import OrderDraftFactory, OrderPhotoFactory
from tarazu.slots.models import Slot
from tarazu.slots.schedule import INDIA_TIME_ZONE
from tarazu.slots.tests.factories import get_slot_start

NOW = datetime(2027, 1, 11, 8, tzinfo=INDIA_TIME_ZONE)


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=(64, 48)):
    return encode_image(Image.new("RGB", size, "orange"))


def post_photo(client, draft_id, content=None):
    upload = SimpleUploadedFile("photo.jpg", create_jpeg() if content is None else content)
    return client.post(f"/orders/{draft_id}/photos", {"photo": upload}, format="multipart")


def build_booking_body(user, **overrides):
    """Return a valid Submit body for a new draft, address and category."""
    draft = OrderDraftFactory(user=user)
    return {
        "draftId": str(draft.id),
        "photoIds": [str(OrderPhotoFactory(draft=draft).id)],
        "items": [{"categoryId": str(CategoryFactory().id), "estWeightKg": 20}],
        "addressId": str(AddressFactory(user=user).id),
        "slotStart": get_slot_start().isoformat(),
        **overrides,
    }


def post_reschedule(client, order, slot_start):
    return client.post(f"/orders/{order.id}/reschedule", {"slotStart": slot_start.isoformat()})


def get_refusal(response):
    return response.status_code, response.json().get("code")


def get_booked_count(slot_start):
    return Slot.objects.filter(start=slot_start).values_list("booked", flat=True).first() or 0


def list_storage_keys(bucket):
    return sorted(stored_object.key for stored_object in bucket.objects.all())
