"""Plan symbols, repeated along a room's outer wall.

In a symbol, x runs along the wall from the symbol's center, and y runs from the wall into the room.
"""

from typing import NamedTuple

from dev.canvas import Box


class Symbol(NamedTuple):
    spacing: float
    boxes: tuple[Box, ...] = ()
    circles: tuple[tuple[float, float, float], ...] = ()  # x, y, radius
    corner_radius: float = 6


SYMBOLS_BY_ROOM_KIND = {
    "beds": Symbol(130, boxes=((-32, 0, 32, 104), (-22, 8, 22, 28), (-32, 40, 32, 104))),
    "cabinets": Symbol(62, boxes=((-27, 0, 27, 56), (-27, 44, 27, 56)), corner_radius=2),
    "desks": Symbol(128, boxes=((-52, 0, 52, 50), (-20, 10, 20, 18)), circles=((0, 74, 16),)),
    "parking": Symbol(100, boxes=((-28, 0, 28, 112), (-20, 30, 20, 86)), corner_radius=14),
    "shelves": Symbol(84, boxes=((-42, 0, 45, 32), (-42, 58, 45, 90)), corner_radius=0),
    "sofas": Symbol(
        190,
        boxes=((-68, 0, 68, 52), (-54, 14, 1, 52), (-1, 14, 54, 52)),
        circles=((0, 84, 18),),
    ),
    "stoves": Symbol(
        100,
        boxes=((-45, 0, 45, 80),),
        circles=((-20, 22, 12), (20, 22, 12), (-20, 58, 12), (20, 58, 12)),
    ),
    "tables": Symbol(
        150, circles=((-36, 16, 12), (36, 16, 12), (-36, 84, 12), (36, 84, 12), (0, 50, 32))
    ),
    "tanks": Symbol(124, boxes=((-62, 38, 65, 50),), circles=((0, 44, 42), (0, 44, 14))),
}
