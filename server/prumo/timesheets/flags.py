"""Reasons for an approver to look at a pending entry. A flag never blocks anything."""

import datetime
import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from django.db import models

from prumo.accounts.selectors import get_rate_histories
from prumo.core.models import MemberKind, Membership, Tenant
from prumo.core.periods import ONE_DAY, get_day_start
from prumo.orders.models import ServiceOrder
from prumo.scheduling.models import Shift
from prumo.timesheets.models import EntryKind, EntryStatus, TimeEntry
from prumo.timesheets.periods import PeriodIndex, WorkPeriod, get_end, get_start, load_periods
from prumo.timesheets.pricing import DAILY_MIN_MINUTES, Rates, get_rates

EARTH_RADIUS_METERS = 6_371_000
MAX_CHECKIN_DISTANCE_METERS = 500
# The limits for employees, from articles 59, 66 and 71 of the CLT.
MAX_DAY_MINUTES = 10 * 60
MIN_REST = datetime.timedelta(hours=11)
MAX_MINUTES_WITHOUT_BREAK = 6 * 60
MIN_BREAK = datetime.timedelta(hours=1)

Coordinates = tuple[float, float]
DayPeriods = Sequence[WorkPeriod | TimeEntry]


class FlagCode(models.TextChoices):
    FAR_CHECKIN = "far_checkin"
    FUTURE_DATE = "future_date"
    SHORT_DAILY = "short_daily"
    DAILY_WITH_OTHER_ENTRIES = "daily_with_other_entries"
    HOURLY_FULL_DAY = "hourly_full_day"
    ZERO_VALUE = "zero_value"
    OVER_BUDGET = "over_budget"
    LONG_DAY = "long_day"
    SHORT_REST = "short_rest"
    MISSING_BREAK = "missing_break"


@dataclass(frozen=True)
class Flag:
    code: FlagCode
    distance_m: int | None = None


def calculate_distance_meters(origin: Coordinates, destination: Coordinates) -> int:
    """The haversine formula."""
    origin_lat, origin_lng, lat, lng = map(math.radians, (*origin, *destination))
    haversine = (
        math.sin((lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(lat) * math.sin((lng - origin_lng) / 2) ** 2
    )
    return round(2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(min(haversine, 1))))


def load_order_sites(
    tenant: Tenant, entries: Sequence[TimeEntry]
) -> dict[UUID | None, Coordinates]:
    order_ids = {entry.order_id for entry in entries if entry.order_id}
    orders = ServiceOrder.objects.filter(tenant=tenant, id__in=order_ids)
    return {
        order_id: (lat, lng)
        for order_id, lat, lng in orders.values_list("id", "location__lat", "location__lng")
        if lat is not None and lng is not None
    }


def load_shift_sites(
    tenant: Tenant, entries: Sequence[TimeEntry]
) -> dict[tuple[UUID, datetime.date], list[Coordinates]]:
    is_on_entry_date = models.Q()
    for date in {entry.date for entry in entries}:
        midnight = get_day_start(date, tenant.zone_info)
        is_on_entry_date |= models.Q(starts_at__gte=midnight, starts_at__lt=midnight + ONE_DAY)
    shifts = Shift.objects.filter(
        is_on_entry_date, tenant=tenant, member_id__in={entry.member_id for entry in entries}
    ).values_list("member_id", "starts_at", "location__lat", "location__lng")
    sites = defaultdict(list)
    for member_id, starts_at, lat, lng in shifts:
        if lat is not None and lng is not None:
            sites[member_id, starts_at.astimezone(tenant.zone_info).date()].append((lat, lng))
    return sites


def load_sites(tenant: Tenant, entries: Sequence[TimeEntry]) -> dict[UUID, list[Coordinates]]:
    """Map each entry with a check-in to its order's location and those of that day's shifts."""
    entries = [entry for entry in entries if entry.checkin_lat is not None]
    if not entries:
        return {}
    order_sites = load_order_sites(tenant, entries)
    shift_sites = load_shift_sites(tenant, entries)
    sites = {entry.id: [*shift_sites[entry.member_id, entry.date]] for entry in entries}
    for entry in entries:
        if order_site := order_sites.get(entry.order_id):
            sites[entry.id].append(order_site)
    return sites


def find_checkin_flags(entry: TimeEntry, sites: Sequence[Coordinates]) -> Iterator[Flag]:
    if entry.checkin_lat is None or entry.checkin_lng is None or not sites:
        return
    checkin = (entry.checkin_lat, entry.checkin_lng)
    distance_m = min(calculate_distance_meters(checkin, site) for site in sites)
    if distance_m > MAX_CHECKIN_DISTANCE_METERS:
        yield Flag(FlagCode.FAR_CHECKIN, distance_m)


def exceeds_budget(entry: TimeEntry) -> bool:
    """Whether approving `entry` would leave its contract above either budget."""
    if not (contract := entry.contract):
        return False
    minutes = contract.consumed_minutes + entry.minutes
    value = contract.consumed_value + entry.value
    return bool(
        (contract.budget_hours and minutes > contract.budget_hours * 60)
        or (contract.budget_amount and value > contract.budget_amount)
    )


def find_value_flags(entry: TimeEntry, rates: Rates, day: DayPeriods) -> Iterator[Flag]:
    if entry.kind == EntryKind.DAILY:
        if entry.minutes < DAILY_MIN_MINUTES:
            yield Flag(FlagCode.SHORT_DAILY)
        if any(period.id != entry.id and period.value > 0 for period in day):
            yield Flag(FlagCode.DAILY_WITH_OTHER_ENTRIES)
    if entry.kind == EntryKind.HOURLY and rates.daily > 0:
        hourly_minutes = sum(period.minutes for period in day if period.kind == EntryKind.HOURLY)
        if hourly_minutes >= DAILY_MIN_MINUTES:
            yield Flag(FlagCode.HOURLY_FULL_DAY)
    if entry.value == 0:
        yield Flag(FlagCode.ZERO_VALUE)
    if exceeds_budget(entry):
        yield Flag(FlagCode.OVER_BUDGET)


def calculate_longest_break(day: DayPeriods) -> datetime.timedelta:
    """A break is either declared in an entry or the gap between two entries."""
    declared_breaks = [datetime.timedelta(minutes=period.break_min) for period in day]
    gaps = [get_start(later) - get_end(earlier) for earlier, later in pairwise(day)]
    return max(declared_breaks + gaps)


def find_labor_flags(entry: TimeEntry, day: DayPeriods, previous_day: DayPeriods) -> Iterator[Flag]:
    day_minutes = sum(period.minutes for period in day)
    if day_minutes > MAX_DAY_MINUTES:
        yield Flag(FlagCode.LONG_DAY)
    starts_the_day = all(period.start >= entry.start for period in day)
    if starts_the_day and previous_day and get_start(entry) - get_end(previous_day[-1]) < MIN_REST:
        yield Flag(FlagCode.SHORT_REST)
    if day_minutes > MAX_MINUTES_WITHOUT_BREAK and calculate_longest_break(day) < MIN_BREAK:
        yield Flag(FlagCode.MISSING_BREAK)


def find_review_flags(actor: Membership, entries: Sequence[TimeEntry]) -> dict[UUID, list[Flag]]:
    """Return the flags of the pending `entries` in at most four queries, for approvers only.

    `entries` must have `member` and `contract` loaded.
    """
    entries = [entry for entry in entries if entry.status == EntryStatus.PENDING]
    if not actor.is_manager or not entries:
        return {}
    tenant = actor.tenant
    employee_entries = [entry for entry in entries if entry.member.kind == MemberKind.EMPLOYEE]
    days = {(entry.member_id, entry.date) for entry in entries}
    days |= {(entry.member_id, entry.date - ONE_DAY) for entry in employee_entries}
    periods = PeriodIndex(load_periods(tenant_id=tenant.id, days=days))
    member_ids = {entry.member_id for entry in entries}
    rate_histories = get_rate_histories(tenant_id=tenant.id, member_ids=member_ids)
    sites = load_sites(tenant, entries)
    today = tenant.get_today()

    flags_by_entry = {}
    for entry in entries:
        day = periods.get_day_periods(entry.member_id, entry.date)
        flags = [Flag(FlagCode.FUTURE_DATE)] if entry.date > today else []
        flags += find_checkin_flags(entry, sites.get(entry.id, []))
        flags += find_value_flags(entry, get_rates(entry, rate_histories), day)
        if entry.member.kind == MemberKind.EMPLOYEE:
            previous_day = periods.get_day_periods(entry.member_id, entry.date - ONE_DAY)
            flags += find_labor_flags(entry, day, previous_day)
        flags_by_entry[entry.id] = flags
    return flags_by_entry
