from functools import cache
from urllib.parse import urlsplit
from zoneinfo import available_timezones

from django.conf import settings
from django.core.validators import DomainNameValidator
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import serializers
from rest_framework.validators import UniqueValidator

from prumo.accounts.branding import build_logo_path
from prumo.core.fields import EmailField, NameField
from prumo.core.models import Tenant
from prumo.core.serializers import InputSerializer, ModelOutputSerializer, OutputSerializer


@cache
def get_time_zone_names() -> set[str]:
    """Leaves out files such as `localtime` and `Factory`, which phones do not know."""
    return {name for name in available_timezones() if "/" in name or name == "UTC"}


class TenantQuerySerializer(InputSerializer):
    domain = serializers.CharField(max_length=253, help_text="A tenant's domain or code.")


class TenantUpdateSerializer(InputSerializer):
    name = NameField()
    domain = serializers.CharField(
        required=False,
        allow_null=True,
        allow_blank=True,
        max_length=253,
        validators=[
            DomainNameValidator(
                accept_idna=False, message=gettext_lazy("Enter a domain such as company.com.br.")
            )
        ],
    )
    primary_color = serializers.RegexField(
        r"^#[0-9A-Fa-f]{6}$",
        required=False,
        error_messages={"invalid": gettext_lazy("Enter a color such as #2563EB.")},
    )
    time_zone = serializers.CharField(required=False)

    def validate_domain(self, value: str | None) -> str | None:
        domain = (value or "").lower().removesuffix(".")
        if domain == urlsplit(settings.PUBLIC_URL).hostname:
            raise serializers.ValidationError(_("This domain is reserved."))
        return domain or None

    def validate_primary_color(self, value: str) -> str:
        return value.upper()

    def validate_time_zone(self, value: str) -> str:
        if value not in get_time_zone_names():
            raise serializers.ValidationError(_("Choose a time zone such as America/Sao_Paulo."))
        return value


class TenantCreateSerializer(TenantUpdateSerializer):
    code = serializers.RegexField(
        r"^[a-z0-9]+(-[a-z0-9]+)*$",
        max_length=40,
        validators=[UniqueValidator(Tenant.objects.all())],
        error_messages={"invalid": "Use lower-case letters, digits and hyphens."},
    )
    admin_name = NameField()
    admin_email = EmailField()


class LogoSerializer(InputSerializer):
    file = serializers.FileField()


class TenantSerializer(ModelOutputSerializer[Tenant]):
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = Tenant
        fields = ["name", "code", "domain", "logo_url", "primary_color", "time_zone"]

    def get_logo_url(self, tenant: Tenant) -> str | None:
        path = build_logo_path(tenant)
        return path and str(self.context["request"].build_absolute_uri(path))


class SetupProgressSerializer(OutputSerializer):
    has_branding = serializers.BooleanField()
    has_people = serializers.BooleanField()
    has_contract = serializers.BooleanField()
    has_location = serializers.BooleanField()
