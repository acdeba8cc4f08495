from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from prumo.audit.models import AuditLog
from prumo.audit.selectors import find_record_link
from prumo.audit.wording import build_sentence, list_field_changes
from prumo.core.entities import Entity
from prumo.core.fields import EnumField
from prumo.core.serializers import ModelOutputSerializer, OutputSerializer


class AuditLogSerializer(ModelOutputSerializer[AuditLog]):
    """`member_id` is null for the system.

    `owner_name` says whose entry, shift or request it is, unless `sentence` has the same name.
    """

    member_id = serializers.UUIDField(allow_null=True)
    entity = EnumField(Entity, source="entity_type")
    sentence = serializers.SerializerMethodField()
    owner_name = serializers.SerializerMethodField()
    at = serializers.DateTimeField(source="created_at")

    class Meta:
        model = AuditLog
        fields = [
            "id",
            "member_id",
            "action",
            "entity",
            "entity_id",
            "sentence",
            "owner_name",
            "before",
            "after",
            "at",
        ]

    def get_sentence(self, row: AuditLog) -> str:
        return build_sentence(row)

    def get_owner_name(self, row: Any) -> str | None:
        is_own_record = row.member and row.member.name == row.owner_name
        return None if is_own_record else row.owner_name


class AuditFieldChangeSerializer(OutputSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)


class RecordLinkSerializer(OutputSerializer):
    entity = EnumField(Entity)
    id = serializers.UUIDField()


class AuditLogDetailSerializer(AuditLogSerializer):
    """`changes` words `before` and `after`. `link` is null when the record was deleted."""

    changes = serializers.SerializerMethodField()
    link = serializers.SerializerMethodField()

    class Meta(AuditLogSerializer.Meta):
        fields = [*AuditLogSerializer.Meta.fields, "changes", "link"]

    @extend_schema_field(AuditFieldChangeSerializer(many=True))
    def get_changes(self, row: AuditLog) -> Any:
        changes = list_field_changes(row, self.context["actor"].tenant.zone_info)
        return AuditFieldChangeSerializer(changes, many=True).data

    @extend_schema_field(RecordLinkSerializer(allow_null=True))
    def get_link(self, row: AuditLog) -> Any:
        link = find_record_link(row)
        return RecordLinkSerializer(link).data if link else None
