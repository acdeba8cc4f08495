"""The value rule. `src/utils/timeEntryValue.ts` mirrors it; `tests/value_cases.json` tests both."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from prumo.accounts.models import MemberRate
from prumo.accounts.selectors import find_rate_in_force
from prumo.core.formatting import round_amount
from prumo.timesheets.models import EntryKind, TimeEntry
from prumo.timesheets.periods import PeriodIndex, get_end, get_start

DAILY_MIN_MINUTES = 6 * 60
ZERO = Decimal("0.00")

RateHistories = Mapping[UUID, Sequence[MemberRate]]


@dataclass(frozen=True)
class Rates:
    """The rates that can apply to one entry. A missing rate is zero."""

    hourly: Decimal
    daily: Decimal
    piece: Decimal


def get_rates(entry: TimeEntry, rate_histories: RateHistories) -> Rates:
    member_rate = find_rate_in_force(rate_histories[entry.member_id], entry.date)
    piece_rate = entry.contract.piece_rate if entry.contract else None
    return Rates(
        hourly=member_rate.hourly_rate if member_rate else ZERO,
        daily=member_rate.daily_rate if member_rate else ZERO,
        piece=piece_rate or ZERO,
    )


def calculate_worked_minutes(entry: TimeEntry) -> int:
    return (get_end(entry) - get_start(entry)) // datetime.timedelta(minutes=1) - entry.break_min


def select_automatic_kind(entry: TimeEntry, rates: Rates, periods: PeriodIndex) -> EntryKind:
    has_other_daily = any(
        period.kind == EntryKind.DAILY and period.id != entry.id
        for period in periods.get_day_periods(entry.member_id, entry.date)
    )
    is_daily = entry.minutes >= DAILY_MIN_MINUTES and rates.daily > 0 and not has_other_daily
    return EntryKind.DAILY if is_daily else EntryKind.HOURLY


def price_entry(entry: TimeEntry, rates: Rates, periods: PeriodIndex) -> None:
    """Set `rate`, `value`, and the `kind` and `quantity` that follow from them, without saving."""
    if entry.kind_is_automatic:
        entry.kind = select_automatic_kind(entry, rates, periods)
    if entry.kind == EntryKind.HOURLY:
        entry.quantity, entry.rate = None, rates.hourly
        entry.value = round_amount(entry.minutes * rates.hourly / 60)
    elif entry.kind == EntryKind.DAILY:
        entry.quantity, entry.rate, entry.value = Decimal("1.00"), rates.daily, rates.daily
    else:
        entry.rate = rates.piece
        entry.value = round_amount((entry.quantity or ZERO) * rates.piece)
