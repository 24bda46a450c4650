from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse
from pydantic import AwareDatetime

from bongsu.auth.dependencies import CurrentUser
from bongsu.cameras import service, snapshots, streams
from bongsu.cameras.schemas import CameraFeed, GatewayCamera, StreamAuthorizationRequest
from bongsu.cameras.service import CameraNotConfiguredError
from bongsu.dependencies import AppSettings, DatabaseSession, Now
from bongsu.errors import ForbiddenError, NotFoundError, UnauthorizedError, describe_errors
from bongsu.files.dependencies import Storage
from bongsu.limits import MAX_IMAGE_BYTES
from bongsu.receivers.dependencies import GatewayReceiver

router = APIRouter(tags=["cameras"])

MAX_EVENT_IDS = 100
JPEG_BODY = {
    "required": True,
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
}


@router.post("/cameras/authorize", status_code=204)
async def authorize_stream(
    body: StreamAuthorizationRequest, settings: AppSettings, now: Now
) -> None:
    """MediaMTX's authentication hook. It runs for every HLS request, and uses no database."""
    if not streams.is_authorized(settings, body, now):
        raise UnauthorizedError("The token does not permit this action on this path")


@router.get("/cameras/{camera_id}", responses=describe_errors(NotFoundError))
async def get_feed(
    camera_id: UUID, user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: Now
) -> CameraFeed:
    return await service.get_feed(
        session, camera_id=camera_id, user_id=user.id, settings=settings, now=now
    )


@router.get(
    "/cameras/{camera_id}/player",
    response_class=HTMLResponse,
    responses=describe_errors(ForbiddenError, NotFoundError),
)
async def get_player(
    camera_id: UUID, settings: AppSettings, now: Now, token: str = ""
) -> HTMLResponse:
    """The page at a feed's streamUrl."""
    page = streams.render_player(settings, camera_id=camera_id, token=token, now=now)
    return HTMLResponse(page, headers={"Cache-Control": "no-store"})


@router.get("/gateway/camera", responses=describe_errors(CameraNotConfiguredError))
async def get_gateway_camera(
    receiver: GatewayReceiver, settings: AppSettings, now: Now
) -> GatewayCamera:
    if receiver.camera_id is None:
        raise CameraNotConfiguredError
    publish_url = streams.build_publish_url(settings, camera_id=receiver.camera_id, now=now)
    return GatewayCamera(camera_id=receiver.camera_id, publish_url=publish_url)


@router.put(
    "/gateway/snapshot",
    status_code=204,
    max_body_size=MAX_IMAGE_BYTES,
    responses=describe_errors(CameraNotConfiguredError),
    openapi_extra={"requestBody": JPEG_BODY},
)
async def upload_snapshot(
    request: Request,
    receiver: GatewayReceiver,
    session: DatabaseSession,
    storage: Storage,
    now: Now,
    captured_at: Annotated[AwareDatetime, Query(alias="capturedAt")],
    event_ids: Annotated[
        list[UUID], Query(alias="eventId", max_length=MAX_EVENT_IDS, default_factory=list)
    ],
) -> None:
    """Replace the latest snapshot. With eventId, also keep it for those events' timelines."""
    # Returns the connection to the pool while the body arrives over a slow uplink.
    await session.commit()
    replaced_key = await snapshots.save_snapshot(
        session,
        storage=storage,
        receiver_id=receiver.id,
        content=await request.body(),
        captured_at=captured_at,
        event_ids=event_ids,
        now=now,
    )
    await session.commit()
    if replaced_key:
        await storage.delete_file(replaced_key)
