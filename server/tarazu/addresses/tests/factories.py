import factory

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.addresses.models import Address
from tarazu.areas.tests.factories import AreaFactory


class AddressFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Address

    user = factory.SubFactory(SellerFactory)
    label = "Home"
    line1 = factory.Sequence(lambda index: f"{index + 1}, 5th Cross")
    area = factory.SubFactory(AreaFactory)
    pincode = "560038"


def build_address_body(address, **overrides):
    """Return the request body that leaves `address` as it is, with `overrides` applied."""
    return {
        "label": address.label,
        "line1": address.line1,
        "landmark": address.landmark,
        "areaId": str(address.area_id),
        "pincode": address.pincode,
        "lat": address.lat,
        "lng": address.lng,
        **overrides,
    }
