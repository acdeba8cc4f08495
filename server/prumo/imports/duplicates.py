"""Recognizes a row that is already stored, whatever its file's format and order."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from django.db.models import BooleanField
from django.db.models.expressions import RawSQL

from prumo.timesheets.models import EntryKind, TimeEntry
from prumo.timesheets.periods import load_periods


def derive_client_id(entry: TimeEntry) -> UUID:
    """The kind and the notes are left out: one file may state a kind that another leaves empty."""
    quantity = entry.quantity if entry.kind == EntryKind.PIECEWORK else None
    content = (
        entry.date,
        entry.start,
        entry.end,
        entry.ends_next_day,
        entry.break_min,
        entry.contract_id,
        quantity,
    )
    return uuid5(entry.member_id, "|".join(map(str, content)))


def find_imported_client_ids(*, tenant_id: UUID, drafts: Sequence[TimeEntry]) -> set[UUID]:
    """Includes entries that were edited or rejected after their import."""
    # Separate `member_id__in` and `client_id__in` filters would probe their whole cross product.
    is_requested = RawSQL(
        "(member_id, client_id) IN (SELECT * FROM unnest(%s::uuid[], %s::uuid[]))",
        ([draft.member_id for draft in drafts], [draft.client_id for draft in drafts]),
        output_field=BooleanField(),
    )
    entries = TimeEntry.objects.filter(is_requested, tenant_id=tenant_id)
    return set(entries.values_list("client_id", flat=True))


def derive_stored_client_ids(*, tenant_id: UUID, drafts: Sequence[TimeEntry]) -> set[UUID]:
    """Derive ids for the entries on the days of `drafts`, which finds those logged in the app."""
    days = {(draft.member_id, draft.date) for draft in drafts}
    periods = load_periods(tenant_id=tenant_id, days=days)
    entries = TimeEntry.objects.filter(tenant_id=tenant_id, id__in=[item.id for item in periods])
    return {derive_client_id(entry) for entry in entries}
