from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db.models import Case, OuterRef, QuerySet, Subquery, When

from prumo.audit.models import AuditLog
from prumo.core.entities import Entity
from prumo.core.models import Membership, Record

# Their labels do not say whose they are.
OWNED_ENTITIES = (Entity.SHIFT, Entity.STOCK_REQUEST, Entity.TIME_ENTRY)
# They are shown on the screen of the record that the named field refers to.
PARENT_FIELDS = {
    Entity.MEMBER_RATE: "member",
    Entity.ORDER_COMMENT: "order",
    Entity.PIX_KEY: "member",
    Entity.STOCK_MOVEMENT: "item",
}


@dataclass(frozen=True)
class RecordLink:
    entity: Entity
    id: UUID


@cache
def get_entity_models(entity: str) -> list[type[Record]]:
    return [
        model
        for model in apps.get_models()
        if issubclass(model, Record) and getattr(model, "entity", None) == entity
    ]


def build_owner_name_case() -> Case:
    cases = []
    for entity in OWNED_ENTITIES:
        [model] = get_entity_models(entity)
        records: QuerySet[Any] = model._default_manager.filter(id=OuterRef("entity_id"))
        cases.append(When(entity_type=entity, then=Subquery(records.values("member__name"))))
    return Case(*cases)


def select_audit_logs(actor: Membership) -> QuerySet[AuditLog]:
    return (
        AuditLog.objects.filter(tenant_id=actor.tenant_id)
        .annotate(owner_name=build_owner_name_case())
        .select_related("member")
        .order_by("-created_at", "-id")
    )


def find_record_link(row: AuditLog) -> RecordLink | None:
    """Return the record to open for `row`, or None when it was deleted."""
    for model in get_entity_models(row.entity_type):
        if record := model._default_manager.filter(id=row.entity_id).first():
            parent_field = PARENT_FIELDS.get(record.entity)
            target = getattr(record, parent_field) if parent_field else record
            return RecordLink(target.entity, target.id)
    return None
