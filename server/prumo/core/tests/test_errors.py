import json

import pytest

from prumo.core.limits import JSON_BODY_MAX_BYTES
from prumo.core.tests.client import create_client

BODY = {"customer": "Aurora", "start_date": "2026-01-01"}


def post_raw_body(member, body):
    return create_client(member).generic("POST", "/contracts", body, "application/json")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_json_body_limit(admin, extra_bytes, expected_status):
    body = json.dumps(BODY).ljust(JSON_BODY_MAX_BYTES + extra_bytes)

    assert post_raw_body(admin, body).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
def test_name_length_limit(admin, length, expected_status):
    response = create_client(admin).post("/contracts", {**BODY, "customer": "a" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize("body", ["{", "[]", "null", "[" * 100_000], ids=lambda body: body[:4])
def test_unreadable_body_gets_the_error_shape(admin, body):
    response = post_raw_body(admin, body)

    assert (response.status_code, set(response.json())) == (422, {"code", "message", "fields"})


@pytest.mark.parametrize("amount", ["-1", "1.005", "1000000000", "NaN"])
def test_bad_amount_is_refused_at_its_field(admin, amount):
    response = create_client(admin).post("/contracts", {**BODY, "budget_amount": amount})

    assert list(response.json()["fields"]) == ["budget_amount"]


def test_unknown_path_gets_the_error_shape(db):
    assert create_client().get("/unknown").json()["code"] == "not_found"


def test_message_follows_the_accept_language_header(db):
    response = create_client(language="pt-BR").get("/me")

    assert response.json()["message"] == "Sua sessão terminou. Entre de novo."


def test_validation_message_follows_the_language_of_each_request(admin):
    body = {"name": "x" * 201}
    create_client(admin, "en").patch("/me", body)

    response = create_client(admin, "pt-BR").patch("/me", body)

    assert "caracteres" in response.json()["fields"]["name"][0]


def test_lone_surrogate_in_a_choice_is_refused(admin):
    body = '{"language": "\\ud83d"}'

    response = create_client(admin).patch("/me", body, content_type="application/json")

    assert response.status_code == 422
