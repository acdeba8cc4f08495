import datetime

from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from prumo.core.entities import Entity
from prumo.core.formatting import format_day, format_duration
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def describe_entries(notification: Notification) -> str:
    params = notification.params
    parts = [format_duration(params["minutes"])]
    if params["count"] == 1:
        parts.insert(0, format_day(datetime.date.fromisoformat(params["date"])))
    if notification.actor:
        parts.append(_("by %(name)s") % {"name": notification.actor.name})
    return " · ".join(parts)


def render_approval_pending(notification: Notification) -> NotificationText:
    return NotificationText(_("New hours to approve"), describe_entries(notification))


def render_approved(notification: Notification) -> NotificationText:
    count = notification.params["count"]
    title = ngettext("Entry approved", "%(count)s entries approved", count) % {"count": count}
    return NotificationText(title, describe_entries(notification))


def render_rejected(notification: Notification) -> NotificationText:
    count = notification.params["count"]
    title = ngettext("Entry rejected", "%(count)s entries rejected", count) % {"count": count}
    return NotificationText(title, describe_entries(notification))


def render_reopened(notification: Notification) -> NotificationText:
    return NotificationText(_("Entry reopened"), describe_entries(notification))


APPROVAL_PENDING = register_template(
    "time_entries_pending",
    NotificationKind.APPROVAL_PENDING,
    Entity.TIME_ENTRY,
    render_approval_pending,
)
ENTRIES_APPROVED = register_template(
    "time_entries_approved", NotificationKind.EVENT, Entity.TIME_ENTRY, render_approved
)
ENTRIES_REJECTED = register_template(
    "time_entries_rejected", NotificationKind.EVENT, Entity.TIME_ENTRY, render_rejected
)
ENTRY_REOPENED = register_template(
    "time_entry_reopened", NotificationKind.EVENT, Entity.TIME_ENTRY, render_reopened
)
