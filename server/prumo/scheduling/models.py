import datetime

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import ClientRecord, Membership
from prumo.core.roles import MANAGERS, Audience
from prumo.locations.models import Location
from prumo.orders.models import ServiceOrder
from prumo.scheduling.intervals import Interval

# Bounds every overlap query from below, so that it reads an index range and not the history.
MAX_SHIFT_HOURS = 24
MAX_SHIFT_DURATION = datetime.timedelta(hours=MAX_SHIFT_HOURS)

SHIFT_RANGE = models.Func(
    "starts_at", "ends_at", function="tstzrange", output_field=DateTimeRangeField()
)


class ShiftScope(models.TextChoices):
    SINGLE = "single"
    FOLLOWING = "following"


class ShiftGrouping(models.TextChoices):
    MEMBER = "member"
    LOCATION = "location"


class Shift(ClientRecord):
    """The occurrences of a repeated shift are separate rows with one `series_id`."""

    entity = Entity.SHIFT
    audit_excluded_fields = ("series_id",)

    member = models.ForeignKey(Membership, models.PROTECT, related_name="shifts", db_index=False)
    location = models.ForeignKey(Location, models.PROTECT, related_name="shifts", db_index=False)
    order = models.ForeignKey(ServiceOrder, models.PROTECT, null=True, related_name="shifts")
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    series_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            *ClientRecord.Meta.constraints,
            ExclusionConstraint(
                name="shift_conflict",
                expressions=[
                    ("member", RangeOperators.EQUAL),
                    (SHIFT_RANGE, RangeOperators.OVERLAPS),
                ],
                # Checked per statement, so that one UPDATE can move a series over its own slots.
                deferrable=models.Deferrable.IMMEDIATE,
            ),
            models.CheckConstraint(
                name="shift_duration",
                condition=models.Q(
                    ends_at__gt=models.F("starts_at"),
                    ends_at__lte=models.F("starts_at") + MAX_SHIFT_DURATION,
                ),
            ),
        ]
        indexes = [
            models.Index(fields=["tenant", "starts_at", "id"], name="shift_start"),
            models.Index(fields=["tenant", "member", "starts_at"], name="shift_member_start"),
            models.Index(fields=["tenant", "location", "starts_at"], name="shift_location_start"),
            models.Index(
                fields=["tenant", "series_id", "starts_at"],
                condition=models.Q(series_id__isnull=False),
                name="shift_series",
            ),
        ]

    def __str__(self) -> str:
        return self.location.name

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset({self.member_id}))

    @property
    def interval(self) -> Interval:
        return Interval(self.starts_at, self.ends_at)
