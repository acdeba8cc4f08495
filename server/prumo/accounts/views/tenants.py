from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import find_tenant
from prumo.accounts.serializers.tenants import TenantQuerySerializer, TenantSerializer
from prumo.core.errors import ApiError
from prumo.core.viewsets import PublicViewSet


class TenantResolveViewSet(PublicViewSet):
    serializer_class = TenantSerializer

    @extend_schema(parameters=[TenantQuerySerializer])
    def retrieve(self, request: Request) -> Response:
        tenant = find_tenant(self.validate_query(TenantQuerySerializer)["domain"])
        if tenant is None:
            raise ApiError(404, "not_found", _("No company uses this domain or code."))
        return Response(self.get_serializer(tenant).data)
