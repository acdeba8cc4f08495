from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import ClientRecord, Membership
from prumo.core.roles import ADMIN_ONLY, Audience


class PayoutStatus(models.TextChoices):
    UNPAID = "unpaid"
    PAID = "paid"
    CANCELLED = "cancelled"


class Payout(ClientRecord):
    entity = Entity.PAYOUT

    member = models.ForeignKey(Membership, models.PROTECT, related_name="payouts")
    date_from = models.DateField()
    date_to = models.DateField()
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    status = models.CharField(max_length=10, choices=PayoutStatus, default=PayoutStatus.UNPAID)

    def __str__(self) -> str:
        return self.member.name

    def get_audience(self) -> Audience:
        return Audience(ADMIN_ONLY, frozenset({self.member_id}))
