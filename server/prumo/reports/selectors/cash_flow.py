from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Count, F, QuerySet, Sum

from prumo.core.models import Membership
from prumo.core.periods import Period
from prumo.finance.models import Transaction, TransactionType
from prumo.finance.selectors import (
    TransactionTotals,
    calculate_balance,
    calculate_totals,
    select_transactions,
    sum_amounts,
)
from prumo.reports.buckets import find_bucket, list_buckets


@dataclass
class BucketCash:
    period: Period
    paid_in: Decimal = Decimal(0)
    paid_out: Decimal = Decimal(0)


@dataclass(frozen=True)
class CashFlow:
    period: Period
    rows: list[Any]
    series: list[BucketCash]
    totals: TransactionTotals
    closing_balance: Decimal

    @property
    def opening_balance(self) -> Decimal:
        return self.closing_balance - self.totals.paid_net


def select_report_transactions(actor: Membership, period: Period) -> QuerySet[Transaction]:
    return select_transactions(actor).filter(date__range=period.date_range)


def list_cash_by_bucket(transactions: QuerySet[Transaction], period: Period) -> list[BucketCash]:
    buckets = {bucket: BucketCash(bucket) for bucket in list_buckets(period)}
    days = transactions.filter(paid=True).order_by().values_list("date", "type")
    for date, transaction_type, amount in days.annotate(Sum("amount")):
        bucket = buckets[find_bucket(period, date)]
        if transaction_type == TransactionType.IN:
            bucket.paid_in += amount
        else:
            bucket.paid_out += amount
    return list(buckets.values())


def calculate_cash_flow(actor: Membership, period: Period) -> CashFlow:
    transactions = select_report_transactions(actor, period)
    categories = transactions.values("type", name=F("category_name")).annotate(
        transaction_count=Count("*"),
        paid_amount=sum_amounts(paid=True),
        unpaid_amount=sum_amounts(paid=False),
    )
    return CashFlow(
        period=period,
        rows=list(categories.order_by("type", "-paid_amount", "name")),
        series=list_cash_by_bucket(transactions, period),
        totals=calculate_totals(transactions),
        closing_balance=calculate_balance(actor, period.date_to),
    )
