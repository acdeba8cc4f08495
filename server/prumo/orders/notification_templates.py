from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template
from prumo.orders.models import OrderStatus


def build_order_text(title: str, notification: Notification) -> NotificationText:
    parts = [notification.params["customer"], notification.actor.name if notification.actor else ""]
    return NotificationText(title % notification.params, " · ".join(filter(None, parts)))


def render_order_assigned(notification: Notification) -> NotificationText:
    return build_order_text(_("Order %(number)s was assigned to you"), notification)


def render_order_unassigned(notification: Notification) -> NotificationText:
    return build_order_text(_("You were removed from order %(number)s"), notification)


def render_order_commented(notification: Notification) -> NotificationText:
    return build_order_text(_("New comment on order %(number)s"), notification)


def render_order_status_changed(notification: Notification) -> NotificationText:
    titles = {
        OrderStatus.SCHEDULED: _("Order %(number)s was scheduled"),
        OrderStatus.IN_PROGRESS: _("Order %(number)s was started"),
        OrderStatus.DONE: _("Order %(number)s was completed"),
        OrderStatus.CANCELLED: _("Order %(number)s was canceled"),
    }
    return build_order_text(titles[notification.params["status"]], notification)


def render_order_reopened(notification: Notification) -> NotificationText:
    return build_order_text(_("Order %(number)s was reopened"), notification)


def render_order_start_undone(notification: Notification) -> NotificationText:
    return build_order_text(_("Order %(number)s is back to scheduled"), notification)


def render_request_received(notification: Notification) -> NotificationText:
    return NotificationText(_("New customer request"), notification.params["customer"])


ORDER_UPDATE = (NotificationKind.ORDER_UPDATE, Entity.SERVICE_ORDER)

ORDER_ASSIGNED = register_template("order_assigned", *ORDER_UPDATE, render_order_assigned)
ORDER_UNASSIGNED = register_template("order_unassigned", *ORDER_UPDATE, render_order_unassigned)
ORDER_COMMENTED = register_template("order_commented", *ORDER_UPDATE, render_order_commented)
ORDER_REOPENED = register_template("order_reopened", *ORDER_UPDATE, render_order_reopened)
ORDER_START_UNDONE = register_template(
    "order_start_undone", *ORDER_UPDATE, render_order_start_undone
)
ORDER_STATUS_CHANGED = register_template(
    "order_status_changed", *ORDER_UPDATE, render_order_status_changed
)
REQUEST_RECEIVED = register_template(
    "request_received", NotificationKind.EVENT, Entity.CUSTOMER_REQUEST, render_request_received
)
