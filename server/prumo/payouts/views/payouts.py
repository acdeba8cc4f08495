from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.pagination import KeysetPagination
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.finance.documents import PDF_RESPONSES, build_pdf_response
from prumo.payouts.filters import PayoutFilter
from prumo.payouts.models import Payout
from prumo.payouts.payout_document import build_payout_document
from prumo.payouts.selectors import (
    build_pix_payment,
    select_payouts,
    select_statement_entries,
    summarize_owed_work,
)
from prumo.payouts.serializers import (
    OwedQuerySerializer,
    OwedSummarySerializer,
    PayoutAdjustSerializer,
    PayoutBatchCreateSerializer,
    PayoutBatchSerializer,
    PayoutCreateSerializer,
    PayoutPaySerializer,
    PayoutSerializer,
    PixPaymentSerializer,
    StatementEntrySerializer,
)
from prumo.payouts.services.creation import create_payout, create_payout_batch
from prumo.payouts.services.lifecycle import (
    adjust_payout,
    cancel_payout,
    pay_payout,
    undo_payout_payment,
)


class PayoutViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Payout]):
    queryset = Payout.objects.none()
    selector = staticmethod(select_payouts)
    serializer_class = PayoutSerializer
    filterset_class: type[PayoutFilter] | None = PayoutFilter
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "owed": ALL_ROLES,
        "entries": ALL_ROLES,
        "pdf": ALL_ROLES,
        "pix": ADMIN_ONLY,
        "create": ADMIN_ONLY,
        "batch": ADMIN_ONLY,
        "adjust": ADMIN_ONLY,
        "pay": ADMIN_ONLY,
        "undo_payment": ADMIN_ONLY,
        "cancel": ADMIN_ONLY,
    }

    @extend_schema(
        request=PayoutCreateSerializer, responses={200: PayoutSerializer, 201: PayoutSerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_once(PayoutCreateSerializer, create_payout)

    @extend_schema(
        request=PayoutBatchCreateSerializer,
        responses={200: PayoutBatchSerializer, 201: PayoutBatchSerializer},
    )
    @action(detail=False, methods=["post"])
    def batch(self, request: Request) -> Response:
        """Create one payout for each person who is owed work in the period."""
        values = self.validate_body(PayoutBatchCreateSerializer)
        payouts, is_created = create_payout_batch(actor=self.actor, **values)
        batch = {"payout_count": len(payouts), "amount": sum(payout.amount for payout in payouts)}
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(PayoutBatchSerializer(batch).data, status=status_code)

    @extend_schema(parameters=[OwedQuerySerializer], responses=OwedSummarySerializer)
    @action(detail=False)
    def owed(self, request: Request) -> Response:
        """Approved work that is in no payout: everyone's for an admin, otherwise the caller's."""
        summary = summarize_owed_work(actor=self.actor, **self.validate_query(OwedQuerySerializer))
        return Response(OwedSummarySerializer(summary).data)

    @extend_schema(responses=StatementEntrySerializer(many=True))
    @action(detail=True, filterset_class=None)
    def entries(self, request: Request, id: str) -> Response:
        paginator = KeysetPagination()
        page = paginator.paginate_queryset(select_statement_entries(self.get_object()), request)
        return paginator.get_paginated_response(StatementEntrySerializer(page, many=True).data)

    @extend_schema(responses=PixPaymentSerializer)
    @action(detail=True)
    def pix(self, request: Request, id: str) -> Response:
        """The payee's key and the BR Code for the exact amount, while the payout is unpaid."""
        return Response(PixPaymentSerializer(build_pix_payment(self.get_object())).data)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True)
    def pdf(self, request: Request, id: str) -> HttpResponse:
        document = build_payout_document(self.get_object())
        return build_pdf_response(tenant=self.actor.tenant, document=document)

    @extend_schema(request=PayoutAdjustSerializer)
    @action(detail=True, methods=["post"])
    def adjust(self, request: Request, id: str) -> Response:
        payout = self.get_object()
        values = self.validate_body(PayoutAdjustSerializer)
        return self.build_response(adjust_payout(actor=self.actor, payout=payout, **values))

    @extend_schema(request=PayoutPaySerializer)
    @action(detail=True, methods=["post"])
    def pay(self, request: Request, id: str) -> Response:
        payout = self.get_object()
        values = self.validate_body(PayoutPaySerializer)
        return self.build_response(pay_payout(actor=self.actor, payout=payout, **values))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="undo-payment")
    def undo_payment(self, request: Request, id: str) -> Response:
        return self.build_response(undo_payout_payment(actor=self.actor, payout=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, id: str) -> Response:
        return self.build_response(cancel_payout(actor=self.actor, payout=self.get_object()))
