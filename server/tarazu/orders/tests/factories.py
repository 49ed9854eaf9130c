from decimal import Decimal

import factory

from tarazu.accounts.tests.factories import SellerFactory
from tarazu.addresses.tests.factories import AddressFactory
from tarazu.catalog.tests.factories import CategoryFactory, RateItemFactory
from tarazu.orders import models
from tarazu.orders.models import Actor, OrderStatus, PaymentMethod, ProblemType
from tarazu.orders.references import generate_reference
from tarazu.slots.models import Slot
from tarazu.slots.tests.factories import get_slot_start


class CollectorFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = models.Collector

    name = factory.Sequence(lambda index: f"Collector {index}")
    phone = factory.Sequence(lambda index: f"+9180{index:08d}")


class OrderFactory(factory.django.DjangoModelFactory):
    """An order that is counted in its slot. It has no items, photos or events."""

    class Meta:
        model = models.Order

    class Params:
        confirmed = factory.Trait(status=OrderStatus.CONFIRMED, quoted_inr=Decimal(310))
        completed = factory.Trait(
            status=OrderStatus.COMPLETED,
            quoted_inr=Decimal(310),
            final_inr=Decimal(325),
            payment_method=PaymentMethod.CASH,
        )
        cancelled = factory.Trait(status=OrderStatus.CANCELLED, cancelled_by=Actor.SELLER)

    reference = factory.LazyFunction(lambda: generate_reference(8))
    user = factory.SubFactory(SellerFactory)
    address = factory.SubFactory(AddressFactory, user=factory.SelfAttribute("..user"))
    slot_start = factory.LazyFunction(get_slot_start)

    @classmethod
    def _create(cls, model_class, **fields):
        order = model_class(**fields)
        order.copy_address(order.address)
        order.save()
        if order.status != OrderStatus.CANCELLED:
            slot, _ = Slot.objects.get_or_create(start=order.slot_start)
            slot.booked += 1
            slot.capacity = max(slot.capacity, slot.booked)
            slot.save()
        return order


class OrderDraftFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = models.OrderDraft

    user = factory.SubFactory(SellerFactory)


class OrderPhotoFactory(factory.django.DjangoModelFactory):
    """A row without objects in the store. Pass `order` or `draft`."""

    class Meta:
        model = models.OrderPhoto

    width = 1600
    height = 1200


class OrderItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = models.OrderItem

    order = factory.SubFactory(OrderFactory)
    category = factory.SubFactory(CategoryFactory)
    est_weight_kg = Decimal(20)


class ReceiptLineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = models.ReceiptLine

    order = factory.SubFactory(OrderFactory, completed=True)
    rate_item = factory.SubFactory(RateItemFactory)
    name = factory.SelfAttribute("rate_item.name")
    unit = factory.SelfAttribute("rate_item.unit")
    rate_inr = factory.SelfAttribute("rate_item.rate_inr")
    quantity = Decimal(10)
    amount_inr = factory.LazyAttribute(lambda line: line.quantity * line.rate_inr)


class ProblemReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = models.ProblemReport

    order = factory.SubFactory(OrderFactory, completed=True)
    type = ProblemType.WEIGHT
