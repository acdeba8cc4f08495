"""Lays out a `Document` with ReportLab."""

import unicodedata
from io import BytesIO
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape

from django.utils.translation import gettext as _
from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Image, Paragraph, SimpleDocTemplate, Spacer, Table

from prumo.accounts.selectors import find_logo_content
from prumo.core.models import Tenant
from prumo.finance.documents import Document, DocumentTable

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = TTFont("Inter", FONT_DIRECTORY / "Inter-Regular.ttf")
registerFont(REGULAR_FONT)
registerFont(TTFont("Inter-Bold", FONT_DIRECTORY / "Inter-Bold.ttf"))
MISSING_GLYPH = "□"
# Combining marks and format characters, such as the joiners inside an emoji.
ZERO_WIDTH_CATEGORIES = ("Mn", "Cf")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 48
FRAME_PADDING = 6  # Fixed by SimpleDocTemplate.
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BAND_HEIGHT = 10
LOGO_SIZE = 44
LOGO_COLUMN_WIDTH = 50
QR_CODE_SIZE = 116
PIX_CODE_MAX_FONT_SIZE = 7.5

TEXT_COLOR = HexColor("#0B1020")
MUTED_COLOR = HexColor("#556070")
BORDER_COLOR = HexColor("#DDE2EA")
PANEL_COLOR = HexColor("#F3F5F9")

BODY = ParagraphStyle("body", fontName="Inter", fontSize=9.5, leading=13, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName="Inter-Bold")
LABEL = ParagraphStyle("label", BODY, fontSize=8.5, textColor=MUTED_COLOR)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, leading=17)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=25)

FLUSH_EDGES: list[Any] = [
    ("LEFTPADDING", (0, 0), (0, -1), 0),
    ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
]
CENTERED_CELLS: list[Any] = [("VALIGN", (0, 0), (-1, -1), "MIDDLE")]


def replace_missing_glyph(character: str) -> str:
    if character.isspace() or ord(character) in REGULAR_FONT.face.charToGlyph:
        return character
    return "" if unicodedata.category(character) in ZERO_WIDTH_CATEGORIES else MISSING_GLYPH


def build_text(text: str, style: ParagraphStyle = BODY, *, align_right: bool = False) -> Paragraph:
    printable_text = "".join(map(replace_missing_glyph, unicodedata.normalize("NFC", text)))
    markup = escape(printable_text).replace("\n", "<br/>")
    return Paragraph(
        markup, ParagraphStyle("right", style, alignment=TA_RIGHT) if align_right else style
    )


def build_header(tenant: Tenant, title: str) -> Table:
    cells: list[Flowable] = [
        build_text(tenant.name, HEADING),
        build_text(title, HEADING, align_right=True),
    ]
    widths: list[float] = [CONTENT_WIDTH * 0.6, CONTENT_WIDTH * 0.4]
    if logo := find_logo_content(tenant):
        cells.insert(0, Image(BytesIO(logo), LOGO_SIZE, LOGO_SIZE, kind="proportional"))
        widths = [LOGO_COLUMN_WIDTH, widths[0] - LOGO_COLUMN_WIDTH, widths[1]]
    return Table([cells], widths, style=FLUSH_EDGES + CENTERED_CELLS, spaceAfter=24)


def build_summary(tenant: Tenant, document: Document) -> Table:
    details = [
        [build_text(label, LABEL), build_text(value, STRONG)] for label, value in document.details
    ]
    total = [
        build_text(document.total_label, LABEL, align_right=True),
        build_text(document.total, TITLE, align_right=True),
    ]
    style: list[Any] = [
        ("BACKGROUND", (0, 0), (-1, -1), PANEL_COLOR),
        ("LINEBEFORE", (0, 0), (0, -1), 3, HexColor(tenant.primary_color)),
        ("LEFTPADDING", (0, 0), (0, -1), 14),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 14),
        ("TOPPADDING", (0, 0), (-1, -1), 12),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 12),
    ]
    detail_table = Table(details, [90, None], style=FLUSH_EDGES)
    widths = [CONTENT_WIDTH * 0.55, CONTENT_WIDTH * 0.45]
    return Table([[detail_table, total]], widths, style=style + CENTERED_CELLS, spaceBefore=12)


def build_pix_panel(payload: str) -> Table:
    qr_code = Drawing(QR_CODE_SIZE, QR_CODE_SIZE)
    qr_code.add(QrCodeWidget(payload, barLevel="M", barWidth=QR_CODE_SIZE, barHeight=QR_CODE_SIZE))
    instructions = [
        build_text(_("Pay with Pix"), HEADING),
        build_text(_("Scan the QR code in your bank's app, or copy and paste this code:"), LABEL),
    ]
    # The payload stays on one line: a line break in the copied text would fail its checksum.
    font_size = min(PIX_CODE_MAX_FONT_SIZE, (CONTENT_WIDTH - 24) / stringWidth(payload, "Inter", 1))
    style: list[Any] = [
        ("BOX", (0, 0), (-1, -1), 0.75, BORDER_COLOR),
        ("SPAN", (0, 1), (-1, 1)),
        ("FONT", (0, 1), (-1, 1), "Inter", font_size),
        ("ALIGN", (0, 1), (-1, 1), "CENTER"),
        ("BOTTOMPADDING", (0, 1), (-1, 1), 10),
        ("NOSPLIT", (0, 0), (-1, -1)),
        *CENTERED_CELLS,
    ]
    widths = [QR_CODE_SIZE + 12, CONTENT_WIDTH - QR_CODE_SIZE - 12]
    return Table([[qr_code, instructions], [payload, ""]], widths, style=style, spaceBefore=16)


def build_table(tenant: Tenant, table: DocumentTable) -> list[Flowable]:
    styled_rows = [
        ([column.title for column in table.columns], LABEL),
        *((row, BODY) for row in table.rows),
        *([(table.total_row, STRONG)] if table.total_row else []),
    ]
    cells = [
        [
            build_text(text, style, align_right=column.is_numeric)
            for text, column in zip(row, table.columns, strict=True)
        ]
        for row, style in styled_rows
    ]
    total_weight = sum(column.weight for column in table.columns)
    widths = [CONTENT_WIDTH * column.weight / total_weight for column in table.columns]
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ("LINEBELOW", (0, 0), (-1, 0), 1, HexColor(tenant.primary_color)),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, BORDER_COLOR),
    ]
    return [
        Spacer(0, 22),
        build_text(table.title, HEADING),
        # splitInRow lets a cell that is taller than the page continue on the next one.
        Table(cells, widths, style=style + FLUSH_EDGES, repeatRows=1, splitInRow=1),
    ]


def build_story(tenant: Tenant, document: Document) -> list[Flowable]:
    story: list[Flowable] = [
        build_header(tenant, document.title),
        build_text(document.recipient, TITLE),
        build_summary(tenant, document),
    ]
    if document.description:
        story += [Spacer(0, 16), build_text(document.description)]
    if document.pix_payload:
        story.append(build_pix_panel(document.pix_payload))
    for table in document.tables:
        if table.rows:
            story += build_table(tenant, table)
    return story


def render_pdf(tenant: Tenant, document: Document) -> bytes:
    def draw_page_frame(canvas: Canvas, _template: Any) -> None:
        canvas.setFillColor(HexColor(tenant.primary_color))
        canvas.rect(0, PAGE_HEIGHT - BAND_HEIGHT, PAGE_WIDTH, BAND_HEIGHT, stroke=0, fill=1)
        canvas.setFillColor(MUTED_COLOR)
        canvas.setFont("Inter", 8)
        canvas.drawString(MARGIN, MARGIN / 2, document.footnote)
        canvas.drawRightString(PAGE_WIDTH - MARGIN, MARGIN / 2, str(canvas.getPageNumber()))

    output = BytesIO()
    template = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=document.title,
        author=tenant.name,
        leftMargin=MARGIN - FRAME_PADDING,
        rightMargin=MARGIN - FRAME_PADDING,
        topMargin=MARGIN - FRAME_PADDING,
        bottomMargin=MARGIN,
    )
    template.build(
        build_story(tenant, document), onFirstPage=draw_page_frame, onLaterPages=draw_page_frame
    )
    return output.getvalue()
