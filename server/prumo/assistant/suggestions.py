from django.utils.translation import gettext as _

from prumo.core.models import Membership


def list_suggestions(actor: Membership) -> list[str]:
    if actor.is_admin:
        return [
            _("Which hours are pending?"),
            _("How is the cash flow this month?"),
            _("Which invoices are overdue?"),
            _("How are the contracts doing?"),
        ]
    if actor.is_manager:
        return [
            _("Who is free tomorrow?"),
            _("Are there new customer requests?"),
            _("Which orders have no technician?"),
            _("What is running low in stock?"),
        ]
    return [
        _("Where do I work tomorrow?"),
        _("How much will I be paid?"),
        _("Which hours are pending?"),
        _("What are my orders?"),
    ]
