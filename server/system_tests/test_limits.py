"""Each input limit admits its exact value and names itself one step above.

The apps' own tests cover the JSON body, names, import rows, questions and sign-in failures.
"""

import io
import zipfile
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from prumo.accounts.tests.factories import MemberRateFactory
from prumo.core.tests.client import create_client
from prumo.imports.tests.support import HEADER, VALID_ROW, build_workbook, upload_file
from prumo.orders.tests.factories import OrderFactory
from system_tests.load import build_entry_body

MEGABYTE = 1024 * 1024
WORKBOOK = build_workbook({"Horas": [HEADER.split(","), VALID_ROW.split(",")]})


def add_padding(workbook, padding_size, compression):
    buffer = io.BytesIO(workbook)
    with zipfile.ZipFile(buffer, "a", compression) as archive:
        archive.writestr("padding", bytes(padding_size))
    return buffer.getvalue()


def preview_file_of_size(admin, size):
    base_size = len(add_padding(WORKBOOK, 0, zipfile.ZIP_STORED))
    data = add_padding(WORKBOOK, size - base_size, zipfile.ZIP_STORED)
    return upload_file(create_client(admin), data, dry_run="true")


def preview_file_of_uncompressed_size(admin, size):
    members = zipfile.ZipFile(io.BytesIO(WORKBOOK)).infolist()
    base_size = sum(member.file_size for member in members)
    data = add_padding(WORKBOOK, size - base_size, zipfile.ZIP_DEFLATED)
    return upload_file(create_client(admin), data, dry_run="true")


def upload_logo(admin, *, width=16, size=0):
    buffer = io.BytesIO()
    Image.new("RGB", (width, 16)).save(buffer, "PNG")
    file = SimpleUploadedFile("logo.png", buffer.getvalue().ljust(size, b"\0"))
    return create_client(admin).put("/company/logo", {"file": file}, format="multipart")


def post_notes(admin, length):
    MemberRateFactory(tenant=admin.tenant, member=admin)
    return create_client(admin).post("/time-entries", {**build_entry_body(), "notes": "a" * length})


def post_comment(admin, length):
    path = f"/service-orders/{OrderFactory(tenant=admin.tenant).id}/comments"
    return create_client(admin).post(path, {"client_id": uuid4(), "text": "a" * length})


def post_description(admin, length):
    body = {"customer": "Clínica Vida", "description": "a" * length}
    return create_client(admin).post("/customer-requests", body)


def post_approval(admin, entry_count):
    entries = [{"id": uuid4(), "version": 1} for _ in range(entry_count)]
    return create_client(admin).post("/time-entries/approve", {"entries": entries})


def get_page(admin, limit):
    return create_client(admin).get("/time-entries", {"limit": limit})


# The function that sends an input of a given size, the limit, and how the refusal names it.
LIMITS = {
    "import_bytes": (preview_file_of_size, 5 * MEGABYTE, "5 MB"),
    "import_uncompressed_bytes": (preview_file_of_uncompressed_size, 50 * MEGABYTE, "50 MB"),
    "logo_bytes": (lambda admin, size: upload_logo(admin, size=size), 2 * MEGABYTE, "2 MB"),
    "logo_pixels": (lambda admin, width: upload_logo(admin, width=width), 4096, "4,096"),
    "notes_length": (post_notes, 5000, "5000"),
    "comment_length": (post_comment, 5000, "5000"),
    "description_length": (post_description, 5000, "5000"),
    "approval_entries": (post_approval, 500, "500"),
    "page_size": (get_page, 200, "200"),
}


@pytest.mark.parametrize("name", LIMITS)
def test_input_at_the_limit_is_accepted(admin, name):
    send_input, limit, _ = LIMITS[name]

    assert send_input(admin, limit).status_code in (200, 201)


@pytest.mark.parametrize("name", LIMITS)
def test_input_over_the_limit_is_refused_with_the_limit(admin, name):
    send_input, limit, expected_text = LIMITS[name]

    response = send_input(admin, limit + 1)

    assert response.status_code in (413, 422)
    assert expected_text in response.content.decode()
