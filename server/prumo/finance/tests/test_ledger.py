import datetime
from decimal import Decimal

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import count_queries, create_client
from prumo.finance.models import Transaction
from prumo.finance.services.ledger import create_payout_transactions
from prumo.finance.tests.factories import InvoiceFactory, TransactionFactory
from prumo.payouts.tests.factories import PayoutFactory

BODY = {"type": "out", "category": "Material", "amount": "684.90", "date": "2026-03-04"}


def create_payout_transaction(admin, **payout_values):
    payout = PayoutFactory(tenant=admin.tenant, **payout_values)
    [transaction] = create_payout_transactions(
        actor=admin, amounts_by_payout_id={payout.id: payout.amount}, date=payout.date_to
    )
    return transaction


def test_create_defaults_to_paid(admin):
    response = create_client(admin).post("/transactions", BODY)

    assert (response.status_code, response.json()["paid"]) == (201, True)


@pytest.mark.parametrize("amount", ["-1.00", "0", "1.005", "1000000000.00", "NaN"])
def test_create_rejects_an_invalid_amount_at_its_field(admin, amount):
    response = create_client(admin).post("/transactions", {**BODY, "amount": amount})

    assert list(response.json()["fields"]) == ["amount"]


def test_pay_dates_the_transaction_today(admin):
    transaction = TransactionFactory(tenant=admin.tenant, paid=False)

    body = create_client(admin).post(f"/transactions/{transaction.id}/pay").json()

    assert (body["paid"], body["date"]) == (True, str(admin.tenant.get_today()))


def test_pay_keeps_the_date_of_a_paid_transaction(admin):
    transaction = TransactionFactory(tenant=admin.tenant)

    body = create_client(admin).post(f"/transactions/{transaction.id}/pay").json()

    assert body["date"] == str(transaction.date)


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/pay")])
@pytest.mark.parametrize("owner_factory", [InvoiceFactory, PayoutFactory])
def test_linked_transaction_rejects_a_direct_change(admin, owner_factory, method, suffix):
    owner = owner_factory(tenant=admin.tenant)
    transaction = TransactionFactory(tenant=admin.tenant, **{owner.entity.value: owner})

    response = create_client(admin).generic(method, f"/transactions/{transaction.id}{suffix}")

    assert response.json()["code"] == "transaction_linked"


def test_payout_transaction_shows_the_current_name_of_its_payee(admin, provider):
    transaction = create_payout_transaction(admin, member=provider)
    provider.name = "Removed user"
    provider.save()

    response = create_client(admin).get(f"/transactions/{transaction.id}")

    assert response.json()["payee_name"] == "Removed user"
    assert "Diego" not in response.content.decode()


@pytest.mark.parametrize(("language", "expected_name"), [("en", "Labor"), ("pt-BR", "Mão de obra")])
def test_linked_transaction_has_its_category_in_the_language_of_the_reader(
    admin, language, expected_name
):
    transaction = create_payout_transaction(admin)

    body = create_client(admin, language).get(f"/transactions/{transaction.id}").json()

    assert body["category"] == expected_name


def test_category_filter_matches_a_linked_transaction(admin):
    transaction = create_payout_transaction(admin)

    rows = create_client(admin).get("/transactions", {"category": "Labor"}).json()["results"]

    assert [row["id"] for row in rows] == [str(transaction.id)]


def test_cash_flow_report_names_the_category_of_a_linked_transaction(admin):
    create_payout_transaction(admin)

    report = create_client(admin).get("/reports/cash-flow", {"date_from": "2026-03-01"}).json()

    assert [row["category"] for row in report["rows"]] == ["Labor"]


@pytest.mark.parametrize(
    "query",
    [{"type": "out"}, {"paid": "false"}, {"category": "Material"}, {"date_from": "2026-03-05"}],
)
def test_list_applies_a_filter(admin, query):
    TransactionFactory(tenant=admin.tenant)
    expected_transaction = TransactionFactory(
        tenant=admin.tenant, type="out", paid=False, category="Material", date="2026-03-05"
    )

    rows = create_client(admin).get("/transactions", query).json()["results"]

    assert [row["id"] for row in rows] == [str(expected_transaction.id)]


def test_totals_follow_the_filters_and_separate_unpaid_amounts(admin):
    contract = ContractFactory(tenant=admin.tenant)
    TransactionFactory(tenant=admin.tenant, amount="999.00")
    TransactionFactory(tenant=admin.tenant, contract=contract, amount="0.10")
    TransactionFactory(tenant=admin.tenant, contract=contract, amount="0.30", type="out")
    TransactionFactory(tenant=admin.tenant, contract=contract, amount="5.00", paid=False)

    response = create_client(admin).get("/transactions/totals", {"contract_id": contract.id})

    assert response.json() == {
        "paid_in": "0.10",
        "paid_out": "0.30",
        "paid_net": "-0.20",
        "unpaid_in": "5.00",
        "unpaid_out": "0.00",
    }


def test_categories_list_the_most_used_first(admin):
    TransactionFactory.create_batch(2, tenant=admin.tenant, category="Material", type="out")
    TransactionFactory(tenant=admin.tenant, category="Aluguel", date=datetime.date(2026, 4, 1))

    categories = create_client(admin).get("/transactions/categories").json()["categories"]

    assert categories == [{"type": "out", "name": "Material"}, {"type": "in", "name": "Aluguel"}]


def test_list_uses_a_fixed_number_of_queries(admin):
    for _ in range(3):
        create_payout_transaction(admin)
        TransactionFactory(tenant=admin.tenant, invoice=InvoiceFactory(tenant=admin.tenant))
    client = create_client(admin)

    assert count_queries(lambda: client.get("/transactions")) == 2


def test_delete_removes_a_manual_transaction(admin):
    transaction = TransactionFactory(tenant=admin.tenant, amount=Decimal("10.00"))

    create_client(admin).delete(f"/transactions/{transaction.id}")

    assert not Transaction.objects.exists()
