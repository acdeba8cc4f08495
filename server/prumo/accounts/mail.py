"""The mail of invitations and password resets. Each attempt to send generates a new code."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.accounts import codes
from prumo.accounts.branding import build_invitation_url, choose_text_color
from prumo.accounts.models import Invitation, MailedCode, PasswordReset
from prumo.accounts.outbox import send_due_rows, send_message
from prumo.core.events import publish_event
from prumo.core.models import User
from prumo.core.roles import ADMIN_ONLY, Audience


@contextmanager
def issue_code(row: MailedCode, length: int) -> Iterator[str]:
    """Yield a new code for `row`, and mark the row as sent when the block completes."""
    code = codes.generate_code(length)
    digest = codes.hash_code(code)
    stored_row = type(row)._default_manager.filter(id=row.id)
    stored_row.update(code_digest=digest)
    yield code
    stored_row.filter(code_digest=digest).update(next_send_at=None)


def send_invitation_mail(invitation: Invitation) -> None:
    member, tenant = invitation.member, invitation.tenant
    user = User.objects.filter(email=member.email).first()
    with (
        issue_code(invitation, codes.INVITATION_CODE_LENGTH) as code,
        translation.override(user.language if user else invitation.language),
    ):
        send_message(
            recipient=member.email,
            subject=_("Invitation to %(company)s on Prumo") % {"company": tenant.name},
            body=_(
                "Hello, %(name)s. Open the link on your phone, or tap “I have an invitation” in "
                "the Prumo app and enter this code:"
            )
            % {"name": member.name},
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
    publish_event(
        tenant_id=tenant.id,
        entity=member.entity,
        ids_by_audience={Audience(ADMIN_ONLY): [member.id]},
    )


def send_reset_mail(reset: PasswordReset) -> None:
    user = User.objects.filter(email=reset.email).first()
    if user is None:
        PasswordReset.objects.filter(id=reset.id).update(next_send_at=None)
        return
    with issue_code(reset, codes.RESET_CODE_LENGTH) as code, translation.override(user.language):
        send_message(
            recipient=user.email,
            subject=_("Your code to reset your Prumo password"),
            body=_("Hello, %(name)s. Enter this code in the Prumo app to choose a new password:")
            % {"name": user.name},
            code=code,
            footer=_(
                "The code works once, for %(minutes)s minutes. If you did not ask for it, ignore "
                "this message: your password stays the same."
            )
            % {"minutes": codes.RESET_LIFETIME // timedelta(minutes=1)},
        )


def send_due_mail() -> None:
    now = timezone.now()
    send_due_rows(PasswordReset.objects.filter(expires_at__gt=now), send_reset_mail)
    invitations = Invitation.objects.filter(expires_at__gt=now).select_related("member", "tenant")
    send_due_rows(invitations, send_invitation_mail)
