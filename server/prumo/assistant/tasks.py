from celery import shared_task

from prumo.assistant.services import purge_old_messages
from prumo.core.models import Tenant
from prumo.core.tenancy import tenant_transaction


@shared_task
def purge_assistant_history() -> None:
    for tenant_id in Tenant.objects.values_list("id", flat=True):
        with tenant_transaction(tenant_id):
            purge_old_messages(tenant_id=tenant_id)
