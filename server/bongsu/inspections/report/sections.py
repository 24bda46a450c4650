"""The pages of a report: a month's summary, and one record."""

from reportlab.platypus import CondPageBreak, Flowable, Paragraph, Spacer

from bongsu.inspections.report.content import Report, ReportItem, ReportRecord
from bongsu.inspections.report.elements import (
    CAPTION,
    FAULT_CONTAINER,
    FIGURE,
    HEADING,
    NOTE,
    RESULT_COLORS,
    SECONDARY,
    STRONG,
    SUBTITLE,
    TITLE,
    create_panel,
    create_paragraph,
    create_photo_grid,
    create_table,
)
from bongsu.inspections.report.translations import Translations

RESULTS = ("pass", "fail", "na")
MIN_TEXT_SECTION_HEIGHT = 90
MIN_PHOTO_SECTION_HEIGHT = 205


def create_header(title: str, report: Report) -> list[Flowable]:
    return [
        create_paragraph(title, TITLE),
        create_paragraph(report.site_name, SUBTITLE),
        create_paragraph(report.address_text, SECONDARY),
    ]


def create_month_summary(records: list[ReportRecord], text: Translations) -> list[Flowable]:
    if not records:
        return [Spacer(0, 24), create_paragraph(text["no_records"])]

    totals = {text["records"]: create_paragraph(str(len(records)), FIGURE)}
    columns = {text["date"]: 3.0, text["performer"]: 4.5} | {text[key]: 1.5 for key in RESULTS}
    rows = [
        [
            create_paragraph(text["date_format"].format(record.date)),
            create_paragraph(record.performer_name),
            *(create_paragraph(str(record.count_items(result))) for result in RESULTS),
        ]
        for record in records
    ]
    failed_items = [
        (text["date_format"].format(record.date), item)
        for record in records
        for item in record.items
        if item.result == "fail"
    ]
    return [
        create_panel(totals | _create_result_totals(records, text)),
        *_create_section(text["records"], create_table(columns, rows)),
        *_create_failed_items({text["date"]: 3}, failed_items, text),
    ]


def create_record(record: ReportRecord, text: Translations) -> list[Flowable]:
    failed_items = [
        (str(number), item)
        for number, item in enumerate(record.items, start=1)
        if item.result == "fail"
    ]
    flowables = [
        _create_record_panel(record, text),
        Spacer(0, 4),
        create_paragraph(text["record_id"].format(record.id), CAPTION),
        *_create_failed_items({text["number"]: 0.8}, failed_items, text),
        *_create_section(text["checklist"], _create_checklist(record.items, text)),
    ]
    if record.note:
        flowables += _create_section(text["note"], create_paragraph(record.note, NOTE))
    if record.photo_paths:
        photo_grid = create_photo_grid(record.photo_paths)
        flowables += _create_section(text["photos"], photo_grid, MIN_PHOTO_SECTION_HEIGHT)
    return flowables


def _create_section(
    heading: str, content: Flowable, min_height: float = MIN_TEXT_SECTION_HEIGHT
) -> list[Flowable]:
    """Start on a new page when less than `min_height` is left, so no heading ends a page."""
    return [CondPageBreak(min_height), create_paragraph(heading, HEADING), content]


def _create_result_totals(records: list[ReportRecord], text: Translations) -> dict[str, Paragraph]:
    return {
        text[result]: create_paragraph(
            str(sum(record.count_items(result) for record in records)),
            FIGURE,
            RESULT_COLORS[result],
        )
        for result in RESULTS
    }


def _create_record_panel(record: ReportRecord, text: Translations) -> Flowable:
    format_time = text["time_format"].format
    facts = {
        "date": text["date_format"].format(record.date),
        "performer": record.performer_name,
        "created_at": format_time(record.created_at),
        "edited_at": format_time(record.edited_at) if record.edited_at else text["not_edited"],
    }
    totals = {text["checklist"]: create_paragraph(str(len(record.items)), FIGURE)}
    return create_panel(
        {text[key]: create_paragraph(value, STRONG) for key, value in facts.items()},
        totals | _create_result_totals([record], text),
    )


def _create_failed_items(
    reference_column: dict[str, float],
    failed_items: list[tuple[str, ReportItem]],
    text: Translations,
) -> list[Flowable]:
    """List `failed_items`, each paired with its value for `reference_column`."""
    if not failed_items:
        return []
    columns = reference_column | {text["item"]: 4.5, text["action"]: 4.5}
    rows = [
        [
            create_paragraph(reference, SECONDARY),
            create_paragraph(item.label, STRONG),
            create_paragraph(item.action or "–"),
        ]
        for reference, item in failed_items
    ]
    return _create_section(text["failed_items"], create_table(columns, rows, FAULT_CONTAINER))


def _create_checklist(items: list[ReportItem], text: Translations) -> Flowable:
    widths = {"number": 0.8, "section": 3, "item": 4.8, "result": 1.2}
    if not any(item.section for item in items):
        widths["item"] += widths.pop("section")
    rows = []
    for number, item in enumerate(items, start=1):
        cells = {
            "number": create_paragraph(str(number), SECONDARY),
            "section": create_paragraph(item.section, SECONDARY),
            "item": create_paragraph(item.label),
            "result": create_paragraph(text[item.result], STRONG, RESULT_COLORS[item.result]),
        }
        rows.append([cells[key] for key in widths])
    return create_table({text[key]: width for key, width in widths.items()}, rows)
