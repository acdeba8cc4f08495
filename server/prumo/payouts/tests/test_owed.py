from prumo.core.tests.client import count_queries, create_client
from prumo.core.tests.factories import MemberFactory
from prumo.payouts.tests.support import create_entry, create_payout_path, get_owed
from prumo.timesheets.models import EntryStatus


def test_owed_totals_approved_work_and_counts_pending_entries(admin, provider):
    create_entry(provider, day=2)
    create_entry(provider, day=9)
    create_entry(provider, day=10, status=EntryStatus.PENDING)

    assert get_owed(admin)["members"] == [
        {
            "member_id": str(provider.id),
            "member_name": provider.name,
            "amount": "400.00",
            "minutes": 480,
            "entry_count": 2,
            "first_date": "2026-03-02",
            "last_date": "2026-03-09",
            "pending_count": 1,
        }
    ]


def test_first_date_reaches_an_older_pending_entry(admin, provider):
    create_entry(provider, day=2, status=EntryStatus.PENDING)
    create_entry(provider, day=9)

    assert get_owed(admin)["members"][0]["first_date"] == "2026-03-02"


def test_owed_keeps_to_the_period(admin, provider):
    create_entry(provider, day=2)
    create_entry(provider, day=9)

    assert get_owed(admin, {"date_to": "2026-03-08"})["amount"] == "200.00"


def test_payroll_member_is_not_owed(admin):
    create_entry(MemberFactory(tenant=admin.tenant, paid_through_payroll=True))

    assert get_owed(admin)["members"] == []


def test_deactivated_member_is_still_owed(admin):
    create_entry(MemberFactory(tenant=admin.tenant, active=False))

    assert get_owed(admin)["amount"] == "200.00"


def test_payout_moves_work_from_owed_to_unpaid(admin, provider):
    create_payout_path(admin, provider)

    owed = get_owed(admin)
    assert (owed["amount"], owed["unpaid_payout_amount"]) == ("0.00", "200.00")


def test_staff_see_nothing_owed_to_others(admin, staff, provider):
    create_payout_path(admin, provider)
    create_entry(provider, day=5)

    owed = get_owed(staff, {"member_id": provider.id})

    assert (owed["members"], owed["unpaid_payout_count"]) == ([], 0)


def test_owed_query_count(admin):
    for member in MemberFactory.create_batch(5, tenant=admin.tenant):
        create_entry(member)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/payouts/owed")) == 5
