from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def render_budget_reached(notification: Notification) -> NotificationText:
    return NotificationText(
        title=_("Contract at %(percent)s%% of its budget") % notification.params,
        body=notification.params["customer"],
    )


BUDGET_REACHED = register_template(
    "contract_budget_reached", NotificationKind.EVENT, Entity.CONTRACT, render_budget_reached
)
