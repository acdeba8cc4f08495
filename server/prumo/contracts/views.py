from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.contracts.models import Contract
from prumo.contracts.selectors import select_contracts
from prumo.contracts.serializers import (
    ContractCreateSerializer,
    ContractSerializer,
    ContractUpdateSerializer,
    PieceRatePreviewSerializer,
)
from prumo.contracts.services import (
    close_contract,
    create_contract,
    reopen_contract,
    update_contract,
)
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.timesheets.services.repricing import (
    PieceRateScope,
    apply_piece_rate,
    count_repriceable_entries,
)


class ContractViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Contract]):
    queryset = Contract.objects.none()
    selector = staticmethod(select_contracts)
    serializer_class = ContractSerializer
    filter_backends = (DjangoFilterBackend, SearchFilter)
    filterset_fields = ("status",)
    search_fields = ("customer__unaccent", "code__unaccent")
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": ADMIN_ONLY,
        "partial_update": ADMIN_ONLY,
        "preview_repricing": ADMIN_ONLY,
        "close": ADMIN_ONLY,
        "reopen": ADMIN_ONLY,
    }

    @extend_schema(
        request=ContractCreateSerializer,
        responses={200: ContractSerializer, 201: ContractSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(ContractCreateSerializer, create_contract)

    @extend_schema(request=ContractUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        contract = self.get_object()
        values = self.validate_body(ContractUpdateSerializer)
        update_contract(
            actor=self.actor, contract=contract, on_piece_rate_change=apply_piece_rate, **values
        )
        return self.build_response(contract)

    @extend_schema(responses=PieceRatePreviewSerializer)
    @action(detail=True, url_path="repricing-preview")
    def preview_repricing(self, request: Request, id: str) -> Response:
        """Counts the pending entries that a new piece rate would re-price."""
        scope = PieceRateScope(self.get_object())
        return Response({"entry_count": count_repriceable_entries(scope)})

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def close(self, request: Request, id: str) -> Response:
        return self.build_response(close_contract(actor=self.actor, contract=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, id: str) -> Response:
        return self.build_response(reopen_contract(actor=self.actor, contract=self.get_object()))
