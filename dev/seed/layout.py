"""Room geometry. The drawing and the zone coordinates both come from here, so they always match."""

from collections.abc import Iterator
from typing import NamedTuple

from dev.seed.building import Building, Floor, Room, Zone

PLAN_WIDTH, PLAN_HEIGHT = 1600, 860
WEST_WALL_X, EAST_WALL_X = 70, 1530
NORTH_WALL_Y, SOUTH_WALL_Y = 70, 790
CORRIDOR_TOP_Y, CORRIDOR_BOTTOM_Y = 370, 490


class PositionedRoom(NamedTuple):
    room: Room
    left: float
    top: float
    right: float
    bottom: float

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def pin_y(self) -> float:
        """Where the app's pin stands. In the south row it leaves room for the label below it."""
        return (self.top + self.bottom) / 2 - (36 if self.bottom == SOUTH_WALL_Y else 0)


def position_row(rooms: list[Room], top: float, bottom: float) -> Iterator[PositionedRoom]:
    total_width = sum(room.width for room in rooms)
    left: float = WEST_WALL_X
    for room in rooms:
        right = left + (EAST_WALL_X - WEST_WALL_X) * room.width / total_width
        yield PositionedRoom(room, left, top, right, bottom)
        left = right


def position_rooms(floor: Floor) -> Iterator[PositionedRoom]:
    yield from position_row(floor.north, NORTH_WALL_Y, CORRIDOR_TOP_Y)
    yield from position_row(floor.south, CORRIDOR_BOTTOM_Y, SOUTH_WALL_Y)


def position_corridor(floor: Floor) -> Iterator[PositionedRoom]:
    return position_row(floor.corridor, CORRIDOR_TOP_Y, CORRIDOR_BOTTOM_Y)


def list_zones(building: Building) -> list[Zone]:
    """Return every zone in number order, each with the position of its room."""
    mapped_zones = [
        Zone(
            number=area.room.zone,
            name=building.zone_names.get(area.room.zone, area.room.name),
            floor=floor.name,
            x=round(area.center_x / PLAN_WIDTH, 3),
            y=round(area.pin_y / PLAN_HEIGHT, 3),
        )
        for floor in building.floors
        for area in (*position_rooms(floor), *position_corridor(floor))
        if area.room.zone is not None
    ]
    return sorted([*mapped_zones, *building.unmapped_zones], key=lambda zone: zone.number)
