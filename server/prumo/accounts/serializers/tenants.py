from rest_framework import serializers

from prumo.core.models import Tenant
from prumo.core.serializers import InputSerializer, ModelOutputSerializer


class TenantQuerySerializer(InputSerializer):
    domain = serializers.CharField(max_length=253, help_text="A tenant's domain or code.")


class TenantSerializer(ModelOutputSerializer[Tenant]):
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = Tenant
        fields = ["name", "code", "domain", "logo_url", "primary_color", "time_zone"]

    def get_logo_url(self, tenant: Tenant) -> str | None:
        if not tenant.logo_checksum:
            return None
        path = f"/tenants/{tenant.code}/logo?checksum={tenant.logo_checksum}"
        return str(self.context["request"].build_absolute_uri(path))
