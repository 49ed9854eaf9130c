"""Response bodies, rendered once per catalog revision in each process.

A request reads the revision's row along with its token. That row commits together with every edit,
so no server can answer with older content, and Redis is not involved. Each function takes
`revision` only as its cache key; read it first, so that the content is never older than the key.
"""

import hashlib
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from tarazu.areas.models import Area
from tarazu.catalog.icons import get_icon_path
from tarazu.catalog.models import Category, CategoryIcon, RateItem
from tarazu.catalog.selectors import get_median_kg_rates
from tarazu.common.renderers import encode_json

MAX_CACHED_BODY_COUNT = 16


class RenderedBody(NamedTuple):
    content: bytes
    etag: str


@lru_cache(maxsize=MAX_CACHED_BODY_COUNT)
def render_areas(revision: UUID | None) -> RenderedBody:
    return _render_json(
        [
            {
                "id": area.id,
                "name": area.name,
                "nameHi": area.name_hi or None,
                "lat": area.lat,
                "lng": area.lng,
                "radiusKm": area.radius_km,
                "active": area.is_active,
            }
            for area in Area.objects.filter(is_active=True)
        ]
    )


@lru_cache(maxsize=MAX_CACHED_BODY_COUNT)
def render_categories(revision: UUID | None, origin: str) -> RenderedBody:
    icon_urls = {
        category_id: origin + get_icon_path(icon_id)
        for category_id, icon_id in CategoryIcon.objects.values_list("category_id", "id")
    }
    median_kg_rates = get_median_kg_rates()
    return _render_json(
        [
            {
                "id": category.id,
                "name": category.name,
                "nameHi": category.name_hi or None,
                "color": category.color,
                "iconUrl": icon_urls.get(category.id),
                "sortOrder": category.sort_order,
                "medianKgRateInr": median_kg_rates.get(category.id),
            }
            for category in Category.objects.filter(is_active=True)
        ]
    )


@lru_cache(maxsize=MAX_CACHED_BODY_COUNT)
def render_rates(revision: UUID | None, category_id: UUID | None) -> RenderedBody:
    items = RateItem.objects.filter_published()
    if category_id is not None:
        items = items.filter(category_id=category_id)
    return _render_json(
        [
            {
                "id": item.id,
                "categoryId": item.category_id,
                "name": item.name,
                "nameHi": item.name_hi or None,
                "searchTerms": item.search_terms,
                "unit": item.unit,
                "rateInr": item.rate_inr,
                "previousRateInr": item.previous_rate_inr,
                "rateChangedAt": item.rate_changed_at,
                "updatedAt": item.updated_at,
            }
            for item in items
        ]
    )


def _render_json(data: object) -> RenderedBody:
    content = encode_json(data)
    return RenderedBody(content, f'"{hashlib.blake2b(content, digest_size=16).hexdigest()}"')
