from collections import Counter

from prumo.accounts.tests.support import NEW_PASSWORD, create_second_membership, sign_in
from prumo.core.models import SessionToken
from prumo.core.tests.client import create_client, run_concurrently
from prumo.core.tests.factories import PASSWORD


def change_password(client, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return client.post("/me/password", body)


def test_name_changes_in_this_tenant_only(provider):
    other_member = create_second_membership(provider, name="Diego S.")

    me = create_client(provider).patch("/me", {"name": "Diego Lima"}).json()

    other_member.refresh_from_db()
    assert (me["name"], other_member.name) == ("Diego Lima", "Diego S.")


def test_profile_cannot_change_the_role(provider):
    assert create_client(provider).patch("/me", {"role": "admin"}).json()["role"] == "provider"


def test_language_is_stored_on_the_account(provider):
    create_client(provider).patch("/me", {"language": "en"})

    provider.user.refresh_from_db()
    assert provider.user.language == "en"


def test_changed_password_signs_in(provider):
    change_password(create_client(provider))

    assert sign_in(provider, NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(provider):
    clients = [create_client(provider), create_client(provider)]

    change_password(clients[0])

    assert [client.get("/me").status_code for client in clients] == [200, 401]


def test_password_change_requires_the_current_password(provider):
    response = change_password(create_client(provider), "wrong")

    assert list(response.json()["fields"]) == ["current_password"]


def test_wrong_passwords_stay_counted_after_the_rollback(provider):
    client = create_client(provider)
    for _ in range(10):
        change_password(client, "wrong")

    assert change_password(client).status_code == 429


def test_concurrent_wrong_passwords_cannot_exceed_the_limit(transactional_db, provider):
    responses = run_concurrently([lambda: change_password(create_client(provider), "wrong")] * 12)

    assert Counter(response.status_code for response in responses) == {422: 10, 429: 2}


def test_companies_omit_a_deactivated_membership(provider):
    active_member = create_second_membership(provider)
    create_second_membership(provider, active=False)

    results = create_client(provider).get("/me/companies").json()["results"]

    assert {row["code"] for row in results} == {provider.tenant.code, active_member.tenant.code}


def test_devices_mark_the_current_one(provider):
    sign_in(provider, device_name="Moto G")

    results = create_client(provider).get("/me/devices").json()["results"]

    assert {row["device_name"]: row["is_current"] for row in results} == {"Moto G": False, "": True}


def test_signing_out_a_device_ends_its_session(provider):
    lost_client = create_client(provider)
    session = SessionToken.objects.get()

    create_client(provider).delete(f"/me/devices/{session.id}")

    assert lost_client.get("/me").status_code == 401


def test_session_cannot_sign_out_a_device_of_another_tenant(provider):
    create_client(create_second_membership(provider))
    session = SessionToken.objects.get()

    assert create_client(provider).delete(f"/me/devices/{session.id}").status_code == 404
