"""The revision of the areas, categories and rates. It keys each process's response cache."""

import uuid

from django.db import transaction

from tarazu.catalog.models import CatalogRevision
from tarazu.common.live_updates import publish_rates_changed

REVISION_ROW_ID = 1
REVISION_TOKENS = CatalogRevision.objects.values_list("token", flat=True)


def get_catalog_revision() -> uuid.UUID | None:
    """Return the current token, or None if nothing has been written to the catalog."""
    return next(iter(REVISION_TOKENS.all()), None)


def advance_catalog_revision() -> None:
    """Invalidate cached responses on every server, and notify the apps on commit.

    The revision row stays locked until the transaction ends, so calling this first also
    serialises catalog writers. `save()` and `delete()` call it through signals; bulk writes
    must call it themselves.
    """
    revision = CatalogRevision(id=REVISION_ROW_ID)
    CatalogRevision.objects.bulk_create(
        [revision], update_conflicts=True, unique_fields=["id"], update_fields=["token"]
    )

    def publish_if_latest() -> None:
        # Each event makes every open app refetch, so a transaction of many writes sends one.
        if get_catalog_revision() == revision.token:
            publish_rates_changed()

    transaction.on_commit(publish_if_latest, robust=True)


def handle_catalog_write(**signal_arguments: object) -> None:
    advance_catalog_revision()
