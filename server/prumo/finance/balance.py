"""The balance on each day of a period, with its forecast."""

import datetime
from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Case, F, QuerySet, Sum, When

from prumo.core.models import Membership
from prumo.core.periods import ONE_DAY
from prumo.finance.models import Transaction, TransactionType
from prumo.finance.selectors import (
    ZERO,
    TransactionTotals,
    calculate_balance,
    calculate_period_totals,
    select_open_invoices,
    select_transactions,
)

SIGNED_AMOUNT = Case(When(type=TransactionType.IN, then=F("amount")), default=-F("amount"))


@dataclass(frozen=True)
class BalanceDay:
    """`forecast` adds to `balance` all that is unpaid and due by `date`. It is None in the past."""

    date: datetime.date
    balance: Decimal
    forecast: Decimal | None


@dataclass(frozen=True)
class BalanceHistory:
    today: datetime.date
    starting_balance: Decimal
    totals: TransactionTotals
    open_invoice_amount: Decimal
    days: list[BalanceDay]


def sum_by_date(transactions: QuerySet[Transaction]) -> dict[datetime.date, Decimal]:
    return dict(transactions.order_by().values_list("date").annotate(total=Sum(SIGNED_AMOUNT)))


def sum_expected_by_date(
    actor: Membership, date_from: datetime.date, date_to: datetime.date
) -> dict[datetime.date, Decimal]:
    """Sum unpaid transactions and open invoices. Those due earlier count on `date_from`."""
    transactions = select_transactions(actor).filter(paid=False, date__lte=date_to)
    invoices = select_open_invoices(actor).filter(due_on__lte=date_to)
    invoice_totals = invoices.order_by().values_list("due_on").annotate(total=Sum("amount"))
    totals: dict[datetime.date, Decimal] = defaultdict(Decimal)
    for date, amount in [*sum_by_date(transactions).items(), *invoice_totals]:
        totals[max(date, date_from)] += amount
    return totals


def build_balance_history(
    actor: Membership, date_from: datetime.date, date_to: datetime.date
) -> BalanceHistory:
    today = actor.tenant.get_today()
    starting_balance = calculate_balance(actor, date_from - ONE_DAY)
    paid_by_date = sum_by_date(
        select_transactions(actor).filter(paid=True, date__range=(date_from, date_to))
    )
    expected_by_date = sum_expected_by_date(actor, date_from, date_to)

    days = []
    balance, expected_amount = starting_balance, ZERO
    for offset in range((date_to - date_from).days + 1):
        date = date_from + offset * ONE_DAY
        balance += paid_by_date.get(date, ZERO)
        expected_amount += expected_by_date.get(date, ZERO)
        days.append(BalanceDay(date, balance, balance + expected_amount if date >= today else None))

    totals = calculate_period_totals(actor, date_from, date_to)
    due_invoices = select_open_invoices(actor).filter(due_on__lte=date_to)
    open_invoice_amount = due_invoices.aggregate(total=Sum("amount", default=ZERO))["total"]
    return BalanceHistory(today, starting_balance, totals, open_invoice_amount, days)
