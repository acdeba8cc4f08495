from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef

from prumo.core.locks import lock_key
from prumo.core.models import Membership
from prumo.core.roles import MANAGERS, Role
from prumo.notifications.models import Notification
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import Delivery, mark_notifications_read, send_notifications
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.notification_templates import APPROVAL_PENDING


def build_params(entries: Sequence[TimeEntry]) -> dict[str, Any]:
    return {
        "count": len(entries),
        "minutes": sum(entry.minutes for entry in entries),
        "date": entries[0].date.isoformat(),
    }


def notify_approvers(*, actor: Membership, entries: Sequence[TimeEntry]) -> None:
    """Notify those who may approve `entries`, unless they have such a notification unread."""
    unread_notifications = Notification.objects.filter(
        tenant_id=actor.tenant_id, member=OuterRef("id"), template=APPROVAL_PENDING.name, read=False
    )
    approvers = Membership.objects.filter(
        ~Exists(unread_notifications), tenant_id=actor.tenant_id, role__in=MANAGERS, active=True
    ).exclude(id=actor.id)
    owner_ids = {entry.member_id for entry in entries}
    if len(owner_ids) == 1:
        approvers = approvers.exclude(id__in=owner_ids, role=Role.STAFF)
    if not approvers.exists():
        return
    # Read again under the lock: a concurrent save may have notified them since.
    lock_key(f"approval_pending:{actor.tenant_id}")
    params = build_params(entries)
    deliveries = [Delivery(approver.id, None, params) for approver in approvers]
    send_notifications(
        tenant_id=actor.tenant_id, template=APPROVAL_PENDING, deliveries=deliveries, actor=actor
    )


def mark_approval_notification_read(actor: Membership) -> None:
    """Run on each review, because `notify_approvers` skips an approver who has it unread."""
    mark_notifications_read(actor=actor, template=APPROVAL_PENDING.name)


def notify_owners(
    *, actor: Membership, template: NotificationTemplate, entries: Sequence[TimeEntry]
) -> None:
    """Send one notification per person. It refers to the entry if that person has only one."""
    entries_by_member: dict[UUID, list[TimeEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_member[entry.member_id].append(entry)
    deliveries = [
        Delivery(member_id, owned[0].id if len(owned) == 1 else None, build_params(owned))
        for member_id, owned in entries_by_member.items()
    ]
    send_notifications(
        tenant_id=actor.tenant_id, template=template, deliveries=deliveries, actor=actor
    )
