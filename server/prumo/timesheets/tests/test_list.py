import datetime

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import count_queries, create_client
from prumo.orders.tests.factories import OrderFactory
from prumo.payouts.tests.factories import PayoutFactory
from prumo.timesheets.tests.client import create_entry, reject_entries
from prumo.timesheets.tests.factories import TimeEntryFactory


def list_entries(actor, **query):
    return create_client(actor).get("/time-entries", query).json()["results"]


def get_summary(actor, **query):
    return create_client(actor).get("/time-entries/summary", query).json()


def test_list_is_newest_first(provider):
    create_entry(provider, date="2026-03-04")
    create_entry(provider, date="2026-03-05")
    create_entry(provider, date="2026-03-04", start="13:00", end="15:00")

    assert [(entry["date"], entry["start"]) for entry in list_entries(provider)] == [
        ("2026-03-05", "08:00"),
        ("2026-03-04", "13:00"),
        ("2026-03-04", "08:00"),
    ]


def test_provider_sees_no_entry_of_a_colleague(staff, provider):
    create_entry(staff)

    assert list_entries(provider, member_id=staff.id) == []


@pytest.mark.parametrize(
    "name", ["member_id", "contract_id", "order_id", "status", "date_from", "date_to"]
)
def test_filter_keeps_only_matching_entries(admin, name):
    tenant = admin.tenant
    entry = TimeEntryFactory(
        tenant=tenant,
        contract=ContractFactory(tenant=tenant),
        order=OrderFactory(tenant=tenant),
        status="approved",
    )
    day_offset = -1 if name == "date_from" else 1
    TimeEntryFactory(tenant=tenant, date=entry.date + datetime.timedelta(days=day_offset))
    value = entry.date if name.startswith("date") else getattr(entry, name)

    assert [row["id"] for row in list_entries(admin, **{name: value})] == [str(entry.id)]


def test_reviewable_filter_leaves_out_the_own_entries_of_staff(staff, provider):
    create_entry(staff)
    create_entry(provider)

    assert get_summary(staff, reviewable=True)["pending"]["count"] == 1


def test_row_carries_its_labels(admin, provider):
    contract, order = ContractFactory(tenant=admin.tenant), OrderFactory(tenant=admin.tenant)
    TimeEntryFactory(tenant=admin.tenant, member=provider, contract=contract, order=order)

    [row] = list_entries(admin)

    assert (row["member_name"], row["contract_name"], row["order_number"]) == (
        provider.name,
        contract.customer,
        order.number,
    )


def test_day_total_covers_entries_on_other_pages(admin):
    TimeEntryFactory.create_batch(3, tenant=admin.tenant)

    assert list_entries(admin, limit=1)[0]["day_minutes"] == 720


@pytest.mark.parametrize(("query", "expected_minutes"), [({}, 240), ({"status": "rejected"}, 60)])
def test_day_total_counts_rejected_entries_only_when_asked(
    admin, provider, query, expected_minutes
):
    create_entry(provider)
    reject_entries(admin, create_entry(provider, start="13:00", end="14:00"))

    assert list_entries(admin, **query)[0]["day_minutes"] == expected_minutes


@pytest.mark.parametrize("entry_count", [1, 10])
def test_list_query_count_with_every_flag_source(admin, entry_count):
    TimeEntryFactory.create_batch(
        entry_count,
        tenant=admin.tenant,
        contract=ContractFactory(tenant=admin.tenant),
        order=OrderFactory(tenant=admin.tenant),
        checkin_lat=-23.5,
        checkin_lng=-46.6,
    )
    client = create_client(admin)

    assert count_queries(lambda: client.get("/time-entries")) == 7


def test_summary_totals_each_status(admin):
    for status in ("pending", "approved", "approved"):
        TimeEntryFactory(tenant=admin.tenant, status=status)

    assert get_summary(admin) == {
        "pending": {"count": 1, "minutes": 240, "value": "200.00"},
        "approved": {"count": 2, "minutes": 480, "value": "400.00"},
        "rejected": {"count": 0, "minutes": 0, "value": "0.00"},
        "paid_value": "0.00",
    }


def test_paid_value_counts_approved_work_in_paid_payouts_or_paid_externally(admin):
    tenant = admin.tenant
    for payout_status in ("paid", "unpaid"):
        payout = PayoutFactory(tenant=tenant, status=payout_status)
        TimeEntryFactory(tenant=tenant, status="approved", payout=payout)
    for status in ("approved", "pending"):
        TimeEntryFactory(tenant=tenant, status=status, paid_externally=True)

    assert get_summary(admin)["paid_value"] == "400.00"
