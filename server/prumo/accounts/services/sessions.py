from django.contrib.auth import authenticate
from django.utils.translation import gettext as _

from prumo.accounts.selectors import find_tenant
from prumo.accounts.services.throttling import AttemptLimit, limit_failures
from prumo.audit.services import Change, log_changes
from prumo.core.authentication import create_session_token
from prumo.core.errors import ApiError, NoMembershipError
from prumo.core.models import Membership, SessionToken, User


def authenticate_account(*, email: str, password: str, address: str) -> User:
    limits = [
        AttemptLimit("sign_in", 10, email=email, address=address),
        AttemptLimit("sign_in", 50, email=email),
        AttemptLimit("sign_in", 200, address=address),
    ]
    with limit_failures(limits):
        user = authenticate(username=email, password=password)
        if user is None:
            raise ApiError(401, "invalid_credentials", _("Wrong email or password."))
    return user


def sign_in(*, tenant: str, email: str, password: str, address: str, device_name: str = "") -> str:
    """Return a new session token for the account's membership in `tenant`, a code or a domain."""
    user = authenticate_account(email=email, password=password, address=address)
    member = Membership.objects.filter(tenant=find_tenant(tenant), user=user, active=True).first()
    if member is None:
        raise NoMembershipError
    return create_session_token(member=member, device_name=device_name)


def log_account_action(*, actor: Membership | None, member: Membership, action: str) -> None:
    """Audit a change to `member`'s credentials, without its values."""
    log_changes(actor=actor, action=action, changes=[Change(member, None, None)])


def sign_out_device(*, actor: Membership, session: SessionToken) -> None:
    session.delete()
    log_account_action(actor=actor, member=actor, action="device_signed_out")
