from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from itertools import chain

import pytest
from django.utils import timezone

from prumo.accounts.tasks import send_account_mail
from prumo.accounts.tests.factories import MemberRateFactory
from prumo.audit.models import AuditLog
from prumo.core.authentication import create_session_token
from prumo.core.entities import Entity
from prumo.core.tests.factories import PASSWORD
from prumo.imports.models import ImportStatus, TimeEntryImport
from prumo.imports.tasks import STALLED_AFTER, resume_stalled_imports
from prumo.imports.tests.support import build_csv, build_daily_rows
from prumo.timesheets.models import TimeEntry
from system_tests.database import (
    block_audit_writes,
    terminate_server_connections,
    wait_until_blocked,
)
from system_tests.load import HttpClient, Writer, build_entry_body, run_write_load
from system_tests.servers import Servers, wait_until

WRITER_COUNT = 3
IMPORT_ROW_COUNT = 20
IDLE_CONNECTION_COUNT = 6
FAULTS = {
    "api": lambda servers: servers.api.kill(),
    "worker": lambda servers: servers.worker.kill(),
    "redis": lambda servers: servers.redis.kill(),
    "database": lambda servers: terminate_server_connections(),
}

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def shared_servers(django_db_setup, tmp_path_factory):
    servers = Servers(mail_directory=tmp_path_factory.mktemp("mail"))
    yield servers
    servers.kill()


@pytest.fixture
def servers(shared_servers):
    shared_servers.start()
    return shared_servers


@pytest.fixture(autouse=True)
def use_production_password_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]


def create_http_client(servers, member):
    return HttpClient(servers.api_url, create_session_token(member=member))


def upload_import(servers, admin):
    MemberRateFactory(tenant=admin.tenant, member__email="ana@example.com")
    file = ("horas.csv", build_csv(*build_daily_rows(IMPORT_ROW_COUNT)))
    response = create_http_client(servers, admin).post("/time-entries/import", files={"file": file})
    assert response.status_code == 202


def wait_until_imported():
    wait_until(TimeEntryImport.objects.filter(status=ImportStatus.DONE).exists)


def open_idle_connections(servers, admin):
    """Grow the API's pool with requests that are all open at one moment."""
    with ThreadPoolExecutor(IDLE_CONNECTION_COUNT) as executor, block_audit_writes():
        for _ in range(IDLE_CONNECTION_COUNT):
            client = create_http_client(servers, admin)
            executor.submit(client.post, "/locations", json={"name": "Sede", "address": "Rua A"})
        wait_until_blocked(IDLE_CONNECTION_COUNT)


def count_entry_ids():
    return Counter(map(str, TimeEntry.objects.values_list("id", flat=True)))


def count_audited_entry_ids():
    audit_logs = AuditLog.objects.filter(entity_type=Entity.TIME_ENTRY)
    return Counter(map(str, audit_logs.values_list("entity_id", flat=True)))


@pytest.mark.parametrize("fault", FAULTS)
def test_acknowledged_write_is_stored_and_audited_exactly_once(servers, tenant, fault):
    rates = MemberRateFactory.create_batch(WRITER_COUNT, tenant=tenant)
    writers = [Writer(create_http_client(servers, rate.member)) for rate in rates]

    with run_write_load(writers):
        with block_audit_writes():
            wait_until_blocked()
            FAULTS[fault](servers)
        servers.start()

    expected_ids = Counter(chain.from_iterable(writer.acknowledged_ids for writer in writers))
    assert count_entry_ids() == count_audited_entry_ids() == expected_ids


def test_first_request_succeeds_after_idle_connections_are_terminated(servers, admin):
    open_idle_connections(servers, admin)

    terminate_server_connections()

    assert HttpClient(servers.api_url).get("/health").status_code == 200


@pytest.mark.parametrize("fault", ["worker", "redis", "database"])
def test_interrupted_import_finishes_once_after_recovery(servers, admin, fault):
    servers.worker.kill()
    upload_import(servers, admin)
    with block_audit_writes():
        servers.start()
        wait_until_blocked()
        FAULTS[fault](servers)

    servers.start()
    TimeEntryImport.objects.update(created_at=timezone.now() - STALLED_AFTER)
    servers.send_periodic_task(resume_stalled_imports)

    wait_until_imported()
    assert count_entry_ids().total() == count_audited_entry_ids().total() == IMPORT_ROW_COUNT


def test_import_finishes_without_redis(servers, admin):
    servers.redis.kill()

    upload_import(servers, admin)

    wait_until_imported()
    assert TimeEntry.objects.count() == IMPORT_ROW_COUNT


def test_mail_requested_without_redis_is_sent_after_recovery(servers, provider):
    servers.redis.kill()
    HttpClient(servers.api_url).post("/auth/reset", json={"email": provider.email})

    servers.start()
    servers.send_periodic_task(send_account_mail)

    wait_until(lambda: f"To: {provider.email}" in servers.read_mail())


def test_sign_in_works_without_redis(servers, provider):
    servers.redis.kill()
    body = {"tenant": provider.tenant.code, "email": provider.email, "password": PASSWORD}

    response = HttpClient(servers.api_url).post("/auth/login", json=body)

    assert response.status_code == 200


def test_entry_is_logged_and_approved_without_redis(servers, admin, provider):
    servers.redis.kill()

    provider_client = create_http_client(servers, provider)
    entry = provider_client.post("/time-entries", json=build_entry_body()).json()
    body = {"entries": [{"id": entry["id"], "version": entry["version"]}]}
    result = create_http_client(servers, admin).post("/time-entries/approve", json=body).json()

    assert result["updated_ids"] == [entry["id"]]


def test_event_stream_delivers_again_after_redis_restarts(servers, provider):
    client = create_http_client(servers, provider)
    with client.get("/events", stream=True) as interrupted_stream:
        lines = interrupted_stream.iter_lines(chunk_size=None)
        next(lines)
        servers.redis.kill()
        list(lines)

    servers.start()
    with client.get("/events", stream=True) as stream:
        lines = stream.iter_lines(chunk_size=None)
        next(lines)
        entry = client.post("/time-entries", json=build_entry_body()).json()

        assert entry["id"].encode() in next(line for line in lines if line.startswith(b"data:"))
