from decimal import Decimal

import factory

from tarazu.catalog.models import Category, RateChange, RateItem, Unit


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Category

    name = factory.Sequence(lambda index: f"Category {index}")


class RateItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RateItem

    category = factory.SubFactory(CategoryFactory)
    name = factory.Sequence(lambda index: f"Item {index}")
    unit = Unit.KG
    rate_inr = Decimal(14)


class RateChangeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RateChange

    item = factory.SubFactory(RateItemFactory)
    unit = factory.SelfAttribute("item.unit")
    rate_inr = factory.SelfAttribute("item.rate_inr")
