import datetime
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Q, QuerySet, Sum

from prumo.audit.models import AuditLog
from prumo.core.models import Membership
from prumo.timesheets.models import EntryAction, EntryStatus, TimeEntry

# An entry in a payout follows that payout, even when a settlement also marked it.
IS_PAID = Q(status=EntryStatus.APPROVED) & (
    Q(payout__status="paid") | Q(payout=None, paid_externally=True)
)
# The columns of related rows that an entry's labels and review flags read.
JOINED_FIELDS = (
    "member__name",
    "member__kind",
    "contract__customer",
    "contract__piece_rate",
    "contract__budget_hours",
    "contract__budget_amount",
    "contract__consumed_minutes",
    "contract__consumed_value",
    "order__number",
)


@dataclass(frozen=True)
class EntryTotals:
    count: int = 0
    minutes: int = 0
    value: Decimal = Decimal(0)


@dataclass(frozen=True)
class EntrySummary:
    """`paid_value` is the part of `approved.value` that was already paid."""

    pending: EntryTotals
    approved: EntryTotals
    rejected: EntryTotals
    paid_value: Decimal


def select_time_entries(actor: Membership) -> QuerySet[TimeEntry]:
    entries = TimeEntry.objects.filter(tenant_id=actor.tenant_id).order_by("-date", "-start", "-id")
    return entries if actor.is_manager else entries.filter(member=actor)


def select_labeled_time_entries(actor: Membership) -> QuerySet[TimeEntry]:
    entries = select_time_entries(actor).select_related("member", "contract", "order")
    return entries.only(*(field.name for field in TimeEntry._meta.concrete_fields), *JOINED_FIELDS)


def sum_minutes_by_date(
    entries: QuerySet[TimeEntry], dates: Collection[datetime.date]
) -> dict[datetime.date, int]:
    days = entries.filter(date__in=dates).order_by().values_list("date").annotate(Sum("minutes"))
    return dict(days)


def summarize_entries(entries: QuerySet[TimeEntry]) -> EntrySummary:
    rows = (
        entries.order_by()
        .values("status")
        .annotate(
            entry_count=Count("*"),
            total_minutes=Sum("minutes"),
            total_value=Sum("value"),
            paid_value=Sum("value", filter=IS_PAID, default=0),
        )
    )
    totals = {
        row["status"]: EntryTotals(row["entry_count"], row["total_minutes"], row["total_value"])
        for row in rows
    }
    return EntrySummary(
        pending=totals.get(EntryStatus.PENDING, EntryTotals()),
        approved=totals.get(EntryStatus.APPROVED, EntryTotals()),
        rejected=totals.get(EntryStatus.REJECTED, EntryTotals()),
        paid_value=sum((row["paid_value"] for row in rows), Decimal(0)),
    )


def select_entry_history(entry: TimeEntry) -> QuerySet[AuditLog]:
    rows = AuditLog.objects.filter(
        tenant_id=entry.tenant_id, entity_id=entry.id, action__in=EntryAction.values
    )
    return rows.select_related("member").order_by("-created_at", "-id")
