from prumo.audit.models import AuditLog
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import PASSWORD
from prumo.payouts.models import PixKey
from prumo.payouts.tests.support import create_payout_path

CPF = "52998224725"
EMAIL = "diego@example.com"


def put_key(member, key, password=PASSWORD):
    return create_client(member).put("/me/pix-key", {"key": key, "password": password})


def get_pix_payment(admin, path):
    return create_client(admin).get(f"{path}/pix").json()


def pay_with_key(admin, member, key):
    put_key(member, key)
    create_client(admin).post(f"{create_payout_path(admin, member, day=1)}/pay")


def test_key_is_stored_normalized(provider):
    assert put_key(provider, "529.982.247-25").json()["key"] == CPF


def test_invalid_key_is_refused_at_its_field(provider):
    assert list(put_key(provider, "529.982.247-26").json()["fields"]) == ["key"]


def test_wrong_password_stores_nothing(provider):
    response = put_key(provider, CPF, password="wrong")

    assert (list(response.json()["fields"]), PixKey.objects.count()) == (["password"], 0)


def test_wrong_passwords_are_throttled(provider):
    for _ in range(10):
        put_key(provider, CPF, password="wrong")

    assert put_key(provider, CPF).status_code == 429


def test_empty_key_removes_the_stored_one(provider):
    put_key(provider, CPF)

    assert put_key(provider, "").json() == {"key": None, "changed_at": None}


def test_audit_rows_hold_no_key(provider):
    put_key(provider, CPF)
    put_key(provider, "")

    rows = list(AuditLog.objects.values())
    assert len(rows) == 2
    assert CPF not in str(rows)


def test_payload_carries_the_key_and_the_exact_amount(admin, provider):
    put_key(provider, CPF)

    payload = get_pix_payment(admin, create_payout_path(admin, provider))["payload"]

    assert f"0111{CPF}5204000053039865406200.00" in payload


def test_paid_payout_offers_no_payload(admin, provider):
    put_key(provider, CPF)
    path = create_payout_path(admin, provider)

    create_client(admin).post(f"{path}/pay")

    assert get_pix_payment(admin, path)["payload"] is None


def test_admin_is_warned_of_a_key_changed_since_the_last_payment(admin, provider):
    pay_with_key(admin, provider, CPF)

    put_key(provider, EMAIL)

    assert get_pix_payment(admin, create_payout_path(admin, provider))["key_changed_at"]


def test_admin_is_warned_of_a_key_changed_after_a_first_payout_was_created(admin, provider):
    put_key(provider, CPF)
    path = create_payout_path(admin, provider)

    put_key(provider, EMAIL)

    assert get_pix_payment(admin, path)["key_changed_at"]


def test_saving_the_same_key_raises_no_warning(admin, provider):
    pay_with_key(admin, provider, CPF)

    put_key(provider, CPF)

    assert get_pix_payment(admin, create_payout_path(admin, provider))["key_changed_at"] is None
