import datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory, TenantFactory
from prumo.finance.models import Transaction
from prumo.payouts.models import Payout
from prumo.payouts.tests.support import MARCH, create_entry, get_owed, post_payout
from prumo.timesheets.models import EntryStatus

ADVANCE = {"description": "Adiantamento", "amount": "-50.00"}
REFUND = {"description": "Combustível", "amount": "32.45"}


def test_payout_sums_the_approved_entries_of_its_period(admin, provider):
    create_entry(provider, day=1)
    create_entry(provider, day=31, value=Decimal("9.19"))

    payout = post_payout(admin, provider).json()

    assert (payout["amount"], payout["entry_count"], payout["minutes"]) == ("209.19", 2, 480)


@pytest.mark.parametrize(
    "values",
    [
        {"status": EntryStatus.PENDING},
        {"status": EntryStatus.REJECTED},
        {"paid_externally": True},
        {"date": datetime.date(2026, 4, 1)},
    ],
    ids=str,
)
def test_entry_is_not_payable(admin, provider, values):
    create_entry(provider, **values)

    assert post_payout(admin, provider).json()["code"] == "nothing_to_pay"


def test_payout_leaves_the_work_of_others_owed(admin, provider, staff):
    create_entry(provider)
    create_entry(staff)

    post_payout(admin, provider)

    assert [work["member_name"] for work in get_owed(admin)["members"]] == [staff.name]


def test_second_payout_finds_nothing(admin, provider):
    create_entry(provider)
    post_payout(admin, provider)

    assert post_payout(admin, provider).json()["code"] == "nothing_to_pay"


def test_payout_creates_an_unpaid_out_transaction_with_its_adjustments(admin, provider):
    create_entry(provider)

    post_payout(admin, provider, adjustments=[ADVANCE, REFUND])

    transaction = Transaction.objects.get()
    assert (transaction.type, transaction.paid, str(transaction.amount)) == ("out", False, "182.45")


def test_deductions_cannot_exceed_the_work(admin, provider):
    create_entry(provider, value=Decimal("49.99"))

    assert post_payout(admin, provider, adjustments=[ADVANCE]).json()["code"] == "payout_negative"


def test_advance_may_cover_the_whole_payout(admin, provider):
    create_entry(provider, value=Decimal("50.00"))

    assert post_payout(admin, provider, adjustments=[ADVANCE]).json()["amount"] == "0.00"


def test_payroll_member_gets_no_payout(admin):
    member = MemberFactory(tenant=admin.tenant, paid_through_payroll=True)
    create_entry(member)

    assert post_payout(admin, member).json()["code"] == "paid_through_payroll"


def test_member_of_another_tenant_is_refused(admin):
    response = post_payout(admin, MemberFactory(tenant=TenantFactory()))

    assert list(response.json()["fields"]) == ["member_id"]


def test_reversed_period_is_refused(admin, provider):
    assert list(post_payout(admin, provider, date_to="2026-02-01").json()["fields"]) == ["date_to"]


def test_batch_gives_each_person_their_own_entries(admin, provider, staff):
    entries = [create_entry(provider), create_entry(provider, day=5), create_entry(staff)]

    batch = create_client(admin).post("/payouts/batch", MARCH).json()

    assert batch == {"payout_count": 2, "amount": "600.00"}
    for entry in entries:
        entry.refresh_from_db()
        assert entry.payout.member == entry.member


def test_batch_skips_payroll_members(admin):
    create_entry(MemberFactory(tenant=admin.tenant, paid_through_payroll=True))

    assert create_client(admin).post("/payouts/batch", MARCH).json()["code"] == "nothing_to_pay"


def test_retried_batch_returns_the_first_payouts(admin, provider):
    create_entry(provider)
    body = {**MARCH, "client_id": uuid4()}
    first_response = create_client(admin).post("/payouts/batch", body)

    response = create_client(admin).post("/payouts/batch", body)

    assert (response.status_code, response.json()) == (200, first_response.json())


@pytest.mark.parametrize("member_count", [1, 5])
def test_batch_query_count(admin, member_count):
    for member in MemberFactory.create_batch(member_count, tenant=admin.tenant):
        create_entry(member)
    client = create_client(admin)

    assert count_queries(lambda: client.post("/payouts/batch", MARCH)) == 10


def test_concurrent_requests_pay_an_entry_once(transactional_db, admin, provider):
    create_entry(provider)
    requests = [
        lambda: post_payout(admin, provider),
        lambda: create_client(admin).post("/payouts/batch", MARCH),
    ]

    responses = run_concurrently(requests * 3)

    assert sorted(response.status_code for response in responses) == [201] + [422] * 5
    assert (Payout.objects.count(), Transaction.objects.count()) == (1, 1)


@pytest.mark.parametrize("round_index", range(3))
def test_concurrent_reopen_and_payout_never_both_succeed(
    transactional_db, admin, provider, round_index
):
    entry = create_entry(provider)

    run_concurrently(
        [
            lambda: post_payout(admin, provider),
            lambda: create_client(admin).post(f"/time-entries/{entry.id}/reopen"),
        ]
    )

    entry.refresh_from_db()
    assert (entry.status, bool(entry.payout_id)) in [("approved", True), ("pending", False)]


@pytest.mark.parametrize("path", ["/payouts", "/payouts/batch"])
def test_work_that_changed_since_the_preview_is_refused(admin, provider, path):
    create_entry(provider, day=4)
    create_entry(provider, day=5)
    body = {**MARCH, "member_id": provider.id, "expected_value": "200.00"}

    assert create_client(admin).post(path, body).json()["code"] == "payable_work_changed"


def test_expected_value_excludes_the_adjustments(admin, provider):
    create_entry(provider)

    response = post_payout(admin, provider, expected_value="200.00", adjustments=[ADVANCE])

    assert response.json()["amount"] == "150.00"


def test_expected_value_of_a_batch_is_the_total_of_everyone(admin, provider, staff):
    create_entry(provider)
    create_entry(staff)

    response = create_client(admin).post("/payouts/batch", {**MARCH, "expected_value": "400.00"})

    assert response.status_code == 201
