from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.conf import settings
from django.core import mail
from django.core.management import CommandError, call_command

from prumo.accounts.mail import send_due_mail
from prumo.accounts.tests.support import NEW_PASSWORD, receive_code, sign_in
from prumo.audit.models import AuditLog
from prumo.core.models import Membership, Tenant
from prumo.core.tests.client import create_client, run_concurrently
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory

EMAIL = "ana@example.com"
COMMAND = ["create_tenant", "--name=Volt", "--admin-name=Ana", f"--admin-email={EMAIL}"]


def post_member(admin, **values):
    body = {"name": "Ana Lima", "email": EMAIL, "role": "provider", **values}
    return create_client(admin).post("/members", body)


def accept_invitation(code, password=NEW_PASSWORD):
    return create_client().post("/auth/invitation/accept", {"code": code, "password": password})


def get_status(admin, member):
    return create_client(admin).get(f"/members/{member.id}").json()["invitation_status"]


@pytest.fixture
def invited_member(admin):
    return Membership.objects.get(id=post_member(admin).json()["id"])


@pytest.fixture
def code(invited_member):
    return receive_code()


@pytest.fixture
def existing_account(db):
    return MemberFactory(tenant=TenantFactory(), email=EMAIL).user


def test_new_user_chooses_a_password(invited_member, code):
    accept_invitation(code)

    assert sign_in(invited_member, NEW_PASSWORD).status_code == 200


def test_new_user_cannot_choose_a_weak_password(code):
    assert accept_invitation(code, "senha").json()["code"] == "weak_password"
    assert accept_invitation(code).status_code == 200


def test_existing_account_accepts_with_its_password(existing_account, invited_member, code):
    accept_invitation(code, PASSWORD)

    invited_member.refresh_from_db()
    assert invited_member.user == existing_account


def test_invitation_cannot_replace_an_existing_password(existing_account, code):
    assert accept_invitation(code, NEW_PASSWORD).json()["code"] == "invalid_credentials"


def test_invitation_shares_the_sign_in_limit(existing_account, code):
    for _ in range(10):
        accept_invitation(code, "wrong")

    assert accept_invitation(code, PASSWORD).status_code == 429


def test_holder_of_the_code_learns_that_the_account_exists(existing_account, code):
    assert create_client().post("/auth/invitation", {"code": code}).json()["has_account"]


def test_admin_cannot_tell_whether_the_account_exists(existing_account, admin):
    with_account = post_member(admin).json()
    without_account = post_member(admin, email="new@example.com").json()

    differing_fields = {
        name for name in with_account if with_account[name] != without_account[name]
    }
    assert differing_fields == {"id", "email"}


def test_code_works_once_under_concurrency(transactional_db, code):
    responses = run_concurrently([lambda: accept_invitation(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_code_expires_after_seven_days(admin, invited_member, code):
    with time_machine.travel(timedelta(days=7)):
        assert (accept_invitation(code).status_code, get_status(admin, invited_member)) == (
            422,
            "expired",
        )


def test_twenty_wrong_codes_block_the_address(code):
    for _ in range(20):
        accept_invitation("AAAA-AAAA-AAAA")

    assert accept_invitation(code).status_code == 429


def test_resend_replaces_the_code(admin, invited_member, code):
    create_client(admin).post(f"/members/{invited_member.id}/resend-invitation")

    assert (accept_invitation(code).status_code, accept_invitation(receive_code()).status_code) == (
        422,
        200,
    )


def test_resend_is_throttled(admin, invited_member):
    path = f"/members/{invited_member.id}/resend-invitation"

    assert [create_client(admin).post(path).status_code for _ in range(5)] == [200] * 4 + [429]


def test_revoke_voids_the_code(admin, invited_member, code):
    create_client(admin).post(f"/members/{invited_member.id}/revoke-invitation")

    assert (accept_invitation(code).status_code, get_status(admin, invited_member)) == (
        422,
        "revoked",
    )


def test_deactivation_voids_the_code(admin, invited_member, code):
    create_client(admin).patch(f"/members/{invited_member.id}", {"active": False})

    assert accept_invitation(code).status_code == 422


def test_corrected_email_gets_the_only_valid_code(admin, invited_member, code):
    create_client(admin).patch(f"/members/{invited_member.id}", {"email": "right@example.com"})
    receive_code()

    assert (accept_invitation(code).status_code, mail.outbox[-1].to) == (422, ["right@example.com"])


def test_duplicate_email_is_refused_in_any_case(admin, invited_member):
    assert list(post_member(admin, email=EMAIL.upper()).json()["fields"]) == ["email"]


def test_concurrent_invitations_to_one_email_add_one_member(transactional_db, admin):
    responses = run_concurrently([lambda: post_member(admin)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_link_uses_the_public_url_and_not_the_tenant_domain(tenant, code):
    assert f"{settings.PUBLIC_URL}/?company={tenant.code}&invitation={code}" in mail.outbox[0].body


def test_new_user_is_mailed_in_the_language_of_the_admin(code):
    assert mail.outbox[0].subject == "Invitation to Volt Serviços on Prumo"


def test_existing_account_is_mailed_in_its_own_language(existing_account, code):
    assert mail.outbox[0].subject == "Convite para Volt Serviços no Prumo"


def test_company_name_stays_text_in_the_mail(admin):
    Tenant.objects.update(name="<b>Volt</b>\nBcc: x@example.com")
    post_member(admin)
    receive_code()

    assert "<b>" not in mail.outbox[0].alternatives[0].content
    assert "\n" not in mail.outbox[0].subject


def test_refused_recipient_does_not_delay_other_mail(admin, invited_member):
    post_member(admin, email="next@example.com")

    with patch("prumo.accounts.outbox.send_mail", side_effect=[SMTPRecipientsRefused({}), 1]):
        send_due_mail()

    members = Membership.objects.filter(user=None).order_by("created_at")
    assert [get_status(admin, member) for member in members] == ["sending", "sent"]


def test_retries_back_off(invited_member):
    with patch("prumo.accounts.outbox.send_mail", side_effect=TimeoutError) as send_mail:
        for minute in range(60):
            with time_machine.travel(timedelta(minutes=minute, seconds=minute)):
                send_due_mail()

    assert send_mail.call_count < 10


def test_audit_log_holds_no_secret(code):
    token = accept_invitation(code).json()["token"]

    rows = str(list(AuditLog.objects.values()))
    assert not any(secret in rows for secret in (code, token, NEW_PASSWORD, "digest", "user_id"))


def test_create_tenant_invites_an_admin(db):
    call_command(*COMMAND, "--code=volt")

    token = accept_invitation(receive_code()).json()["token"]

    me = create_client().get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert (me["role"], me["tenant"]["code"]) == ("admin", "volt")


@pytest.mark.parametrize("option", ["--code=volt.com", "--domain=volt", "--time-zone=Mars"])
def test_create_tenant_names_the_invalid_option(db, option):
    with pytest.raises(CommandError, match=option.split("=")[0]):
        call_command(*COMMAND, "--code=volt", option)


def test_create_tenant_refuses_a_code_in_use(tenant):
    with pytest.raises(CommandError, match="--code"):
        call_command(*COMMAND, f"--code={tenant.code}")


def test_operator_renews_an_expired_invitation(tenant, code):
    with time_machine.travel(timedelta(days=8)):
        call_command("resend_invitation", f"--code={tenant.code}", f"--email={EMAIL}")

        assert accept_invitation(receive_code()).status_code == 200
