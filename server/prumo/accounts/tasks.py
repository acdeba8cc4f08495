from celery import shared_task
from django.db import transaction
from django.utils import timezone

from prumo.accounts.mail import send_due_mail
from prumo.accounts.models import AttemptCounter, Invitation, PasswordReset
from prumo.core.authentication import SESSION_IDLE_TIMEOUT
from prumo.core.models import SessionToken


@shared_task
def send_account_mail() -> None:
    send_due_mail()


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    SessionToken.objects.filter(last_used_at__lte=now - SESSION_IDLE_TIMEOUT).delete()
    PasswordReset.objects.filter(expires_at__lte=now).delete()
    AttemptCounter.objects.filter(expires_at__lte=now).delete()
    # The row stays, so that admins see that the invitation expired.
    Invitation.objects.filter(expires_at__lte=now).exclude(code_digest="").update(code_digest="")


def enqueue_account_mail() -> None:
    """Start sending after commit. If Redis is down, the next periodic run sends the mail."""
    transaction.on_commit(lambda: send_account_mail.delay(), robust=True)
