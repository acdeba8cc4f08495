from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import ClientRecord, Membership


class TimeEntryImport(ClientRecord):
    entity = Entity.TIME_ENTRY_IMPORT

    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    file_name = models.CharField(max_length=255)

    def __str__(self) -> str:
        return self.file_name
