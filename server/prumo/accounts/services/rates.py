import datetime
from decimal import Decimal

from prumo.accounts.models import MemberRate
from prumo.accounts.selectors import find_rate_in_force, get_rate_histories
from prumo.audit.services import create_record, delete_record, update_record
from prumo.core.locks import lock_member
from prumo.core.models import Membership
from prumo.core.periods import ONE_DAY


def get_amounts(rate: MemberRate | None) -> dict[str, Decimal]:
    return {
        "hourly_rate": rate.hourly_rate if rate else Decimal("0.00"),
        "daily_rate": rate.daily_rate if rate else Decimal("0.00"),
    }


def set_member_rates(
    *,
    actor: Membership,
    member: Membership,
    hourly_rate: Decimal | None = None,
    daily_rate: Decimal | None = None,
    rates_effective_from: datetime.date | None = None,
    corrects_first_rates: bool | None = None,
) -> datetime.date | None:
    """Return the new rates' first date, or None if nothing changed. An omitted rate is kept."""
    if hourly_rate is None and daily_rate is None:
        return None
    lock_member(member)
    history = get_rate_histories(tenant_id=member.tenant_id, member_ids=[member.id])[member.id]
    effective_from = rates_effective_from or actor.tenant.get_today()
    if history and corrects_first_rates:
        effective_from = history[0].effective_from
    current_rate = find_rate_in_force(history, effective_from)
    amounts = get_amounts(current_rate)
    if hourly_rate is not None:
        amounts["hourly_rate"] = hourly_rate
    if daily_rate is not None:
        amounts["daily_rate"] = daily_rate
    if amounts == get_amounts(current_rate):
        return None

    if history and corrects_first_rates:
        update_record(actor=actor, record=history[0], values=amounts)
    else:
        rate = MemberRate(
            tenant_id=member.tenant_id, member=member, effective_from=effective_from, **amounts
        )
        save_rate_change(actor=actor, history=history, rate=rate)
    return effective_from


def save_rate_change(*, actor: Membership, history: list[MemberRate], rate: MemberRate) -> None:
    """Add `rate`, or replace the change on its date. Restoring the previous rates deletes it."""
    if history and rate.effective_from <= history[0].effective_from:
        # The first rates keep covering the dates before the change.
        history[0].effective_from = rate.effective_from - ONE_DAY
        history[0].save(update_fields=["effective_from"])
    stored_rate = next((row for row in history if row.effective_from == rate.effective_from), None)
    previous_rate = find_rate_in_force(history, rate.effective_from - ONE_DAY)
    if stored_rate is None:
        create_record(actor=actor, record=rate)
    elif get_amounts(rate) == get_amounts(previous_rate):
        delete_record(actor=actor, record=stored_rate)
    else:
        update_record(actor=actor, record=stored_rate, values=get_amounts(rate))
