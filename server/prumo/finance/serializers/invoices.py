from rest_framework import serializers

from prumo.contracts.selectors import select_contracts
from prumo.core.fields import (
    AmountField,
    DateField,
    EnumField,
    ReferenceField,
    TextField,
    TotalField,
)
from prumo.core.formatting import CENT
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.finance.models import Invoice, InvoiceStatus
from prumo.finance.serializers.shared import WorkPeriodInputSerializer


class InvoiceUpdateSerializer(InputSerializer):
    amount = AmountField(min_value=CENT)
    issued_on = DateField()
    due_on = DateField()
    description = TextField(required=False, allow_blank=True)


class InvoiceCreateSerializer(CreateSerializer, InvoiceUpdateSerializer):
    contract_id = ReferenceField(select_contracts, source="contract")


class InvoiceFromWorkSerializer(InvoiceCreateSerializer, WorkPeriodInputSerializer):
    amount = AmountField(
        min_value=CENT, required=False, help_text="Defaults to the work's value plus the markup."
    )


class InvoicePaymentSerializer(InputSerializer):
    paid_on = DateField(required=False, help_text="Defaults to today.")
    amount_received = AmountField(
        min_value=CENT, required=False, help_text="Defaults to the invoice's amount."
    )


class InvoiceSerializer(ModelOutputSerializer[Invoice]):
    status = EnumField(InvoiceStatus, source="current_status")
    contract_id = serializers.UUIDField()
    customer = serializers.CharField(source="contract.customer")
    paid_on = serializers.DateField(source="transaction.date", allow_null=True)
    amount_received = TotalField(source="transaction.amount", allow_null=True)

    class Meta:
        model = Invoice
        fields = [
            "id",
            "number",
            "status",
            "contract_id",
            "customer",
            "description",
            "amount",
            "issued_on",
            "due_on",
            "paid_on",
            "amount_received",
            "work_from",
            "work_to",
            "entry_count",
        ]


class InvoicePixSerializer(OutputSerializer):
    payload = serializers.CharField(
        allow_null=True,
        help_text="Null unless the invoice awaits payment and the company has a Pix key.",
    )


class InvoiceTotalsSerializer(OutputSerializer):
    receivable_amount = TotalField(help_text="Includes `overdue_amount`.")
    receivable_count = serializers.IntegerField()
    overdue_amount = TotalField()
    overdue_count = serializers.IntegerField()


class BillableWorkSerializer(OutputSerializer):
    entry_count = serializers.IntegerField()
    minutes = serializers.IntegerField()
    value = TotalField()
    markup_percent = TotalField(allow_null=True)
    suggested_amount = TotalField()
    pending_count = serializers.IntegerField(help_text="Entries that still await approval.")


class ContractFinanceSerializer(OutputSerializer):
    invoiced = TotalField()
    received = TotalField()
    other_income = TotalField()
    labor_cost = TotalField()
    other_costs = TotalField()
    margin = TotalField()
    margin_percent = TotalField(allow_null=True)
    unbilled_value = TotalField()
    unbilled_from = serializers.DateField(allow_null=True)
    unbilled_to = serializers.DateField(allow_null=True)
