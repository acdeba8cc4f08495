from typing import Any

from rest_framework import serializers

from prumo.contracts.models import Contract, ContractStatus
from prumo.core.fields import AmountField, DateField, EnumField, NameField, TotalField
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)

MANAGER_FIELDS = (
    "budget_hours",
    "budget_amount",
    "consumed_minutes",
    "consumed_hours",
    "consumed_value",
    "hours_percent",
    "value_percent",
    "progress_percent",
)


class ContractUpdateSerializer(InputSerializer):
    customer = NameField()
    code = NameField(required=False, allow_blank=True)
    budget_hours = AmountField(required=False, allow_null=True)
    budget_amount = AmountField(required=False, allow_null=True)
    piece_rate = AmountField(required=False, allow_null=True)
    markup_percent = AmountField(required=False, allow_null=True, max_digits=6)
    start_date = DateField()
    end_date = DateField(required=False, allow_null=True)


class ContractCreateSerializer(CreateSerializer, ContractUpdateSerializer):
    pass


class ContractSerializer(ModelOutputSerializer[Contract]):
    """Budgets and totals are null for providers; `markup_percent` is null except for admins."""

    status = EnumField(ContractStatus)
    consumed_minutes = serializers.IntegerField(allow_null=True)
    consumed_hours = TotalField(allow_null=True)
    consumed_value = TotalField(allow_null=True)

    class Meta:
        model = Contract
        fields = [
            "id",
            "customer",
            "code",
            "status",
            "start_date",
            "end_date",
            "closed_on",
            "piece_rate",
            "markup_percent",
            *MANAGER_FIELDS,
        ]

    def to_representation(self, instance: Contract) -> dict[str, Any]:
        data = super().to_representation(instance)
        actor = self.context["actor"]
        if not actor.is_admin:
            data["markup_percent"] = None
        if not actor.is_manager:
            data.update(dict.fromkeys(MANAGER_FIELDS))
        return data


class PieceRatePreviewSerializer(OutputSerializer):
    entry_count = serializers.IntegerField()
