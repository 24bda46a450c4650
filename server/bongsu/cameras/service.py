from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.cameras.models import Camera
from bongsu.cameras.schemas import CameraFeed
from bongsu.cameras.streams import READ_TOKEN_LIFETIME, build_player_url
from bongsu.errors import ApiError, NotFoundError
from bongsu.files.signing import UrlSigner
from bongsu.receivers.models import Receiver
from bongsu.settings import Settings
from bongsu.sites.models import Membership


class CameraNotConfiguredError(ApiError):
    status_code = 409
    code = "camera_not_configured"
    detail = "The site has no camera; the provider adds one with `camera set`"


async def set_camera(session: AsyncSession, *, receiver_id: UUID) -> UUID:
    """Return the id of the receiver's camera, creating the camera if it has none."""
    receiver = await session.get_one(Receiver, receiver_id, with_for_update=True)
    if receiver.camera_id is None:
        receiver.camera_id = uuid4()
        session.add(Camera(id=receiver.camera_id, receiver_id=receiver_id))
    return receiver.camera_id


async def remove_camera(session: AsyncSession, *, receiver_id: UUID) -> str | None:
    """Return the key of the latest snapshot, for the caller to delete after the commit."""
    receiver = await session.get_one(Receiver, receiver_id)
    receiver.camera_id = None
    return await session.scalar(
        delete(Camera).where(Camera.receiver_id == receiver_id).returning(Camera.snapshot_key)
    )


async def get_feed(
    session: AsyncSession, *, camera_id: UUID, user_id: UUID, settings: Settings, now: datetime
) -> CameraFeed:
    camera = await session.scalar(
        select(Camera)
        .join(Receiver)
        .join(Membership, Membership.site_id == Receiver.site_id)
        .where(Camera.id == camera_id, Membership.user_id == user_id)
    )
    if camera is None:
        raise NotFoundError
    signer = UrlSigner(settings, now)
    return CameraFeed(
        camera_id=camera_id,
        stream_url=build_player_url(settings, camera_id=camera_id, now=now),
        expires_in_sec=int(READ_TOKEN_LIFETIME.total_seconds()),
        snapshot_url=signer.build_file_url(camera.snapshot_key) if camera.snapshot_key else None,
        snapshot_at=camera.snapshot_at,
    )
