from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import translation

from prumo.audit.models import AuditLog
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.finance.tests.factories import InvoiceFactory
from prumo.notifications.models import Notification
from prumo.notifications.registry import render_notification
from prumo.payouts.tests.factories import PayoutFactory
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.client import (
    approve_entries,
    build_versions,
    create_entry,
    get_entry,
    patch_entry,
    post_action,
    reject_entries,
)
from prumo.timesheets.tests.factories import TimeEntryFactory


@pytest.fixture
def contract(tenant):
    return ContractFactory(tenant=tenant, piece_rate=Decimal("12.50"))


def create_daily_entries(member, count, **values):
    return [create_entry(member, date=f"2026-03-{day + 1:02}", **values) for day in range(count)]


def get_consumed_value(contract):
    contract.refresh_from_db()
    return contract.consumed_value


def test_approval_changes_status_and_version(staff, provider):
    entry = create_entry(provider)

    assert approve_entries(staff, entry) == {"updated_ids": [entry["id"]], "failures": []}
    stored_entry = get_entry(provider, entry)
    assert (stored_entry["status"], stored_entry["version"]) == ("approved", 2)


def test_approving_three_entries_adds_three_audit_rows(admin, provider):
    approve_entries(admin, *create_daily_entries(provider, 3))

    assert AuditLog.objects.filter(action="approved", member=admin).count() == 3


def test_approving_three_entries_notifies_their_owner_once(admin, provider):
    approve_entries(admin, *create_daily_entries(provider, 3))

    with translation.override("en"):
        text = render_notification(Notification.objects.get(member=provider))
    assert (text.title, text.body) == ("3 entries approved", "12h 00 · by Marina Alves")


def test_stale_version_fails_alone(admin, provider):
    stale_entry, entry = create_daily_entries(provider, 2)
    patch_entry(provider, stale_entry, end="13:00")

    result = approve_entries(admin, stale_entry, entry)

    assert result["updated_ids"] == [entry["id"]]
    assert [(item["id"], item["code"]) for item in result["failures"]] == [
        (stale_entry["id"], "stale_version")
    ]


def test_only_a_pending_entry_can_be_reviewed(admin, provider):
    entry = create_entry(provider)
    approve_entries(admin, entry)

    result = reject_entries(admin, get_entry(admin, entry))

    assert result["failures"][0]["code"] == "time_entry_not_pending"


def test_unknown_id_fails_as_not_found(admin):
    result = approve_entries(admin, {"id": uuid4(), "version": 1})

    assert result["failures"][0]["code"] == "not_found"


def test_staff_cannot_approve_their_own_entry(staff):
    assert approve_entries(staff, create_entry(staff))["failures"][0]["code"] == "permission_denied"


def test_admin_can_approve_their_own_entry(admin):
    assert approve_entries(admin, create_entry(admin))["failures"] == []


def test_more_than_500_entries_are_refused(admin):
    error = approve_entries(admin, *[{"id": uuid4(), "version": 1} for _ in range(501)])

    assert "500" in error["fields"]["entries"][0]


def test_rejection_needs_a_reason(admin, provider):
    assert list(reject_entries(admin, create_entry(provider), reason=" ")["fields"]) == ["reason"]


def test_approved_piecework_adds_up_on_its_contract(admin, provider, contract):
    values = {"kind": "piecework", "contract_id": contract.id}
    entries = [
        create_entry(provider, date="2026-03-04", quantity="3", **values),
        create_entry(provider, date="2026-03-05", quantity="5", **values),
    ]

    approve_entries(admin, *entries)

    assert get_consumed_value(contract) == Decimal("100.00")


def test_entry_named_twice_is_consumed_once(admin, provider, contract):
    entry = create_entry(provider, contract_id=contract.id)

    approve_entries(admin, entry, entry)

    assert get_consumed_value(contract) == Decimal("200.00")


def test_concurrent_approvals_consume_once(transactional_db, admin, provider, contract):
    body = {"entries": build_versions(create_daily_entries(provider, 3, contract_id=contract.id))}
    clients = [create_client(admin) for _ in range(5)]

    run_concurrently(
        [lambda client=client: client.post("/time-entries/approve", body) for client in clients]
    )

    assert get_consumed_value(contract) == Decimal("600.00")


@pytest.mark.parametrize("entry_count", [1, 20])
def test_approval_query_count(admin, contract, entry_count):
    entries = TimeEntryFactory.create_batch(entry_count, tenant=admin.tenant, contract=contract)
    body = {"entries": [{"id": entry.id, "version": 1} for entry in entries]}
    client = create_client(admin)

    assert count_queries(lambda: client.post("/time-entries/approve", body)) == 9


@pytest.mark.parametrize("review_entries", [approve_entries, reject_entries])
def test_approver_is_notified_again_after_a_review(admin, provider, review_entries):
    review_entries(admin, create_entry(provider))

    create_entry(provider, date="2026-03-05")

    unread_notification = Notification.objects.get(member=admin, read=False)
    assert unread_notification.params["date"] == "2026-03-05"


def test_reopen_makes_the_entry_pending_and_returns_its_value(admin, provider, contract):
    entry = create_entry(provider, contract_id=contract.id)
    approve_entries(admin, entry)

    assert post_action(admin, entry, "reopen").json()["status"] == "pending"
    assert get_consumed_value(contract) == 0


def test_pending_entry_cannot_be_reopened(admin, provider):
    response = post_action(admin, create_entry(provider), "reopen")

    assert response.json()["code"] == "time_entry_not_approved"


@pytest.mark.parametrize(
    ("build_values", "expected_code"),
    [
        (lambda tenant: {"payout": PayoutFactory(tenant=tenant)}, "time_entry_in_payout"),
        (lambda tenant: {"invoice": InvoiceFactory(tenant=tenant)}, "time_entry_in_invoice"),
        (lambda tenant: {"paid_externally": True}, "time_entry_settled"),
        (lambda tenant: {"billed_externally": True}, "time_entry_settled"),
    ],
)
def test_settled_entry_cannot_be_reopened(admin, provider, build_values, expected_code):
    entry = create_entry(provider)
    approve_entries(admin, entry)
    TimeEntry.objects.update(**build_values(admin.tenant))

    assert post_action(admin, entry, "reopen").json()["code"] == expected_code
