"""Attempt limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import DEFAULT_DB_ALIAS, connections, transaction
from django.db.models import F
from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.accounts.codes import calculate_digest
from prumo.accounts.models import AttemptCounter
from prumo.core.errors import ApiError

WINDOW_MINUTES = 15


@dataclass(frozen=True)
class AttemptLimit:
    """At most `max_count` attempts at `action` per window, by `email`, `address` or both."""

    action: str
    max_count: int
    email: str = ""
    address: str = ""

    @property
    def key(self) -> str:
        return calculate_digest(f"{self.action} {self.email} {self.address}")


@transaction.atomic
def count_attempt(limits: Sequence[AttemptLimit]) -> None:
    """Count one attempt against every limit, or raise 429 when one is exhausted."""
    now = timezone.now()
    expires_at = now + timedelta(minutes=WINDOW_MINUTES)
    for limit in sorted(limits, key=lambda limit: limit.key):
        counter, _created = AttemptCounter.objects.select_for_update().get_or_create(
            key=limit.key,
            defaults={"expires_at": expires_at, "account_digest": calculate_digest(limit.email)},
        )
        if counter.expires_at <= now:
            counter.count, counter.expires_at = 0, expires_at
        if counter.count >= limit.max_count:
            message = _("Limit of %(count)s attempts reached. Try again in %(minutes)s minutes.")
            values = {"count": limit.max_count, "minutes": WINDOW_MINUTES}
            raise ApiError(429, "throttled", message % values)
        counter.count += 1
        counter.save()


@contextmanager
def limit_failures(limits: Sequence[AttemptLimit]) -> Iterator[None]:
    """Count the block as a failure unless it completes. Use it outside a transaction.

    The attempt is counted first and refunded afterwards, so concurrent requests cannot exceed it.
    """
    count_attempt(limits)
    yield
    for key in sorted(limit.key for limit in limits):
        AttemptCounter.objects.filter(key=key, count__gt=0).update(count=F("count") - 1)


def clear_account_attempts(email: str) -> None:
    counters = AttemptCounter.objects.filter(account_digest=calculate_digest(email))
    # Locking in key order, as count_attempt does, prevents a deadlock with a concurrent sign-in.
    keys = list(counters.order_by("key").select_for_update().values_list("key", flat=True))
    counters.filter(key__in=keys).delete()


@contextmanager
def use_independent_connection() -> Iterator[None]:
    """Run the block's queries on a new connection, so that they outlast the caller's rollback."""
    caller_connection = connections[DEFAULT_DB_ALIAS]
    independent_connection = caller_connection.copy()
    connections[DEFAULT_DB_ALIAS] = independent_connection
    try:
        yield
    finally:
        connections[DEFAULT_DB_ALIAS] = caller_connection
        independent_connection.close()
