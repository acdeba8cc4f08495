from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from prumo.core.bulk import insert_records
from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.models import Membership, SessionToken
from prumo.core.roles import Audience, Role
from prumo.notifications.models import DeviceToken, MutedKind, Notification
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
    notifications = [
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
    ]
    insert_records(notifications)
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


def publish_list_change(member: Membership) -> None:
    """Refresh the member's other devices. The event names no id, so it shows no push."""
    publish_event(
        tenant_id=member.tenant_id,
        entity=Entity.NOTIFICATION,
        ids_by_audience={Audience(member_ids=frozenset({member.id})): []},
    )


def mark_notifications_read(*, actor: Membership, **filters: Any) -> None:
    """Mark those of the actor's notifications that match `filters`."""
    notifications = Notification.objects.filter(tenant_id=actor.tenant_id, member=actor, **filters)
    if notifications.filter(read=False).update(read=True):
        publish_list_change(actor)


def update_notification_settings(*, actor: Membership, enabled_by_kind: Mapping[str, bool]) -> None:
    enabled_kinds = [kind for kind, is_enabled in enabled_by_kind.items() if is_enabled]
    MutedKind.objects.filter(
        tenant_id=actor.tenant_id, member=actor, kind__in=enabled_kinds
    ).delete()
    MutedKind.objects.bulk_create(
        [
            MutedKind(tenant_id=actor.tenant_id, member=actor, kind=kind)
            for kind in enabled_by_kind
            if kind not in enabled_kinds
        ],
        ignore_conflicts=True,
    )
    publish_list_change(actor)


def register_device_token(*, session: SessionToken, token: str, platform: str) -> None:
    """Move `token` to `session`, so that a shared phone is addressed only for its current user."""
    DeviceToken.objects.filter(token=token).exclude(session=session).delete()
    DeviceToken.objects.update_or_create(
        session=session, defaults={"token": token, "platform": platform}
    )
