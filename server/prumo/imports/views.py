from urllib.parse import unquote

from django.db import transaction
from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ADMIN_ONLY
from prumo.core.viewsets import TenantViewSet
from prumo.imports.files import (
    XLSX_CONTENT_TYPE,
    build_csv_template_response,
    build_rejected_rows_response,
    build_xlsx_template_response,
)
from prumo.imports.models import TimeEntryImport
from prumo.imports.parsing.sheets import FILE_MAX_BYTES
from prumo.imports.previews import build_preview
from prumo.imports.selectors import select_imports
from prumo.imports.serializers import (
    ImportPreviewSerializer,
    ImportUploadSerializer,
    TemplateFormat,
    TemplateQuerySerializer,
    TimeEntryImportDetailSerializer,
    TimeEntryImportSerializer,
)
from prumo.imports.services import Upload, preview_import, queue_import, undo_import
from prumo.imports.tasks import enqueue_import


class ImportUploadViewSet(TenantViewSet[TimeEntryImport]):
    queryset = TimeEntryImport.objects.none()
    selector = staticmethod(select_imports)
    serializer_class = TimeEntryImportSerializer
    parser_classes = (MultiPartParser,)
    allowed_roles = {"create": ADMIN_ONLY}

    @extend_schema(
        request=ImportUploadSerializer,
        responses={200: ImportPreviewSerializer, 202: TimeEntryImportSerializer},
    )
    def create(self, request: Request) -> Response:
        """With `dry_run`, answers 200 with a preview. Otherwise queues the import: 202."""
        values = self.validate_body(ImportUploadSerializer)
        upload = Upload(
            # React Native percent-encodes the file name.
            file_name=unquote(values["file"].name).replace("\x00", ""),
            data=values["file"].read(FILE_MAX_BYTES + 1),
            sheet_name=values.get("sheet"),
            date_order=values.get("date_order"),
        )
        if values["dry_run"]:
            table = upload.read_table()
            preview = build_preview(table, preview_import(actor=self.actor, table=table))
            return Response(ImportPreviewSerializer(preview).data)
        record = queue_import(actor=self.actor, upload=upload, client_id=values.get("client_id"))
        transaction.on_commit(lambda: enqueue_import(record), robust=True)
        return self.build_response(record, status.HTTP_202_ACCEPTED)


class TimeEntryImportViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[TimeEntryImport]
):
    queryset = TimeEntryImport.objects.none()
    selector = staticmethod(select_imports)
    allowed_roles = dict.fromkeys(
        ["list", "retrieve", "undo", "download_rejected_rows", "download_template"], ADMIN_ONLY
    )

    def get_serializer_class(self) -> type[TimeEntryImportSerializer]:
        is_list = self.action == "list"
        return TimeEntryImportSerializer if is_list else TimeEntryImportDetailSerializer

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def undo(self, request: Request, id: str) -> Response:
        return self.build_response(undo_import(actor=self.actor, entry_import=self.get_object()))

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="rejected-rows")
    def download_rejected_rows(self, request: Request, id: str) -> HttpResponseBase:
        return build_rejected_rows_response(self.get_object())

    @extend_schema(
        parameters=[TemplateQuerySerializer],
        responses={
            (200, "text/csv"): OpenApiTypes.BINARY,
            (200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY,
        },
    )
    @action(detail=False, url_path="template")
    def download_template(self, request: Request) -> HttpResponseBase:
        if self.validate_query(TemplateQuerySerializer)["format"] == TemplateFormat.CSV:
            return build_csv_template_response()
        return build_xlsx_template_response()
