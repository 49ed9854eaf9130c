from django.apps import AppConfig
from django.db.models.signals import post_delete, post_save


class CatalogConfig(AppConfig):
    name = "tarazu.catalog"

    def ready(self) -> None:
        from tarazu.catalog.revisions import handle_catalog_write

        for model in ("areas.Area", "catalog.Category", "catalog.CategoryIcon", "catalog.RateItem"):
            post_save.connect(handle_catalog_write, sender=model)
            post_delete.connect(handle_catalog_write, sender=model)
