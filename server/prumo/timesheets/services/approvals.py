from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import F
from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes
from prumo.contracts.consumption import Consumption, add_contract_consumption
from prumo.contracts.models import Contract
from prumo.core.errors import ApiError, NotFoundError, PermissionDeniedError, RuleError
from prumo.core.models import Membership
from prumo.timesheets.models import EntryAction, EntryStatus, TimeEntry
from prumo.timesheets.notification_templates import (
    ENTRIES_APPROVED,
    ENTRIES_REJECTED,
    ENTRY_REOPENED,
)
from prumo.timesheets.selectors import select_time_entries
from prumo.timesheets.services.notifications import mark_approval_notification_read, notify_owners


@dataclass(frozen=True)
class ReviewFailure:
    id: UUID
    code: str
    message: str


@dataclass(frozen=True)
class ReviewResult:
    entries: list[TimeEntry]
    failures: list[ReviewFailure]

    @property
    def updated_ids(self) -> list[UUID]:
        return [entry.id for entry in self.entries]


def lock_entries(*, actor: Membership, entry_ids: Collection[UUID]) -> dict[UUID, TimeEntry]:
    """Lock the entries after their contracts, the order in which a piece rate change locks."""
    entries = select_time_entries(actor).filter(id__in=entry_ids).order_by("id")
    contracts = Contract.objects.filter(id__in=entries.values("contract_id")).order_by("id")
    list(contracts.select_for_update(no_key=True).values_list("id"))
    return {entry.id: entry for entry in entries.select_for_update(no_key=True)}


def find_review_error(actor: Membership, entry: TimeEntry | None, version: int) -> ApiError | None:
    if entry is None:
        return NotFoundError()
    if entry.member_id == actor.id and not actor.is_admin:
        return PermissionDeniedError(_("Someone else must review your own entries."))
    if entry.status != EntryStatus.PENDING:
        return RuleError("time_entry_not_pending", _("This entry was already reviewed."))
    if entry.version != version:
        return RuleError("stale_version", _("This entry changed. Check it again."))
    return None


def lock_reviewable_entries(*, actor: Membership, versions: Mapping[UUID, int]) -> ReviewResult:
    entries = lock_entries(actor=actor, entry_ids=list(versions))
    result = ReviewResult(entries=[], failures=[])
    for entry_id, version in versions.items():
        if error := find_review_error(actor, entries.get(entry_id), version):
            result.failures.append(ReviewFailure(entry_id, error.code, error.message))
        else:
            result.entries.append(entries[entry_id])
    return result


def update_entries(
    *, actor: Membership, entries: Sequence[TimeEntry], action: EntryAction, **values: Any
) -> None:
    stored_entries = TimeEntry.objects.filter(id__in=[entry.id for entry in entries])
    stored_entries.update(version=F("version") + 1, **values)
    changes = [
        Change(entry, {name: getattr(entry, name) for name in values}, values) for entry in entries
    ]
    log_changes(actor=actor, action=action, changes=changes)


def sum_consumptions(entries: Sequence[TimeEntry], *, sign: int) -> dict[UUID, Consumption]:
    consumptions: dict[UUID, Consumption] = defaultdict(Consumption)
    for entry in entries:
        if entry.contract_id:
            consumptions[entry.contract_id].minutes += sign * entry.minutes
            consumptions[entry.contract_id].value += sign * entry.value
    return consumptions


def approve_time_entries(*, actor: Membership, versions: Mapping[UUID, int]) -> ReviewResult:
    """`versions` maps each entry's id to the version that `actor` saw."""
    result = lock_reviewable_entries(actor=actor, versions=versions)
    entries = result.entries
    update_entries(
        actor=actor, entries=entries, action=EntryAction.APPROVED, status=EntryStatus.APPROVED
    )
    consumptions = sum_consumptions(entries, sign=1)
    add_contract_consumption(tenant_id=actor.tenant_id, consumptions=consumptions)
    mark_approval_notification_read(actor)
    notify_owners(actor=actor, template=ENTRIES_APPROVED, entries=entries)
    return result


def reject_time_entries(
    *, actor: Membership, versions: Mapping[UUID, int], reason: str
) -> ReviewResult:
    result = lock_reviewable_entries(actor=actor, versions=versions)
    update_entries(
        actor=actor,
        entries=result.entries,
        action=EntryAction.REJECTED,
        status=EntryStatus.REJECTED,
        reject_reason=reason,
    )
    mark_approval_notification_read(actor)
    notify_owners(actor=actor, template=ENTRIES_REJECTED, entries=result.entries)
    return result


def validate_reopenable(entry: TimeEntry) -> None:
    if entry.status != EntryStatus.APPROVED:
        raise RuleError("time_entry_not_approved", _("Only an approved entry can be reopened."))
    if entry.payout_id:
        message = _("This entry is in a payout. Cancel the payout first.")
        raise RuleError("time_entry_in_payout", message)
    if entry.invoice_id:
        message = _("This entry is in an invoice. Cancel the invoice first.")
        raise RuleError("time_entry_in_invoice", message)
    if entry.paid_externally or entry.billed_externally:
        raise RuleError("time_entry_settled", _("This entry was paid or billed outside Prumo."))


def reopen_time_entry(*, actor: Membership, entry: TimeEntry) -> TimeEntry:
    entries = list(lock_entries(actor=actor, entry_ids=[entry.id]).values())
    if not entries:
        raise NotFoundError
    validate_reopenable(entries[0])
    update_entries(
        actor=actor, entries=entries, action=EntryAction.REOPENED, status=EntryStatus.PENDING
    )
    consumptions = sum_consumptions(entries, sign=-1)
    add_contract_consumption(tenant_id=actor.tenant_id, consumptions=consumptions)
    notify_owners(actor=actor, template=ENTRY_REOPENED, entries=entries)
    entry.refresh_from_db()
    return entry
