import asyncio
import os
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4


@dataclass(frozen=True)
class FileStorage:
    """Files under a directory that all server processes share. A key is a relative path."""

    directory: Path

    def get_path(self, key: str) -> Path:
        relative_path = Path(key)
        if relative_path.is_absolute() or ".." in relative_path.parts:
            raise ValueError(f"Storage key {key!r} points outside the storage directory.")
        return self.directory / relative_path

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(_write_atomically, self.get_path(key), content)

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
