from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from tarazu.accounts.views import get_seller
from tarazu.common.errors import ErrorCode
from tarazu.common.schema import BODY_ERRORS, describe_errors
from tarazu.orders import selectors
from tarazu.orders.photo_urls import PhotoUrlBuilder
from tarazu.orders.representations import represent_order, represent_order_row
from tarazu.orders.serializers.requests import (
    BookingSerializer,
    CancellationSerializer,
    OrderQuerySerializer,
    ProblemReportSerializer,
    RescheduleSerializer,
    encode_cursor,
)
from tarazu.orders.serializers.responses import (
    OrderPageSerializer,
    OrderSerializer,
    SummarySerializer,
)
from tarazu.orders.services import booking, seller_actions

SLOT_ERRORS = (ErrorCode.SLOT_FULL, ErrorCode.SLOT_UNAVAILABLE)
CHANGE_ERRORS = (ErrorCode.NOT_FOUND, ErrorCode.ORDER_CLOSED, ErrorCode.CHANGE_DEADLINE_PASSED)


def parse_input(serializer_class: type[Serializer[None]], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def create_order_response(
    request: Request, order_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    order = selectors.get_order_detail(user=get_seller(request), order_id=order_id)
    return Response(represent_order(order, PhotoUrlBuilder(request)), status_code)


class OrderListView(APIView):
    @extend_schema(
        operation_id="listOrders",
        parameters=[OrderQuerySerializer],
        responses={200: OrderPageSerializer, **describe_errors(ErrorCode.VALIDATION_FAILED)},
    )
    def get(self, request: Request) -> Response:
        """List the seller's orders, newest first, 20 to a page."""
        query = parse_input(OrderQuerySerializer, request.query_params)
        page = selectors.list_orders(
            user=get_seller(request), statuses=query.get("status", ()), cursor=query.get("cursor")
        )
        url_builder = PhotoUrlBuilder(request)
        return Response(
            {
                "results": [represent_order_row(row, url_builder) for row in page.rows],
                "next": page.next_cursor and encode_cursor(page.next_cursor),
            }
        )

    @extend_schema(
        operation_id="createOrder",
        request=BookingSerializer,
        responses={
            200: OrderSerializer,
            201: OrderSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *SLOT_ERRORS,
                ErrorCode.NOT_FOUND,
                ErrorCode.AREA_INACTIVE,
                ErrorCode.DELETION_PENDING,
                ErrorCode.DRAFT_ALREADY_SUBMITTED,
                ErrorCode.DRAFT_EXPIRED,
                ErrorCode.OPEN_ORDER_LIMIT_REACHED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Submit a draft. The order takes the draft's id, and an identical repeat returns 200."""
        order, is_created = booking.create_order(
            user=get_seller(request), **parse_input(BookingSerializer, request.data)
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return create_order_response(request, order.id, status_code)


class OrderDetailView(APIView):
    @extend_schema(
        operation_id="getOrder",
        responses={200: OrderSerializer, **describe_errors(ErrorCode.NOT_FOUND)},
    )
    def get(self, request: Request, id: UUID) -> Response:
        return create_order_response(request, id)


class RescheduleView(APIView):
    @extend_schema(
        operation_id="rescheduleOrder",
        request=RescheduleSerializer,
        responses={
            200: OrderSerializer,
            **describe_errors(
                *BODY_ERRORS, *CHANGE_ERRORS, *SLOT_ERRORS, ErrorCode.RESCHEDULE_LIMIT_REACHED
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Move an order, which returns to pending. Naming its current slot changes nothing."""
        seller_actions.reschedule_order(
            user=get_seller(request), order_id=id, **parse_input(RescheduleSerializer, request.data)
        )
        return create_order_response(request, id)


class CancellationView(APIView):
    @extend_schema(
        operation_id="cancelOrder",
        request=CancellationSerializer,
        responses={200: OrderSerializer, **describe_errors(*BODY_ERRORS, *CHANGE_ERRORS)},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Cancel an order and release its slot."""
        body = parse_input(CancellationSerializer, request.data)
        seller_actions.cancel_order(user=get_seller(request), order_id=id, **body)
        return create_order_response(request, id)


class ProblemReportView(APIView):
    @extend_schema(
        operation_id="createProblemReport",
        request=ProblemReportSerializer,
        responses={201: OrderSerializer, **describe_errors(*BODY_ERRORS, ErrorCode.NOT_FOUND)},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Report a problem to the operators, and return the order."""
        body = parse_input(ProblemReportSerializer, request.data)
        seller_actions.report_problem(user=get_seller(request), order_id=id, **body)
        return create_order_response(request, id, status.HTTP_201_CREATED)


class SummaryView(APIView):
    @extend_schema(
        operation_id="getSummary", responses={200: SummarySerializer, **describe_errors()}
    )
    def get(self, request: Request) -> Response:
        """Return the totals of the seller's completed orders."""
        return Response(SummarySerializer(selectors.get_summary(user=get_seller(request))).data)
