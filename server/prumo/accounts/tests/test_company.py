import pytest

from prumo.contracts.tests.factories import ContractFactory
from prumo.core.tests.client import create_client


@pytest.mark.parametrize(
    "values",
    [
        {"domain": "volt"},
        {"domain": "https://volt.com/a"},
        {"primary_color": "red"},
        {"primary_color": "#FFF;}"},
        {"time_zone": "localtime"},
        {"name": ""},
    ],
    ids=str,
)
def test_invalid_setting_is_refused_at_its_field(admin, values):
    assert list(create_client(admin).patch("/company", values).json()["fields"]) == list(values)


def test_code_is_permanent(admin):
    assert create_client(admin).patch("/company", {"code": "x"}).json()["code"] == admin.tenant.code


def test_setup_progress_follows_the_data(admin):
    ContractFactory(tenant=admin.tenant)
    create_client(admin).patch("/company", {"primary_color": "#0F766E"})

    progress = create_client(admin).get("/company/setup").json()

    assert {step for step in progress if progress[step]} == {"has_branding", "has_contract"}
