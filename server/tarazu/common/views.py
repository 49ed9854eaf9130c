from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.common.schema import describe_errors


class PublicApiView(APIView):
    """An endpoint that needs no token, and ignores a stale one instead of answering 401."""

    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer[None]):
    status = serializers.CharField()


class HealthView(PublicApiView):
    @extend_schema(
        operation_id="getHealth",
        responses={200: HealthSerializer, **describe_errors(is_public=True)},
    )
    def get(self, request: Request) -> Response:
        """Answer 200 while the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
