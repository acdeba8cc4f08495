"""The files that the import hands out: its template and an import's rejected rows."""

import io

from django.http import HttpResponse, HttpResponseBase
from django.utils.http import content_disposition_header
from django.utils.translation import gettext as _
from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from prumo.core.csv_export import build_csv_response
from prumo.core.errors import RuleError
from prumo.imports.models import TimeEntryImport
from prumo.imports.parsing.columns import (
    TEMPLATE_COLUMNS,
    Column,
    get_column_labels,
    get_kind_labels,
)
from prumo.imports.parsing.tables import MAX_ROW_COUNT

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
NUMBER_FORMATS = {
    Column.DATE: "dd/mm/yyyy",
    Column.START: "hh:mm",
    Column.END: "hh:mm",
    Column.CONTRACT: "@",
    Column.NOTES: "@",
}
WIDE_COLUMNS = (Column.EMAIL, Column.CONTRACT, Column.NOTES, Column.ENDS_NEXT_DAY)


def get_column_hints() -> dict[Column, str]:
    return {
        Column.EMAIL: _("The email of a person on the team."),
        Column.DATE: _("The day on which the work started, such as 31/12/2026."),
        Column.START: _("A time, such as 08:00."),
        Column.END: _("A time, such as 17:30."),
        Column.BREAK_MIN: _("Minutes of break. Empty means no break."),
        Column.KIND: _("Hourly, Daily or Piecework. Empty lets Prumo choose."),
        Column.CONTRACT: _("The contract's code or customer. Empty means no contract."),
        Column.QUANTITY: _("The number of pieces, for piecework only."),
        Column.NOTES: _("Optional text."),
        Column.ENDS_NEXT_DAY: _("Yes, when the work passes midnight."),
    }


def get_template_header() -> list[str]:
    return [get_column_labels()[column] for column in TEMPLATE_COLUMNS]


def build_template_workbook() -> Workbook:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = _("Time entries")
    sheet.append(get_template_header())
    sheet.freeze_panes = "A2"
    for number, column in enumerate(TEMPLATE_COLUMNS, start=1):
        sheet.cell(1, number).font = Font(bold=True)
        dimensions = sheet.column_dimensions[get_column_letter(number)]
        dimensions.width = 30 if column in WIDE_COLUMNS else 16
        dimensions.number_format = NUMBER_FORMATS.get(column, "General")

    kind_letter = get_column_letter(TEMPLATE_COLUMNS.index(Column.KIND) + 1)
    kind_choices = DataValidation(type="list", formula1=f'"{",".join(get_kind_labels().values())}"')
    kind_choices.add(f"{kind_letter}2:{kind_letter}{MAX_ROW_COUNT + 1}")
    sheet.add_data_validation(kind_choices)

    instructions = workbook.create_sheet(_("Instructions"))
    instructions.column_dimensions["A"].width = 30
    for column in TEMPLATE_COLUMNS:
        instructions.append([get_column_labels()[column], get_column_hints()[column]])
    return workbook


def build_xlsx_template_response() -> HttpResponseBase:
    buffer = io.BytesIO()
    build_template_workbook().save(buffer)
    disposition = content_disposition_header(True, "prumo-template.xlsx")
    return HttpResponse(
        buffer.getvalue(), XLSX_CONTENT_TYPE, headers={"Content-Disposition": disposition}
    )


def build_csv_template_response() -> HttpResponseBase:
    return build_csv_response(file_name="prumo-template.csv", header=get_template_header(), rows=[])


def build_rejected_rows_response(entry_import: TimeEntryImport) -> HttpResponseBase:
    """The file has the template's columns, so it can be corrected and uploaded."""
    rejected_rows = entry_import.rejected_rows
    if not rejected_rows:
        message = _("This import has no rejected rows. They are kept for 7 days.")
        raise RuleError("no_rejected_rows", message)
    columns = list(TEMPLATE_COLUMNS)
    if any(row["cells"].get(Column.END_DATE) for row in rejected_rows):
        columns.append(Column.END_DATE)
    header = [*(get_column_labels()[column] for column in columns), _("Row"), _("Errors")]
    rows = (
        [
            *(row["cells"].get(column, "") for column in columns),
            row["row_number"],
            " ".join(row["messages"]),
        ]
        for row in rejected_rows
    )
    return build_csv_response(file_name="rejected-rows.csv", header=header, rows=rows)
