from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ALL_ROLES, MANAGERS
from prumo.core.serializers import OutputSerializer
from prumo.core.viewsets import TenantViewSet
from prumo.scheduling.filters import ShiftFilter
from prumo.scheduling.intervals import Interval
from prumo.scheduling.models import Shift
from prumo.scheduling.selectors import list_conflicts, list_daily_totals, select_labeled_shifts
from prumo.scheduling.serializers import (
    AvailabilityQuerySerializer,
    AvailabilitySerializer,
    CancelledShiftsSerializer,
    FutureShiftsSerializer,
    OccurrenceListSerializer,
    OccurrenceQuerySerializer,
    ScopeSerializer,
    ShiftCreateSerializer,
    ShiftSerializer,
    ShiftTotalListSerializer,
    ShiftTotalsQuerySerializer,
    ShiftUpdateSerializer,
)
from prumo.scheduling.services.booking import create_shift, list_occurrences
from prumo.scheduling.services.changes import cancel_future_shifts, delete_shift, update_shift
from prumo.scheduling.services.rules import validate_interval


class ShiftViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Shift]):
    queryset = Shift.objects.none()
    selector = staticmethod(select_labeled_shifts)
    serializer_class = ShiftSerializer
    filterset_class = ShiftFilter
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "totals": ALL_ROLES,
        "create": MANAGERS,
        "partial_update": MANAGERS,
        "destroy": MANAGERS,
        "availability": MANAGERS,
        "occurrences": MANAGERS,
        "cancel_future": MANAGERS,
    }

    def build_output(self, serializer_class: type[OutputSerializer], **fields: Any) -> Response:
        return Response(serializer_class(fields, context=self.get_serializer_context()).data)

    @extend_schema(
        request=ShiftCreateSerializer, responses={200: ShiftSerializer, 201: ShiftSerializer}
    )
    def create(self, request: Request) -> Response:
        """Book a shift or a series. The response is the first shift."""
        return self.create_once(ShiftCreateSerializer, create_shift)

    @extend_schema(request=ShiftUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        shift = self.get_object()
        values = self.validate_body(ShiftUpdateSerializer)
        return self.build_response(update_shift(actor=self.actor, shift=shift, **values))

    @extend_schema(parameters=[ScopeSerializer])
    def destroy(self, request: Request, id: str) -> Response:
        shift = self.get_object()
        delete_shift(actor=self.actor, shift=shift, **self.validate_query(ScopeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(parameters=[ShiftTotalsQuerySerializer], responses=ShiftTotalListSerializer)
    @action(detail=False)
    def totals(self, request: Request) -> Response:
        """Count shifts and minutes per start date, and optionally per member or location."""
        query = self.validate_query(ShiftTotalsQuerySerializer)
        totals = list_daily_totals(
            self.filter_queryset(self.get_queryset()),
            date_from=query["date_from"],
            date_to=query["date_to"],
            group_by=query.get("group_by"),
            zone=self.actor.tenant.zone_info,
        )
        return self.build_output(ShiftTotalListSerializer, totals=totals)

    @extend_schema(parameters=[AvailabilityQuerySerializer], responses=AvailabilitySerializer)
    @action(detail=False)
    def availability(self, request: Request) -> Response:
        """List each busy member's first shift in the interval. The other members are free."""
        query = self.validate_query(AvailabilityQuerySerializer)
        interval = Interval(query["starts_at"], query["ends_at"])
        validate_interval(interval)
        conflicts = list_conflicts(
            self.actor, interval, ignored_shift_id=query.get("ignored_shift_id")
        )
        return self.build_output(AvailabilitySerializer, conflicts=conflicts)

    @extend_schema(parameters=[OccurrenceQuerySerializer], responses=OccurrenceListSerializer)
    @action(detail=False)
    def occurrences(self, request: Request) -> Response:
        """Preview the dates of a series and their conflicts, without saving."""
        query = self.validate_query(OccurrenceQuerySerializer)
        occurrences = list_occurrences(actor=self.actor, **query)
        return self.build_output(OccurrenceListSerializer, occurrences=occurrences)

    @extend_schema(request=FutureShiftsSerializer, responses=CancelledShiftsSerializer)
    @action(detail=False, methods=["post"], url_path="cancel-future")
    def cancel_future(self, request: Request) -> Response:
        """Delete the shifts of a member or an order that have not started."""
        count = cancel_future_shifts(actor=self.actor, **self.validate_body(FutureShiftsSerializer))
        return self.build_output(CancelledShiftsSerializer, cancelled_count=count)
