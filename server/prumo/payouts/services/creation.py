"""Creates payouts from approved, unpaid entries."""

import datetime
from collections.abc import Sequence
from decimal import Decimal
from typing import TypedDict
from uuid import UUID, uuid5

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes, take_snapshot
from prumo.core.errors import RuleError
from prumo.core.formatting import format_currency
from prumo.core.locks import lock_members
from prumo.core.models import Membership
from prumo.finance.limits import validate_changed_entry_count
from prumo.finance.services.ledger import create_payout_transactions
from prumo.payouts.models import Payout, PayoutAdjustment
from prumo.payouts.selectors import select_payable_members, select_unpaid_entries
from prumo.payouts.services.entries import lock_entries, publish_entry_changes
from prumo.timesheets.models import EntryStatus, TimeEntry


class AdjustmentValues(TypedDict):
    description: str
    amount: Decimal


def calculate_payout_amount(
    work_amount: Decimal, adjustments: Sequence[AdjustmentValues]
) -> Decimal:
    amount = work_amount + sum(adjustment["amount"] for adjustment in adjustments)
    if amount < 0:
        message = _("The deductions exceed the payout by %(amount)s.")
        raise RuleError("payout_negative", message % {"amount": format_currency(-amount)})
    return amount


def store_adjustments(payout: Payout, adjustments: Sequence[AdjustmentValues]) -> None:
    PayoutAdjustment.objects.bulk_create(
        PayoutAdjustment(tenant_id=payout.tenant_id, payout=payout, position=index, **values)
        for index, values in enumerate(adjustments)
    )


def lock_payees(
    *, tenant_id: UUID, member_ids: list[UUID], date_from: datetime.date, date_to: datetime.date
) -> tuple[dict[UUID, Membership], QuerySet[TimeEntry]]:
    """Return the locked members, and the query of their payable entries in the period."""
    entries = select_unpaid_entries(
        tenant_id=tenant_id, member_ids=member_ids, date_from=date_from, date_to=date_to
    ).filter(status=EntryStatus.APPROVED)
    validate_changed_entry_count(entries)
    return lock_members(tenant_id=tenant_id, member_ids=member_ids), entries


def build_payouts(
    *,
    members: dict[UUID, Membership],
    entries: QuerySet[TimeEntry],
    date_from: datetime.date,
    date_to: datetime.date,
) -> tuple[list[Payout], list[UUID]]:
    """Lock `entries`. Return one unsaved payout per member with work, and the entry ids.

    The lock re-checks each row, so an entry that is being reopened or paid is left out.
    """
    rows = lock_entries(entries).values_list("id", "member_id", "minutes", "value")
    payouts = {
        member.id: Payout(
            tenant_id=member.tenant_id, member=member, date_from=date_from, date_to=date_to
        )
        for member in members.values()
    }
    entry_ids = []
    for entry_id, member_id, minutes, value in rows:
        entry_ids.append(entry_id)
        payouts[member_id].entry_count += 1
        payouts[member_id].minutes += minutes
        payouts[member_id].work_amount += value
    if not entry_ids:
        raise RuleError("nothing_to_pay", _("No approved work is left to pay in this period."))
    return [payout for payout in payouts.values() if payout.entry_count], entry_ids


def validate_expected_value(payouts: list[Payout], expected_value: Decimal | None) -> None:
    value = sum(payout.work_amount for payout in payouts)
    if expected_value is not None and value != expected_value:
        message = _("The work to pay has changed. Check the amount again.")
        raise RuleError("payable_work_changed", message)


def store_payouts(*, actor: Membership, payouts: list[Payout], entry_ids: list[UUID]) -> None:
    Payout.objects.bulk_create(payouts)
    member_payout = Payout.objects.filter(
        id__in=[payout.id for payout in payouts], member=OuterRef("member")
    )
    TimeEntry.objects.filter(id__in=entry_ids).update(payout=Subquery(member_payout.values("id")))
    changes = [Change(payout, None, take_snapshot(payout)) for payout in payouts]
    log_changes(actor=actor, action="created", changes=changes)
    create_payout_transactions(
        actor=actor,
        amounts_by_payout_id={payout.id: payout.amount for payout in payouts},
        date=actor.tenant.get_today(),
    )
    publish_entry_changes(payouts)


def create_payout(
    *,
    actor: Membership,
    member: Membership,
    date_from: datetime.date,
    date_to: datetime.date,
    adjustments: Sequence[AdjustmentValues] = (),
    expected_value: Decimal | None = None,
    client_id: UUID | None = None,
) -> Payout:
    members, entries = lock_payees(
        tenant_id=actor.tenant_id, member_ids=[member.id], date_from=date_from, date_to=date_to
    )
    if members[member.id].paid_through_payroll:
        message = _("This person is paid through payroll.")
        raise RuleError("paid_through_payroll", message, field="member_id")
    [payout], entry_ids = build_payouts(
        members=members, entries=entries, date_from=date_from, date_to=date_to
    )
    validate_expected_value([payout], expected_value)
    payout.client_id = client_id
    payout.amount = calculate_payout_amount(payout.work_amount, adjustments)
    store_payouts(actor=actor, payouts=[payout], entry_ids=entry_ids)
    store_adjustments(payout, adjustments)
    return payout


def create_payout_batch(
    *,
    actor: Membership,
    date_from: datetime.date,
    date_to: datetime.date,
    expected_value: Decimal | None = None,
    client_id: UUID | None = None,
) -> tuple[list[Payout], bool]:
    """Create a payout for everyone who is owed. Return the payouts, and whether they are new.

    Each payout's `client_id` derives from the batch's, so a retry finds the first payouts.
    """
    member_ids = list(select_payable_members(actor).values_list("id", flat=True))
    members, entries = lock_payees(
        tenant_id=actor.tenant_id, member_ids=member_ids, date_from=date_from, date_to=date_to
    )
    client_ids = {id_: uuid5(client_id, str(id_)) for id_ in members} if client_id else {}
    stored_payouts = Payout.objects.filter(
        tenant_id=actor.tenant_id, client_id__in=client_ids.values()
    )
    if stored_payouts:
        return list(stored_payouts), False

    payouts, entry_ids = build_payouts(
        members=members, entries=entries, date_from=date_from, date_to=date_to
    )
    validate_expected_value(payouts, expected_value)
    for payout in payouts:
        payout.client_id = client_ids.get(payout.member_id)
        payout.amount = payout.work_amount
    store_payouts(actor=actor, payouts=payouts, entry_ids=entry_ids)
    return payouts, True
