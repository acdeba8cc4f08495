"""Anonymizes a person who used every feature in two companies."""

import json
from uuid import uuid4

import pytest
from django.apps import apps
from django.core.files.uploadedfile import SimpleUploadedFile

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.core.models import Membership
from prumo.core.roles import Role
from prumo.core.tenancy import tenant_transaction
from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_stream
from prumo.core.tests.factories import PASSWORD, MemberFactory, TenantFactory, UserFactory
from prumo.imports.tests.support import build_csv
from prumo.payouts.tests.support import MARCH
from prumo.privacy.tables import PERSONAL_TABLES
from prumo.privacy.tests.support import REMOVED_NAME, post_request, run_job

FORMER_NAME = "Zenóbio Quaresma"
NAME = "Zenóbio Valadão"
EMAIL = "zq1987@example.com"
PIX_KEY = "52998224725"
NOTE = "Consulta no cardiologista"
DEVICE_TOKEN = "push-token-of-the-person"
CHECKIN = {"checkin_lat": -23.561414, "checkin_lng": -46.655881}
MOVED_CHECKIN = {"checkin_lat": -22.951916, "checkin_lng": -43.210487}
PERSONAL_VALUES = [
    *("zenóbio", "zenobio", "quaresma", "valadão", "valadao"),
    *(EMAIL, PIX_KEY, NOTE.lower(), DEVICE_TOKEN),
    *map(str, [*CHECKIN.values(), *MOVED_CHECKIN.values()]),
]


def call_api(member, method, path, **body):
    response = getattr(create_client(member), method)(path, body)
    assert response.status_code < 300, response.content
    return response.json() if response.content else None


def post_id(member, path, **body):
    return call_api(member, "post", path, **body)["id"]


def use_profile(person):
    call_api(person, "patch", "/me", name=NAME)
    call_api(person, "put", "/me/pix-key", key=PIX_KEY, password=PASSWORD)
    call_api(person, "put", "/me/device-token", token=DEVICE_TOKEN, platform="android")
    call_api(person, "patch", "/me/notification-settings", event=False)
    call_api(None, "post", "/auth/reset", email=EMAIL)


def use_orders(person, admin):
    location_id = post_id(admin, "/locations", name="Torre Sul", address="Rua A, 1")
    order = {"customer": "Aurora", "description": f"Falar com {NAME}", "location_id": location_id}
    order_id = post_id(person, "/service-orders", technician_ids=[person.id], **order)
    shift = {"starts_at": "2026-03-04T08:00-03:00", "ends_at": "2026-03-04T12:00-03:00"}
    post_id(
        admin, "/shifts", member_id=person.id, location_id=location_id, order_id=order_id, **shift
    )
    call_api(person, "post", f"/service-orders/{order_id}/start")
    call_api(person, "post", f"/service-orders/{order_id}/comments", text=NOTE)
    call_api(admin, "post", f"/service-orders/{order_id}/comments", text=f"Obrigada, {NAME}")
    post_id(admin, "/customer-requests", customer="Aurora", description=f"Pediu {FORMER_NAME}")


def use_warehouse(person, admin):
    item_id = post_id(admin, "/stock-items", sku="C1", name="Cabo", unit="m")
    post_id(person, "/stock-movements", item_id=item_id, type="in", qty="10", notes=NOTE)
    request_id = post_id(person, "/stock-requests", item_id=item_id, qty="2", notes=NOTE)
    call_api(admin, "post", f"/stock-requests/{request_id}/decline", reason=NOTE)


def use_announcements(person, admin):
    post_id(person, "/announcements", title="Reunião", body=f"Dúvidas: {EMAIL}")
    announcement_id = post_id(admin, "/announcements", title=f"Parabéns, {NAME}", body="Viva")
    call_api(person, "post", f"/announcements/{announcement_id}/read")


def use_time_entries(person, admin, contract_id):
    values = {
        "start": "08:00",
        "end": "12:00",
        "contract_id": contract_id,
        "notes": NOTE,
        **CHECKIN,
    }
    approved_id, rejected_id, deleted_id = (
        post_id(person, "/time-entries", client_id=uuid4(), date=f"2026-03-0{day}", **values)
        for day in (4, 5, 6)
    )
    call_api(admin, "post", "/time-entries/approve", entries=[{"id": approved_id, "version": 1}])
    rejected_entries = [{"id": rejected_id, "version": 1}]
    call_api(admin, "post", "/time-entries/reject", entries=rejected_entries, reason=NOTE)
    call_api(person, "patch", f"/time-entries/{deleted_id}", notes=f"{NOTE}!", **MOVED_CHECKIN)
    call_api(person, "delete", f"/time-entries/{deleted_id}")


def use_import(person, capture_on_commit_callbacks):
    rows = build_csv(f"{EMAIL},2026-03-09,08:00,12:00,0,,", f"{EMAIL},bad date,08:00,12:00,0,,")
    body = {"file": SimpleUploadedFile("horas_zenobio-valadao.csv", rows)}
    with capture_on_commit_callbacks(execute=True):
        create_client(person).post("/time-entries/import", body, format="multipart")


def use_finance(person, admin, contract_id):
    adjustments = [{"description": NOTE, "amount": "-20.00"}]
    payout_id = post_id(admin, "/payouts", member_id=person.id, adjustments=adjustments, **MARCH)
    call_api(admin, "post", f"/payouts/{payout_id}/pay", paid_on="2026-03-31")
    payment = {"type": "out", "category": "Vales", "amount": "20.00", "date": "2026-03-02"}
    post_id(admin, "/transactions", description=f"{NAME}, Pix {PIX_KEY}", paid=True, **payment)
    invoice = {"amount": "900.00", "issued_on": "2026-03-31", "due_on": "2026-04-30"}
    post_id(admin, "/invoices", contract_id=contract_id, description=f"Por {NAME}", **invoice)


def use_assistant(person, admin):
    call_api(person, "post", "/assistant", text=f"Quantas horas trabalhei? {NOTE}")
    call_api(admin, "post", "/assistant", text=f"Quantas horas {NAME} trabalhou em março de 2026?")


def use_every_feature(user, capture_on_commit_callbacks):
    """Create a company in which `user` is a second admin. Return both admins."""
    tenant = TenantFactory()
    admin = MemberFactory(tenant=tenant, role=Role.ADMIN)
    person = MemberFactory(tenant=tenant, role=Role.ADMIN, user=user, name=FORMER_NAME, email=EMAIL)
    MemberRateFactory(tenant=tenant, member=person)
    call_api(admin, "patch", f"/members/{person.id}", hourly_rate="60.00")
    contract_id = post_id(admin, "/contracts", customer="Aurora", start_date="2026-01-01")
    use_profile(person)
    use_orders(person, admin)
    use_warehouse(person, admin)
    use_announcements(person, admin)
    use_time_entries(person, admin, contract_id)
    use_import(person, capture_on_commit_callbacks)
    use_finance(person, admin, contract_id)
    use_assistant(person, admin)
    return person, admin


def find_personal_values(tenant_ids):
    """Return the `table.column` names, of any type, that hold one of PERSONAL_VALUES."""
    columns = set()
    for tenant_id in tenant_ids:
        with tenant_transaction(tenant_id):
            for model in apps.get_models():
                for row in model._default_manager.values():
                    columns |= {
                        f"{model._meta.db_table}.{name}"
                        for name, cell in row.items()
                        if any(value in str(cell).lower() for value in PERSONAL_VALUES)
                    }
    return columns


def get_totals(admin):
    reports = ["hours-by-person", "contract-progress", "cash-flow", "stock-movements"]
    return {
        "owed": call_api(admin, "get", "/payouts/owed")["amount"],
        "payouts": [row["amount"] for row in call_api(admin, "get", "/payouts")["results"]],
        **{name: call_api(admin, "get", f"/reports/{name}", **MARCH)["totals"] for name in reports},
    }


@pytest.fixture
def companies(db, django_capture_on_commit_callbacks):
    user = UserFactory(name=FORMER_NAME, email=EMAIL)
    return [use_every_feature(user, django_capture_on_commit_callbacks) for _ in range(2)]


def test_no_column_keeps_a_personal_value(companies):
    tenant_ids = [admin.tenant_id for _, admin in companies]
    post_request(companies[0][0])
    assert len(find_personal_values(tenant_ids)) > 20

    run_job()

    assert find_personal_values(tenant_ids) == set()
    assert Membership.objects.filter(name=REMOVED_NAME).count() == 2


def test_totals_are_unchanged(companies):
    expected_totals = [get_totals(admin) for _, admin in companies]
    post_request(companies[0][0])

    run_job()

    assert [get_totals(admin) for _, admin in companies] == expected_totals


def test_download_has_rows_of_every_table_but_the_accepted_invitation(companies):
    person, _ = companies[1]
    post_request(person)

    [data] = json.loads(read_stream(create_client(person).get("/me/data")))["companies"]

    assert [table.name for table in PERSONAL_TABLES if not data[table.name]] == ["invitations"]
