"""Marks the work that was paid or billed before the tenant used Prumo."""

import datetime

from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes, take_snapshot
from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.locks import lock_members
from prumo.core.models import Membership
from prumo.core.roles import ALL_ROLES, Audience
from prumo.core.validation import validate_not_future
from prumo.finance.limits import validate_changed_entry_count
from prumo.payouts.models import Settlement
from prumo.payouts.selectors import get_settlement
from prumo.payouts.services.entries import update_entries
from prumo.timesheets.models import TimeEntry

# Stands for a null date in comparisons: no entry is dated up to it.
NO_DATE = datetime.date.min


def build_change_filter(
    flag_name: str, previous_date: datetime.date | None, new_date: datetime.date | None
) -> Q:
    """Match the unmarked entries up to `new_date`, and the marked ones after it."""
    previous_date, new_date = previous_date or NO_DATE, new_date or NO_DATE
    gains_mark = Q(date__lte=new_date) & Q((flag_name, False))
    loses_mark = Q(date__gt=new_date, date__lte=previous_date) & Q((flag_name, True))
    return gains_mark | loses_mark


def select_changed_entries(
    settlement: Settlement, paid_through: datetime.date | None, billed_through: datetime.date | None
) -> QuerySet[TimeEntry]:
    return TimeEntry.objects.filter(
        build_change_filter("paid_externally", settlement.paid_through, paid_through)
        | build_change_filter("billed_externally", settlement.billed_through, billed_through),
        tenant_id=settlement.tenant_id,
    )


def validate_settlement_size(
    settlement: Settlement, paid_through: datetime.date | None, billed_through: datetime.date | None
) -> None:
    dates = [(settlement.paid_through, paid_through), (settlement.billed_through, billed_through)]
    if any((new or NO_DATE) < (previous or NO_DATE) for previous, new in dates):
        advice = _("Move the date back in smaller steps.")
    else:
        advice = _("Choose an earlier date, save, and move it forward in steps.")
    entries = select_changed_entries(settlement, paid_through, billed_through)
    validate_changed_entry_count(entries, advice=advice)


def settle_work(
    *, actor: Membership, paid_through: datetime.date | None, billed_through: datetime.date | None
) -> Settlement:
    """Mark entries of any status. Calling it again also marks those that were added since.

    Entries in a payout or an invoice are marked too, so that canceling it leaves them settled.
    """
    validate_not_future(paid_through, tenant=actor.tenant, field="paid_through")
    validate_not_future(billed_through, tenant=actor.tenant, field="billed_through")
    validate_settlement_size(get_settlement(actor), paid_through, billed_through)
    member_ids = Membership.objects.filter(tenant_id=actor.tenant_id).values_list("id", flat=True)
    lock_members(tenant_id=actor.tenant_id, member_ids=list(member_ids))
    settlement = get_settlement(actor)
    update_entries(
        select_changed_entries(settlement, paid_through, billed_through),
        paid_externally=Q(date__lte=paid_through or NO_DATE),
        billed_externally=Q(date__lte=billed_through or NO_DATE),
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
