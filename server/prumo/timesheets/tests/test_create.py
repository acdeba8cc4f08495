import datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory, TenantFactory
from prumo.notifications.models import Notification
from prumo.orders.tests.factories import OrderFactory
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.client import BODY, create_entry, post_entry, reject_entries


def post_concurrently(member, bodies):
    clients = [create_client(member) for _ in bodies]
    responses = run_concurrently(
        [
            lambda client=client, body=body: client.post("/time-entries", body)
            for client, body in zip(clients, bodies, strict=True)
        ]
    )
    return sorted(response.status_code for response in responses)


def list_notified_members():
    return {row.member for row in Notification.objects.filter(kind="approval_pending")}


def test_new_entry_is_pending_with_its_hours_and_rate(provider):
    entry = create_entry(provider, end="12:30", break_min=30)

    assert (entry["status"], entry["hours"], entry["rate"]) == ("pending", "4.00", "50.00")


def test_client_cannot_set_rate_value_or_status(provider):
    entry = create_entry(provider, rate="999.00", value="999.00", status="approved")

    assert (entry["rate"], entry["value"], entry["status"]) == ("50.00", "200.00", "pending")


@pytest.mark.parametrize(
    ("values", "expected_code", "expected_field"),
    [
        ({"start": "23:00", "end": "01:00"}, "end_before_start", "end"),
        ({"end": "08:00"}, "end_before_start", "end"),
        ({"break_min": 240}, "break_too_long", "break_min"),
        ({"start": "06:00", "end": "22:01"}, "entry_too_long", "end"),
        ({"kind": "piecework", "quantity": "1"}, "piece_rate_missing", "contract_id"),
        ({"checkin_lat": -23.5}, "invalid", "checkin_lat"),
        ({"break_min": -1}, "invalid", "break_min"),
        ({"date": "2026-02-30"}, "invalid", "date"),
    ],
)
def test_invalid_entry_is_refused_at_its_field(provider, values, expected_code, expected_field):
    error = post_entry(provider, **values).json()

    assert (error["code"], list(error["fields"])) == (expected_code, [expected_field])


def test_exactly_16_hours_are_accepted(provider):
    assert post_entry(provider, start="06:00", end="22:00").status_code == 201


def test_daily_kind_needs_a_daily_rate(staff):
    assert post_entry(staff, kind="daily").json()["code"] == "daily_rate_missing"


@pytest.mark.parametrize("quantity", [None, "0", "999999999"])
def test_piecework_needs_a_usable_quantity(provider, quantity):
    contract = ContractFactory(tenant=provider.tenant, piece_rate=Decimal(99_999))

    response = post_entry(provider, kind="piecework", quantity=quantity, contract_id=contract.id)

    assert list(response.json()["fields"]) == ["quantity"]


@pytest.mark.parametrize(("date", "expected_status"), [("2026-03-04", 201), ("2026-03-05", 422)])
def test_closed_contract_takes_entries_until_it_closed(provider, date, expected_status):
    contract = ContractFactory(
        tenant=provider.tenant, status="closed", closed_on=datetime.date(2026, 3, 4)
    )

    assert post_entry(provider, date=date, contract_id=contract.id).status_code == expected_status


def test_overlap_is_refused_and_names_the_other_entry(provider):
    create_entry(provider, start="09:00", end="11:00")

    error = post_entry(provider, start="10:00", end="12:00").json()

    assert error["code"] == "time_entry_overlap"
    assert error["message"] == "Overlaps the entry of 4 Mar, from 09:00 to 11:00."


def test_adjacent_entries_with_seconds_do_not_overlap(provider):
    create_entry(provider, start="09:00:12", end="13:00:45")

    assert post_entry(provider, start="13:00:03", end="17:00:59").status_code == 201


def test_night_entry_blocks_the_next_morning(provider):
    create_entry(provider, date="2026-03-03", start="22:00", end="09:00", ends_next_day=True)

    assert post_entry(provider).json()["code"] == "time_entry_overlap"


def test_morning_entry_blocks_the_previous_night(provider):
    create_entry(provider)

    response = post_entry(
        provider, date="2026-03-03", start="22:00", end="09:00", ends_next_day=True
    )

    assert response.json()["code"] == "time_entry_overlap"


def test_rejected_entry_does_not_block_its_correction(admin, provider):
    reject_entries(admin, create_entry(provider))

    assert post_entry(provider).status_code == 201


def test_resend_returns_the_stored_entry_without_validation(provider):
    entry = create_entry(provider, client_id=uuid4())

    response = post_entry(provider, client_id=entry["client_id"], contract_id=uuid4())

    assert (response.status_code, response.json()["id"]) == (200, entry["id"])


def test_client_id_is_unique_per_member(staff, provider):
    entry = create_entry(provider)

    assert post_entry(staff, client_id=entry["client_id"]).status_code == 201


def test_20_concurrent_overlapping_saves_store_one_entry(transactional_db, provider):
    bodies = [{**BODY, "start": f"08:{index:02}", "client_id": uuid4()} for index in range(20)]

    assert post_concurrently(provider, bodies) == [201] + [422] * 19
    assert TimeEntry.objects.count() == 1


def test_concurrent_resends_store_one_entry(transactional_db, provider):
    assert post_concurrently(provider, [{**BODY, "client_id": uuid4()}] * 5) == [200] * 4 + [201]


def test_staff_log_for_someone_else_at_that_persons_rate(staff, provider):
    entry = create_entry(staff, member_id=provider.id)

    assert (entry["member_id"], entry["value"]) == (str(provider.id), "200.00")


def test_provider_cannot_log_for_someone_else(staff, provider):
    assert list(post_entry(provider, member_id=staff.id).json()["fields"]) == ["member_id"]


def test_provider_cannot_name_an_order_of_someone_else(provider):
    order = OrderFactory(tenant=provider.tenant)

    assert list(post_entry(provider, order_id=order.id).json()["fields"]) == ["order_id"]


def test_member_of_another_tenant_is_refused(admin):
    foreign_member = MemberFactory(tenant=TenantFactory())

    assert post_entry(admin, member_id=foreign_member.id).status_code == 422


def test_new_entry_notifies_the_approvers(admin, staff, provider):
    create_entry(provider)

    assert list_notified_members() == {admin, staff}


def test_staff_are_not_asked_to_approve_their_own_entry(admin, staff):
    create_entry(admin, member_id=staff.id)

    assert list_notified_members() == set()


def test_approver_has_at_most_one_unread_notification(admin, provider):
    create_entry(provider)
    create_entry(provider, date="2026-03-05")

    assert Notification.objects.count() == 1


def test_approver_is_notified_again_after_reading(admin, provider):
    create_entry(provider)
    Notification.objects.update(read=True)

    create_entry(provider, date="2026-03-05")

    assert Notification.objects.count() == 2
