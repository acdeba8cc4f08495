from rest_framework import serializers

from prumo.accounts.models import Invitation
from prumo.accounts.serializers.tenants import TenantSerializer
from prumo.core.fields import EmailField, NameField
from prumo.core.models import User
from prumo.core.serializers import InputSerializer, OutputSerializer


class SignInSerializer(InputSerializer):
    tenant = serializers.CharField(max_length=253)
    email = EmailField()
    password = NameField(trim_whitespace=False)
    device_name = NameField(required=False, allow_blank=True)


class TokenSerializer(OutputSerializer):
    token = serializers.CharField()


class CodeSerializer(InputSerializer):
    code = NameField()


class PasswordResetSerializer(InputSerializer):
    email = EmailField()


class PasswordResetConfirmSerializer(PasswordResetSerializer, CodeSerializer):
    password = NameField(trim_whitespace=False)


class InvitationAcceptSerializer(CodeSerializer):
    password = NameField(trim_whitespace=False)
    device_name = NameField(required=False, allow_blank=True)


class InvitationSerializer(OutputSerializer):
    """Only the holder of the mailed code reads this, so it may say whether the account exists."""

    name = serializers.CharField(source="member.name")
    email = serializers.EmailField(source="member.email")
    has_account = serializers.SerializerMethodField()
    tenant = TenantSerializer()

    def get_has_account(self, invitation: Invitation) -> bool:
        return User.objects.filter(email=invitation.member.email).exists()
