"""Feeds a process's open event streams from one Redis subscription."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import AsyncGenerator
from contextvars import Context
from dataclasses import dataclass, field
from functools import partial
from uuid import UUID

from django.conf import settings
from django.db import DatabaseError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from prumo.core.authentication import select_unexpired_sessions
from prumo.core.events import get_event_channel
from prumo.core.models import SessionToken
from prumo.core.threads import run_in_thread

logger = logging.getLogger(__name__)

HEARTBEAT_FRAME = b": heartbeat\n\n"
HEARTBEAT_INTERVAL_SECONDS = 20.0
SILENCE_TIMEOUT_SECONDS = 2 * HEARTBEAT_INTERVAL_SECONDS
CONNECT_TIMEOUT_SECONDS = 2
MAX_PENDING_FRAMES = 100


@dataclass(eq=False)
class Stream:
    """One open response. None in `frames` ends it."""

    session_id: UUID
    tenant_id: str
    member_id: str
    role: str
    frames: asyncio.Queue[bytes | None] = field(default_factory=asyncio.Queue)


def fetch_session_roles(session_ids: list[UUID]) -> dict[UUID, str]:
    """Return the current role of each session that is still valid, in one query."""
    sessions = select_unexpired_sessions().filter(id__in=session_ids, member__active=True)
    return dict(sessions.values_list("id", "member__role"))


class EventHub:
    """Ends a stream whenever it may miss an event, since the app refetches on each connect."""

    def __init__(self, heartbeat_interval_seconds: float = HEARTBEAT_INTERVAL_SECONDS) -> None:
        self.heartbeat_interval_seconds = heartbeat_interval_seconds
        self.streams_by_tenant: dict[str, set[Stream]] = defaultdict(set)
        self.subscription_task: asyncio.Task[None] | None = None
        self.is_subscribed = False

    async def stream_frames(self, session: SessionToken) -> AsyncGenerator[bytes]:
        """Yield a heartbeat once Redis confirms the subscription, then the member's events."""
        member = session.member
        stream = Stream(session.id, str(member.tenant_id), str(member.id), member.role)
        self.add_stream(stream)
        try:
            while frame := await stream.frames.get():
                yield frame
        finally:
            self.streams_by_tenant[stream.tenant_id].discard(stream)

    def add_stream(self, stream: Stream) -> None:
        self.streams_by_tenant[stream.tenant_id].add(stream)
        if self.is_subscribed:
            self.send_frame(stream, HEARTBEAT_FRAME)
        elif self.subscription_task is None or self.subscription_task.done():
            # The task outlives this request, so it must not inherit the request's context.
            self.subscription_task = asyncio.create_task(self.run_subscription(), context=Context())

    def list_streams(self) -> list[Stream]:
        return [stream for streams in self.streams_by_tenant.values() for stream in streams]

    def send_frame(self, stream: Stream, frame: bytes) -> None:
        if stream.frames.qsize() < MAX_PENDING_FRAMES:
            stream.frames.put_nowait(frame)
        else:
            self.end_stream(stream)

    def end_stream(self, stream: Stream) -> None:
        self.streams_by_tenant[stream.tenant_id].discard(stream)
        stream.frames.put_nowait(None)

    async def run_subscription(self) -> None:
        # A transparent reconnect would hide the events lost in between, hence no retries.
        client = Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        try:
            async with client, client.pubsub() as pubsub, asyncio.TaskGroup() as tasks:
                await asyncio.wait_for(
                    pubsub.subscribe(get_event_channel()), CONNECT_TIMEOUT_SECONDS
                )
                tasks.create_task(self.read_messages(pubsub))
                tasks.create_task(self.send_heartbeats(pubsub))
        except* (RedisError, OSError, DatabaseError) as errors:
            logger.warning("Ending all event streams after %r", errors.exceptions[0])
        finally:
            self.is_subscribed = False
            for stream in self.list_streams():
                self.end_stream(stream)

    async def read_messages(self, pubsub: PubSub) -> None:
        while True:
            # Redis answers each heartbeat's ping, so a longer silence is a lost connection.
            async with asyncio.timeout(SILENCE_TIMEOUT_SECONDS):
                message = await pubsub.get_message(timeout=None)
            match message:
                case {"type": "subscribe"}:
                    self.is_subscribed = True
                    for stream in self.list_streams():
                        self.send_frame(stream, HEARTBEAT_FRAME)
                case {"type": "message", "data": data}:
                    self.dispatch_message(data)
                    # Lets the responses drain during a burst that Redis has already buffered.
                    await asyncio.sleep(0)

    async def send_heartbeats(self, pubsub: PubSub) -> None:
        """Keep valid streams open, and end those whose session was revoked or changed role."""
        while True:
            await asyncio.sleep(self.heartbeat_interval_seconds)
            await pubsub.ping()
            streams = self.list_streams()
            session_ids = [stream.session_id for stream in streams]
            roles_by_session = await run_in_thread(partial(fetch_session_roles, session_ids))
            for stream in streams:
                if roles_by_session.get(stream.session_id) == stream.role:
                    self.send_frame(stream, HEARTBEAT_FRAME)
                else:
                    self.end_stream(stream)

    def dispatch_message(self, data: bytes) -> None:
        """Send each stream the ids of a `publish_event` message that its member may see."""
        event = json.loads(data)
        ids_by_recipient: dict[str, set[str]] = defaultdict(set)
        for delivery in event["deliveries"]:
            for role_or_member_id in delivery["roles"] + delivery["member_ids"]:
                ids_by_recipient[role_or_member_id].update(delivery["ids"])
        for stream in list(self.streams_by_tenant.get(event["tenant_id"], ())):
            if stream.role in ids_by_recipient or stream.member_id in ids_by_recipient:
                ids = {
                    *ids_by_recipient.get(stream.role, ()),
                    *ids_by_recipient.get(stream.member_id, ()),
                }
                body = json.dumps({"type": event["type"], "ids": sorted(ids)})
                self.send_frame(stream, f"data: {body}\n\n".encode())


event_hub = EventHub()
