import datetime
from decimal import Decimal

import pytest

from prumo.contracts.models import ContractStatus
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.periods import Period
from prumo.core.tests.client import count_queries, create_client
from prumo.finance.tests.factories import TransactionFactory
from prumo.reports.buckets import list_buckets
from prumo.reports.tests.support import MARCH, get_march_date, get_report
from prumo.timesheets.tests.factories import TimeEntryFactory
from prumo.warehouse.tests.factories import StockItemFactory, StockMovementFactory

REPORT_NAMES = [
    "hours-by-person",
    "contract-progress",
    "time-entries",
    "cash-flow",
    "stock-movements",
]


def test_approved_and_pending_are_apart_and_rejected_is_left_out(tenant, admin, provider):
    for day, status in enumerate(["approved", "pending", "pending", "rejected"], start=1):
        TimeEntryFactory(tenant=tenant, member=provider, date=get_march_date(day), status=status)

    totals = get_report(admin, "hours-by-person")["totals"]

    assert (totals["approved_value"], totals["pending_value"]) == ("200.00", "400.00")


def test_hours_add_up_past_a_day(tenant, admin, provider):
    for day in (2, 3, 4):
        TimeEntryFactory(tenant=tenant, member=provider, date=get_march_date(day), minutes=540)

    [row] = get_report(admin, "hours-by-person")["rows"]

    assert row["work"]["pending_hours"] == "27.00"


def test_period_includes_both_of_its_dates(tenant, admin, provider):
    for day in (1, 2, 3, 4):
        TimeEntryFactory(tenant=tenant, member=provider, date=get_march_date(day))

    report = get_report(admin, "time-entries", date_from="2026-03-02", date_to="2026-03-03")

    assert [row["date"] for row in report["rows"]] == ["2026-03-03", "2026-03-02"]


def test_period_defaults_to_the_current_month(tenant, admin):
    report = create_client(admin).get("/reports/hours-by-person").json()

    assert report["date_from"] == tenant.get_today().replace(day=1).isoformat()


def test_reversed_period_is_refused(admin):
    assert "date_to" in get_report(admin, "cash-flow", date_to="2026-02-01")["fields"]


@pytest.mark.parametrize("name", ["hours-by-person", "time-entries"])
def test_provider_sees_only_their_own_work(tenant, provider, name):
    TimeEntryFactory(tenant=tenant, member=provider)
    TimeEntryFactory(tenant=tenant)

    report = get_report(provider, name)

    assert [row["member_id"] for row in report["rows"]] == [str(provider.id)]
    assert report["totals"]["pending_value"] == "200.00"


def test_entry_totals_cover_every_page(tenant, admin):
    TimeEntryFactory.create_batch(3, tenant=tenant)

    report = get_report(admin, "time-entries", limit=1)

    assert (len(report["rows"]), report["totals"]["pending_count"]) == (1, 3)


def test_contract_shows_the_period_beside_its_whole_consumption(tenant, admin):
    contract = ContractFactory(tenant=tenant)
    for date in (datetime.date(2026, 2, 4), get_march_date(4)):
        TimeEntryFactory(tenant=tenant, contract=contract, date=date, status="approved")

    [row] = get_report(admin, "contract-progress")["rows"]

    assert row["work"]["approved_value"] == "200.00"
    assert row["contract"]["consumed_value"] == "400.00"


def test_closed_contract_is_listed_only_with_work_in_the_period(tenant, admin):
    worked_contract, _ = ContractFactory.create_batch(
        2, tenant=tenant, status=ContractStatus.CLOSED
    )
    TimeEntryFactory(tenant=tenant, contract=worked_contract)

    rows = get_report(admin, "contract-progress")["rows"]

    assert [row["contract"]["id"] for row in rows] == [str(worked_contract.id)]


def test_cash_flow_balances_count_only_paid_transactions(tenant, admin):
    TransactionFactory(tenant=tenant, date=datetime.date(2026, 2, 1), amount=Decimal(500))
    TransactionFactory(tenant=tenant, type="out", amount=Decimal(120))
    TransactionFactory(tenant=tenant, paid=False)

    report = get_report(admin, "cash-flow")

    assert (report["opening_balance"], report["closing_balance"]) == ("500.00", "380.00")


def test_stock_report_totals_each_type_of_movement(tenant, admin):
    item = StockItemFactory(tenant=tenant)
    created_at = datetime.datetime(2026, 3, 4, 15, tzinfo=datetime.UTC)
    for movement_type, difference in [("in", 10), ("out", -3), ("out", -1), ("adjust", -2)]:
        StockMovementFactory(
            tenant=tenant,
            item=item,
            type=movement_type,
            difference=difference,
            created_at=created_at,
        )

    [row] = get_report(admin, "stock-movements")["rows"]

    assert (row["in_qty"], row["out_qty"], row["adjust_qty"]) == ("10.00", "4.00", "-2.00")


def test_late_evening_movement_counts_on_the_local_date(tenant, admin):
    created_at = datetime.datetime(2026, 3, 31, 22, tzinfo=tenant.zone_info)
    StockMovementFactory(tenant=tenant, created_at=created_at)

    assert get_report(admin, "stock-movements")["series"][-1]["in_count"] == 1


@pytest.mark.parametrize(
    ("date_to", "expected_count"), [("2026-02-14", 31), ("2026-02-15", 2), ("2030-01-01", 5)]
)
def test_longer_periods_are_charted_by_month_then_by_year(date_to, expected_count):
    period = Period(datetime.date(2026, 1, 15), datetime.date.fromisoformat(date_to))

    assert len(list_buckets(period)) == expected_count


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_query_count_does_not_grow_with_the_rows(tenant, admin, name):
    def add_records():
        TimeEntryFactory(tenant=tenant, contract=ContractFactory(tenant=tenant))
        TransactionFactory(tenant=tenant)
        StockMovementFactory(
            tenant=tenant, created_at=datetime.datetime(2026, 3, 4, tzinfo=datetime.UTC)
        )

    add_records()
    expected_count = count_queries(lambda: get_report(admin, name))
    add_records()

    assert count_queries(lambda: get_report(admin, name)) == expected_count


def test_movement_list_covers_the_same_local_dates_as_the_stock_report(tenant, admin):
    for instant in ("2026-02-28T23:30-03:00", "2026-03-31T23:30-03:00", "2026-04-01T00:00-03:00"):
        StockMovementFactory(tenant=tenant, created_at=datetime.datetime.fromisoformat(instant))

    movements = create_client(admin).get("/stock-movements", MARCH).json()["results"]

    [row] = get_report(admin, "stock-movements")["rows"]
    assert [movement["item_id"] for movement in movements] == [row["item_id"]]
