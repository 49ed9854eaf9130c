import factory

from tarazu.areas.models import Area


class AreaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Area

    name = factory.Sequence(lambda index: f"Area {index}")
    lat = 12.9778
    lng = 77.6393
