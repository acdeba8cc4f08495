"""Every view of the same records gives the same total, to the cent."""

import datetime
from decimal import Decimal

from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import MemberFactory
from prumo.finance.tests.factories import TransactionFactory
from prumo.reports.tests.support import MARCH, get_export_records, get_report
from prumo.timesheets.tests.factories import TimeEntryFactory

AMOUNTS = st.decimals("0.01", "999999999.99", places=2)

DATES = st.dates(datetime.date(2026, 2, 27), datetime.date(2026, 4, 2))
ENTRIES = st.fixed_dictionaries(
    {
        "date": DATES,
        "value": AMOUNTS,
        "status": st.sampled_from(["approved", "pending", "rejected"]),
    }
)
TRANSACTIONS = st.fixed_dictionaries(
    {
        "date": DATES,
        "amount": AMOUNTS,
        "type": st.sampled_from(["in", "out"]),
        "paid": st.booleans(),
        "category": st.sampled_from(["Serviços", "Material"]),
    }
)


def sum_column(rows, name):
    return sum(Decimal(row[name] or 0) for row in rows)


def sum_net_amount(rows, name):
    return sum(Decimal(row[name]) * (1 if row["type"] == "in" else -1) for row in rows)


def filter_rows(rows, **values):
    return [row for row in rows if values.items() <= row.items()]


def collect_work_totals(admin, status):
    client = create_client(admin)
    listed_entries = client.get("/time-entries", MARCH | {"status": status}).json()["results"]
    exported_entries = get_export_records(admin, "time-entries")
    totals = {
        "summary": Decimal(client.get("/time-entries/summary", MARCH).json()[status]["value"]),
        "list": sum_column(listed_entries, "value"),
        "entry export": sum_column(filter_rows(exported_entries, Status=status.title()), "Value"),
    }
    for name in ("hours-by-person", "contract-progress", "time-entries"):
        totals[name] = Decimal(get_report(admin, name)["totals"][f"{status}_value"])
    for name in ("hours-by-person", "contract-progress"):
        records = get_export_records(admin, name)
        totals[f"{name} export"] = sum_column(records, f"{status.title()} value")
    return totals


def collect_cash_totals(admin):
    client = create_client(admin)
    report = get_report(admin, "cash-flow")
    listed_transactions = client.get("/transactions", MARCH | {"paid": True}).json()["results"]
    return {
        "dashboard": Decimal(client.get("/transactions/totals", MARCH).json()["paid_net"]),
        "list": sum_net_amount(listed_transactions, "amount"),
        "report": Decimal(report["totals"]["paid_net"]),
        "report rows": sum_net_amount(report["rows"], "paid_amount"),
        "chart": sum_column(report["series"], "paid_in") - sum_column(report["series"], "paid_out"),
        "export": sum_column(get_export_records(admin, "cash-flow"), "Paid amount"),
    }


@settings(max_examples=12)
@given(
    entries=st.lists(ENTRIES, min_size=3, max_size=15),
    status=st.sampled_from(["approved", "pending"]),
)
def test_work_totals_agree(tenant, admin, entries, status):
    march_entries = [entry for entry in entries if entry["date"].month == 3]
    expected_total = sum_column(filter_rows(march_entries, status=status), "value")
    with transaction.atomic():
        contracts = ContractFactory.create_batch(2, tenant=tenant)
        members = MemberFactory.create_batch(3, tenant=tenant, user=None)
        for index, entry in enumerate(entries):
            hours = {"start": f"{index:02}:00", "end": f"{index + 1:02}:00", "minutes": 60}
            references = {"member": members[index % 3], "contract": contracts[index % 2]}
            TimeEntryFactory(tenant=tenant, **references, **hours, **entry)
        totals = collect_work_totals(admin, status)
        transaction.set_rollback(True)

    assert totals == dict.fromkeys(totals, expected_total)


@settings(max_examples=12)
@given(transactions=st.lists(TRANSACTIONS, min_size=3, max_size=15))
def test_cash_totals_agree(tenant, admin, transactions):
    march_transactions = [item for item in transactions if item["date"].month == 3]
    expected_total = sum_net_amount(filter_rows(march_transactions, paid=True), "amount")
    with transaction.atomic():
        for values in transactions:
            TransactionFactory(tenant=tenant, **values)
        totals = collect_cash_totals(admin)
        transaction.set_rollback(True)

    assert totals == dict.fromkeys(totals, expected_total)
