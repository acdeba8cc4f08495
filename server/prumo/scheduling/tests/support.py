import datetime

from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.scheduling.models import Shift


def build_times(start, end, date="2026-03-04"):
    """Return `starts_at` and `ends_at` for local times in São Paulo."""
    return {
        "starts_at": datetime.datetime.fromisoformat(f"{date}T{start}-03:00"),
        "ends_at": datetime.datetime.fromisoformat(f"{date}T{end}-03:00"),
    }


def list_starts(tenant):
    starts = Shift.objects.order_by("starts_at").values_list("starts_at", flat=True)
    return [f"{start.astimezone(tenant.zone_info):%m-%d %H:%M}" for start in starts]


def list_notification_titles(member):
    notifications = Notification.objects.filter(member=member, ref_type="shift")
    return [render_notification(notification).title for notification in notifications]
