"""The control page, its API, and the camera stream that BONGSU_STREAM_URL points to."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Literal
from uuid import UUID

import httpx
from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request, Response
from fastapi.responses import FileResponse
from pydantic import AwareDatetime

from bongsu.schemas import ApiModel
from dev.fake_gateway.client import JsonObject
from dev.fake_gateway.gateway import FakeGateway, ResetBehavior
from dev.pages import STATIC_DIRECTORY, create_page_app
from dev.seed.seeder import SeededSite
from dev.stack.network import create_http_client

# The player page comes from the API's origin and reads the frames with fetch.
STREAM_HEADERS = {"Access-Control-Allow-Origin": "*"}


class GatewayPool:
    def __init__(self, http_client: httpx.AsyncClient) -> None:
        self._http_client = http_client
        self.gateways_by_slug: dict[str, FakeGateway] = {}

    async def add_site(self, site: SeededSite) -> None:
        gateway = FakeGateway(site, self._http_client)
        self.gateways_by_slug[site.building.slug] = gateway
        await gateway.connect()


@asynccontextmanager
async def open_gateway_pool(api_url: str) -> AsyncIterator[GatewayPool]:
    async with create_http_client(api_url) as http_client:
        pool = GatewayPool(http_client)
        try:
            yield pool
        finally:
            for gateway in pool.gateways_by_slug.values():
                await gateway.disconnect()


class GatewayChange(ApiModel):
    is_online: bool | None = None
    is_streaming: bool | None = None
    reset_behavior: ResetBehavior | None = None


class ZoneChange(ApiModel):
    state: Literal["normal", "alarm", "fault", "disabled"]


class SnapshotRequest(ApiModel):
    captured_at: AwareDatetime | None = None


async def get_pool(request: Request) -> GatewayPool:
    pool: GatewayPool = request.app.state.pool
    return pool


Pool = Annotated[GatewayPool, Depends(get_pool)]


async def get_gateway(slug: str, pool: Pool) -> FakeGateway:
    if slug not in pool.gateways_by_slug:
        raise HTTPException(404, f"No site has slug {slug!r}")
    return pool.gateways_by_slug[slug]


Gateway = Annotated[FakeGateway, Depends(get_gateway)]
router = APIRouter()


@router.get("/api/sites")
async def list_sites(pool: Pool) -> list[JsonObject]:
    return [
        {
            "slug": slug,
            "name": gateway.site.building.name,
            "cameraId": gateway.site.camera_id,
            "isOnline": gateway.is_online,
            "isStreaming": gateway.is_streaming,
            "resetBehavior": gateway.reset_behavior,
            "zones": [
                {**zone.model_dump(), "state": gateway.panel.states[zone.number]}
                for zone in gateway.panel.zones
            ],
        }
        for slug, gateway in pool.gateways_by_slug.items()
    ]


@router.patch("/api/sites/{slug}")
async def update_gateway(gateway: Gateway, change: GatewayChange) -> None:
    if change.reset_behavior is not None:
        gateway.reset_behavior = change.reset_behavior
    if change.is_streaming is not None:
        gateway.is_streaming = change.is_streaming
    if change.is_online is not None:
        await (gateway.connect() if change.is_online else gateway.disconnect())


@router.patch("/api/sites/{slug}/zones/{zone_number}")
async def update_zone(gateway: Gateway, zone_number: int, change: ZoneChange) -> None:
    await gateway.set_zone_state(zone_number, change.state)


@router.post("/api/sites/{slug}/snapshots")
async def upload_snapshot(gateway: Gateway, snapshot: SnapshotRequest) -> None:
    await gateway.upload_snapshot(captured_at=snapshot.captured_at)


@router.get("/api/sites/{slug}/panel.jpg")
async def get_panel_image(gateway: Gateway) -> Response:
    return Response(await gateway.capture_frame(), media_type="image/jpeg")


@router.get("/stream/{camera_id}/hls.min.js")
async def get_player_script(camera_id: UUID) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "fakeHls.js")


@router.get("/stream/{camera_id}/frame.jpg")
async def get_stream_frame(camera_id: UUID, pool: Pool) -> Response:
    for gateway in pool.gateways_by_slug.values():
        if gateway.site.camera_id == camera_id and gateway.is_online and gateway.is_streaming:
            return Response(await gateway.capture_frame(), 200, STREAM_HEADERS, "image/jpeg")
    return Response(status_code=503, headers=STREAM_HEADERS)


def create_gateway_app(pool: GatewayPool) -> FastAPI:
    app = create_page_app("gateway.html")
    app.state.pool = pool
    app.include_router(router)
    return app
