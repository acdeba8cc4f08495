from django.db.models import QuerySet

from prumo.audit.models import AuditLog
from prumo.core.models import Membership


def select_audit_logs(actor: Membership) -> QuerySet[AuditLog]:
    return (
        AuditLog.objects.filter(tenant_id=actor.tenant_id)
        .select_related("member")
        .order_by("-created_at", "-id")
    )
