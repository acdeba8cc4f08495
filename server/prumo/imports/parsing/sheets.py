"""Turns the bytes of a CSV or XLSX file into sheets of text rows."""

import csv
import datetime
import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from itertools import islice, zip_longest
from typing import Any

import chardet
from django.utils.translation import gettext as _
from openpyxl import load_workbook
from openpyxl.utils.datetime import WINDOWS_EPOCH

from prumo.core.errors import ApiError, RuleError
from prumo.imports.parsing.columns import match_header

FILE_MAX_BYTES = 5 * 1024 * 1024
UNCOMPRESSED_MAX_BYTES = 50 * 1024 * 1024
MAX_COLUMN_COUNT = 100
EXCEL_MAX_ROW_COUNT = 1_048_576
HEADER_SEARCH_ROW_COUNT = 30

ENCODINGS = ["utf-8", "utf-8-sig", "cp1252", "utf-16", "utf-16-le", "utf-16-be"]
DELIMITERS = ",;\t|"
LINE_BREAK = re.compile(r"[\r\n]")
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and encrypted .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
OLE_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
FORMULA_ELEMENT = re.compile(rb"<(?:\w+:)?f[ >/]")
UNCALCULATED_FORMULA = "#FORMULA"

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Sheet:
    """`rows` skips blank rows and can be consumed once. `name` is None for a CSV file."""

    name: str | None
    rows: Iterator[NumberedRow]
    epoch: datetime.date


class UnreadableFileError(RuleError):
    def __init__(self) -> None:
        message = _("The file is damaged or is not a spreadsheet. Save it again as XLSX or CSV.")
        super().__init__("unreadable_file", message, field="file")


def decode_text(data: bytes) -> str:
    detection = chardet.detect(data, max_bytes=len(data), include_encodings=ENCODINGS)
    try:
        return data.decode(detection["encoding"] or "")
    except (LookupError, UnicodeDecodeError) as error:
        raise UnreadableFileError from error


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[NumberedRow]:
    read_rows = partial(csv.reader, delimiter=delimiter, skipinitialspace=True)
    lines = io.StringIO(text, newline="")
    row_number = row_offset = 0
    try:
        for cells in read_rows(lines):
            # Text after a closing quote is harmless, but an unclosed quote swallows later rows.
            row_text, row_offset = text[row_offset : lines.tell()], lines.tell()
            if LINE_BREAK.search(row_text.rstrip("\r\n")):
                next(read_rows(io.StringIO(row_text, newline=""), strict=True))
            row_number += 1
            if any(cells):
                yield row_number, cells[:MAX_COLUMN_COUNT]
    except csv.Error as error:
        message = _(
            "Row %(number)s has a misplaced quotation mark. Fix it and send the file again."
        )
        raise RuleError(
            "unreadable_file", message % {"number": row_number + 1}, field="file"
        ) from error


def read_csv_sheet(data: bytes) -> Sheet:
    # Excel hides a leading "sep=;" line, and does not count it as a row.
    text = re.sub(r'\A"?sep=."?\r?\n', "", decode_text(data))
    first_lines = list(
        islice(filter(str.strip, io.StringIO(text, newline="")), HEADER_SEARCH_ROW_COUNT)
    )

    def count_known_columns(delimiter: str) -> int:
        headers = (match_header(line.split(delimiter)[:MAX_COLUMN_COUNT]) for line in first_lines)
        return max((len(header.indexes) for header in headers), default=0)

    return Sheet(
        None, iterate_csv_rows(text, max(DELIMITERS, key=count_known_columns)), WINDOWS_EPOCH.date()
    )


def format_clock(duration: datetime.timedelta) -> str:
    minutes, seconds = divmod(round(duration.total_seconds()), 60)
    return f"{minutes // 60:02}:{minutes % 60:02}:{seconds:02}"


def format_cell_value(value: object) -> str:
    """Spell a typed cell so that the text parsers read it in only one way."""
    match value:
        case None:
            return ""
        case datetime.datetime() if value.year < 1905:  # A time of 24:00 or later.
            return f"{value.hour + 24}:{value:%M:%S}"
        case datetime.timedelta():
            return format_clock(value)
        case float():
            return f"{value:.6f}".rstrip("0").rstrip(".")
        case _:
            return str(value)


@contextmanager
def refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    except Exception as error:  # zipfile and openpyxl have no common base class for bad input.
        raise UnreadableFileError from error


def iterate_cells(worksheet: Any) -> Iterator[tuple[Any, ...]]:
    worksheet.reset_dimensions()  # Some programs declare fewer rows than they write.
    return (
        cells[:MAX_COLUMN_COUNT] for cells in islice(worksheet.iter_rows(), EXCEL_MAX_ROW_COUNT)
    )


def format_cell(cell: Any, formula_cell: Any) -> str:
    if cell.value is not None:
        return format_cell_value(cell.value)
    # A formula whose saved result is "" has the type "str".
    is_uncalculated = formula_cell and formula_cell.data_type == "f" and cell.data_type != "str"
    return UNCALCULATED_FORMULA if is_uncalculated else ""


def iterate_worksheet_rows(worksheet: Any, formula_worksheet: Any) -> Iterator[NumberedRow]:
    with refuse_damaged_workbook():
        formula_rows = iterate_cells(formula_worksheet) if formula_worksheet else ()
        row_pairs = zip_longest(iterate_cells(worksheet), formula_rows, fillvalue=())
        for row_number, (cells, formula_cells) in enumerate(row_pairs, start=1):
            if not cells:
                continue
            texts = [format_cell(*pair) for pair in zip_longest(cells, formula_cells)]
            if any(texts):
                yield row_number, texts


def validate_archive(archive: zipfile.ZipFile) -> None:
    # zipfile never returns more than a member's declared size.
    if sum(member.file_size for member in archive.infolist()) > UNCOMPRESSED_MAX_BYTES:
        message = _("The workbook is over the limit of 50 MB uncompressed. Save the sheet as CSV.")
        raise ApiError(413, "payload_too_large", message)


def contains_formulas(archive: zipfile.ZipFile) -> bool:
    names = (name for name in archive.namelist() if "worksheets/" in name)
    return any(FORMULA_ELEMENT.search(archive.read(name)) for name in names)


def read_workbook_sheets(data: bytes) -> list[Sheet]:
    with refuse_damaged_workbook(), zipfile.ZipFile(io.BytesIO(data)) as archive:
        validate_archive(archive)
        workbook = load_workbook(io.BytesIO(data), read_only=True, data_only=True, keep_links=False)
        # Only a second reading tells a formula with no saved result from an empty cell.
        formula_worksheets = (
            load_workbook(io.BytesIO(data), read_only=True, keep_links=False).worksheets
            if contains_formulas(archive)
            else []
        )
        return [
            Sheet(sheet.title, iterate_worksheet_rows(sheet, formula_sheet), workbook.epoch.date())
            for sheet, formula_sheet in zip_longest(workbook.worksheets, formula_worksheets)
            if sheet.sheet_state == "visible"
        ]


def read_sheets(data: bytes) -> list[Sheet]:
    """The content decides the format, since phones report file names and types unreliably."""
    if len(data) > FILE_MAX_BYTES:
        message = _("The file is over the limit of 5 MB. Split it into smaller files.")
        raise ApiError(413, "payload_too_large", message)
    if not data:
        return []
    if data.startswith(OLE_SIGNATURE) and OLE_ENCRYPTED_STREAM_NAME in data:
        message = _("The workbook has a password. Save a copy without it and send the copy.")
        raise RuleError("protected_file", message, field="file")
    if data.startswith(OLE_SIGNATURE):
        message = _("The file is in the old .xls format. Save it as XLSX or CSV.")
        raise RuleError("unsupported_format", message, field="file")
    return read_workbook_sheets(data) if data.startswith(ZIP_SIGNATURE) else [read_csv_sheet(data)]
