from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from prumo.contracts.selectors import select_contracts
from prumo.core.fields import (
    AmountField,
    DateField,
    EnumField,
    NameField,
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
from prumo.finance.models import FinanceSettings, Transaction, TransactionType
from prumo.finance.serializers.shared import PeriodInputSerializer, PixKeyField

BALANCE_MAX_DAYS = 366


class TransactionUpdateSerializer(InputSerializer):
    type = EnumField(TransactionType)
    category = NameField()
    description = TextField(required=False, allow_blank=True)
    amount = AmountField(min_value=CENT)
    date = DateField()
    paid = serializers.BooleanField(required=False)
    contract_id = ReferenceField(
        select_contracts, source="contract", required=False, allow_null=True
    )


class TransactionCreateSerializer(CreateSerializer, TransactionUpdateSerializer):
    pass


class TransactionSerializer(ModelOutputSerializer[Transaction]):
    type = EnumField(TransactionType)
    category = serializers.CharField(source="category_name")
    contract_id = serializers.UUIDField(allow_null=True)
    customer = serializers.CharField(source="contract.customer", allow_null=True)
    invoice_id = serializers.UUIDField(allow_null=True)
    invoice_number = serializers.CharField(source="invoice.number", allow_null=True)
    payout_id = serializers.UUIDField(allow_null=True)
    payee_name = serializers.CharField(source="payout.member.name", allow_null=True)

    class Meta:
        model = Transaction
        fields = [
            "id",
            "type",
            "category",
            "description",
            "amount",
            "date",
            "paid",
            "contract_id",
            "customer",
            "invoice_id",
            "invoice_number",
            "payout_id",
            "payee_name",
        ]


class TransactionTotalsSerializer(OutputSerializer):
    paid_in = TotalField()
    paid_out = TotalField()
    paid_net = TotalField()
    unpaid_in = TotalField()
    unpaid_out = TotalField()


class TransactionCategorySerializer(OutputSerializer):
    type = EnumField(TransactionType)
    name = serializers.CharField()


class TransactionCategoriesSerializer(OutputSerializer):
    categories = TransactionCategorySerializer(many=True)


class BalanceQuerySerializer(PeriodInputSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["date_to"] - attrs["date_from"]).days >= BALANCE_MAX_DAYS:
            message = _("Choose a period of up to %(days)s days.") % {"days": BALANCE_MAX_DAYS}
            raise serializers.ValidationError({"date_to": message})
        return super().validate(attrs)


class BalanceDaySerializer(OutputSerializer):
    date = serializers.DateField()
    balance = TotalField()
    forecast = TotalField(
        allow_null=True,
        help_text="The balance if all that is due by `date` is paid. Null before today.",
    )


class BalanceHistorySerializer(OutputSerializer):
    today = serializers.DateField()
    starting_balance = TotalField(help_text="The balance before `date_from`.")
    totals = TransactionTotalsSerializer()
    open_invoice_amount = TotalField(
        help_text="The open invoices in the forecast: those due by `date_to`, overdue or not."
    )
    days = BalanceDaySerializer(many=True)


class FinanceSettingsUpdateSerializer(InputSerializer):
    opening_balance = AmountField(min_value=None)
    pix_key = PixKeyField(allow_blank=True)
    pix_city = NameField(allow_blank=True)


class FinanceSettingsSerializer(ModelOutputSerializer[FinanceSettings]):
    class Meta:
        model = FinanceSettings
        fields = ["opening_balance", "pix_key", "pix_city"]
