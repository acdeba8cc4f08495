from prumo.audit.tests.factories import AuditLogFactory
from prumo.core.roles import ADMIN_ONLY
from prumo.core.tests.access import AccessRule


def create_audit_log(member):
    return AuditLogFactory(tenant=member.tenant, member=member)


ACCESS_RULES = [
    AccessRule("GET", "/audit-logs", ADMIN_ONLY, create_audit_log),
    AccessRule("GET", "/audit-logs/{id}", ADMIN_ONLY, create_audit_log),
]
