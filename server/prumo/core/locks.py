from collections.abc import Iterable
from uuid import UUID

from django.db import connection

from prumo.core.models import Counter, Membership


def lock_members(*, tenant_id: UUID, member_ids: Iterable[UUID]) -> dict[UUID, Membership]:
    """Serialize writes per member until commit. Primary-key order prevents deadlocks."""
    members = (
        Membership.objects.filter(tenant_id=tenant_id, id__in=member_ids)
        .order_by("id")
        .select_for_update(no_key=True)
    )
    return {member.id: member for member in members}


def lock_member(member: Membership) -> Membership:
    """Lock `member` until commit, and return its current row."""
    return Membership.objects.select_for_update(no_key=True).get(id=member.id)


def lock_key(key: str) -> None:
    """Serialize the transactions that lock the same `key`, until commit."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def allocate_number(*, tenant_id: UUID, sequence_name: str) -> int:
    """Return the next number of a gapless per-tenant sequence, which stays locked until commit."""
    counter, _ = Counter.objects.select_for_update().get_or_create(
        tenant_id=tenant_id, name=sequence_name
    )
    counter.value += 1
    counter.save(update_fields=["value"])
    return counter.value
