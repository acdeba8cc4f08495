from collections.abc import Sequence
from operator import attrgetter

from django.db import connection

from prumo.core.encoding import encode_json
from prumo.core.models import TenantRecord


def insert_records(records: Sequence[TenantRecord]) -> None:
    """Insert new `records` of one model as a single JSON parameter.

    `bulk_create` prepares and quotes every value in Python, which dominates a large insert, and
    PostgreSQL refuses COPY into a table that has row-level security.
    """
    if not records:
        return
    options = records[0]._meta
    columns = [field.attname for field in options.concrete_fields]
    get_values = attrgetter(*columns)
    rows = [dict(zip(columns, get_values(record), strict=True)) for record in records]
    table = connection.ops.quote_name(options.db_table)
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, %s)",  # noqa: S608
            [encode_json(rows).decode()],
        )
    for record in records:
        record._state.adding = False
