from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.areas.models import Area
from tarazu.areas.serializers import AreaSerializer
from tarazu.common.schema import describe_errors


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
