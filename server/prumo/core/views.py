from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.serializers import OutputSerializer
from prumo.core.viewsets import PublicViewSet


class HealthSerializer(OutputSerializer):
    status = serializers.CharField()


class HealthViewSet(PublicViewSet):
    @extend_schema(responses=HealthSerializer)
    def retrieve(self, request: Request) -> Response:
        """Answers 200 when the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
