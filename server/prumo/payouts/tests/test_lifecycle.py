import datetime

import pytest

from prumo.audit.models import AuditLog
from prumo.core.entities import Entity
from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.finance.models import Transaction
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.payouts.models import Payout
from prumo.payouts.payout_document import build_payout_document
from prumo.payouts.tests.factories import PayoutFactory
from prumo.payouts.tests.support import create_entry, create_payout_path, get_owed, post_payout

ADJUSTMENTS = {"adjustments": [{"description": "Adiantamento", "amount": "-50.00"}]}


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def path(admin, provider):
    return create_payout_path(admin, provider)


def test_payment_dates_and_pays_the_transaction(client, path):
    client.post(f"{path}/pay", {"paid_on": "2026-04-05"})

    transaction = Transaction.objects.get()
    assert (transaction.paid, transaction.date) == (True, datetime.date(2026, 4, 5))


def test_payment_cannot_be_in_the_future(admin, client, path):
    tomorrow = admin.tenant.get_today() + datetime.timedelta(days=1)

    assert list(client.post(f"{path}/pay", {"paid_on": tomorrow}).json()["fields"]) == ["paid_on"]


def test_payment_notifies_the_payee(client, path, provider):
    client.post(f"{path}/pay")

    assert "200" in render_notification(Notification.objects.get(member=provider)).body


def test_concurrent_payments_are_recorded_once(transactional_db, admin, path):
    run_concurrently([lambda: create_client(admin).post(f"{path}/pay")] * 4)

    assert AuditLog.objects.filter(entity_type=Entity.PAYOUT, action="paid").count() == 1


def test_undo_makes_the_payout_and_its_transaction_unpaid(client, path):
    client.post(f"{path}/pay")

    payout = client.post(f"{path}/undo-payment").json()

    assert (payout["status"], payout["paid_on"]) == ("unpaid", None)
    assert not Transaction.objects.get().paid


def test_cancel_makes_the_work_owed_again(admin, client, path):
    client.post(f"{path}/cancel")

    assert (get_owed(admin)["amount"], Transaction.objects.count()) == ("200.00", 0)


@pytest.mark.parametrize(
    ("first_verb", "second_verb", "expected_code"),
    [
        ("pay", "cancel", "payout_paid"),
        ("pay", "adjust", "payout_paid"),
        ("cancel", "pay", "payout_cancelled"),
        ("cancel", "adjust", "payout_cancelled"),
    ],
)
def test_only_an_unpaid_payout_changes(client, path, first_verb, second_verb, expected_code):
    client.post(f"{path}/{first_verb}")

    assert client.post(f"{path}/{second_verb}", ADJUSTMENTS).json()["code"] == expected_code


def test_adjust_replaces_the_lines_and_the_transaction_amount(client, path):
    client.post(f"{path}/adjust", ADJUSTMENTS)

    payout = client.post(f"{path}/adjust", ADJUSTMENTS).json()

    assert (len(payout["adjustments"]), payout["amount"]) == (1, "150.00")
    assert str(Transaction.objects.get().amount) == "150.00"


def test_adjust_keeps_the_transaction_id(client, path):
    expected_id = Transaction.objects.get().id

    client.post(f"{path}/adjust", ADJUSTMENTS)

    assert Transaction.objects.get().id == expected_id


def test_payee_sees_the_entries_of_their_statement(path, provider):
    entries = create_client(provider).get(f"{path}/entries").json()["results"]

    assert [(entry["date"], entry["value"]) for entry in entries] == [("2026-03-04", "200.00")]


def test_statement_gives_the_quantity_of_piecework(admin, provider):
    create_entry(provider, kind="piecework", quantity="18.00")
    payout_id = post_payout(admin, provider).json()["id"]

    [entry] = create_client(provider).get(f"/payouts/{payout_id}/entries").json()["results"]

    assert entry["quantity"] == "18.00"


@pytest.mark.parametrize("suffix", ["", "/entries", "/pdf"])
def test_staff_cannot_open_the_statement_of_a_colleague(path, staff, suffix):
    assert create_client(staff).get(path + suffix).status_code == 404


def test_document_lists_the_work_and_the_adjustments(client, path):
    client.post(f"{path}/adjust", ADJUSTMENTS)

    work, adjustments = build_payout_document(Payout.objects.get()).tables

    assert (work.rows[0][1], adjustments.rows[0][0]) == ("08:00–12:00", "Adiantamento")


def test_pdf_route_serves_a_pdf(client, path):
    assert client.get(f"{path}/pdf").content.startswith(b"%PDF")


def test_list_query_count(admin, client):
    PayoutFactory.create_batch(5, tenant=admin.tenant)

    assert count_queries(lambda: client.get("/payouts")) == 3
