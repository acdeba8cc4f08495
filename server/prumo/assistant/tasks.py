from celery import shared_task

from prumo.assistant.services import purge_old_messages
from prumo.core.tenancy import run_for_each_tenant


@shared_task
def purge_assistant_history() -> None:
    run_for_each_tenant(lambda tenant: purge_old_messages(tenant_id=tenant.id))
