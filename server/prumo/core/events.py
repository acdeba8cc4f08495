"""Publishes change events to Redis, from which each API process feeds its open streams."""

from collections.abc import Mapping, Sequence
from functools import cache
from uuid import UUID

from django.conf import settings
from django.db import transaction
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from prumo.core.encoding import encode_json
from prumo.core.entities import Entity
from prumo.core.roles import Audience

REDIS_TIMEOUT_SECONDS = 0.5


def get_event_channel() -> str:
    return f"{settings.REDIS_PREFIX}:events"


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


def publish_event(
    *, tenant_id: UUID, entity: Entity, ids_by_audience: Mapping[Audience, Sequence[UUID]]
) -> None:
    """Publish after commit. A Redis failure is logged and leaves the request successful."""
    deliveries = [
        {"roles": list(audience.roles), "member_ids": list(audience.member_ids), "ids": ids}
        for audience, ids in ids_by_audience.items()
    ]
    message = encode_json({"tenant_id": tenant_id, "type": entity, "deliveries": deliveries})
    transaction.on_commit(
        lambda: get_redis_client().publish(get_event_channel(), message), robust=True
    )
