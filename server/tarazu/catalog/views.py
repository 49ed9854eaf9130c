from typing import cast
from uuid import UUID

from django.http import HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.accounts.authentication import BearerTokenAuthentication
from tarazu.accounts.tokens import ValidToken, select_token_rows
from tarazu.catalog.models import CategoryIcon, RateItem
from tarazu.catalog.rendering import RenderedBody, render_areas, render_categories, render_rates
from tarazu.catalog.revisions import REVISION_TOKENS
from tarazu.catalog.selectors import list_rate_history
from tarazu.catalog.serializers import (
    AreaSerializer,
    CategorySerializer,
    RateHistoryPointSerializer,
    RateItemSerializer,
    RateQuerySerializer,
)
from tarazu.common.errors import ErrorCode
from tarazu.common.expressions import CachedSubquery
from tarazu.common.schema import describe_errors
from tarazu.common.views import PublicApiView


def create_revalidated_response(request: Request, body: RenderedBody) -> HttpResponseBase:
    """Answer with `body`, or with 304 if `If-None-Match` shows that the client has it."""
    response = HttpResponse(
        body.content,
        content_type="application/json",
        headers={"ETag": body.etag, "Cache-Control": "private, no-cache"},
    )
    return get_conditional_response(request, etag=body.etag, response=response) or response


class CachedCatalogView(APIView):
    """Reads the catalog revision with the token, so that a cached response costs one query."""

    token_rows = select_token_rows(CachedSubquery(REVISION_TOKENS))

    def get_authenticators(self) -> list[BaseAuthentication]:
        return [BearerTokenAuthentication(self.token_rows)]

    def get_revision(self) -> UUID | None:
        revision: UUID | None = cast(ValidToken, self.request.auth).extra_values[0]
        return revision


class AreaListView(CachedCatalogView):
    @extend_schema(
        operation_id="listAreas",
        responses={200: AreaSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """List the active areas by name. Supports `If-None-Match`."""
        return create_revalidated_response(request, render_areas(self.get_revision()))


class CategoryListView(CachedCatalogView):
    @extend_schema(
        operation_id="listCategories",
        responses={
            200: CategorySerializer(many=True),
            **describe_errors(),
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        """List the active categories in display order. Supports `If-None-Match`."""
        origin = f"{request.scheme}://{request.get_host()}"
        body = render_categories(self.get_revision(), origin)
        return create_revalidated_response(request, body)


class CategoryIconView(PublicApiView):
    @extend_schema(
        operation_id="getCategoryIcon",
        auth=[],
        responses={
            (200, "image/png"): OpenApiTypes.BINARY,
            **describe_errors(ErrorCode.NOT_FOUND, is_public=True),
        },
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Get the image behind a category's `iconUrl`. A new icon gets a new URL."""
        icon = get_object_or_404(CategoryIcon, id=id)
        return HttpResponse(
            icon.content,
            content_type="image/png",
            headers={"Cache-Control": "public, max-age=31536000, immutable"},
        )


class RateListView(CachedCatalogView):
    @extend_schema(
        operation_id="listRates",
        parameters=[RateQuerySerializer],
        responses={
            200: RateItemSerializer(many=True),
            **describe_errors(ErrorCode.VALIDATION_FAILED),
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        """List current rates by category and name. Supports `If-None-Match`."""
        category_id = None
        if "categoryId" in request.query_params:
            query = RateQuerySerializer(data=request.query_params)
            query.is_valid(raise_exception=True)
            category_id = query.validated_data.get("categoryId")
        body = render_rates(self.get_revision(), category_id)
        return create_revalidated_response(request, body)


class RateHistoryView(APIView):
    @extend_schema(
        operation_id="getRateHistory",
        responses={
            200: RateHistoryPointSerializer(many=True),
            **describe_errors(ErrorCode.NOT_FOUND),
        },
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List one point for each of the last 30 days on which the item had a rate."""
        item = get_object_or_404(RateItem.objects.filter_published(), id=id)
        return Response(
            [{"date": point.date, "rateInr": point.rate_inr} for point in list_rate_history(item)]
        )
