"""Erases one member's personal data in one tenant. Hours and amounts stay."""

from collections.abc import Mapping
from typing import Any

from django.db.models import F, Func, JSONField, Q, QuerySet, Value
from django.utils import timezone

from prumo.audit.models import AuditLog
from prumo.audit.services import Change, delete_record, log_changes
from prumo.core.entities import Entity
from prumo.core.models import Membership
from prumo.imports.services import erase_import_rows
from prumo.payouts.selectors import find_pix_key
from prumo.privacy.services.mentions import filter_distinctive_names, replace_mentions
from prumo.privacy.tables import PERSONAL_TABLES, PersonalTable


def select_audit_rows(table: PersonalTable, member: Membership) -> QuerySet[AuditLog]:
    """Include the audit rows of deleted records, whose snapshots name the member."""
    rows = AuditLog.objects.filter(tenant_id=member.tenant_id, entity_type=table.model.entity)
    snapshots = rows.filter(
        Q(before__member_id=str(member.id)) | Q(after__member_id=str(member.id))
    )
    record_ids = table.select_rows(member).order_by().values("id")
    return rows.filter(entity_id__in=record_ids.union(snapshots.values("entity_id")))


def erase_audit_values(rows: QuerySet[AuditLog], values: Mapping[str, Any]) -> None:
    for column in ("before", "after"):
        for name, value in values.items():
            merged_payload = Func(
                F(column),
                Value({name: value}, JSONField()),
                function="jsonb_concat",
                output_field=JSONField(),
            )
            rows.filter(**{f"{column}__has_key": name}).update(**{column: merged_payload})


def erase_table(table: PersonalTable, member: Membership, removed_name: str) -> None:
    if table.is_labeled_by_name:
        select_audit_rows(table, member).update(label=removed_name)
    if table.erased_values and hasattr(table.model, "entity"):
        erase_audit_values(select_audit_rows(table, member), table.erased_values)
    if table.erased_values:
        table.select_rows(member).update(**table.erased_values)
    if table.is_deleted:
        table.select_rows(member).delete()


def select_membership_audit_rows(member: Membership) -> QuerySet[AuditLog]:
    return AuditLog.objects.filter(
        tenant_id=member.tenant_id, entity_type=Entity.MEMBER, entity_id=member.id
    )


def collect_search_terms(member: Membership) -> list[str]:
    """Return the member's email and Pix key, and their current and former distinctive names."""
    former_names = select_membership_audit_rows(member).values_list("before__name", flat=True)
    colleagues = Membership.objects.filter(tenant_id=member.tenant_id).exclude(id=member.id)
    names = filter_distinctive_names(
        filter(None, [member.name, *former_names]), list(colleagues.values_list("name", flat=True))
    )
    pix_key = find_pix_key(member)
    return [*names, member.email, *([pix_key.key] if pix_key else [])]


def erase_member(*, member: Membership, removed_name: str) -> None:
    """The caller holds the member's lock."""
    for shift in member.shifts.filter(tenant_id=member.tenant_id, starts_at__gt=timezone.now()):
        delete_record(actor=None, record=shift)

    search_terms = collect_search_terms(member)
    erase_import_rows(tenant_id=member.tenant_id, email=member.email)
    for table in PERSONAL_TABLES:
        erase_table(table, member, removed_name)
    erase_audit_values(select_membership_audit_rows(member), {"name": removed_name, "email": ""})
    replace_mentions(tenant_id=member.tenant_id, terms=search_terms, replacement=removed_name)

    member.name, member.email, member.user, member.active = removed_name, "", None, False
    member.save(update_fields=["name", "email", "user", "active"])
    log_changes(actor=None, action="anonymized", changes=[Change(member, None, None)])
