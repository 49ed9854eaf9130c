from datetime import datetime, time, timedelta

import factory

from tarazu.slots.models import Slot
from tarazu.slots.schedule import INDIA_TIME_ZONE, get_today


def get_slot_start(days_ahead=1, hour=11):
    return datetime.combine(get_today() + timedelta(days=days_ahead), time(hour), INDIA_TIME_ZONE)


class SlotFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Slot

    start = factory.LazyFunction(get_slot_start)
