from django.conf import settings
from django.db.models import QuerySet

from prumo.accounts.selectors import get_account, has_other_admin, select_admins_with_account
from prumo.core.models import Membership, User
from prumo.privacy.models import DeletionRequest, DeletionStatus


def select_deletion_requests(actor: Membership) -> QuerySet[DeletionRequest]:
    """Open requests first, then completed ones."""
    requests = DeletionRequest.objects.filter(tenant_id=actor.tenant_id)
    visible_requests = requests if actor.is_admin else requests.none()
    return (
        visible_requests.exclude(status=DeletionStatus.WITHDRAWN)
        .select_related("member", "tenant")
        .order_by("-status", "-requested_at", "-id")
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


def get_company_language(removed_member: Membership) -> str:
    """Return the language of the tenant's oldest remaining admin, or the server's default."""
    admins = select_admins_with_account(removed_member.tenant_id).exclude(id=removed_member.id)
    languages = admins.order_by("created_at", "id").values_list("user__language", flat=True)
    return languages.first() or settings.LANGUAGE_CODE


def is_only_admin(member: Membership) -> bool:
    return member.is_admin and member.active and not has_other_admin(member)
