"""A contract's billable work and its margin."""

import datetime
from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Max, Min, Q, QuerySet, Sum

from prumo.contracts.models import Contract
from prumo.core.formatting import round_amount
from prumo.core.models import Membership
from prumo.finance.models import InvoiceStatus, TransactionType
from prumo.finance.selectors import ZERO, select_invoices, select_transactions, sum_amounts
from prumo.timesheets.models import EntryStatus, TimeEntry


@dataclass(frozen=True)
class BillableWork:
    entry_count: int
    minutes: int
    value: Decimal
    markup_percent: Decimal | None
    suggested_amount: Decimal
    pending_count: int


@dataclass(frozen=True)
class ContractFinance:
    invoiced: Decimal
    received: Decimal
    other_income: Decimal
    labor_cost: Decimal
    other_costs: Decimal
    unbilled_value: Decimal
    unbilled_from: datetime.date | None
    unbilled_to: datetime.date | None

    @property
    def margin(self) -> Decimal:
        return self.invoiced + self.other_income - self.labor_cost - self.other_costs

    @property
    def margin_percent(self) -> Decimal | None:
        revenue = self.invoiced + self.other_income
        return round_amount(self.margin * 100 / revenue) if revenue else None


def select_contract_entries(contract: Contract) -> QuerySet[TimeEntry]:
    return TimeEntry.objects.filter(tenant_id=contract.tenant_id, contract=contract)


def select_billable_entries(contract: Contract) -> QuerySet[TimeEntry]:
    return select_contract_entries(contract).filter(
        status=EntryStatus.APPROVED, invoice=None, billed_externally=False
    )


def apply_markup(contract: Contract, value: Decimal) -> Decimal:
    return round_amount(value * (100 + (contract.markup_percent or 0)) / 100)


def calculate_billable_work(
    *, contract: Contract, date_from: datetime.date, date_to: datetime.date
) -> BillableWork:
    is_in_period = Q(date__range=(date_from, date_to))
    entries = select_billable_entries(contract).filter(is_in_period)
    totals = entries.aggregate(
        entry_count=Count("*"), minutes=Sum("minutes", default=0), value=Sum("value", default=ZERO)
    )
    pending_entries = select_contract_entries(contract).filter(status=EntryStatus.PENDING)
    return BillableWork(
        **totals,
        markup_percent=contract.markup_percent,
        suggested_amount=apply_markup(contract, totals["value"]),
        pending_count=pending_entries.filter(is_in_period).count(),
    )


def calculate_contract_finance(actor: Membership, contract: Contract) -> ContractFinance:
    """Labor is the value of the approved entries, so the payouts that pay them are left out."""
    invoices = select_invoices(actor).filter(contract=contract)
    transactions = select_transactions(actor).filter(contract=contract, payout=None)
    return ContractFinance(
        labor_cost=contract.consumed_value,
        **invoices.aggregate(
            invoiced=sum_amounts(status__in=(InvoiceStatus.ISSUED, InvoiceStatus.PAID))
        ),
        **transactions.aggregate(
            received=sum_amounts(invoice__isnull=False),
            other_income=sum_amounts(type=TransactionType.IN, invoice__isnull=True),
            other_costs=sum_amounts(type=TransactionType.OUT),
        ),
        **select_billable_entries(contract).aggregate(
            unbilled_value=Sum("value", default=ZERO),
            unbilled_from=Min("date"),
            unbilled_to=Max("date"),
        ),
    )
