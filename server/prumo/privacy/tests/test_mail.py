from unittest.mock import patch

from prumo.privacy.models import DeletionMail
from prumo.privacy.tasks import send_deletion_mail
from prumo.privacy.tests.support import anonymize_member, post_request, post_withdrawal, travel_days

COMPLETION_SUBJECT = "Seus dados foram excluídos do Prumo"


def fail_mail_server():
    return patch("prumo.accounts.outbox.send_mail", side_effect=ConnectionRefusedError)


def test_request_is_confirmed_by_mail(provider, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_request(provider)

    assert [mail.to for mail in mailoutbox] == [[provider.email]]


def test_withdrawal_cancels_the_unsent_confirmation(provider, mailoutbox):
    post_request(provider)
    post_withdrawal(provider)

    send_deletion_mail()

    assert mailoutbox == []


def test_completion_is_confirmed_by_mail(provider, mailoutbox):
    email = provider.email

    anonymize_member(provider)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [([email], COMPLETION_SUBJECT)]


def test_completion_mail_is_sent_after_a_mail_server_outage(provider, mailoutbox):
    with fail_mail_server():
        anonymize_member(provider)

    with travel_days(8):
        send_deletion_mail()

    assert [mail.subject for mail in mailoutbox] == [COMPLETION_SUBJECT]


def test_undeliverable_address_is_erased_by_the_due_date(provider):
    with fail_mail_server():
        anonymize_member(provider)

    with fail_mail_server(), travel_days(15):
        send_deletion_mail()

    assert not DeletionMail.objects.exists()
