"""The Socket.IO server of one API process."""

import logging
from contextlib import suppress
from typing import Any
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from socketio.packet import EVENT, Packet
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from starlette.types import Send

from bongsu.auth.sessions import AuthenticatedUser, authenticate_token, extend_sessions
from bongsu.context import AppContext
from bongsu.notifications.delivery import list_unacknowledged_messages
from bongsu.realtime.messages import Message
from bongsu.realtime.rooms import Client, Rooms
from bongsu.realtime.signals import Signals
from bongsu.sites.models import Membership

logger = logging.getLogger(__name__)

SERVICE_RESTART_CLOSE_CODE = 1012


class HubUnavailableError(Exception):
    """This process cannot deliver events at the moment."""


async def _close_transport(send_asgi_message: Send) -> None:
    """Unlike a Socket.IO refusal or disconnection, a closed transport makes a client reconnect."""
    # The ASGI server raises these errors when the peer has already closed the connection.
    with suppress(OSError, RuntimeError):
        await send_asgi_message({"type": "websocket.close", "code": SERVICE_RESTART_CLOSE_CODE})


class Hub:
    def __init__(self, context: AppContext) -> None:
        self.signals = Signals()
        # Any origin may connect, because the credential is a token and not a cookie.
        self.server = socketio.AsyncServer(
            async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
        )
        self.server.on("connect", self._handle_connect)
        self.server.on("disconnect", self._remove_client)
        self._context = context
        self._clients: dict[str, Client] = {}
        self._rooms = Rooms()
        self._is_listening = False
        # Counts the events that invalidate a handshake's view of sessions and memberships.
        self._access_version = 0

    def resume_service(self) -> None:
        self._is_listening = True
        self._access_version += 1
        self.signals.wake_all_topics()

    async def suspend_service(self) -> None:
        """Messages are being missed, so make every client reconnect and refetch."""
        self._is_listening = False
        for client in list(self._clients.values()):
            await _close_transport(client.send_asgi_message)

    async def dispatch_message(self, message: Message) -> None:
        if message.action == "emit":
            await self._emit_event(message, self._rooms.get_clients(message.targets))
        elif message.action == "signal":
            for topic in message.targets:
                self.signals.wake_topic(topic)
        else:
            await self._change_access(message)

    async def extend_connected_sessions(self) -> None:
        """An open socket counts as use of its session."""
        session_ids = {client.session_id for client in self._clients.values()}
        async with self._context.session_factory.begin() as session:
            await extend_sessions(session, session_ids=session_ids, now=self._context.clock.now())

    async def _emit_event(self, message: Message, clients: list[Client]) -> None:
        # `server.emit` awaits a task per recipient, which costs several event loop iterations
        # for each message. Queueing the packet on the transports costs none.
        if clients:
            packet = Packet(EVENT, [message.argument, message.payload], binary=False).encode()
            for client in clients:
                await self.server.eio.send(client.transport_id, packet)

    async def _change_access(self, message: Message) -> None:
        self._access_version += 1
        for client in self._rooms.get_clients(message.targets):
            if message.action == "join":
                self._rooms.add_client(client, message.argument)
            elif message.action == "leave":
                self._rooms.remove_client(client, message.argument)
            else:
                await self.server.disconnect(client.socket_id)

    async def _handle_connect(self, socket_id: str, environ: dict[str, Any], auth: object) -> None:
        try:
            await self._accept_client(socket_id, environ, auth)
        except HubUnavailableError as error:
            await _close_transport(environ["asgi.send"])
            raise SocketRefusedError("unavailable") from error

    async def _accept_client(self, socket_id: str, environ: dict[str, Any], auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise SocketRefusedError("unauthorized")

        # `Rooms` replaces the library's rooms, including the one that it creates for each socket.
        await self.server.leave_room(socket_id, socket_id)
        read_version = None
        while read_version != self._access_version:
            read_version = self._access_version
            user, site_ids = await self._read_access(token)
        transport_id = self.server.manager.eio_sid_from_sid(socket_id, "/")
        if not self._is_listening or transport_id is None:
            raise HubUnavailableError

        # `environ` lives as long as the socket, and its unused body reader occupies 4 KiB.
        environ.pop("wsgi.input", None)
        client = Client(socket_id, transport_id, user.session_id, environ["asgi.send"])
        self._clients[socket_id] = client
        for room_id in (user.session_id, user.id, *site_ids):
            self._rooms.add_client(client, str(room_id))
        self.server.start_background_task(self._replay_notifications, client)

    async def _read_access(self, token: str) -> tuple[AuthenticatedUser, list[UUID]]:
        context = self._context
        try:
            async with context.session_factory.begin() as session:
                user = await authenticate_token(
                    session, token=token, settings=context.settings, now=context.clock.now()
                )
                if user is None:
                    raise SocketRefusedError("unauthorized")
                statement = select(Membership.site_id).where(Membership.user_id == user.id)
                return user, list(await session.scalars(statement))
        except SQLAlchemyError as error:
            logger.error("Socket authentication failed: %s", error)
            raise HubUnavailableError from error

    async def _replay_notifications(self, client: Client) -> None:
        try:
            messages = await list_unacknowledged_messages(self._context, client.session_id)
        except SQLAlchemyError as error:
            logger.error("Notification replay failed: %s", error)
            await _close_transport(client.send_asgi_message)
            return
        if client.socket_id in self._clients:
            for message in messages:
                await self._emit_event(message, [client])

    async def _remove_client(self, socket_id: str, reason: str) -> None:
        if client := self._clients.pop(socket_id, None):
            for room_name in list(client.room_names):
                self._rooms.remove_client(client, room_name)
