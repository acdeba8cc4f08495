from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import Membership, TenantRecord
from prumo.core.roles import ADMIN_ONLY, Audience


class MemberRate(TenantRecord):
    """A member's rates from `effective_from`. The earliest row also covers all earlier dates."""

    entity = Entity.MEMBER_RATE

    member = models.ForeignKey(Membership, models.CASCADE, related_name="rates")
    effective_from = models.DateField()
    hourly_rate = models.DecimalField(max_digits=11, decimal_places=2)
    daily_rate = models.DecimalField(max_digits=11, decimal_places=2)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tenant", "member", "effective_from"], name="member_rate_date"
            )
        ]

    def __str__(self) -> str:
        return self.member.name

    def get_audience(self) -> Audience:
        return Audience(ADMIN_ONLY, frozenset({self.member_id}))


class AttemptCounter(models.Model):
    """Attempts in the window that ends at `expires_at`. `key` is a digest of what is limited."""

    key = models.CharField(max_length=64, primary_key=True)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
