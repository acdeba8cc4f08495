"""Parses the cells of one row. Rules that need the database are in `prumo.imports.evaluation`."""

import datetime
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal
from typing import TypeVar

from django.utils.text import Truncator
from django.utils.translation import gettext as _

from prumo.imports.parsing import cells
from prumo.imports.parsing.cells import AUTOMATIC_NEXT_DAY, MINUTES_PER_DAY, CellError
from prumo.imports.parsing.columns import Column, get_column_labels
from prumo.imports.parsing.sheets import UNCALCULATED_FORMULA
from prumo.imports.parsing.tables import SourceRow
from prumo.timesheets.models import EntryKind

ValueT = TypeVar("ValueT")

QUOTED_TEXT_MAX_LENGTH = 40


@dataclass(frozen=True)
class RowError:
    code: str
    field: str | None
    message: str


@dataclass
class ParsedRow:
    """A value is None when its cell is empty or has an error."""

    source: SourceRow
    email: str | None = None
    date: datetime.date | None = None
    start: datetime.time | None = None
    end: datetime.time | None = None
    ends_next_day: bool = False
    break_min: int = 0
    kind: EntryKind | None = None
    contract_name: str | None = None
    quantity: Decimal | None = None
    notes: str = ""
    errors: list[RowError] = field(default_factory=list)

    def get_text(self, column: Column) -> str:
        return self.source["cells"].get(column, "")

    def add_cell_error(self, column: Column, code: str, predicate: str) -> None:
        """Add "<column>: “<text>” <predicate>"."""
        text = Truncator(self.get_text(column)[:100]).chars(QUOTED_TEXT_MAX_LENGTH)
        message = f"{get_column_labels()[column]}: “{text}” {predicate}"
        self.errors.append(RowError(code, column, message))

    def read_optional(self, column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        text = self.get_text(column)
        try:
            if text == UNCALCULATED_FORMULA:
                raise CellError(_("has no saved result. Open the workbook and save it again."))
            return parse(text) if text else None
        except CellError as error:
            self.add_cell_error(column, f"invalid_{column}", str(error))
            return None

    def read_required(self, column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        if not self.get_text(column):
            message = _("Fill in the column %(name)s.") % {"name": get_column_labels()[column]}
            self.errors.append(RowError("required", column, message))
        return self.read_optional(column, parse)


def convert_minutes_to_time(minutes: int | None) -> datetime.time | None:
    return None if minutes is None else datetime.time(*divmod(minutes % MINUTES_PER_DAY, 60))


def read_ends_next_day(row: ParsedRow, start_minutes: int, end_minutes: int) -> bool:
    end_date = row.read_optional(Column.END_DATE, cells.parse_date)
    day_count = (end_date - row.date).days if end_date and row.date else 0
    if day_count not in (0, 1):
        predicate = _("is neither the entry's date nor the next day.")
        row.add_cell_error(Column.END_DATE, "invalid_end_date", predicate)
    if day_count == 1 or end_minutes >= MINUTES_PER_DAY:
        return True
    if row.get_text(Column.ENDS_NEXT_DAY) == AUTOMATIC_NEXT_DAY:
        return end_minutes < start_minutes
    return bool(row.read_optional(Column.ENDS_NEXT_DAY, cells.parse_boolean))


def read_interval(row: ParsedRow) -> None:
    start_minutes = row.read_required(Column.START, cells.parse_start_time)
    end_minutes = row.read_required(Column.END, cells.parse_time)
    row.start = convert_minutes_to_time(start_minutes)
    row.end = convert_minutes_to_time(end_minutes)
    if start_minutes is not None and end_minutes is not None:
        row.ends_next_day = read_ends_next_day(row, start_minutes, end_minutes)


def parse_row(source: SourceRow) -> ParsedRow:
    row = ParsedRow(source)
    if source["has_extra_cells"]:
        message = _("The row has more cells than the header. Put values with commas in quotes.")
        row.errors.append(RowError("extra_cells", None, message))
    row.email = row.read_required(Column.EMAIL, cells.parse_email)
    row.date = row.read_required(Column.DATE, cells.parse_date)
    read_interval(row)
    row.break_min = row.read_optional(Column.BREAK_MIN, cells.parse_break) or 0
    row.kind = row.read_optional(Column.KIND, cells.parse_kind)
    row.contract_name = row.read_optional(Column.CONTRACT, str)
    row.quantity = row.read_optional(Column.QUANTITY, cells.parse_quantity)
    row.notes = row.read_optional(Column.NOTES, cells.parse_notes) or ""
    return row
