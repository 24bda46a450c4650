"""The messages that server processes exchange through PostgreSQL NOTIFY, and their encoding."""

from collections.abc import Sequence
from typing import Any, Literal, NamedTuple
from uuid import UUID, uuid4

from pydantic_core import from_json, to_json

from bongsu.schemas import ApiModel

CHANNEL = "bongsu_v1"
# PostgreSQL limits a payload to 8,000 bytes, which includes the chunk header.
CHUNK_SIZE = 7900


class Message(NamedTuple):
    """A socket room is named by the id of its site, user or session.

    - emit: send the event `argument` with `payload` to the sockets in the rooms `targets`.
    - join, leave: move the sockets in the rooms `targets` into or out of the room `argument`.
    - disconnect: close the sockets in the rooms `targets`.
    - signal: wake the tasks that subscribe to the topics `targets`.
    """

    action: Literal["emit", "join", "leave", "disconnect", "signal"]
    targets: list[str]
    argument: str = ""
    payload: Any = None


def build_site_event(site_id: UUID, event_name: str, payload: ApiModel) -> Message:
    return Message("emit", [str(site_id)], event_name, {"eventId": uuid4(), **payload.model_dump()})


def encode_messages(messages: Sequence[Message]) -> str:
    """Return one NOTIFY payload per line: `<batch id> <remaining chunk count> <JSON chunk>`.

    The header makes each payload unique; PostgreSQL drops duplicates within a transaction.
    """
    document = to_json(messages, ensure_ascii=True).decode()
    chunks = [document[start : start + CHUNK_SIZE] for start in range(0, len(document), CHUNK_SIZE)]
    batch_id = uuid4().hex
    return "\n".join(
        f"{batch_id} {len(chunks) - number} {chunk}" for number, chunk in enumerate(chunks, 1)
    )


class MessageDecoder:
    """Reassembles payloads. PostgreSQL delivers those of one transaction contiguously."""

    def __init__(self) -> None:
        self._chunks: list[str] = []

    def decode_payload(self, payload: str) -> list[Message]:
        """Return the batch that `payload` completes, or an empty list."""
        _, remaining_count, chunk = payload.split(" ", 2)
        self._chunks.append(chunk)
        if remaining_count != "0":
            return []
        document, self._chunks = "".join(self._chunks), []
        return [Message(*fields) for fields in from_json(document)]
