from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ADMIN_ONLY
from prumo.core.viewsets import TenantViewSet
from prumo.payouts.models import Settlement
from prumo.payouts.selectors import get_settlement
from prumo.payouts.serializers import SettlementSerializer, SettlementUpdateSerializer
from prumo.payouts.services.settlement import settle_work


class SettlementViewSet(TenantViewSet[Settlement]):
    serializer_class = SettlementSerializer
    allowed_roles = {"retrieve": ADMIN_ONLY, "update": ADMIN_ONLY}

    def retrieve(self, request: Request) -> Response:
        return Response(SettlementSerializer(get_settlement(self.actor)).data)

    @extend_schema(request=SettlementUpdateSerializer)
    def update(self, request: Request) -> Response:
        """Mark the work up to these dates as paid and billed outside Prumo."""
        settlement = settle_work(actor=self.actor, **self.validate_body(SettlementUpdateSerializer))
        return Response(SettlementSerializer(settlement).data)
