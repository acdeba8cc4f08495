import datetime
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes, take_snapshot
from prumo.core.errors import RuleError
from prumo.core.locks import lock_member
from prumo.core.models import Membership
from prumo.locations.models import Location
from prumo.orders.models import ServiceOrder
from prumo.orders.services.statuses import schedule_order
from prumo.scheduling.intervals import Interval, repeat_interval
from prumo.scheduling.models import Shift
from prumo.scheduling.notification_templates import SHIFTS_CREATED
from prumo.scheduling.selectors import find_conflicting_shift, list_booked_shifts
from prumo.scheduling.services.notifications import notify_technicians
from prumo.scheduling.services.rules import (
    build_conflict_error,
    validate_interval,
    validate_location,
    validate_member,
)

MAX_REPEAT_DAYS = 186


@dataclass(frozen=True)
class Occurrence:
    date: datetime.date
    interval: Interval
    conflict: Shift | None


def list_intervals(
    interval: Interval, weekdays: Collection[int], until: datetime.date | None, zone: ZoneInfo
) -> list[Interval]:
    validate_interval(interval)
    if not weekdays and until is None:
        return [interval]
    if until is None:
        raise RuleError("invalid", _("Choose the last date of the series."), field="repeat_until")
    if (until - interval.get_date(zone)).days > MAX_REPEAT_DAYS:
        message = _("A shift repeats for at most %(days)s days.") % {"days": MAX_REPEAT_DAYS}
        raise RuleError("invalid", message, field="repeat_until")
    intervals = repeat_interval(interval, weekdays=weekdays, until=until, zone=zone)
    if not intervals:
        raise RuleError(
            "invalid", _("No chosen weekday falls in this period."), field="repeat_until"
        )
    return intervals


def list_occurrences(
    *,
    actor: Membership,
    member: Membership,
    starts_at: datetime.datetime,
    ends_at: datetime.datetime,
    repeat_weekdays: Collection[int] = (),
    repeat_until: datetime.date | None = None,
) -> list[Occurrence]:
    """List the shifts that a booking would create, each with the shift that blocks it."""
    zone = actor.tenant.zone_info
    intervals = list_intervals(Interval(starts_at, ends_at), repeat_weekdays, repeat_until, zone)
    booked_shifts = list_booked_shifts(actor, [member.id], intervals)
    return [
        Occurrence(
            interval.get_date(zone),
            interval,
            find_conflicting_shift(booked_shifts, member.id, interval),
        )
        for interval in intervals
    ]


def pick_free_intervals(
    occurrences: list[Occurrence], *, skip_conflicts: bool, zone: ZoneInfo
) -> list[Interval]:
    conflicts = [occurrence.conflict for occurrence in occurrences if occurrence.conflict]
    intervals = [occurrence.interval for occurrence in occurrences if not occurrence.conflict]
    if conflicts and not (skip_conflicts and intervals):
        raise build_conflict_error(conflicts[0], zone)
    return intervals


def resolve_location(location: Location | None, order: ServiceOrder | None) -> Location:
    location = location or (order.location if order else None)
    if location is None:
        raise RuleError("invalid", _("Choose the shift's location."), field="location_id")
    validate_location(location)
    return location


def create_shift(
    *,
    actor: Membership,
    member: Membership,
    starts_at: datetime.datetime,
    ends_at: datetime.datetime,
    location: Location | None = None,
    order: ServiceOrder | None = None,
    repeat_weekdays: Collection[int] = (),
    repeat_until: datetime.date | None = None,
    skip_conflicts: bool = False,
    client_id: UUID | None = None,
) -> Shift:
    """Book one shift or a series, and return the first shift, which holds `client_id`."""
    member = lock_member(member)
    validate_member(member)
    location = resolve_location(location, order)
    occurrences = list_occurrences(
        actor=actor,
        member=member,
        starts_at=starts_at,
        ends_at=ends_at,
        repeat_weekdays=repeat_weekdays,
        repeat_until=repeat_until,
    )
    intervals = pick_free_intervals(
        occurrences, skip_conflicts=skip_conflicts, zone=actor.tenant.zone_info
    )
    if order:
        schedule_order(actor=actor, order=order, member=member)

    series_id = uuid4() if len(intervals) > 1 else None
    shifts = Shift.objects.bulk_create(
        Shift(
            tenant_id=actor.tenant_id,
            client_id=client_id if index == 0 else None,
            member=member,
            location=location,
            order=order,
            starts_at=interval.starts_at,
            ends_at=interval.ends_at,
            series_id=series_id,
        )
        for index, interval in enumerate(intervals)
    )
    changes = [Change(shift, None, take_snapshot(shift)) for shift in shifts]
    log_changes(actor=actor, action="created", changes=changes)
    notify_technicians(actor, SHIFTS_CREATED, shifts)
    return shifts[0]
