from django.db.models import QuerySet

from prumo.audit.models import AuditLog
from prumo.core.models import Membership
from prumo.imports.models import ImportStatus, TimeEntryImport
from prumo.timesheets.models import EntryAction, EntryStatus, TimeEntry


def select_imports(actor: Membership) -> QuerySet[TimeEntryImport]:
    imports = TimeEntryImport.objects.filter(tenant_id=actor.tenant_id)
    return (
        (imports if actor.is_admin else imports.none())
        .select_related("created_by")
        .defer("source_rows", "rejected_rows")
        .order_by("-created_at", "-id")
    )


def select_imported_entries(entry_import: TimeEntryImport) -> QuerySet[TimeEntry]:
    return TimeEntry.objects.filter(tenant_id=entry_import.tenant_id, import_batch=entry_import)


def can_undo_import(entry_import: TimeEntryImport) -> bool:
    """True while every imported entry is pending and unedited. A re-pricing is not an edit."""
    if entry_import.status != ImportStatus.DONE or not entry_import.imported_count:
        return False
    entries = select_imported_entries(entry_import)
    edits = AuditLog.objects.filter(
        tenant_id=entry_import.tenant_id,
        entity_id__in=entries.filter(version__gt=1).values("id"),
        action__in=(EntryAction.UPDATED, EntryAction.RESUBMITTED),
    )
    has_reviewed_entry = entries.exclude(status=EntryStatus.PENDING).exists()
    return not (entry_import.undone_at or has_reviewed_entry or edits.exists())
