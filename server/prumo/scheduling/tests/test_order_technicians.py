import pytest

from prumo.core.tests.client import create_client
from prumo.core.tests.factories import MemberFactory
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.services.comments import add_comment
from prumo.orders.services.statuses import cancel_order
from prumo.orders.tests.factories import AssignmentFactory, OrderFactory
from prumo.scheduling.services.booking import create_shift
from prumo.scheduling.tests.support import build_times
from prumo.timesheets.tests.factories import TimeEntryFactory


def get_technicians(order):
    return {assignment.member for assignment in order.assignments.all()}


@pytest.fixture
def order(tenant):
    return OrderFactory(tenant=tenant, location=LocationFactory(tenant=tenant))


@pytest.fixture
def colleague(tenant):
    return MemberFactory(tenant=tenant)


@pytest.fixture
def book_shift(staff, provider, order):
    return lambda date="2026-03-04": create_shift(
        actor=staff, member=provider, order=order, **build_times("08:00", "12:00", date)
    )


@pytest.fixture
def edit_shift(staff):
    return lambda shift, **values: create_client(staff).patch(f"/shifts/{shift.id}", values)


def test_reassignment_replaces_the_technician(order, colleague, book_shift, edit_shift):
    edit_shift(book_shift(), member_id=colleague.id)

    assert get_technicians(order) == {colleague}


def test_technician_follows_the_shift_to_another_order(provider, order, book_shift, edit_shift):
    other_order = OrderFactory(tenant=provider.tenant)

    edit_shift(book_shift(), order_id=other_order.id)

    assert (get_technicians(order), get_technicians(other_order)) == (set(), {provider})


def test_deleting_the_only_shift_removes_the_technician(staff, order, book_shift):
    create_client(staff).delete(f"/shifts/{book_shift().id}")

    assert get_technicians(order) == set()


def test_technician_with_another_shift_stays(provider, order, colleague, book_shift, edit_shift):
    book_shift("2026-03-05")

    edit_shift(book_shift(), member_id=colleague.id)

    assert provider in get_technicians(order)


def test_technician_added_in_the_editor_stays(provider, order, colleague, book_shift, edit_shift):
    AssignmentFactory(tenant=provider.tenant, order=order, member=provider)

    edit_shift(book_shift(), member_id=colleague.id)

    assert provider in get_technicians(order)


def test_technician_with_an_entry_stays(provider, order, colleague, book_shift, edit_shift):
    TimeEntryFactory(tenant=provider.tenant, order=order, member=provider)

    edit_shift(book_shift(), member_id=colleague.id)

    assert provider in get_technicians(order)


def test_technician_with_a_comment_stays(provider, order, colleague, book_shift, edit_shift):
    add_comment(actor=provider, order=order, text="Falta um disjuntor.")

    edit_shift(book_shift(), member_id=colleague.id)

    assert provider in get_technicians(order)


def test_shift_of_a_closed_order_is_reassigned_without_changing_its_technicians(
    staff, provider, order, colleague, book_shift, edit_shift
):
    shift = book_shift()
    cancel_order(actor=staff, order=order)

    response = edit_shift(shift, member_id=colleague.id)

    assert (response.status_code, get_technicians(order)) == (200, {provider})


def test_shift_cannot_be_moved_to_a_closed_order(tenant, book_shift, edit_shift):
    closed_order = OrderFactory(tenant=tenant, status="done")

    assert edit_shift(book_shift(), order_id=closed_order.id).json()["code"] == "order_closed"
