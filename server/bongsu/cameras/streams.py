"""Signed access to the stream server, where a camera's path is its id."""

from datetime import datetime, timedelta
from html import escape
from importlib.resources import files
from urllib.parse import parse_qsl
from uuid import UUID

from bongsu.auth.tokens import sign_token, verify_token
from bongsu.cameras.schemas import StreamAuthorizationRequest
from bongsu.errors import ForbiddenError, NotFoundError
from bongsu.settings import Settings

READ_PURPOSE = "stream-read"
PUBLISH_PURPOSE = "stream-publish"
READ_TOKEN_LIFETIME = timedelta(minutes=5)
PUBLISH_TOKEN_LIFETIME = timedelta(minutes=1)
# HLS is authorized on every request and RTSP only on connecting. Reading over RTSP is refused,
# because such a viewer would outlast the token.
PURPOSE_BY_OPERATION = {("read", "hls"): READ_PURPOSE, ("publish", "rtsp"): PUBLISH_PURPOSE}

PLAYER_TEMPLATE = files("bongsu.cameras").joinpath("player.html").read_text(encoding="utf-8")


def build_player_url(settings: Settings, *, camera_id: UUID, now: datetime) -> str | None:
    if settings.stream_url is None:
        return None
    token = sign_token(
        settings, purpose=READ_PURPOSE, subject=str(camera_id), expires_at=now + READ_TOKEN_LIFETIME
    )
    return f"{settings.public_url}/cameras/{camera_id}/player?token={token}"


def build_publish_url(settings: Settings, *, camera_id: UUID, now: datetime) -> str | None:
    if settings.stream_publish_url is None:
        return None
    token = sign_token(
        settings,
        purpose=PUBLISH_PURPOSE,
        subject=str(camera_id),
        expires_at=now + PUBLISH_TOKEN_LIFETIME,
    )
    return f"{settings.stream_publish_url.rstrip('/')}/{camera_id}?token={token}"


def render_player(settings: Settings, *, camera_id: UUID, token: str, now: datetime) -> str:
    if verify_token(settings, token, purpose=READ_PURPOSE, now=now) != str(camera_id):
        raise ForbiddenError("The URL's token is invalid or has expired.")
    if settings.stream_url is None:
        raise NotFoundError
    base_url = f"{settings.stream_url}/{camera_id}"
    page = PLAYER_TEMPLATE.replace("{{libraryUrl}}", escape(f"{base_url}/hls.min.js"))
    return page.replace("{{playlistUrl}}", escape(f"{base_url}/index.m3u8?token={token}"))


def is_authorized(settings: Settings, request: StreamAuthorizationRequest, now: datetime) -> bool:
    purpose = PURPOSE_BY_OPERATION.get((request.action, request.protocol))
    if purpose is None:
        return False
    token = dict(parse_qsl(request.query)).get("token", "")
    return verify_token(settings, token, purpose=purpose, now=now) == request.path
