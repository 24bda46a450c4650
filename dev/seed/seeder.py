"""What the launchers and the tests need from a server, real or fake, to set up their data."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from bongsu.schemas import Language
from dev.seed.building import Building
from dev.seed.members import Member, Rights


@dataclass(frozen=True)
class SeededSite:
    building: Building
    id: UUID
    receiver_id: UUID
    camera_id: UUID | None
    gateway_key: str


@dataclass(frozen=True)
class SeededUser:
    id: UUID
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


class Seeder(Protocol):
    async def seed_site(self, building: Building) -> SeededSite:
        """Import `building`, and give its receiver a new gateway key."""

    async def seed_user(
        self, email: str, display_name: str, language: Language = "en"
    ) -> SeededUser:
        """Create the user unless `email` exists, and open a session."""

    async def seed_membership(self, site_id: UUID, user_id: UUID, rights: Rights) -> None: ...

    async def seed_enrollment_code(
        self, site_id: UUID, rights: Rights, *, is_expired: bool = False
    ) -> str:
        """Return a code that many users can redeem."""

    async def seed_history(self, site: SeededSite, members: Sequence[Member]) -> None:
        """Add `members` and their past activity, unless `site` already has members."""

    async def expire_heartbeat(self, site: SeededSite) -> None:
        """Make the receiver offline without the 120 s wait, and without an outage notification."""
