from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.services.passwords import verify_password
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.payouts.models import PixKey
from prumo.payouts.selectors import find_pix_key
from prumo.payouts.serializers import PixKeySerializer, PixKeyUpdateSerializer
from prumo.payouts.services.pix_keys import set_pix_key


class PixKeyViewSet(TenantViewSet[PixKey]):
    serializer_class = PixKeySerializer
    allowed_roles = {"retrieve": ALL_ROLES, "update": ALL_ROLES}

    def retrieve(self, request: Request) -> Response:
        pix_key = find_pix_key(self.actor)
        return Response(PixKeySerializer(pix_key or {"key": None, "created_at": None}).data)

    @extend_schema(request=PixKeyUpdateSerializer)
    def update(self, request: Request) -> Response:
        """Set the caller's own key. No route sets another person's."""
        values = self.validate_body(PixKeyUpdateSerializer)
        verify_password(member=self.actor, password=values["password"])
        set_pix_key(actor=self.actor, key=values["key"])
        return self.retrieve(request)
