from celery import shared_task

from prumo.core.tenancy import run_for_each_tenant
from prumo.finance.services.invoices import notify_overdue_invoices


@shared_task
def send_overdue_notifications() -> None:
    run_for_each_tenant(lambda tenant: notify_overdue_invoices(tenant=tenant))
