from celery import shared_task

from prumo.core.models import Tenant
from prumo.core.tenancy import tenant_transaction
from prumo.finance.services.invoices import notify_overdue_invoices


@shared_task
def send_overdue_notifications() -> None:
    for tenant in Tenant.objects.all():
        with tenant_transaction(tenant.id):
            notify_overdue_invoices(tenant=tenant)
