from django.db.models import Exists, OuterRef, QuerySet

from prumo.core.models import Membership
from prumo.notifications.models import MutedKind, Notification, NotificationKind

MAX_UNREAD_COUNT = 100


def select_muted_kinds(actor: Membership) -> QuerySet[MutedKind]:
    return MutedKind.objects.filter(tenant_id=actor.tenant_id, member=actor)


def select_notifications(actor: Membership) -> QuerySet[Notification]:
    return (
        Notification.objects.filter(tenant_id=actor.tenant_id, member=actor)
        .annotate(muted=Exists(select_muted_kinds(actor).filter(kind=OuterRef("kind"))))
        .select_related("actor")
        .order_by("-created_at", "-id")
    )


def get_notification_settings(actor: Membership) -> dict[str, bool]:
    muted_kinds = set(select_muted_kinds(actor).values_list("kind", flat=True))
    return {kind: kind not in muted_kinds for kind in NotificationKind.values}


def count_unread_notifications(actor: Membership) -> int:
    """Count the enabled kinds only, and stop at MAX_UNREAD_COUNT."""
    kinds = [kind for kind, is_enabled in get_notification_settings(actor).items() if is_enabled]
    notifications = Notification.objects.filter(
        tenant_id=actor.tenant_id, member=actor, read=False, kind__in=kinds
    )
    return notifications[:MAX_UNREAD_COUNT].count()
