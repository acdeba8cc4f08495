from django.db.models import QuerySet

from prumo.core.models import Membership
from prumo.finance.models import Invoice, Transaction


def select_transactions(actor: Membership) -> QuerySet[Transaction]:
    transactions = Transaction.objects.filter(tenant_id=actor.tenant_id)
    visible_transactions = transactions if actor.is_admin else transactions.none()
    return visible_transactions.order_by("-date", "-created_at", "-id")


def select_invoices(actor: Membership) -> QuerySet[Invoice]:
    invoices = Invoice.objects.filter(tenant_id=actor.tenant_id)
    return (invoices if actor.is_admin else invoices.none()).order_by("-issued_on", "-id")
