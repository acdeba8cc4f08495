import datetime
from collections import Counter
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Case, Count, F, Q, QuerySet, Sum, Value, When
from django.utils.translation import gettext as _

from prumo.core.models import Membership
from prumo.finance.models import (
    FinanceSettings,
    Invoice,
    InvoiceStatus,
    Transaction,
    TransactionType,
)

ZERO = Decimal("0.00")
CATEGORY_SAMPLE_SIZE = 2_000


@dataclass(frozen=True)
class TransactionTotals:
    paid_in: Decimal
    paid_out: Decimal
    unpaid_in: Decimal
    unpaid_out: Decimal

    @property
    def paid_net(self) -> Decimal:
        return self.paid_in - self.paid_out


@dataclass(frozen=True)
class InvoiceTotals:
    """The receivable figures include the overdue ones."""

    receivable_amount: Decimal
    receivable_count: int
    overdue_amount: Decimal
    overdue_count: int


def sum_amounts(**conditions: object) -> Sum:
    return Sum("amount", filter=Q(**conditions), default=ZERO)


def get_finance_settings(tenant_id: UUID) -> FinanceSettings:
    """Return unsaved defaults for a tenant that never changed them."""
    stored_settings = FinanceSettings.objects.filter(tenant_id=tenant_id).first()
    return stored_settings or FinanceSettings(tenant_id=tenant_id)


def select_transactions(actor: Membership) -> QuerySet[Transaction]:
    """Annotates `category_name`, which is translated for an invoice's or a payout's transaction."""
    transactions = Transaction.objects.filter(tenant_id=actor.tenant_id)
    visible_transactions = transactions if actor.is_admin else transactions.none()
    category_name = Case(
        When(invoice__isnull=False, then=Value(_("Billing"))),
        When(payout__isnull=False, then=Value(_("Labor"))),
        default=F("category"),
    )
    return visible_transactions.annotate(category_name=category_name).order_by(
        "-date", "-created_at", "-id"
    )


def select_detailed_transactions(actor: Membership) -> QuerySet[Transaction]:
    return select_transactions(actor).select_related("contract", "invoice", "payout__member")


def calculate_totals(transactions: QuerySet[Transaction]) -> TransactionTotals:
    return TransactionTotals(
        **transactions.aggregate(
            paid_in=sum_amounts(paid=True, type=TransactionType.IN),
            paid_out=sum_amounts(paid=True, type=TransactionType.OUT),
            unpaid_in=sum_amounts(paid=False, type=TransactionType.IN),
            unpaid_out=sum_amounts(paid=False, type=TransactionType.OUT),
        )
    )


def calculate_period_totals(
    actor: Membership, date_from: datetime.date, date_to: datetime.date
) -> TransactionTotals:
    return calculate_totals(select_transactions(actor).filter(date__range=(date_from, date_to)))


def calculate_balance(actor: Membership, date: datetime.date) -> Decimal:
    """Return the opening balance plus the transactions paid up to the end of `date`."""
    opening_balance = get_finance_settings(actor.tenant_id).opening_balance
    totals = calculate_totals(select_transactions(actor).filter(date__lte=date))
    return (opening_balance if actor.is_admin else ZERO) + totals.paid_net


def list_categories(actor: Membership) -> list[dict[str, str]]:
    """Return the categories of the latest transactions, the most used first."""
    rows = select_transactions(actor).values_list("type", F("category_name"))[:CATEGORY_SAMPLE_SIZE]
    return [{"type": type_, "name": name} for (type_, name), _count in Counter(rows).most_common()]


def build_overdue_filter(today: datetime.date) -> Q:
    return Q(status=InvoiceStatus.ISSUED, due_on__lt=today)


def select_invoices(actor: Membership) -> QuerySet[Invoice]:
    """Annotates `current_status`, which is OVERDUE for an issued invoice after `due_on`."""
    invoices = Invoice.objects.filter(tenant_id=actor.tenant_id)
    visible_invoices = invoices if actor.is_admin else invoices.none()
    current_status = Case(
        When(build_overdue_filter(actor.tenant.get_today()), then=Value(InvoiceStatus.OVERDUE)),
        default=F("status"),
    )
    return visible_invoices.annotate(current_status=current_status).order_by(
        "-issued_on", "-created_at", "-id"
    )


def select_detailed_invoices(actor: Membership) -> QuerySet[Invoice]:
    return select_invoices(actor).select_related("contract", "transaction")


def select_open_invoices(actor: Membership) -> QuerySet[Invoice]:
    """Issued and unpaid, overdue or not."""
    return select_invoices(actor).filter(status=InvoiceStatus.ISSUED)


def calculate_invoice_totals(actor: Membership) -> InvoiceTotals:
    is_overdue = build_overdue_filter(actor.tenant.get_today())
    return InvoiceTotals(
        **select_open_invoices(actor).aggregate(
            receivable_amount=Sum("amount", default=ZERO),
            receivable_count=Count("id"),
            overdue_amount=Sum("amount", filter=is_overdue, default=ZERO),
            overdue_count=Count("id", filter=is_overdue),
        )
    )
