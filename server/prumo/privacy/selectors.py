from django.db.models import QuerySet

from prumo.accounts.selectors import get_account, has_other_admin
from prumo.core.models import Membership, User
from prumo.core.roles import Role
from prumo.privacy.models import DeletionRequest, DeletionStatus


def select_deletion_requests(actor: Membership) -> QuerySet[DeletionRequest]:
    requests = DeletionRequest.objects.filter(tenant_id=actor.tenant_id)
    visible_requests = requests if actor.is_admin else requests.none()
    return (
        visible_requests.exclude(status=DeletionStatus.WITHDRAWN)
        .select_related("member", "tenant")
        .order_by("-requested_at", "-id")
    )


def find_open_request(member: Membership) -> DeletionRequest | None:
    return DeletionRequest.objects.filter(
        tenant_id=member.tenant_id, member=member, status=DeletionStatus.OPEN
    ).first()


def find_own_request(actor: Membership) -> DeletionRequest | None:
    """The request is unsaved in a tenant that the account joined since the job last ran."""
    requested_at = get_account(actor).deletion_requested_at
    if requested_at is None:
        return None
    return find_open_request(actor) or DeletionRequest(
        tenant=actor.tenant, member=actor, requested_at=requested_at
    )


def select_account_members(user: User) -> QuerySet[Membership]:
    """Leaves out unaccepted invitations: their admins must not learn that the account exists."""
    # Tenant order keeps the locks of two accounts from crossing.
    return Membership.objects.filter(user=user).select_related("tenant").order_by("tenant_id")


def find_reader_language(member: Membership) -> str | None:
    """Return the language of the tenant's oldest active admin other than `member`."""
    admins = Membership.objects.filter(
        tenant_id=member.tenant_id, role=Role.ADMIN, active=True, user__isnull=False
    )
    other_admins = admins.exclude(id=member.id).order_by("created_at", "id")
    return other_admins.values_list("user__language", flat=True).first()


def is_only_admin(member: Membership) -> bool:
    return member.is_admin and member.active and not has_other_admin(member)
