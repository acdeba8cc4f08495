"""Reports on time entries. Rejected entries count nowhere; approved and pending stay apart."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from operator import add
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum

from prumo.accounts.selectors import select_members
from prumo.contracts.models import Contract, ContractStatus
from prumo.contracts.selectors import select_contracts
from prumo.core.formatting import convert_minutes_to_hours
from prumo.core.models import Membership
from prumo.core.periods import Period
from prumo.reports.buckets import find_bucket, list_buckets
from prumo.timesheets.models import EntryStatus, TimeEntry
from prumo.timesheets.selectors import select_time_entries


@dataclass
class WorkTotals:
    approved_count: int = 0
    approved_minutes: int = 0
    approved_value: Decimal = Decimal("0.00")
    pending_count: int = 0
    pending_minutes: int = 0
    pending_value: Decimal = Decimal("0.00")

    def __add__(self, other: "WorkTotals") -> "WorkTotals":
        return WorkTotals(*map(add, vars(self).values(), vars(other).values()))

    @property
    def approved_hours(self) -> Decimal:
        return convert_minutes_to_hours(self.approved_minutes)

    @property
    def pending_hours(self) -> Decimal:
        return convert_minutes_to_hours(self.pending_minutes)


@dataclass(frozen=True)
class PersonWork:
    member_id: UUID
    name: str
    work: WorkTotals


@dataclass(frozen=True)
class ContractWork:
    contract: Contract
    work: WorkTotals


@dataclass(frozen=True)
class BucketWork:
    period: Period
    work: WorkTotals


def sum_work(rows: Iterable[PersonWork | ContractWork | BucketWork]) -> WorkTotals:
    return sum((row.work for row in rows), WorkTotals())


def select_report_entries(actor: Membership, period: Period) -> QuerySet[TimeEntry]:
    entries = select_time_entries(actor).filter(date__range=period.date_range)
    return entries.exclude(status=EntryStatus.REJECTED)


def group_work(entries: QuerySet[TimeEntry], field_name: str) -> dict[Any, WorkTotals]:
    """Total `entries` per value of `field_name`, from the `time_entry_date` index alone."""
    groups = (
        entries.order_by()
        .values_list(field_name, "status")
        .annotate(entry_count=Count("*"), total_minutes=Sum("minutes"), total_value=Sum("value"))
    )
    totals: dict[Any, WorkTotals] = defaultdict(WorkTotals)
    for key, status, *figures in groups:
        work = totals[key]
        if status == EntryStatus.APPROVED:
            work.approved_count, work.approved_minutes, work.approved_value = figures
        else:
            work.pending_count, work.pending_minutes, work.pending_value = figures
    return totals


def list_work_by_person(actor: Membership, period: Period) -> list[PersonWork]:
    totals = group_work(select_report_entries(actor, period), "member_id")
    members = select_members(actor).values_list("id", "name")
    return [PersonWork(key, name, totals[key]) for key, name in members if key in totals]


def list_work_by_contract(actor: Membership, period: Period) -> list[ContractWork]:
    """Lists the open contracts, and the closed ones that have work in `period`."""
    totals = group_work(select_report_entries(actor, period), "contract_id")
    contracts = select_contracts(actor).filter(Q(status=ContractStatus.OPEN) | Q(id__in=totals))
    return [ContractWork(contract, totals[contract.id]) for contract in contracts]


def list_work_by_bucket(actor: Membership, period: Period) -> list[BucketWork]:
    totals = {bucket: WorkTotals() for bucket in list_buckets(period)}
    for date, work in group_work(select_report_entries(actor, period), "date").items():
        totals[find_bucket(period, date)] += work
    return [BucketWork(bucket, work) for bucket, work in totals.items()]
