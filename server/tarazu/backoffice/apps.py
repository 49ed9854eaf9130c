from django.apps import AppConfig
from django.db.models.signals import post_migrate


class BackofficeConfig(AppConfig):
    name = "tarazu.backoffice"
    verbose_name = "People"

    def ready(self) -> None:
        from tarazu.backoffice.permissions import sync_operators_group

        post_migrate.connect(sync_operators_group, sender=self)
