"""An admin anonymizes a person who never accepted their invitation."""

import pytest

from prumo.accounts.tests.support import NEW_PASSWORD, receive_code
from prumo.audit.models import AuditLog
from prumo.core.models import Membership
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory
from prumo.payouts.tests.support import create_entry
from prumo.privacy.tests.support import REMOVED_NAME, post_request

NAME = "Bruno Reis"
EMAIL = "bruno@example.com"


def post_anonymization(admin, member, password=PASSWORD):
    return create_client(admin).post(f"/members/{member.id}/anonymize", {"password": password})


@pytest.fixture
def invited_member(admin):
    body = {"name": NAME, "email": EMAIL, "role": "provider"}
    return Membership.objects.get(id=create_client(admin).post("/members", body).json()["id"])


def test_name_and_email_are_erased_at_once(admin, invited_member):
    post_anonymization(admin, invited_member)

    invited_member.refresh_from_db()
    assert (invited_member.name, invited_member.email) == (REMOVED_NAME, "")


def test_audit_log_keeps_no_name_or_email(admin, invited_member):
    post_anonymization(admin, invited_member)

    rows = str(list(AuditLog.objects.values()))
    assert [value for value in (NAME, EMAIL) if value in rows] == []


def test_entries_keep_their_value_and_lose_their_notes(admin, invited_member):
    entry = create_entry(invited_member, notes="Consulta médica")

    post_anonymization(admin, invited_member)

    entry.refresh_from_db()
    assert (entry.value, entry.notes) == (200, "")


def test_invitation_stops_working(admin, invited_member):
    body = {"code": receive_code(), "password": NEW_PASSWORD}

    post_anonymization(admin, invited_member)

    assert create_client().post("/auth/invitation/accept", body).json()["code"] == "invalid_code"


def test_completed_request_is_listed_after_an_older_open_one(admin, provider, invited_member):
    post_request(provider)

    post_anonymization(admin, invited_member)

    requests = create_client(admin).get("/deletion-requests").json()["results"]
    assert [request["status"] for request in requests] == ["open", "completed"]


def test_account_with_the_same_email_in_another_company_is_unchanged(admin, invited_member):
    other_member = MemberFactory(tenant=TenantFactory(), email=EMAIL)

    post_anonymization(admin, invited_member)

    assert create_client(other_member).get("/me").json()["email"] == EMAIL


def test_anonymization_needs_the_admins_password(admin, invited_member):
    assert post_anonymization(admin, invited_member, "wrong").json()["code"] == "wrong_password"


def test_person_with_an_account_is_refused(admin, provider):
    assert post_anonymization(admin, provider).json()["code"] == "already_accepted"


def test_second_anonymization_is_refused(admin, invited_member):
    post_anonymization(admin, invited_member)

    assert post_anonymization(admin, invited_member).json()["code"] == "member_removed"
