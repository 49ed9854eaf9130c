from django.apps import AppConfig


class SlotsConfig(AppConfig):
    name = "tarazu.slots"
    verbose_name = "Capacity"
