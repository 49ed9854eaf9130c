from django.db import models

from tarazu.accounts.models import User


class DeletionRequestManager(models.Manager["DeletionRequest"]):
    def get_queryset(self) -> models.QuerySet["DeletionRequest"]:
        return super().get_queryset().filter(deletion_requested_at__isnull=False)


class DeletionRequest(User):
    """A seller who has asked to be erased."""

    objects = DeletionRequestManager()  # type: ignore[assignment, misc]

    class Meta:
        proxy = True
        ordering = ("deletion_requested_at",)
        default_permissions = ("view",)
        permissions = (("fulfil_deletionrequest", "Can fulfil deletion request"),)
