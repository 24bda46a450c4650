from dataclasses import dataclass
from uuid import UUID, uuid4

from bongsu.alarms.models import Alarm
from bongsu.auth.models import User
from bongsu.auth.sessions import create_session
from bongsu.receivers.models import Receiver, Zone
from bongsu.receivers.service import replace_gateway_key
from bongsu.sites.models import Membership, Site


@dataclass(frozen=True)
class SiteHandle:
    id: UUID
    slug: str
    receiver_id: UUID
    zone_ids: dict[int, UUID]
    gateway_key: str

    @property
    def gateway_headers(self):
        return {"Authorization": f"Bearer {self.gateway_key}"}


@dataclass(frozen=True)
class UserHandle:
    """A user with one session."""

    id: UUID
    email: str
    name: str
    session_id: UUID
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


class Factory:
    """Commits test data directly to the database."""

    def __init__(self, context):
        self._context = context

    async def add(self, *rows):
        """Insert `rows` in the given order."""
        async with self._context.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def create_site(
        self, *, name="Hanbit Tower", time_zone="Asia/Seoul", zone_count=5, **receiver_columns
    ):
        """Create a site whose receiver is online and accepts remote resets."""
        now = self._context.clock.now()
        site = Site(
            id=uuid4(),
            slug=f"site-{uuid4().hex[:12]}",
            name=name,
            address_text="12 Hanbit-ro, Mapo-gu, Seoul",
            time_zone=time_zone,
            created_at=now,
        )
        defaults = {"model": "P-type", "remote_reset_enabled": True, "last_heartbeat": now}
        receiver = Receiver(id=uuid4(), site_id=site.id, **defaults | receiver_columns)
        await self.add(site, receiver)
        zones = [
            Zone(
                receiver_id=receiver.id,
                number=number,
                name=f"Room {number}",
                floor=f"{number}F",
                x=0.25,
                y=0.5,
            )
            for number in range(1, zone_count + 1)
        ]
        async with self._context.session_factory.begin() as session:
            session.add_all(zones)
            key = await replace_gateway_key(session, site_id=site.id)
        zone_ids = {zone.number: zone.id for zone in zones}
        return SiteHandle(site.id, site.slug, receiver.id, zone_ids, key)

    async def remove_zone(self, zone_id):
        """Do what an import without the zone does."""
        async with self._context.session_factory.begin() as session:
            (await session.get_one(Zone, zone_id)).is_removed = True

    async def create_user(self, *, name="Kim", email=None, language="en"):
        user = User(
            email=email or f"{uuid4().hex[:12]}@example.com",
            display_name=name,
            language=language,
            created_at=self._context.clock.now(),
        )
        await self.add(user)
        return await self._sign_in(user.id, user.email, name)

    async def create_second_session(self, user):
        return await self._sign_in(user.id, user.email, user.name)

    async def create_member(
        self, site, *, user=None, role="manager", can_reset=None, notify_enabled=True, **user_fields
    ):
        """Enroll `user`, or a new one. By default only a manager can reset."""
        user = user or await self.create_user(**user_fields)
        await self.add(
            Membership(
                site_id=site.id,
                user_id=user.id,
                role=role,
                can_reset=role == "manager" if can_reset is None else can_reset,
                notify_enabled=notify_enabled,
                joined_at=self._context.clock.now(),
            )
        )
        return user

    async def create_alarm(self, site, *, zone_number=3, **columns):
        """Store an alarm without changing its zone's state or notifying anyone."""
        defaults = {"type": "fire", "occurred_at": self._context.clock.now()}
        alarm = Alarm(
            site_id=site.id,
            receiver_id=site.receiver_id,
            zone_id=site.zone_ids[zone_number],
            **defaults | columns,
        )
        await self.add(alarm)
        return alarm

    async def _sign_in(self, user_id, email, name):
        context = self._context
        async with context.session_factory.begin() as session:
            issued = await create_session(
                session, user_id=user_id, settings=context.settings, now=context.clock.now()
            )
        return UserHandle(user_id, email, name, issued.id, issued.token)
