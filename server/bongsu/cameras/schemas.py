from datetime import datetime
from uuid import UUID

from pydantic import Field

from bongsu.schemas import ApiModel


class CameraFeed(ApiModel):
    camera_id: UUID
    stream_url: str | None = Field(description="The player page; null without a stream server.")
    expires_in_sec: int = Field(description="The lifetime of streamUrl.")
    snapshot_url: str | None
    snapshot_at: datetime | None


class GatewayCamera(ApiModel):
    camera_id: UUID
    publish_url: str | None = Field(description="An RTSP URL that accepts connections for 60 s.")


class StreamAuthorizationRequest(ApiModel):
    """The fields that are used of MediaMTX's authentication request."""

    action: str
    path: str
    protocol: str = ""
    query: str = ""
