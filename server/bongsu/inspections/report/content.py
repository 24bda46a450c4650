"""The input of a PDF report: plain values that can be pickled to a worker process."""

import datetime
from dataclasses import dataclass
from pathlib import Path

from bongsu.schemas import Language


@dataclass(frozen=True)
class ReportItem:
    label: str
    result: str
    section: str = ""
    action: str = ""


@dataclass(frozen=True)
class ReportRecord:
    id: str
    date: datetime.date
    performer_name: str
    items: list[ReportItem]
    note: str
    photo_paths: list[Path]
    created_at: datetime.datetime
    edited_at: datetime.datetime | None

    def count_items(self, result: str) -> int:
        return sum(item.result == result for item in self.items)


@dataclass(frozen=True)
class Report:
    """Every datetime is in the site's time zone. `month` is None for a report of one record."""

    language: Language
    site_name: str
    address_text: str
    generated_at: datetime.datetime
    records: list[ReportRecord]
    month: datetime.date | None = None
