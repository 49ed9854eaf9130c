from typing import Any, NamedTuple

from django.http import HttpRequest
from django.urls import reverse


class Link(NamedTuple):
    title: str
    icon: str
    url_name: str
    permission: str | None


LINKS_BY_SECTION = {
    "": (Link("Today", "home", "index", None),),
    "Pickups": (
        Link("Orders", "inventory_2", "orders_order_changelist", "orders.view_order"),
        Link("Pickup sheet", "print", "orders_order_pickup_sheet", "orders.view_order"),
        Link(
            "Problem reports",
            "flag",
            "orders_problemreport_changelist",
            "orders.view_problemreport",
        ),
        Link("Slot capacity", "calendar_month", "slots_slot_changelist", "slots.view_slot"),
        Link(
            "Collectors", "local_shipping", "orders_collector_changelist", "orders.view_collector"
        ),
    ),
    "Catalog": (
        Link("Rates", "currency_rupee", "catalog_rateitem_changelist", "catalog.view_rateitem"),
        Link("Rate history", "history", "catalog_ratechange_changelist", "catalog.view_ratechange"),
        Link("Categories", "category", "catalog_category_changelist", "catalog.view_category"),
        Link("Areas", "location_on", "areas_area_changelist", "areas.view_area"),
    ),
    "People": (
        Link("Sellers", "group", "backoffice_seller_changelist", "backoffice.view_seller"),
        Link(
            "Deletion requests",
            "person_remove",
            "privacy_deletionrequest_changelist",
            "privacy.view_deletionrequest",
        ),
        Link(
            "SMS messages",
            "sms",
            "notifications_smsmessage_changelist",
            "notifications.view_smsmessage",
        ),
        Link(
            "Staff accounts",
            "badge",
            "backoffice_staffaccount_changelist",
            "backoffice.view_staffaccount",
        ),
    ),
}


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    """Return Unfold's SIDEBAR navigation, with the links that the user may open."""
    sections: list[dict[str, Any]] = []
    all_items: list[dict[str, Any]] = []
    for title, links in LINKS_BY_SECTION.items():
        items = [
            {"title": link.title, "icon": link.icon, "link": reverse(f"admin:{link.url_name}")}
            for link in links
            if link.permission is None or request.user.has_perm(link.permission)
        ]
        if items:
            sections.append({"title": title, "items": items})
            all_items += items

    # Unfold would highlight both Orders and Pickup sheet, whose URLs share a prefix.
    matching_urls = [item["link"] for item in all_items if request.path.startswith(item["link"])]
    active_url = max(matching_urls, key=len, default=None)
    for item in all_items:
        item["active"] = item["link"] == active_url
    return sections
