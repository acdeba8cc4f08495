import pytest

from prumo.core.tests.client import create_client
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.tests.factories import AssignmentFactory
from prumo.scheduling.tests.factories import ShiftFactory

BODY = {"name": "Torre Sul", "address": "Rua das Acácias, 420"}


def list_names(member, query=None):
    return [row["name"] for row in create_client(member).get("/locations", query).json()["results"]]


def test_create_needs_no_pin(staff):
    response = create_client(staff).post("/locations", BODY)

    assert (response.status_code, response.json()["lat"]) == (201, None)


@pytest.mark.parametrize(
    ("pin", "expected_field"),
    [({"lat": -23.5}, "lng"), ({"lat": 91, "lng": 0}, "lat"), ({"lat": 0, "lng": "nan"}, "lng")],
)
def test_create_rejects_an_invalid_pin(staff, pin, expected_field):
    response = create_client(staff).post("/locations", {**BODY, **pin})

    assert list(response.json()["fields"]) == [expected_field]


def test_update_rejects_removing_one_coordinate(admin):
    location = LocationFactory(tenant=admin.tenant, lat=-23.5, lng=-46.6)

    response = create_client(admin).patch(f"/locations/{location.id}", {"lat": None})

    assert list(response.json()["fields"]) == ["lat"]


def test_search_matches_an_address_without_its_accents(staff):
    LocationFactory(tenant=staff.tenant)
    LocationFactory(tenant=staff.tenant, name="Galpão", address="Av. Brasil, 1")

    assert list_names(staff, {"search": "acacias"}) == ["Torre Sul"]


def test_archived_location_leaves_the_active_list(admin):
    location = LocationFactory(tenant=admin.tenant)

    create_client(admin).post(f"/locations/{location.id}/archive")

    assert list_names(admin, {"archived": "false"}) == []


def test_provider_sees_only_the_locations_of_own_shifts_and_orders(tenant, provider):
    ShiftFactory(tenant=tenant, member=provider, location__name="Own shift")
    order_location = LocationFactory(tenant=tenant, name="Own order")
    AssignmentFactory(tenant=tenant, member=provider, order__location=order_location)
    ShiftFactory(tenant=tenant, location__name="Other shift")

    assert list_names(provider) == ["Own order", "Own shift"]
