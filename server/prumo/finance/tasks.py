from celery import shared_task
from celery.schedules import crontab

from config import celery_app
from prumo.core.models import Tenant
from prumo.core.tenancy import tenant_transaction
from prumo.finance.services.invoices import notify_overdue_invoices


@shared_task
def send_overdue_notifications() -> None:
    for tenant in Tenant.objects.all():
        with tenant_transaction(tenant.id):
            notify_overdue_invoices(tenant=tenant)


# Hourly, because each tenant's day starts in its own time zone.
celery_app.conf.beat_schedule["send-overdue-notifications"] = {
    "task": "prumo.finance.tasks.send_overdue_notifications",
    "schedule": crontab(minute="5"),
}
