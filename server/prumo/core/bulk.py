import json
from collections.abc import Sequence

from django.core.serializers.json import DjangoJSONEncoder
from django.db import connection

from prumo.core.models import TenantRecord


def insert_records(records: Sequence[TenantRecord]) -> None:
    """Insert new `records` of one model as a single JSON parameter.

    `bulk_create` prepares and quotes every value in Python, which dominates a large insert, and
    PostgreSQL refuses COPY into a table that has row-level security.
    """
    if not records:
        return
    options = records[0]._meta
    rows = [
        {field.column: getattr(record, field.attname) for field in options.concrete_fields}
        # DjangoJSONEncoder would cut the microseconds, which order the rows.
        | {"created_at": record.created_at.isoformat()}
        for record in records
    ]
    table = connection.ops.quote_name(options.db_table)
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, %s)",  # noqa: S608
            [json.dumps(rows, cls=DjangoJSONEncoder)],
        )
    for record in records:
        record._state.adding = False
