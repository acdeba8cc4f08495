"""Sends the mail of every invitation and password reset that is due.

A request only stores the row. An unsent row stays due until it expires, so an outage of Redis or
of the mail server delays its mail without losing it.
"""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused
from typing import Any, TypeVar

from django.core.mail import send_mail
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.accounts import codes
from prumo.accounts.branding import build_invitation_url, choose_text_color
from prumo.accounts.models import Invitation, MailedCode, PasswordReset
from prumo.core.events import publish_event
from prumo.core.models import User
from prumo.core.roles import ADMIN_ONLY, Audience

MIN_RETRY_INTERVAL = timedelta(minutes=1)
MAX_RETRY_INTERVAL = timedelta(hours=1)

MailedCodeT = TypeVar("MailedCodeT", bound=MailedCode)

logger = logging.getLogger(__name__)


def send_code_mail(*, recipient: str, subject: str, **context: Any) -> None:
    context = {"subject": subject, "language": translation.get_language(), **context}
    send_mail(
        subject=" ".join(subject.split()),
        message=render_to_string("accounts/code_mail.txt", context),
        html_message=render_to_string("accounts/code_mail.html", context),
        from_email=None,
        recipient_list=[recipient],
    )


def send_invitation_mail(invitation: Invitation, code: str) -> None:
    member, tenant = invitation.member, invitation.tenant
    user = User.objects.filter(email=member.email).first()
    with translation.override(user.language if user else invitation.language):
        send_code_mail(
            recipient=member.email,
            subject=_("Invitation to %(company)s on Prumo") % {"company": tenant.name},
            greeting=_("Hello, %(name)s.") % {"name": member.name},
            instructions=_(
                "Open the link on your phone, or tap “I have an invitation” in the Prumo app and "
                "enter this code:"
            ),
            code=code,
            link={
                "label": _("Accept invitation"),
                "url": build_invitation_url(tenant, code),
                "color": tenant.primary_color,
                "text_color": choose_text_color(tenant.primary_color),
            },
            footer=_("The invitation works once, for %(days)s days. Do not forward it.")
            % {"days": codes.INVITATION_LIFETIME.days},
        )


def send_reset_mail(reset: PasswordReset, code: str) -> None:
    user = User.objects.filter(email=reset.email).first()
    if user is None:
        return
    with translation.override(user.language):
        send_code_mail(
            recipient=user.email,
            subject=_("Your code to reset your Prumo password"),
            greeting=_("Hello, %(name)s.") % {"name": user.name},
            instructions=_("Enter this code in the Prumo app to choose a new password:"),
            code=code,
            footer=_(
                "The code works once, for %(minutes)s minutes. If you did not ask for it, ignore "
                "this message: your password stays the same."
            )
            % {"minutes": codes.RESET_LIFETIME // timedelta(minutes=1)},
        )


def calculate_next_send_time(row: MailedCode) -> datetime:
    """Waiting as long as the row's age doubles the interval after each failure."""
    now = timezone.now()
    return now + min(max(now - row.created_at, MIN_RETRY_INTERVAL), MAX_RETRY_INTERVAL)


def send_due_codes(
    rows: QuerySet[MailedCodeT], code_length: int, send: Callable[[MailedCodeT, str], None]
) -> list[MailedCodeT]:
    """Give each due row a new code, call `send` with it, and return the rows that were sent."""
    now = timezone.now()
    due_rows = rows.filter(next_send_at__lte=now, expires_at__gt=now)
    sent_rows = []
    for row in due_rows.order_by("next_send_at"):
        code = codes.generate_code(code_length)
        digest = codes.hash_code(code)
        # Only one worker's update matches, and no lock is held while the mail server answers.
        is_claimed = due_rows.filter(id=row.id).update(
            code_digest=digest, next_send_at=calculate_next_send_time(row)
        )
        if not is_claimed:
            continue
        try:
            send(row, code)
        except (SMTPRecipientsRefused, ValueError):
            logger.warning("Recipient refused, will retry: %s id=%s", type(row).__name__, row.id)
        except OSError as error:
            # Every remaining row would wait for the same timeout.
            logger.warning("Mail server failed, will retry: error=%s", type(error).__name__)
            break
        else:
            rows.filter(id=row.id, code_digest=digest).update(next_send_at=None)
            sent_rows.append(row)
    return sent_rows


def send_due_mail() -> None:
    send_due_codes(PasswordReset.objects.all(), codes.RESET_CODE_LENGTH, send_reset_mail)
    invitations = Invitation.objects.select_related("member", "tenant")
    for sent in send_due_codes(invitations, codes.INVITATION_CODE_LENGTH, send_invitation_mail):
        publish_event(
            tenant_id=sent.tenant_id,
            entity=sent.member.entity,
            ids_by_audience={Audience(ADMIN_ONLY): [sent.member_id]},
        )
