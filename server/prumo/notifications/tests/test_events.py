import asyncio
import json
from uuid import uuid4

import pytest
from asgiref.testing import ApplicationCommunicator

from prumo.core.asgi import PooledASGIHandler
from prumo.core.authentication import create_session_token
from prumo.core.entities import Entity
from prumo.core.events import get_redis_client, publish_event
from prumo.core.models import Membership, SessionToken
from prumo.core.roles import ALL_ROLES, MANAGERS, Audience, Role
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import TenantFactory
from prumo.notifications.event_hub import HEARTBEAT_FRAME, MAX_PENDING_FRAMES, EventHub

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
EVERYONE = Audience(ALL_ROLES)


@pytest.fixture
def run_async():
    """Run awaitables on one event loop, which is paused while the test queries the database."""

    async def wait_for_result(awaitable):
        return await asyncio.wait_for(awaitable, TIMEOUT_SECONDS)

    with asyncio.Runner() as runner:
        yield lambda awaitable: runner.run(wait_for_result(awaitable))


@pytest.fixture
def open_stream(run_async):
    def open_member_stream(hub, member):
        frames = hub.stream_frames(SessionToken.objects.create(member=member, digest=uuid4().hex))
        assert run_async(anext(frames)) == HEARTBEAT_FRAME
        return frames

    return open_member_stream


def publish_ids(tenant, ids_by_audience):
    publish_event(tenant_id=tenant.id, entity=Entity.TIME_ENTRY, ids_by_audience=ids_by_audience)


async def read_event(frames):
    return json.loads((await anext(frames)).removeprefix(b"data: "))


async def read_until_end(frames):
    return [frame async for frame in frames]


def test_write_reaches_an_open_stream_as_a_type_and_ids(run_async, open_stream, admin):
    frames = open_stream(EventHub(), admin)

    body = {"customer": "Torre Sul", "start_date": "2026-01-01"}
    contract_id = create_client(admin).post("/contracts", body).json()["id"]

    assert run_async(read_event(frames)) == {"type": "contract", "ids": [contract_id]}


def test_stream_receives_only_the_ids_that_its_member_may_see(run_async, open_stream, provider):
    frames = open_stream(EventHub(), provider)
    own_id = uuid4()

    publish_ids(provider.tenant, {Audience(MANAGERS): [uuid4()]})
    publish_ids(
        provider.tenant,
        {
            Audience(MANAGERS, frozenset({provider.id})): [own_id],
            Audience(MANAGERS, frozenset({uuid4()})): [uuid4()],
        },
    )

    assert run_async(read_event(frames))["ids"] == [str(own_id)]


def test_stream_receives_nothing_from_another_tenant(run_async, open_stream, admin):
    frames = open_stream(EventHub(), admin)
    own_id = uuid4()

    publish_ids(TenantFactory(), {EVERYONE: [uuid4()]})
    publish_ids(admin.tenant, {EVERYONE: [own_id]})

    assert run_async(read_event(frames))["ids"] == [str(own_id)]


def test_event_reaches_the_streams_of_every_process(run_async, open_stream, admin):
    streams = [open_stream(EventHub(), admin) for _ in range(2)]
    record_id = uuid4()

    publish_ids(admin.tenant, {EVERYONE: [record_id]})

    assert [run_async(read_event(frames))["ids"] for frames in streams] == [[str(record_id)]] * 2


@pytest.mark.parametrize(
    "change_session",
    [
        pytest.param(lambda: SessionToken.objects.all().delete(), id="revoked"),
        pytest.param(lambda: Membership.objects.update(active=False), id="deactivated"),
        pytest.param(lambda: Membership.objects.update(role=Role.PROVIDER), id="role_changed"),
    ],
)
def test_changed_session_ends_its_stream(run_async, open_stream, staff, change_session):
    frames = open_stream(EventHub(heartbeat_interval_seconds=0.01), staff)

    change_session()

    assert set(run_async(read_until_end(frames))) <= {HEARTBEAT_FRAME}


def test_valid_session_keeps_receiving_heartbeats(run_async, open_stream, staff):
    frames = open_stream(EventHub(heartbeat_interval_seconds=0.01), staff)

    assert [run_async(anext(frames)) for _ in range(3)] == [HEARTBEAT_FRAME] * 3


def test_stream_that_is_not_read_ends_at_the_frame_limit(run_async, open_stream, admin):
    hub = EventHub()
    slow_frames, fast_frames = open_stream(hub, admin), open_stream(hub, admin)

    for _ in range(MAX_PENDING_FRAMES + 1):
        publish_ids(admin.tenant, {EVERYONE: [uuid4()]})
        run_async(read_event(fast_frames))

    assert len(run_async(read_until_end(slow_frames))) == MAX_PENDING_FRAMES


def test_stream_ends_without_a_heartbeat_when_redis_is_unreachable(
    run_async, admin, settings, tmp_path
):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"
    session = SessionToken.objects.create(member=admin, digest="digest")

    assert run_async(read_until_end(EventHub().stream_frames(session))) == []


def test_lost_subscription_ends_the_shared_streams(run_async, open_stream, admin, settings):
    redis, client_name = get_redis_client(), f"hub-{uuid4()}"
    settings.REDIS_URL += f"?client_name={client_name}"
    hub = EventHub()
    streams = [open_stream(hub, admin), open_stream(hub, admin)]

    [hub_client] = [client for client in redis.client_list() if client["name"] == client_name]
    redis.client_kill_filter(_id=hub_client["id"])

    assert [run_async(read_until_end(frames)) for frames in streams] == [[], []]


def test_open_streams_hold_no_thread(run_async, admin, settings):
    headers = [
        (b"accept", b"text/event-stream"),
        (b"authorization", f"Bearer {create_session_token(member=admin)}".encode()),
    ]
    scope = {"type": "http", "method": "GET", "path": "/events", "headers": headers}
    stream_count = settings.API_THREAD_COUNT + 1
    application = PooledASGIHandler()

    async def read_first_frames():
        frames = []
        communicators = [ApplicationCommunicator(application, scope) for _ in range(stream_count)]
        for communicator in communicators:
            await communicator.send_input({"type": "http.request"})
            await communicator.receive_output(TIMEOUT_SECONDS)
            frames.append((await communicator.receive_output(TIMEOUT_SECONDS))["body"])
        return frames

    assert run_async(read_first_frames()) == [HEARTBEAT_FRAME] * stream_count
