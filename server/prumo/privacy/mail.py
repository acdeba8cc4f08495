"""A mail is stored with the change that causes it, and deleted once the mail server accepts it."""

import datetime

from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.accounts.outbox import send_due_rows, send_message
from prumo.core.models import User
from prumo.privacy.models import (
    COMPLETION_PERIOD,
    WITHDRAWAL_PERIOD,
    DeletionMail,
    DeletionMailKind,
)

# WITHDRAWAL_PERIOD + MAIL_RETENTION < COMPLETION_PERIOD, so no address is kept past the due date.
MAIL_RETENTION = datetime.timedelta(days=7)


def cancel_mail(user: User) -> None:
    DeletionMail.objects.filter(email=user.email).delete()


def queue_mail(*, user: User, kind: DeletionMailKind) -> None:
    cancel_mail(user)
    DeletionMail.objects.create(kind=kind, email=user.email, language=user.language)


def render_mail(kind: str) -> tuple[str, str]:
    """Return the subject and the body."""
    if kind == DeletionMailKind.COMPLETED:
        return _("Your Prumo data was deleted"), _(
            "Your account and personal data were deleted. Companies keep the hours and amounts "
            "of your work, without your name. This is our last message to you."
        )
    body = _(
        "Your personal data will be deleted in every company within %(completion_days)s days. "
        "If you change your mind, or did not ask for this, withdraw the request within "
        "%(withdrawal_days)s days, in Profile in the Prumo app."
    )
    days = {"withdrawal_days": WITHDRAWAL_PERIOD.days, "completion_days": COMPLETION_PERIOD.days}
    return _("We received your request to delete your Prumo data"), body % days


def send_queued_mail(mail: DeletionMail) -> None:
    with translation.override(mail.language):
        subject, body = render_mail(mail.kind)
        send_message(recipient=mail.email, subject=subject, body=body)
    mail.delete()


def send_due_mail() -> None:
    DeletionMail.objects.filter(created_at__lte=timezone.now() - MAIL_RETENTION).delete()
    send_due_rows(DeletionMail.objects.all(), send_queued_mail)
