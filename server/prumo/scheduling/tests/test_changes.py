import json
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine

from prumo.audit.models import AuditLog
from prumo.core.tests.client import create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory
from prumo.orders.tests.factories import OrderFactory
from prumo.scheduling.models import Shift
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.scheduling.tests.support import build_times, list_notification_titles, list_starts


@pytest.fixture
def series(tenant, provider):
    """08:00 to 12:00 on 2, 3 and 4 March."""
    values = {"tenant": tenant, "member": provider, "series_id": uuid4()}
    return [
        ShiftFactory(**values, **build_times("08:00", "12:00", f"2026-03-0{day}"))
        for day in (2, 3, 4)
    ]


@pytest.fixture
def edit_shift(staff):
    return lambda shift, **values: create_client(staff).patch(f"/shifts/{shift.id}", values)


def test_shift_does_not_conflict_with_itself(series, edit_shift):
    assert edit_shift(series[2], **build_times("09:00", "13:00")).status_code == 200


def test_move_onto_another_shift_is_refused(series, edit_shift):
    assert edit_shift(series[0], **build_times("11:00", "13:00")).json()["code"] == "shift_conflict"


def test_concurrent_moves_into_one_slot_have_one_winner(transactional_db, series, edit_shift):
    times = build_times("14:00", "16:00")

    responses = run_concurrently(
        [lambda shift=shift: edit_shift(shift, **times) for shift in series]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_edit_changes_one_occurrence_by_default(tenant, series, edit_shift):
    edit_shift(series[1], **build_times("09:00", "12:00", "2026-03-03"))

    assert list_starts(tenant) == ["03-02 08:00", "03-03 09:00", "03-04 08:00"]


def test_following_shifts_move_over_their_own_slots(tenant, series, edit_shift):
    edit_shift(series[1], scope="following", **build_times("09:00", "12:00", "2026-03-04"))

    assert list_starts(tenant) == ["03-02 08:00", "03-04 09:00", "03-05 09:00"]


def test_following_shifts_keep_the_values_that_were_not_edited(series, edit_shift):
    first_shift = series[0]

    edit_shift(
        first_shift,
        scope="following",
        location_id=first_shift.location_id,
        **build_times("09:00", "12:00", "2026-03-02"),
    )

    assert Shift.objects.get(id=series[2].id).location == series[2].location


def test_following_shifts_cannot_be_moved_onto_each_other(series, edit_shift):
    edit_shift(series[2], **build_times("14:00", "16:00", "2026-03-03"))

    response = edit_shift(
        series[1], scope="following", **build_times("09:00", "12:00", "2026-03-03")
    )

    assert response.json()["code"] == "shift_conflict"


def test_edit_without_a_change_is_not_audited(series, edit_shift):
    edit_shift(series[2], **build_times("08:00", "12:00"))

    assert not AuditLog.objects.exists()


def test_edit_of_a_series_sends_one_notification(provider, series, edit_shift):
    edit_shift(series[0], scope="following", **build_times("09:00", "12:00", "2026-03-02"))

    assert list_notification_titles(provider) == ["3 shifts changed"]


def test_reassignment_notifies_both_technicians(tenant, provider, series, edit_shift):
    member = MemberFactory(tenant=tenant)

    edit_shift(series[0], member_id=member.id)

    assert list_notification_titles(provider) == ["Shift removed"]
    assert list_notification_titles(member) == ["New shift"]


def test_reassignment_publishes_an_event_to_the_previous_technician(
    tenant, provider, series, edit_shift, django_capture_on_commit_callbacks
):
    with (
        patch("prumo.core.events.get_redis_client") as get_redis_client,
        django_capture_on_commit_callbacks(execute=True),
    ):
        edit_shift(series[0], member_id=MemberFactory(tenant=tenant).id)

    events = [json.loads(call.args[1]) for call in get_redis_client().publish.call_args_list]
    audiences = [row["deliveries"][0]["member_ids"] for row in events if row["type"] == "shift"]
    assert [str(provider.id)] in audiences


@pytest.mark.parametrize(
    ("scope", "expected_starts"),
    [("single", ["03-02 08:00", "03-04 08:00"]), ("following", ["03-02 08:00"])],
)
def test_delete_removes_the_shifts_in_scope(staff, series, scope, expected_starts):
    create_client(staff).delete(f"/shifts/{series[1].id}?scope={scope}")

    assert list_starts(staff.tenant) == expected_starts


@time_machine.travel("2026-03-03T09:00-03:00")
def test_cancel_future_keeps_the_shifts_that_have_started(staff, provider, series):
    create_client(staff).post("/shifts/cancel-future", {"member_id": provider.id})

    assert list_starts(staff.tenant) == ["03-02 08:00", "03-03 08:00"]


@time_machine.travel("2026-03-01T09:00-03:00")
def test_cancel_future_of_an_order_keeps_other_shifts(tenant, staff, series):
    shift = ShiftFactory(tenant=tenant, order=OrderFactory(tenant=tenant))

    response = create_client(staff).post("/shifts/cancel-future", {"order_id": shift.order_id})

    assert (response.json()["cancelled_count"], Shift.objects.count()) == (1, 3)


def test_cancel_future_needs_a_member_or_an_order(staff):
    assert create_client(staff).post("/shifts/cancel-future", {}).status_code == 422
