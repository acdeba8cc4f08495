from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.models import Membership
from prumo.core.roles import Audience, Role
from prumo.notifications.models import Notification
from prumo.notifications.registry import NotificationTemplate


@dataclass(frozen=True)
class Delivery:
    member_id: UUID
    ref_id: UUID | None
    params: Mapping[str, Any] = field(default_factory=dict)


def send_notifications(
    *,
    tenant_id: UUID,
    template: NotificationTemplate,
    deliveries: Iterable[Delivery],
    actor: Membership | None = None,
) -> None:
    """Create one notification per delivery, in one query. `actor` is never notified."""
    notifications = Notification.objects.bulk_create(
        Notification(
            tenant_id=tenant_id,
            member_id=delivery.member_id,
            actor=actor,
            kind=template.kind,
            template=template.name,
            params=dict(delivery.params),
            ref_type=template.ref_type,
            ref_id=delivery.ref_id,
        )
        for delivery in deliveries
        if actor is None or delivery.member_id != actor.id
    )
    if notifications:
        ids_by_audience = {
            Audience(member_ids=frozenset({notification.member_id})): [notification.id]
            for notification in notifications
        }
        publish_event(
            tenant_id=tenant_id, entity=Entity.NOTIFICATION, ids_by_audience=ids_by_audience
        )


def notify_roles(
    *,
    tenant_id: UUID,
    roles: frozenset[Role],
    template: NotificationTemplate,
    ref_id: UUID | None,
    params: Mapping[str, Any],
    actor: Membership | None = None,
) -> None:
    members = Membership.objects.filter(tenant_id=tenant_id, role__in=roles, active=True)
    deliveries = [
        Delivery(member_id, ref_id, params) for member_id in members.values_list("id", flat=True)
    ]
    send_notifications(tenant_id=tenant_id, template=template, deliveries=deliveries, actor=actor)
