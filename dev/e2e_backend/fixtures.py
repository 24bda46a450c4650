"""An HTTP API through which each test creates its own sites and users."""

from typing import Any
from uuid import UUID, uuid4

from fastapi import FastAPI

from bongsu.schemas import ApiModel, Language
from dev.seed.building import load_building
from dev.seed.members import STAFF, Rights
from dev.stack.backend import Backend


class SiteOptions(ApiModel, extra="forbid"):
    building: str = "hanbit-tower"
    has_history: bool = False
    # The other fields replace the building's own values.
    name: str | None = None
    zone_names: dict[int, str] | None = None
    remote_reset_enabled: bool | None = None
    has_camera: bool | None = None


class UserOptions(ApiModel, extra="forbid"):
    display_name: str = "Han Doyun"
    language: Language = "en"


class EnrollmentCodeOptions(Rights):
    expired: bool = False


def create_fixtures_app(backend: Backend) -> FastAPI:
    app = FastAPI(openapi_url=None)
    seeder = backend.seeder

    @app.post("/sites")
    async def create_site(options: SiteOptions) -> dict[str, Any]:
        changes = options.model_dump(
            by_alias=False, exclude_none=True, exclude={"building", "has_history"}
        )
        changes["slug"] = f"{options.building}-{uuid4().hex[:8]}"
        building = load_building(options.building).model_copy(update=changes)
        site = await seeder.seed_site(building)
        if options.has_history:
            await seeder.seed_history(site, STAFF)
        await backend.gateways.add_site(site)
        return {
            "id": site.id,
            "slug": building.slug,
            "name": building.name,
            "receiverId": site.receiver_id,
            "cameraId": site.camera_id,
            "gatewayKey": site.gateway_key,
        }

    @app.post("/sites/{slug}/outage")
    async def start_outage(slug: str) -> None:
        gateway = backend.gateways.gateways_by_slug[slug]
        await gateway.disconnect()
        await seeder.expire_heartbeat(gateway.site)

    @app.post("/sites/{site_id}/enrollment-codes")
    async def create_enrollment_code(site_id: UUID, options: EnrollmentCodeOptions) -> str:
        return await seeder.seed_enrollment_code(site_id, options, is_expired=options.expired)

    @app.post("/users")
    async def create_user(options: UserOptions) -> str:
        """Return the token of a new user's session."""
        email = f"user-{uuid4().hex[:8]}@example.com"
        return (await seeder.seed_user(email, options.display_name, options.language)).token

    @app.put("/sites/{site_id}/members/{user_id}")
    async def add_member(site_id: UUID, user_id: UUID, rights: Rights) -> None:
        await seeder.seed_membership(site_id, user_id, rights)

    return app
