from django.conf import settings
from django.urls import reverse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.accounts.serializers import UserSerializer
from tarazu.accounts.views import get_seller, load_seller
from tarazu.common.schema import describe_errors
from tarazu.common.views import PublicApiView
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.privacy import services
from tarazu.privacy.export import build_data_export


class ConfigSerializer(serializers.Serializer[None]):
    supportPhone = serializers.CharField(help_text="E.164.")
    privacyPolicyUrl = serializers.URLField(help_text="Append `?language=hi` for Hindi.")


class ConfigView(PublicApiView):
    @extend_schema(operation_id="getConfig", responses=ConfigSerializer)
    def get(self, request: Request) -> Response:
        """Return the business's contact details."""
        notice_url = request.build_absolute_uri(reverse("privacy-notice"))
        return Response({"supportPhone": settings.SUPPORT_PHONE, "privacyPolicyUrl": notice_url})


class DeletionView(APIView):
    @extend_schema(
        operation_id="requestDeletion",
        request=None,
        responses={200: UserSerializer, **describe_errors()},
    )
    def post(self, request: Request) -> Response:
        """Request erasure, revoke every token, and cancel the orders that can still be changed."""
        seller = services.request_deletion(user_id=get_seller(request).id)
        return Response(UserSerializer(seller).data)

    @extend_schema(
        operation_id="withdrawDeletion", responses={200: UserSerializer, **describe_errors()}
    )
    def delete(self, request: Request) -> Response:
        """Withdraw the request. Cancelled orders stay cancelled."""
        seller = services.withdraw_deletion(user_id=get_seller(request).id)
        return Response(UserSerializer(seller).data)


class DataExportView(APIView):
    @extend_schema(
        operation_id="getDataExport", responses={200: OpenApiTypes.OBJECT, **describe_errors()}
    )
    def get(self, request: Request) -> Response:
        """Return everything stored about the seller, as a document for them to keep."""
        url_builder = PhotoUrlBuilder(request)
        return Response(build_data_export(user=load_seller(request), url_builder=url_builder))
