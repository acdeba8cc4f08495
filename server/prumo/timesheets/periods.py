"""The worked intervals of members, indexed by date, for the rules that compare entries."""

import datetime
from collections import defaultdict
from collections.abc import Collection, Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import BooleanField
from django.db.models.expressions import RawSQL

from prumo.core.periods import ONE_DAY
from prumo.timesheets.models import EntryStatus, TimeEntry


class WorkPeriod(NamedTuple):
    """The columns of an entry that other entries are compared with."""

    id: UUID
    member_id: UUID
    date: datetime.date
    start: datetime.time
    end: datetime.time
    ends_next_day: bool
    break_min: int
    minutes: int
    kind: str
    value: Decimal


def get_start(period: WorkPeriod | TimeEntry) -> datetime.datetime:
    return datetime.datetime.combine(period.date, period.start)


def get_end(period: WorkPeriod | TimeEntry) -> datetime.datetime:
    end_date = period.date + ONE_DAY if period.ends_next_day else period.date
    return datetime.datetime.combine(end_date, period.end)


def get_adjacent_dates(date: datetime.date) -> tuple[datetime.date, ...]:
    return (date - ONE_DAY, date, date + ONE_DAY)


class PeriodIndex:
    def __init__(self, periods: Iterable[WorkPeriod]) -> None:
        self.periods_by_day: dict[tuple[UUID, datetime.date], list[WorkPeriod | TimeEntry]]
        self.periods_by_day = defaultdict(list)
        for period in periods:
            self.add_period(period)

    def add_period(self, period: WorkPeriod | TimeEntry) -> None:
        self.periods_by_day[period.member_id, period.date].append(period)

    def get_day_periods(self, member_id: UUID, date: datetime.date) -> list[WorkPeriod | TimeEntry]:
        return self.periods_by_day[member_id, date]

    def find_overlap(self, entry: TimeEntry) -> WorkPeriod | TimeEntry | None:
        """Intervals are half-open: one may start at the minute at which another ends."""
        start, end = get_start(entry), get_end(entry)
        for date in get_adjacent_dates(entry.date):
            for period in self.get_day_periods(entry.member_id, date):
                if get_start(period) < end and get_end(period) > start:
                    return period
        return None


def load_periods(
    *, tenant_id: UUID, days: Collection[tuple[UUID, datetime.date]]
) -> list[WorkPeriod]:
    """Load the entries that are not rejected on each `(member_id, date)`, in one query."""
    # Separate `member_id__in` and `date__in` filters would read their whole cross product.
    is_on_requested_day = RawSQL(
        "(member_id, date) IN (SELECT * FROM unnest(%s::uuid[], %s::date[]))",
        ([member_id for member_id, _ in days], [date for _, date in days]),
        output_field=BooleanField(),
    )
    # The plain date filter keeps the scan bounded when the planner chooses a hash join.
    dates = {date for _, date in days}
    rows = (
        TimeEntry.objects.filter(is_on_requested_day, tenant_id=tenant_id, date__in=dates)
        .exclude(status=EntryStatus.REJECTED)
        .order_by("date", "start")
        .values_list(*WorkPeriod._fields)
    )
    return [WorkPeriod(*row) for row in rows]


def load_neighbor_index(entries: Collection[TimeEntry], *, tenant_id: UUID) -> PeriodIndex:
    """Index the stored entries within a day of `entries`, without `entries` themselves."""
    days = {(entry.member_id, date) for entry in entries for date in get_adjacent_dates(entry.date)}
    entry_ids = {entry.id for entry in entries}
    periods = load_periods(tenant_id=tenant_id, days=days)
    return PeriodIndex(period for period in periods if period.id not in entry_ids)
