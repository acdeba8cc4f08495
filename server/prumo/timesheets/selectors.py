from django.db.models import QuerySet

from prumo.core.models import Membership
from prumo.timesheets.models import TimeEntry


def select_time_entries(actor: Membership) -> QuerySet[TimeEntry]:
    entries = TimeEntry.objects.filter(tenant_id=actor.tenant_id).order_by("-date", "-start", "-id")
    return entries if actor.is_manager else entries.filter(member=actor)
