from io import BytesIO

from tarazu.orders.services.drafts import upload_photo
from tarazu.orders.tests.factories import OrderDraftFactory
from tarazu.orders.tests.helpers import create_jpeg


def store_photo(user, order=None):
    """Upload a photo to a new draft, and move it to `order` if one is given."""
    draft = OrderDraftFactory(user=user)
    photo = upload_photo(user=user, draft_id=draft.id, upload=BytesIO(create_jpeg()))
    if order:
        photo.draft, photo.order = None, order
        photo.save()
