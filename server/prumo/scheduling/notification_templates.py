import datetime

from django.utils.translation import ngettext

from prumo.core.entities import Entity
from prumo.core.formatting import format_day
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def build_text(notification: Notification, title: str) -> NotificationText:
    """The body describes the first of the shifts."""
    params = notification.params
    day = format_day(datetime.date.fromisoformat(params["date"]))
    body = f"{params['location']} · {day}, {params['start']}–{params['end']}"
    return NotificationText(title=title % params, body=body)


def render_created(notification: Notification) -> NotificationText:
    count = notification.params["count"]
    return build_text(notification, ngettext("New shift", "%(count)s new shifts", count))


def render_changed(notification: Notification) -> NotificationText:
    count = notification.params["count"]
    return build_text(notification, ngettext("Shift changed", "%(count)s shifts changed", count))


def render_removed(notification: Notification) -> NotificationText:
    count = notification.params["count"]
    return build_text(notification, ngettext("Shift removed", "%(count)s shifts removed", count))


SHIFTS_CREATED = register_template(
    "shifts_created", NotificationKind.EVENT, Entity.SHIFT, render_created
)
SHIFTS_CHANGED = register_template(
    "shifts_changed", NotificationKind.EVENT, Entity.SHIFT, render_changed
)
SHIFTS_REMOVED = register_template(
    "shifts_removed", NotificationKind.EVENT, Entity.SHIFT, render_removed
)
