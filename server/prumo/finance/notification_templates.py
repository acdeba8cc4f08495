from decimal import Decimal

from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.core.formatting import format_currency
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def render_invoice_overdue(notification: Notification) -> NotificationText:
    params = notification.params
    return NotificationText(
        title=_("Invoice %(number)s is overdue") % params,
        body=f"{params['customer']} · {format_currency(Decimal(params['amount']))}",
    )


INVOICE_OVERDUE = register_template(
    "invoice_overdue", NotificationKind.EVENT, Entity.INVOICE, render_invoice_overdue
)
