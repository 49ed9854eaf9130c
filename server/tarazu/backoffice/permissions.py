from typing import Any

from django.apps import apps as global_apps
from django.apps.registry import Apps
from django.db.models import Value
from django.db.models.functions import Concat

OPERATORS_GROUP_NAME = "Operators"
OPERATOR_PERMISSIONS = (
    "areas.add_area",
    "areas.change_area",
    "areas.view_area",
    "backoffice.view_seller",
    "catalog.add_category",
    "catalog.add_rateitem",
    "catalog.change_category",
    "catalog.change_rateitem",
    "catalog.view_category",
    "catalog.view_ratechange",
    "catalog.view_rateitem",
    "notifications.view_smsmessage",
    "orders.add_collector",
    "orders.change_collector",
    "orders.change_order",
    "orders.change_problemreport",
    "orders.view_collector",
    "orders.view_order",
    "orders.view_problemreport",
    "privacy.fulfil_deletionrequest",
    "privacy.view_deletionrequest",
    "slots.change_slot",
    "slots.view_slot",
)


def sync_operators_group(apps: Apps = global_apps, **kwargs: Any) -> None:
    """Give the group exactly `OPERATOR_PERMISSIONS`.

    Django creates permissions after the migrations, app by app, so this is a `post_migrate`
    receiver, and `backoffice` follows the other apps in INSTALLED_APPS.
    """
    try:
        group_model = apps.get_model("auth", "Group")
        permission_model = apps.get_model("auth", "Permission")
    except LookupError:
        # `migrate APP` on an empty database has not created the auth tables.
        return
    label = Concat("content_type__app_label", Value("."), "codename")
    permissions = permission_model.objects.alias(label=label).filter(label__in=OPERATOR_PERMISSIONS)
    group, _ = group_model.objects.get_or_create(name=OPERATORS_GROUP_NAME)
    group.permissions.set(permissions)
