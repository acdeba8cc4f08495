import pytest
from django.utils import timezone

from prumo.audit.models import AuditLog
from prumo.core.periods import ONE_DAY
from prumo.core.tests.client import create_client
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.tests.factories import OrderFactory
from prumo.scheduling.models import Shift
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.scheduling.tests.support import list_notification_titles


@pytest.fixture
def order(tenant):
    return OrderFactory(tenant=tenant, location=LocationFactory(tenant=tenant))


@pytest.fixture
def new_location(tenant):
    return LocationFactory(tenant=tenant)


def create_shift(order, offset=ONE_DAY, **values):
    values = {"location": order.location, "starts_at": timezone.now() + offset, **values}
    return ShiftFactory(tenant=order.tenant, order=order, **values)


def relocate_order(member, order, location, move_future_shifts=True):
    body = {"location_id": location and location.id, "move_future_shifts": move_future_shifts}
    return create_client(member).patch(f"/service-orders/{order.id}", body)


def test_future_shift_follows_the_order(staff, order, new_location):
    create_shift(order)

    relocate_order(staff, order, new_location)

    assert Shift.objects.get().location == new_location


def test_future_shift_stays_unless_the_move_is_requested(staff, order, new_location):
    shift = create_shift(order)

    relocate_order(staff, order, new_location, move_future_shifts=False)

    assert Shift.objects.get().location == shift.location


def test_past_shift_stays(staff, order, new_location):
    shift = create_shift(order, -ONE_DAY)

    relocate_order(staff, order, new_location)

    assert Shift.objects.get().location == shift.location


def test_shift_at_another_location_stays(staff, order, new_location):
    shift = create_shift(order, location=LocationFactory(tenant=order.tenant))

    relocate_order(staff, order, new_location)

    assert Shift.objects.get().location == shift.location


def test_shift_stays_when_the_location_of_the_order_is_cleared(staff, order):
    shift = create_shift(order)

    relocate_order(staff, order, None)

    assert Shift.objects.get().location == shift.location


def test_move_to_an_archived_location_is_refused(staff, order):
    create_shift(order)

    response = relocate_order(staff, order, LocationFactory(tenant=order.tenant, archived=True))

    assert response.json()["code"] == "location_archived"


def test_technician_gets_one_notification(staff, provider, order, new_location):
    create_shift(order, member=provider)
    create_shift(order, 2 * ONE_DAY, member=provider)

    relocate_order(staff, order, new_location)

    assert list_notification_titles(provider) == ["2 shifts changed"]


def test_moved_shift_is_audited(staff, order, new_location):
    shift = create_shift(order)

    relocate_order(staff, order, new_location)

    assert AuditLog.objects.get(entity_id=shift.id).after == {"location_id": str(new_location.id)}
