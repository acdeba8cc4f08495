from uuid import uuid4

import pytest

from prumo.audit.models import AuditLog
from prumo.core.tests.client import create_client
from prumo.orders.models import OrderComment
from prumo.orders.tests.factories import create_assigned_order, create_comment

CORRECTED_TEXT = "Quadro do bloco B religado."


@pytest.fixture
def comment(provider):
    return create_comment(provider)


def edit_comment(member, comment, text=CORRECTED_TEXT):
    return create_client(member).patch(f"/order-comments/{comment.id}", {"text": text})


def remove_comment(member, comment):
    return create_client(member).delete(f"/order-comments/{comment.id}")


def test_edit_replaces_the_text(provider, comment):
    assert edit_comment(provider, comment).json()["text"] == CORRECTED_TEXT


def test_edit_marks_the_comment_as_edited(provider, comment):
    assert edit_comment(provider, comment).json()["edited_at"] is not None


def test_unchanged_text_is_not_marked_as_edited(provider, comment):
    assert edit_comment(provider, comment, comment.text).json()["edited_at"] is None


def test_edit_rejects_a_blank_text(provider, comment):
    assert list(edit_comment(provider, comment, " ").json()["fields"]) == ["text"]


def test_removal_erases_the_text(provider, comment):
    remove_comment(provider, comment)

    assert OrderComment.objects.get().text == ""


def test_removed_comment_cannot_be_edited(provider, comment):
    remove_comment(provider, comment)

    assert edit_comment(provider, comment).status_code == 404


def test_replay_does_not_restore_a_removed_comment(provider):
    path = f"/service-orders/{create_assigned_order(provider).id}/comments"
    body = {"text": CORRECTED_TEXT, "client_id": uuid4()}
    create_client(provider).post(path, body)
    remove_comment(provider, OrderComment.objects.get())

    create_client(provider).post(path, body)

    assert OrderComment.objects.get().text == ""


@pytest.mark.parametrize(
    ("change_comment", "expected_action"), [(edit_comment, "updated"), (remove_comment, "deleted")]
)
def test_change_is_audited_without_the_text(provider, comment, change_comment, expected_action):
    change_comment(provider, comment)

    row = AuditLog.objects.get()
    assert (row.action, list(row.after)) == (expected_action, ["edited_at"])


@pytest.mark.parametrize("change_comment", [edit_comment, remove_comment])
def test_only_the_author_changes_a_comment(admin, comment, change_comment):
    assert change_comment(admin, comment).status_code == 404


@pytest.mark.parametrize("change_comment", [edit_comment, remove_comment])
def test_author_who_left_the_order_cannot_change_a_comment(provider, comment, change_comment):
    comment.order.assignments.all().delete()

    assert change_comment(provider, comment).status_code == 404
