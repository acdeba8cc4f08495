import pytest
from django.core.management import CommandError, call_command

from prumo.accounts.tests.support import sign_in
from prumo.core.models import Tenant
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import MemberFactory, TenantFactory


def test_new_domain_resolves_in_any_case(admin):
    create_client(admin).patch("/company", {"domain": "App.Volt.com.br"})

    response = create_client().get("/tenants/resolve?domain=app.volt.COM.br")

    assert response.json()["code"] == admin.tenant.code


def test_domain_of_another_tenant_is_refused(admin):
    response = create_client(admin).patch("/company", {"domain": TenantFactory().domain.upper()})

    assert response.json()["code"] == "duplicate_domain"


def test_domain_of_the_api_is_refused(admin, settings):
    settings.PUBLIC_URL = "https://api.example.com"

    assert create_client(admin).patch("/company", {"domain": "api.example.com"}).status_code == 422


def test_blank_domain_removes_it(admin):
    assert create_client(admin).patch("/company", {"domain": ""}).json()["domain"] is None


def test_domain_check_admits_a_domain_and_not_a_code(tenant):
    status_codes = [
        create_client().get("/tenants/domain-check", {"domain": value}).status_code
        for value in (tenant.domain, tenant.code, "other.example.org")
    ]

    assert status_codes == [200, 404, 404]


def test_holder_of_a_domain_sees_nothing_of_an_outsider_who_signs_in_there(admin):
    outsider = MemberFactory(tenant=TenantFactory())
    paths = ["/members", "/notifications", "/audit-logs"]
    expected_bodies = [create_client(admin).get(path).json() for path in paths]

    sign_in(outsider, tenant=admin.tenant.domain)

    assert [create_client(admin).get(path).json() for path in paths] == expected_bodies


def test_released_domain_can_be_saved_by_another_tenant(admin):
    domain = TenantFactory().domain

    call_command("release_domain", domain)

    assert create_client(admin).patch("/company", {"domain": domain}).json()["domain"] == domain


def test_released_domain_goes_to_the_named_tenant(tenant):
    domain = TenantFactory().domain

    call_command("release_domain", domain, f"--to={tenant.code}")

    assert Tenant.objects.get(domain=domain) == tenant


def test_release_to_an_unknown_code_is_refused(tenant):
    with pytest.raises(CommandError, match="code='unknown'"):
        call_command("release_domain", tenant.domain, "--to=unknown")
