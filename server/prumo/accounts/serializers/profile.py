from rest_framework import serializers

from prumo.accounts.models import MemberRate
from prumo.accounts.serializers.tenants import TenantSerializer
from prumo.core.fields import EnumField
from prumo.core.models import MemberKind, Membership
from prumo.core.roles import Role
from prumo.core.serializers import ModelOutputSerializer


class MemberRateSerializer(ModelOutputSerializer[MemberRate]):
    class Meta:
        model = MemberRate
        fields = ["id", "effective_from", "hourly_rate", "daily_rate"]


class MeSerializer(ModelOutputSerializer[Membership]):
    member_id = serializers.UUIDField(source="id")
    role = EnumField(Role)
    kind = EnumField(MemberKind)
    tenant = TenantSerializer()
    rates = MemberRateSerializer(many=True)

    class Meta:
        model = Membership
        fields = ["member_id", "name", "email", "role", "kind", "tenant", "rates"]
