"""Draws a floor as an architectural plan."""

import hashlib

from dev.canvas import Canvas
from dev.seed import layout
from dev.seed.building import Floor
from dev.seed.furniture import SYMBOLS_BY_ROOM_KIND, Symbol
from dev.seed.layout import PositionedRoom

PAPER_COLOR = "#FBFCFD"
ROOM_COLOR = "#EFF2F6"
OUTER_WALL_COLOR = "#556070"
INNER_WALL_COLOR = "#9AA4B4"
SYMBOL_COLOR = "#C3CAD6"
WINDOW_COLOR = "#D5E2FF"
LABEL_COLOR = "#556070"
DOOR_WIDTH = 56
LABEL_SIZE = 40


def get_plan_file_name(floor: Floor) -> str:
    digest = hashlib.sha256(floor.model_dump_json().encode()).hexdigest()
    return f"plan-{digest[:8]}.png"


def draw_floor_plan(floor: Floor) -> bytes:
    """Return the plan of `floor` as a PNG file."""
    canvas = Canvas(layout.PLAN_WIDTH, layout.PLAN_HEIGHT, PAPER_COLOR)
    for area in layout.position_rooms(floor):
        draw_room(canvas, area)
    for area in layout.position_corridor(floor):
        draw_label(canvas, area)
    draw_outer_walls(canvas)
    return canvas.encode_image("PNG")


def get_orientation(area: PositionedRoom) -> tuple[float, float, int]:
    """Return the y of the outer wall, the y of the corridor wall, and the sign between them."""
    if area.top == layout.NORTH_WALL_Y:
        return area.top, area.bottom, 1
    return area.bottom, area.top, -1


def draw_room(canvas: Canvas, area: PositionedRoom) -> None:
    walls = (area.left - 3, area.top - 3, area.right + 3, area.bottom + 3)
    canvas.draw_box(walls, ROOM_COLOR, INNER_WALL_COLOR, width=6)
    if area.room.kind == "elevator":
        draw_elevator(canvas, area)
        return
    draw_door(canvas, area)
    if area.room.kind == "stairs":
        draw_stairs(canvas, area)
        return
    if area.room.kind != "empty":
        draw_furniture(canvas, area, SYMBOLS_BY_ROOM_KIND[area.room.kind])
    draw_label(canvas, area)


def draw_label(canvas: Canvas, area: PositionedRoom) -> None:
    canvas.draw_text((area.center_x, area.pin_y + 32), area.room.name, LABEL_COLOR, LABEL_SIZE)


def draw_door(canvas: Canvas, area: PositionedRoom) -> None:
    _, y, sign = get_orientation(area)
    x = area.left + 26
    canvas.draw_line((x, y), (x + DOOR_WIDTH, y), PAPER_COLOR, width=8)
    canvas.draw_line((x, y), (x, y - sign * DOOR_WIDTH), INNER_WALL_COLOR, width=4)
    canvas.draw_quarter_arc((x, y), DOOR_WIDTH, 270 if sign > 0 else 0, INNER_WALL_COLOR)


def draw_furniture(canvas: Canvas, area: PositionedRoom, symbol: Symbol) -> None:
    wall_y, _, sign = get_orientation(area)
    scale = 0.8
    spacing = symbol.spacing * scale
    symbol_count = int((area.right - area.left - 50) // spacing)
    origin_y = wall_y + sign * 16
    for index in range(symbol_count):
        origin_x = area.center_x + (index - (symbol_count - 1) / 2) * spacing
        for left, near, right, far in symbol.boxes:
            box = (
                origin_x + left * scale,
                origin_y + sign * near * scale,
                origin_x + right * scale,
                origin_y + sign * far * scale,
            )
            canvas.draw_box(box, PAPER_COLOR, SYMBOL_COLOR, radius=symbol.corner_radius)
        for x, y, radius in symbol.circles:
            center = (origin_x + x * scale, origin_y + sign * y * scale)
            canvas.draw_circle(center, radius * scale, PAPER_COLOR, SYMBOL_COLOR)


def draw_stairs(canvas: Canvas, area: PositionedRoom) -> None:
    wall_y, _, sign = get_orientation(area)
    tread_ys = [wall_y + sign * distance for distance in range(64, 220, 22)]
    for y in tread_ys:
        canvas.draw_line((area.left, y), (area.right, y), INNER_WALL_COLOR)
    handrail = (area.center_x - 6, tread_ys[0] - 8, area.center_x + 6, tread_ys[-1] + 8)
    canvas.draw_box(handrail, PAPER_COLOR, INNER_WALL_COLOR, radius=5)


def draw_elevator(canvas: Canvas, area: PositionedRoom) -> None:
    _, door_y, sign = get_orientation(area)
    left, right = area.left + 30, area.right - 30
    near_y, far_y = door_y - sign * 34, door_y - sign * 250
    canvas.draw_box((left, near_y, right, far_y), PAPER_COLOR, INNER_WALL_COLOR, width=4)
    canvas.draw_line((left, near_y), (right, far_y), SYMBOL_COLOR)
    canvas.draw_line((left, far_y), (right, near_y), SYMBOL_COLOR)
    door = (area.center_x - 50, door_y - 6, area.center_x + 50, door_y + 6)
    canvas.draw_box(door, PAPER_COLOR, INNER_WALL_COLOR)


def draw_outer_walls(canvas: Canvas) -> None:
    walls = (
        layout.WEST_WALL_X - 8,
        layout.NORTH_WALL_Y - 8,
        layout.EAST_WALL_X + 8,
        layout.SOUTH_WALL_Y + 8,
    )
    canvas.draw_box(walls, None, OUTER_WALL_COLOR, width=13)
    for x in (layout.WEST_WALL_X - 1.5, layout.EAST_WALL_X + 1.5):
        window = (x - 6.5, layout.CORRIDOR_TOP_Y + 20, x + 6.5, layout.CORRIDOR_BOTTOM_Y - 20)
        canvas.draw_box(window, WINDOW_COLOR, OUTER_WALL_COLOR, width=2)
