from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core import mail
from kombu.exceptions import OperationalError

from prumo.accounts.mail import send_due_mail
from prumo.accounts.models import PasswordReset
from prumo.accounts.tasks import send_account_mail
from prumo.accounts.tests.support import (
    NEW_PASSWORD,
    create_second_membership,
    receive_code,
    sign_in,
)
from prumo.core.tests.client import count_queries, create_client, run_concurrently


def request_reset(email):
    return create_client().post("/auth/reset", {"email": email})


def confirm_reset(member, code, password=NEW_PASSWORD):
    body = {"email": member.email, "code": code, "password": password}
    return create_client().post("/auth/reset/confirm", body)


@pytest.fixture
def code(provider):
    request_reset(provider.email)
    return receive_code()


def test_code_sets_the_new_password(provider, code):
    confirm_reset(provider, code)

    assert sign_in(provider, NEW_PASSWORD).status_code == 200


def test_code_ignores_case_and_separators(provider, code):
    assert confirm_reset(provider, code.lower().replace("-", " ")).status_code == 204


def test_code_is_stored_hashed(code):
    assert code.replace("-", "") not in str(PasswordReset.objects.values().get()).replace("-", "")


def test_code_works_once_under_concurrency(transactional_db, provider, code):
    responses = run_concurrently([lambda: confirm_reset(provider, code)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


def test_code_expires_after_thirty_minutes(provider, code):
    with time_machine.travel(timedelta(minutes=30)):
        assert confirm_reset(provider, code).json()["code"] == "invalid_code"


def test_five_wrong_attempts_void_the_code(provider, code):
    for _ in range(5):
        confirm_reset(provider, "AAAA-AAAA")

    assert confirm_reset(provider, code).json()["code"] == "invalid_code"


def test_new_request_voids_the_earlier_code(provider, code):
    request_reset(provider.email)

    assert confirm_reset(provider, code).status_code == 422


def test_code_does_not_reset_another_account(admin, code):
    request_reset(admin.email)

    assert confirm_reset(admin, code).status_code == 422


def test_weak_password_is_refused_without_using_the_code(provider, code):
    assert list(confirm_reset(provider, code, "12345678").json()["fields"]) == ["password"]
    assert confirm_reset(provider, code).status_code == 204


def test_reset_ends_the_sessions_in_every_tenant(provider, code):
    clients = [create_client(provider), create_client(create_second_membership(provider))]

    confirm_reset(provider, code)

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_reset_clears_the_sign_in_failures(provider, code):
    for _ in range(10):
        sign_in(provider, "wrong")

    confirm_reset(provider, code)

    assert sign_in(provider, NEW_PASSWORD).status_code == 200


def test_unknown_email_gets_204_and_no_mail(db):
    response = request_reset("nobody@example.com")
    send_due_mail()

    assert (response.status_code, mail.outbox) == (204, [])


def test_request_runs_the_same_queries_with_and_without_an_account(provider):
    request_reset("first@example.com")  # Creates the counter of the shared address.

    assert count_queries(lambda: request_reset(provider.email)) == count_queries(
        lambda: request_reset("nobody@example.com")
    )


def test_sixth_request_for_one_email_is_throttled(db):
    status_codes = [request_reset("nobody@example.com").status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_mail_is_in_the_language_of_the_account(provider, code):
    assert mail.outbox[0].subject == "Seu código para redefinir a senha do Prumo"


def test_mail_is_sent_once(code):
    with time_machine.travel(timedelta(minutes=5)):
        send_due_mail()

    assert len(mail.outbox) == 1


def test_concurrent_workers_send_one_mail(transactional_db, provider):
    with patch.object(send_account_mail, "delay"):
        request_reset(provider.email)

    run_concurrently([send_due_mail] * 5)

    assert len(mail.outbox) == 1


def test_mail_survives_a_broker_outage(transactional_db, provider):
    with patch.object(send_account_mail, "delay", side_effect=OperationalError):
        assert request_reset(provider.email).status_code == 204

    assert confirm_reset(provider, receive_code()).status_code == 204


def test_mail_survives_a_mail_server_outage(provider):
    request_reset(provider.email)
    with patch("prumo.accounts.outbox.send_mail", side_effect=ConnectionRefusedError):
        send_due_mail()

    with time_machine.travel(timedelta(minutes=1)):
        assert confirm_reset(provider, receive_code()).status_code == 204
