"""What a deletion request and its fulfilment do to a user's orders."""

from django.db import transaction

from tarazu.accounts.models import User
from tarazu.accounts.services import lock_user
from tarazu.orders.models import Actor, Order, OrderPhoto, ProblemReport
from tarazu.orders.services.cleanup import delete_photos
from tarazu.orders.services.transitions import apply_cancellation


@transaction.atomic
def cancel_modifiable_orders(*, user: User) -> None:
    """Cancel the open orders that are still before their change deadline."""
    for order in _lock_open_orders(user):
        if order.is_modifiable:
            apply_cancellation(order, "", actor=Actor.SELLER)


def anonymize_orders(*, user: User) -> None:
    """Cancel the open orders, delete photos and drafts, and unlink every order from `user`.

    Dates, areas, weights and amounts remain. If the object store fails, this raises with the
    orders still linked, and can be called again.
    """
    # Photos go first, so that no slot row is locked while the object store is awaited.
    delete_photos(OrderPhoto.objects.filter(order__user=user))
    delete_photos(OrderPhoto.objects.filter(draft__user=user))
    with transaction.atomic():
        for order in _lock_open_orders(user):
            apply_cancellation(order, "", actor=Actor.SYSTEM)
        ProblemReport.objects.filter(order__user=user).delete()
        user.drafts.all().delete()
        user.orders.update(
            user=None,
            request_digest="",
            notes="",
            cancel_reason="",
            address=None,
            address_label="",
            address_line1="",
            address_landmark="",
            address_pincode="",
            address_lat=None,
            address_lng=None,
        )


def _lock_open_orders(user: User) -> list[Order]:
    """Return the open orders by slot start, the sequence in which their slots must be locked."""
    lock_user(user_id=user.id)
    open_orders = Order.objects.filter(user=user).filter_open().lock()
    return sorted(open_orders, key=lambda order: order.slot_start)
