from io import BytesIO

import pytest
from PIL import Image

from prumo.accounts.models import TenantLogo
from prumo.core.tests.client import create_client
from prumo.finance.documents import Document, DocumentColumn, DocumentTable
from prumo.finance.invoice_document import build_invoice_document
from prumo.finance.pdf import build_text, render_pdf
from prumo.finance.tests.factories import InvoiceFactory
from prumo.timesheets.tests.factories import TimeEntryFactory

PIX_SETTINGS = {"pix_key": "financeiro@volt.example.com", "pix_city": "São Paulo"}


@pytest.fixture
def invoice(tenant):
    return InvoiceFactory(tenant=tenant, status="issued", number="2026-002")


def test_issued_invoice_downloads_as_a_pdf(admin, invoice):
    create_client(admin).patch("/finance/settings", PIX_SETTINGS)
    TimeEntryFactory(tenant=admin.tenant, invoice=invoice)

    response = create_client(admin).get(f"/invoices/{invoice.id}/pdf")

    assert response.content.startswith(b"%PDF")
    assert response["Content-Disposition"] == 'attachment; filename="Invoice 2026-002.pdf"'


def test_pdf_embeds_the_company_logo(admin, invoice):
    logo = BytesIO()
    Image.new("RGBA", (120, 40), "navy").save(logo, "PNG")
    TenantLogo.objects.create(tenant=admin.tenant, content=logo.getvalue())

    response = create_client(admin).get(f"/invoices/{invoice.id}/pdf")

    assert b"/Subtype /Image" in response.content


def test_invoice_lists_the_work_without_names_rates_or_notes(provider, invoice):
    TimeEntryFactory(tenant=invoice.tenant, invoice=invoice, member=provider, notes="Portão 4")

    text = repr(build_invoice_document(invoice))

    assert "4h 00" in text
    assert [word for word in ("Diego", "50,00", "200,00", "Portão") if word in text] == []


def test_pix_code_carries_the_amount_and_the_invoice_number(admin, invoice):
    create_client(admin).patch("/finance/settings", PIX_SETTINGS)

    payload = create_client(admin).get(f"/invoices/{invoice.id}/pix").json()["payload"]

    assert "54071000.00" in payload
    assert "FAT2026002" in payload


def test_paid_invoice_has_no_pix_code(admin, invoice):
    client = create_client(admin)
    client.patch("/finance/settings", PIX_SETTINGS)
    client.post(f"/invoices/{invoice.id}/pay")

    assert client.get(f"/invoices/{invoice.id}/pix").json()["payload"] is None


def test_markup_in_user_text_stays_text():
    text = '<img src="logo.png"/> A & <b>B'

    assert build_text(text).getPlainText() == text


def test_character_that_the_font_lacks_prints_as_a_box():
    assert build_text("Łukasz 山田 🔧").getPlainText() == "Łukasz □□ □"


@pytest.mark.parametrize(
    "text",
    ["Łukasz Дмитрий 山田 🔧", "W" * 200, "Linha\n" * 30],
    ids=["unicode", "long_word", "many_lines"],
)
def test_unusual_text_renders(tenant, text):
    table = DocumentTable("Itens", [DocumentColumn("Item")], [[text * 25]])
    document = Document(
        title="Fatura",
        recipient=text,
        details=[("Contrato", text)],
        total_label="Total",
        total="R$ 1,00",
        description=text * 25,
        tables=[table],
    )

    assert render_pdf(tenant, document).startswith(b"%PDF")
