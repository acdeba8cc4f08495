from typing import Any

from django.db.models import QuerySet

from prumo.announcements.models import Announcement, AnnouncementRead
from prumo.announcements.notification_templates import PUBLISHED
from prumo.audit.services import create_record, delete_record, update_record
from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, Audience
from prumo.notifications.models import Notification
from prumo.notifications.services import mark_notifications_read, notify_roles


def lock_announcement(announcement: Announcement) -> None:
    announcement.refresh_from_db(from_queryset=Announcement.objects.select_for_update())


def select_related_notifications(announcement: Announcement) -> QuerySet[Notification]:
    return Notification.objects.filter(tenant_id=announcement.tenant_id, ref_id=announcement.id)


def publish_notification_change(announcement: Announcement) -> None:
    publish_event(
        tenant_id=announcement.tenant_id,
        entity=Entity.NOTIFICATION,
        ids_by_audience={Audience(ALL_ROLES): []},
    )


def create_announcement(*, actor: Membership, **values: Any) -> Announcement:
    announcement = Announcement(tenant_id=actor.tenant_id, author=actor, **values)
    create_record(actor=actor, record=announcement, action="published")
    AnnouncementRead.objects.create(
        tenant_id=actor.tenant_id, announcement=announcement, member=actor
    )
    notify_roles(
        tenant_id=actor.tenant_id,
        roles=ALL_ROLES,
        template=PUBLISHED,
        ref_id=announcement.id,
        params={"title": announcement.title},
        actor=actor,
    )
    return announcement


def update_announcement(
    *, actor: Membership, announcement: Announcement, **values: Any
) -> Announcement:
    """Keeps the read receipts, and notifies nobody again."""
    lock_announcement(announcement)
    update_record(actor=actor, record=announcement, values=values)
    select_related_notifications(announcement).update(params={"title": announcement.title})
    publish_notification_change(announcement)
    return announcement


def delete_announcement(*, actor: Membership, announcement: Announcement) -> None:
    lock_announcement(announcement)
    select_related_notifications(announcement).delete()
    publish_notification_change(announcement)
    delete_record(actor=actor, record=announcement)


def mark_announcement_read(*, actor: Membership, announcement: Announcement) -> None:
    lock_announcement(announcement)
    _, is_first_read = AnnouncementRead.objects.get_or_create(
        tenant_id=actor.tenant_id, announcement=announcement, member=actor
    )
    if is_first_read:
        mark_notifications_read(actor=actor, ref_id=announcement.id)
        publish_event(
            tenant_id=actor.tenant_id,
            entity=Entity.ANNOUNCEMENT,
            ids_by_audience={Audience(ADMIN_ONLY, frozenset({actor.id})): [announcement.id]},
        )
