from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

from prumo.core.models import Tenant


def set_transaction_tenant(tenant_id: UUID | str) -> str:
    """Scope row-level security to `tenant_id` until commit. Return the previous setting."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT current_setting('app.tenant_id', true), set_config('app.tenant_id', %s, true)",
            [str(tenant_id)],
        )
        previous_tenant_id: str | None = cursor.fetchone()[0]
    return previous_tenant_id or ""


@contextmanager
def tenant_transaction(tenant_id: UUID) -> Iterator[None]:
    """Open a transaction that sees only the rows of `tenant_id`, for code outside a tenant view."""
    is_nested = connection.in_atomic_block
    with transaction.atomic():
        previous_tenant_id = set_transaction_tenant(tenant_id)
        yield
        if is_nested:
            set_transaction_tenant(previous_tenant_id)


def run_for_each_tenant(function: Callable[[Tenant], None]) -> None:
    """Call `function` in one transaction per tenant. A failure does not stop the later tenants."""
    errors = []
    for tenant in Tenant.objects.all():
        try:
            with tenant_transaction(tenant.id):
                function(tenant)
        except Exception as error:
            error.add_note(f"tenant_id={tenant.id}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"The job failed for {len(errors)} tenants", errors)
