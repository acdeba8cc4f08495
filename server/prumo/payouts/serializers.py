from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from prumo.accounts.selectors import select_members
from prumo.core.fields import (
    AmountField,
    ClockTimeField,
    DateField,
    EnumField,
    NameField,
    ReferenceField,
    TotalField,
)
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.finance.serializers.shared import PixKeyField, WorkPeriodInputSerializer
from prumo.payouts.models import Payout, PayoutAdjustment, PayoutStatus, Settlement
from prumo.timesheets.models import EntryKind, TimeEntry

ADJUSTMENT_MAX_COUNT = 20


class AdjustmentInputSerializer(InputSerializer):
    description = NameField()
    amount = AmountField(min_value=None)

    def validate_amount(self, amount: Decimal) -> Decimal:
        if amount == 0:
            raise serializers.ValidationError(_("An adjustment cannot be zero."))
        return amount


class AdjustmentListField(serializers.ListField):
    def __init__(self, **kwargs: Any) -> None:
        child = AdjustmentInputSerializer()
        super().__init__(child=child, max_length=ADJUSTMENT_MAX_COUNT, **kwargs)


class PayoutAdjustSerializer(InputSerializer):
    adjustments = AdjustmentListField()


class PayoutBatchCreateSerializer(CreateSerializer, WorkPeriodInputSerializer):
    pass


class PayoutCreateSerializer(PayoutBatchCreateSerializer):
    member_id = ReferenceField(select_members, source="member")
    adjustments = AdjustmentListField(required=False)


class PayoutPaySerializer(InputSerializer):
    paid_on = DateField(required=False)


class OwedQuerySerializer(InputSerializer):
    member_id = ReferenceField(select_members, source="member", required=False)
    date_from = DateField(required=False)
    date_to = DateField(required=False)


class PayoutAdjustmentSerializer(ModelOutputSerializer[PayoutAdjustment]):
    class Meta:
        model = PayoutAdjustment
        fields = ["id", "description", "amount"]


class PayoutSerializer(ModelOutputSerializer[Payout]):
    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    status = EnumField(PayoutStatus)
    adjustments = PayoutAdjustmentSerializer(many=True)

    class Meta:
        model = Payout
        fields = [
            "id",
            "member_id",
            "member_name",
            "date_from",
            "date_to",
            "entry_count",
            "minutes",
            "work_amount",
            "adjustments",
            "amount",
            "status",
            "paid_on",
            "created_at",
        ]


class PayoutBatchSerializer(OutputSerializer):
    payout_count = serializers.IntegerField()
    amount = TotalField()


class StatementEntrySerializer(ModelOutputSerializer[TimeEntry]):
    start = ClockTimeField()
    end = ClockTimeField()
    kind = EnumField(EntryKind)
    contract_name = serializers.CharField(source="contract.customer", allow_null=True)

    class Meta:
        model = TimeEntry
        fields = [
            "id",
            "date",
            "start",
            "end",
            "ends_next_day",
            "minutes",
            "kind",
            "quantity",
            "value",
            "contract_name",
        ]


class OwedWorkSerializer(OutputSerializer):
    member_id = serializers.UUIDField(source="member.id")
    member_name = serializers.CharField(source="member.name")
    amount = TotalField()
    minutes = serializers.IntegerField()
    entry_count = serializers.IntegerField()
    first_date = serializers.DateField(allow_null=True)
    last_date = serializers.DateField(allow_null=True)
    pending_count = serializers.IntegerField()


class OwedSummarySerializer(OutputSerializer):
    amount = TotalField()
    members = OwedWorkSerializer(many=True)
    unpaid_payout_amount = TotalField()
    unpaid_payout_count = serializers.IntegerField()


class PixPaymentSerializer(OutputSerializer):
    """`key_changed_at` is null unless the key changed since the member's last paid payout."""

    key = serializers.CharField(allow_null=True)
    payload = serializers.CharField(allow_null=True)
    key_changed_at = serializers.DateTimeField(allow_null=True)


class PixKeyUpdateSerializer(InputSerializer):
    """An empty `key` removes the stored one."""

    key = PixKeyField(allow_blank=True)
    password = NameField(trim_whitespace=False)


class PixKeySerializer(OutputSerializer):
    key = serializers.CharField(allow_null=True)
    changed_at = serializers.DateTimeField(source="created_at", allow_null=True)


class SettlementUpdateSerializer(InputSerializer):
    paid_through = DateField(allow_null=True)
    billed_through = DateField(allow_null=True)


class SettlementSerializer(ModelOutputSerializer[Settlement]):
    class Meta:
        model = Settlement
        fields = ["paid_through", "billed_through"]
