from io import BytesIO

import pytest
from PIL import ExifTags, Image

from bongsu.errors import InvalidRequestError, PayloadTooLargeError
from bongsu.files.images import ImageInfo, convert_floor_plan, convert_to_jpeg, decode_image
from bongsu.limits import MAX_IMAGE_BYTES

# How a camera stores an upright picture under each EXIF orientation.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_oriented_jpeg(orientation):
    """Upright, the picture is 80 x 40 and only its top left corner is white."""
    image = Image.new("L", (80, 40))
    image.paste(255, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image.transpose(TRANSPOSE_BY_ORIENTATION[orientation]), "JPEG", exif=exif)


def open_image(encoded):
    return Image.open(BytesIO(encoded.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_the_format_and_size_come_from_the_bytes(image_format):
    content = encode_image(Image.new("RGB", (640, 480)), image_format)

    assert await decode_image(content, field="file") == ImageInfo(image_format, 640, 480)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.new("P", (8, 8)), "GIF"), id="gif"),
        pytest.param(encode_image(Image.radial_gradient("L"), "JPEG")[:-500], id="truncated jpeg"),
        pytest.param(encode_image(Image.radial_gradient("L"), "PNG")[:-500], id="truncated png"),
    ],
)
async def test_other_content_is_refused_by_field(content):
    with pytest.raises(InvalidRequestError, match="photo: Not a complete"):
        await decode_image(content, field="photo")


async def test_more_than_fifty_megapixels_are_refused():
    content = encode_image(Image.new("1", (10_000, 5_001)), "PNG")

    with pytest.raises(InvalidRequestError, match="50 megapixels"):
        await decode_image(content, field="file")


async def test_more_than_ten_megabytes_are_refused():
    with pytest.raises(PayloadTooLargeError):
        await decode_image(bytes(MAX_IMAGE_BYTES + 1), field="file")


@pytest.mark.parametrize("orientation", TRANSPOSE_BY_ORIENTATION)
async def test_a_converted_photo_is_upright(orientation):
    photo = await convert_to_jpeg(encode_oriented_jpeg(orientation), field="file", max_width=1600)

    image = open_image(photo).convert("L")
    assert (image.size, image.getpixel((4, 4))) == ((80, 40), 255)


async def test_a_converted_photo_has_no_exif_data():
    photo = await convert_to_jpeg(encode_oriented_jpeg(6), field="file", max_width=1600)

    assert not open_image(photo).getexif()


async def test_a_wide_photo_is_scaled_to_the_maximum_width():
    content = encode_image(Image.new("RGB", (400, 300)), "PNG")

    image = open_image(await convert_to_jpeg(content, field="file", max_width=200))

    assert (image.format, image.size) == ("JPEG", (200, 150))


async def test_a_drawable_floor_plan_is_not_encoded_again():
    content = encode_image(Image.new("P", (400, 300)), "PNG")

    assert (await convert_floor_plan(content, field="file")).content == content


async def test_a_photographed_floor_plan_reports_its_upright_size():
    plan = await convert_floor_plan(encode_oriented_jpeg(6), field="file")

    assert (plan.width, plan.height) == open_image(plan).size == (80, 40)


async def test_a_transparent_floor_plan_gets_a_white_background():
    plan = await convert_floor_plan(encode_image(Image.new("RGBA", (8, 8)), "PNG"), field="file")

    assert open_image(plan).getpixel((0, 0)) == (255, 255, 255)


async def test_a_sixteen_bit_scan_keeps_its_greys():
    content = encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG")

    plan = await convert_floor_plan(content, field="file")

    assert open_image(plan).getpixel((0, 0)) == (128, 128, 128)


async def test_an_oversized_floor_plan_is_scaled_down():
    plan = await convert_floor_plan(encode_image(Image.new("1", (8192, 64)), "PNG"), field="file")

    assert (plan.width, plan.height) == (4096, 32)
