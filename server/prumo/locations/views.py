from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.viewsets import TenantViewSet
from prumo.locations.models import Location
from prumo.locations.selectors import select_locations
from prumo.locations.serializers import (
    LocationCreateSerializer,
    LocationSerializer,
    LocationUpdateSerializer,
)
from prumo.locations.services import (
    archive_location,
    create_location,
    restore_location,
    update_location,
)


class LocationViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Location]):
    queryset = Location.objects.none()
    selector = staticmethod(select_locations)
    serializer_class = LocationSerializer
    filter_backends = (DjangoFilterBackend, SearchFilter)
    filterset_fields = ("archived",)
    search_fields = ("name__unaccent", "address__unaccent")
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": MANAGERS,
        "partial_update": ADMIN_ONLY,
        "archive": ADMIN_ONLY,
        "restore": ADMIN_ONLY,
    }

    @extend_schema(
        request=LocationCreateSerializer,
        responses={200: LocationSerializer, 201: LocationSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(LocationCreateSerializer, create_location)

    @extend_schema(request=LocationUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        location = self.get_object()
        values = self.validate_body(LocationUpdateSerializer)
        return self.build_response(update_location(actor=self.actor, location=location, **values))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def archive(self, request: Request, id: str) -> Response:
        return self.build_response(archive_location(actor=self.actor, location=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, id: str) -> Response:
        return self.build_response(restore_location(actor=self.actor, location=self.get_object()))
