"""Stops the servers' transactions at a chosen point, and terminates their connections."""

from contextlib import contextmanager

import psycopg

from prumo.audit.models import AuditLog
from system_tests.servers import APPLICATION_NAME, build_test_database_url, wait_until

EXIT_TIMEOUT_MS = 60_000
SERVER_CONNECTIONS_SQL = f"""
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'
"""


def count_rows(statement):
    with psycopg.connect(build_test_database_url()) as connection:
        return connection.execute(statement).rowcount


def terminate_server_connections():
    count_rows(f"SELECT pg_terminate_backend(pid, {EXIT_TIMEOUT_MS}) {SERVER_CONNECTIONS_SQL}")


def wait_until_blocked(connection_count=1):
    statement = f"SELECT {SERVER_CONNECTIONS_SQL} AND wait_event = 'relation'"
    wait_until(lambda: count_rows(statement) >= connection_count)


@contextmanager
def block_audit_writes():
    """Hold every transaction after its change and before its audit row."""
    with psycopg.connect(build_test_database_url()) as connection:
        connection.execute(f"LOCK TABLE {AuditLog._meta.db_table} IN SHARE MODE")
        yield
