from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import Membership, TenantRecord


class AuditLog(TenantRecord):
    """One change to one record. `member` is null when the system made it."""

    member = models.ForeignKey(
        Membership, models.PROTECT, null=True, related_name="+", db_index=False
    )
    action = models.CharField(max_length=40)
    entity_type = models.CharField(max_length=40, choices=Entity)
    entity_id = models.UUIDField()
    label = models.TextField()
    before = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    after = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        indexes = [
            models.Index(fields=["tenant", "created_at", "id"], name="audit_newest"),
            models.Index(fields=["tenant", "member", "created_at"], name="audit_member"),
            models.Index(fields=["tenant", "entity_type", "created_at"], name="audit_entity_type"),
            models.Index(fields=["tenant", "entity_id"], name="audit_entity_id"),
        ]
