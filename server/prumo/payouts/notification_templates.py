import datetime
from decimal import Decimal

from django.utils.translation import gettext as _

from prumo.core.entities import Entity
from prumo.core.formatting import format_currency, format_day
from prumo.notifications.models import Notification, NotificationKind
from prumo.notifications.registry import NotificationText, register_template


def describe_payout(notification: Notification) -> str:
    params = notification.params
    return _("%(amount)s for your work from %(date_from)s to %(date_to)s") % {
        "amount": format_currency(Decimal(params["amount"])),
        "date_from": format_day(datetime.date.fromisoformat(params["date_from"])),
        "date_to": format_day(datetime.date.fromisoformat(params["date_to"])),
    }


def render_payout_paid(notification: Notification) -> NotificationText:
    return NotificationText(title=_("Payout paid"), body=describe_payout(notification))


def render_payment_undone(notification: Notification) -> NotificationText:
    return NotificationText(title=_("Payout is unpaid again"), body=describe_payout(notification))


PAYOUT_PAID = register_template(
    "payout_paid", NotificationKind.EVENT, Entity.PAYOUT, render_payout_paid
)
PAYMENT_UNDONE = register_template(
    "payout_payment_undone", NotificationKind.EVENT, Entity.PAYOUT, render_payment_undone
)
