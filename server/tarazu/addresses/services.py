"""Writes to saved addresses.

An edit, a deletion and Submit all lock the address row first, so an address cannot gain an open
order between a check here and the commit.
"""

from typing import TypedDict
from uuid import UUID

from django.db import transaction

from tarazu.accounts.models import User
from tarazu.accounts.services import get_active_area, lock_user
from tarazu.addresses.models import Address
from tarazu.addresses.signals import address_updated
from tarazu.common.errors import ErrorCode, ServiceError

MAX_ADDRESS_COUNT = 20


class AddressFields(TypedDict):
    label: str
    line1: str
    landmark: str
    area_id: UUID
    pincode: str
    lat: float | None
    lng: float | None


@transaction.atomic
def create_address(*, user: User, fields: AddressFields) -> Address:
    """Save an address. A repeated request returns the identical address that it already saved."""
    area = get_active_area(fields["area_id"])
    lock_user(user_id=user.id)
    if identical_address := user.addresses.filter(**fields).first():
        return identical_address
    if user.addresses.count() >= MAX_ADDRESS_COUNT:
        raise ServiceError(
            ErrorCode.ADDRESS_LIMIT_REACHED, f"User already has {MAX_ADDRESS_COUNT} addresses."
        )
    address = Address(user=user, **fields)
    address.area = area
    address.save(force_insert=True)
    return address


@transaction.atomic
def update_address(*, user: User, address_id: UUID, fields: AddressFields) -> Address:
    address = lock_address(user=user, address_id=address_id)
    changes = {name: value for name, value in fields.items() if getattr(address, name) != value}
    if not changes:
        return address

    open_orders = list(address.orders.filter_open().lock())
    if not all(order.is_modifiable for order in open_orders):
        raise ServiceError(
            ErrorCode.ADDRESS_IN_USE, "An open order at this address is past its modifiableUntil."
        )
    if "area_id" in changes:
        if open_orders:
            raise ServiceError(
                ErrorCode.ADDRESS_IN_USE, "areaId cannot change while an order is open."
            )
        address.area = get_active_area(fields["area_id"])

    for name, value in changes.items():
        setattr(address, name, value)
    address.save()
    address_updated.send(Address, address=address, open_orders=open_orders)
    return address


@transaction.atomic
def delete_address(*, user: User, address_id: UUID) -> None:
    address = lock_address(user=user, address_id=address_id)
    if address.orders.filter_open().exists():
        raise ServiceError(ErrorCode.ADDRESS_IN_USE, "An open order uses this address.")
    address.delete()


def lock_address(*, user: User, address_id: UUID) -> Address:
    """Lock one of the user's addresses until the transaction ends, or raise `not_found`."""
    # No join: if the row changed while this waits, PostgreSQL would recheck it against the old
    # area and drop it from the result.
    try:
        return Address.objects.select_for_update().get(id=address_id, user=user)
    except Address.DoesNotExist:
        raise ServiceError(ErrorCode.NOT_FOUND, f"Address {address_id} does not exist.") from None
