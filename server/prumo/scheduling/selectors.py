import datetime
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, F, QuerySet, Sum, UUIDField, Value
from django.db.models.functions import TruncDate

from prumo.accounts.selectors import select_members
from prumo.core.models import Membership
from prumo.scheduling.intervals import Interval, get_period_interval
from prumo.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftGrouping

DISPLAYED_FIELDS = (
    "starts_at",
    "ends_at",
    "series_id",
    "member__name",
    *(f"location__{name}" for name in ("name", "address", "lat", "lng", "archived")),
    *(f"order__{name}" for name in ("number", "customer", "description", "contract", "location")),
)


@dataclass(frozen=True)
class Availability:
    """`conflict` is the member's first shift in the interval, or None when the member is free."""

    member: Membership
    conflict: Shift | None


def select_shifts(actor: Membership) -> QuerySet[Shift]:
    shifts = Shift.objects.filter(tenant_id=actor.tenant_id).order_by("starts_at", "id")
    shifts = shifts.select_related("member", "location", "order")
    return shifts if actor.is_manager else shifts.filter(member=actor)


def select_labeled_shifts(actor: Membership) -> QuerySet[Shift]:
    """For display: loads only the columns that a shift's response holds."""
    return select_shifts(actor).only(*DISPLAYED_FIELDS)


def filter_ending_after(shifts: QuerySet[Shift], instant: datetime.datetime) -> QuerySet[Shift]:
    return shifts.filter(starts_at__gt=instant - MAX_SHIFT_DURATION, ends_at__gt=instant)


def filter_overlapping(shifts: QuerySet[Shift], interval: Interval) -> QuerySet[Shift]:
    return filter_ending_after(shifts, interval.starts_at).filter(starts_at__lt=interval.ends_at)


def list_availability(actor: Membership, interval: Interval) -> list[Availability]:
    """List the active members that `actor` may see, by name."""
    shifts = filter_overlapping(select_labeled_shifts(actor), interval)
    first_shifts = {shift.member_id: shift for shift in shifts.reverse()}
    members = select_members(actor).filter(active=True)
    return [Availability(member, first_shifts.get(member.id)) for member in members]


def list_conflicts(
    actor: Membership, interval: Interval, *, ignored_shift_id: UUID | None = None
) -> list[Mapping[str, Any]]:
    """List the first shift of each member that has one in `interval`."""
    shifts = filter_overlapping(select_shifts(actor), interval)
    if ignored_shift_id:
        shifts = shifts.exclude(id=ignored_shift_id)
    return list(
        shifts.order_by("member_id", "starts_at")
        .distinct("member_id")
        .values(
            "member_id",
            "starts_at",
            "ends_at",
            member_name=F("member__name"),
            location_name=F("location__name"),
        )
    )


def list_booked_shifts(
    actor: Membership, member_ids: Iterable[UUID], intervals: Sequence[Interval]
) -> list[Shift]:
    """List the members' shifts from the start of the first interval to the end of the last."""
    span = Interval(
        min(interval.starts_at for interval in intervals),
        max(interval.ends_at for interval in intervals),
    )
    return list(filter_overlapping(select_shifts(actor), span).filter(member_id__in=member_ids))


def find_conflicting_shift(
    shifts: Iterable[Shift], member_id: UUID, interval: Interval
) -> Shift | None:
    conflicts = (
        shift
        for shift in shifts
        if shift.member_id == member_id and shift.interval.overlaps(interval)
    )
    return next(conflicts, None)


def list_daily_totals(
    shifts: QuerySet[Shift],
    *,
    date_from: datetime.date,
    date_to: datetime.date,
    zone: ZoneInfo,
    group_by: ShiftGrouping | None = None,
) -> list[dict[str, Any]]:
    """Count each shift on its local start date. `group_id` is None without `group_by`."""
    period = get_period_interval(date_from, date_to, zone)
    rows = (
        shifts.filter(starts_at__gte=period.starts_at, starts_at__lt=period.ends_at)
        .values(
            date=TruncDate("starts_at", tzinfo=zone),
            group_id=F(f"{group_by}_id") if group_by else Value(None, UUIDField()),
        )
        .annotate(shift_count=Count("id"), duration=Sum(F("ends_at") - F("starts_at")))
        .order_by("date")
    )
    return [{**row, "minutes": row["duration"].total_seconds() // 60} for row in rows]
