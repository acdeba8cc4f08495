from rest_framework import serializers

from prumo.core.fields import EmailField, NameField
from prumo.core.serializers import InputSerializer, OutputSerializer


class SignInSerializer(InputSerializer):
    tenant = serializers.CharField(max_length=253)
    email = EmailField()
    password = NameField(trim_whitespace=False)
    device_name = NameField(required=False, allow_blank=True)


class TokenSerializer(OutputSerializer):
    token = serializers.CharField()
