import re

from django.core import mail

from prumo.accounts.mail import send_due_mail
from prumo.core.tests.client import clear_connection_tenant, create_client
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory

NEW_PASSWORD = "nivel-de-bolha-31"


def sign_in(member, password=PASSWORD, address="192.0.2.1", **body):
    credentials = {"tenant": member.tenant.code, "email": member.email, "password": password}
    return create_client().post("/auth/login", credentials | body, REMOTE_ADDR=address)


def create_second_membership(member, **values):
    return MemberFactory(tenant=TenantFactory(), user=member.user, email=member.email, **values)


def receive_code():
    """Run the mail job, and return the code in the newest message."""
    with clear_connection_tenant():
        send_due_mail()
    return re.search(r"^\w{4}(-\w{4})+$", mail.outbox[-1].body, re.MULTILINE).group()
