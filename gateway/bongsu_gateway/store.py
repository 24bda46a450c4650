"""Durable state in SQLite: the queue of unsent events, and the ids of received commands."""

import asyncio
import json
import logging
import sqlite3
from collections.abc import Callable, Sequence
from pathlib import Path

from bongsu_gateway.events import Event

logger = logging.getLogger(__name__)

SCHEMA_VERSION = 1
SCHEMA = f"""
BEGIN EXCLUSIVE;
CREATE TABLE IF NOT EXISTS events (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    body TEXT NOT NULL
);
CREATE TABLE IF NOT EXISTS commands (
    id TEXT PRIMARY KEY,
    is_finished INTEGER NOT NULL DEFAULT 0
);
PRAGMA user_version = {SCHEMA_VERSION};
COMMIT;
"""


class StoreError(Exception):
    """The database cannot be opened or written."""


def open_database(path: Path) -> sqlite3.Connection:
    path.parent.mkdir(parents=True, exist_ok=True)
    connection = sqlite3.connect(path, timeout=1)
    # The exclusive lock also keeps a second gateway process from running on the same state.
    connection.execute("PRAGMA locking_mode = EXCLUSIVE")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    (version,) = connection.execute("PRAGMA user_version").fetchone()
    if version > SCHEMA_VERSION:
        connection.close()
        raise StoreError(f"{path} has schema version {version}, newer than {SCHEMA_VERSION}")
    connection.executescript(SCHEMA)
    return connection


class Store:
    """Writes each event to disk before offering it for sending.

    The queue is mirrored in memory, so that a full or failed disk does not stop a fire report.
    """

    def __init__(self, path: Path) -> None:
        try:
            self._connection = open_database(path)
            rows = self._connection.execute("SELECT body FROM events ORDER BY sequence").fetchall()
        except (OSError, sqlite3.Error) as error:
            raise StoreError(f"cannot open database_file {path}: {error}") from error
        self._events: list[Event] = [json.loads(body) for (body,) in rows]
        self._appended = asyncio.Event()
        self._listeners: list[Callable[[Sequence[Event]], None]] = []

    def close(self) -> None:
        self._connection.close()

    def add_listener(self, listener: Callable[[Sequence[Event]], None]) -> None:
        """Call `listener` with the events of every later `append_events`."""
        self._listeners.append(listener)

    def append_events(self, events: Sequence[Event]) -> None:
        """Queue `events`. A reset result finishes its command in the same transaction."""
        try:
            with self._connection:
                self._connection.executemany(
                    "INSERT INTO events (id, body) VALUES (?, ?)",
                    [(event["id"], json.dumps(event)) for event in events],
                )
                self._connection.executemany(
                    "UPDATE commands SET is_finished = 1 WHERE id = ?",
                    [(event["commandId"],) for event in events if event["type"] == "reset_result"],
                )
        except sqlite3.Error as error:
            logger.error("Cannot store %d events; sending from memory: %s", len(events), error)
        self._events.extend(events)
        self._appended.set()
        for listener in self._listeners:
            listener(events)

    def get_events(self, limit: int | None = None) -> list[Event]:
        """Return the oldest unacknowledged events, in order."""
        return self._events[:limit]

    async def wait_for_events(self) -> None:
        while not self._events:
            self._appended.clear()
            await self._appended.wait()

    def remove_events(self, event_count: int) -> None:
        """Remove the oldest `event_count` events, which the server has acknowledged."""
        ids = [(event["id"],) for event in self._events[:event_count]]
        del self._events[:event_count]
        try:
            with self._connection:
                self._connection.executemany("DELETE FROM events WHERE id = ?", ids)
        except sqlite3.Error as error:
            # The rows are sent again after a restart, and the server ignores their ids.
            logger.error("Cannot delete %d acknowledged events: %s", event_count, error)

    def claim_command(self, command_id: str) -> bool:
        """Record `command_id` on disk. Return False if it was recorded before."""
        try:
            with self._connection:
                cursor = self._connection.execute(
                    "INSERT OR IGNORE INTO commands (id) VALUES (?)", (command_id,)
                )
        except sqlite3.Error as error:
            raise StoreError(f"cannot record command {command_id}: {error}") from error
        return cursor.rowcount == 1

    def get_unfinished_command_ids(self) -> list[str]:
        rows = self._connection.execute("SELECT id FROM commands WHERE NOT is_finished")
        return [command_id for (command_id,) in rows]
