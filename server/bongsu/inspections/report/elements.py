"""The report's fonts, colours and reusable flowables."""

import re
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Image, Paragraph, Table

PAGE_WIDTH, PAGE_HEIGHT = A4
PAGE_MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN
PHOTO_COLUMN_COUNT = 3
PHOTO_GAP = 4

BRAND = HexColor("#13224F")
ON_SURFACE = HexColor("#11151C")
ON_SURFACE_VARIANT = HexColor("#556070")
OUTLINE = HexColor("#DEE2E9")
BACKGROUND = HexColor("#F3F4F7")
FAULT_CONTAINER = HexColor("#FFF1D6")
RESULT_COLORS = {"pass": HexColor("#0A7346"), "fail": HexColor("#8F5400"), "na": ON_SURFACE_VARIANT}

REGULAR_FONT = "Pretendard-Regular"
BOLD_FONT = "Pretendard-Bold"
# Pretendard has no Hanja. PDF viewers supply this standard Korean font, which does.
HANJA_FONT = "HYGothic-Medium"
HANJA_PATTERN = re.compile("[\u4e00-\u9fff]+")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=ON_SURFACE)
STRONG = BODY.clone("strong", fontName=BOLD_FONT)
SECONDARY = BODY.clone("secondary", textColor=ON_SURFACE_VARIANT)
CAPTION = SECONDARY.clone("caption", fontSize=8, leading=11)
NOTE = BODY.clone("note", leading=15)
TITLE = STRONG.clone("title", fontSize=21, leading=27, textColor=BRAND, spaceAfter=6)
SUBTITLE = STRONG.clone("subtitle", fontSize=12, leading=17)
HEADING = STRONG.clone("heading", fontSize=11, leading=15, spaceBefore=16, spaceAfter=6)
FIGURE = STRONG.clone("figure", fontSize=17, leading=21)


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT):
        registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))
    registerFont(UnicodeCIDFont(HANJA_FONT))


def create_paragraph(
    text: str, style: ParagraphStyle = BODY, color: Color | None = None
) -> Paragraph:
    """Typeset `text` literally: Paragraph would otherwise parse it as markup.

    Only the NOTE style keeps line breaks, because a table row cannot be taller than a page.
    """
    markup = escape(text).replace("\n", "<br/>" if style is NOTE else " ")
    markup = HANJA_PATTERN.sub(rf'<font name="{HANJA_FONT}">\g<0></font>', markup)
    return Paragraph(markup, style.clone(style.name, textColor=color) if color else style)


def create_table(
    columns: dict[str, float],
    rows: Sequence[Sequence[Flowable]],
    header_color: Color = BACKGROUND,
) -> Table:
    """Create a ruled table. `columns` maps each header to its relative width."""
    unit_width = CONTENT_WIDTH / sum(columns.values())
    return Table(
        [[create_paragraph(header, CAPTION) for header in columns], *map(list, rows)],
        colWidths=[relative_width * unit_width for relative_width in columns.values()],
        repeatRows=1,
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), header_color),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, OUTLINE),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 10),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
        ],
    )


def create_panel(*rows: dict[str, Paragraph]) -> Table:
    """Create a tinted grid of labelled values. Each of `rows` maps labels to values."""
    return Table(
        [
            [[create_paragraph(label, CAPTION), value] for label, value in row.items()]
            for row in rows
        ],
        colWidths=CONTENT_WIDTH / len(rows[0]),
        cornerRadii=[8, 8, 8, 8],
        spaceBefore=14,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), BACKGROUND),
            ("LINEBELOW", (0, 0), (-1, -2), 0.5, OUTLINE),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 10),
            ("TOPPADDING", (0, 0), (-1, -1), 8),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 7),
        ],
    )


def create_photo_grid(photo_paths: Sequence[Path]) -> Table:
    """Lay out JPEG files uncropped. reportlab embeds their bytes without decoding them."""
    column_width = CONTENT_WIDTH / PHOTO_COLUMN_COUNT
    photo_size = column_width - PHOTO_GAP
    photos = [Image(str(path), photo_size, photo_size, kind="bound") for path in photo_paths]
    cells = [
        (index % PHOTO_COLUMN_COUNT, index // PHOTO_COLUMN_COUNT) for index in range(len(photos))
    ]
    return Table(
        [
            photos[index : index + PHOTO_COLUMN_COUNT]
            for index in range(0, len(photos), PHOTO_COLUMN_COUNT)
        ],
        colWidths=column_width,
        rowHeights=column_width,
        hAlign="LEFT",
        style=[
            *(("BACKGROUND", cell, cell, BACKGROUND) for cell in cells),
            ("GRID", (0, 0), (-1, -1), PHOTO_GAP, white),
            ("ALIGN", (0, 0), (-1, -1), "CENTER"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ],
    )
