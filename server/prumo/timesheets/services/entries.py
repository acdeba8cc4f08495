"""Writes to entries. Every service locks members first, then contracts, then entries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.audit.services import Change, build_change, delete_record, log_changes, take_snapshot
from prumo.contracts.services import lock_contract
from prumo.core.bulk import insert_records
from prumo.core.errors import RuleError
from prumo.core.locks import lock_member, lock_members
from prumo.core.models import Membership
from prumo.timesheets.models import EntryAction, EntryKind, EntryStatus, TimeEntry
from prumo.timesheets.services.drafts import build_draft, build_kind_values, validate_draft
from prumo.timesheets.services.notifications import notify_approvers


def lock_entry(entry: TimeEntry) -> None:
    entry.refresh_from_db(from_queryset=TimeEntry.objects.select_for_update(no_key=True))


def validate_not_approved(entry: TimeEntry) -> None:
    if entry.status == EntryStatus.APPROVED:
        message = _("This entry is approved. An admin must reopen it before it can change.")
        raise RuleError("time_entry_locked", message)


def insert_entries(*, actor: Membership, entries: Sequence[TimeEntry]) -> None:
    """Store and audit drafts that `validate_drafts` accepted under their members' locks."""
    if not entries:
        return
    insert_records(entries)
    changes = [Change(entry, None, take_snapshot(entry)) for entry in entries]
    log_changes(actor=actor, action=EntryAction.CREATED, changes=changes)
    notify_approvers(actor=actor, entries=entries)


def reserve_client_id(*, member: Membership, client_id: UUID) -> TimeEntry | None:
    """Lock `member`, so that concurrent resends store one entry, and return a stored one."""
    lock_member(member)
    entries = TimeEntry.objects.filter(tenant_id=member.tenant_id, member=member)
    return entries.filter(client_id=client_id).first()


def create_time_entry(
    *, actor: Membership, member: Membership, client_id: UUID, **values: Any
) -> TimeEntry:
    """The caller holds the lock of `member`, from `reserve_client_id`."""
    entry = build_draft(member=member, client_id=client_id, **values)
    if entry.contract and entry.kind == EntryKind.PIECEWORK:
        lock_contract(entry.contract)  # A concurrent change of its piece rate must not be missed.
    validate_draft(entry)
    insert_entries(actor=actor, entries=[entry])
    return entry


def update_time_entry(*, actor: Membership, entry: TimeEntry, **values: Any) -> TimeEntry:
    """Apply `values` and price the entry again. A rejected entry becomes pending."""
    lock_members(tenant_id=entry.tenant_id, member_ids=[entry.member_id])
    if contract := values.get("contract", entry.contract):
        lock_contract(contract)
    lock_entry(entry)
    validate_not_approved(entry)
    was_rejected = entry.status == EntryStatus.REJECTED
    before = take_snapshot(entry)

    if "kind" in values:
        values |= build_kind_values(values["kind"])
    if values.get("date", entry.date) != entry.date:
        # Work is settled up to a date, so the marks do not follow an entry to another one.
        values |= {"paid_externally": False, "billed_externally": False}
    for name, value in values.items():
        setattr(entry, name, value)
    entry.status, entry.reject_reason = EntryStatus.PENDING, ""
    validate_draft(entry)

    change = build_change(entry, before)
    if change.after:
        entry.version += 1
        entry.save()
        action = EntryAction.RESUBMITTED if was_rejected else EntryAction.UPDATED
        log_changes(actor=actor, action=action, changes=[change])
    if was_rejected:
        notify_approvers(actor=actor, entries=[entry])
    return entry


def resubmit_time_entry(*, actor: Membership, entry: TimeEntry) -> TimeEntry:
    """Make a rejected entry pending again, after checking it like an edit."""
    return update_time_entry(actor=actor, entry=entry)


def delete_time_entry(*, actor: Membership, entry: TimeEntry) -> None:
    lock_entry(entry)
    validate_not_approved(entry)
    delete_record(actor=actor, record=entry)
