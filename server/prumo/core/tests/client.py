from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from prumo.core.authentication import create_session_token


def set_connection_tenant(tenant_id):
    """Scope the test's own queries to `tenant_id`, and return the previous setting."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT current_setting('app.tenant_id', true), set_config('app.tenant_id', %s, false)",
            [str(tenant_id)],
        )
        return cursor.fetchone()[0] or ""


@contextmanager
def clear_connection_tenant():
    """Run code with no tenant set, as a request or a task starts in production."""
    previous_tenant_id = set_connection_tenant("")
    try:
        yield
    finally:
        set_connection_tenant(previous_tenant_id)


class TenantApiClient(APIClient):
    def request(self, **kwargs):
        with clear_connection_tenant():
            return super().request(**kwargs)


def create_client(member=None, language="en"):
    """Return an API client signed in as `member`, or an anonymous one."""
    headers = {"Accept-Language": language}
    if member:
        headers["Authorization"] = f"Bearer {create_session_token(member=member)}"
    return TenantApiClient(headers=headers)


def count_queries(function):
    """Count the table reads and writes of `function`, without transaction and tenant set-up."""
    with CaptureQueriesContext(connection) as context:
        function()
    statements = [query["sql"] for query in context.captured_queries]
    return sum("set_config" not in sql and "SAVEPOINT" not in sql for sql in statements)


def run_concurrently(functions):
    """Call `functions` at once, each on its own connection. Requires `transactional_db`."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
