from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from prumo.accounts.branding import choose_text_color
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.models import Tenant
from prumo.core.tests.client import create_client
from prumo.core.tests.factories import TenantFactory


def create_image(image_format="PNG", size=(64, 64), **options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **options)
    return output.getvalue()


def upload_logo(admin, content):
    body = {"file": SimpleUploadedFile("logo.png", content)}
    return create_client(admin).put("/company/logo", body, format="multipart")


def download_logo(upload_response):
    return create_client().get(upload_response.json()["logo_url"], headers={"Accept": "image/*"})


def test_new_domain_resolves_in_any_case(admin):
    create_client(admin).patch("/company", {"domain": "App.Volt.com.br"})

    response = create_client().get("/tenants/resolve?domain=app.volt.COM.br")

    assert response.json()["code"] == admin.tenant.code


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


def test_domain_of_another_tenant_is_refused(admin):
    response = create_client(admin).patch("/company", {"domain": TenantFactory().domain.upper()})

    assert response.json()["code"] == "duplicate_domain"


def test_domain_of_the_api_is_refused(admin, settings):
    settings.PUBLIC_URL = "https://api.example.com"

    assert create_client(admin).patch("/company", {"domain": "api.example.com"}).status_code == 422


def test_blank_domain_removes_it(admin):
    assert create_client(admin).patch("/company", {"domain": ""}).json()["domain"] is None


def test_code_is_permanent(admin):
    assert create_client(admin).patch("/company", {"code": "x"}).json()["code"] == admin.tenant.code


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_logo_is_served_as_a_small_png(admin, image_format):
    response = download_logo(upload_logo(admin, create_image(image_format, (1024, 512))))

    logo = Image.open(BytesIO(response.content))
    assert (logo.format, logo.size) == ("PNG", (512, 256))


def test_logo_loses_its_metadata(admin):
    exif = Image.Exif()
    exif[0x010E] = "private description"

    response = download_logo(upload_logo(admin, create_image("JPEG", exif=exif)))

    assert b"private description" not in response.content


@pytest.mark.parametrize(
    "content",
    [b"<svg></svg>", create_image("GIF"), create_image()[:70], create_image(size=(4097, 1))],
    ids=["svg", "gif", "truncated", "too_wide"],
)
def test_invalid_logo_is_refused_at_its_field(admin, content):
    body = upload_logo(admin, content).json()

    assert (body["code"], list(body["fields"])) == ("invalid_image", ["file"])


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_logo_over_two_megabytes_is_refused(admin, excess_bytes):
    assert upload_logo(admin, bytes(2 * 1024 * 1024 + excess_bytes)).status_code == 413


def test_deleted_logo_is_no_longer_served(admin):
    upload_response = upload_logo(admin, create_image())

    create_client(admin).delete("/company/logo")

    assert download_logo(upload_response).status_code == 404


def test_setup_progress_follows_the_data(admin):
    ContractFactory(tenant=admin.tenant)
    create_client(admin).patch("/company", {"primary_color": "#0F766E"})

    progress = create_client(admin).get("/company/setup").json()

    assert {step for step in progress if progress[step]} == {"has_branding", "has_contract"}


def test_domain_check_admits_a_domain_and_not_a_code(tenant):
    status_codes = [
        create_client().get("/tenants/domain-check", {"domain": value}).status_code
        for value in (tenant.domain, tenant.code, "other.example.org")
    ]

    assert status_codes == [200, 404, 404]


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
