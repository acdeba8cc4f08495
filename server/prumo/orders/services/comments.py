import datetime
from uuid import UUID

from django.utils import timezone

from prumo.audit.services import create_record, update_record
from prumo.core.models import Membership
from prumo.orders.models import OrderComment, ServiceOrder
from prumo.orders.notification_templates import ORDER_COMMENTED
from prumo.orders.services.notifications import get_participant_ids, notify_members
from prumo.orders.services.orders import clamp_instant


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


def update_comment(*, actor: Membership, comment: OrderComment, text: str | None = None) -> None:
    if text is not None and text != comment.text:
        values = {"text": text, "edited_at": timezone.now()}
        update_record(actor=actor, record=comment, values=values)


def remove_comment(*, actor: Membership, comment: OrderComment) -> None:
    values = {"text": "", "edited_at": timezone.now()}
    update_record(actor=actor, record=comment, values=values, action="deleted")
