from dataclasses import dataclass, field
from uuid import UUID

from starlette.types import Send


@dataclass(eq=False, slots=True)
class Client:
    """An authenticated socket."""

    socket_id: str
    transport_id: str
    session_id: UUID
    send_asgi_message: Send
    room_names: set[str] = field(default_factory=set)


class Rooms:
    """A two-way index of clients and rooms.

    python-socketio scans all of its rooms on each disconnection, which is quadratic with a room
    for every site, user and session.
    """

    def __init__(self) -> None:
        self._clients_by_room: dict[str, set[Client]] = {}

    def get_clients(self, room_names: list[str]) -> list[Client]:
        return [client for name in room_names for client in self._clients_by_room.get(name, ())]

    def add_client(self, client: Client, room_name: str) -> None:
        client.room_names.add(room_name)
        self._clients_by_room.setdefault(room_name, set()).add(client)

    def remove_client(self, client: Client, room_name: str) -> None:
        if room_name not in client.room_names:
            return
        client.room_names.remove(room_name)
        self._clients_by_room[room_name].remove(client)
        if not self._clients_by_room[room_name]:
            del self._clients_by_room[room_name]
