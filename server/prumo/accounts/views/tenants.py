from typing import Any

from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import find_logo_content, find_tenant
from prumo.accounts.serializers.tenants import (
    LogoSerializer,
    SetupProgressSerializer,
    TenantQuerySerializer,
    TenantSerializer,
    TenantUpdateSerializer,
)
from prumo.accounts.services.logos import delete_logo, set_logo, validate_logo_size
from prumo.accounts.services.tenants import update_tenant
from prumo.contracts.models import Contract
from prumo.core.errors import ApiError, NotFoundError
from prumo.core.models import DEFAULT_PRIMARY_COLOR, Membership, Tenant
from prumo.core.roles import ADMIN_ONLY
from prumo.core.tenancy import tenant_transaction
from prumo.core.viewsets import PublicViewSet, TenantViewSet
from prumo.locations.models import Location

MULTIPART_OVERHEAD_BYTES = 4096


class PublicTenantViewSet(PublicViewSet):
    serializer_class = TenantSerializer

    @extend_schema(parameters=[TenantQuerySerializer])
    def retrieve(self, request: Request) -> Response:
        tenant = find_tenant(self.validate_query(TenantQuerySerializer)["domain"])
        if tenant is None:
            raise ApiError(404, "not_found", _("No company uses this domain or code."))
        return Response(self.get_serializer(tenant).data)

    @extend_schema(parameters=[TenantQuerySerializer], responses={200: None})
    def check_domain(self, request: Request) -> Response:
        """Tells a proxy whether to obtain a certificate: 200 for a tenant's domain, else 404."""
        domain = self.validate_query(TenantQuerySerializer)["domain"]
        if not Tenant.objects.filter(domain=domain.lower()).exists():
            raise NotFoundError
        return Response()

    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get_logo(self, request: Request, code: str) -> HttpResponse:
        tenant = Tenant.objects.get(code=code)
        with tenant_transaction(tenant.id):
            content = find_logo_content(tenant)
        if content is None:
            raise NotFoundError
        is_current_url = request.query_params.get("checksum") == tenant.logo_checksum
        cache_control = "public, max-age=31536000, immutable" if is_current_url else "no-cache"
        return HttpResponse(content, "image/png", headers={"Cache-Control": cache_control})

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Image loaders send `Accept: image/*`, which no renderer matches."""
        return super().perform_content_negotiation(request, force=True)


class CompanyViewSet(TenantViewSet[Tenant]):
    serializer_class = TenantSerializer
    allowed_roles = {"partial_update": ADMIN_ONLY, "get_setup_progress": ADMIN_ONLY}

    @extend_schema(request=TenantUpdateSerializer)
    def partial_update(self, request: Request) -> Response:
        tenant = update_tenant(actor=self.actor, **self.validate_body(TenantUpdateSerializer))
        return Response(self.get_serializer(tenant).data)

    @extend_schema(responses=SetupProgressSerializer)
    def get_setup_progress(self, request: Request) -> Response:
        tenant = self.actor.tenant
        has_own_color = tenant.primary_color != DEFAULT_PRIMARY_COLOR
        progress = {
            "has_branding": has_own_color or bool(tenant.logo_checksum),
            "has_people": Membership.objects.filter(tenant=tenant).count() > 1,
            "has_contract": Contract.objects.filter(tenant=tenant).exists(),
            "has_location": Location.objects.filter(tenant=tenant).exists(),
        }
        return Response(SetupProgressSerializer(progress).data)


class LogoViewSet(TenantViewSet[Tenant]):
    serializer_class = TenantSerializer
    parser_classes = (MultiPartParser,)
    allowed_roles = {"update": ADMIN_ONLY, "destroy": ADMIN_ONLY}

    @extend_schema(request=LogoSerializer)
    def update(self, request: Request) -> Response:
        # Refuses an oversized body before it is parsed.
        validate_logo_size(int(request.META.get("CONTENT_LENGTH") or 0) - MULTIPART_OVERHEAD_BYTES)
        tenant = set_logo(actor=self.actor, **self.validate_body(LogoSerializer))
        return Response(self.get_serializer(tenant).data)

    @extend_schema(responses={200: TenantSerializer})
    def destroy(self, request: Request) -> Response:
        return Response(self.get_serializer(delete_logo(actor=self.actor)).data)
