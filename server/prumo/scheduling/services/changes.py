from copy import copy
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.audit.services import Change, apply_values, log_changes, take_snapshot
from prumo.core.entities import Entity
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import lock_members
from prumo.core.models import Membership
from prumo.core.roles import Audience
from prumo.locations.models import Location
from prumo.orders.models import ServiceOrder
from prumo.scheduling.intervals import Interval
from prumo.scheduling.models import Shift, ShiftScope
from prumo.scheduling.notification_templates import SHIFTS_CHANGED, SHIFTS_CREATED, SHIFTS_REMOVED
from prumo.scheduling.selectors import find_conflicting_shift, list_booked_shifts, select_shifts
from prumo.scheduling.services.notifications import group_by_member, notify_technicians
from prumo.scheduling.services.orders import update_technicians
from prumo.scheduling.services.rules import (
    build_conflict_error,
    validate_interval,
    validate_location,
    validate_member,
)

EDITABLE_FIELDS = ("member", "location", "order", "starts_at", "ends_at")


def select_scope(actor: Membership, shift: Shift, scope: str) -> QuerySet[Shift]:
    shifts = select_shifts(actor)
    if scope == ShiftScope.FOLLOWING and shift.series_id:
        return shifts.filter(series_id=shift.series_id, starts_at__gte=shift.starts_at)
    return shifts.filter(id=shift.id)


def lock_scope(
    actor: Membership, shift: Shift, scope: str, new_member: Membership | None
) -> dict[UUID, Shift]:
    """Lock the current and the new technicians, then read the shifts in `scope`."""
    shifts = select_scope(actor, shift, scope)
    member_ids = set(shifts.values_list("member_id", flat=True))
    if new_member:
        member_ids.add(new_member.id)
    lock_members(tenant_id=actor.tenant_id, member_ids=member_ids)
    if new_member:
        new_member.refresh_from_db(fields=["active"])
    shifts_by_id = shifts.in_bulk()
    if shift.id not in shifts_by_id or not member_ids >= set(
        group_by_member(shifts_by_id.values())
    ):
        raise RuleError("shift_changed", _("Someone has just changed this shift. Try again."))
    return shifts_by_id


def validate_values(shift: Shift, values: dict[str, Any]) -> None:
    validate_member(values.get("member", shift.member))
    if "location" in values:
        validate_location(values["location"])


def apply_edit(
    shift: Shift, shifts: list[Shift], values: dict[str, Any], zone: ZoneInfo
) -> list[Change]:
    """Apply the edit of `shift` to `shifts`, and return the changes of those that differ.

    A new start or end gives each shift that local time, and moves it by the same number of days.
    """
    interval = Interval(
        values.get("starts_at", shift.starts_at), values.get("ends_at", shift.ends_at)
    )
    validate_interval(interval)
    is_moved = interval != shift.interval
    day_offset = interval.get_date(zone) - shift.interval.get_date(zone)
    changes = []
    for occurrence in shifts:
        times = {}
        if is_moved:
            moved = interval.move_to_date(occurrence.interval.get_date(zone) + day_offset, zone)
            times = {"starts_at": moved.starts_at, "ends_at": moved.ends_at}
        changes.append(apply_values(occurrence, {**values, **times}))
    return [change for change in changes if change.after]


def validate_no_conflict(actor: Membership, shifts: list[Shift]) -> None:
    """Check the edited `shifts` against the stored ones and against each other."""
    edited_ids = {shift.id for shift in shifts}
    booked_shifts = list_booked_shifts(
        actor, {shift.member_id for shift in shifts}, [shift.interval for shift in shifts]
    )
    other_shifts = [shift for shift in booked_shifts if shift.id not in edited_ids]
    for shift in shifts:
        if conflict := find_conflicting_shift(other_shifts, shift.member_id, shift.interval):
            raise build_conflict_error(conflict, actor.tenant.zone_info)
        other_shifts.append(shift)


def notify_edit(actor: Membership, shifts: list[Shift], originals: dict[UUID, Shift]) -> None:
    """A reassigned shift is new to its technician, and removed for the previous one."""
    kept = [shift for shift in shifts if shift.member_id == originals[shift.id].member_id]
    reassigned = [shift for shift in shifts if shift.member_id != originals[shift.id].member_id]
    removed = [originals[shift.id] for shift in reassigned]
    notify_technicians(actor, SHIFTS_CHANGED, kept)
    notify_technicians(actor, SHIFTS_CREATED, reassigned)
    notify_technicians(actor, SHIFTS_REMOVED, removed)
    if removed:
        ids_by_audience = {
            Audience(member_ids=frozenset({member_id})): [shift.id for shift in member_shifts]
            for member_id, member_shifts in group_by_member(removed).items()
        }
        publish_event(
            tenant_id=actor.tenant_id, entity=Entity.SHIFT, ids_by_audience=ids_by_audience
        )


def update_shift(
    *, actor: Membership, shift: Shift, scope: str = ShiftScope.SINGLE, **values: Any
) -> Shift:
    """Only the values that differ from those of `shift` reach the shifts that follow it."""
    shifts_by_id = lock_scope(actor, shift, scope, values.get("member"))
    originals = {shift_id: copy(stored) for shift_id, stored in shifts_by_id.items()}
    original = originals[shift.id]
    values = {name: value for name, value in values.items() if value != getattr(original, name)}
    validate_values(original, values)
    changes = apply_edit(original, list(shifts_by_id.values()), values, actor.tenant.zone_info)
    edited_shifts = [shifts_by_id[change.record.id] for change in changes]
    if edited_shifts:
        validate_no_conflict(actor, edited_shifts)
        Shift.objects.bulk_update(edited_shifts, EDITABLE_FIELDS)
        log_changes(actor=actor, action="updated", changes=changes)
        previous_shifts = [originals[edited.id] for edited in edited_shifts]
        update_technicians(actor, before=previous_shifts, after=edited_shifts)
        notify_edit(actor, edited_shifts, originals)
    return shifts_by_id[shift.id]


def relocate_future_shifts(*, actor: Membership, order: ServiceOrder, location: Location) -> None:
    """Move to `location` the shifts of `order` that are at its location and have not started."""
    validate_location(location)
    shifts = select_shifts(actor).filter(
        order=order, location=order.location, starts_at__gt=timezone.now()
    )
    member_ids = set(shifts.values_list("member_id", flat=True))
    lock_members(tenant_id=actor.tenant_id, member_ids=member_ids)
    locked_shifts = list(shifts.select_for_update(of=["self"]))
    changes = [apply_values(shift, {"location": location}) for shift in locked_shifts]
    Shift.objects.bulk_update(locked_shifts, ["location"])
    log_changes(actor=actor, action="updated", changes=changes)
    notify_technicians(actor, SHIFTS_CHANGED, locked_shifts)


def delete_shifts(actor: Membership, shifts: QuerySet[Shift]) -> list[Shift]:
    locked_shifts = list(shifts.select_for_update(of=["self"]))
    changes = [Change(shift, take_snapshot(shift), None) for shift in locked_shifts]
    log_changes(actor=actor, action="deleted", changes=changes)
    notify_technicians(actor, SHIFTS_REMOVED, locked_shifts)
    Shift.objects.filter(id__in=[shift.id for shift in locked_shifts]).delete()
    return locked_shifts


def delete_shift(*, actor: Membership, shift: Shift, scope: str = ShiftScope.SINGLE) -> None:
    deleted_shifts = delete_shifts(actor, select_scope(actor, shift, scope))
    update_technicians(actor, before=deleted_shifts, after=[])


def cancel_future_shifts(
    *, actor: Membership, order: ServiceOrder | None = None, member: Membership | None = None
) -> int:
    """Delete the shifts of `order` or `member` that have not started, and return their count."""
    if order is None and member is None:
        raise RuleError("invalid", _("Choose a person or an order."), field="member_id")
    shifts = select_shifts(actor).filter(starts_at__gt=timezone.now())
    if order:
        shifts = shifts.filter(order=order)
    if member:
        shifts = shifts.filter(member=member)
    return len(delete_shifts(actor, shifts))
