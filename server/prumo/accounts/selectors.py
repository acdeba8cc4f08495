import datetime
from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import Q, QuerySet

from prumo.accounts.models import MemberRate
from prumo.core.models import Membership, Tenant


def find_tenant(domain_or_code: str) -> Tenant | None:
    identifier = domain_or_code.lower()
    return Tenant.objects.filter(Q(code=identifier) | Q(domain=identifier)).first()


def select_members(actor: Membership) -> QuerySet[Membership]:
    members = Membership.objects.filter(tenant_id=actor.tenant_id).order_by("name", "id")
    return members if actor.is_manager else members.filter(id=actor.id)


def get_rate_histories(
    *, tenant_id: UUID, member_ids: Iterable[UUID]
) -> dict[UUID, list[MemberRate]]:
    """Return each member's rates, oldest first. A member without rates maps to an empty list."""
    histories: dict[UUID, list[MemberRate]] = defaultdict(list)
    rates = MemberRate.objects.filter(tenant_id=tenant_id, member_id__in=member_ids)
    for rate in rates.order_by("effective_from"):
        histories[rate.member_id].append(rate)
    return histories


def find_rate_in_force(history: Sequence[MemberRate], date: datetime.date) -> MemberRate | None:
    started_rates = [rate for rate in history if rate.effective_from <= date]
    if started_rates:
        return started_rates[-1]
    return history[0] if history else None
