from django.db import models
from rest_framework import serializers

from prumo.accounts.models import MemberRate
from prumo.accounts.serializers.tenants import TenantSerializer
from prumo.core.fields import EnumField, NameField
from prumo.core.models import MemberKind, Membership, SessionToken
from prumo.core.roles import Role
from prumo.core.serializers import InputSerializer, ModelOutputSerializer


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


class Language(models.TextChoices):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


class ProfileUpdateSerializer(InputSerializer):
    name = NameField()
    language = EnumField(Language, help_text="The language of the mail that the person receives.")


class PasswordChangeSerializer(InputSerializer):
    current_password = NameField(trim_whitespace=False)
    new_password = NameField(trim_whitespace=False)


class DeviceSerializer(ModelOutputSerializer[SessionToken]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = SessionToken
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, session: SessionToken) -> bool:
        return bool(session == self.context["request"].auth)
