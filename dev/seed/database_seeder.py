"""The real server's `Seeder`, built on the server's own service functions."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import httpx
from pydantic import AnyUrl
from sqlalchemy import update

from bongsu.app import create_app
from bongsu.auth.service import get_or_create_user
from bongsu.auth.sessions import create_session
from bongsu.cameras.service import set_camera
from bongsu.context import AppContext
from bongsu.files.storage import FileStorage
from bongsu.provider.service import replace_links
from bongsu.realtime.publish import emit_to_site
from bongsu.receivers.models import Receiver, ReceiverState
from bongsu.receivers.schemas import ReceiverStateChange
from bongsu.receivers.service import replace_gateway_key
from bongsu.receivers.state import HEARTBEAT_TIMEOUT
from bongsu.schemas import Language
from bongsu.sites.enrollment import DEFAULT_LIFETIME, create_enrollment_code
from bongsu.sites.importing.definition import load_site_definition
from bongsu.sites.importing.service import import_site
from bongsu.sites.member_queries import list_members
from bongsu.sites.members import add_member
from dev.mail_sink import MailSink, serve_smtp
from dev.seed.building import Building
from dev.seed.history import HISTORY_DURATION, HistoryReplay, ReplayClock
from dev.seed.links import load_provider_links
from dev.seed.members import Member, Rights
from dev.seed.seeder import SeededSite, SeededUser
from dev.seed.site_files import write_site_files
from dev.seed.transaction import use_single_transaction

ENROLLMENT_CODE_USE_COUNT = 100


class DatabaseSeeder:
    def __init__(self, context: AppContext, site_files_directory: Path) -> None:
        self._settings = context.settings
        self._clock = context.clock
        self._session_factory = context.session_factory
        self._site_files_directory = site_files_directory

    async def seed_provider_links(self) -> None:
        async with self._session_factory.begin() as session:
            await replace_links(session, links=load_provider_links())

    async def seed_site(self, building: Building) -> SeededSite:
        definition = load_site_definition(write_site_files(building, self._site_files_directory))
        storage = FileStorage(self._settings.storage_directory)
        async with self._session_factory.begin() as session:
            imported = await import_site(
                session, definition=definition, storage=storage, now=self._clock.now()
            )
            gateway_key = await replace_gateway_key(session, site_id=imported.site_id)
            camera_id = None
            if building.has_camera:
                camera_id = await set_camera(session, receiver_id=imported.receiver_id)
        return SeededSite(building, imported.site_id, imported.receiver_id, camera_id, gateway_key)

    async def seed_user(
        self, email: str, display_name: str, language: Language = "en"
    ) -> SeededUser:
        now = self._clock.now()
        async with self._session_factory.begin() as session:
            user = await get_or_create_user(session, email=email, language=language, now=now)
            user.display_name = display_name
            issued = await create_session(
                session, user_id=user.id, settings=self._settings, now=now
            )
        return SeededUser(user.id, issued.token)

    async def seed_membership(self, site_id: UUID, user_id: UUID, rights: Rights) -> None:
        async with self._session_factory.begin() as session:
            await add_member(
                session,
                site_id=site_id,
                user_id=user_id,
                role=rights.role,
                can_reset=rights.can_reset,
                now=self._clock.now(),
            )

    async def seed_enrollment_code(
        self, site_id: UUID, rights: Rights, *, is_expired: bool = False
    ) -> str:
        async with self._session_factory.begin() as session:
            issued = await create_enrollment_code(
                session,
                site_id=site_id,
                role=rights.role,
                can_reset=rights.can_reset,
                settings=self._settings,
                now=self._clock.now(),
                max_use_count=ENROLLMENT_CODE_USE_COUNT,
                lifetime=timedelta(0) if is_expired else DEFAULT_LIFETIME,
            )
        return issued.code

    async def seed_history(self, site: SeededSite, members: Sequence[Member]) -> None:
        now = datetime.now(ZoneInfo(site.building.time_zone))
        async with self._session_factory() as session:
            if await list_members(session, site_id=site.id, now=now):
                return
        clock = ReplayClock(now - HISTORY_DURATION)
        # The past escalation mails go to a sink that nothing displays.
        async with serve_smtp(MailSink()) as smtp_url:
            settings = self._settings.model_copy(update={"smtp_url": AnyUrl(smtp_url)})
            app = create_app(settings, clock)
            context: AppContext = app.state.context
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")
            replay = HistoryReplay(site, context, clock, client)
            past_seeder = DatabaseSeeder(context, self._site_files_directory)
            # The running server's jobs would act on a past alarm if they saw it half replayed.
            async with use_single_transaction(context):
                await replay.add_members(past_seeder, members)
                await replay.run_until(now)

    async def expire_heartbeat(self, site: SeededSite) -> None:
        change = ReceiverStateChange(
            site_id=site.id,
            receiver_id=site.receiver_id,
            state=ReceiverState.OFFLINE,
            last_heartbeat=self._clock.now() - 2 * HEARTBEAT_TIMEOUT,
        )
        async with self._session_factory.begin() as session:
            await session.execute(
                update(Receiver)
                .filter_by(id=site.receiver_id)
                .values(last_heartbeat=change.last_heartbeat, outage_notification_id=uuid4())
            )
            await emit_to_site(session, site.id, "receiver:state", change)
