"""People by the days of one week, with hours, status and missing days."""

import datetime
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Sum
from django.db.models.functions import TruncDate

from prumo.accounts.selectors import select_members
from prumo.core.models import MemberKind, Membership
from prumo.core.periods import ONE_DAY, get_day_start, get_week_period
from prumo.core.roles import Role
from prumo.scheduling.selectors import select_shifts
from prumo.timesheets.models import EntryStatus
from prumo.timesheets.selectors import select_time_entries

# A day with entries in several statuses shows the first of these that it has.
STATUS_PRIORITY = (EntryStatus.PENDING, EntryStatus.APPROVED, EntryStatus.REJECTED)
SATURDAY = 5

MemberDay = tuple[UUID, datetime.date]


@dataclass(frozen=True)
class WeekSheetCell:
    """`minutes` leaves rejected entries out."""

    date: datetime.date
    minutes: int
    status: EntryStatus | None
    is_missing: bool


@dataclass(frozen=True)
class WeekSheetRow:
    member_id: UUID
    member_name: str
    days: list[WeekSheetCell]

    @property
    def minutes(self) -> int:
        return sum(cell.minutes for cell in self.days)


@dataclass(frozen=True)
class WeekSheet:
    dates: list[datetime.date]
    rows: list[WeekSheetRow]


def load_minutes(actor: Membership, dates: list[datetime.date]) -> dict[MemberDay, dict[str, int]]:
    entries = select_time_entries(actor).filter(date__range=(dates[0], dates[-1])).order_by()
    rows = entries.values_list("member_id", "date", "status").annotate(Sum("minutes"))
    minutes_by_day: dict[MemberDay, dict[str, int]] = defaultdict(dict)
    for member_id, date, status, minutes in rows:
        minutes_by_day[member_id, date][status] = minutes
    return minutes_by_day


def load_shift_days(actor: Membership, dates: list[datetime.date]) -> set[MemberDay]:
    zone = actor.tenant.zone_info
    week_start = get_day_start(dates[0], zone)
    shifts = select_shifts(actor).filter(
        starts_at__gte=week_start, starts_at__lt=week_start + len(dates) * ONE_DAY
    )
    days = shifts.order_by().values_list("member_id", TruncDate("starts_at", tzinfo=zone))
    return set(days.distinct())


def is_regular_workday(member: Membership, date: datetime.date, zone: datetime.tzinfo) -> bool:
    """Monday to Friday, for a provider who is an employee, from the day after they joined."""
    is_field_employee = member.role == Role.PROVIDER and member.kind == MemberKind.EMPLOYEE
    has_joined = member.active and member.created_at.astimezone(zone).date() < date
    return is_field_employee and has_joined and date.weekday() < SATURDAY


def build_cell(date: datetime.date, minutes: dict[str, int], *, is_due: bool) -> WeekSheetCell:
    return WeekSheetCell(
        date=date,
        minutes=minutes.get(EntryStatus.PENDING, 0) + minutes.get(EntryStatus.APPROVED, 0),
        status=next((status for status in STATUS_PRIORITY if status in minutes), None),
        is_missing=is_due and not minutes,
    )


def build_week_sheet(actor: Membership, date: datetime.date) -> WeekSheet:
    """List the active providers, and anyone else with an entry or a shift in the week of `date`."""
    monday = get_week_period(date).date_from
    dates = [monday + index * ONE_DAY for index in range(7)]
    minutes_by_day = load_minutes(actor, dates)
    shift_days = load_shift_days(actor, dates)
    working_member_ids = {member_id for member_id, _ in (*minutes_by_day, *shift_days)}
    today = actor.tenant.get_today()

    def is_entry_due(member: Membership, day: datetime.date) -> bool:
        has_shift = (member.id, day) in shift_days
        is_workday = has_shift or is_regular_workday(member, day, actor.tenant.zone_info)
        return day < today and is_workday

    rows = [
        WeekSheetRow(
            member_id=member.id,
            member_name=member.name,
            days=[
                build_cell(day, minutes_by_day[member.id, day], is_due=is_entry_due(member, day))
                for day in dates
            ],
        )
        for member in select_members(actor)
        if member.id in working_member_ids or (member.active and member.role == Role.PROVIDER)
    ]
    return WeekSheet(dates, rows)
