"""The sample buildings, as described by the files in buildings/."""

import datetime
import tomllib
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

BUILDING_SLUGS = ("hanbit-tower", "namsan-logistics", "saebom-clinic", "dasom-apartments")


class Room(BaseModel, extra="forbid"):
    name: str = ""
    width: float  # Relative to the other rooms of the row.
    kind: str = "empty"
    zone: int | None = None


class Floor(BaseModel, extra="forbid"):
    """Two rows of rooms, listed from west to east, with a corridor between them."""

    name: str
    north: list[Room]
    corridor: list[Room] = []
    south: list[Room]


class Zone(BaseModel, extra="forbid"):
    number: int
    name: str
    floor: str
    x: float | None = None
    y: float | None = None


class Incident(BaseModel, extra="forbid"):
    """A past alarm that recurs on each of `days_ago`. Without an `outcome` it clears by itself."""

    zone: int
    type: Literal["fire", "fault"] = "fire"
    outcome: str | None = None
    note: str = ""
    time: datetime.time
    days_ago: list[int]


class Building(BaseModel, extra="forbid"):
    slug: str
    name: str
    address: str
    receiver_model: str
    remote_reset_enabled: bool = True
    has_camera: bool = True
    time_zone: str = "Asia/Seoul"
    language: Literal["en", "ko"] = "en"
    floors: list[Floor]
    unmapped_zones: list[Zone] = []
    zone_names: dict[int, str] = {}  # By zone number, where it differs from the room's name.
    incidents: list[Incident] = []


@cache
def load_building(slug: str) -> Building:
    path = Path(__file__).parent / "buildings" / f"{slug}.toml"
    return Building(slug=slug, **tomllib.loads(path.read_text(encoding="utf-8")))
