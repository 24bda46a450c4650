"""Draws what a camera in front of the simulated receiver would see."""

from datetime import datetime

from dev.canvas import Canvas
from dev.fake_gateway.panel import Panel

FRAME_WIDTH, FRAME_HEIGHT = 960, 540
DISPLAY_FONT = "Galmuri11-Bold.ttf"
INK_COLOR = "#2B313B"
UNLIT_COLOR = "#5B626C"
FIRE_COLOR = "#FF3B30"
FAULT_COLOR = "#FFB020"
POWER_COLOR = "#34D27B"
WINDOW_COLUMN_COUNT = 8
# Fill and text color of a zone's window.
WINDOW_COLORS_BY_STATE = {
    "normal": ("#F4F2EA", INK_COLOR),
    "alarm": (FIRE_COLOR, "#FFFFFF"),
    "fault": (FAULT_COLOR, INK_COLOR),
    "disabled": ("#8B929C", "#E6E8EC"),
}


def capture_frame(panel: Panel, local_time: datetime) -> bytes:
    """Return a JPEG of `panel`, stamped with `local_time`."""
    canvas = Canvas(FRAME_WIDTH, FRAME_HEIGHT, "#454B54")
    canvas.draw_box((56, 58, 916, 530), "#363B43", radius=16)
    canvas.draw_box((50, 50, 910, 522), "#DDD9CB", "#B3AE9E", radius=14)
    draw_fire_lamp(canvas, panel)
    draw_display(canvas, panel)
    draw_zone_windows(canvas, panel)
    draw_status_lamps(canvas, panel)
    timestamp = f"{local_time:%Y-%m-%d %H:%M:%S}"
    canvas.draw_text((50, 26), "CAM 1", "#FFFFFF", 24, font_file=DISPLAY_FONT, anchor="lm")
    canvas.draw_text((910, 26), timestamp, "#FFFFFF", 24, font_file=DISPLAY_FONT, anchor="rm")
    return canvas.encode_image("JPEG")


def draw_fire_lamp(canvas: Canvas, panel: Panel) -> None:
    is_lit = bool(panel.list_zones_in_state("alarm"))
    fill, text_color = (FIRE_COLOR, "#FFFFFF") if is_lit else ("#5A2A2C", "#8C5A5B")
    canvas.draw_box((78, 76, 288, 190), fill, INK_COLOR, width=5, radius=12)
    canvas.draw_text((183, 120), "화 재", text_color, 48, font_file="Pretendard-Bold.otf")
    canvas.draw_text((183, 164), "FIRE", text_color, 20)


def draw_display(canvas: Canvas, panel: Panel) -> None:
    canvas.draw_box((308, 76, 882, 190), "#10281D", INK_COLOR, width=5, radius=12)
    color, lines = POWER_COLOR, ["정상 감시중 NORMAL", f"{len(panel.zones)} ZONES"]
    for state, heading, state_color in (
        ("alarm", "화재 FIRE", "#FF8A80"),
        ("fault", "단선 FAULT", FAULT_COLOR),
        ("disabled", "차단 DISABLED", FAULT_COLOR),
    ):
        if zones := panel.list_zones_in_state(state):
            color = state_color
            location = f"{zones[0].floor} {zones[0].name}"
            lines = [f"{heading}  ZONE {zones[0].number:02}", location[:26]]
            break
    for y, line in zip((114, 154), lines, strict=True):
        canvas.draw_text((332, y), line, color, 24, font_file=DISPLAY_FONT, anchor="lm")


def draw_zone_windows(canvas: Canvas, panel: Panel) -> None:
    canvas.draw_box((78, 208, 882, 424), INK_COLOR, radius=12)
    for index in range(3 * WINDOW_COLUMN_COUNT):
        row, column = divmod(index, WINDOW_COLUMN_COUNT)
        left, top = 88 + column * 99, 218 + row * 68
        box = (left, top, left + 91, top + 60)
        if index >= len(panel.zones):
            canvas.draw_box(box, "#3A414C", radius=5)
            continue
        zone = panel.zones[index]
        fill, text_color = WINDOW_COLORS_BY_STATE[panel.states[zone.number]]
        canvas.draw_box(box, fill, radius=5)
        canvas.draw_text((left + 45, top + 22), str(zone.number), text_color, 24)
        canvas.draw_text((left + 45, top + 46), zone.floor, text_color, 15)


def draw_status_lamps(canvas: Canvas, panel: Panel) -> None:
    lamps = (
        ("교류전원", POWER_COLOR, True),
        ("예비전원", FAULT_COLOR, False),
        ("주경종", FIRE_COLOR, "alarm" in panel.states.values()),
        ("단선", FAULT_COLOR, "fault" in panel.states.values()),
        ("스위치주의", FAULT_COLOR, "disabled" in panel.states.values()),
    )
    for index, (label, color, is_lit) in enumerate(lamps):
        x = 124 + index * 99
        canvas.draw_circle((x, 458), 14, color if is_lit else UNLIT_COLOR, INK_COLOR)
        canvas.draw_text((x, 494), label, INK_COLOR, 17)
    for index, label in enumerate(("부저정지", "도통시험", "복구")):
        left = 594 + index * 99
        canvas.draw_box((left, 446, left + 90, 500), "#EFECE2", "#9A9586", radius=8)
        canvas.draw_text((left + 45, 473), label, INK_COLOR, 17)
