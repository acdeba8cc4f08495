from django.db import models
from rest_framework import serializers

from prumo.core.fields import ClockTimeField, EnumField, NameField, TotalField
from prumo.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
)
from prumo.imports.evaluation import ImportRowStatus
from prumo.imports.models import ImportStatus, TimeEntryImport
from prumo.imports.parsing.dates import DateOrder
from prumo.imports.selectors import can_undo_import
from prumo.timesheets.models import EntryKind


class TemplateFormat(models.TextChoices):
    CSV = "csv"
    XLSX = "xlsx"


class TemplateQuerySerializer(InputSerializer):
    format = EnumField(TemplateFormat, default=TemplateFormat.XLSX)


class ImportUploadSerializer(CreateSerializer):
    file = serializers.FileField(allow_empty_file=True)
    dry_run = serializers.BooleanField(default=False)
    sheet = NameField(required=False, trim_whitespace=False)
    date_order = EnumField(DateOrder, required=False)


class ImportRowErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    field = serializers.CharField(allow_null=True)
    message = serializers.CharField()


class ImportEntrySerializer(OutputSerializer):
    """A field is null when its cell could not be read. Only valid rows are priced."""

    email = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)
    member_name = serializers.CharField(allow_null=True)
    contract_id = serializers.UUIDField(allow_null=True)
    contract_name = serializers.CharField(allow_null=True)
    date = serializers.DateField(allow_null=True)
    start = ClockTimeField(allow_null=True)
    end = ClockTimeField(allow_null=True)
    ends_next_day = serializers.BooleanField()
    break_min = serializers.IntegerField()
    notes = serializers.CharField()
    minutes = serializers.IntegerField(allow_null=True)
    hours = TotalField(allow_null=True)
    kind = EnumField(EntryKind, allow_null=True)
    quantity = TotalField(allow_null=True)
    rate = TotalField(allow_null=True)
    value = TotalField(allow_null=True)


class ImportRowSerializer(OutputSerializer):
    row_number = serializers.IntegerField()
    status = EnumField(ImportRowStatus)
    errors = ImportRowErrorSerializer(many=True)  # type: ignore[assignment]
    entry = ImportEntrySerializer()


class ImportPreviewSerializer(OutputSerializer):
    valid_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    valid_minutes = serializers.IntegerField()
    valid_value = TotalField()
    sheet = serializers.CharField(allow_null=True)
    sheets = serializers.ListField(child=serializers.CharField())
    date_order = EnumField(DateOrder, allow_null=True)
    is_date_order_certain = serializers.BooleanField()
    skipped_row_numbers = serializers.ListField(child=serializers.IntegerField())
    rows = ImportRowSerializer(many=True)


class TimeEntryImportSerializer(ModelOutputSerializer[TimeEntryImport]):
    status = EnumField(ImportStatus)
    created_by_name = serializers.CharField(source="created_by.name")

    class Meta:
        model = TimeEntryImport
        fields = [
            "id",
            "file_name",
            "status",
            "created_at",
            "created_by_name",
            "row_count",
            "imported_count",
            "error_count",
            "duplicate_count",
            "imported_minutes",
            "imported_value",
            "date_from",
            "date_to",
            "undone_at",
        ]


class RejectedRowSerializer(OutputSerializer):
    row_number = serializers.IntegerField()
    email = serializers.CharField(source="cells.email")
    messages = serializers.ListField(child=serializers.CharField())


class TimeEntryImportDetailSerializer(TimeEntryImportSerializer):
    can_undo = serializers.SerializerMethodField()
    rejected_rows = RejectedRowSerializer(many=True)

    class Meta(TimeEntryImportSerializer.Meta):
        fields = [*TimeEntryImportSerializer.Meta.fields, "can_undo", "rejected_rows"]

    def get_can_undo(self, entry_import: TimeEntryImport) -> bool:
        return can_undo_import(entry_import)
