from collections.abc import Callable
from typing import Any

from django.db.models import Sum
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.errors import RuleError
from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import ALL_ROLES, MANAGERS
from prumo.core.serializers import CreateSerializer
from prumo.core.viewsets import TenantViewSet
from prumo.orders.filters import OrderFilter
from prumo.orders.models import OrderComment, OrderStatusChange, ServiceOrder
from prumo.orders.selectors import (
    count_open_orders,
    select_comments,
    select_orders_with_details,
    select_timeline,
)
from prumo.orders.serializers.orders import (
    OrderActivitySerializer,
    OrderCancelSerializer,
    OrderCommentCreateSerializer,
    OrderCommentSerializer,
    OrderCreateSerializer,
    OrderStatusChangeSerializer,
    OrderStatusCreateSerializer,
    OrderSummarySerializer,
    OrderUpdateSerializer,
    ServiceOrderSerializer,
)
from prumo.orders.services.comments import add_comment
from prumo.orders.services.orders import create_order, update_order
from prumo.orders.services.statuses import (
    cancel_order,
    complete_order,
    reopen_order,
    start_order,
    undo_order_start,
)
from prumo.scheduling.selectors import select_shifts
from prumo.scheduling.services.changes import cancel_future_shifts, relocate_future_shifts
from prumo.timesheets.models import EntryStatus
from prumo.timesheets.selectors import select_time_entries
from prumo.warehouse.selectors import get_order_materials


def update_order_with_shifts(
    *, actor: Membership, order: ServiceOrder, move_future_shifts: bool = False, **values: Any
) -> None:
    location = values.get("location")
    # Shifts are locked before their order, as when a shift is edited.
    if move_future_shifts and location and location != order.location:
        relocate_future_shifts(actor=actor, order=order, location=location)
    update_order(actor=actor, order=order, **values)


def cancel_order_with_shifts(
    *, actor: Membership, order: ServiceOrder, remove_future_shifts: bool, **origin: Any
) -> OrderStatusChange:
    # Shifts are locked before their order, as when a shift is edited.
    if remove_future_shifts:
        cancel_future_shifts(actor=actor, order=order)
    return cancel_order(actor=actor, order=order, **origin)


class OrderViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[ServiceOrder]):
    queryset = ServiceOrder.objects.none()
    selector = staticmethod(select_orders_with_details)
    serializer_class = ServiceOrderSerializer
    filterset_class = OrderFilter
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "summary": ALL_ROLES,
        "activity": ALL_ROLES,
        "comments": ALL_ROLES,
        "start": ALL_ROLES,
        "complete": ALL_ROLES,
        "create": MANAGERS,
        "partial_update": MANAGERS,
        "cancel": MANAGERS,
        "reopen": MANAGERS,
        "undo_start": MANAGERS,
    }

    def find_replayed_record(
        self, model: type[OrderComment | OrderStatusChange]
    ) -> OrderComment | OrderStatusChange | None:
        """Return the caller's record with the body's `client_id`, even if the order is hidden."""
        client_id = self.validate_body(CreateSerializer).get("client_id")
        if client_id is None:
            return None
        lock_key(f"client_id:{client_id}")
        record = model.objects.filter(tenant_id=self.actor.tenant_id, client_id=client_id).first()
        if record and (record.member_id, str(record.order_id)) != (
            self.actor.id,
            self.kwargs["id"].lower(),
        ):
            raise RuleError("client_id_in_use", _("This was already sent for another record."))
        return record

    def change_status_once(
        self, serializer_class: type[CreateSerializer], service: Callable[..., OrderStatusChange]
    ) -> Response:
        change = self.find_replayed_record(OrderStatusChange) or service(
            actor=self.actor, order=self.get_object(), **self.validate_body(serializer_class)
        )
        return Response(OrderStatusChangeSerializer(change).data)

    @extend_schema(
        request=OrderCreateSerializer,
        responses={200: ServiceOrderSerializer, 201: ServiceOrderSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(OrderCreateSerializer, create_order)

    @extend_schema(request=OrderUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        order = self.get_object()
        values = self.validate_body(OrderUpdateSerializer)
        update_order_with_shifts(actor=self.actor, order=order, **values)
        return self.build_response(order)

    @extend_schema(responses=OrderSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        return Response(OrderSummarySerializer(count_open_orders(self.actor)).data)

    @extend_schema(responses=OrderActivitySerializer)
    @action(detail=True)
    def activity(self, request: Request, id: str) -> Response:
        order = self.get_object()
        entries = select_time_entries(self.actor).filter(order=order)
        counted_entries = entries.exclude(status=EntryStatus.REJECTED)
        future_shifts = select_shifts(self.actor).filter(order=order, starts_at__gt=timezone.now())
        activity = {
            "timeline": select_timeline(order),
            "comments": select_comments(order),
            "materials": get_order_materials(order),
            "logged_minutes": counted_entries.aggregate(total=Sum("minutes", default=0))["total"],
            "future_shift_count": future_shifts.count(),
        }
        return Response(OrderActivitySerializer(activity).data)

    @extend_schema(
        request=OrderCommentCreateSerializer,
        responses={200: OrderCommentSerializer, 201: OrderCommentSerializer},
    )
    @action(detail=True, methods=["post"])
    def comments(self, request: Request, id: str) -> Response:
        if stored_comment := self.find_replayed_record(OrderComment):
            return Response(OrderCommentSerializer(stored_comment).data)
        order = self.get_object()
        values = self.validate_body(OrderCommentCreateSerializer)
        comment = add_comment(actor=self.actor, order=order, **values)
        return Response(OrderCommentSerializer(comment).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=OrderStatusCreateSerializer, responses=OrderStatusChangeSerializer)
    @action(detail=True, methods=["post"])
    def start(self, request: Request, id: str) -> Response:
        return self.change_status_once(OrderStatusCreateSerializer, start_order)

    @extend_schema(request=OrderStatusCreateSerializer, responses=OrderStatusChangeSerializer)
    @action(detail=True, methods=["post"], url_path="undo-start")
    def undo_start(self, request: Request, id: str) -> Response:
        return self.change_status_once(OrderStatusCreateSerializer, undo_order_start)

    @extend_schema(request=OrderStatusCreateSerializer, responses=OrderStatusChangeSerializer)
    @action(detail=True, methods=["post"])
    def complete(self, request: Request, id: str) -> Response:
        return self.change_status_once(OrderStatusCreateSerializer, complete_order)

    @extend_schema(request=OrderCancelSerializer, responses=OrderStatusChangeSerializer)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, id: str) -> Response:
        return self.change_status_once(OrderCancelSerializer, cancel_order_with_shifts)

    @extend_schema(request=OrderStatusCreateSerializer, responses=OrderStatusChangeSerializer)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, id: str) -> Response:
        return self.change_status_once(OrderStatusCreateSerializer, reopen_order)
