from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from prumo.core.models import Membership
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import Delivery, send_notifications
from prumo.scheduling.models import Shift
from prumo.scheduling.notification_templates import SHIFTS_REMOVED


def describe_shift(shift: Shift, zone: ZoneInfo) -> dict[str, Any]:
    return {
        "location": shift.location.name,
        "date": shift.interval.get_date(zone),
        "start": f"{shift.starts_at.astimezone(zone):%H:%M}",
        "end": f"{shift.ends_at.astimezone(zone):%H:%M}",
    }


def group_by_member(shifts: Iterable[Shift]) -> dict[UUID, list[Shift]]:
    shifts_by_member: dict[UUID, list[Shift]] = defaultdict(list)
    for shift in shifts:
        shifts_by_member[shift.member_id].append(shift)
    return shifts_by_member


def notify_technicians(
    actor: Membership, template: NotificationTemplate, shifts: Iterable[Shift]
) -> None:
    """Send each technician one notification for all of their `shifts`."""
    deliveries = [
        Delivery(
            member_id,
            ref_id=None if template is SHIFTS_REMOVED else member_shifts[0].id,
            params={
                **describe_shift(member_shifts[0], actor.tenant.zone_info),
                "count": len(member_shifts),
            },
        )
        for member_id, member_shifts in group_by_member(shifts).items()
    ]
    send_notifications(
        tenant_id=actor.tenant_id, template=template, deliveries=deliveries, actor=actor
    )
