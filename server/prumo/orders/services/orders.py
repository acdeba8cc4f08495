import datetime
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.audit.services import Change, create_record, log_changes, update_record
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import allocate_number
from prumo.core.models import Membership
from prumo.core.roles import Audience
from prumo.orders.models import OrderAssignment, OrderComment, ServiceOrder
from prumo.orders.notification_templates import ORDER_ASSIGNED, ORDER_COMMENTED, ORDER_UNASSIGNED
from prumo.orders.services.notifications import get_participant_ids, notify_members


def lock_order(order: ServiceOrder) -> None:
    order.refresh_from_db(from_queryset=ServiceOrder.objects.select_for_update(no_key=True))


def clamp_instant(
    occurred_at: datetime.datetime | None, earliest: datetime.datetime
) -> datetime.datetime:
    """Limit a device's `occurred_at` to the range from just after `earliest` until now."""
    now = timezone.now()
    return max(min(occurred_at or now, now), earliest + datetime.timedelta(microseconds=1))


def get_technician_ids(order: ServiceOrder) -> set[UUID]:
    return set(OrderAssignment.objects.filter(order=order).values_list("member_id", flat=True))


def save_assignments(
    *, actor: Membership, order: ServiceOrder, previous_ids: set[UUID], member_ids: set[UUID]
) -> None:
    if member_ids == previous_ids:
        return
    removed_ids = previous_ids - member_ids
    OrderAssignment.objects.filter(order=order, member_id__in=removed_ids).delete()
    OrderAssignment.objects.bulk_create(
        OrderAssignment(tenant_id=order.tenant_id, order=order, member_id=member_id)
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


def create_order(
    *, actor: Membership, technicians: Sequence[Membership] = (), **values: Any
) -> ServiceOrder:
    number = allocate_number(tenant_id=actor.tenant_id, sequence_name="service_order")
    order = ServiceOrder(tenant_id=actor.tenant_id, number=number, created_by=actor, **values)
    create_record(actor=actor, record=order)
    set_technicians(actor=actor, order=order, technicians=technicians)
    return order


def update_order(
    *,
    actor: Membership,
    order: ServiceOrder,
    technicians: Sequence[Membership] | None = None,
    **values: Any,
) -> ServiceOrder:
    lock_order(order)
    update_record(actor=actor, record=order, values={**values, "updated_at": timezone.now()})
    if technicians is not None:
        set_technicians(actor=actor, order=order, technicians=technicians)
    return order


def add_comment(
    *,
    actor: Membership,
    order: ServiceOrder,
    text: str,
    client_id: UUID | None = None,
    occurred_at: datetime.datetime | None = None,
) -> OrderComment:
    comment = OrderComment(
        tenant_id=order.tenant_id,
        client_id=client_id,
        order=order,
        member=actor,
        text=text,
        created_at=clamp_instant(occurred_at, order.created_at),
    )
    create_record(actor=actor, record=comment)
    member_ids = get_participant_ids(order)
    notify_members(actor=actor, order=order, template=ORDER_COMMENTED, member_ids=member_ids)
    return comment
