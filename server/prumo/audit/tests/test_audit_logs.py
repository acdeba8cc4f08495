import datetime

import pytest

from prumo.audit.models import AuditLog
from prumo.audit.services import create_record, delete_record
from prumo.audit.tests.factories import AuditLogFactory
from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.tests.client import count_queries, create_client
from prumo.timesheets.tests.factories import TimeEntryFactory


def list_rows(admin, query=""):
    return create_client(admin).get(f"/audit-logs?{query}").json()["results"]


def get_detail(admin, language="en", **values):
    row = AuditLogFactory(tenant=admin.tenant, **values)
    return create_client(admin, language).get(f"/audit-logs/{row.id}").json()


def build_contract(admin):
    return Contract(tenant=admin.tenant, customer="Torre Sul", start_date=datetime.date(2026, 3, 4))


@pytest.mark.parametrize(
    ("language", "expected_sentence"),
    [
        ("en", "Marina Alves closed the contract 100% Sul"),
        ("pt-BR", "Marina Alves encerrou o contrato 100% Sul"),
    ],
)
def test_row_reads_as_a_sentence(admin, language, expected_sentence):
    detail = get_detail(admin, language, member=admin, action="closed", label="100% Sul")

    assert detail["sentence"] == expected_sentence


def test_row_without_a_member_names_the_system(admin):
    assert get_detail(admin)["sentence"].startswith("The system")


def test_row_of_a_time_entry_names_its_owner(admin, provider):
    entry = TimeEntryFactory(tenant=admin.tenant, member=provider)

    detail = get_detail(admin, entity_type=Entity.TIME_ENTRY, entity_id=entry.id)

    assert detail["owner_name"] == provider.name


def test_row_does_not_repeat_the_actor_as_the_owner(admin, provider):
    entry = TimeEntryFactory(tenant=admin.tenant, member=provider)

    detail = get_detail(admin, member=provider, entity_type=Entity.TIME_ENTRY, entity_id=entry.id)

    assert detail["owner_name"] is None


@pytest.mark.parametrize(
    ("entity", "name", "value", "expected_text"),
    [
        (Entity.CONTRACT, "budget_amount", "1234.50", "R$\xa01.234,50"),
        (Entity.CONTRACT, "budget_hours", "1200.50", "1.200,5"),
        (Entity.CONTRACT, "start_date", "2026-03-04", "4 de março de 2026"),
        (Entity.SHIFT, "starts_at", "2026-03-05T00:30:00Z", "4 de março de 2026, 21:30"),
        (Entity.TIME_ENTRY, "start", "08:00:00", "08:00"),
        (Entity.TIME_ENTRY, "minutes", 270, "4h 30"),
        (Entity.TIME_ENTRY, "checkin_lat", -23.587200000000003, "-23.58720"),
        (Entity.TIME_ENTRY, "kind", "piecework", "Empreitada"),
        (
            Entity.TIME_ENTRY,
            "contract_id",
            "00000000-0000-4000-8000-000000000000",
            "Registro excluído",
        ),
        (Entity.TRANSACTION, "paid", False, "Não"),
        (Entity.TENANT, "logo_checksum", "9f86d081", "Imagem enviada"),
        (Entity.TENANT, "time_zone", "America/Sao_Paulo", "São Paulo"),
    ],
)
def test_value_is_worded(admin, entity, name, value, expected_text):
    detail = get_detail(admin, "pt-BR", entity_type=entity, after={name: value})

    assert detail["changes"][0]["after"] == expected_text


def test_reference_shows_the_name_of_its_record(admin, staff, provider):
    before, after = {"member_id": staff.id}, {"member_id": provider.id}

    detail = get_detail(admin, entity_type=Entity.SHIFT, before=before, after=after)

    assert detail["changes"] == [{"label": "Person", "before": staff.name, "after": provider.name}]


def test_assignment_lists_the_technicians(admin, staff, provider):
    after = {"technician_ids": [staff.id, provider.id]}

    detail = get_detail(admin, entity_type=Entity.SERVICE_ORDER, after=after)

    assert detail["changes"][0]["after"] == "Diego Souza, Júlia Prado"


def test_creation_lists_the_set_fields_in_model_order(admin):
    create_record(actor=admin, record=build_contract(admin))

    detail = create_client(admin).get(f"/audit-logs/{AuditLog.objects.get().id}").json()

    assert [change["label"] for change in detail["changes"]] == ["Customer", "Start date", "Status"]


def test_rate_links_to_its_member(admin, provider):
    detail = get_detail(admin, entity_type=Entity.MEMBER_RATE, entity_id=provider.rates.get().id)

    assert detail["link"] == {"entity": "member", "id": str(provider.id)}


def test_deleted_record_has_no_link(admin):
    contract = create_record(actor=admin, record=build_contract(admin))
    contract_id = contract.id
    delete_record(actor=admin, record=contract)

    assert get_detail(admin, entity_id=contract_id)["link"] is None


def test_list_filters_by_member_and_entity(admin, staff):
    expected_row = AuditLogFactory(tenant=admin.tenant, member=staff, entity_type=Entity.SHIFT)
    AuditLogFactory(tenant=admin.tenant, member=staff)
    AuditLogFactory(tenant=admin.tenant, member=admin, entity_type=Entity.SHIFT)

    rows = list_rows(admin, f"member_id={staff.id}&entity=shift")

    assert [row["id"] for row in rows] == [str(expected_row.id)]


def test_date_filter_uses_the_time_zone_of_the_tenant(admin):
    for instant in ("2026-03-04T02:59:00Z", "2026-03-05T02:59:00Z", "2026-03-05T03:00:00Z"):
        AuditLogFactory(tenant=admin.tenant, created_at=instant)

    rows = list_rows(admin, "date_from=2026-03-04&date_to=2026-03-04")

    assert [row["at"] for row in rows] == ["2026-03-05T02:59:00Z"]


@pytest.mark.parametrize("method", ["PATCH", "PUT", "DELETE"])
def test_no_route_changes_a_row(admin, method):
    row = AuditLogFactory(tenant=admin.tenant)

    assert create_client(admin).generic(method, f"/audit-logs/{row.id}").status_code == 405


def test_list_query_count(admin):
    AuditLogFactory.create_batch(5, tenant=admin.tenant, member=admin)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/audit-logs")) == 2
