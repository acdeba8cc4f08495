from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import MANAGERS
from prumo.core.viewsets import TenantViewSet
from prumo.orders.filters import CustomerRequestFilter
from prumo.orders.models import CustomerRequest
from prumo.orders.selectors import (
    count_new_requests,
    select_customer_requests,
    select_orders_with_details,
)
from prumo.orders.serializers.orders import ServiceOrderSerializer
from prumo.orders.serializers.requests import (
    CustomerRequestCloseSerializer,
    CustomerRequestConvertSerializer,
    CustomerRequestCreateSerializer,
    CustomerRequestSerializer,
    CustomerRequestSummarySerializer,
    CustomerRequestUpdateSerializer,
)
from prumo.orders.services.requests import (
    close_request,
    convert_request,
    create_request,
    reopen_request,
    update_request,
)


class CustomerRequestViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[CustomerRequest]
):
    queryset = CustomerRequest.objects.none()
    selector = staticmethod(select_customer_requests)
    serializer_class = CustomerRequestSerializer
    filterset_class = CustomerRequestFilter
    allowed_roles = {
        "list": MANAGERS,
        "retrieve": MANAGERS,
        "summary": MANAGERS,
        "create": MANAGERS,
        "partial_update": MANAGERS,
        "convert": MANAGERS,
        "close": MANAGERS,
        "reopen": MANAGERS,
    }

    @extend_schema(
        request=CustomerRequestCreateSerializer,
        responses={200: CustomerRequestSerializer, 201: CustomerRequestSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(CustomerRequestCreateSerializer, create_request)

    @extend_schema(request=CustomerRequestUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        record = self.get_object()
        values = self.validate_body(CustomerRequestUpdateSerializer)
        update_request(actor=self.actor, request=record, **values)
        return self.build_response(record)

    @extend_schema(responses=CustomerRequestSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        counts = {"new_count": count_new_requests(self.actor)}
        return Response(CustomerRequestSummarySerializer(counts).data)

    @extend_schema(request=CustomerRequestConvertSerializer, responses=ServiceOrderSerializer)
    @action(detail=True, methods=["post"])
    def convert(self, request: Request, id: str) -> Response:
        """Return the request's new order. A repeated `client_id` returns the same order."""
        record = self.get_object()
        values = self.validate_body(CustomerRequestConvertSerializer)
        order = convert_request(actor=self.actor, request=record, **values)
        stored_order = select_orders_with_details(self.actor).get(id=order.id)
        return Response(ServiceOrderSerializer(stored_order).data)

    @extend_schema(request=CustomerRequestCloseSerializer)
    @action(detail=True, methods=["post"])
    def close(self, request: Request, id: str) -> Response:
        record = self.get_object()
        values = self.validate_body(CustomerRequestCloseSerializer)
        close_request(actor=self.actor, request=record, **values)
        return self.build_response(record)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, id: str) -> Response:
        record = self.get_object()
        reopen_request(actor=self.actor, request=record)
        return self.build_response(record)
