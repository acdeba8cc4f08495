"""Applies a change of rates to the pending entries that it covers."""

import datetime
from dataclasses import dataclass

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from prumo.accounts.selectors import get_rate_histories
from prumo.audit.services import build_change, log_changes, take_snapshot
from prumo.contracts.models import Contract
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.timesheets.models import EntryAction, EntryKind, EntryStatus, TimeEntry
from prumo.timesheets.periods import load_neighbor_index
from prumo.timesheets.pricing import get_rates, price_entry


@dataclass(frozen=True)
class MemberRateScope:
    """The dates on which the rates of `member` that start on `effective_from` are in force."""

    member: Membership
    effective_from: datetime.date

    def select_entries(self) -> QuerySet[TimeEntry]:
        entries = TimeEntry.objects.filter(
            tenant_id=self.member.tenant_id, member=self.member, status=EntryStatus.PENDING
        ).exclude(kind=EntryKind.PIECEWORK)
        start_dates = list(self.member.rates.values_list("effective_from", flat=True))
        if any(date < self.effective_from for date in start_dates):
            entries = entries.filter(date__gte=self.effective_from)
        if later_dates := [date for date in start_dates if date > self.effective_from]:
            entries = entries.filter(date__lt=min(later_dates))
        return entries


@dataclass(frozen=True)
class PieceRateScope:
    contract: Contract

    def select_entries(self) -> QuerySet[TimeEntry]:
        return TimeEntry.objects.filter(
            tenant_id=self.contract.tenant_id,
            contract=self.contract,
            status=EntryStatus.PENDING,
            kind=EntryKind.PIECEWORK,
        )


def count_repriceable_entries(scope: MemberRateScope | PieceRateScope) -> int:
    """The result is the same before and after the new rate is saved."""
    return scope.select_entries().count()


def reprice_pending_entries(*, actor: Membership, scope: MemberRateScope | PieceRateScope) -> int:
    """Price the entries in `scope` with the stored rates, and return how many changed.

    The caller holds the lock of the scope's member or contract.
    """
    entries = list(
        scope.select_entries()
        .select_related("contract")
        .order_by("id")
        .select_for_update(no_key=True, of=["self"])
    )
    member_ids = {entry.member_id for entry in entries}
    rate_histories = get_rate_histories(tenant_id=actor.tenant_id, member_ids=member_ids)
    periods = load_neighbor_index(entries, tenant_id=actor.tenant_id)
    for entry in entries:
        periods.add_period(entry)

    changes, changed_entries = [], []
    for entry in sorted(entries, key=lambda entry: entry.start):
        before = take_snapshot(entry)
        price_entry(entry, get_rates(entry, rate_histories), periods)
        if (change := build_change(entry, before)).after:
            entry.version += 1
            changes.append(change)
            changed_entries.append(entry)

    # An upsert on the primary key: `bulk_update` builds one CASE branch per row and column.
    TimeEntry.objects.bulk_create(
        changed_entries,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["kind", "quantity", "rate", "value", "version"],
    )
    log_changes(actor=actor, action=EntryAction.REPRICED, changes=changes)
    return len(changes)


def apply_piece_rate(actor: Membership, contract: Contract) -> None:
    """Re-price the pending piecework of `contract`, or refuse to remove a rate that it uses."""
    scope = PieceRateScope(contract)
    if contract.piece_rate:
        reprice_pending_entries(actor=actor, scope=scope)
    elif count_repriceable_entries(scope):
        message = _("Pending piecework entries use this rate. Approve or reject them first.")
        raise RuleError("piece_rate_in_use", message, field="piece_rate")
