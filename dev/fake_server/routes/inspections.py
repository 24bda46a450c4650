from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, UploadFile

from bongsu.errors import ForbiddenError, InvalidRequestError, NotFoundError
from bongsu.files.images import convert_to_jpeg
from bongsu.inspections.errors import TooManyPhotosError
from bongsu.inspections.photos import MAX_PHOTO_COUNT, MAX_PHOTO_WIDTH
from bongsu.inspections.schemas import (
    InspectionContent,
    InspectionPhotoView,
    InspectionView,
    NewInspection,
)
from bongsu.schemas import Page
from dev.fake_server.dependencies import CurrentUser, Store
from dev.fake_server.pagination import build_page
from dev.fake_server.site import SiteState

router = APIRouter(prefix="/inspections")


def reject_future_date(site: SiteState, content: InspectionContent, now: datetime) -> None:
    if content.date > site.get_local_date(now):
        raise InvalidRequestError("date", "must not be in the future")


def set_photos(inspection: InspectionView, photos: list[InspectionPhotoView]) -> None:
    inspection.photo_details = photos
    inspection.photos = [photo.url for photo in photos]


@router.get("")
async def list_inspections(
    site_id: Annotated[UUID, Query(alias="siteId")],
    user: CurrentUser,
    store: Store,
    cursor: str | None = None,
) -> Page[InspectionView]:
    store.get_joined_site_by_id(user, site_id)
    inspections = [item for item in store.inspections.values() if item.site_id == site_id]
    inspections.sort(key=lambda item: (item.date, item.created_at), reverse=True)
    return build_page(inspections, cursor)


@router.post("")
async def create_inspection(body: NewInspection, user: CurrentUser, store: Store) -> InspectionView:
    now = store.clock.now()
    reject_future_date(store.get_joined_site_by_id(user, body.site_id), body, now)
    inspection = InspectionView(
        **body.model_dump(exclude={"note"}),
        note=body.note or "",
        performed_by=user.id,
        performer_name=user.display_name,
        photos=[],
        photo_details=[],
        created_at=now,
        edited_at=None,
        updated_at=now,
    )
    return store.inspections.setdefault(body.id, inspection)


@router.get("/{inspection_id}")
async def get_inspection(inspection_id: UUID, user: CurrentUser, store: Store) -> InspectionView:
    if inspection_id not in store.inspections:
        raise NotFoundError
    store.get_joined_site_by_id(user, store.inspections[inspection_id].site_id)
    return store.inspections[inspection_id]


async def get_own_inspection(
    inspection: Annotated[InspectionView, Depends(get_inspection)], user: CurrentUser
) -> InspectionView:
    if inspection.performed_by != user.id:
        raise ForbiddenError
    return inspection


OwnInspection = Annotated[InspectionView, Depends(get_own_inspection)]


@router.put("/{inspection_id}")
async def update_inspection(
    inspection: OwnInspection, body: InspectionContent, store: Store
) -> InspectionView:
    reject_future_date(store.sites[inspection.site_id], body, store.clock.now())
    inspection.date, inspection.items, inspection.note = body.date, body.items, body.note or ""
    inspection.edited_at = inspection.updated_at = store.clock.now()
    return inspection


@router.delete("/{inspection_id}", status_code=204)
async def delete_inspection(inspection: OwnInspection, store: Store) -> None:
    del store.inspections[inspection.id]


@router.put("/{inspection_id}/photos/{photo_id}")
async def upload_photo(
    inspection: OwnInspection, photo_id: UUID, file: UploadFile, store: Store
) -> InspectionView:
    if any(photo.id == photo_id for photo in inspection.photo_details):
        return inspection
    if len(inspection.photos) >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError
    image = await convert_to_jpeg(await file.read(), field="file", max_width=MAX_PHOTO_WIDTH)
    url = store.add_file(f"{photo_id}.jpg", image.content)
    photo = InspectionPhotoView(id=photo_id, url=url, thumbnail_url=url)
    set_photos(inspection, [*inspection.photo_details, photo])
    return inspection


@router.delete("/{inspection_id}/photos/{photo_id}", status_code=204)
async def delete_photo(inspection: OwnInspection, photo_id: UUID) -> None:
    set_photos(inspection, [photo for photo in inspection.photo_details if photo.id != photo_id])
