from django.db.models import Q, QuerySet

from prumo.accounts.selectors import get_account, has_other_admin
from prumo.core.models import Membership, User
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
    """The account's memberships, and the invitations sent to it before its deletion request."""
    is_covered = Q(user=user)
    if user.deletion_requested_at:
        is_covered |= Q(email=user.email, created_at__lte=user.deletion_requested_at)
    # Tenant order keeps the locks of two accounts from crossing.
    return Membership.objects.filter(is_covered).select_related("tenant").order_by("tenant_id")


def is_only_admin(member: Membership) -> bool:
    can_administer = member.is_admin and member.active and member.user_id is not None
    return can_administer and not has_other_admin(member)
