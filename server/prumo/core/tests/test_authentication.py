from datetime import timedelta

import time_machine
from django.utils import timezone

from prumo.core.authentication import create_session_token
from prumo.core.models import Membership, SessionToken
from prumo.core.roles import Role
from prumo.core.tests.client import create_client


def travel_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def test_token_is_not_stored_in_plain_text(admin):
    token = create_session_token(member=admin)

    assert token not in str(SessionToken.objects.values().get())


def test_response_is_not_stored_by_http_caches(admin):
    assert create_client(admin).get("/me").headers["Cache-Control"] == "no-store"


def test_session_expires_after_30_days_without_use(admin):
    client = create_client(admin)

    with travel_days(30):
        assert client.get("/me").json()["code"] == "not_authenticated"


def test_use_extends_the_session(admin):
    client = create_client(admin)
    with travel_days(29):
        client.get("/me")

    with travel_days(58):
        assert client.get("/me").status_code == 200


def test_deactivation_applies_to_the_next_request(provider):
    client = create_client(provider)

    Membership.objects.filter(id=provider.id).update(active=False)

    assert client.get("/me").json()["code"] == "no_membership"


def test_role_change_applies_to_the_next_request(admin):
    client = create_client(admin)

    Membership.objects.filter(id=admin.id).update(role=Role.PROVIDER)

    assert client.post("/contracts", {}).json()["code"] == "permission_denied"
