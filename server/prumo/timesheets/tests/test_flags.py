from decimal import Decimal

import pytest
import time_machine

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.models import MemberKind
from prumo.locations.tests.factories import LocationFactory
from prumo.orders.tests.factories import OrderFactory
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.timesheets.tests.client import approve_entries, create_entry, get_entry

SITE = {"lat": -23.55, "lng": -46.63}
# 0.004 degrees of latitude are 445 m, and 0.005 are 556 m.
NEAR_CHECKIN = {"checkin_lat": -23.554, "checkin_lng": -46.63}
FAR_CHECKIN = {"checkin_lat": -23.555, "checkin_lng": -46.63}


@pytest.fixture(autouse=True)
def freeze_time():
    """22:00 on 4 March in São Paulo, which is already 5 March in UTC."""
    with time_machine.travel("2026-03-05T01:00Z"):
        yield


@pytest.fixture
def get_flag_codes(admin, provider):
    """Log an entry for the provider, and return the codes of its flags."""

    def log_entry(**values):
        entry = create_entry(admin, member_id=provider.id, **values)
        return [flag["code"] for flag in entry["flags"]]

    return log_entry


@pytest.mark.parametrize(
    ("values", "expected_codes"),
    [
        ({}, []),
        ({"end": "17:00", "break_min": 60}, []),
        ({"date": "2026-03-05"}, ["future_date"]),
        ({"kind": "daily"}, ["short_daily"]),
        ({"kind": "hourly", "end": "14:00"}, ["hourly_full_day"]),
        ({"end": "19:00", "break_min": 60}, []),
        ({"end": "19:01", "break_min": 60}, ["long_day"]),
        ({"end": "14:00"}, []),
        ({"end": "15:00", "break_min": 59}, ["missing_break"]),
        (FAR_CHECKIN, []),
    ],
)
def test_flags_of_a_single_entry(get_flag_codes, values, expected_codes):
    assert get_flag_codes(**values) == expected_codes


def test_daily_rate_beside_another_paid_entry(get_flag_codes, provider):
    create_entry(provider, start="06:00", end="07:00")

    assert get_flag_codes(end="14:00") == ["daily_with_other_entries"]


def test_hourly_entries_add_up_to_a_full_day(get_flag_codes, provider):
    create_entry(provider)

    assert get_flag_codes(start="13:00", end="15:00") == ["hourly_full_day"]


def test_short_gap_between_entries_is_not_a_break(get_flag_codes, provider):
    create_entry(provider)

    assert "missing_break" in get_flag_codes(start="12:30", end="16:00")


@pytest.mark.parametrize(("end", "expected_codes"), [("21:00", []), ("21:01", ["short_rest"])])
def test_rest_since_the_previous_day(get_flag_codes, provider, end, expected_codes):
    create_entry(provider, date="2026-03-03", start="18:00", end=end)

    assert get_flag_codes() == expected_codes


def test_labor_flags_apply_only_to_employees(get_flag_codes, provider):
    provider.kind = MemberKind.EXTERNAL
    provider.save()

    assert get_flag_codes(end="20:00") == []


def test_zero_value(admin):
    assert [flag["code"] for flag in create_entry(admin)["flags"]] == ["zero_value"]


@pytest.mark.parametrize(
    ("budget", "expected_codes"),
    [
        ({"budget_amount": Decimal(200), "budget_hours": Decimal(4)}, []),
        ({"budget_amount": Decimal("199.99")}, ["over_budget"]),
        ({"budget_hours": Decimal("3.99")}, ["over_budget"]),
    ],
)
def test_contract_budget(get_flag_codes, tenant, budget, expected_codes):
    contract = ContractFactory(tenant=tenant, **budget)

    assert get_flag_codes(contract_id=contract.id) == expected_codes


def test_checkin_far_from_the_order_carries_its_distance(admin, provider):
    order = OrderFactory(tenant=admin.tenant, location=LocationFactory(tenant=admin.tenant, **SITE))

    entry = create_entry(admin, member_id=provider.id, order_id=order.id, **FAR_CHECKIN)

    assert entry["flags"] == [{"code": "far_checkin", "distance_m": 556}]


@pytest.mark.parametrize(
    ("checkin", "expected_codes"), [(NEAR_CHECKIN, []), (FAR_CHECKIN, ["far_checkin"])]
)
def test_checkin_is_compared_with_the_days_shift(get_flag_codes, provider, checkin, expected_codes):
    location = LocationFactory(tenant=provider.tenant, **SITE)
    ShiftFactory(tenant=provider.tenant, member=provider, location=location)

    assert get_flag_codes(**checkin) == expected_codes


def test_provider_sees_no_flags(provider):
    assert create_entry(provider, kind="daily")["flags"] == []


def test_flagged_entry_can_be_approved_and_loses_its_flags(admin, provider):
    entry = create_entry(provider, kind="daily")

    approve_entries(admin, entry)

    assert get_entry(admin, entry)["flags"] == []
