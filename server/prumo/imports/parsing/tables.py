"""Finds the table in a file, and resolves what its rows share: columns, units and date order."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice
from typing import TypedDict

from django.utils.translation import gettext as _

from prumo.core.csv_export import unescape_formula
from prumo.core.errors import RuleError
from prumo.imports.parsing.cells import AUTOMATIC_NEXT_DAY
from prumo.imports.parsing.columns import Column, Header, get_column_labels, match_header
from prumo.imports.parsing.dates import DateOrder, detect_date_order, find_date, split_date_and_time
from prumo.imports.parsing.sheets import HEADER_SEARCH_ROW_COUNT, NumberedRow, Sheet, read_sheets
from prumo.imports.parsing.text import fold_label, fold_text

MAX_ROW_COUNT = 2_000
# Higher, because people fill a kind or a formula far below their last entry.
MAX_SKIPPED_ROW_COUNT = 20_000
DATE_COLUMNS = (Column.DATE, Column.END_DATE)
INVISIBLE_CHARACTERS = re.compile("[\x00\u200b-\u200f\u2060\ufeff]")
EMPTY_MARKERS = {"-", "--", "–", "—", "n/a", "na", "null", "none", "nan"}
NO_PROJECT_LABELS = {"noproject", "withoutproject", "semprojeto"}
TOTAL_LABEL = re.compile(r"(grand |sub-?)?(total|totais|totals|soma|sum)\b", re.IGNORECASE)
BARE_NUMBER = re.compile(r"\d+(?:[.,]\d+)?")


class SourceRow(TypedDict):
    """A row that can be stored as JSON and parsed without its file. `cells` is keyed by Column."""

    row_number: int
    cells: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    sheet_names: list[str]
    date_order: DateOrder | None
    is_date_order_certain: bool
    rows: list[SourceRow]
    skipped_row_numbers: list[int]


@dataclass(frozen=True)
class Candidate:
    sheet: Sheet
    header: Header
    rows: Iterator[NumberedRow]


def build_empty_file_error() -> RuleError:
    message = _("The file has no entries. Fill in one row per entry under the header.")
    return RuleError("empty_file", message, field="file")


def find_header(sheet: Sheet) -> Header | None:
    """Consume `sheet.rows` up to a complete header. Without one, return the closest match."""
    headers = []
    for _row_number, titles in islice(sheet.rows, HEADER_SEARCH_ROW_COUNT):
        headers.append(match_header(titles))
        if not headers[-1].missing_columns:
            break
    return min(headers, key=lambda header: len(header.missing_columns), default=None)


def find_candidates(sheets: list[Sheet]) -> list[Candidate]:
    """Return the sheets that have every required column and a row under the header."""
    candidates, headers = [], []
    for sheet in sheets:
        if not (header := find_header(sheet)):
            continue
        headers.append(header)
        if not header.missing_columns and (first_row := next(sheet.rows, None)):
            candidates.append(Candidate(sheet, header, chain([first_row], sheet.rows)))
    if candidates:
        return candidates

    missing_columns = min((header.missing_columns for header in headers), key=len, default=[])
    if not missing_columns:
        raise build_empty_file_error()
    names = ", ".join(get_column_labels()[column] for column in missing_columns)
    message = _("Missing columns: %(names)s. Add them to the header, or start from the template.")
    raise RuleError("missing_columns", message % {"names": names}, field="file")


def choose_candidate(candidates: list[Candidate], sheet_name: str | None) -> Candidate:
    matches = [item for item in candidates if sheet_name in (None, item.sheet.name)]
    if not matches:
        raise RuleError("unknown_sheet", _("No sheet with entries has this name."), field="sheet")
    if repeated_titles := matches[0].header.repeated_titles:
        message = _("The column “%(name)s” appears twice. Remove or rename one of them.")
        raise RuleError("repeated_column", message % {"name": repeated_titles[0]}, field="file")
    return matches[0]


def clean_cell(column: Column, text: str) -> str:
    cleaned_text = unescape_formula(INVISIBLE_CHARACTERS.sub("", text).strip()).strip()
    if column == Column.NOTES:
        return cleaned_text.replace("\r\n", "\n")
    return "" if cleaned_text.lower() in EMPTY_MARKERS else cleaned_text


def is_entry_row(cells: dict[str, str], texts: list[str]) -> bool:
    """False for totals, footers, repeated headers, and dates on which nobody worked.

    `texts` is the whole row, since the label of a total is often in an ignored column.
    """
    if "@" in cells[Column.EMAIL]:
        return True
    has_time = any(char.isdigit() for char in cells[Column.START] + cells[Column.END])
    return has_time and not any(TOTAL_LABEL.match(text.strip()) for text in texts)


def collect_rows(candidate: Candidate) -> tuple[list[SourceRow], list[int]]:
    """Return the entry rows, and the numbers of the other rows that have content."""
    header = candidate.header
    is_csv = candidate.sheet.name is None
    rows: list[SourceRow] = []
    skipped_row_numbers: list[int] = []
    for row_number, texts in candidate.rows:
        cells: dict[str, str] = {
            column: clean_cell(column, texts[index]) if index < len(texts) else ""
            for column, index in header.indexes.items()
        }
        if is_entry_row(cells, texts):
            has_extra_cells = is_csv and any(map(str.strip, texts[len(header.titles) :]))
            rows.append(
                SourceRow(row_number=row_number, cells=cells, has_extra_cells=has_extra_cells)
            )
        elif any(cells.values()):
            skipped_row_numbers.append(row_number)
        if len(rows) > MAX_ROW_COUNT or len(skipped_row_numbers) > MAX_SKIPPED_ROW_COUNT:
            message = _("The file is over the limit of 2,000 rows. Split it into smaller files.")
            raise RuleError("too_many_rows", message, field="file")
    if not rows:
        raise build_empty_file_error()
    return rows, skipped_row_numbers


def get_break_unit(header: Header) -> str:
    if Column.BREAK_MIN not in header.indexes:
        return ""
    title = fold_text(header.titles[header.indexes[Column.BREAK_MIN]])
    if "min" in title:
        return " min"
    return " h" if re.search(r"\b(h|hrs?|horas?|hours?)\b", title) else ""


def add_break_unit(cells: dict[str, str], unit: str) -> None:
    text = cells.get(Column.BREAK_MIN, "")
    is_fraction_of_minute = unit == " min" and not text.isdigit()
    if BARE_NUMBER.fullmatch(text) and not is_fraction_of_minute:
        cells[Column.BREAK_MIN] = text + unit


def add_end_date(cells: dict[str, str]) -> None:
    """An end such as "05/03/2026 01:00" carries its own date."""
    if not cells.get(Column.END_DATE) and (parts := split_date_and_time(cells[Column.END])):
        cells[Column.END_DATE] = parts[0]


def adapt_tracker_cells(cells: dict[str, str]) -> None:
    if fold_label(cells[Column.CONTRACT]) in NO_PROJECT_LABELS:
        cells[Column.CONTRACT] = ""
    if cells.get(Column.NOTES) == "-":  # Toggl's empty description.
        cells[Column.NOTES] = ""
    if Column.END_DATE not in cells:  # Kimai writes an overnight entry as 22:00 to 02:00.
        cells.setdefault(Column.ENDS_NEXT_DAY, AUTOMATIC_NEXT_DAY)


def read_table(
    data: bytes, *, sheet_name: str | None = None, date_order: DateOrder | None = None
) -> Table:
    """Read `sheet_name`, or the first sheet that fits. Raises ApiError for an unusable file."""
    candidates = find_candidates(read_sheets(data))
    candidate = choose_candidate(candidates, sheet_name)
    rows, skipped_row_numbers = collect_rows(candidate)

    break_unit = get_break_unit(candidate.header)
    for row in rows:
        add_break_unit(row["cells"], break_unit)
        add_end_date(row["cells"])
        if candidate.header.is_tracker_export:
            adapt_tracker_cells(row["cells"])

    date_texts = {row["cells"].get(column, "") for row in rows for column in DATE_COLUMNS}
    detected_order, is_certain = detect_date_order(date_texts)
    order = detected_order and (date_order or detected_order)
    dates = {text: find_date(text, order, candidate.sheet.epoch) for text in date_texts}
    for row in rows:
        for column in DATE_COLUMNS:
            if date := dates[row["cells"].get(column, "")]:
                row["cells"][column] = date.isoformat()

    return Table(
        sheet_name=candidate.sheet.name,
        sheet_names=[item.sheet.name for item in candidates if item.sheet.name],
        date_order=order,
        is_date_order_certain=is_certain,
        rows=rows,
        skipped_row_numbers=skipped_row_numbers,
    )
