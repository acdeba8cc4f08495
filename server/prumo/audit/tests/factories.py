from uuid import uuid4

import factory

from prumo.audit.models import AuditLog
from prumo.core.entities import Entity
from prumo.core.tests.factories import TenantRecordFactory


class AuditLogFactory(TenantRecordFactory):
    class Meta:
        model = AuditLog

    action = "updated"
    entity_type = Entity.CONTRACT
    entity_id = factory.LazyFunction(uuid4)
    label = "Manutenção Aurora"
