import datetime
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, Max, Min, QuerySet, Sum

from prumo.accounts.selectors import select_members
from prumo.core.models import Membership
from prumo.core.pix import build_pix_payload
from prumo.payouts.models import Payout, PayoutStatus, PixKey, Settlement
from prumo.timesheets.models import EntryStatus, TimeEntry

# A BR Code requires a city, which Prumo does not collect. Banks route by the key alone.
RECIPIENT_CITY = "BRASIL"


@dataclass
class OwedWork:
    """One member's approved work that is in no payout, and their entries awaiting approval.

    `first_date` also covers the pending entries, so that a period starting there warns of them.
    """

    member: Membership
    amount: Decimal = Decimal(0)
    minutes: int = 0
    entry_count: int = 0
    first_date: datetime.date | None = None
    last_date: datetime.date | None = None
    pending_count: int = 0


@dataclass(frozen=True)
class OwedSummary:
    members: list[OwedWork]
    unpaid_payout_amount: Decimal
    unpaid_payout_count: int

    @property
    def amount(self) -> Decimal:
        return sum((work.amount for work in self.members), Decimal(0))


@dataclass(frozen=True)
class PixPayment:
    key: str | None = None
    payload: str | None = None
    key_changed_at: datetime.datetime | None = None


def select_payouts(actor: Membership) -> QuerySet[Payout]:
    payouts = (
        Payout.objects.filter(tenant_id=actor.tenant_id)
        .select_related("member")
        .prefetch_related("adjustments")
        .order_by("-created_at", "-id")
    )
    return payouts if actor.is_admin else payouts.filter(member=actor)


def select_payable_members(actor: Membership) -> QuerySet[Membership]:
    members = select_members(actor).filter(paid_through_payroll=False)
    return members if actor.is_admin else members.filter(id=actor.id)


def select_statement_entries(payout: Payout) -> QuerySet[TimeEntry]:
    return payout.time_entries.select_related("contract").order_by("date", "start", "id")


def select_unpaid_entries(
    *,
    tenant_id: UUID,
    member_ids: list[UUID],
    date_from: datetime.date = datetime.date.min,
    date_to: datetime.date = datetime.date.max,
) -> QuerySet[TimeEntry]:
    """Return the entries, of any status, that no payout and no settlement covers."""
    return TimeEntry.objects.filter(
        tenant_id=tenant_id,
        member_id__in=member_ids,
        date__range=(date_from, date_to),
        payout=None,
        paid_externally=False,
    )


def summarize_owed_work(
    *, actor: Membership, member: Membership | None = None, **period: datetime.date
) -> OwedSummary:
    """Total the unpaid work that `actor` may see. `period` takes `date_from` and `date_to`."""
    members = select_payable_members(actor)
    payouts = select_payouts(actor).filter(status=PayoutStatus.UNPAID)
    if member:
        members, payouts = members.filter(id=member.id), payouts.filter(member=member)
    work_by_member = {payee.id: OwedWork(payee) for payee in members}
    entries_by_member = select_unpaid_entries(
        tenant_id=actor.tenant_id, member_ids=list(work_by_member), **period
    ).values("member_id")

    approved_totals = entries_by_member.filter(status=EntryStatus.APPROVED).annotate(
        amount=Sum("value"),
        total_minutes=Sum("minutes"),
        entry_count=Count("*"),
        first_date=Min("date"),
        last_date=Max("date"),
    )
    pending_totals = entries_by_member.filter(status=EntryStatus.PENDING).annotate(
        count=Count("*"), first_date=Min("date")
    )
    for totals in approved_totals:
        work = work_by_member[totals["member_id"]]
        work.amount, work.minutes = totals["amount"], totals["total_minutes"]
        work.first_date, work.last_date = totals["first_date"], totals["last_date"]
        work.entry_count = totals["entry_count"]
    for pending in pending_totals:
        work = work_by_member[pending["member_id"]]
        work.pending_count = pending["count"]
        work.first_date = min(pending["first_date"], work.first_date or datetime.date.max)

    return OwedSummary(
        members=[
            work for work in work_by_member.values() if work.entry_count or work.pending_count
        ],
        **payouts.aggregate(
            unpaid_payout_amount=Sum("amount", default=Decimal(0)), unpaid_payout_count=Count("*")
        ),
    )


def find_pix_key(member: Membership) -> PixKey | None:
    return PixKey.objects.filter(tenant_id=member.tenant_id, member=member).first()


def build_pix_payment(payout: Payout) -> PixPayment:
    """`key_changed_at` is set when the key is newer than the member's last recorded payment.

    Before a first payment, it is set when the key is newer than `payout`.
    """
    pix_key = find_pix_key(payout.member)
    if pix_key is None or payout.status != PayoutStatus.UNPAID:
        return PixPayment()
    trusted_until = payout.member.payouts.aggregate(
        instant=Max("payment_recorded_at", default=payout.created_at)
    )["instant"]
    payload = build_pix_payload(
        key=pix_key.key,
        name=payout.member.name,
        city=RECIPIENT_CITY,
        amount=payout.amount,
        reference=f"REPASSE{payout.date_to:%Y%m%d}",
    )
    return PixPayment(
        key=pix_key.key,
        payload=payload if payout.amount else None,
        key_changed_at=pix_key.created_at if pix_key.created_at > trusted_until else None,
    )


def get_settlement(actor: Membership) -> Settlement:
    """Return the tenant's settlement, or an unsaved one without dates."""
    settlement = Settlement.objects.filter(tenant_id=actor.tenant_id).first()
    return settlement or Settlement(tenant=actor.tenant)
