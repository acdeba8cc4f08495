"""Changes to the technicians of an order, which the caller has created or locked."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.models import Membership
from prumo.core.roles import Audience
from prumo.orders.models import OrderAssignment, ServiceOrder
from prumo.orders.notification_templates import ORDER_ASSIGNED, ORDER_UNASSIGNED
from prumo.orders.services.notifications import notify_members


def get_technician_ids(order: ServiceOrder) -> set[UUID]:
    return set(OrderAssignment.objects.filter(order=order).values_list("member_id", flat=True))


def save_assignments(
    *,
    actor: Membership,
    order: ServiceOrder,
    previous_ids: set[UUID],
    member_ids: set[UUID],
    added_by_shift: bool = False,
) -> None:
    if member_ids == previous_ids:
        return
    removed_ids = previous_ids - member_ids
    OrderAssignment.objects.filter(order=order, member_id__in=removed_ids).delete()
    OrderAssignment.objects.bulk_create(
        OrderAssignment(
            tenant_id=order.tenant_id,
            order=order,
            member_id=member_id,
            added_by_shift=added_by_shift,
        )
        for member_id in member_ids - previous_ids
    )
    before = {"technician_ids": sorted(previous_ids)}
    after = {"technician_ids": sorted(member_ids)}
    log_changes(actor=actor, action="assigned", changes=[Change(order, before, after)])
    if removed_ids:
        # The order's own audience no longer includes the removed technicians.
        publish_event(
            tenant_id=order.tenant_id,
            entity=order.entity,
            ids_by_audience={Audience(member_ids=frozenset(removed_ids)): [order.id]},
        )


def validate_active(technicians: Sequence[Membership]) -> None:
    for technician in technicians:
        if not technician.active:
            message = _("%(name)s is inactive and cannot be assigned.") % {"name": technician.name}
            raise RuleError("member_inactive", message, field="technician_ids")


def validate_no_future_shifts(order: ServiceOrder, member_ids: Collection[UUID]) -> None:
    shift = order.shifts.filter(member_id__in=member_ids, starts_at__gt=timezone.now()).first()
    if shift:
        message = _("%(name)s still has a shift on this order. Remove or reassign it first.")
        raise RuleError(
            "technician_has_shifts", message % {"name": shift.member.name}, field="technician_ids"
        )


def set_technicians(
    *, actor: Membership, order: ServiceOrder, technicians: Sequence[Membership]
) -> None:
    previous_ids = get_technician_ids(order)
    member_ids = {technician.id for technician in technicians}
    added_ids, removed_ids = member_ids - previous_ids, previous_ids - member_ids
    validate_active([technician for technician in technicians if technician.id in added_ids])
    validate_no_future_shifts(order, removed_ids)
    save_assignments(actor=actor, order=order, previous_ids=previous_ids, member_ids=member_ids)
    notify_members(actor=actor, order=order, template=ORDER_ASSIGNED, member_ids=added_ids)
    notify_members(actor=actor, order=order, template=ORDER_UNASSIGNED, member_ids=removed_ids)


def add_shift_technician(*, actor: Membership, order: ServiceOrder, member: Membership) -> None:
    previous_ids = get_technician_ids(order)
    save_assignments(
        actor=actor,
        order=order,
        previous_ids=previous_ids,
        member_ids=previous_ids | {member.id},
        added_by_shift=True,
    )


def has_activity(order: ServiceOrder, member: Membership) -> bool:
    relations = (
        order.shifts,
        order.time_entries,
        order.comments,
        order.status_changes,
        order.stock_requests,
    )
    return any(relation.filter(member=member).exists() for relation in relations)


def remove_shift_technician(*, actor: Membership, order: ServiceOrder, member: Membership) -> None:
    """Remove `member` if a shift added them, and they have no shift or work left on `order`."""
    assignments = OrderAssignment.objects.filter(order=order, member=member, added_by_shift=True)
    if not assignments.exists() or has_activity(order, member):
        return
    previous_ids = get_technician_ids(order)
    save_assignments(
        actor=actor, order=order, previous_ids=previous_ids, member_ids=previous_ids - {member.id}
    )
