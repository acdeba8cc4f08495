"""Every write goes through these functions, which add its audit row and publish its event.

`actor` is None for a change made by the system. An audit row's label is `str(record)`.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from prumo.audit.models import AuditLog
from prumo.core.bulk import insert_records
from prumo.core.events import publish_event
from prumo.core.models import Membership, Record, Tenant, TenantRecord
from prumo.core.roles import Audience

RecordT = TypeVar("RecordT", bound=Tenant | TenantRecord)
Snapshot = dict[str, Any]

BOOKKEEPING_FIELDS = ("id", "tenant", "client_id", "created_at", "updated_at", "version")


@dataclass(frozen=True)
class Change:
    record: Tenant | TenantRecord
    before: Snapshot | None
    after: Snapshot | None


def take_snapshot(record: Record) -> Snapshot:
    excluded_fields = (*BOOKKEEPING_FIELDS, *record.audit_excluded_fields)
    return {
        field.attname: getattr(record, field.attname)
        for field in record._meta.concrete_fields
        if field.name not in excluded_fields
    }


def build_change(record: Tenant | TenantRecord, before: Snapshot) -> Change:
    """Compare `record` with its earlier snapshot, and keep the fields that differ."""
    after = {name: value for name, value in take_snapshot(record).items() if value != before[name]}
    return Change(record, {name: before[name] for name in after}, after)


def apply_values(record: Tenant | TenantRecord, values: Mapping[str, Any]) -> Change:
    """Set `values` on `record` without saving it, and return the fields that differ."""
    before = take_snapshot(record)
    for name, value in values.items():
        setattr(record, name, value)
    return build_change(record, before)


def log_changes(*, actor: Membership | None, action: str, changes: Sequence[Change]) -> None:
    """Audit already saved `changes` to records of one model and one tenant, in one query."""
    if not changes:
        return
    first_record = changes[0].record
    tenant_id = first_record.id if isinstance(first_record, Tenant) else first_record.tenant_id
    rows = [
        AuditLog(
            tenant_id=tenant_id,
            member_id=actor.id if actor else None,
            action=action,
            entity_type=change.record.entity,
            entity_id=change.record.id,
            label=str(change.record),
            before=change.before,
            after=change.after,
        )
        for change in changes
    ]
    insert_records(rows)
    ids_by_audience: dict[Audience, list[UUID]] = defaultdict(list)
    for change in changes:
        ids_by_audience[change.record.get_audience()].append(change.record.id)
    publish_event(tenant_id=tenant_id, entity=first_record.entity, ids_by_audience=ids_by_audience)


def create_record(*, actor: Membership | None, record: RecordT, action: str = "created") -> RecordT:
    record.save(force_insert=True)
    log_changes(actor=actor, action=action, changes=[Change(record, None, take_snapshot(record))])
    return record


def update_record(
    *, actor: Membership | None, record: RecordT, values: Mapping[str, Any], action: str = "updated"
) -> RecordT:
    """Save only the fields in `values`. When none differs, no audit row is added."""
    change = apply_values(record, values)
    record.save(update_fields=list(values))
    if change.after:
        log_changes(actor=actor, action=action, changes=[change])
    return record


def delete_record(
    *, actor: Membership | None, record: TenantRecord, action: str = "deleted"
) -> None:
    log_changes(actor=actor, action=action, changes=[Change(record, take_snapshot(record), None)])
    record.delete()
