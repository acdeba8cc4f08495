import hashlib
import secrets
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from prumo.core.errors import NoMembershipError
from prumo.core.models import Membership, SessionToken

SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(hours=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session_token(*, member: Membership, device_name: str = "") -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(member=member, digest=hash_token(token), device_name=device_name)
    return token


def select_unexpired_sessions() -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(last_used_at__gt=timezone.now() - SESSION_IDLE_TIMEOUT)


class BearerTokenAuthentication(TokenAuthentication):
    """Sets `request.auth` to the SessionToken, with its member and tenant loaded."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Membership, SessionToken]:
        sessions = select_unexpired_sessions().select_related("member__tenant")
        try:
            session = sessions.get(digest=hash_token(key))
        except SessionToken.DoesNotExist as error:
            raise AuthenticationFailed from error
        if not session.member.active:
            raise NoMembershipError
        if timezone.now() - session.last_used_at > LAST_USED_RESOLUTION:
            SessionToken.objects.filter(id=session.id).update(last_used_at=timezone.now())
        return session.member, session
