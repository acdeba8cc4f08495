from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import ClientRecord, Membership
from prumo.core.roles import MANAGERS, Audience
from prumo.locations.models import Location
from prumo.orders.models import ServiceOrder

SHIFT_RANGE = models.Func(
    "starts_at", "ends_at", function="tstzrange", output_field=DateTimeRangeField()
)


class Shift(ClientRecord):
    entity = Entity.SHIFT

    member = models.ForeignKey(Membership, models.PROTECT, related_name="shifts", db_index=False)
    location = models.ForeignKey(Location, models.PROTECT, related_name="shifts")
    order = models.ForeignKey(ServiceOrder, models.PROTECT, null=True, related_name="shifts")
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            ExclusionConstraint(
                name="shift_conflict",
                expressions=[
                    ("member", RangeOperators.EQUAL),
                    (SHIFT_RANGE, RangeOperators.OVERLAPS),
                ],
            ),
        ]
        indexes = [
            models.Index(fields=["tenant", "starts_at", "id"], name="shift_start"),
            models.Index(fields=["tenant", "member", "starts_at"], name="shift_member_start"),
        ]

    def __str__(self) -> str:
        return self.location.name

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset({self.member_id}))
