"""Order status transitions. `**origin` holds the optional `client_id` and `occurred_at`."""

import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.audit.services import update_record
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.notifications.registry import NotificationTemplate
from prumo.orders.models import OrderStatus, OrderStatusChange, ServiceOrder
from prumo.orders.notification_templates import (
    ORDER_REOPENED,
    ORDER_START_UNDONE,
    ORDER_STATUS_CHANGED,
)
from prumo.orders.selectors import select_timeline
from prumo.orders.services.notifications import get_participant_ids, notify_members
from prumo.orders.services.orders import clamp_instant, lock_order
from prumo.orders.services.technicians import add_shift_technician, remove_shift_technician


def describe_status(status: str) -> str:
    messages: dict[str, str] = {
        OrderStatus.NEW: _("This order has not been scheduled yet."),
        OrderStatus.SCHEDULED: _("This order has not been started yet."),
        OrderStatus.IN_PROGRESS: _("This order is in progress."),
        OrderStatus.DONE: _("This order is already done."),
        OrderStatus.CANCELLED: _("This order was canceled."),
    }
    return messages[status]


def validate_status(order: ServiceOrder, *allowed_statuses: OrderStatus) -> None:
    if order.status not in allowed_statuses:
        raise RuleError("illegal_status_change", describe_status(order.status))


def save_status(
    *,
    actor: Membership,
    order: ServiceOrder,
    status: OrderStatus,
    action: str,
    template: NotificationTemplate = ORDER_STATUS_CHANGED,
    client_id: UUID | None = None,
    occurred_at: datetime.datetime | None = None,
) -> OrderStatusChange:
    """Move the locked `order` to `status`. If it is already there, only the request is stored."""
    last_change = select_timeline(order).last()
    change = OrderStatusChange.objects.create(
        tenant_id=order.tenant_id,
        client_id=client_id,
        order=order,
        member=actor,
        previous_status=order.status,
        status=status,
        created_at=clamp_instant(occurred_at, (last_change or order).created_at),
    )
    if order.status != status:
        values = {"status": status, "updated_at": timezone.now()}
        update_record(actor=actor, record=order, values=values, action=action)
        member_ids = get_participant_ids(order)
        notify_members(actor=actor, order=order, template=template, member_ids=member_ids)
    return change


def schedule_order(*, actor: Membership, order: ServiceOrder, member: Membership) -> None:
    """Apply a shift of `member` to `order`: assign `member`, and make a new order scheduled."""
    lock_order(order)
    if not order.is_open:
        raise RuleError("order_closed", describe_status(order.status), field="order_id")
    # Before the assignment, so that `member` gets only the shift's own notification.
    if order.status == OrderStatus.NEW:
        save_status(actor=actor, order=order, status=OrderStatus.SCHEDULED, action="scheduled")
    add_shift_technician(actor=actor, order=order, member=member)


def unschedule_order(*, actor: Membership, order: ServiceOrder, member: Membership) -> None:
    """Call after a shift of `member` left `order`. A closed order keeps its technicians."""
    lock_order(order)
    if order.is_open:
        remove_shift_technician(actor=actor, order=order, member=member)


def start_order(*, actor: Membership, order: ServiceOrder, **origin: Any) -> OrderStatusChange:
    lock_order(order)
    validate_status(order, OrderStatus.SCHEDULED, OrderStatus.IN_PROGRESS)
    return save_status(
        actor=actor, order=order, status=OrderStatus.IN_PROGRESS, action="started", **origin
    )


def undo_order_start(*, actor: Membership, order: ServiceOrder, **origin: Any) -> OrderStatusChange:
    lock_order(order)
    validate_status(order, OrderStatus.IN_PROGRESS)
    return save_status(
        actor=actor,
        order=order,
        status=OrderStatus.SCHEDULED,
        action="start_undone",
        template=ORDER_START_UNDONE,
        **origin,
    )


def complete_order(*, actor: Membership, order: ServiceOrder, **origin: Any) -> OrderStatusChange:
    lock_order(order)
    validate_status(order, OrderStatus.IN_PROGRESS, OrderStatus.DONE)
    return save_status(
        actor=actor, order=order, status=OrderStatus.DONE, action="completed", **origin
    )


def cancel_order(*, actor: Membership, order: ServiceOrder, **origin: Any) -> OrderStatusChange:
    lock_order(order)
    validate_status(order, *set(OrderStatus) - {OrderStatus.DONE})
    return save_status(
        actor=actor, order=order, status=OrderStatus.CANCELLED, action="cancelled", **origin
    )


def get_reopened_status(order: ServiceOrder) -> OrderStatus:
    if order.status == OrderStatus.DONE:
        return OrderStatus.IN_PROGRESS
    return OrderStatus.SCHEDULED if order.shifts.exists() else OrderStatus.NEW


def reopen_order(*, actor: Membership, order: ServiceOrder, **origin: Any) -> OrderStatusChange:
    lock_order(order)
    if order.is_open:
        raise RuleError("illegal_status_change", _("This order is already open."))
    return save_status(
        actor=actor,
        order=order,
        status=get_reopened_status(order),
        action="reopened",
        template=ORDER_REOPENED,
        **origin,
    )
