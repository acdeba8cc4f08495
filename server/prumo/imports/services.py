import datetime
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.audit.services import Change, create_record, log_changes, take_snapshot, update_record
from prumo.contracts.models import Contract
from prumo.core.errors import RuleError
from prumo.core.events import publish_event
from prumo.core.locks import lock_key, lock_members
from prumo.core.models import Membership
from prumo.imports.evaluation import (
    Evaluation,
    ImportRowStatus,
    evaluate_rows,
    get_drafts,
    match_rows,
)
from prumo.imports.models import UNFINISHED_STATUSES, ImportStatus, TimeEntryImport
from prumo.imports.parsing.cells import split_addresses
from prumo.imports.parsing.columns import Column
from prumo.imports.parsing.dates import DateOrder
from prumo.imports.parsing.tables import SourceRow, Table, read_table
from prumo.imports.selectors import can_undo_import, select_imported_entries
from prumo.timesheets.models import EntryKind, TimeEntry
from prumo.timesheets.services.entries import insert_entries

REJECTED_ROWS_RETENTION = datetime.timedelta(days=7)


@dataclass(frozen=True)
class Upload:
    file_name: str
    data: bytes
    sheet_name: str | None = None
    date_order: DateOrder | None = None

    def read_table(self) -> Table:
        return read_table(self.data, sheet_name=self.sheet_name, date_order=self.date_order)


def preview_import(*, actor: Membership, table: Table) -> Evaluation:
    return evaluate_rows(tenant_id=actor.tenant_id, rows=match_rows(actor, table.rows))


def queue_import(
    *, actor: Membership, upload: Upload, client_id: UUID | None = None
) -> TimeEntryImport:
    """Store the rows for the job. A known `client_id` returns the stored import."""
    if client_id:
        lock_key(f"client_id:{client_id}")
        imports = TimeEntryImport.objects.filter(tenant_id=actor.tenant_id)
        if stored_import := imports.filter(client_id=client_id).first():
            return stored_import
    table = upload.read_table()
    if upload.sheet_name is None and len(table.sheet_names) > 1:
        message = _("Several sheets have entries. Choose one: %(names)s.")
        raise RuleError(
            "sheet_required", message % {"names": ", ".join(table.sheet_names)}, field="sheet"
        )
    entry_import = TimeEntryImport(
        tenant_id=actor.tenant_id,
        client_id=client_id,
        created_by=actor,
        file_name=upload.file_name,
        language=translation.get_language() or settings.LANGUAGE_CODE,
        row_count=len(table.rows),
        source_rows=table.rows,
    )
    return create_record(actor=actor, record=entry_import)


def lock_unfinished_import(import_id: UUID) -> TimeEntryImport | None:
    imports = TimeEntryImport.objects.select_for_update(no_key=True, of=["self"])
    unfinished_imports = imports.filter(status__in=UNFINISHED_STATUSES)
    return unfinished_imports.select_related("created_by").filter(id=import_id).first()


def start_import(*, import_id: UUID) -> None:
    if entry_import := lock_unfinished_import(import_id):
        entry_import.status = ImportStatus.RUNNING
        entry_import.save(update_fields=["status"])
        publish_event(
            tenant_id=entry_import.tenant_id,
            entity=entry_import.entity,
            ids_by_audience={entry_import.get_audience(): [entry_import.id]},
        )


def lock_references(*, tenant_id: UUID, drafts: list[TimeEntry]) -> None:
    """Lock the members, then the piecework contracts, whose rates the drafts must not miss."""
    lock_members(tenant_id=tenant_id, member_ids={draft.member_id for draft in drafts})
    piecework_drafts = [draft for draft in drafts if draft.kind == EntryKind.PIECEWORK]
    contracts = Contract.objects.order_by("id").select_for_update(no_key=True)
    locked_contracts = contracts.in_bulk({draft.contract_id for draft in piecework_drafts})
    for draft in piecework_drafts:
        draft.contract = locked_contracts.get(draft.contract_id)


def summarize_evaluation(evaluation: Evaluation) -> dict[str, Any]:
    entries = evaluation.get_valid_drafts()
    rejected_rows = [
        {**row.parsed.source, "messages": [error.message for error in row.parsed.errors]}
        for row in evaluation.filter_rows(ImportRowStatus.ERROR)
    ]
    return {
        "imported_count": len(entries),
        "error_count": len(rejected_rows),
        "duplicate_count": len(evaluation.filter_rows(ImportRowStatus.DUPLICATE)),
        "imported_minutes": sum(entry.minutes for entry in entries),
        "imported_value": sum(entry.value for entry in entries),
        "date_from": min((entry.date for entry in entries), default=None),
        "date_to": max((entry.date for entry in entries), default=None),
        "rejected_rows": rejected_rows,
    }


def finish_import(*, import_id: UUID) -> None:
    """Insert the valid rows and mark the import done. Both commit together, or neither does."""
    if not (entry_import := lock_unfinished_import(import_id)):
        return
    actor = entry_import.created_by
    with translation.override(entry_import.language):
        rows = match_rows(actor, entry_import.source_rows)
        lock_references(tenant_id=actor.tenant_id, drafts=get_drafts(rows))
        evaluation = evaluate_rows(tenant_id=actor.tenant_id, rows=rows)
    entries = evaluation.get_valid_drafts()
    for entry in entries:
        entry.import_batch = entry_import
    insert_entries(actor=actor, entries=entries)
    values = {**summarize_evaluation(evaluation), "status": ImportStatus.DONE, "source_rows": []}
    update_record(actor=actor, record=entry_import, values=values, action="imported")


def fail_import(*, import_id: UUID) -> None:
    if entry_import := lock_unfinished_import(import_id):
        values = {"status": ImportStatus.FAILED, "source_rows": []}
        update_record(actor=None, record=entry_import, values=values, action="failed")


def undo_import(*, actor: Membership, entry_import: TimeEntryImport) -> TimeEntryImport:
    entry_import.refresh_from_db(
        from_queryset=TimeEntryImport.objects.select_for_update(no_key=True)
    )
    if entry_import.undone_at:
        return entry_import
    entries = list(select_imported_entries(entry_import).order_by("id").select_for_update())
    if not can_undo_import(entry_import):
        message = _("An import can be undone only while its entries are pending and unedited.")
        raise RuleError("import_not_undoable", message)
    changes = [Change(entry, take_snapshot(entry), None) for entry in entries]
    log_changes(actor=actor, action="deleted", changes=changes)
    select_imported_entries(entry_import).delete()
    values = {"undone_at": timezone.now()}
    return update_record(actor=actor, record=entry_import, values=values, action="undone")


def purge_rejected_rows(*, tenant_id: UUID) -> None:
    expired_imports = TimeEntryImport.objects.filter(
        tenant_id=tenant_id, created_at__lt=timezone.now() - REJECTED_ROWS_RETENTION
    )
    expired_imports.exclude(rejected_rows=[]).update(rejected_rows=[])


def has_email(row: SourceRow, email: str) -> bool:
    return email.lower() in split_addresses(row["cells"][Column.EMAIL])


def erase_import_rows(*, tenant_id: UUID, email: str) -> None:
    """Remove one person's stored rows, from finished and unfinished imports."""
    imports = TimeEntryImport.objects.filter(tenant_id=tenant_id)
    for item in imports.exclude(source_rows=[], rejected_rows=[]).select_for_update(no_key=True):
        item.source_rows = [row for row in item.source_rows if not has_email(row, email)]
        item.rejected_rows = [row for row in item.rejected_rows if not has_email(row, email)]
        item.save(update_fields=["source_rows", "rejected_rows"])
