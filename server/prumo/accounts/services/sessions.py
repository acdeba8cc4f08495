from django.contrib.auth import authenticate
from django.utils.translation import gettext as _

from prumo.accounts.selectors import find_tenant
from prumo.accounts.services.throttling import AttemptLimit, count_attempt, refund_attempt
from prumo.core.authentication import create_session_token
from prumo.core.errors import ApiError, NoMembershipError
from prumo.core.models import Membership


def build_sign_in_limits(*, email: str, address: str) -> list[AttemptLimit]:
    return [
        AttemptLimit(f"sign_in:{email}:{address}", 10),
        AttemptLimit(f"sign_in:{email}", 50),
        AttemptLimit(f"sign_in:{address}", 200),
    ]


def sign_in(*, tenant: str, email: str, password: str, address: str, device_name: str = "") -> str:
    """Return a new session token for the account's membership in `tenant`, a code or a domain."""
    limits = build_sign_in_limits(email=email, address=address)
    count_attempt(limits)
    user = authenticate(username=email, password=password)
    if user is None:
        raise ApiError(401, "invalid_credentials", _("Wrong email or password."))
    refund_attempt(limits)

    member = Membership.objects.filter(tenant=find_tenant(tenant), user=user, active=True).first()
    if member is None:
        raise NoMembershipError
    return create_session_token(member=member, device_name=device_name)
