from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.accounts.views import get_seller
from tarazu.addresses import services
from tarazu.addresses.serializers import AddressFieldsSerializer, AddressSerializer
from tarazu.common.errors import ErrorCode
from tarazu.common.schema import BODY_ERRORS, describe_errors


def parse_address_fields(request: Request) -> services.AddressFields:
    serializer = AddressFieldsSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    return cast(services.AddressFields, serializer.validated_data)


class AddressListView(APIView):
    @extend_schema(
        operation_id="listAddresses",
        responses={200: AddressSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> Response:
        """List the saved addresses, oldest first."""
        addresses = get_seller(request).addresses.select_related("area")
        return Response(AddressSerializer(addresses, many=True).data)

    @extend_schema(
        operation_id="createAddress",
        request=AddressFieldsSerializer,
        responses={
            201: AddressSerializer,
            **describe_errors(
                *BODY_ERRORS, ErrorCode.AREA_INACTIVE, ErrorCode.ADDRESS_LIMIT_REACHED
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Save an address. An identical repeat returns the same address."""
        address = services.create_address(
            user=get_seller(request), fields=parse_address_fields(request)
        )
        return Response(AddressSerializer(address).data, status.HTTP_201_CREATED)


class AddressDetailView(APIView):
    @extend_schema(
        operation_id="updateAddress",
        request=AddressFieldsSerializer,
        responses={
            200: AddressSerializer,
            **describe_errors(
                *BODY_ERRORS, ErrorCode.NOT_FOUND, ErrorCode.AREA_INACTIVE, ErrorCode.ADDRESS_IN_USE
            ),
        },
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Replace an address. Its open orders follow the edit."""
        address = services.update_address(
            user=get_seller(request), address_id=id, fields=parse_address_fields(request)
        )
        return Response(AddressSerializer(address).data)

    @extend_schema(
        operation_id="deleteAddress",
        responses={204: None, **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.ADDRESS_IN_USE)},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Delete an address that no open order uses."""
        services.delete_address(user=get_seller(request), address_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
