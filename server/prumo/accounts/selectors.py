import datetime
from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet
from django.utils import timezone

from prumo.accounts.models import InvitationStatus, MemberRate, TenantLogo
from prumo.core.authentication import select_unexpired_sessions
from prumo.core.models import Membership, SessionToken, Tenant, User
from prumo.core.roles import Role


def find_tenant(domain_or_code: str) -> Tenant | None:
    identifier = domain_or_code.lower()
    return Tenant.objects.filter(Q(code=identifier) | Q(domain=identifier)).first()


def find_logo_content(tenant: Tenant) -> bytes | None:
    """Return the tenant's logo as a PNG."""
    logo = TenantLogo.objects.filter(tenant=tenant).first()
    return bytes(logo.content) if logo else None


def select_members(actor: Membership) -> QuerySet[Membership]:
    members = Membership.objects.filter(tenant_id=actor.tenant_id).order_by("name", "id")
    return members if actor.is_manager else members.filter(id=actor.id)


def select_member_details(actor: Membership) -> QuerySet[Membership]:
    """The members with their invitation, and their rates oldest first."""
    rates = MemberRate.objects.filter(tenant_id=actor.tenant_id).order_by("effective_from")
    members = select_members(actor).select_related("invitation")
    return members.prefetch_related(Prefetch("rates", rates))


def select_own_tenants(actor: Membership) -> QuerySet[Tenant]:
    memberships = Membership.objects.filter(user=get_account(actor), active=True)
    return Tenant.objects.filter(id__in=memberships.values("tenant_id")).order_by("name", "id")


def select_devices(actor: Membership) -> QuerySet[SessionToken]:
    """Only this membership's sessions: a token gives no power over another tenant's."""
    return select_unexpired_sessions().filter(member=actor).order_by("-created_at", "-id")


def get_account(member: Membership) -> User:
    if member.user is None:
        raise ValueError(f"member.user must be set, got None for member {member.id}")
    return member.user


def select_admins_with_account(tenant_id: UUID) -> QuerySet[Membership]:
    return Membership.objects.filter(
        tenant_id=tenant_id, role=Role.ADMIN, active=True, user__isnull=False
    )


def has_other_admin(member: Membership) -> bool:
    """Whether the tenant has another admin with an account that is not about to be deleted."""
    admins = select_admins_with_account(member.tenant_id)
    return admins.filter(user__deletion_requested_at=None).exclude(id=member.id).exists()


def get_invitation_status(member: Membership) -> InvitationStatus:
    if member.user_id:
        return InvitationStatus.ACCEPTED
    if not hasattr(member, "invitation"):
        return InvitationStatus.REVOKED
    if member.invitation.expires_at <= timezone.now():
        return InvitationStatus.EXPIRED
    return InvitationStatus.SENDING if member.invitation.next_send_at else InvitationStatus.SENT


def get_rate_histories(
    *, tenant_id: UUID, member_ids: Iterable[UUID]
) -> dict[UUID, list[MemberRate]]:
    """Return each member's rates, oldest first. A member without rates maps to an empty list."""
    histories: dict[UUID, list[MemberRate]] = defaultdict(list)
    rates = MemberRate.objects.filter(tenant_id=tenant_id, member_id__in=member_ids)
    for rate in rates.order_by("effective_from"):
        histories[rate.member_id].append(rate)
    return histories


def find_rate_in_force(history: Sequence[MemberRate], date: datetime.date) -> MemberRate | None:
    started_rates = [rate for rate in history if rate.effective_from <= date]
    if started_rates:
        return started_rates[-1]
    return history[0] if history else None
