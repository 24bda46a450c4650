"""Antialiased drawing on Pillow, whose shapes have hard edges unless they are supersampled."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from dev.paths import FONT_DIRECTORY

SUPERSAMPLING_FACTOR = 2

Point = tuple[float, float]
Box = tuple[float, float, float, float]


@cache
def load_font(file_name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / file_name, size * SUPERSAMPLING_FACTOR)


def scale_point(point: Point) -> Point:
    return point[0] * SUPERSAMPLING_FACTOR, point[1] * SUPERSAMPLING_FACTOR


def scale_box(box: Box) -> Box:
    """Scale `box`, whose two corners may come in any order."""
    left, right = sorted(box[0::2])
    top, bottom = sorted(box[1::2])
    return (*scale_point((left, top)), *scale_point((right, bottom)))


def get_circle_box(center: Point, radius: float) -> Box:
    x, y = center
    return x - radius, y - radius, x + radius, y + radius


class Canvas:
    def __init__(self, width: int, height: int, background: str) -> None:
        size = (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR)
        self._image = Image.new("RGB", size, background)
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(
        self,
        box: Box,
        fill: str | None,
        outline: str | None = None,
        *,
        width: int = 3,
        radius: float = 0,
    ) -> None:
        self._draw.rounded_rectangle(
            scale_box(box),
            radius * SUPERSAMPLING_FACTOR,
            fill,
            outline,
            width * SUPERSAMPLING_FACTOR,
        )

    def draw_circle(
        self, center: Point, radius: float, fill: str, outline: str | None = None, width: int = 3
    ) -> None:
        box = scale_box(get_circle_box(center, radius))
        self._draw.ellipse(box, fill, outline, width * SUPERSAMPLING_FACTOR)

    def draw_quarter_arc(self, center: Point, radius: float, start_angle: int, color: str) -> None:
        box = scale_box(get_circle_box(center, radius))
        self._draw.arc(box, start_angle, start_angle + 90, color, 3 * SUPERSAMPLING_FACTOR)

    def draw_line(self, start: Point, end: Point, color: str, width: int = 3) -> None:
        self._draw.line([scale_point(start), scale_point(end)], color, width * SUPERSAMPLING_FACTOR)

    def draw_text(
        self,
        position: Point,
        text: str,
        color: str,
        size: int,
        *,
        font_file: str = "Pretendard-SemiBold.otf",
        anchor: str = "mm",
    ) -> None:
        self._draw.text(scale_point(position), text, color, load_font(font_file, size), anchor)

    def encode_image(self, image_format: str) -> bytes:
        buffer = BytesIO()
        self._image.reduce(SUPERSAMPLING_FACTOR).save(buffer, image_format)
        return buffer.getvalue()
