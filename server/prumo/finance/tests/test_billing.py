from decimal import Decimal

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client, run_concurrently
from prumo.finance import limits
from prumo.finance.models import Invoice
from prumo.finance.tests.factories import InvoiceFactory, TransactionFactory
from prumo.payouts.tests.factories import PayoutFactory
from prumo.timesheets.tests.factories import TimeEntryFactory

MARCH = {"date_from": "2026-03-01", "date_to": "2026-03-31"}


@pytest.fixture
def contract(tenant):
    return ContractFactory(tenant=tenant, markup_percent=Decimal("25.00"))


def create_entry(contract, **values):
    return TimeEntryFactory(
        tenant=contract.tenant, contract=contract, **{"status": "approved", **values}
    )


def bill_march(client, contract, **values):
    body = {**MARCH, "contract_id": contract.id, "issued_on": "2026-04-01", "due_on": "2026-04-15"}
    return client.post("/invoices/from-work", {**body, **values})


def fetch_billable_work(client, contract):
    return client.get(f"/contracts/{contract.id}/billable-work", MARCH).json()


def test_amount_defaults_to_the_value_plus_the_markup_rounded_half_up(admin, contract):
    create_entry(contract, value=Decimal("100.10"))

    assert bill_march(create_client(admin), contract).json()["amount"] == "125.13"


def test_given_amount_replaces_the_suggested_one(admin, contract):
    create_entry(contract)

    assert bill_march(create_client(admin), contract, amount="300.00").json()["amount"] == "300.00"


@pytest.mark.parametrize(
    "values",
    [
        {"status": "pending"},
        {"status": "rejected"},
        {"billed_externally": True},
        {"date": "2026-04-01"},
    ],
)
def test_entry_is_not_billable(admin, contract, values):
    create_entry(contract, **values)

    assert bill_march(create_client(admin), contract).json()["code"] == "nothing_to_bill"


def test_preview_sums_approved_entries_and_counts_pending_ones(admin, contract):
    create_entry(contract)
    create_entry(contract, status="pending")

    assert fetch_billable_work(create_client(admin), contract) == {
        "entry_count": 1,
        "minutes": 240,
        "value": "200.00",
        "markup_percent": "25.00",
        "suggested_amount": "250.00",
        "pending_count": 1,
    }


def test_billing_one_contract_leaves_another_billable(admin, contract):
    other_contract = ContractFactory(tenant=admin.tenant)
    create_entry(contract)
    create_entry(other_contract)
    client = create_client(admin)

    bill_march(client, contract)

    assert fetch_billable_work(client, other_contract)["entry_count"] == 1


def test_billing_again_finds_nothing(admin, contract):
    create_entry(contract)
    client = create_client(admin)
    bill_march(client, contract)

    assert bill_march(client, contract).json()["code"] == "nothing_to_bill"


def test_concurrent_billing_creates_one_invoice(transactional_db, admin, contract):
    for _ in range(3):
        create_entry(contract)
    client = create_client(admin)

    responses = run_concurrently([lambda: bill_march(client, contract)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]
    assert Invoice.objects.get().time_entries.count() == 3


def test_billing_rejects_work_that_changed_since_the_preview(admin, contract):
    create_entry(contract)
    create_entry(contract)

    response = bill_march(create_client(admin), contract, expected_value="200.00")

    assert response.json()["code"] == "billable_work_changed"


def test_billing_past_the_entry_limit_is_refused(monkeypatch, admin, contract):
    monkeypatch.setattr(limits, "CHANGED_ENTRY_MAX_COUNT", 1)
    create_entry(contract)
    create_entry(contract)

    assert bill_march(create_client(admin), contract).json()["code"] == "too_many_entries"


@pytest.mark.parametrize(("role", "expected_count"), [("admin", 1), ("staff", 0)])
def test_only_an_admin_lists_the_entries_of_an_invoice(request, contract, role, expected_count):
    invoice = InvoiceFactory(tenant=contract.tenant, contract=contract)
    create_entry(contract, invoice=invoice)
    create_entry(contract)
    client = create_client(request.getfixturevalue(role))

    entries = client.get("/time-entries", {"invoice_id": invoice.id}).json()["results"]

    assert len(entries) == expected_count


def test_work_without_value_needs_an_amount(admin, contract):
    create_entry(contract, value=Decimal(0))

    assert list(bill_march(create_client(admin), contract).json()["fields"]) == ["amount"]


def test_canceled_invoice_releases_its_entries(admin, contract):
    create_entry(contract)
    client = create_client(admin)
    invoice_id = bill_march(client, contract).json()["id"]

    client.post(f"/invoices/{invoice_id}/cancel")

    assert fetch_billable_work(client, contract)["entry_count"] == 1


def test_billed_entry_cannot_be_reopened(admin, contract):
    entry = create_entry(contract)
    client = create_client(admin)
    bill_march(client, contract)

    assert client.post(f"/time-entries/{entry.id}/reopen").status_code == 422


def test_concurrent_billing_and_reopening_cannot_both_succeed(transactional_db, admin, contract):
    entry = create_entry(contract)
    client = create_client(admin)

    responses = run_concurrently(
        [
            lambda: bill_march(client, contract),
            lambda: client.post(f"/time-entries/{entry.id}/reopen"),
        ]
    )

    assert [response.status_code for response in responses] in ([201, 422], [422, 200])


def test_margin_is_revenue_minus_labor_and_other_costs(admin, contract):
    create_entry(contract)
    InvoiceFactory(tenant=admin.tenant, contract=contract, status="issued", amount="900.00")
    InvoiceFactory(tenant=admin.tenant, contract=contract, status="draft")
    TransactionFactory(tenant=admin.tenant, contract=contract, type="in", amount="100.00")
    TransactionFactory(tenant=admin.tenant, contract=contract, type="out", amount="50.50")

    figures = create_client(admin).get(f"/contracts/{contract.id}/finance").json()

    assert (figures["margin"], figures["margin_percent"]) == ("749.50", "74.95")


def test_labor_is_counted_once_after_its_payout(admin, contract):
    payout = PayoutFactory(tenant=admin.tenant)
    create_entry(contract, payout=payout)
    TransactionFactory(tenant=admin.tenant, contract=contract, payout=payout, type="out")

    figures = create_client(admin).get(f"/contracts/{contract.id}/finance").json()

    assert (figures["labor_cost"], figures["other_costs"]) == ("200.00", "0.00")


def test_received_excludes_withheld_tax(admin, contract):
    invoice = InvoiceFactory(tenant=admin.tenant, contract=contract, status="issued")
    client = create_client(admin)
    client.post(f"/invoices/{invoice.id}/pay", {"amount_received": "953.50"})

    figures = client.get(f"/contracts/{contract.id}/finance").json()

    assert (figures["invoiced"], figures["received"]) == ("1000.00", "953.50")
