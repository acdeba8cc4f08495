from django.db.models import QuerySet

from prumo.core.models import Membership
from prumo.scheduling.models import Shift


def select_shifts(actor: Membership) -> QuerySet[Shift]:
    shifts = Shift.objects.filter(tenant_id=actor.tenant_id).order_by("starts_at", "id")
    return shifts if actor.is_manager else shifts.filter(member=actor)
