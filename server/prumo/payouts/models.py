from decimal import Decimal

from django.db import models

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, Membership, TenantRecord
from prumo.core.pix import KEY_MAX_LENGTH
from prumo.core.roles import ADMIN_ONLY, Audience


class PayoutStatus(models.TextChoices):
    UNPAID = "unpaid"
    PAID = "paid"
    CANCELLED = "cancelled"


class Payout(ClientRecord):
    """A statement of one member's approved work. `amount` is `work_amount` plus the adjustments.

    `paid_on` is the date of the payment, and `payment_recorded_at` the instant it was marked.
    """

    entity = Entity.PAYOUT
    audit_excluded_fields = ("payment_recorded_at",)

    member = models.ForeignKey(Membership, models.PROTECT, related_name="payouts")
    date_from = models.DateField()
    date_to = models.DateField()
    entry_count = models.PositiveIntegerField(default=0)
    minutes = models.PositiveIntegerField(default=0)
    work_amount = models.DecimalField(max_digits=14, decimal_places=2, default=Decimal(0))
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    status = models.CharField(max_length=10, choices=PayoutStatus, default=PayoutStatus.UNPAID)
    paid_on = models.DateField(null=True)
    payment_recorded_at = models.DateTimeField(null=True)

    class Meta(ClientRecord.Meta):
        constraints = [
            *ClientRecord.Meta.constraints,
            models.CheckConstraint(condition=models.Q(amount__gte=0), name="payout_amount"),
        ]
        indexes = [
            models.Index(fields=["tenant", "created_at", "id"], name="payout_newest"),
            models.Index(fields=["tenant", "status", "created_at", "id"], name="payout_status"),
        ]

    def __str__(self) -> str:
        return self.member.name

    def get_audience(self) -> Audience:
        return Audience(ADMIN_ONLY, frozenset({self.member_id}))


class PayoutAdjustment(TenantRecord):
    """A signed line of a payout: negative for an advance, positive for a refund."""

    payout = models.ForeignKey(Payout, models.CASCADE, related_name="adjustments")
    position = models.PositiveSmallIntegerField()
    description = models.CharField(max_length=NAME_MAX_LENGTH)
    amount = models.DecimalField(max_digits=11, decimal_places=2)

    class Meta:
        ordering = ["position"]

    def __str__(self) -> str:
        return self.description


class PixKey(TenantRecord):
    """Where a member is paid. A change replaces the row, so `created_at` dates the current key."""

    entity = Entity.PIX_KEY
    audit_excluded_fields = ("key",)

    member = models.OneToOneField(Membership, models.CASCADE, related_name="pix_key")
    key = models.CharField(max_length=KEY_MAX_LENGTH)

    def __str__(self) -> str:
        return self.member.name

    def get_audience(self) -> Audience:
        return Audience(ADMIN_ONLY, frozenset({self.member_id}))


class Settlement(TenantRecord):
    """The last dates whose work the tenant paid and billed outside Prumo."""

    entity = Entity.FINANCE_SETTINGS

    paid_through = models.DateField(null=True)
    billed_through = models.DateField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant"], name="settlement_tenant")]

    def __str__(self) -> str:
        return self.tenant.name
