import factory

from tarazu.accounts.models import User


class SellerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+9170{index:08d}")


class StaffFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"staff{index}")
    is_staff = True
