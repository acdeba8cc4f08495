from decimal import Decimal

from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import ClientRecord, Membership


class ImportStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


UNFINISHED_STATUSES = (ImportStatus.QUEUED, ImportStatus.RUNNING)


class TimeEntryImport(ClientRecord):
    """The state of one import job.

    `source_rows` holds the file's rows until the job ends. `rejected_rows` then holds those
    with errors, in the uploader's `language`, until they are purged.
    """

    entity = Entity.TIME_ENTRY_IMPORT
    audit_excluded_fields = ("source_rows", "rejected_rows", "language")

    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    file_name = models.CharField(max_length=255)
    language = models.CharField(max_length=5, default="pt-br")
    status = models.CharField(max_length=10, choices=ImportStatus, default=ImportStatus.QUEUED)
    row_count = models.PositiveIntegerField(default=0)
    imported_count = models.PositiveIntegerField(default=0)
    error_count = models.PositiveIntegerField(default=0)
    duplicate_count = models.PositiveIntegerField(default=0)
    imported_minutes = models.PositiveIntegerField(default=0)
    imported_value = models.DecimalField(max_digits=18, decimal_places=2, default=Decimal(0))
    date_from = models.DateField(null=True)
    date_to = models.DateField(null=True)
    undone_at = models.DateTimeField(null=True)
    source_rows = models.JSONField(default=list)
    rejected_rows = models.JSONField(default=list)

    class Meta(ClientRecord.Meta):
        indexes = [models.Index(fields=["tenant", "created_at", "id"], name="import_newest")]

    def __str__(self) -> str:
        return self.file_name
