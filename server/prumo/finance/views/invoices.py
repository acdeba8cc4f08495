from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.contracts.models import Contract
from prumo.contracts.selectors import select_contracts
from prumo.core.roles import ADMIN_ONLY
from prumo.core.viewsets import TenantViewSet
from prumo.finance.billing import calculate_billable_work, calculate_contract_finance
from prumo.finance.documents import PDF_RESPONSES, build_pdf_response
from prumo.finance.filters import InvoiceFilter
from prumo.finance.invoice_document import build_invoice_document, build_invoice_pix_payload
from prumo.finance.models import Invoice
from prumo.finance.selectors import (
    calculate_invoice_totals,
    select_detailed_invoices,
)
from prumo.finance.serializers.invoices import (
    BillableWorkSerializer,
    ContractFinanceSerializer,
    InvoiceCreateSerializer,
    InvoiceFromWorkSerializer,
    InvoicePaymentSerializer,
    InvoicePixSerializer,
    InvoiceSerializer,
    InvoiceTotalsSerializer,
    InvoiceUpdateSerializer,
)
from prumo.finance.serializers.shared import PeriodInputSerializer
from prumo.finance.services.invoices import (
    cancel_invoice,
    create_invoice,
    create_invoice_from_work,
    issue_invoice,
    pay_invoice,
    undo_invoice_payment,
    update_invoice,
)

CREATE_RESPONSES = {200: InvoiceSerializer, 201: InvoiceSerializer}


class InvoiceViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Invoice]):
    queryset = Invoice.objects.none()
    selector = staticmethod(select_detailed_invoices)
    serializer_class = InvoiceSerializer
    filterset_class = InvoiceFilter
    allowed_roles = dict.fromkeys(
        (
            *("list", "retrieve", "totals", "pdf", "pix"),
            *("create", "create_from_work", "partial_update"),
            *("issue", "pay", "undo_payment", "cancel"),
        ),
        ADMIN_ONLY,
    )

    @extend_schema(request=InvoiceCreateSerializer, responses=CREATE_RESPONSES)
    def create(self, request: Request) -> Response:
        return self.create_once(InvoiceCreateSerializer, create_invoice)

    @extend_schema(request=InvoiceFromWorkSerializer, responses=CREATE_RESPONSES)
    @action(detail=False, methods=["post"], url_path="from-work")
    def create_from_work(self, request: Request) -> Response:
        """Creates a draft that holds the contract's approved, unbilled entries of the period."""
        return self.create_once(InvoiceFromWorkSerializer, create_invoice_from_work)

    @extend_schema(request=InvoiceUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        invoice = self.get_object()
        values = self.validate_body(InvoiceUpdateSerializer)
        return self.build_response(update_invoice(actor=self.actor, invoice=invoice, **values))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def issue(self, request: Request, id: str) -> Response:
        return self.build_response(issue_invoice(actor=self.actor, invoice=self.get_object()))

    @extend_schema(request=InvoicePaymentSerializer)
    @action(detail=True, methods=["post"])
    def pay(self, request: Request, id: str) -> Response:
        """Creates the `in` transaction. Repeating the same payment changes nothing."""
        invoice = self.get_object()
        values = self.validate_body(InvoicePaymentSerializer)
        return self.build_response(pay_invoice(actor=self.actor, invoice=invoice, **values))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="undo-payment")
    def undo_payment(self, request: Request, id: str) -> Response:
        invoice = self.get_object()
        return self.build_response(undo_invoice_payment(actor=self.actor, invoice=invoice))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, id: str) -> Response:
        """Cancels a draft or unpaid invoice. Its entries are billable again, unless settled."""
        return self.build_response(cancel_invoice(actor=self.actor, invoice=self.get_object()))

    @extend_schema(responses=InvoiceTotalsSerializer)
    @action(detail=False)
    def totals(self, request: Request) -> Response:
        return Response(InvoiceTotalsSerializer(calculate_invoice_totals(self.actor)).data)

    @extend_schema(responses=InvoicePixSerializer)
    @action(detail=True)
    def pix(self, request: Request, id: str) -> Response:
        payload = build_invoice_pix_payload(self.get_object())
        return Response(InvoicePixSerializer({"payload": payload}).data)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True)
    def pdf(self, request: Request, id: str) -> HttpResponse:
        document = build_invoice_document(self.get_object())
        return build_pdf_response(tenant=self.actor.tenant, document=document)


class ContractFinanceViewSet(TenantViewSet[Contract]):
    queryset = Contract.objects.none()
    selector = staticmethod(select_contracts)
    allowed_roles = dict.fromkeys(("finance", "billable_work"), ADMIN_ONLY)

    @extend_schema(responses=ContractFinanceSerializer)
    @action(detail=True)
    def finance(self, request: Request, id: str) -> Response:
        figures = calculate_contract_finance(self.actor, self.get_object())
        return Response(ContractFinanceSerializer(figures).data)

    @extend_schema(parameters=[PeriodInputSerializer], responses=BillableWorkSerializer)
    @action(detail=True, url_path="billable-work")
    def billable_work(self, request: Request, id: str) -> Response:
        contract = self.get_object()
        period = self.validate_query(PeriodInputSerializer)
        work = calculate_billable_work(contract=contract, **period)
        return Response(BillableWorkSerializer(work).data)
