from uuid import uuid4

import pytest
from django.utils import timezone

from prumo.audit.models import AuditLog
from prumo.core.periods import ONE_DAY
from prumo.core.tests.client import create_client
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.orders.models import OrderStatus
from prumo.orders.selectors import select_timeline
from prumo.orders.services.statuses import schedule_order
from prumo.orders.tests.factories import AssignmentFactory, OrderFactory, create_assigned_order
from prumo.scheduling.models import Shift
from prumo.scheduling.tests.factories import ShiftFactory

LEGAL_TRANSITIONS = {
    ("new", "cancel"): "cancelled",
    ("scheduled", "start"): "in_progress",
    ("scheduled", "cancel"): "cancelled",
    ("in_progress", "start"): "in_progress",
    ("in_progress", "undo-start"): "scheduled",
    ("in_progress", "complete"): "done",
    ("in_progress", "cancel"): "cancelled",
    ("done", "complete"): "done",
    ("done", "reopen"): "in_progress",
    ("cancelled", "cancel"): "cancelled",
    ("cancelled", "reopen"): "new",
}
ILLEGAL_TRANSITIONS = [
    (status, verb)
    for status in OrderStatus.values
    for verb in ("start", "undo-start", "complete", "cancel", "reopen")
    if (status, verb) not in LEGAL_TRANSITIONS
]


def post_verb(member, order, verb, **body):
    response = create_client(member).post(f"/service-orders/{order.id}/{verb}", body)
    order.refresh_from_db()
    return response


@pytest.mark.parametrize(("status", "verb"), LEGAL_TRANSITIONS)
def test_legal_transition_sets_the_status(staff, status, verb):
    order = OrderFactory(tenant=staff.tenant, status=status)

    response = post_verb(staff, order, verb)

    assert (response.status_code, order.status) == (200, LEGAL_TRANSITIONS[status, verb])


@pytest.mark.parametrize(("status", "verb"), ILLEGAL_TRANSITIONS)
def test_illegal_transition_changes_nothing(staff, status, verb):
    order = OrderFactory(tenant=staff.tenant, status=status)

    response = post_verb(staff, order, verb)

    assert (response.json()["code"], order.status) == ("illegal_status_change", status)


def test_reopening_a_cancelled_order_with_a_shift_makes_it_scheduled(staff):
    order = OrderFactory(tenant=staff.tenant, status=OrderStatus.CANCELLED)
    ShiftFactory(tenant=staff.tenant, order=order)

    assert post_verb(staff, order, "reopen").json()["status"] == "scheduled"


def test_provider_cannot_start_an_order_of_another_technician(provider):
    order = OrderFactory(tenant=provider.tenant, status=OrderStatus.SCHEDULED)

    assert post_verb(provider, order, "start").status_code == 404


def test_status_change_notifies_the_creator_and_the_other_technicians(staff, provider):
    order = create_assigned_order(provider, status=OrderStatus.SCHEDULED, created_by=staff)
    colleague = AssignmentFactory(tenant=staff.tenant, order=order).member

    post_verb(provider, order, "start")

    assert {row.member for row in Notification.objects.all()} == {staff, colleague}


def test_status_notification_names_the_order_and_the_actor(provider):
    order = create_assigned_order(provider, status=OrderStatus.IN_PROGRESS, number=128)
    post_verb(provider, order, "complete")

    text = render_notification(Notification.objects.get())

    assert "128" in text.title
    assert text.body == "Condomínio Aurora · Diego Souza"


def test_undone_start_notifies_the_technician(staff, provider):
    order = create_assigned_order(provider, status=OrderStatus.IN_PROGRESS, created_by=staff)

    post_verb(staff, order, "undo-start")

    notification = Notification.objects.get()
    assert (notification.member, notification.template) == (provider, "order_start_undone")


def test_undone_start_is_audited(staff):
    order = OrderFactory(tenant=staff.tenant, status=OrderStatus.IN_PROGRESS)

    post_verb(staff, order, "undo-start")

    assert AuditLog.objects.get().action == "start_undone"


def test_second_start_adds_no_timeline_step_or_audit_row(provider):
    order = create_assigned_order(provider, status=OrderStatus.SCHEDULED)

    post_verb(provider, order, "start")
    post_verb(provider, order, "start")

    assert (select_timeline(order).count(), AuditLog.objects.count()) == (1, 1)


@pytest.mark.parametrize("initial_status", [OrderStatus.IN_PROGRESS, OrderStatus.DONE])
def test_replayed_completion_leaves_a_reopened_order_open(staff, provider, initial_status):
    order = create_assigned_order(provider, status=initial_status)
    client_id = uuid4()
    post_verb(provider, order, "complete", client_id=client_id)
    post_verb(staff, order, "reopen")

    response = post_verb(provider, order, "complete", client_id=client_id)

    assert (response.status_code, order.status) == (200, OrderStatus.IN_PROGRESS)


def test_replay_succeeds_after_the_technician_was_removed(provider):
    order = create_assigned_order(provider, status=OrderStatus.SCHEDULED)
    client_id = uuid4()
    post_verb(provider, order, "start", client_id=client_id)
    order.assignments.all().delete()

    assert post_verb(provider, order, "start", client_id=client_id).status_code == 200


def test_timeline_keeps_the_time_of_an_offline_start(provider):
    occurred_at = timezone.now() - ONE_DAY
    order = create_assigned_order(
        provider, status=OrderStatus.SCHEDULED, created_at=occurred_at - ONE_DAY
    )

    post_verb(provider, order, "start", occurred_at=occurred_at)

    assert select_timeline(order).get().created_at == occurred_at


@pytest.mark.parametrize("clock_error", [-ONE_DAY, ONE_DAY])
def test_wrong_device_clock_keeps_the_timeline_in_order(provider, clock_error):
    order = create_assigned_order(provider, status=OrderStatus.SCHEDULED)

    post_verb(provider, order, "start", occurred_at=timezone.now() + clock_error)

    assert order.created_at < select_timeline(order).get().created_at <= timezone.now()


@pytest.mark.parametrize(("remove_future_shifts", "expected_count"), [(True, 1), (False, 2)])
def test_cancel_removes_future_shifts_only_on_request(staff, remove_future_shifts, expected_count):
    order = OrderFactory(tenant=staff.tenant, status=OrderStatus.SCHEDULED)
    for offset in (-ONE_DAY, ONE_DAY):
        ShiftFactory(tenant=staff.tenant, order=order, starts_at=timezone.now() + offset)

    post_verb(staff, order, "cancel", remove_future_shifts=remove_future_shifts)

    assert Shift.objects.count() == expected_count


def test_refused_cancel_keeps_future_shifts(staff):
    order = OrderFactory(tenant=staff.tenant, status=OrderStatus.DONE)
    ShiftFactory(tenant=staff.tenant, order=order, starts_at=timezone.now() + ONE_DAY)

    post_verb(staff, order, "cancel", remove_future_shifts=True)

    assert Shift.objects.count() == 1


def test_later_shift_keeps_the_status(staff, provider):
    order = create_assigned_order(provider, status=OrderStatus.IN_PROGRESS)

    schedule_order(actor=staff, order=order, member=provider)

    assert order.status == OrderStatus.IN_PROGRESS
