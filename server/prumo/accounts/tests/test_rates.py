import datetime
from decimal import Decimal

import pytest
import time_machine

from prumo.accounts.models import MemberRate
from prumo.audit.models import AuditLog
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import MemberFactory
from prumo.timesheets.tests.factories import TimeEntryFactory


def set_hourly_rate(admin, member, rate, effective_from):
    body = {"hourly_rate": rate, "rates_effective_from": effective_from}
    return create_client(admin).patch(f"/members/{member.id}", body)


def correct_first_hourly_rate(admin, member, rate):
    body = {"hourly_rate": rate, "corrects_first_rates": True}
    return create_client(admin).patch(f"/members/{member.id}", body)


def get_history(admin, member):
    rows = create_client(admin).get(f"/members/{member.id}/rates").json()["results"]
    return [(row["effective_from"], row["hourly_rate"], row["daily_rate"]) for row in rows]


def create_entry(member, date, **values):
    date = datetime.date.fromisoformat(date)
    return TimeEntryFactory(tenant=member.tenant, member=member, date=date, **values)


def get_value(entry):
    entry.refresh_from_db()
    return entry.value


def test_change_keeps_the_history_and_the_omitted_rate(admin, provider):
    set_hourly_rate(admin, provider, "60", "2026-03-01")

    assert get_history(admin, provider) == [
        ("2026-03-01", "60.00", "300.00"),
        ("2026-01-01", "50.00", "300.00"),
    ]


@time_machine.travel("2026-03-05T01:00Z")
def test_change_starts_today_in_the_tenant_zone_by_default(admin, provider):
    create_client(admin).patch(f"/members/{provider.id}", {"hourly_rate": "60"})

    assert get_history(admin, provider)[0][0] == "2026-03-04"


def test_second_change_on_one_date_replaces_the_first(admin, provider):
    set_hourly_rate(admin, provider, "60", "2026-03-01")
    set_hourly_rate(admin, provider, "65", "2026-03-01")

    assert [row[1] for row in get_history(admin, provider)] == ["65.00", "50.00"]


def test_restoring_the_previous_rates_deletes_the_change(admin, provider):
    set_hourly_rate(admin, provider, "60", "2026-03-01")

    set_hourly_rate(admin, provider, "50", "2026-03-01")

    assert get_history(admin, provider) == [("2026-01-01", "50.00", "300.00")]


def test_deleted_change_reprices_its_pending_entries(admin, provider):
    entry = create_entry(provider, "2026-03-02")
    set_hourly_rate(admin, provider, "60", "2026-03-01")

    set_hourly_rate(admin, provider, "50", "2026-03-01")

    assert get_value(entry) == Decimal("200.00")


def test_correcting_the_first_rates_keeps_later_changes(admin, provider):
    set_hourly_rate(admin, provider, "60", "2026-03-01")

    correct_first_hourly_rate(admin, provider, "45")

    assert get_history(admin, provider) == [
        ("2026-03-01", "60.00", "300.00"),
        ("2026-01-01", "45.00", "300.00"),
    ]


def test_correcting_the_first_rates_reprices_earlier_entries(admin, provider):
    entry = create_entry(provider, "2025-06-02")

    correct_first_hourly_rate(admin, provider, "45")

    assert get_value(entry) == Decimal("180.00")


def test_unchanged_rates_add_no_row(admin, provider):
    set_hourly_rate(admin, provider, "50", "2026-03-01")

    assert len(get_history(admin, provider)) == 1


@pytest.mark.parametrize("effective_from", ["2025-12-15", "2026-01-01", "2026-03-01"])
def test_change_reprices_pending_entries_from_its_date_only(admin, provider, effective_from):
    entries = [create_entry(provider, date) for date in ("2025-12-14", "2026-03-01")]

    set_hourly_rate(admin, provider, "60", effective_from)

    assert [get_value(entry) for entry in entries] == [Decimal(200), Decimal(240)]


def test_change_leaves_approved_entries(admin, provider):
    entry = create_entry(provider, "2026-03-04", status="approved")

    set_hourly_rate(admin, provider, "60", "2026-03-01")

    assert get_value(entry) == Decimal(200)


def test_change_stops_at_the_next_change(admin, provider):
    entry = create_entry(provider, "2026-04-02")
    set_hourly_rate(admin, provider, "70", "2026-04-01")

    set_hourly_rate(admin, provider, "60", "2026-03-01")

    assert get_value(entry) == Decimal(280)


def test_first_rates_cover_earlier_entries(admin):
    member = MemberFactory(tenant=admin.tenant)
    entry = create_entry(member, "2026-01-05", rate=0, value=0)

    set_hourly_rate(admin, member, "60", "2026-03-01")

    assert get_value(entry) == Decimal(240)


@pytest.mark.parametrize("effective_from", ["2025-12-15", "2026-03-01"])
def test_preview_counts_the_covered_pending_entries(admin, provider, effective_from):
    for date in ("2025-12-14", "2026-03-01", "2026-03-02"):
        create_entry(provider, date)
    query = {"hourly_rate": "60", "rates_effective_from": effective_from}

    response = create_client(admin).get(f"/members/{provider.id}/rate-preview", query)

    assert response.json() == {"entry_count": 2}


def test_preview_stores_nothing(admin, provider):
    create_client(admin).get(f"/members/{provider.id}/rate-preview", {"hourly_rate": "60"})

    assert (MemberRate.objects.count(), AuditLog.objects.count()) == (1, 0)
