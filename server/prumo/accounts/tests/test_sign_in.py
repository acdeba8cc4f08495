from collections import Counter
from datetime import timedelta

import time_machine
from django.utils import timezone

from prumo.accounts.codes import calculate_digest
from prumo.accounts.models import AttemptCounter, PasswordReset
from prumo.accounts.tasks import purge_expired_credentials
from prumo.accounts.tests.support import sign_in
from prumo.core.models import SessionToken
from prumo.core.tests.client import create_client, run_concurrently
from prumo.core.tests.factories import TenantFactory


def fail_sign_in(member, count):
    for _ in range(count):
        sign_in(member, "wrong")


def test_token_identifies_the_membership(provider):
    token = sign_in(provider).json()["token"]

    me = create_client().get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert me["member_id"] == str(provider.id)


def test_token_is_stored_hashed(provider):
    token = sign_in(provider).json()["token"]

    assert token not in str(SessionToken.objects.values().get())


def test_email_matches_in_any_case(provider):
    assert sign_in(provider, email=provider.email.upper()).status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_answer(provider):
    unknown_email = sign_in(provider, email="nobody@example.com")
    wrong_password = sign_in(provider, "wrong")

    assert (unknown_email.status_code, unknown_email.json()) == (401, wrong_password.json())


def test_account_of_another_tenant_gets_no_membership(provider):
    assert sign_in(provider, tenant=TenantFactory().code).json()["code"] == "no_membership"


def test_ten_failures_block_the_correct_password(provider):
    fail_sign_in(provider, 10)

    assert sign_in(provider).status_code == 429


def test_ten_failures_do_not_block_another_address(provider):
    fail_sign_in(provider, 10)

    assert sign_in(provider, address="192.0.2.2").status_code == 200


def test_fifty_failures_block_the_account_at_every_address(provider):
    for index in range(50):
        sign_in(provider, "wrong", address=f"198.51.100.{index}")

    assert sign_in(provider).status_code == 429


def test_two_hundred_failures_block_the_address_for_every_account(provider):
    for index in range(200):
        sign_in(provider, email=f"guess{index}@example.com")

    assert sign_in(provider).status_code == 429


def test_successful_sign_ins_are_not_counted(provider):
    assert {sign_in(provider).status_code for _ in range(12)} == {200}


def test_limit_lifts_after_fifteen_minutes(provider):
    fail_sign_in(provider, 10)

    with time_machine.travel(timedelta(minutes=15)):
        assert sign_in(provider).status_code == 200


def test_concurrent_failures_cannot_exceed_the_limit(transactional_db, provider):
    responses = run_concurrently([lambda: sign_in(provider, "wrong")] * 20)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 10}


def test_sign_out_ends_the_session(provider):
    client = create_client(provider)

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_session_expires_after_thirty_idle_days(provider):
    client = create_client(provider)

    with time_machine.travel(timedelta(days=30)):
        assert client.get("/me").status_code == 401


def test_use_extends_the_session(provider):
    client = create_client(provider)
    with time_machine.travel(timedelta(days=20)):
        client.get("/me")

    with time_machine.travel(timedelta(days=40)):
        assert client.get("/me").status_code == 200


def test_purge_deletes_expired_sessions_codes_and_counters(provider):
    sign_in(provider)
    create_client().post("/auth/reset", {"email": provider.email})

    with time_machine.travel(timedelta(days=31)):
        purge_expired_credentials()

    assert not SessionToken.objects.exists()
    assert not PasswordReset.objects.exists()
    assert not AttemptCounter.objects.filter(account_digest=calculate_digest(provider.email))


def test_purge_keeps_a_session_in_use(provider):
    sign_in(provider)
    SessionToken.objects.update(last_used_at=timezone.now() - timedelta(days=29))

    purge_expired_credentials()

    assert SessionToken.objects.count() == 1
