from django.db import models
from django.utils import timezone

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import NAME_COLLATION, ClientRecord
from prumo.core.roles import MANAGERS, Audience


class Location(ClientRecord):
    entity = Entity.LOCATION

    name = models.CharField(max_length=NAME_MAX_LENGTH, db_collation=NAME_COLLATION)
    address = models.TextField()
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    archived = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.name

    def get_audience(self) -> Audience:
        shifts = self.shifts.filter(tenant_id=self.tenant_id, starts_at__gt=timezone.now())
        return Audience(MANAGERS, frozenset(shifts.values_list("member_id", flat=True)))
