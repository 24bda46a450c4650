"""Renders a report as an A4 PDF."""

from functools import partial
from io import BytesIO

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    NextPageTemplate,
    PageBreak,
    PageTemplate,
)

from bongsu.inspections.report.content import Report
from bongsu.inspections.report.elements import (
    BRAND,
    CONTENT_WIDTH,
    ON_SURFACE_VARIANT,
    PAGE_HEIGHT,
    PAGE_MARGIN,
    PAGE_WIDTH,
    REGULAR_FONT,
    register_fonts,
)
from bongsu.inspections.report.sections import create_header, create_month_summary, create_record
from bongsu.inspections.report.translations import TRANSLATIONS

FOOTER_HEIGHT = 62
TOP_BAND_HEIGHT = 10

# ASCII85, the default stream encoding, is computed in Python and makes photos a quarter larger.
rl_config.useA85 = 0


def render_report(report: Report) -> bytes:
    """Return the PDF. This is CPU-bound: call it through `run_in_process`."""
    register_fonts()
    text = TRANSLATIONS[report.language]
    title = text["month_title"].format(report.month) if report.month else text["record_title"]

    parts: list[tuple[str, list[Flowable]]] = []
    if report.month:
        summary = create_month_summary(report.records, text)
        parts.append((title, create_header(title, report) + summary))
    for record in report.records:
        running_head = f"{text['date_format'].format(record.date)} · {record.performer_name}"
        header = create_header(text["record_title"], report)
        parts.append((running_head, header + create_record(record, text)))

    page_templates: list[PageTemplate] = []
    flowables: list[Flowable] = []
    for index, (running_head, content) in enumerate(parts):
        page_templates.append(_create_page_template(report, running_head))
        if index > 0:
            flowables += [NextPageTemplate(index), PageBreak()]
        flowables += content

    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=page_templates,
        title=f"{title} · {report.site_name}",
        author=report.site_name,
        subject=title,
        creator="Bongsu",
        lang=report.language,
        initialFontName=REGULAR_FONT,
    ).build(flowables)
    return output.getvalue()


def _create_page_template(report: Report, running_head: str) -> PageTemplate:
    height = PAGE_HEIGHT - PAGE_MARGIN - FOOTER_HEIGHT
    frame = Frame(PAGE_MARGIN, FOOTER_HEIGHT, CONTENT_WIDTH, height, leftPadding=0, rightPadding=0)
    return PageTemplate(frames=[frame], onPage=partial(_decorate_page, report, running_head))


def _decorate_page(
    report: Report, running_head: str, canvas: Canvas, _document: BaseDocTemplate
) -> None:
    text = TRANSLATIONS[report.language]
    generated_at = text["generated_at"].format(
        text["time_format"].format(report.generated_at), report.generated_at.tzinfo
    )
    canvas.saveState()
    canvas.setFillColor(BRAND)
    canvas.rect(0, PAGE_HEIGHT - TOP_BAND_HEIGHT, PAGE_WIDTH, TOP_BAND_HEIGHT, stroke=0, fill=1)
    canvas.setFillColor(ON_SURFACE_VARIANT)
    canvas.setFont(REGULAR_FONT, 7.5)
    canvas.drawRightString(PAGE_WIDTH - PAGE_MARGIN, PAGE_HEIGHT - 34, running_head)
    canvas.drawString(PAGE_MARGIN, 44, text["disclaimer"])
    canvas.drawString(PAGE_MARGIN, 33, generated_at)
    canvas.drawRightString(PAGE_WIDTH - PAGE_MARGIN, 33, str(canvas.getPageNumber()))
    canvas.restoreState()
