"""Marks the work that was paid or billed before the tenant used Prumo."""

import datetime

from django.db.models import QuerySet

from prumo.audit.services import Change, log_changes, take_snapshot
from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.locks import lock_members
from prumo.core.models import Membership
from prumo.core.roles import ALL_ROLES, Audience
from prumo.core.validation import validate_not_future
from prumo.payouts.models import Settlement
from prumo.payouts.selectors import get_settlement
from prumo.payouts.services.entries import update_entries
from prumo.timesheets.models import TimeEntry


def move_settled_date(
    entries: QuerySet[TimeEntry],
    *,
    flag_name: str,
    previous_date: datetime.date | None,
    new_date: datetime.date | None,
) -> None:
    """Set `flag_name` on the entries up to `new_date`, and clear it on the later ones."""
    if previous_date:
        later_entries = entries.filter(date__gt=new_date) if new_date else entries
        marked_entries = later_entries.filter(date__lte=previous_date, **{flag_name: True})
        update_entries(marked_entries, **{flag_name: False})
    if new_date:
        unmarked_entries = entries.filter(date__lte=new_date, **{flag_name: False})
        update_entries(unmarked_entries, **{flag_name: True})


def settle_work(
    *, actor: Membership, paid_through: datetime.date | None, billed_through: datetime.date | None
) -> Settlement:
    """Mark entries of any status. Calling it again also marks those that were added since.

    Entries in a payout or an invoice are marked too, so that canceling it leaves them settled.
    """
    validate_not_future(paid_through, tenant=actor.tenant, field="paid_through")
    validate_not_future(billed_through, tenant=actor.tenant, field="billed_through")
    member_ids = Membership.objects.filter(tenant_id=actor.tenant_id).values_list("id", flat=True)
    lock_members(tenant_id=actor.tenant_id, member_ids=list(member_ids))
    settlement = get_settlement(actor)
    entries = TimeEntry.objects.filter(tenant_id=actor.tenant_id)
    move_settled_date(
        entries,
        flag_name="paid_externally",
        previous_date=settlement.paid_through,
        new_date=paid_through,
    )
    move_settled_date(
        entries,
        flag_name="billed_externally",
        previous_date=settlement.billed_through,
        new_date=billed_through,
    )

    before = take_snapshot(settlement)
    settlement.paid_through, settlement.billed_through = paid_through, billed_through
    settlement.save()
    change = Change(settlement, before, take_snapshot(settlement))
    log_changes(actor=actor, action="settled", changes=[change])
    publish_event(
        tenant_id=actor.tenant_id,
        entity=Entity.TIME_ENTRY,
        ids_by_audience={Audience(ALL_ROLES): []},
    )
    return settlement
