"""The application role and the row-level security policies that bind it."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any

from django.conf import settings
from django.core import checks
from django.db import connection, transaction

# Read before the request's tenant is known.
UNSCOPED_TABLES = ["core_membership", "accounts_invitation"]

TENANT_TABLES_SQL = """
    SELECT relname, relrowsecurity, row_security_active(pg_class.oid)
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND attname = 'tenant_id' AND relname <> ALL(%s)
"""

# Roles are cluster-wide and absent from pg_dump, so every migration run repeats this.
APPLICATION_ROLE_SQL = """
    DO $$ BEGIN
        CREATE ROLE {role} NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation OR insufficient_privilege THEN NULL;
    END $$;
    DO $$ BEGIN
        IF NOT pg_has_role('{role}', 'USAGE') THEN GRANT {role} TO CURRENT_USER; END IF;
    END $$;
    GRANT USAGE ON SCHEMA public TO {role};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO {role};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO {role};
"""

# The cast raises when no tenant is set, where a NULLIF would return no rows.
POLICY_SQL = """
    ALTER TABLE {table} ENABLE ROW LEVEL SECURITY;
    CREATE POLICY tenant_isolation ON {table}
        USING (tenant_id = current_setting('app.tenant_id')::uuid);
"""


@contextmanager
def connect_as_owner() -> Iterator[None]:
    """Reconnect as the login role, which owns the schema and bypasses row-level security."""
    application_options = connection.settings_dict["OPTIONS"]
    connection.close()
    connection.settings_dict["OPTIONS"] = {
        name: value for name, value in application_options.items() if name != "options"
    }
    try:
        yield
    finally:
        connection.close()
        connection.settings_dict["OPTIONS"] = application_options


def apply_row_security() -> None:
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(APPLICATION_ROLE_SQL.format(role=settings.DATABASE_ROLE))
        cursor.execute(TENANT_TABLES_SQL, [UNSCOPED_TABLES])
        for table, is_enabled, _ in cursor.fetchall():
            if not is_enabled:
                cursor.execute(POLICY_SQL.format(table=connection.ops.quote_name(table)))


def check_row_security(
    *, databases: Sequence[str] | None = None, **kwargs: Any
) -> list[checks.CheckMessage]:
    if not databases:
        return []
    with connection.cursor() as cursor:
        cursor.execute(TENANT_TABLES_SQL, [UNSCOPED_TABLES])
        return [
            checks.Error(f"Row-level security is not active on table {table}.", id="prumo.E001")
            for table, _, is_active in cursor.fetchall()
            if not is_active
        ]
