import datetime
from collections.abc import Sequence
from typing import Any

from django.utils import timezone

from prumo.audit.services import create_record, update_record
from prumo.core.locks import allocate_number
from prumo.core.models import Membership
from prumo.orders.models import ServiceOrder
from prumo.orders.services.technicians import set_technicians


def lock_order(order: ServiceOrder) -> None:
    order.refresh_from_db(from_queryset=ServiceOrder.objects.select_for_update(no_key=True))


def clamp_instant(
    occurred_at: datetime.datetime | None, earliest: datetime.datetime
) -> datetime.datetime:
    """Limit a device's `occurred_at` to the range from just after `earliest` until now."""
    now = timezone.now()
    return max(min(occurred_at or now, now), earliest + datetime.timedelta(microseconds=1))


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
