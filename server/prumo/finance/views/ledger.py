from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ADMIN_ONLY
from prumo.core.viewsets import TenantViewSet
from prumo.finance.balance import build_balance_history
from prumo.finance.filters import TransactionFilter
from prumo.finance.models import FinanceSettings, Transaction
from prumo.finance.selectors import (
    calculate_totals,
    get_finance_settings,
    list_categories,
    select_detailed_transactions,
)
from prumo.finance.serializers.ledger import (
    BalanceHistorySerializer,
    BalanceQuerySerializer,
    FinanceSettingsSerializer,
    FinanceSettingsUpdateSerializer,
    TransactionCategoriesSerializer,
    TransactionCreateSerializer,
    TransactionSerializer,
    TransactionTotalsSerializer,
    TransactionUpdateSerializer,
)
from prumo.finance.services.ledger import (
    create_transaction,
    delete_transaction,
    pay_transaction,
    update_transaction,
)
from prumo.finance.services.settings import update_finance_settings


class TransactionViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Transaction]
):
    queryset = Transaction.objects.none()
    selector = staticmethod(select_detailed_transactions)
    serializer_class = TransactionSerializer
    filterset_class = TransactionFilter
    allowed_roles = dict.fromkeys(
        ("list", "retrieve", "create", "partial_update", "destroy", "pay", "totals", "categories"),
        ADMIN_ONLY,
    )

    @extend_schema(
        request=TransactionCreateSerializer,
        responses={200: TransactionSerializer, 201: TransactionSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(TransactionCreateSerializer, create_transaction)

    @extend_schema(request=TransactionUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        transaction = self.get_object()
        values = self.validate_body(TransactionUpdateSerializer)
        return self.build_response(
            update_transaction(actor=self.actor, transaction=transaction, **values)
        )

    def destroy(self, request: Request, id: str) -> Response:
        delete_transaction(actor=self.actor, transaction=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def pay(self, request: Request, id: str) -> Response:
        """Marks the transaction as paid, and dates it today."""
        return self.build_response(pay_transaction(actor=self.actor, transaction=self.get_object()))

    @extend_schema(filters=True, responses=TransactionTotalsSerializer)
    @action(detail=False)
    def totals(self, request: Request) -> Response:
        totals = calculate_totals(self.filter_queryset(self.get_queryset()))
        return Response(TransactionTotalsSerializer(totals).data)

    @extend_schema(responses=TransactionCategoriesSerializer)
    @action(detail=False)
    def categories(self, request: Request) -> Response:
        """The categories of the latest transactions, the most used first."""
        categories = list_categories(self.actor)
        return Response(TransactionCategoriesSerializer({"categories": categories}).data)


class FinanceViewSet(TenantViewSet[FinanceSettings]):
    queryset = FinanceSettings.objects.none()
    serializer_class = FinanceSettingsSerializer
    allowed_roles = dict.fromkeys(("balance", "retrieve_settings", "update_settings"), ADMIN_ONLY)

    @extend_schema(parameters=[BalanceQuerySerializer], responses=BalanceHistorySerializer)
    @action(detail=False)
    def balance(self, request: Request) -> Response:
        history = build_balance_history(self.actor, **self.validate_query(BalanceQuerySerializer))
        return Response(BalanceHistorySerializer(history).data)

    @action(detail=False, url_path="settings")
    def retrieve_settings(self, request: Request) -> Response:
        return Response(self.get_serializer(get_finance_settings(self.actor.tenant_id)).data)

    @extend_schema(request=FinanceSettingsUpdateSerializer)
    @retrieve_settings.mapping.patch
    def update_settings(self, request: Request) -> Response:
        values = self.validate_body(FinanceSettingsUpdateSerializer)
        settings = update_finance_settings(actor=self.actor, **values)
        return Response(self.get_serializer(settings).data)
