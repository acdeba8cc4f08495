from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from prumo.accounts.selectors import has_other_admin
from prumo.accounts.services.invitations import delete_invitation, issue_invitation
from prumo.accounts.services.rates import set_member_rates
from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.locks import lock_key, lock_member
from prumo.core.models import Membership
from prumo.core.roles import Role


def lock_admins(tenant_id: UUID) -> None:
    """Serialize the changes that can remove an admin. Take it before any member's row lock."""
    lock_key(f"admins:{tenant_id}")


def validate_email_is_unused(*, tenant_id: UUID, email: str) -> None:
    lock_key(f"member_email:{tenant_id}:{email}")
    if Membership.objects.filter(tenant_id=tenant_id, email=email).exists():
        message = _("Someone in this company already has this email.")
        raise RuleError("duplicate_email", message, field="email")


def validate_not_anonymized(member: Membership) -> None:
    if not member.email:
        raise RuleError("member_removed", _("This person's data was deleted at their request."))


def validate_admin_remains(member: Membership, values: dict[str, Any]) -> None:
    if not (member.is_admin and member.active) or has_other_admin(member):
        return
    message = _("The company needs an active admin. Make someone else an admin first.")
    if values.get("role", Role.ADMIN) != Role.ADMIN:
        raise RuleError("last_admin", message, field="role")
    if not values.get("active", True):
        raise RuleError("last_admin", message, field="active")


def invite_member(
    *,
    actor: Membership,
    email: str,
    hourly_rate: Decimal | None = None,
    daily_rate: Decimal | None = None,
    **values: Any,
) -> Membership:
    """Never reads the accounts, so the admin cannot learn whether `email` has one."""
    validate_email_is_unused(tenant_id=actor.tenant_id, email=email)
    member = Membership(tenant_id=actor.tenant_id, email=email, **values)
    create_record(actor=actor, record=member, action="invited")
    set_member_rates(actor=actor, member=member, hourly_rate=hourly_rate, daily_rate=daily_rate)
    issue_invitation(member)
    return member


def correct_invited_email(*, actor: Membership, member: Membership, email: str) -> None:
    if member.user_id:
        message = _("The email cannot change after the invitation is accepted.")
        raise RuleError("email_locked", message, field="email")
    validate_email_is_unused(tenant_id=member.tenant_id, email=email)
    update_record(actor=actor, record=member, values={"email": email})
    if member.active:
        issue_invitation(member)


def set_member_active(*, actor: Membership, member: Membership, active: bool) -> None:
    action = "reactivated" if active else "deactivated"
    update_record(actor=actor, record=member, values={"active": active}, action=action)
    if active:
        # Sessions outlast a deactivation only so that their devices get `no_membership`.
        member.session_tokens.all().delete()
    else:
        delete_invitation(member)


def update_member(*, actor: Membership, member: Membership, **values: Any) -> Membership:
    lock_admins(member.tenant_id)
    member = lock_member(member)
    validate_not_anonymized(member)
    validate_admin_remains(member, values)
    email, active = values.pop("email", member.email), values.pop("active", member.active)
    update_record(actor=actor, record=member, values=values)
    if active != member.active:
        set_member_active(actor=actor, member=member, active=active)
    if email != member.email:
        correct_invited_email(actor=actor, member=member, email=email)
    return member
