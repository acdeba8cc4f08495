from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.serializers.profile import MeSerializer
from prumo.core.models import Membership
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet


class MeViewSet(TenantViewSet[Membership]):
    serializer_class = MeSerializer
    allowed_roles = {"retrieve": ALL_ROLES}

    def retrieve(self, request: Request) -> Response:
        return Response(self.get_serializer(self.actor).data)
