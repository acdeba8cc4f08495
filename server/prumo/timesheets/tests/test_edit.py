import pytest

from prumo.audit.models import AuditLog
from prumo.core.tests.client import create_client
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.client import (
    approve_entries,
    create_entry,
    patch_entry,
    post_action,
    reject_entries,
)


def delete_entry(actor, entry):
    return create_client(actor).delete(f"/time-entries/{entry['id']}")


def get_history(actor, entry):
    return create_client(actor).get(f"/time-entries/{entry['id']}/history").json()["results"]


def test_edited_entry_does_not_overlap_itself(provider):
    entry = patch_entry(provider, create_entry(provider), notes="Bloco B").json()

    assert (entry["notes"], entry["version"]) == ("Bloco B", 2)


def test_edit_without_a_change_keeps_the_version(provider):
    assert patch_entry(provider, create_entry(provider), end="12:00").json()["version"] == 1


def test_edit_cannot_create_an_overlap(provider):
    entry = create_entry(provider)
    create_entry(provider, start="13:00", end="15:00")

    assert patch_entry(provider, entry, end="14:00").json()["code"] == "time_entry_overlap"


def test_automatic_kind_is_worked_out_again(provider):
    entry = create_entry(provider, end="16:00")

    assert patch_entry(provider, entry, end="12:00").json()["kind"] == "hourly"


def test_chosen_kind_is_kept(provider):
    entry = create_entry(provider, kind="hourly")

    assert patch_entry(provider, entry, end="16:00").json()["value"] == "400.00"


def test_null_kind_returns_to_the_automatic_kind(provider):
    entry = create_entry(provider, end="16:00", kind="hourly")

    assert patch_entry(provider, entry, kind=None).json()["kind"] == "daily"


@pytest.mark.parametrize("role", ["provider", "admin"])
def test_approved_entry_cannot_be_edited(request, admin, provider, role):
    entry = create_entry(provider)
    approve_entries(admin, entry)

    response = patch_entry(request.getfixturevalue(role), entry, end="13:00")

    assert response.json()["code"] == "time_entry_locked"


def test_approved_entry_cannot_be_deleted(admin, provider):
    entry = create_entry(provider)
    approve_entries(admin, entry)

    assert delete_entry(admin, entry).json()["code"] == "time_entry_locked"


def test_editing_a_rejected_entry_makes_it_pending(admin, provider):
    entry = create_entry(provider)
    reject_entries(admin, entry)

    edited_entry = patch_entry(provider, entry, end="11:00").json()

    assert (edited_entry["status"], edited_entry["reject_reason"]) == ("pending", "")


def test_resubmitted_entry_is_checked_for_overlap(admin, provider):
    entry = create_entry(provider)
    reject_entries(admin, entry)
    create_entry(provider)

    assert post_action(provider, entry, "resubmit").json()["code"] == "time_entry_overlap"


def test_new_date_clears_the_external_settlement(provider):
    entry = create_entry(provider)
    TimeEntry.objects.update(paid_externally=True, billed_externally=True)

    assert patch_entry(provider, entry, date="2026-04-01").json()["is_settled"] is False


def test_delete_leaves_an_audit_row(provider):
    delete_entry(provider, create_entry(provider))

    assert not TimeEntry.objects.exists()
    assert AuditLog.objects.get(action="deleted").before["value"] == "200.00"


def test_provider_cannot_edit_a_colleagues_entry(staff, provider):
    assert patch_entry(provider, create_entry(staff), notes="x").status_code == 404


def test_history_lists_who_did_what_newest_first(admin, provider):
    entry = create_entry(provider)
    reject_entries(admin, entry, reason="Duplicado")
    post_action(provider, entry, "resubmit")

    rows = get_history(provider, entry)

    assert [(row["action"], row["member_name"], row["reject_reason"]) for row in rows] == [
        ("resubmitted", provider.name, ""),
        ("rejected", admin.name, "Duplicado"),
        ("created", provider.name, ""),
    ]


def test_history_shows_the_changed_values(provider):
    entry = create_entry(provider)
    patch_entry(provider, entry, break_min=60)

    assert get_history(provider, entry)[0]["changes"] == [
        {"field": "break_min", "before": "0", "after": "60"},
        {"field": "value", "before": "200.00", "after": "150.00"},
    ]
