"""Adds photos to an inspection and removes them."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.files.images import convert_to_jpeg
from bongsu.files.storage import FileStorage
from bongsu.inspections.errors import TooManyPhotosError
from bongsu.inspections.models import Inspection, InspectionPhoto
from bongsu.inspections.service import lock_own_inspection

MAX_PHOTO_COUNT = 5
MAX_PHOTO_WIDTH = 1600
# About 280 dpi in a PDF report, which embeds thumbnails without decoding them.
MAX_THUMBNAIL_WIDTH = 640


async def add_photo(
    session: AsyncSession,
    *,
    storage: FileStorage,
    user_id: UUID,
    inspection_id: UUID,
    photo_id: UUID,
    content: bytes,
    now: datetime,
) -> Inspection:
    """Store `content` as an upright JPEG without metadata. A resent `photo_id` changes nothing."""
    await lock_own_inspection(session, user_id=user_id, inspection_id=inspection_id)
    # Release the connection: uploads that queue for a worker process must not exhaust the pool.
    await session.commit()
    image = await convert_to_jpeg(content, field="file", max_width=MAX_PHOTO_WIDTH)
    thumbnail = await convert_to_jpeg(image.content, field="file", max_width=MAX_THUMBNAIL_WIDTH)

    inspection = await lock_own_inspection(session, user_id=user_id, inspection_id=inspection_id)
    if await session.get(InspectionPhoto, (inspection_id, photo_id)):
        return inspection
    if len(inspection.photos) >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError(
            f"An inspection has at most {MAX_PHOTO_COUNT} photos", max_photo_count=MAX_PHOTO_COUNT
        )

    key_prefix = f"photos/{uuid4()}"
    photo = InspectionPhoto(
        inspection_id=inspection_id,
        id=photo_id,
        position=inspection.photos[-1].position + 1 if inspection.photos else 0,
        storage_key=f"{key_prefix}.jpg",
        thumbnail_storage_key=f"{key_prefix}-thumbnail.jpg",
        created_at=now,
    )
    await storage.write_file(photo.storage_key, image.content)
    await storage.write_file(photo.thumbnail_storage_key, thumbnail.content)
    session.add(photo)
    await session.refresh(inspection)
    return inspection


async def delete_photo(
    session: AsyncSession, *, user_id: UUID, inspection_id: UUID, photo_id: UUID, now: datetime
) -> None:
    """Hide the photo and keep its files. An absent `photo_id` changes nothing."""
    inspection = await lock_own_inspection(session, user_id=user_id, inspection_id=inspection_id)
    for photo in inspection.photos:
        if photo.id == photo_id:
            photo.deleted_at = inspection.edited_at = now
