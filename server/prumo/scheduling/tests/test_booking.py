from uuid import uuid4

import pytest

from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory, TenantFactory
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.tests.factories import OrderFactory
from prumo.scheduling.models import Shift
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.scheduling.tests.support import build_times, list_notification_titles, list_starts

MONDAYS = {
    **build_times("08:00", "12:00", "2026-03-06"),
    "repeat_weekdays": [0],
    "repeat_until": "2026-03-23",
}


@pytest.fixture
def body(tenant, provider):
    location = LocationFactory(tenant=tenant, name="Escola Sol")
    return {"member_id": provider.id, "location_id": location.id, **build_times("16:00", "18:00")}


@pytest.fixture
def book_shift(staff, body):
    client = create_client(staff)
    return lambda **values: client.post("/shifts", {**body, **values})


def test_conflict_names_the_other_shift(tenant, provider, book_shift):
    ShiftFactory(tenant=tenant, member=provider, **build_times("13:00", "17:00"))

    error = book_shift().json()

    assert (error["code"], error["message"]) == (
        "shift_conflict",
        "Diego Souza already has a shift at Torre Sul on 4 Mar, 13:00–17:00.",
    )


def test_shift_may_start_when_another_ends(tenant, provider, book_shift):
    ShiftFactory(tenant=tenant, member=provider, **build_times("13:00", "16:00"))

    assert book_shift().status_code == 201


def test_night_shift_conflicts_on_the_next_date(book_shift):
    book_shift(starts_at="2026-03-03T22:00-03:00", ends_at="2026-03-04T06:00-03:00")

    assert book_shift(**build_times("05:00", "09:00")).json()["code"] == "shift_conflict"


def test_concurrent_bookings_of_one_slot_have_one_winner(transactional_db, staff, body):
    clients = [create_client(staff) for _ in range(5)]

    responses = run_concurrently(
        [lambda client=client: client.post("/shifts", body) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


def test_resent_series_is_stored_once(book_shift):
    client_id = uuid4()
    book_shift(**MONDAYS, client_id=client_id)

    response = book_shift(**MONDAYS, client_id=client_id)

    assert (response.status_code, Shift.objects.count()) == (200, 3)


@pytest.mark.parametrize("ends_at", ["2026-03-04T16:00-03:00", "2026-03-05T16:01-03:00"])
def test_duration_is_above_zero_and_at_most_24_hours(book_shift, ends_at):
    assert list(book_shift(ends_at=ends_at).json()["fields"]) == ["ends_at"]


def test_inactive_technician_is_refused(tenant, book_shift):
    member = MemberFactory(tenant=tenant, active=False)

    assert book_shift(member_id=member.id).json()["code"] == "member_inactive"


def test_archived_location_is_refused(tenant, book_shift):
    location = LocationFactory(tenant=tenant, archived=True)

    assert book_shift(location_id=location.id).json()["code"] == "location_archived"


def test_location_of_another_tenant_is_refused(book_shift):
    location = LocationFactory(tenant=TenantFactory())

    assert list(book_shift(location_id=location.id).json()["fields"]) == ["location_id"]


def test_cancelled_order_is_refused(tenant, book_shift):
    order = OrderFactory(tenant=tenant, status="cancelled")

    assert book_shift(order_id=order.id).json()["code"] == "order_closed"


def test_first_shift_schedules_and_assigns_its_order(tenant, provider, book_shift):
    order = OrderFactory(tenant=tenant)

    book_shift(order_id=order.id)

    order.refresh_from_db()
    assert (order.status, order.assignments.get().member) == ("scheduled", provider)


def test_location_defaults_to_that_of_the_order(tenant, body, book_shift):
    order = OrderFactory(tenant=tenant, location=LocationFactory(tenant=tenant))
    del body["location_id"]

    assert book_shift(order_id=order.id).json()["location_id"] == str(order.location_id)


def test_monday_series_created_on_a_friday_starts_on_monday(tenant, book_shift):
    book_shift(**MONDAYS)

    assert list_starts(tenant) == ["03-09 08:00", "03-16 08:00", "03-23 08:00"]


def test_series_keeps_its_local_time_across_a_daylight_saving_change(tenant, book_shift):
    tenant.time_zone = "America/New_York"
    tenant.save()

    book_shift(**{**MONDAYS, "repeat_weekdays": [0, 4], "repeat_until": "2026-03-09"})

    assert list_starts(tenant) == ["03-06 06:00", "03-09 06:00"]


@pytest.mark.parametrize("repeat_until", ["2026-03-01", "2026-03-08", "2027-03-08"])
def test_series_needs_a_date_within_the_limit(book_shift, repeat_until):
    response = book_shift(**{**MONDAYS, "repeat_until": repeat_until})

    assert list(response.json()["fields"]) == ["repeat_until"]


def test_series_sends_one_notification(provider, book_shift):
    book_shift(**MONDAYS)

    assert list_notification_titles(provider) == ["3 new shifts"]


def test_series_query_count_is_independent_of_its_length(book_shift):
    book_shift()
    short_count = count_queries(lambda: book_shift(**MONDAYS))
    long_series = {**MONDAYS, "repeat_weekdays": [1, 2, 3], "repeat_until": "2026-08-01"}

    assert count_queries(lambda: book_shift(**long_series)) == short_count


class TestSeriesWithOneConflict:
    @pytest.fixture(autouse=True)
    def create_conflict(self, tenant, provider):
        ShiftFactory(tenant=tenant, member=provider, **build_times("11:00", "13:00", "2026-03-16"))

    def test_preview_lists_the_conflicting_date(self, staff, provider):
        query = {**MONDAYS, "member_id": provider.id}

        occurrences = create_client(staff).get("/shifts/occurrences", query).json()["occurrences"]

        assert [row["date"] for row in occurrences if row["conflict"]] == ["2026-03-16"]

    def test_booking_stores_nothing(self, tenant, book_shift):
        book_shift(**MONDAYS)

        assert list_starts(tenant) == ["03-16 11:00"]

    def test_skip_conflicts_stores_the_free_dates(self, tenant, book_shift):
        book_shift(**MONDAYS, skip_conflicts=True)

        assert list_starts(tenant) == ["03-09 08:00", "03-16 11:00", "03-23 08:00"]
