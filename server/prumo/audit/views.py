from rest_framework import mixins

from prumo.audit.filters import AuditLogFilter
from prumo.audit.models import AuditLog
from prumo.audit.selectors import select_audit_logs
from prumo.audit.serializers import AuditLogDetailSerializer, AuditLogSerializer
from prumo.core.roles import ADMIN_ONLY
from prumo.core.viewsets import TenantViewSet


class AuditLogViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[AuditLog]):
    queryset = AuditLog.objects.none()
    selector = staticmethod(select_audit_logs)
    filterset_class = AuditLogFilter
    allowed_roles = {"list": ADMIN_ONLY, "retrieve": ADMIN_ONLY}

    def get_serializer_class(self) -> type[AuditLogSerializer]:
        return AuditLogDetailSerializer if self.action == "retrieve" else AuditLogSerializer
