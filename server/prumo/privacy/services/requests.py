"""A deletion request covers an account in every tenant. The account's row lock guards it."""

import datetime

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from prumo.accounts.models import PasswordReset
from prumo.accounts.selectors import has_other_admin
from prumo.accounts.services.members import lock_admins, set_member_active, validate_not_anonymized
from prumo.accounts.services.throttling import clear_account_attempts
from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.locks import lock_member
from prumo.core.models import Membership, User
from prumo.core.roles import ADMIN_ONLY
from prumo.core.tenancy import tenant_transaction
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import notify_roles
from prumo.payouts.selectors import summarize_owed_work
from prumo.privacy.mail import cancel_mail, queue_mail
from prumo.privacy.models import (
    WITHDRAWAL_PERIOD,
    DeletionMailKind,
    DeletionRequest,
    DeletionStatus,
)
from prumo.privacy.notification_templates import (
    DELETION_COMPLETED,
    DELETION_REQUESTED,
    DELETION_WITHDRAWN,
)
from prumo.privacy.selectors import (
    find_open_request,
    get_company_language,
    is_only_admin,
    select_account_members,
)
from prumo.privacy.services.erasure import erase_member


def lock_account(user: User) -> None:
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))


def notify_admins(
    request: DeletionRequest, template: NotificationTemplate, **params: object
) -> None:
    notify_roles(
        tenant_id=request.tenant_id,
        roles=ADMIN_ONLY,
        template=template,
        ref_id=request.id,
        params=params,
        actor=request.member,
    )


def open_request(
    *, member: Membership, requested_at: datetime.datetime, closes_company: bool = False
) -> DeletionRequest:
    request = DeletionRequest(
        tenant=member.tenant,
        member=member,
        requested_at=requested_at,
        closes_company=closes_company,
    )
    create_record(actor=member, record=request)
    owed = summarize_owed_work(actor=member, member=member)
    notify_admins(
        request,
        DELETION_REQUESTED,
        date=request.withdrawable_until.astimezone(member.tenant.zone_info).date(),
        has_unpaid_work=bool(owed.members or owed.unpaid_payout_count),
    )
    return request


@transaction.atomic
def request_deletion(*, user: User, close_company: bool = False) -> bool:
    """Flag `user` and notify the admins of each tenant. Return False when already flagged."""
    lock_account(user)
    if user.deletion_requested_at:
        return False
    user.deletion_requested_at = timezone.now()
    user.save(update_fields=["deletion_requested_at"])
    for member in select_account_members(user):
        lock_admins(member.tenant_id)
        member.refresh_from_db()
        closes_company = is_only_admin(member)
        if closes_company and not close_company:
            message = _("You are the only admin of %(company)s. Name another, or close it.")
            raise RuleError("last_admin", message % {"company": member.tenant.name})
        with tenant_transaction(member.tenant_id):
            open_request(
                member=member,
                requested_at=user.deletion_requested_at,
                closes_company=closes_company,
            )
    queue_mail(user=user, kind=DeletionMailKind.REQUESTED)
    return True


def withdraw_deletion_request(*, user: User) -> None:
    lock_account(user)
    if user.deletion_requested_at is None:
        return
    if timezone.now() >= user.deletion_requested_at + WITHDRAWAL_PERIOD:
        raise RuleError("withdrawal_expired", _("The time to withdraw this request has ended."))
    for member in select_account_members(user):
        with tenant_transaction(member.tenant_id):
            if request := find_open_request(member):
                values = {"status": DeletionStatus.WITHDRAWN}
                update_record(actor=member, record=request, values=values, action="withdrawn")
                notify_admins(request, DELETION_WITHDRAWN)
    cancel_mail(user)
    user.deletion_requested_at = None
    user.save(update_fields=["deletion_requested_at"])


def deactivate_colleagues(last_admin: Membership) -> None:
    colleagues = Membership.objects.filter(tenant_id=last_admin.tenant_id, active=True)
    for colleague in colleagues.exclude(id=last_admin.id).order_by("id"):
        set_member_active(actor=last_admin, member=colleague, active=False)


def complete_request(request: DeletionRequest) -> None:
    lock_admins(request.tenant_id)
    request.member = lock_member(request.member)
    if request.closes_company and not has_other_admin(request.member):
        deactivate_colleagues(request.member)
    with translation.override(get_company_language(request.member)):
        removed_name = _("Removed user")
    erase_member(member=request.member, removed_name=removed_name)
    values = {"status": DeletionStatus.COMPLETED, "completed_at": timezone.now()}
    update_record(actor=None, record=request, values=values, action="completed")
    notify_admins(request, DELETION_COMPLETED)


def anonymize_member_without_account(*, actor: Membership, member: Membership) -> DeletionRequest:
    """File and complete the request of a person who never accepted their invitation."""
    lock_admins(member.tenant_id)
    member = lock_member(member)
    validate_not_anonymized(member)
    if member.user_id:
        message = _("This person has an account, and requests the deletion in their own Profile.")
        raise RuleError("already_accepted", message)
    request = DeletionRequest(tenant=actor.tenant, member=member, requested_at=timezone.now())
    complete_request(create_record(actor=actor, record=request))
    return request


@transaction.atomic
def process_deletion_request(user: User) -> None:
    """Anonymize `user` in every tenant once the withdrawal period ends.

    A tenant that the account joined after its request is notified here.
    """
    lock_account(user)
    if user.deletion_requested_at is None:
        return
    is_due = timezone.now() >= user.deletion_requested_at + WITHDRAWAL_PERIOD
    for member in select_account_members(user):
        with tenant_transaction(member.tenant_id):
            request = find_open_request(member) or open_request(
                member=member, requested_at=user.deletion_requested_at
            )
            if is_due:
                complete_request(request)
    if is_due:
        PasswordReset.objects.filter(email=user.email).delete()
        clear_account_attempts(user.email)
        queue_mail(user=user, kind=DeletionMailKind.COMPLETED)
        user.delete()
