import datetime

import time_machine
from django.utils import timezone

from prumo.core.tests.client import clear_connection_tenant, create_client
from prumo.core.tests.factories import PASSWORD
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
