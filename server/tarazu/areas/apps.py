from django.apps import AppConfig


class AreasConfig(AppConfig):
    name = "tarazu.areas"
    verbose_name = "Coverage"
