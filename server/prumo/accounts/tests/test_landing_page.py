import pytest

from prumo.accounts.branding import choose_text_color
from prumo.core.models import Tenant
from prumo.core.tests.client import create_client


def test_page_on_a_tenant_domain_links_to_the_app(tenant):
    response = create_client().get("/", headers={"Host": tenant.domain})

    assert f'href="prumo://open?company={tenant.code}"' in response.text


def test_page_passes_an_invitation_to_the_app(tenant):
    response = create_client().get("/", {"company": tenant.code, "invitation": "AAAA-BBBB"})

    assert "&amp;invitation=AAAA-BBBB" in response.text


def test_page_declares_its_language(tenant):
    response = create_client(language="pt-BR").get("/", {"company": tenant.code})

    assert '<html lang="pt-br">' in response.text


def test_page_without_a_logo_shows_the_initials(tenant):
    Tenant.objects.update(name="Clima do Norte")

    assert ">CN<" in create_client().get("/", {"company": tenant.code}).text


def test_page_escapes_the_company_name(tenant):
    Tenant.objects.update(name="<script>")

    assert "<script>" not in create_client().get("/", {"company": tenant.code}).text


@pytest.mark.parametrize("company", ["", "unknown", "\0"])
def test_page_without_a_tenant_is_404(db, company):
    assert create_client().get("/", {"company": company}).status_code == 404


@pytest.mark.parametrize(("color", "expected"), [("#2563EB", "#FFFFFF"), ("#FACC15", "#000000")])
def test_text_color_contrasts_with_the_brand(color, expected):
    assert choose_text_color(color) == expected
