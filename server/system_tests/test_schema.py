"""Schemathesis generates requests from openapi.yaml, and each permitted role sends them.

For a deeper run, set SCHEMA_EXAMPLE_COUNT and SCHEMA_SEED.
"""

import datetime
import os

import pytest
import requests
import schemathesis
from django.conf import settings as django_settings
from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from prumo.core.tests.access import PUBLIC
from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_stream
from prumo.core.tests.test_access import RULES
from system_tests.records import create_references, replace_references

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("SCHEMA_SEED", "1"))
SCHEMA = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
# The response of /events never ends.
FINITE_RULES = [rule for rule in RULES if rule.path != "/events"]
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

# The default dates span the years 1 to 9999, so nearly all would stop at the year check.
DATES = st.one_of(
    st.dates(datetime.date(2026, 3, 1), datetime.date(2026, 3, 31)),
    st.dates(datetime.date(2000, 1, 1), datetime.date(2100, 12, 31)),
    st.sampled_from([datetime.date.min, datetime.date.max]),
)
INSTANTS = st.builds(
    "{}T{}{}".format, DATES, st.times(), st.sampled_from(["-03:00", "Z", "+23:59", "-23:59"])
)
schemathesis.openapi.format("date", DATES.map(str))
schemathesis.openapi.format("date-time", INSTANTS)


def build_case_strategy(rule):
    operation = SCHEMA[rule.path][rule.method]
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE)
    if not (operation.body or operation.query):
        return valid_cases
    return valid_cases | operation.as_strategy(GenerationMode.NEGATIVE)


def prepare_request(case):
    arguments = case.as_transport_kwargs(base_url="http://testserver")
    return requests.Request(**arguments).prepare()


def send_request(client, request):
    """Send `request` through Django's test client, then roll back what it changed."""
    with transaction.atomic():
        response = client.generic(
            request.method,
            request.path_url,
            request.body or b"",
            request.headers.get("Content-Type", "application/json"),
        )
        content = read_stream(response) if response.streaming else response.content
        connection.check_constraints()
        transaction.set_rollback(True)
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=content,
        request=request,
        elapsed=0,
        verify=False,
    )


@pytest.mark.parametrize("rule", FINITE_RULES, ids=str)
def test_responses_match_the_schema(admin, staff, provider, rule):
    references = create_references(provider)
    callers = [
        (create_client(member), rule.create_record(member).id if "{id}" in rule.path else None)
        for member in (admin, staff, provider)
        if rule.roles is PUBLIC or member.role in rule.roles
    ]

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=False,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=build_case_strategy(rule))
    def check_case(case):
        case.body = replace_references(case.body, references)
        case.query = replace_references(case.query, references)
        for client, record_id in callers:
            case.path_parameters = {"id": str(record_id), "code": admin.tenant.code}
            response = send_request(client, prepare_request(case))
            case.validate_response(response, checks=CHECKS)

    check_case()
