"""CSV files in the form that Excel opens for the active language."""

import codecs
import csv
import datetime
import io
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

from prumo.core.formatting import get_locale
from prumo.core.pagination import build_keyset_filter
from prumo.core.tenancy import tenant_transaction

CsvValue = str | int | Decimal | datetime.date | datetime.time | None
CsvRow = Sequence[CsvValue]

BATCH_SIZE = 2_000
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and text.startswith(FORMULA_PREFIXES, 1) else text


@dataclass(frozen=True)
class CsvFormat:
    delimiter: str
    decimal_separator: str
    date_template: str

    def format_value(self, value: CsvValue) -> str | int | None:
        if isinstance(value, str):
            return escape_formula(value)
        if isinstance(value, Decimal):
            return f"{value:f}".replace(".", self.decimal_separator)
        if isinstance(value, datetime.time):
            return value.isoformat("minutes")
        if isinstance(value, datetime.date):
            return self.date_template % {"y": value.year, "m": value.month, "d": value.day}
        return value

    def encode_rows(self, rows: Iterable[CsvRow]) -> bytes:
        buffer = io.StringIO()
        writer = csv.writer(buffer, delimiter=self.delimiter)
        writer.writerows(map(self.format_value, row) for row in rows)
        return buffer.getvalue().encode()


PORTUGUESE_FORMAT = CsvFormat(";", ",", "%(d)02d/%(m)02d/%(y)04d")
# ISO dates, since English regions disagree on the order of day and month.
ENGLISH_FORMAT = CsvFormat(",", ".", "%(y)04d-%(m)02d-%(d)02d")


def get_csv_format() -> CsvFormat:
    return PORTUGUESE_FORMAT if get_locale().startswith("pt") else ENGLISH_FORMAT


def iterate_in_batches(*, tenant_id: UUID, queryset: QuerySet[Any, Any]) -> Iterator[Any]:
    """Yield the rows of `queryset`, whose `order_by` columns are selected and end in a unique one.

    Each batch has its own transaction, so none stays open while a client is slow or disconnects.
    """
    ordering = [str(name) for name in queryset.query.order_by]
    remaining_rows = queryset
    while True:
        with tenant_transaction(tenant_id):
            batch = list(remaining_rows[:BATCH_SIZE])
        yield from batch
        if len(batch) < BATCH_SIZE:
            return
        last_values = [str(getattr(batch[-1], name.removeprefix("-"))) for name in ordering]
        remaining_rows = queryset.filter(build_keyset_filter(ordering, last_values))


def build_csv_response(
    *, file_name: str, header: Sequence[str], rows: Iterable[CsvRow]
) -> StreamingHttpResponse:
    """Stream `rows`, which are consumed after the request's transaction has ended."""
    csv_format = get_csv_format()
    row_iterator = iter(rows)

    def iterate_chunks() -> Iterator[bytes]:
        yield codecs.BOM_UTF8 + csv_format.encode_rows([header])
        while chunk := csv_format.encode_rows(islice(row_iterator, BATCH_SIZE)):
            yield chunk

    return StreamingHttpResponse(
        iterate_chunks(),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )
