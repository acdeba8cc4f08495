from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q

from prumo.core.models import Membership
from prumo.core.roles import MANAGERS
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import Delivery, send_notifications
from prumo.orders.models import ServiceOrder
from prumo.orders.notification_templates import ORDER_UNASSIGNED


def notify_members(
    *,
    actor: Membership,
    order: ServiceOrder,
    template: NotificationTemplate,
    member_ids: Iterable[UUID],
) -> None:
    # A removed technician can no longer open the order, so that notification refers to the list.
    ref_id = None if template is ORDER_UNASSIGNED else order.id
    params = {"number": order.number, "customer": order.customer, "status": order.status}
    deliveries = [Delivery(member_id, ref_id, params) for member_id in member_ids]
    send_notifications(
        tenant_id=order.tenant_id, template=template, deliveries=deliveries, actor=actor
    )


def get_participant_ids(order: ServiceOrder) -> set[UUID]:
    """Return the active technicians of `order`, and its creator while their role can see it."""
    participants = Membership.objects.filter(
        Q(id__in=order.assignments.values("member_id"))
        | Q(id=order.created_by_id, role__in=MANAGERS),
        tenant_id=order.tenant_id,
        active=True,
    )
    return set(participants.values_list("id", flat=True))
