"""Each app words its notifications in its own `notification_templates` module."""

from collections.abc import Callable
from dataclasses import dataclass

from prumo.core.entities import Entity
from prumo.notifications.models import Notification, NotificationKind


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


Renderer = Callable[[Notification], NotificationText]


@dataclass(frozen=True)
class NotificationTemplate:
    name: str
    kind: NotificationKind
    ref_type: Entity
    render: Renderer


TEMPLATES: dict[str, NotificationTemplate] = {}


def register_template(
    name: str, kind: NotificationKind, ref_type: Entity, render: Renderer
) -> NotificationTemplate:
    """`name` is stored in rows, so renaming it requires a data migration."""
    TEMPLATES[name] = NotificationTemplate(name, kind, ref_type, render)
    return TEMPLATES[name]


def render_notification(notification: Notification) -> NotificationText:
    return TEMPLATES[notification.template].render(notification)
