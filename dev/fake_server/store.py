"""All of the fake server's state, and its socket connections."""

import secrets
from collections import defaultdict
from collections.abc import Callable, Collection
from typing import Any
from uuid import UUID, uuid4

import socketio

from bongsu.auth.schemas import UserView
from bongsu.clock import Clock
from bongsu.errors import NotFoundError
from bongsu.inspections.schemas import InspectionView
from bongsu.receivers.schemas import ReceiverStateChange
from bongsu.schemas import ApiModel, Language
from bongsu.settings import Settings
from bongsu.sites.schemas import MembershipView
from dev.fake_server.site import SiteState
from dev.mail_sink import MailSink
from dev.seed.members import Rights


class MemoryStore:
    def __init__(self, settings: Settings, mail_sink: MailSink) -> None:
        self.settings = settings
        self.mail_sink = mail_sink
        self.clock = Clock()
        self.users_by_email: dict[str, UserView] = {}
        self.users_by_token: dict[str, UserView] = {}
        self.login_codes_by_email: dict[str, str] = {}
        self.sites: dict[UUID, SiteState] = {}
        # The value of an expired code is None.
        self.enrollments_by_code: dict[str, tuple[UUID, Rights] | None] = {}
        self.inspections: dict[UUID, InspectionView] = {}
        self.reached_user_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
        self.files_by_name: dict[str, bytes] = {}
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
        )
        self.socket_server.on("connect", self._accept_socket)

    def open_session(self, email: str, language: Language) -> tuple[str, UserView]:
        """Return a new token for the user with `email`, who is created if missing."""
        new_user = UserView(
            id=uuid4(),
            email=email,
            display_name=email.partition("@")[0],
            language=language,
            created_at=self.clock.now(),
        )
        token = secrets.token_urlsafe()
        self.users_by_token[token] = self.users_by_email.setdefault(email, new_user)
        return token, self.users_by_token[token]

    def add_member(self, site_id: UUID, user_id: UUID, rights: Rights) -> None:
        self.sites[site_id].memberships_by_user_id[user_id] = MembershipView(
            user_id=user_id,
            site_id=site_id,
            role=rights.role,
            can_reset=rights.can_reset,
            notify_enabled=True,
            joined_at=self.clock.now(),
        )

    def add_file(self, name: str, content: bytes) -> str:
        """Return a URL for this version of the file."""
        self.files_by_name[name] = content
        return f"{self.settings.public_url}/files/{name}?version={uuid4()}"

    def list_joined_sites(self, user: UserView) -> list[SiteState]:
        return [site for site in self.sites.values() if user.id in site.memberships_by_user_id]

    def get_joined_site(self, user: UserView, is_match: Callable[[SiteState], bool]) -> SiteState:
        for site in filter(is_match, self.list_joined_sites(user)):
            return site
        raise NotFoundError

    def get_joined_site_by_id(self, user: UserView, site_id: UUID) -> SiteState:
        return self.get_joined_site(user, lambda site: site.view.id == site_id)

    async def emit_to_users(
        self, user_ids: Collection[UUID], event_name: str, payload: dict[str, Any]
    ) -> None:
        for token, user in list(self.users_by_token.items()):
            if user.id in user_ids:
                await self.socket_server.emit(event_name, payload, room=token)

    async def emit_to_site(self, site: SiteState, event_name: str, payload: ApiModel) -> None:
        event = {"eventId": str(uuid4()), **payload.model_dump(mode="json")}
        await self.emit_to_users(site.memberships_by_user_id, event_name, event)

    async def emit_receiver_state(self, site: SiteState) -> None:
        receiver = site.build_receiver_view(self.clock.now())
        change = ReceiverStateChange(receiver_id=receiver.id, **dict(receiver))
        await self.emit_to_site(site, "receiver:state", change)

    async def _accept_socket(self, socket_id: str, environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if token not in self.users_by_token:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized")
        await self.socket_server.enter_room(socket_id, token)
