from django.db.models import Q, QuerySet

from prumo.core.models import Membership
from prumo.locations.models import Location


def select_locations(actor: Membership) -> QuerySet[Location]:
    locations = Location.objects.filter(tenant_id=actor.tenant_id)
    if not actor.is_manager:
        locations = locations.filter(
            Q(id__in=locations.filter(shifts__member=actor))
            | Q(id__in=locations.filter(orders__assignments__member=actor))
        )
    return locations.order_by("name", "id")
