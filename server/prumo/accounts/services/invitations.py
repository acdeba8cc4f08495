from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.accounts.codes import INVITATION_LIFETIME, hash_code
from prumo.accounts.models import Invitation
from prumo.accounts.services.passwords import validate_new_password
from prumo.accounts.services.sessions import authenticate_account, log_account_action
from prumo.accounts.services.throttling import AttemptLimit, count_attempt, limit_failures
from prumo.accounts.tasks import enqueue_account_mail
from prumo.core.authentication import create_session_token
from prumo.core.errors import RuleError
from prumo.core.locks import lock_key, lock_member
from prumo.core.models import Membership, User
from prumo.core.tenancy import tenant_transaction


class InvalidInvitationError(RuleError):
    def __init__(self) -> None:
        message = _("This invitation is wrong, used or expired. Ask the company for a new one.")
        super().__init__("invalid_code", message, field="code")


def delete_invitation(member: Membership) -> bool:
    deleted_count, _counts = Invitation.objects.filter(member=member).delete()
    return deleted_count > 0


def issue_invitation(member: Membership) -> None:
    """Queue a mail with a new code. Any earlier code stops working."""
    count_attempt([AttemptLimit(f"invitation:{member.id}", 5)])
    delete_invitation(member)
    Invitation.objects.create(
        tenant_id=member.tenant_id,
        member=member,
        language=translation.get_language() or settings.LANGUAGE_CODE,
        expires_at=timezone.now() + INVITATION_LIFETIME,
    )
    enqueue_account_mail()


def resend_invitation(*, actor: Membership | None, member: Membership) -> Membership:
    member = lock_member(member)
    if member.user_id:
        raise RuleError("already_accepted", _("This person has already accepted the invitation."))
    if not member.active:
        raise RuleError("member_inactive", _("Reactivate this person first."))
    issue_invitation(member)
    log_account_action(actor=actor, member=member, action="invitation_resent")
    return member


def revoke_invitation(*, actor: Membership, member: Membership) -> Membership:
    """The member stays, because shifts and entries may already refer to it."""
    member = lock_member(member)
    if member.user_id:
        raise RuleError("already_accepted", _("This person has already accepted the invitation."))
    if delete_invitation(member):
        log_account_action(actor=actor, member=member, action="invitation_revoked")
    return member


def get_invitation(*, code: str, address: str) -> Invitation:
    invitations = Invitation.objects.filter(expires_at__gt=timezone.now(), member__active=True)
    with limit_failures([AttemptLimit("invitation_code", 20, address=address)]):
        invitation = invitations.filter(code_digest=hash_code(code)).first()
        if invitation is None:
            raise InvalidInvitationError
    return invitation


def accept_invitation(*, code: str, password: str, address: str, device_name: str = "") -> str:
    """Return a session token. `password` opens the existing account, or is set on a new one."""
    invitation = get_invitation(code=code, address=address)
    email = invitation.member.email
    user = None
    if User.objects.filter(email=email).exists():
        user = authenticate_account(email=email, password=password, address=address)

    with tenant_transaction(invitation.tenant_id):
        member = lock_member(invitation.member)
        if not Invitation.objects.filter(id=invitation.id).exists():
            raise InvalidInvitationError
        delete_invitation(member)
        member.user = user or create_account(member=member, password=password)
        member.save(update_fields=["user"])
        log_account_action(actor=member, member=member, action="invitation_accepted")
        return create_session_token(member=member, device_name=device_name)


def create_account(*, member: Membership, password: str) -> User:
    validate_new_password(password, field="password")
    lock_key(f"account:{member.email}")
    if User.objects.filter(email=member.email).exists():
        raise RuleError("account_exists", _("Your account was just created. Try again."))
    return User.objects.create(
        email=member.email,
        name=member.name,
        password=make_password(password),
        language=translation.get_language() or settings.LANGUAGE_CODE,
    )
