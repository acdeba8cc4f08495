from decimal import Decimal
from unittest.mock import patch
from uuid import uuid4

import pytest

from prumo.audit.models import AuditLog
from prumo.contracts.models import Contract
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.roles import Role
from prumo.core.tests.client import count_queries, create_client, run_concurrently

BODY = {"customer": "Condomínio Aurora", "start_date": "2026-01-01"}


def test_create_adds_an_audit_row(admin):
    contract_id = create_client(admin).post("/contracts", BODY).json()["id"]

    row = AuditLog.objects.get()
    assert (row.action, str(row.entity_id), row.member) == ("created", contract_id, admin)


def test_concurrent_creates_with_one_client_id_store_one_contract(transactional_db, admin):
    body = {**BODY, "client_id": str(uuid4())}
    clients = [create_client(admin) for _ in range(5)]

    responses = run_concurrently(
        [lambda client=client: client.post("/contracts", body) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert Contract.objects.count() == 1


def test_create_rejects_an_end_before_the_start(admin):
    response = create_client(admin).post("/contracts", {**BODY, "end_date": "2025-12-31"})

    assert list(response.json()["fields"]) == ["end_date"]


def test_create_rejects_a_code_that_differs_only_in_case(admin):
    ContractFactory(tenant=admin.tenant, code="AUR-1")

    response = create_client(admin).post("/contracts", {**BODY, "code": "aur-1"})

    assert response.json()["code"] == "duplicate_code"


def test_update_audits_only_the_changed_fields(admin):
    contract = ContractFactory(tenant=admin.tenant)

    create_client(admin).patch(f"/contracts/{contract.id}", {**BODY, "customer": "Torre Sul"})

    row = AuditLog.objects.get()
    assert (row.before, row.after) == ({"customer": contract.customer}, {"customer": "Torre Sul"})


def test_provider_sees_no_budget_or_total(provider):
    contract = ContractFactory(tenant=provider.tenant, budget_amount=Decimal(1000))

    body = create_client(provider).get(f"/contracts/{contract.id}").json()

    assert (body["budget_amount"], body["consumed_value"]) == (None, None)


def test_provider_does_not_see_a_closed_contract(admin, provider):
    contract = ContractFactory(tenant=admin.tenant)

    create_client(admin).post(f"/contracts/{contract.id}/close")

    assert create_client(provider).get("/contracts").json()["results"] == []


def test_closing_sends_providers_a_live_event(admin):
    contract = ContractFactory(tenant=admin.tenant)

    with patch("prumo.contracts.services.publish_event") as publish_event:
        create_client(admin).post(f"/contracts/{contract.id}/close")

    (audience,) = publish_event.call_args.kwargs["ids_by_audience"]
    assert audience.roles == {Role.PROVIDER}


@pytest.mark.parametrize(
    ("consumed_value", "expected_percent"), [("999.99", 99), ("1000.00", 100), ("1000.01", 101)]
)
def test_progress_is_100_only_at_the_exact_budget(consumed_value, expected_percent):
    contract = Contract(budget_amount=Decimal(1000), consumed_value=Decimal(consumed_value))

    assert contract.progress_percent == expected_percent


def test_search_ignores_case_and_accents(admin):
    ContractFactory(tenant=admin.tenant, customer="Clínica Vida")
    ContractFactory(tenant=admin.tenant, customer="Torre Sul")

    results = create_client(admin).get("/contracts?search=CLINICA").json()["results"]

    assert [contract["customer"] for contract in results] == ["Clínica Vida"]


def test_list_query_count(admin):
    ContractFactory.create_batch(5, tenant=admin.tenant)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/contracts")) == 2
