import json

from django.apps import apps

from prumo.core.models import Membership
from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_csv_records, read_stream
from prumo.core.tests.factories import PASSWORD
from prumo.payouts.tests.support import create_entry, post_payout
from prumo.privacy.tables import PERSONAL_TABLES
from prumo.privacy.tests.support import join_new_company, travel_days


def download_data(member):
    return read_stream(create_client(member).get("/me/data")).decode()


def post_grant(client, password=PASSWORD):
    return client.post("/me/data/grant", {"password": password}).json()


def list_member_ids(response):
    companies = json.loads(read_stream(response))["companies"]
    return sorted(company["membership"][0]["id"] for company in companies)


def export_records(admin, member, name):
    return read_csv_records(create_client(admin).get(f"/members/{member.id}/{name}"))


def test_every_model_that_references_a_member_is_a_personal_table():
    referencing_models = {
        model
        for model in apps.get_models()
        if any(field.related_model is Membership for field in model._meta.concrete_fields)
    }

    assert referencing_models - {table.model for table in PERSONAL_TABLES} == set()


def test_download_holds_the_account_and_own_entries(provider):
    create_entry(provider, day=4, notes='Quadro "B"', checkin_lat=-23.5)
    create_entry(provider, day=5)

    data = json.loads(download_data(provider))

    entries = data["companies"][0]["time_entries"]
    assert data["account"]["email"] == provider.email
    assert [(entry["notes"], entry["checkin_lat"]) for entry in entries] == [
        ('Quadro "B"', -23.5),
        ("", None),
    ]


def test_download_with_a_grant_covers_every_company(provider):
    join_new_company(provider)
    client = create_client(provider)

    response = client.get("/me/data", post_grant(client))

    expected_ids = sorted(str(member.id) for member in provider.user.memberships.all())
    assert list_member_ids(response) == expected_ids


def test_download_without_a_grant_covers_only_the_sessions_company(provider):
    join_new_company(provider)

    assert list_member_ids(create_client(provider).get("/me/data")) == [str(provider.id)]


def test_grant_needs_the_password(provider):
    assert post_grant(create_client(provider), "wrong")["code"] == "wrong_password"


def test_grant_of_another_session_is_refused(provider):
    query = post_grant(create_client(provider))

    assert create_client(provider).get("/me/data", query).json()["code"] == "invalid_grant"


def test_grant_expires(provider):
    client = create_client(provider)
    query = post_grant(client)

    with travel_days(1):
        assert client.get("/me/data", query).json()["code"] == "invalid_grant"


def test_download_of_an_admin_holds_nothing_about_colleagues(admin, provider):
    create_entry(provider)
    post_payout(admin, provider)

    assert provider.name not in download_data(admin)


def test_download_holds_no_credential(provider):
    text = download_data(provider)

    assert provider.session_tokens.get().digest not in text
    assert provider.user.password not in text


def test_time_records_name_the_person(admin, provider, staff):
    create_entry(provider)
    create_entry(staff)

    records = export_records(admin, provider, "time-records")

    assert [(row["Person"], row["Date"], row["Amount"]) for row in records] == [
        ("Diego Souza", "2026-03-04", "200.00")
    ]


def test_payment_records_show_the_adjustments(admin, provider):
    create_entry(provider)
    post_payout(admin, provider, adjustments=[{"description": "Vale", "amount": "-50.00"}])

    [row] = export_records(admin, provider, "payment-records")

    assert (row["Adjustments"], row["Adjustment descriptions"], row["Amount"]) == (
        "-50.00",
        "Vale",
        "150.00",
    )
