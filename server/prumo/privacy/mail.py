"""A mail is stored with the change that causes it, and deleted once the mail server accepts it."""

import datetime
import logging
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.core.models import User
from prumo.privacy.models import (
    COMPLETION_PERIOD,
    WITHDRAWAL_PERIOD,
    DeletionMail,
    DeletionMailKind,
)

# WITHDRAWAL_PERIOD + MAIL_RETENTION < COMPLETION_PERIOD, so no address is kept past the due date.
MAIL_RETENTION = datetime.timedelta(days=7)
MIN_RETRY_INTERVAL = datetime.timedelta(minutes=10)

logger = logging.getLogger(__name__)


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


def send_due_mail() -> None:
    now = timezone.now()
    DeletionMail.objects.filter(created_at__lte=now - MAIL_RETENTION).delete()
    due_mails = DeletionMail.objects.filter(next_send_at__lte=now)
    for mail in due_mails.order_by("next_send_at"):
        # Only one worker's update matches, and no lock is held while the mail server answers.
        if not due_mails.filter(id=mail.id).update(next_send_at=now + MIN_RETRY_INTERVAL):
            continue
        with translation.override(mail.language):
            subject, body = render_mail(mail.kind)
        try:
            send_mail(subject, body, from_email=None, recipient_list=[mail.email])
        except (SMTPRecipientsRefused, ValueError):
            logger.warning("Recipient refused, will retry: DeletionMail id=%s", mail.id)
        except OSError as error:
            # Every remaining mail would wait for the same timeout.
            logger.warning("Mail server failed, will retry: error=%s", type(error).__name__)
            return
        else:
            mail.delete()
