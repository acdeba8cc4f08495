from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from prumo.core.tests.client import create_client


def create_image(image_format="PNG", size=(64, 64), **options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **options)
    return output.getvalue()


def upload_logo(admin, content):
    body = {"file": SimpleUploadedFile("logo.png", content)}
    return create_client(admin).put("/company/logo", body, format="multipart")


def download_logo(upload_response):
    return create_client().get(upload_response.json()["logo_url"], headers={"Accept": "image/*"})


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
