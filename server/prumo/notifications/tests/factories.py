from prumo.contracts.notification_templates import BUDGET_REACHED
from prumo.core.tests.factories import TenantRecordFactory
from prumo.notifications.models import Notification


class NotificationFactory(TenantRecordFactory):
    class Meta:
        model = Notification

    kind = BUDGET_REACHED.kind
    template = BUDGET_REACHED.name
    ref_type = BUDGET_REACHED.ref_type
    params = {"percent": 80, "customer": "Manutenção Aurora"}


def create_notification(member, **values):
    return NotificationFactory(tenant=member.tenant, member=member, **values)
