from importlib import import_module

import pytest
from django.conf import settings
from drf_spectacular.generators import SchemaGenerator

from prumo.core.roles import Role
from prumo.core.tests.access import PUBLIC
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import MemberFactory, TenantFactory

RULES = [
    rule
    for path in sorted(settings.BASE_DIR.glob("prumo/*/tests/access_rules.py"))
    for rule in import_module(f"prumo.{path.parts[-3]}.tests.access_rules").ACCESS_RULES
]
PRIVATE_RULES = [rule for rule in RULES if rule.roles is not PUBLIC]
RECORD_RULES = [rule for rule in PRIVATE_RULES if rule.create_record]
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def send_request(rule, member, record=None):
    path = rule.path.replace("{id}", str(record.id) if record else UNKNOWN_ID)
    return create_client(member).generic(rule.method, path, "{}", "application/json")


def test_table_lists_every_route():
    paths = SchemaGenerator().get_schema(public=True)["paths"]
    expected_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {str(rule) for rule in RULES} == expected_routes


def test_every_route_with_an_id_declares_a_record():
    assert [
        str(rule) for rule in PRIVATE_RULES if "{id}" in rule.path and not rule.create_record
    ] == []


@pytest.mark.parametrize("rule", PRIVATE_RULES, ids=str)
def test_route_requires_a_session(db, rule):
    assert send_request(rule, None).status_code == 401


@pytest.mark.parametrize("role", Role.values)
@pytest.mark.parametrize("rule", PRIVATE_RULES, ids=str)
def test_route_admits_only_its_roles(tenant, rule, role):
    member = MemberFactory(tenant=tenant, role=role)
    record = rule.create_record(member) if rule.create_record else None

    status_code = send_request(rule, member, record).status_code

    assert status_code in ((200, 201, 202, 204, 422) if role in rule.roles else (403,))


@pytest.mark.parametrize("rule", RECORD_RULES, ids=str)
def test_route_hides_records_of_another_tenant(admin, rule):
    record = rule.create_record(admin)
    foreign_admin = MemberFactory(tenant=TenantFactory(), role=Role.ADMIN)

    response = send_request(rule, foreign_admin, record)

    assert str(record.id) not in response.content.decode()
    assert (response.status_code == 404) == ("{id}" in rule.path)
