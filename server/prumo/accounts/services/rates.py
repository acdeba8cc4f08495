import datetime
from decimal import Decimal

from prumo.accounts.models import MemberRate
from prumo.accounts.selectors import find_rate_in_force, get_rate_histories
from prumo.accounts.services.invitations import lock_member
from prumo.audit.services import create_record, update_record
from prumo.core.models import Membership

ONE_DAY = datetime.timedelta(days=1)


def set_member_rates(
    *,
    actor: Membership,
    member: Membership,
    hourly_rate: Decimal | None = None,
    daily_rate: Decimal | None = None,
    rates_effective_from: datetime.date | None = None,
) -> datetime.date | None:
    """Return the new rates' first date, or None if nothing changed. An omitted rate is kept."""
    if hourly_rate is None and daily_rate is None:
        return None
    lock_member(member)
    history = get_rate_histories(tenant_id=member.tenant_id, member_ids=[member.id])[member.id]
    effective_from = rates_effective_from or actor.tenant.get_today()
    current_rate = find_rate_in_force(history, effective_from)
    current_values = {
        "hourly_rate": current_rate.hourly_rate if current_rate else Decimal("0.00"),
        "daily_rate": current_rate.daily_rate if current_rate else Decimal("0.00"),
    }
    values = {
        "hourly_rate": current_values["hourly_rate"] if hourly_rate is None else hourly_rate,
        "daily_rate": current_values["daily_rate"] if daily_rate is None else daily_rate,
    }
    if values == current_values:
        return None

    if history and effective_from <= history[0].effective_from:
        # The first rates keep covering the dates before the change.
        history[0].effective_from = effective_from - ONE_DAY
        history[0].save(update_fields=["effective_from"])
    if current_rate and current_rate.effective_from == effective_from:
        update_record(actor=actor, record=current_rate, values=values)
    else:
        rate = MemberRate(
            tenant_id=member.tenant_id, member=member, effective_from=effective_from, **values
        )
        create_record(actor=actor, record=rate)
    return effective_from
