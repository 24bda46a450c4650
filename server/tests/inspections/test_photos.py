import asyncio
from io import BytesIO
from uuid import uuid4

import httpx
import pytest
from PIL import ExifTags, Image

from tests.inspections.support import encode_image


@pytest.fixture
def store_photo(client, author, record):
    async def upload_and_download(content):
        response = await author.put_photo(record, content)
        [url] = response.raise_for_status().json()["photos"]
        return Image.open(BytesIO((await client.get(url)).content))

    return upload_and_download


async def test_rotated_photo_is_stored_upright(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = await store_photo(encode_image(Image.new("RGB", (80, 40)), exif=exif))

    assert stored.size == (40, 80)


async def test_location_metadata_is_removed(store_photo):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 0.0)}

    stored = await store_photo(encode_image(exif=exif, xmp=b"<exif:GPSLatitude/>"))

    assert not {"exif", "xmp"} & stored.info.keys()


async def test_wide_photo_is_reduced_to_1600_pixels(store_photo):
    stored = await store_photo(encode_image(Image.new("RGB", (3200, 2400))))

    assert stored.size == (1600, 1200)


async def test_png_named_jpg_is_stored_as_jpeg(store_photo):
    stored = await store_photo(encode_image(Image.new("RGBA", (80, 60)), "PNG"))

    assert stored.format == "JPEG"


@pytest.mark.parametrize(
    ("create_content", "expected_statuses"),
    [
        pytest.param(lambda: b"%PDF-1.7", {422}, id="not an image"),
        pytest.param(lambda: encode_image()[:-40], {422}, id="truncated"),
        pytest.param(lambda: encode_image() + bytes(11 * 2**20), {413}, id="over 10 MB"),
        pytest.param(
            lambda: encode_image(Image.new("1", (8000, 7000)), "PNG"),
            {413, 422},
            id="over 50 megapixels",
        ),
    ],
)
async def test_invalid_file_is_rejected_without_changing_the_record(
    author, record, create_content, expected_statuses
):
    response = await author.put_photo(record, create_content())

    assert response.status_code in expected_statuses
    assert await author.reload_record(record) == record


async def test_sixth_photo_is_rejected(author, record):
    photo_ids = await author.add_photos(record, 5)

    response = await author.put_photo(record)

    assert (response.status_code, response.json()["code"]) == (422, "too_many_photos")
    assert await author.get_photo_ids(record) == photo_ids


async def test_concurrent_uploads_stop_at_five(author, record):
    await asyncio.gather(*(author.put_photo(record) for _ in range(8)))

    assert len(await author.get_photo_ids(record)) == 5


async def test_resent_fifth_photo_succeeds_without_a_duplicate(author, record):
    photo_ids = await author.add_photos(record, 5)

    response = await author.put_photo(record, photo_id=photo_ids[-1])

    assert response.status_code == 200
    assert await author.get_photo_ids(record) == photo_ids


async def test_upload_cut_midway_is_stored_once_when_resent(author, record, server_url):
    photo_id = str(uuid4())
    url = f"{server_url}/inspections/{record['id']}/photos/{photo_id}"
    request = httpx.Request("PUT", url, headers=author.user.headers, files={"file": encode_image()})

    async def stream_half_of_body():
        body = request.read()
        yield body[: len(body) // 2]
        raise EOFError

    async with httpx.AsyncClient(trust_env=False) as network_client:
        with pytest.raises(EOFError):
            await network_client.put(url, headers=request.headers, content=stream_half_of_body())
    await author.put_photo(record, photo_id=photo_id)

    assert await author.get_photo_ids(record) == [photo_id]


async def test_deleted_photo_can_be_replaced(author, record):
    first_id, *other_ids = await author.add_photos(record, 5)

    await author.delete_photo(record, first_id)
    new_ids = await author.add_photos(record, 1)

    assert await author.get_photo_ids(record) == other_ids + new_ids


async def test_deleting_a_photo_counts_as_an_edit(author, record):
    [photo_id] = await author.add_photos(record, 1)

    await author.delete_photo(record, photo_id)

    assert (await author.reload_record(record))["editedAt"] is not None


async def test_only_the_performer_adds_photos(manager, record):
    assert (await manager.put_photo(record)).status_code == 403


async def test_only_the_performer_deletes_photos(author, manager, record):
    [photo_id] = await author.add_photos(record, 1)

    assert (await manager.delete_photo(record, photo_id)).status_code == 403
