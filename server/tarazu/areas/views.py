from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.areas.models import Area
from tarazu.areas.serializers import AreaSerializer
from tarazu.common.schema import describe_errors

# Built once, because building the queryset costs about as much as running it.
_AREA_ROWS = Area.objects.filter(is_active=True).values_list(
    "id", "name", "name_hi", "lat", "lng", "radius_km"
)


class AreaListView(APIView):
    @extend_schema(
        operation_id="listAreas",
        responses={200: AreaSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> Response:
        """List the active areas by name."""
        # The serializer only describes the schema: running it costs more than the query.
        return Response(
            [
                {
                    "id": area_id,
                    "name": name,
                    "nameHi": name_hi or None,
                    "lat": lat,
                    "lng": lng,
                    "radiusKm": radius_km,
                    "active": True,
                }
                for area_id, name, name_hi, lat, lng, radius_km in _AREA_ROWS.all()
            ]
        )
