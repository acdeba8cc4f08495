import datetime

from prumo.core.tests.client import create_client
from prumo.finance.tests.factories import InvoiceFactory
from prumo.payouts.tests.support import create_entry, create_payout_path, get_owed, put_settlement
from prumo.timesheets.models import EntryStatus, TimeEntry


def get_flags():
    return list(
        TimeEntry.objects.order_by("date").values_list("paid_externally", "billed_externally")
    )


def test_settled_work_is_not_owed(admin, provider):
    create_entry(provider, day=4)
    create_entry(provider, day=5)

    put_settlement(admin, paid_through="2026-03-04")

    assert get_owed(admin)["amount"] == "200.00"


def test_paid_and_billed_dates_are_independent(admin, provider):
    create_entry(provider, day=4)
    create_entry(provider, day=5)

    put_settlement(admin, paid_through="2026-03-04", billed_through="2026-03-05")

    assert get_flags() == [(True, True), (False, True)]


def test_pending_history_is_settled_before_its_approval(admin, provider):
    create_entry(provider, status=EntryStatus.PENDING)

    put_settlement(admin, paid_through="2026-03-31")

    assert get_flags() == [(True, False)]


def test_earlier_date_makes_later_work_owed_again(admin, provider):
    create_entry(provider, day=4)
    create_entry(provider, day=5)
    put_settlement(admin, paid_through="2026-03-31", billed_through="2026-03-31")

    put_settlement(admin, paid_through="2026-03-04", billed_through=None)

    assert get_flags() == [(True, False), (False, False)]


def test_saving_again_settles_history_that_was_added_since(admin, provider):
    put_settlement(admin, paid_through="2026-03-31")
    create_entry(provider)

    put_settlement(admin, paid_through="2026-03-31")

    assert get_flags() == [(True, False)]


def test_canceled_payout_leaves_settled_work_settled(admin, provider):
    path = create_payout_path(admin, provider)
    put_settlement(admin, paid_through="2026-03-31")

    create_client(admin).post(f"{path}/cancel")

    assert get_owed(admin)["amount"] == "0.00"


def test_canceled_payout_releases_work_that_was_logged_after_the_settlement(admin, provider):
    put_settlement(admin, paid_through="2026-03-31")
    path = create_payout_path(admin, provider)

    create_client(admin).post(f"{path}/cancel")

    assert get_owed(admin)["amount"] == "200.00"


def test_canceled_invoice_leaves_settled_work_settled(admin, provider):
    invoice = InvoiceFactory(tenant=admin.tenant)
    create_entry(provider, contract=invoice.contract, invoice=invoice)
    put_settlement(admin, billed_through="2026-03-31")
    client = create_client(admin)

    client.post(f"/invoices/{invoice.id}/cancel")

    figures = client.get(f"/contracts/{invoice.contract_id}/finance").json()
    assert figures["unbilled_value"] == "0.00"


def test_future_date_is_refused(admin):
    tomorrow = admin.tenant.get_today() + datetime.timedelta(days=1)

    assert list(put_settlement(admin, billed_through=tomorrow).json()["fields"]) == [
        "billed_through"
    ]


def test_settled_entry_in_an_unpaid_payout_does_not_count_as_paid(admin, provider):
    create_payout_path(admin, provider)

    put_settlement(admin, paid_through="2026-03-31")

    assert create_client(provider).get("/time-entries/summary").json()["paid_value"] == "0.00"
