from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.cameras.models import Camera, EventSnapshot
from bongsu.cameras.service import CameraNotConfiguredError
from bongsu.errors import InvalidRequestError
from bongsu.files.images import decode_image
from bongsu.files.signing import UrlSigner
from bongsu.files.storage import FileStorage
from bongsu.settings import Settings

MAX_SNAPSHOT_AGE = timedelta(days=30)


async def save_snapshot(
    session: AsyncSession,
    *,
    storage: FileStorage,
    receiver_id: UUID,
    content: bytes,
    captured_at: datetime,
    event_ids: Collection[UUID],
    now: datetime,
) -> str | None:
    """Keep `content` for `event_ids`, and make it the latest snapshot unless a newer one exists.

    Return the key of the replaced file, for the caller to delete after the commit.
    """
    if captured_at < now - MAX_SNAPSHOT_AGE:
        raise InvalidRequestError("capturedAt", "More than 30 days ago; check the gateway's clock")
    # A time in the future would block every later snapshot.
    captured_at = min(captured_at, now).astimezone(UTC)
    if (await decode_image(content, field="body")).format != "JPEG":
        raise InvalidRequestError("body", "Not a JPEG image")

    camera = await session.scalar(
        select(Camera).where(Camera.receiver_id == receiver_id).with_for_update()
    )
    if camera is None:
        raise CameraNotConfiguredError
    replaced_key = None
    if camera.snapshot_at is None or camera.snapshot_at <= captured_at:
        replaced_key = camera.snapshot_key
        camera.snapshot_key = f"snapshots/latest/{uuid4()}.jpg"
        camera.snapshot_at = captured_at
        await storage.write_file(camera.snapshot_key, content)
    if event_ids:
        await _keep_for_events(session, storage, receiver_id, content, event_ids)
    return replaced_key


async def _keep_for_events(
    session: AsyncSession,
    storage: FileStorage,
    receiver_id: UUID,
    content: bytes,
    event_ids: Collection[UUID],
) -> None:
    # The insert's foreign key locks the receiver's row, which reports wait for. So the file is
    # written first.
    key = f"snapshots/{receiver_id}/{uuid4()}.jpg"
    await storage.write_file(key, content)
    rows = [
        {"receiver_id": receiver_id, "event_id": event_id, "storage_key": key}
        for event_id in event_ids
    ]
    inserted_id = await session.scalar(
        insert(EventSnapshot)
        .values(rows)
        .on_conflict_do_nothing()
        .returning(EventSnapshot.event_id)
    )
    if inserted_id is None:
        await storage.delete_file(key)


async def get_event_snapshot_urls(
    session: AsyncSession,
    *,
    settings: Settings,
    receiver_id: UUID,
    event_ids: Collection[UUID],
    now: datetime,
) -> dict[UUID, str]:
    """Return a signed URL for each gateway event of `event_ids` that has a snapshot."""
    snapshots = await session.scalars(
        select(EventSnapshot).where(
            EventSnapshot.receiver_id == receiver_id, EventSnapshot.event_id.in_(event_ids)
        )
    )
    signer = UrlSigner(settings, now)
    return {row.event_id: signer.build_file_url(row.storage_key) for row in snapshots}
