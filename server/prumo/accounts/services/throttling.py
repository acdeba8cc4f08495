"""Attempt limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _

from prumo.accounts.models import AttemptCounter
from prumo.core.errors import ApiError

WINDOW_MINUTES = 15


@dataclass(frozen=True)
class AttemptLimit:
    subject: str
    max_count: int

    @property
    def key(self) -> str:
        return salted_hmac("attempt_limit", self.subject, algorithm="sha256").hexdigest()


@transaction.atomic
def count_attempt(limits: Sequence[AttemptLimit]) -> None:
    """Count one attempt against every limit, or raise 429 when one is exhausted.

    Call it outside the transaction that an error response rolls back.
    """
    now = timezone.now()
    expires_at = now + timedelta(minutes=WINDOW_MINUTES)
    for limit in sorted(limits, key=lambda limit: limit.key):
        counter, _created = AttemptCounter.objects.select_for_update().get_or_create(
            key=limit.key, defaults={"expires_at": expires_at}
        )
        if counter.expires_at <= now:
            counter.count, counter.expires_at = 0, expires_at
        if counter.count >= limit.max_count:
            message = _("Limit of %(count)s attempts reached. Try again in %(minutes)s minutes.")
            values = {"count": limit.max_count, "minutes": WINDOW_MINUTES}
            raise ApiError(429, "throttled", message % values)
        counter.count += 1
        counter.save()


def refund_attempt(limits: Sequence[AttemptLimit]) -> None:
    """Undo `count_attempt` after a success, so that only failures stay counted."""
    for key in sorted(limit.key for limit in limits):
        AttemptCounter.objects.filter(key=key, count__gt=0).update(count=F("count") - 1)
