import datetime

from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.core.formatting import format_day
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def get_person_name(notification: Notification) -> str:
    return notification.actor.name if notification.actor else ""


def render_requested(notification: Notification) -> NotificationText:
    date = format_day(datetime.date.fromisoformat(notification.params["date"]))
    sentences = [_("Export their time and payment records before %(date)s.") % {"date": date}]
    if notification.params["has_unpaid_work"]:
        sentences.append(_("They have unpaid work."))
    title = _("%(name)s asked for their data to be deleted")
    return NotificationText(title % {"name": get_person_name(notification)}, " ".join(sentences))


def render_withdrawn(notification: Notification) -> NotificationText:
    return NotificationText(_("Deletion request withdrawn"), get_person_name(notification))


def render_completed(notification: Notification) -> NotificationText:
    return NotificationText(
        _("A person's data was deleted"), _("Their hours and amounts stay, without their name.")
    )


DELETION_REQUESTED = register_template(
    "deletion_requested", NotificationKind.EVENT, Entity.DELETION_REQUEST, render_requested
)
DELETION_WITHDRAWN = register_template(
    "deletion_withdrawn", NotificationKind.EVENT, Entity.DELETION_REQUEST, render_withdrawn
)
DELETION_COMPLETED = register_template(
    "deletion_completed", NotificationKind.EVENT, Entity.DELETION_REQUEST, render_completed
)
