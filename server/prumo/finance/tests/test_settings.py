import pytest

from prumo.core.tests.client import create_client


def test_settings_store_the_normalized_pix_key(admin):
    body = {"pix_key": "12.ABC.345/01DE-35", "pix_city": "São Paulo"}

    response = create_client(admin).patch("/finance/settings", body)

    assert response.json()["pix_key"] == "12ABC34501DE35"


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [({"pix_key": "123", "pix_city": "Recife"}, "pix_key"), ({"pix_key": "a@b.com"}, "pix_city")],
)
def test_settings_reject_incomplete_pix_details(admin, body, expected_field):
    response = create_client(admin).patch("/finance/settings", body)

    assert list(response.json()["fields"]) == [expected_field]
