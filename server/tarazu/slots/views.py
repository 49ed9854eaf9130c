from datetime import datetime
from functools import lru_cache

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.common.errors import ErrorCode
from tarazu.common.schema import describe_errors
from tarazu.slots.schedule import SLOT_DURATION, get_today
from tarazu.slots.serializers import SlotQuerySerializer, SlotSerializer
from tarazu.slots.services import list_slots


@lru_cache(maxsize=256)
def format_slot_times(start: datetime) -> dict[str, str]:
    end = start + SLOT_DURATION
    return {
        "date": start.date().isoformat(),
        "start": f"{start:%H:%M}",
        "end": f"{end:%H:%M}",
        "slotStart": start.isoformat(),
        "slotEnd": end.isoformat(),
    }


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
                    **format_slot_times(slot.start),
                    "capacity": slot.capacity,
                    "booked": slot.booked,
                    "isBookable": slot.is_bookable,
                }
                for slot in list_slots(from_date)
            ]
        )
