"""Bulk changes to time entries, which the audit row of a payout or a settlement covers."""

from collections.abc import Sequence
from typing import Any

from django.db.models import QuerySet

from prumo.core.entities import Entity
from prumo.core.events import publish_event
from prumo.core.roles import MANAGERS, Audience
from prumo.payouts.models import Payout
from prumo.timesheets.models import TimeEntry


def lock_entries(entries: QuerySet[TimeEntry]) -> QuerySet[TimeEntry]:
    """Primary-key order prevents a deadlock with an invoice that takes the same entries."""
    return entries.order_by("id").select_for_update(no_key=True)


def update_entries(entries: QuerySet[TimeEntry], **values: Any) -> None:
    TimeEntry.objects.filter(id__in=lock_entries(entries).values("id")).update(**values)


def publish_entry_changes(payouts: Sequence[Payout]) -> None:
    audience = Audience(MANAGERS, frozenset(payout.member_id for payout in payouts))
    publish_event(
        tenant_id=payouts[0].tenant_id, entity=Entity.TIME_ENTRY, ids_by_audience={audience: []}
    )
