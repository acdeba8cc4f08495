from django.db import models
from django.utils import timezone

from prumo.core.entities import Entity
from prumo.core.models import Membership, Record, TenantRecord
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
    account_digest = models.CharField(max_length=64, blank=True, db_index=True)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key


class MailedCode(Record):
    """A single-use code, and the state of the mail that carries it.

    The code is generated when its mail is sent, so that only its digest is ever stored.
    `next_send_at` is null once the mail server has accepted the mail.
    """

    code_digest = models.CharField(max_length=64, blank=True, db_index=True)
    next_send_at = models.DateTimeField(null=True, default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        abstract = True


class Invitation(MailedCode, TenantRecord):
    member = models.OneToOneField(Membership, models.CASCADE, related_name="invitation")
    language = models.CharField(max_length=5)


class PasswordReset(MailedCode):
    """Stored for any `email`, so that a request costs the same with and without an account."""

    email = models.EmailField(unique=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class TenantLogo(TenantRecord):
    content = models.BinaryField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant"], name="tenant_logo")]


class InvitationStatus(models.TextChoices):
    SENDING = "sending"
    SENT = "sent"
    EXPIRED = "expired"
    REVOKED = "revoked"
    ACCEPTED = "accepted"
