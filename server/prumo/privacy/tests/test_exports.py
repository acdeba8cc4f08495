import json

from django.apps import apps

from prumo.core.models import Membership
from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_csv_records, read_stream
from prumo.payouts.tests.helpers import create_entry, post_payout
from prumo.privacy.tables import PERSONAL_TABLES
from prumo.privacy.tests.support import post_request


def download_data(member):
    return read_stream(create_client(member).get("/me/data")).decode()


def export_records(admin, member, name):
    request_id = post_request(member).json()["id"]
    return read_csv_records(create_client(admin).get(f"/deletion-requests/{request_id}/{name}"))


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

    assert data["account"]["email"] == provider.email
    assert [(entry["notes"], entry["checkin_lat"]) for entry in data["time_entries"]] == [
        ('Quadro "B"', -23.5),
        ("", None),
    ]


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

    records = export_records(admin, provider, "time-entries")

    assert [(row["Person"], row["Date"], row["Amount"]) for row in records] == [
        ("Diego Souza", "2026-03-04", "200.00")
    ]


def test_payment_records_show_the_adjustments(admin, provider):
    create_entry(provider)
    post_payout(admin, provider, adjustments=[{"description": "Vale", "amount": "-50.00"}])

    [row] = export_records(admin, provider, "payouts")

    assert (row["Adjustments"], row["Adjustment descriptions"], row["Amount"]) == (
        "-50.00",
        "Vale",
        "150.00",
    )
