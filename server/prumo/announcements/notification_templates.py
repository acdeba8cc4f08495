from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def render_published(notification: Notification) -> NotificationText:
    return NotificationText(title=_("New announcement"), body=notification.params["title"])


PUBLISHED = register_template(
    "announcement_published", NotificationKind.ANNOUNCEMENT, Entity.ANNOUNCEMENT, render_published
)
