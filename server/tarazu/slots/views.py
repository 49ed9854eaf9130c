from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.common.errors import ErrorCode
from tarazu.common.schema import describe_errors
from tarazu.slots.schedule import get_today
from tarazu.slots.serializers import SlotQuerySerializer, SlotSerializer
from tarazu.slots.services import list_slots


class SlotListView(APIView):
    @extend_schema(
        operation_id="listSlots",
        parameters=[SlotQuerySerializer],
        responses={
            200: SlotSerializer(many=True),
            **describe_errors(ErrorCode.VALIDATION_FAILED),
        },
    )
    def get(self, request: Request) -> Response:
        """List the 35 slots of seven days, in order."""
        from_date = get_today()
        if "from" in request.query_params:
            query = SlotQuerySerializer(data=request.query_params)
            query.is_valid(raise_exception=True)
            from_date = query.validated_data.get("from", from_date)
        # The serializer only describes the schema: running it costs more than the query.
        return Response(
            [
                {
                    "date": slot.start.date(),
                    "start": slot.start.time().isoformat("minutes"),
                    "end": slot.end.time().isoformat("minutes"),
                    "capacity": slot.capacity,
                    "booked": slot.booked,
                    "slotStart": slot.start,
                    "slotEnd": slot.end,
                    "isBookable": slot.is_bookable,
                }
                for slot in list_slots(from_date)
            ]
        )
