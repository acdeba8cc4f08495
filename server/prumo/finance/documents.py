"""The content of a branded PDF. Every string is plain text, never markup."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes

from prumo.core.models import Tenant

# The `responses` of `extend_schema` for a view that returns `build_pdf_response`.
PDF_RESPONSES = {(200, "application/pdf"): OpenApiTypes.BINARY}


@dataclass(frozen=True)
class DocumentColumn:
    """Columns share the page's width in proportion to `weight`."""

    title: str
    weight: int = 1
    is_numeric: bool = False


@dataclass(frozen=True)
class DocumentTable:
    title: str
    columns: Sequence[DocumentColumn]
    rows: Sequence[Sequence[str]]
    total_row: Sequence[str] | None = None


@dataclass(frozen=True)
class Document:
    """`details` are label and value pairs. A table without rows is omitted."""

    title: str
    recipient: str
    details: Sequence[tuple[str, str]]
    total_label: str
    total: str
    description: str = ""
    tables: Sequence[DocumentTable] = ()
    pix_payload: str | None = None
    footnote: str = ""


def build_pdf_response(*, tenant: Tenant, document: Document) -> HttpResponse:
    # Importing ReportLab and parsing the fonts is slow, so it happens on first use.
    from prumo.finance.pdf import render_pdf

    return HttpResponse(
        render_pdf(tenant, document),
        content_type="application/pdf",
        headers={"Content-Disposition": content_disposition_header(True, f"{document.title}.pdf")},
    )
