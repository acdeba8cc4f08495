from datetime import timedelta

import pytest
from django.utils import timezone

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.core.models import Membership
from prumo.core.roles import Role
from prumo.core.tests.client import count_queries, create_client, run_concurrently
from prumo.core.tests.factories import MemberFactory
from prumo.orders.tests.factories import AssignmentFactory
from prumo.payouts.tests.factories import PayoutFactory
from prumo.scheduling.tests.factories import ShiftFactory
from prumo.timesheets.tests.factories import TimeEntryFactory


def update_member(admin, member, **values):
    return create_client(admin).patch(f"/members/{member.id}", values)


def preview_deactivation(admin, member):
    return create_client(admin).get(f"/members/{member.id}/deactivation-preview").json()


def test_staff_see_only_names_and_roles(staff, provider):
    body = create_client(staff).get(f"/members/{provider.id}").json()

    assert {name for name in body if body[name] is not None} == {"id", "name", "role", "active"}


def test_provider_sees_only_their_own_record(admin, provider):
    results = create_client(provider).get("/members").json()["results"]

    assert [(row["name"], row["hourly_rate"]) for row in results] == [(provider.name, "50.00")]


def test_provider_cannot_read_the_history_of_a_colleague(admin, provider):
    assert create_client(provider).get(f"/members/{admin.id}/history").status_code == 404


def test_list_query_count(admin):
    MemberRateFactory.create_batch(5, tenant=admin.tenant)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/members")) == 3


def test_admin_cannot_change_the_email_of_an_account(admin, provider):
    assert update_member(admin, provider, email="me@example.com").json()["code"] == "email_locked"


def test_role_change_applies_to_the_next_request(admin, staff):
    client = create_client(staff)

    update_member(admin, staff, role="provider")

    assert client.get("/me").json()["role"] == "provider"


def test_deactivated_member_gets_no_membership(admin, provider):
    client = create_client(provider)

    update_member(admin, provider, active=False)

    assert client.get("/me").json()["code"] == "no_membership"


def test_reactivation_does_not_restore_old_sessions(admin, provider):
    client = create_client(provider)

    update_member(admin, provider, active=False)
    update_member(admin, provider, active=True)

    assert client.get("/me").status_code == 401


def test_anonymized_member_cannot_be_reactivated(admin):
    member = MemberFactory(tenant=admin.tenant, user=None, email="", active=False)

    assert update_member(admin, member, active=True).json()["code"] == "member_removed"


@pytest.mark.parametrize("values", [{"role": "staff"}, {"active": False}])
def test_last_admin_is_refused_at_the_field(admin, values):
    body = update_member(admin, admin, **values).json()

    assert (body["code"], list(body["fields"])) == ("last_admin", list(values))


def test_invited_admin_does_not_replace_the_last_admin(admin):
    MemberFactory(tenant=admin.tenant, role=Role.ADMIN, user=None)

    assert update_member(admin, admin, role="staff").json()["code"] == "last_admin"


def test_admin_awaiting_deletion_does_not_replace_the_last_admin(admin):
    MemberFactory(tenant=admin.tenant, role=Role.ADMIN, user__deletion_requested_at=timezone.now())

    assert update_member(admin, admin, role="staff").json()["code"] == "last_admin"


def test_concurrent_demotions_leave_one_admin(transactional_db, tenant):
    admins = MemberFactory.create_batch(6, tenant=tenant, role=Role.ADMIN)

    run_concurrently(
        [lambda admin=admin: update_member(admin, admin, role="staff") for admin in admins]
    )

    assert Membership.objects.filter(role=Role.ADMIN).count() == 1


def test_history_separates_approved_from_pending_and_omits_rejected(admin, provider):
    month = admin.tenant.get_today().replace(day=1)
    for day, status in enumerate(["approved", "approved", "pending", "rejected"], start=1):
        date = month.replace(day=day)
        TimeEntryFactory(tenant=admin.tenant, member=provider, date=date, status=status)

    months = create_client(admin).get(f"/members/{provider.id}/history").json()["months"]

    assert months == [
        {
            "month": month.isoformat(),
            "approved_minutes": 480,
            "approved_value": "400.00",
            "pending_minutes": 240,
            "pending_value": "200.00",
        }
    ]


def test_deactivation_preview_counts_only_future_shifts(admin, provider):
    for day_offset in (-1, 1):
        starts_at = timezone.now() + timedelta(days=day_offset)
        ShiftFactory(tenant=admin.tenant, member=provider, starts_at=starts_at)

    assert preview_deactivation(admin, provider)["future_shift_count"] == 1


def test_deactivation_preview_lists_only_open_orders(admin, provider):
    order = AssignmentFactory(tenant=admin.tenant, member=provider).order
    AssignmentFactory(tenant=admin.tenant, member=provider, order__status="done")

    orders = preview_deactivation(admin, provider)["open_orders"]

    assert [row["number"] for row in orders] == [order.number]


@pytest.mark.parametrize(("is_on_payroll", "expected_value"), [(False, "200.00"), (True, "0.00")])
def test_deactivation_preview_totals_unpaid_work(admin, is_on_payroll, expected_value):
    member = MemberFactory(tenant=admin.tenant, paid_through_payroll=is_on_payroll)
    TimeEntryFactory(tenant=admin.tenant, member=member, status="approved")

    assert preview_deactivation(admin, member)["unpaid_entries"]["value"] == expected_value


def test_deactivation_preview_counts_only_unpaid_payouts(admin, provider):
    for status in ("unpaid", "cancelled"):
        PayoutFactory(tenant=admin.tenant, member=provider, status=status)

    assert preview_deactivation(admin, provider)["unpaid_payout_count"] == 1
