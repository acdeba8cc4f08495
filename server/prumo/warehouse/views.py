from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS
from prumo.core.viewsets import TenantViewSet
from prumo.warehouse.filters import StockItemFilter, StockMovementFilter, StockRequestFilter
from prumo.warehouse.models import StockItem, StockMovement, StockRequest
from prumo.warehouse.selectors import (
    count_stock,
    select_stock_items,
    select_stock_movements_with_details,
    select_stock_requests,
)
from prumo.warehouse.serializers import (
    StockItemCreateSerializer,
    StockItemSerializer,
    StockItemUpdateSerializer,
    StockMovementCreateSerializer,
    StockMovementSerializer,
    StockRequestCreateSerializer,
    StockRequestDeclineSerializer,
    StockRequestSerializer,
    StockSummarySerializer,
)
from prumo.warehouse.services.items import (
    create_item,
    create_movement,
    set_item_archived,
    update_item,
)
from prumo.warehouse.services.requests import (
    approve_stock_request,
    cancel_stock_request,
    create_stock_request,
    decline_stock_request,
)


class StockItemViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[StockItem]):
    queryset = StockItem.objects.none()
    selector = staticmethod(select_stock_items)
    serializer_class = StockItemSerializer
    filter_backends = (DjangoFilterBackend, SearchFilter)
    filterset_class = StockItemFilter
    search_fields = ("name__unaccent", "sku")
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "summary": ALL_ROLES,
        "create": ADMIN_ONLY,
        "partial_update": ADMIN_ONLY,
        "archive": ADMIN_ONLY,
        "restore": ADMIN_ONLY,
    }

    @extend_schema(
        request=StockItemCreateSerializer,
        responses={200: StockItemSerializer, 201: StockItemSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(StockItemCreateSerializer, create_item)

    @extend_schema(request=StockItemUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        item = self.get_object()
        values = self.validate_body(StockItemUpdateSerializer)
        return self.build_response(update_item(actor=self.actor, item=item, **values))

    @extend_schema(responses=StockSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        return Response(StockSummarySerializer(count_stock(self.actor)).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def archive(self, request: Request, id: str) -> Response:
        item = set_item_archived(actor=self.actor, item=self.get_object(), archived=True)
        return self.build_response(item)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, id: str) -> Response:
        item = set_item_archived(actor=self.actor, item=self.get_object(), archived=False)
        return self.build_response(item)


class StockMovementViewSet(mixins.ListModelMixin, TenantViewSet[StockMovement]):
    queryset = StockMovement.objects.none()
    selector = staticmethod(select_stock_movements_with_details)
    serializer_class = StockMovementSerializer
    filterset_class = StockMovementFilter
    allowed_roles = {"list": MANAGERS, "create": MANAGERS}

    @extend_schema(
        request=StockMovementCreateSerializer,
        responses={200: StockMovementSerializer, 201: StockMovementSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(StockMovementCreateSerializer, create_movement)


class StockRequestViewSet(mixins.ListModelMixin, TenantViewSet[StockRequest]):
    queryset = StockRequest.objects.none()
    selector = staticmethod(select_stock_requests)
    serializer_class = StockRequestSerializer
    filterset_class = StockRequestFilter
    allowed_roles = {
        "list": ALL_ROLES,
        "create": ALL_ROLES,
        "cancel": ALL_ROLES,
        "approve": MANAGERS,
        "decline": MANAGERS,
    }

    @extend_schema(
        request=StockRequestCreateSerializer,
        responses={200: StockRequestSerializer, 201: StockRequestSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(StockRequestCreateSerializer, create_stock_request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, id: str) -> Response:
        record = approve_stock_request(actor=self.actor, request=self.get_object())
        return self.build_response(record)

    @extend_schema(request=StockRequestDeclineSerializer)
    @action(detail=True, methods=["post"])
    def decline(self, request: Request, id: str) -> Response:
        record = self.get_object()
        values = self.validate_body(StockRequestDeclineSerializer)
        decline_stock_request(actor=self.actor, request=record, **values)
        return self.build_response(record)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, id: str) -> Response:
        record = cancel_stock_request(actor=self.actor, request=self.get_object())
        return self.build_response(record)
