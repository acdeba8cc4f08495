import pytest
import time_machine

from prumo.core.models import MemberKind, Membership
from prumo.core.tests.client import count_queries, create_client
from prumo.core.tests.factories import MemberFactory
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.timesheets.tests.client import approve_entries, create_entry, reject_entries
from prumo.timesheets.tests.factories import TimeEntryFactory

WEDNESDAY_INDEX = 2


@pytest.fixture(autouse=True)
def freeze_time():
    """Thursday 5 March 2026."""
    with time_machine.travel("2026-03-05T15:00Z"):
        yield


def get_sheet(actor, **query):
    return create_client(actor).get("/time-entries/week-sheet", query).json()


def list_missing_dates(actor):
    return [cell["date"] for cell in get_sheet(actor)["rows"][0]["days"] if cell["is_missing"]]


def test_week_runs_from_monday_to_sunday(admin):
    dates = get_sheet(admin, date="2026-03-01")["dates"]

    assert (dates[0], dates[-1]) == ("2026-02-23", "2026-03-01")


def test_cell_is_pending_until_its_last_entry_is_reviewed(admin, provider):
    approve_entries(admin, create_entry(provider))
    create_entry(provider, start="13:00", end="14:00")

    cell = get_sheet(admin)["rows"][0]["days"][WEDNESDAY_INDEX]

    assert (cell["minutes"], cell["status"]) == (300, "pending")


def test_rejected_hours_are_not_counted(admin, provider):
    reject_entries(admin, create_entry(provider))

    cell = get_sheet(admin)["rows"][0]["days"][WEDNESDAY_INDEX]

    assert (cell["minutes"], cell["status"]) == (0, "rejected")


def test_employee_misses_past_weekdays_without_an_entry(admin, provider):
    Membership.objects.update(created_at="2026-01-01T12:00Z")
    create_entry(provider, date="2026-03-03")

    assert list_missing_dates(admin) == ["2026-03-02", "2026-03-04"]


def test_joining_date_is_in_the_time_zone_of_the_tenant(admin, provider):
    Membership.objects.update(created_at="2026-03-03T22:00-03:00")

    assert list_missing_dates(admin) == ["2026-03-04"]


def test_external_provider_misses_only_days_with_a_shift(admin, provider):
    Membership.objects.update(created_at="2026-01-01T12:00Z", kind=MemberKind.EXTERNAL)
    ShiftFactory(tenant=admin.tenant, member=provider)

    assert list_missing_dates(admin) == ["2026-03-04"]


def test_provider_sees_only_their_own_row(provider):
    TimeEntryFactory(tenant=provider.tenant)

    assert [row["member_name"] for row in get_sheet(provider)["rows"]] == [provider.name]


def test_week_sheet_query_count(admin):
    MemberFactory.create_batch(5, tenant=admin.tenant)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/time-entries/week-sheet")) == 4
