"""Image checks and conversions. They judge the bytes, never a file name or a content type."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from bongsu.errors import InvalidRequestError, PayloadTooLargeError
from bongsu.limits import MAX_IMAGE_BYTES
from bongsu.process_pool import run_in_process

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_JPEG_SIDE = 65_500
# Many Android phones can't draw a bitmap with a longer side.
MAX_FLOOR_PLAN_SIDE = 4096
JPEG_QUALITY = 85
EXTENSION_BY_FORMAT = {"JPEG": "jpg", "PNG": "png"}


@dataclass(frozen=True)
class ImageInfo:
    format: str
    width: int
    height: int


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    width: int
    height: int


async def decode_image(content: bytes, *, field: str) -> ImageInfo:
    """Check that `content` is a complete image within the limits. Errors name `field`."""
    # A thread, so that an alarm's snapshot doesn't queue behind PDFs in the process pool.
    return await asyncio.to_thread(_decode_image, content, field)


async def convert_to_jpeg(content: bytes, *, field: str, max_width: int) -> EncodedImage:
    """Return an upright JPEG without EXIF data, at most `max_width` pixels wide."""
    return await run_in_process(_convert_to_jpeg, content, field, max_width)


async def convert_floor_plan(content: bytes, *, field: str) -> EncodedImage:
    """Return an upright, opaque JPEG or PNG that a phone can draw: `content` itself if it is."""
    return await asyncio.to_thread(_convert_floor_plan, content, field)


def _decode_image(content: bytes, field: str) -> ImageInfo:
    with _open_image(content, field) as image:
        info = ImageInfo(_get_format(image), image.width, image.height)
        # Decoding a JPEG at its smallest scale still reads every byte.
        image.draft(None, (1, 1))
        image.load()
        return info


def _convert_to_jpeg(content: bytes, field: str, max_width: int) -> EncodedImage:
    with _open_image(content, field) as image:
        return _encode_image(image, "JPEG", (max_width, MAX_JPEG_SIDE))


def _convert_floor_plan(content: bytes, field: str) -> EncodedImage:
    with _open_image(content, field) as image:
        image.load()
        output_format = "JPEG" if _get_format(image) == "JPEG" else "PNG"
        if (
            image.format == output_format
            and image.mode in ("1", "L", "P", "RGB")
            and not image.has_transparency_data
            and max(image.size) <= MAX_FLOOR_PLAN_SIDE
            and image.getexif().get(ExifTags.Base.Orientation, 1) == 1
        ):
            return EncodedImage(content, EXTENSION_BY_FORMAT[output_format], *image.size)
        return _encode_image(image, output_format, (MAX_FLOOR_PLAN_SIDE, MAX_FLOOR_PLAN_SIDE))


@contextmanager
def _open_image(content: bytes, field: str) -> Iterator[Image.Image]:
    """Check the limits, and turn a decoding failure in the block into an API error."""
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"{field} is larger than {MAX_IMAGE_BYTES} bytes")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            yield image
    except Image.DecompressionBombError:
        raise InvalidRequestError(field, "Image has more than 50 megapixels") from None
    except Exception as error:  # Pillow's parsers raise many exception types for corrupt data.
        raise InvalidRequestError(field, "Not a complete JPEG, PNG or WebP image") from error


def _get_format(image: Image.Image) -> str:
    # Phone cameras write MPO: a JPEG followed by a depth or gain map.
    return "JPEG" if image.format == "MPO" else str(image.format)


def _encode_image(image: Image.Image, image_format: str, max_size: tuple[int, int]) -> EncodedImage:
    # The draft size is square because the EXIF orientation can swap the sides.
    image.draft(None, (min(max_size), min(max_size)))
    ImageOps.exif_transpose(image, in_place=True)
    image = _convert_to_opaque_rgb(image)
    image.thumbnail(max_size)
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), EXTENSION_BY_FORMAT[image_format], *image.size)


def _convert_to_opaque_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
