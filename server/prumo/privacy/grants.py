"""A session opens one tenant. A grant proves that it also gave the account's password."""

import datetime

from django.core.signing import BadSignature, TimestampSigner
from django.utils.translation import gettext as _

from prumo.core.errors import RuleError
from prumo.core.models import SessionToken

GRANT_LIFETIME = datetime.timedelta(minutes=5)


def build_signer(session: SessionToken) -> TimestampSigner:
    """The salt binds the grant to `session`, so a grant in a logged URL opens nothing."""
    return TimestampSigner(salt=f"prumo.privacy.download:{session.id}")


def create_download_grant(session: SessionToken) -> str:
    return build_signer(session).sign("download")


def verify_download_grant(*, session: SessionToken, grant: str) -> None:
    try:
        build_signer(session).unsign(grant, max_age=GRANT_LIFETIME)
    except BadSignature as error:
        raise RuleError(
            "invalid_grant", _("Confirm your password again."), field="grant"
        ) from error
