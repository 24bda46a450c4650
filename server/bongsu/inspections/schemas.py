from datetime import datetime
from operator import not_
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bongsu.files.signing import UrlSigner
from bongsu.inspections.models import Inspection
from bongsu.schemas import ApiModel, CalendarDate, Text

MAX_ITEM_COUNT = 200
MAX_ITEM_TEXT_LENGTH = 200
MAX_NOTE_LENGTH = 1000

# Left out of responses and stored rows when empty.
OptionalItemText = Annotated[
    Annotated[Text, Field(max_length=MAX_ITEM_TEXT_LENGTH)] | None, Field(exclude_if=not_)
]


class InspectionItem(ApiModel):
    """`section` groups items under a heading. `action` is what was done about a failed item."""

    label: Annotated[Text, Field(min_length=1, max_length=MAX_ITEM_TEXT_LENGTH)]
    result: Literal["pass", "fail", "na"]
    section: OptionalItemText = None
    action: OptionalItemText = None


class InspectionContent(ApiModel):
    date: CalendarDate
    items: Annotated[list[InspectionItem], Field(min_length=1, max_length=MAX_ITEM_COUNT)]
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None


class NewInspection(InspectionContent):
    id: UUID
    site_id: UUID


class InspectionPhotoView(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str


class InspectionView(ApiModel):
    """`photos` lists the `url` of each of `photoDetails`. `editedAt` is null until an edit."""

    id: UUID
    site_id: UUID
    performed_by: UUID | None
    performer_name: str
    date: CalendarDate
    items: list[InspectionItem]
    note: str
    photos: list[str]
    photo_details: list[InspectionPhotoView]
    created_at: datetime
    edited_at: datetime | None
    updated_at: datetime


def build_inspection_view(inspection: Inspection, signer: UrlSigner) -> InspectionView:
    photo_details = [
        InspectionPhotoView(
            id=photo.id,
            url=signer.build_file_url(photo.storage_key),
            thumbnail_url=signer.build_file_url(photo.thumbnail_storage_key),
        )
        for photo in inspection.photos
    ]
    change_times = [
        inspection.edited_at or inspection.created_at,
        *(photo.created_at for photo in inspection.photos),
    ]
    return InspectionView(
        id=inspection.id,
        site_id=inspection.site_id,
        performed_by=inspection.performed_by,
        performer_name=inspection.performer_name,
        date=inspection.date,
        items=inspection.items,
        note=inspection.note,
        photos=[photo.url for photo in photo_details],
        photo_details=photo_details,
        created_at=inspection.created_at,
        edited_at=inspection.edited_at,
        updated_at=max(change_times),
    )
