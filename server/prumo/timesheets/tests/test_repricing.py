import datetime
from decimal import Decimal

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.factories import MemberFactory
from prumo.timesheets.services.repricing import (
    MemberRateScope,
    PieceRateScope,
    count_repriceable_entries,
    reprice_pending_entries,
)
from prumo.timesheets.tests.client import approve_entries, create_entry, get_entry

MARCH_1 = datetime.date(2026, 3, 1)


def raise_hourly_rate(admin, member, effective_from=MARCH_1):
    MemberRateFactory(
        tenant=admin.tenant, member=member, effective_from=effective_from, hourly_rate=Decimal(60)
    )
    return reprice_pending_entries(actor=admin, scope=MemberRateScope(member, effective_from))


def test_new_rate_reprices_pending_entries_from_its_date(admin, provider):
    entries = [create_entry(provider, date=date) for date in ("2026-02-28", "2026-03-01")]

    raise_hourly_rate(admin, provider)

    assert [get_entry(admin, entry)["value"] for entry in entries] == ["200.00", "240.00"]


def test_new_rate_leaves_approved_entries_unchanged(admin, provider):
    entry = create_entry(provider)
    approve_entries(admin, entry)

    raise_hourly_rate(admin, provider)

    assert get_entry(admin, entry)["value"] == "200.00"


def test_late_entry_takes_the_rate_of_its_own_date(admin, provider):
    raise_hourly_rate(admin, provider)

    values = [create_entry(provider, date=date)["value"] for date in ("2026-02-28", "2026-03-04")]

    assert values == ["200.00", "240.00"]


def test_repricing_invalidates_the_version_that_an_approver_saw(admin, provider):
    entry = create_entry(provider)

    raise_hourly_rate(admin, provider)

    assert approve_entries(admin, entry)["failures"][0]["code"] == "stale_version"


def test_first_rates_cover_earlier_dates_and_select_one_daily(admin):
    member = MemberFactory(tenant=admin.tenant)
    morning = create_entry(member, date="2026-01-05", start="06:00", end="12:00")
    afternoon = create_entry(member, date="2026-01-05", start="13:00", end="19:00")

    raise_hourly_rate(admin, member)

    values = [get_entry(admin, entry)["value"] for entry in (morning, afternoon)]
    assert values == ["300.00", "360.00"]


def test_count_stops_at_the_next_rate(provider):
    MemberRateFactory(
        tenant=provider.tenant, member=provider, effective_from=datetime.date(2026, 4, 1)
    )
    for date in ("2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"):
        create_entry(provider, date=date)

    assert count_repriceable_entries(MemberRateScope(provider, MARCH_1)) == 2


def test_new_piece_rate_reprices_pending_piecework(admin, provider):
    contract = ContractFactory(tenant=admin.tenant, piece_rate=Decimal("12.50"))
    entry = create_entry(provider, kind="piecework", quantity="3", contract_id=contract.id)
    contract.piece_rate = Decimal(20)
    contract.save()

    reprice_pending_entries(actor=admin, scope=PieceRateScope(contract))

    assert get_entry(admin, entry)["value"] == "60.00"
