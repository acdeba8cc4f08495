from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import Role
from prumo.notifications.services import notify_roles
from prumo.orders.models import CustomerRequest, RequestStatus, ServiceOrder
from prumo.orders.notification_templates import REQUEST_RECEIVED
from prumo.orders.services.orders import create_order


def lock_request(request: CustomerRequest) -> None:
    request.refresh_from_db(from_queryset=CustomerRequest.objects.select_for_update(no_key=True))


def validate_not_converted(request: CustomerRequest) -> None:
    if request.order:
        message = _("This request is already order %(number)s.") % {"number": request.order.number}
        raise RuleError("request_converted", message)


def validate_new(request: CustomerRequest) -> None:
    validate_not_converted(request)
    if request.status == RequestStatus.CLOSED:
        raise RuleError("request_closed", _("This request is closed."))


def create_request(*, actor: Membership, **values: Any) -> CustomerRequest:
    request = CustomerRequest(tenant_id=actor.tenant_id, **values)
    create_record(actor=actor, record=request)
    notify_roles(
        tenant_id=actor.tenant_id,
        roles=frozenset({Role.STAFF}),
        template=REQUEST_RECEIVED,
        ref_id=request.id,
        params={"customer": request.customer},
        actor=actor,
    )
    return request


def update_request(*, actor: Membership, request: CustomerRequest, **values: Any) -> None:
    lock_request(request)
    validate_new(request)
    update_record(actor=actor, record=request, values=values)


def find_replayed_order(request: CustomerRequest, client_id: UUID | None) -> ServiceOrder | None:
    if client_id is None:
        return None
    lock_key(f"client_id:{client_id}")
    order = ServiceOrder.objects.filter(tenant_id=request.tenant_id, client_id=client_id).first()
    if order and order.id != request.order_id:
        raise RuleError("client_id_in_use", _("This was already sent for another record."))
    return order


def convert_request(*, actor: Membership, request: CustomerRequest, **values: Any) -> ServiceOrder:
    """Create an order from `request`. `values` replace the fields that are carried over."""
    lock_request(request)
    if replayed_order := find_replayed_order(request, values.get("client_id")):
        return replayed_order
    validate_new(request)
    carried_values: dict[str, Any] = {
        "customer": request.customer,
        "contact": request.contact,
        "description": request.description,
    }
    order = create_order(actor=actor, **(carried_values | values))
    request_values = {"status": RequestStatus.CONVERTED, "order": order}
    update_record(actor=actor, record=request, values=request_values, action="converted")
    return order


def close_request(*, actor: Membership, request: CustomerRequest, reason: str) -> None:
    lock_request(request)
    validate_not_converted(request)
    values = {"status": RequestStatus.CLOSED, "close_reason": reason}
    update_record(actor=actor, record=request, values=values, action="closed")


def reopen_request(*, actor: Membership, request: CustomerRequest) -> None:
    lock_request(request)
    validate_not_converted(request)
    values = {"status": RequestStatus.NEW, "close_reason": ""}
    update_record(actor=actor, record=request, values=values, action="reopened")
