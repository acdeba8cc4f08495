from django.contrib.auth.hashers import check_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.accounts.codes import RESET_LIFETIME, hash_code
from prumo.accounts.models import PasswordReset
from prumo.accounts.selectors import get_account
from prumo.accounts.services.sessions import log_account_action
from prumo.accounts.services.throttling import (
    AttemptLimit,
    clear_account_attempts,
    count_attempt,
    limit_failures,
    use_independent_connection,
)
from prumo.accounts.tasks import enqueue_account_mail
from prumo.core.errors import RuleError
from prumo.core.locks import lock_key
from prumo.core.models import Membership, SessionToken, User
from prumo.core.tenancy import tenant_transaction

MAX_ATTEMPTS_PER_RESET_CODE = 5


def verify_password(*, member: Membership, password: str, field: str = "password") -> None:
    """Raise 422 at `field` unless `password` is the signed-in member's, or 429 after 10 failures.

    A failure stays counted when the caller's transaction rolls back.
    """
    user = get_account(member)
    limit = AttemptLimit(f"verify_password:{user.id}", 10, email=user.email)
    with use_independent_connection(), limit_failures([limit]):
        if not check_password(password, user.password):
            raise RuleError("wrong_password", _("Wrong password."), field=field)


def validate_new_password(password: str, *, field: str) -> None:
    try:
        validate_password(password)
    except ValidationError as error:
        raise RuleError("weak_password", error.messages[0], field=field) from error


def replace_password(
    *, user: User, password: str, action: str, kept_session: SessionToken | None = None
) -> None:
    """Also ends the account's other sessions, in every tenant, and voids its reset code."""
    user.set_password(password)
    user.save(update_fields=["password"])
    sessions = SessionToken.objects.filter(member__user=user)
    (sessions.exclude(id=kept_session.id) if kept_session else sessions).delete()
    PasswordReset.objects.filter(email=user.email).delete()
    for member in user.memberships.filter(active=True):
        with tenant_transaction(member.tenant_id):
            log_account_action(actor=member, member=member, action=action)


def change_password(*, session: SessionToken, current_password: str, new_password: str) -> None:
    verify_password(member=session.member, password=current_password, field="current_password")
    validate_new_password(new_password, field="new_password")
    replace_password(
        user=get_account(session.member),
        password=new_password,
        action="password_changed",
        kept_session=session,
    )


def request_password_reset(*, email: str, address: str) -> None:
    """Never reads the account: the worker decides whether there is anyone to mail."""
    count_attempt(
        [AttemptLimit("reset", 5, email=email), AttemptLimit("reset", 100, address=address)]
    )
    with transaction.atomic():
        lock_key(f"password_reset:{email}")
        PasswordReset.objects.filter(email=email).delete()
        PasswordReset.objects.create(email=email, expires_at=timezone.now() + RESET_LIFETIME)
        enqueue_account_mail()


def reset_password(*, email: str, code: str, password: str, address: str) -> None:
    validate_new_password(password, field="password")
    resets = PasswordReset.objects.filter(email=email, expires_at__gt=timezone.now())
    with limit_failures([AttemptLimit("reset_code", 50, address=address)]):
        has_attempts_left = resets.filter(attempt_count__lt=MAX_ATTEMPTS_PER_RESET_CODE).update(
            attempt_count=F("attempt_count") + 1
        )
        with transaction.atomic():
            reset = resets.select_for_update().filter(code_digest=hash_code(code)).first()
            if not (reset and has_attempts_left):
                message = _("This code is wrong or has expired. Check it, or ask for a new one.")
                raise RuleError("invalid_code", message, field="code")
            user = User.objects.get(email=email)
            replace_password(user=user, password=password, action="password_reset")
            clear_account_attempts(email)
