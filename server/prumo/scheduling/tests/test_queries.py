import pytest
import time_machine

from prumo.core.tests.client import count_queries, create_client
from prumo.orders.tests.factories import OrderFactory
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.scheduling.tests.support import build_times

MARCH = {"date_from": "2026-03-01", "date_to": "2026-03-31"}


def list_dates(member, date):
    response = create_client(member).get("/shifts", {"date_from": date, "date_to": date})
    return [shift["date"] for shift in response.json()["results"]]


def list_busy_names(member, **query):
    conflicts = create_client(member).get("/shifts/availability", query).json()["conflicts"]
    return [conflict["member_name"] for conflict in conflicts]


def test_late_evening_shift_is_listed_on_its_local_date(tenant, staff):
    ShiftFactory(tenant=tenant, **build_times("21:30", "23:00"))

    assert (list_dates(staff, "2026-03-04"), list_dates(staff, "2026-03-05")) == (
        ["2026-03-04"],
        [],
    )


def test_night_shift_is_also_listed_on_its_end_date(tenant, staff):
    ShiftFactory(tenant=tenant, starts_at=build_times("22:00", "23:00")["starts_at"])

    assert list_dates(staff, "2026-03-05") == ["2026-03-04"]


def test_list_rejects_a_date_outside_the_supported_years(staff):
    assert create_client(staff).get("/shifts", {"date_to": "9999-12-31"}).status_code == 422


@time_machine.travel("2026-03-04T22:00-03:00")
def test_around_today_spans_14_local_days(tenant, staff):
    ShiftFactory(tenant=tenant, **build_times("08:00", "12:00", "2026-03-18"))
    ShiftFactory(tenant=tenant, **build_times("08:00", "12:00", "2026-03-19"))

    shifts = create_client(staff).get("/shifts", {"around_today": "true"}).json()["results"]

    assert [shift["date"] for shift in shifts] == ["2026-03-18"]


def test_provider_lists_only_own_shifts(tenant, provider):
    ShiftFactory(tenant=tenant)

    assert list_dates(provider, "2026-03-04") == []


@pytest.mark.parametrize(
    ("path", "query", "expected_count"),
    [
        ("/shifts", MARCH, 2),
        ("/shifts/totals", MARCH, 2),
        ("/shifts/availability", build_times("13:00", "14:00"), 2),
    ],
)
def test_query_count_is_fixed(tenant, staff, path, query, expected_count):
    ShiftFactory.create_batch(5, tenant=tenant, order=OrderFactory(tenant=tenant))
    client = create_client(staff)

    assert count_queries(lambda: client.get(path, query)) == expected_count


def test_totals_add_the_shifts_of_a_local_date(tenant, staff):
    ShiftFactory(tenant=tenant, **build_times("08:00", "12:00"))
    ShiftFactory(tenant=tenant, **build_times("21:30", "23:00"))

    totals = create_client(staff).get("/shifts/totals", MARCH).json()["totals"]

    assert totals == [{"date": "2026-03-04", "group_id": None, "shift_count": 2, "minutes": 330}]


def test_totals_of_a_provider_omit_colleagues(tenant, provider):
    ShiftFactory(tenant=tenant, member=provider)
    ShiftFactory(tenant=tenant)

    response = create_client(provider).get("/shifts/totals", {**MARCH, "group_by": "member"})

    assert [row["group_id"] for row in response.json()["totals"]] == [str(provider.id)]


def test_availability_marks_a_booked_member(tenant, staff, provider):
    ShiftFactory(tenant=tenant, member=provider)

    assert list_busy_names(staff, **build_times("16:00", "18:00")) == ["Diego Souza"]


def test_availability_gives_the_first_conflict_of_a_member(tenant, staff, provider):
    ShiftFactory(tenant=tenant, member=provider, **build_times("13:00", "17:00"))
    ShiftFactory(tenant=tenant, member=provider, **build_times("08:00", "12:00"))

    response = create_client(staff).get("/shifts/availability", build_times("09:00", "18:00"))

    assert [row["start"] for row in response.json()["conflicts"]] == ["08:00"]


def test_availability_ignores_the_edited_shift(tenant, staff):
    shift = ShiftFactory(tenant=tenant)

    assert list_busy_names(staff, **build_times("16:00", "18:00"), ignored_shift_id=shift.id) == []
