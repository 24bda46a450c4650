"""The fake server's `Seeder`."""

import secrets
from collections.abc import Sequence
from uuid import UUID, uuid4

from bongsu.receivers.state import HEARTBEAT_TIMEOUT
from bongsu.receivers.transitions import PanelZone
from bongsu.schemas import Language
from bongsu.sites.schemas import FloorPlanView, SiteView
from dev.fake_server.site import SiteState
from dev.fake_server.store import MemoryStore
from dev.seed.building import Building, Floor
from dev.seed.floor_plan import draw_floor_plan, get_plan_file_name
from dev.seed.layout import PLAN_HEIGHT, PLAN_WIDTH, list_zones
from dev.seed.members import Member, Rights
from dev.seed.seeder import SeededSite, SeededUser


class MemorySeeder:
    def __init__(self, store: MemoryStore) -> None:
        self._store = store

    async def seed_site(self, building: Building) -> SeededSite:
        camera_id = uuid4() if building.has_camera else None
        site = SeededSite(building, uuid4(), uuid4(), camera_id, secrets.token_urlsafe())
        view = SiteView(
            id=site.id,
            name=building.name,
            address_text=building.address,
            time_zone=building.time_zone,
            floor_plans=[self._add_floor_plan(floor) for floor in building.floors],
        )
        zones = {
            zone.number: PanelZone(id=uuid4(), receiver_id=site.receiver_id, **dict(zone))
            for zone in list_zones(building)
        }
        self._store.sites[site.id] = SiteState(site, view, zones)
        return site

    async def seed_user(
        self, email: str, display_name: str, language: Language = "en"
    ) -> SeededUser:
        token, user = self._store.open_session(email, language)
        user.display_name = display_name
        return SeededUser(user.id, token)

    async def seed_membership(self, site_id: UUID, user_id: UUID, rights: Rights) -> None:
        self._store.add_member(site_id, user_id, rights)

    async def seed_enrollment_code(
        self, site_id: UUID, rights: Rights, *, is_expired: bool = False
    ) -> str:
        code = secrets.token_hex(5).upper()
        self._store.enrollments_by_code[code] = None if is_expired else (site_id, rights)
        return code

    async def seed_history(self, site: SeededSite, members: Sequence[Member]) -> None:
        """The fake server starts with the members alone, and no past alarms."""
        for member in members:
            user = await self.seed_user(member.email, member.display_name)
            await self.seed_membership(site.id, user.id, member.rights)

    async def expire_heartbeat(self, site: SeededSite) -> None:
        state = self._store.sites[site.id]
        state.last_heartbeat = self._store.clock.now() - 2 * HEARTBEAT_TIMEOUT
        await self._store.emit_receiver_state(state)

    def _add_floor_plan(self, floor: Floor) -> FloorPlanView:
        name = get_plan_file_name(floor)
        content = self._store.files_by_name.get(name) or draw_floor_plan(floor)
        return FloorPlanView(
            id=uuid4(),
            floor=floor.name,
            image_url=self._store.add_file(name, content),
            width=PLAN_WIDTH,
            height=PLAN_HEIGHT,
        )
