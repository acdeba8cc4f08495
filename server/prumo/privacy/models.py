import datetime

from django.db import models
from django.utils import timezone

from prumo.core.entities import Entity
from prumo.core.models import Membership, Record, TenantRecord
from prumo.core.roles import ADMIN_ONLY, Audience

WITHDRAWAL_PERIOD = datetime.timedelta(days=7)
COMPLETION_PERIOD = datetime.timedelta(days=15)


class DeletionStatus(models.TextChoices):
    OPEN = "open"
    WITHDRAWN = "withdrawn"
    COMPLETED = "completed"


class DeletionRequest(TenantRecord):
    """One tenant's record of an account's request. `User.deletion_requested_at` drives the job."""

    entity = Entity.DELETION_REQUEST
    audit_excluded_fields = ("requested_at", "completed_at", "closes_company")

    member = models.ForeignKey(Membership, models.PROTECT, related_name="deletion_requests")
    status = models.CharField(max_length=10, choices=DeletionStatus, default=DeletionStatus.OPEN)
    requested_at = models.DateTimeField()
    closes_company = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tenant", "member"],
                condition=models.Q(status=DeletionStatus.OPEN),
                name="deletion_request_open",
            )
        ]

    def __str__(self) -> str:
        return self.member.name

    def get_audience(self) -> Audience:
        return Audience(ADMIN_ONLY, frozenset({self.member_id}))

    @property
    def withdrawable_until(self) -> datetime.datetime:
        return self.requested_at + WITHDRAWAL_PERIOD

    @property
    def due_on(self) -> datetime.date:
        return (self.requested_at + COMPLETION_PERIOD).astimezone(self.tenant.zone_info).date()


class DeletionMailKind(models.TextChoices):
    REQUESTED = "requested"
    COMPLETED = "completed"


class DeletionMail(Record):
    """An unsent mail. It holds its own `email`, because it outlives the account."""

    kind = models.CharField(max_length=10, choices=DeletionMailKind)
    email = models.EmailField(unique=True)
    language = models.CharField(max_length=5)
    next_send_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.kind
