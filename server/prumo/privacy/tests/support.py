import datetime

import time_machine
from django.utils import timezone

from prumo.core.roles import Role
from prumo.core.tests.client import clear_connection_tenant, create_client
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory
from prumo.privacy.tasks import process_deletion_requests

REMOVED_NAME = "Usuário removido"


def post_request(member, **body):
    return create_client(member).post("/me/deletion-request", {"password": PASSWORD, **body})


def travel_days(day_count):
    return time_machine.travel(timezone.now() + datetime.timedelta(days=day_count))


def run_job(day_count=7):
    """Run the periodic job `day_count` days from now."""
    with travel_days(day_count), clear_connection_tenant():
        process_deletion_requests()


def anonymize_member(member, **body):
    post_request(member, **body)
    run_job()
    member.refresh_from_db()


def join_new_company(member):
    """Add the account of `member` to a new tenant, and return that tenant's admin."""
    admin = MemberFactory(tenant=TenantFactory(), role=Role.ADMIN)
    MemberFactory(tenant=admin.tenant, user=member.user, name=member.name, email=member.email)
    return admin


def post_withdrawal(member):
    return create_client(member).post("/me/deletion-request/withdraw")
