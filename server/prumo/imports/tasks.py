import datetime
import logging
from uuid import UUID

from celery import shared_task
from celery.exceptions import OperationalError as BrokerError
from django.db import OperationalError
from django.utils import timezone

from prumo.core.models import Tenant
from prumo.core.tenancy import run_for_each_tenant, tenant_transaction
from prumo.imports.models import UNFINISHED_STATUSES, TimeEntryImport
from prumo.imports.services import fail_import, finish_import, purge_rejected_rows, start_import

logger = logging.getLogger(__name__)

STALLED_AFTER = datetime.timedelta(seconds=30)


@shared_task
def run_import(tenant_id: UUID, import_id: UUID) -> None:
    """Idempotent: a finished import is left as it is, and an interrupted one starts over."""
    with tenant_transaction(tenant_id):
        start_import(import_id=import_id)
    try:
        with tenant_transaction(tenant_id):
            finish_import(import_id=import_id)
    except OperationalError:
        raise  # A lost connection or a deadlock: `resume_stalled_imports` runs the job again.
    except Exception:
        logger.exception("Import failed: import_id=%s", import_id)
        with tenant_transaction(tenant_id):
            fail_import(import_id=import_id)


def enqueue_import(entry_import: TimeEntryImport) -> None:
    """Without a broker the job runs in this process, which the row limit keeps short."""
    try:
        run_import.delay(entry_import.tenant_id, entry_import.id)
    except BrokerError:
        logger.warning("Broker unreachable, importing inline: import_id=%s", entry_import.id)
        run_import(entry_import.tenant_id, entry_import.id)


def enqueue_stalled_imports(tenant: Tenant) -> None:
    stalled_imports = TimeEntryImport.objects.filter(
        tenant=tenant, status__in=UNFINISHED_STATUSES, created_at__lt=timezone.now() - STALLED_AFTER
    )
    for import_id in stalled_imports.values_list("id", flat=True):
        run_import.delay(tenant.id, import_id)


@shared_task
def resume_stalled_imports() -> None:
    run_for_each_tenant(enqueue_stalled_imports)


@shared_task
def purge_expired_import_rows() -> None:
    run_for_each_tenant(lambda tenant: purge_rejected_rows(tenant_id=tenant.id))
