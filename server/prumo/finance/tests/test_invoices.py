import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import (
    clear_connection_tenant,
    count_queries,
    create_client,
    run_concurrently,
)
from prumo.finance.models import Transaction
from prumo.finance.tasks import send_overdue_notifications
from prumo.finance.tests.factories import InvoiceFactory
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification

BODY = {"amount": "1000.00", "issued_on": "2026-03-01", "due_on": "2026-03-31"}


@pytest.fixture(autouse=True)
def _freeze_on_march_4(time_machine):
    time_machine.move_to("2026-03-04T22:00:00-03:00")


@pytest.fixture
def invoice(tenant):
    return InvoiceFactory(tenant=tenant, status="issued")


def test_create_returns_a_numbered_draft(admin):
    body = {**BODY, "contract_id": ContractFactory(tenant=admin.tenant).id}

    created = create_client(admin).post("/invoices", body).json()

    assert (created["status"], created["number"]) == ("draft", "2026-001")


def test_concurrent_creates_get_consecutive_numbers(transactional_db, admin):
    body = {**BODY, "contract_id": ContractFactory(tenant=admin.tenant).id}
    client = create_client(admin)

    responses = run_concurrently([lambda: client.post("/invoices", body)] * 3)

    numbers = sorted(response.json()["number"] for response in responses)
    assert numbers == ["2026-001", "2026-002", "2026-003"]


def test_canceled_draft_stays_listed_with_its_number(admin):
    draft = InvoiceFactory(tenant=admin.tenant)
    client = create_client(admin)

    client.post(f"/invoices/{draft.id}/cancel")

    [row] = client.get("/invoices").json()["results"]
    assert (row["status"], row["number"]) == ("cancelled", draft.number)


def test_create_rejects_a_due_date_before_the_issue_date(admin):
    body = {**BODY, "contract_id": ContractFactory(tenant=admin.tenant).id, "due_on": "2026-02-28"}

    assert list(create_client(admin).post("/invoices", body).json()["fields"]) == ["due_on"]


def test_update_checks_the_due_date_against_the_stored_issue_date(admin):
    draft = InvoiceFactory(tenant=admin.tenant)

    response = create_client(admin).patch(f"/invoices/{draft.id}", {"due_on": "2026-02-28"})

    assert list(response.json()["fields"]) == ["due_on"]


@pytest.mark.parametrize(
    ("status", "method", "suffix", "expected_code"),
    [
        ("draft", "POST", "/pay", "invoice_not_open"),
        ("draft", "GET", "/pdf", "invoice_not_issued"),
        ("issued", "PATCH", "", "invoice_not_draft"),
        ("issued", "POST", "/undo-payment", "invoice_not_paid"),
        ("paid", "POST", "/cancel", "invoice_not_open"),
        ("cancelled", "POST", "/issue", "invoice_not_draft"),
        ("cancelled", "POST", "/pay", "invoice_not_open"),
    ],
)
def test_status_rejects_an_invalid_action(admin, status, method, suffix, expected_code):
    invoice = InvoiceFactory(tenant=admin.tenant, status=status)

    response = create_client(admin).generic(method, f"/invoices/{invoice.id}{suffix}")

    assert response.json()["code"] == expected_code


def test_pay_creates_a_paid_in_transaction_dated_today(admin, invoice):
    client = create_client(admin)

    client.post(f"/invoices/{invoice.id}/pay")

    [row] = client.get("/transactions").json()["results"]
    assert (row["type"], row["amount"], row["paid"]) == ("in", "1000.00", True)
    assert (row["date"], row["invoice_id"]) == ("2026-03-04", str(invoice.id))


def test_pay_records_the_date_and_the_amount_received(admin, invoice):
    payment = {"paid_on": "2026-03-02", "amount_received": "953.50"}

    body = create_client(admin).post(f"/invoices/{invoice.id}/pay", payment).json()

    assert body.items() >= {**payment, "status": "paid", "amount": "1000.00"}.items()


@pytest.mark.parametrize("payment", [{"paid_on": "2026-03-05"}, {"amount_received": "1000.01"}])
def test_pay_rejects_an_impossible_payment_at_its_field(admin, invoice, payment):
    response = create_client(admin).post(f"/invoices/{invoice.id}/pay", payment)

    assert response.json()["fields"].keys() == payment.keys()


def test_concurrent_payments_create_one_transaction(transactional_db, admin, invoice):
    client = create_client(admin)

    responses = run_concurrently([lambda: client.post(f"/invoices/{invoice.id}/pay")] * 6)

    assert {response.status_code for response in responses} == {200}
    assert Transaction.objects.count() == 1


def test_pay_rejects_a_second_payment_with_another_amount(admin, invoice):
    client = create_client(admin)
    client.post(f"/invoices/{invoice.id}/pay")

    response = client.post(f"/invoices/{invoice.id}/pay", {"amount_received": "900.00"})

    assert response.json()["code"] == "invoice_already_paid"


def test_undo_payment_removes_the_transaction(admin, invoice):
    client = create_client(admin)
    client.post(f"/invoices/{invoice.id}/pay")

    body = client.post(f"/invoices/{invoice.id}/undo-payment").json()

    assert (body["status"], body["paid_on"], Transaction.objects.count()) == ("issued", None, 0)


@pytest.mark.parametrize(
    ("due_on", "expected_status"), [("2026-03-04", "issued"), ("2026-03-03", "overdue")]
)
def test_overdue_starts_the_day_after_the_due_date_in_the_tenant_zone(
    admin, due_on, expected_status
):
    invoice = InvoiceFactory(tenant=admin.tenant, status="issued", due_on=due_on)

    assert create_client(admin).get(f"/invoices/{invoice.id}").json()["status"] == expected_status


def test_status_filter_separates_overdue_from_issued(admin, invoice):
    overdue_invoice = InvoiceFactory(tenant=admin.tenant, status="issued", due_on="2026-03-03")

    rows = create_client(admin).get("/invoices", {"status": "overdue"}).json()["results"]

    assert [row["id"] for row in rows] == [str(overdue_invoice.id)]


def test_totals_count_only_open_invoices(admin, invoice):
    InvoiceFactory(tenant=admin.tenant, status="issued", due_on="2026-03-03", amount="250.50")
    InvoiceFactory(tenant=admin.tenant, status="draft", due_on="2026-03-03")

    assert create_client(admin).get("/invoices/totals").json() == {
        "receivable_amount": "1250.50",
        "receivable_count": 2,
        "overdue_amount": "250.50",
        "overdue_count": 1,
    }


def test_overdue_task_notifies_only_admins_and_only_once(admin, staff, invoice):
    InvoiceFactory(tenant=admin.tenant, status="issued", due_on="2026-03-03", number="2026-007")

    with clear_connection_tenant():
        send_overdue_notifications()
        send_overdue_notifications()

    notification = Notification.objects.get()
    assert notification.member == admin
    assert "2026-007" in render_notification(notification).title


def test_list_uses_a_fixed_number_of_queries(admin):
    InvoiceFactory.create_batch(3, tenant=admin.tenant)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/invoices")) == 2
