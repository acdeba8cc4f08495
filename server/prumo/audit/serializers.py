from rest_framework import serializers

from prumo.audit.models import AuditLog
from prumo.core.entities import Entity
from prumo.core.fields import EnumField
from prumo.core.serializers import ModelOutputSerializer


class AuditLogSerializer(ModelOutputSerializer[AuditLog]):
    """`member_id` and `member_name` are null for a change made by the system."""

    member_id = serializers.UUIDField(allow_null=True)
    member_name = serializers.CharField(source="member.name", allow_null=True)
    entity = EnumField(Entity, source="entity_type")
    at = serializers.DateTimeField(source="created_at")

    class Meta:
        model = AuditLog
        fields = [
            "id",
            "member_id",
            "member_name",
            "action",
            "entity",
            "entity_id",
            "label",
            "before",
            "after",
            "at",
        ]
