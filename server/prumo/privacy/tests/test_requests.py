import datetime
import io

from django.core.management import call_command

from prumo.core.models import User
from prumo.core.roles import Role
from prumo.core.tenancy import tenant_transaction
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory
from prumo.notifications.models import Notification
from prumo.payouts.tests.support import create_entry
from prumo.privacy.models import DeletionRequest
from prumo.privacy.tests.support import (
    REMOVED_NAME,
    anonymize_member,
    join_new_company,
    post_request,
    post_withdrawal,
    run_job,
    travel_days,
)
from prumo.scheduling.models import Shift
from prumo.scheduling.tests.factories import ShiftFactory


def list_notifications(member):
    return create_client(member).get("/notifications").json()["results"]


def test_request_answers_with_a_date_15_days_ahead(provider):
    expected_date = provider.tenant.get_today() + datetime.timedelta(days=15)

    assert post_request(provider).json()["due_on"] == expected_date.isoformat()


def test_request_needs_the_password(provider):
    assert post_request(provider, password="wrong").json()["code"] == "wrong_password"


def test_repeated_request_returns_the_first(provider):
    first_request = post_request(provider).json()

    response = post_request(provider)

    assert (response.status_code, response.json()) == (200, first_request)


def test_request_notifies_the_admins_of_every_company(admin, provider):
    other_admin = join_new_company(provider)

    post_request(provider)

    assert [list_notifications(member)[0]["title"] for member in (admin, other_admin)] == [
        "Diego Souza asked for their data to be deleted"
    ] * 2


def test_notification_warns_of_unpaid_work(admin, provider):
    create_entry(provider)

    post_request(provider)

    assert list_notifications(admin)[0]["body"].endswith("They have unpaid work.")


def test_company_joined_after_the_request_is_notified_by_the_job(provider):
    post_request(provider)
    other_admin = join_new_company(provider)

    run_job(day_count=0)

    with tenant_transaction(other_admin.tenant_id):
        assert Notification.objects.get().member == other_admin


def test_job_waits_for_the_withdrawal_period(provider):
    post_request(provider)

    run_job(day_count=6)

    assert User.objects.filter(email=provider.email).exists()


def test_withdrawn_request_deletes_nothing(provider):
    post_request(provider)
    post_withdrawal(provider)

    run_job()

    assert User.objects.filter(email=provider.email).exists()


def test_withdrawn_request_leaves_the_admins_list(admin, provider):
    post_request(provider)

    post_withdrawal(provider)

    assert create_client(admin).get("/deletion-requests").json()["results"] == []


def test_withdrawal_ends_after_7_days(provider):
    post_request(provider)

    with travel_days(7):
        assert post_withdrawal(provider).json()["code"] == "withdrawal_expired"


def test_deactivation_does_not_block_the_deletion(admin, provider):
    post_request(provider)
    create_client(admin).patch(f"/members/{provider.id}", {"active": False})

    run_job()

    assert DeletionRequest.objects.get().member.name == REMOVED_NAME


def test_removed_name_is_in_the_language_of_the_companys_admin(admin, provider):
    User.objects.filter(id=admin.user_id).update(language="en")

    anonymize_member(provider)

    assert provider.name == "Removed user"


def test_company_with_an_unaccepted_invitation_sees_no_change(provider):
    inviting_admin = MemberFactory(tenant=TenantFactory(), role=Role.ADMIN)
    invitation = {"name": provider.name, "email": provider.email, "role": "provider"}
    create_client(inviting_admin).post("/members", invitation)
    paths = ["/members", "/notifications", "/deletion-requests", "/audit-logs"]
    expected_bodies = [create_client(inviting_admin).get(path).json() for path in paths]

    anonymize_member(provider)

    assert [create_client(inviting_admin).get(path).json() for path in paths] == expected_bodies


def test_anonymized_person_cannot_sign_in(provider):
    credentials = {"tenant": provider.tenant.code, "email": provider.email, "password": PASSWORD}

    anonymize_member(provider)

    assert create_client().post("/auth/login", credentials).status_code == 401


def test_future_shifts_are_removed(provider, time_machine):
    shift = ShiftFactory(tenant=provider.tenant, member=provider)
    time_machine.move_to(shift.starts_at - datetime.timedelta(days=10))

    anonymize_member(provider)

    assert not Shift.objects.exists()


def test_only_admin_is_refused_without_closing_the_company(admin):
    assert post_request(admin).json()["code"] == "last_admin"
    assert User.objects.get(id=admin.user_id).deletion_requested_at is None


def test_admin_who_is_leaving_is_no_successor(admin):
    second_admin = MemberFactory(tenant=admin.tenant, role=Role.ADMIN)
    post_request(admin)

    assert post_request(second_admin).json()["code"] == "last_admin"


def test_closing_the_company_deactivates_its_members(admin, provider):
    anonymize_member(admin, close_company=True)

    assert create_client(provider).get("/me").json()["code"] == "no_membership"


def test_successor_named_after_the_request_keeps_the_company_open(admin, staff):
    post_request(admin, close_company=True)
    create_client(admin).patch(f"/members/{staff.id}", {"role": "admin"})

    run_job()

    assert create_client(staff).get("/me").status_code == 200


def test_operator_requests_the_deletion_of_a_deactivated_person(tenant):
    member = MemberFactory(tenant=tenant, active=False)

    call_command("request_deletion", member.email.upper(), stdout=io.StringIO())

    assert DeletionRequest.objects.get().member == member
