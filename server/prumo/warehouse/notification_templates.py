from decimal import Decimal

from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.core.formatting import format_quantity
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def format_param(notification: Notification, name: str) -> str:
    return f"{format_quantity(Decimal(notification.params[name]))} {notification.params['unit']}"


def render_stock_low(notification: Notification) -> NotificationText:
    quantities = {name: format_param(notification, name) for name in ("on_hand", "min_level")}
    return NotificationText(
        title=_("Low stock: %(name)s") % notification.params,
        body=_("%(on_hand)s in stock. The minimum is %(min_level)s.") % quantities,
    )


def build_request_text(title: str, notification: Notification) -> NotificationText:
    parts = [
        notification.params["name"],
        format_param(notification, "qty"),
        notification.actor.name if notification.actor else "",
    ]
    return NotificationText(title, " · ".join(filter(None, parts)))


def render_stock_requested(notification: Notification) -> NotificationText:
    return build_request_text(_("New material request"), notification)


def render_stock_request_approved(notification: Notification) -> NotificationText:
    return build_request_text(_("Material request approved"), notification)


def render_stock_request_declined(notification: Notification) -> NotificationText:
    return build_request_text(_("Material request declined"), notification)


STOCK_LOW = register_template(
    "stock_low", NotificationKind.EVENT, Entity.STOCK_ITEM, render_stock_low
)
STOCK_REQUESTED = register_template(
    "stock_requested",
    NotificationKind.APPROVAL_PENDING,
    Entity.STOCK_REQUEST,
    render_stock_requested,
)
STOCK_REQUEST_APPROVED = register_template(
    "stock_request_approved",
    NotificationKind.EVENT,
    Entity.STOCK_REQUEST,
    render_stock_request_approved,
)
STOCK_REQUEST_DECLINED = register_template(
    "stock_request_declined",
    NotificationKind.EVENT,
    Entity.STOCK_REQUEST,
    render_stock_request_declined,
)
