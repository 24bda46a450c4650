"""What the app only reads: the guide, camera feeds and image files."""

from mimetypes import guess_type
from uuid import NAMESPACE_URL, UUID, uuid5

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from bongsu.cameras import streams
from bongsu.cameras.schemas import CameraFeed
from bongsu.errors import NotFoundError
from bongsu.manual.schemas import ArticleResponse, ManualChanges
from bongsu.manual.sources import BUNDLED_DIRECTORY, load_sources
from bongsu.schemas import Language
from dev.fake_server.dependencies import CurrentUser, Store

MANUAL_VERSION = 1

router = APIRouter()


@router.get("/manual")
async def list_manual_changes(
    user: CurrentUser, since: int = 0, language: Language | None = None
) -> ManualChanges:
    is_snapshot = since != MANUAL_VERSION
    articles = [
        ArticleResponse(
            id=uuid5(NAMESPACE_URL, source.slug),
            slug=source.slug,
            category=source.category,
            position=source.position,
            title=source.title_by_language[language or user.language],
            body_markdown=source.body_by_language[language or user.language],
            version=MANUAL_VERSION,
            is_withdrawn=False,
        )
        for source in (load_sources(BUNDLED_DIRECTORY) if is_snapshot else [])
    ]
    return ManualChanges(items=articles, version=MANUAL_VERSION, is_snapshot=is_snapshot)


@router.get("/cameras/{camera_id}")
async def get_feed(camera_id: UUID, user: CurrentUser, store: Store) -> CameraFeed:
    site = store.get_joined_site(user, lambda site: site.seeded.camera_id == camera_id)
    now = store.clock.now()
    return CameraFeed(
        camera_id=camera_id,
        stream_url=streams.build_player_url(store.settings, camera_id=camera_id, now=now),
        expires_in_sec=streams.READ_TOKEN_LIFETIME.seconds,
        snapshot_url=site.snapshot_url,
        snapshot_at=site.snapshot_at,
    )


@router.get("/cameras/{camera_id}/player", response_class=HTMLResponse)
async def get_player(camera_id: UUID, store: Store, token: str = "") -> str:
    now = store.clock.now()
    return streams.render_player(store.settings, camera_id=camera_id, token=token, now=now)


@router.get("/files/{name}", include_in_schema=False)
async def get_file(name: str, store: Store) -> Response:
    if name not in store.files_by_name:
        raise NotFoundError
    return Response(store.files_by_name[name], media_type=guess_type(name)[0])
