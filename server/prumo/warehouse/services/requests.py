from typing import Any

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.core.errors import PermissionDeniedError, RuleError
from prumo.core.models import Membership
from prumo.core.roles import MANAGERS
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import Delivery, notify_roles, send_notifications
from prumo.warehouse.models import MovementType, StockRequest, StockRequestStatus
from prumo.warehouse.notification_templates import (
    STOCK_REQUEST_APPROVED,
    STOCK_REQUEST_DECLINED,
    STOCK_REQUESTED,
)
from prumo.warehouse.services.items import create_movement, validate_not_archived


def build_notification_params(request: StockRequest) -> dict[str, Any]:
    return {"name": request.item.name, "unit": request.item.unit, "qty": request.qty}


def notify_requester(
    actor: Membership, request: StockRequest, template: NotificationTemplate
) -> None:
    delivery = Delivery(request.member_id, request.id, build_notification_params(request))
    send_notifications(
        tenant_id=request.tenant_id, template=template, deliveries=[delivery], actor=actor
    )


def lock_pending_request(request: StockRequest) -> None:
    request.refresh_from_db(from_queryset=StockRequest.objects.select_for_update(no_key=True))
    if request.status != StockRequestStatus.PENDING:
        raise RuleError("stock_request_decided", _("This request is no longer pending."))


def create_stock_request(*, actor: Membership, **values: Any) -> StockRequest:
    request = StockRequest(tenant_id=actor.tenant_id, member=actor, **values)
    validate_not_archived(request.item)
    create_record(actor=actor, record=request)
    notify_roles(
        tenant_id=actor.tenant_id,
        roles=MANAGERS,
        template=STOCK_REQUESTED,
        ref_id=request.id,
        params=build_notification_params(request),
        actor=actor,
    )
    return request


def approve_stock_request(*, actor: Membership, request: StockRequest) -> StockRequest:
    lock_pending_request(request)
    movement = create_movement(
        actor=actor, item=request.item, type=MovementType.OUT, qty=request.qty, order=request.order
    )
    values = {"status": StockRequestStatus.APPROVED, "movement": movement}
    update_record(actor=actor, record=request, values=values, action="approved")
    notify_requester(actor, request, STOCK_REQUEST_APPROVED)
    return request


def decline_stock_request(
    *, actor: Membership, request: StockRequest, reason: str = ""
) -> StockRequest:
    lock_pending_request(request)
    values = {"status": StockRequestStatus.DECLINED, "decline_reason": reason}
    update_record(actor=actor, record=request, values=values, action="declined")
    notify_requester(actor, request, STOCK_REQUEST_DECLINED)
    return request


def cancel_stock_request(*, actor: Membership, request: StockRequest) -> StockRequest:
    if request.member_id != actor.id:
        raise PermissionDeniedError(_("Only the person who made the request can cancel it."))
    lock_pending_request(request)
    values = {"status": StockRequestStatus.CANCELLED}
    return update_record(actor=actor, record=request, values=values, action="cancelled")
