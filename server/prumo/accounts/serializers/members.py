from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from prumo.accounts.models import InvitationStatus, MemberRate
from prumo.accounts.selectors import find_rate_in_force, get_invitation_status
from prumo.core.fields import AmountField, DateField, EmailField, EnumField, NameField, TotalField
from prumo.core.models import MemberKind, Membership
from prumo.core.roles import Role
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)

PRIVATE_FIELDS = (
    "email",
    "kind",
    "paid_through_payroll",
    "invitation_status",
    "hourly_rate",
    "daily_rate",
)


class RatesSerializer(InputSerializer):
    hourly_rate = AmountField(required=False)
    daily_rate = AmountField(required=False)


class RateChangeSerializer(RatesSerializer):
    rates_effective_from = DateField(required=False, help_text="Defaults to today.")
    corrects_first_rates = serializers.BooleanField(
        required=False, help_text="Replaces the first rates, and ignores `rates_effective_from`."
    )


class MemberValuesSerializer(InputSerializer):
    name = NameField()
    email = EmailField()
    role = EnumField(Role)
    kind = EnumField(MemberKind, required=False)
    paid_through_payroll = serializers.BooleanField(required=False)


class MemberCreateSerializer(CreateSerializer, RatesSerializer, MemberValuesSerializer):
    pass


class MemberUpdateSerializer(RateChangeSerializer, MemberValuesSerializer):
    active = serializers.BooleanField()


class MemberSerializer(ModelOutputSerializer[Membership]):
    """Staff get null for all but a colleague's name, role and `active`. Rates are today's."""

    role = EnumField(Role)
    email = serializers.CharField(allow_null=True)
    kind = EnumField(MemberKind, allow_null=True)
    paid_through_payroll = serializers.BooleanField(allow_null=True)
    invitation_status = serializers.SerializerMethodField()
    hourly_rate = serializers.SerializerMethodField()
    daily_rate = serializers.SerializerMethodField()

    class Meta:
        model = Membership
        fields = ["id", "name", "role", "active", *PRIVATE_FIELDS]

    def find_current_rate(self, member: Membership) -> MemberRate | None:
        today = self.context["actor"].tenant.get_today()
        return find_rate_in_force(list(member.rates.all()), today)

    @extend_schema_field(EnumField(InvitationStatus, allow_null=True))
    def get_invitation_status(self, member: Membership) -> str:
        return get_invitation_status(member).value

    def get_hourly_rate(self, member: Membership) -> str | None:
        rate = self.find_current_rate(member)
        return str(rate.hourly_rate) if rate else None

    def get_daily_rate(self, member: Membership) -> str | None:
        rate = self.find_current_rate(member)
        return str(rate.daily_rate) if rate else None

    def to_representation(self, instance: Membership) -> dict[str, Any]:
        data = super().to_representation(instance)
        actor = self.context["actor"]
        if not (actor.is_admin or actor == instance):
            data.update(dict.fromkeys(PRIVATE_FIELDS))
        return data


class RatePreviewSerializer(OutputSerializer):
    entry_count = serializers.IntegerField()


class MemberMonthSerializer(OutputSerializer):
    month = serializers.DateField(help_text="The month's first day.")
    approved_minutes = serializers.IntegerField()
    approved_value = TotalField()
    pending_minutes = serializers.IntegerField()
    pending_value = TotalField()


class MemberHistorySerializer(OutputSerializer):
    months = MemberMonthSerializer(many=True)


class OpenOrderSerializer(OutputSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    customer = serializers.CharField()


class CountAndValueSerializer(OutputSerializer):
    count = serializers.IntegerField()
    value = TotalField()


class DeactivationPreviewSerializer(OutputSerializer):
    future_shift_count = serializers.IntegerField()
    open_orders = OpenOrderSerializer(many=True)
    pending_entries = CountAndValueSerializer()
    unpaid_entries = CountAndValueSerializer()
    unpaid_payout_count = serializers.IntegerField()
