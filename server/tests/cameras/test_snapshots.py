from datetime import datetime, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from bongsu.cameras.snapshots import get_event_snapshot_urls
from bongsu.limits import MAX_IMAGE_BYTES


def encode_picture(color, image_format="JPEG"):
    output = BytesIO()
    Image.new("RGB", (64, 36), color).save(output, image_format)
    return output.getvalue()


RED_JPEG = encode_picture("red")
GREEN_JPEG = encode_picture("green")


@pytest.fixture
def upload_snapshot(client, clock, site):
    async def _upload_snapshot(content, *, captured_at=None, event_ids=()):
        params = {
            "capturedAt": captured_at or clock.now().isoformat(),
            "eventId": [str(event_id) for event_id in event_ids],
        }
        return await client.put(
            "/gateway/snapshot", params=params, content=content, headers=site.gateway_headers
        )

    return _upload_snapshot


@pytest.fixture
def fetch_event_pictures(context, client):
    async def _fetch_event_pictures(site, event_ids):
        async with context.session_factory() as session:
            urls = await get_event_snapshot_urls(
                session,
                settings=context.settings,
                receiver_id=site.receiver_id,
                event_ids=event_ids,
                now=context.clock.now(),
            )
        return {event_id: (await client.get(url)).content for event_id, url in urls.items()}

    return _fetch_event_pictures


async def test_feed_has_the_latest_snapshot_and_its_time(
    client, clock, fetch_feed, upload_snapshot
):
    await upload_snapshot(RED_JPEG)
    clock.advance(seconds=60)
    await upload_snapshot(GREEN_JPEG)

    feed = await fetch_feed()

    assert datetime.fromisoformat(feed["snapshotAt"]) == clock.now()
    assert (await client.get(feed["snapshotUrl"])).content == GREEN_JPEG


async def test_replaced_snapshot_is_deleted(client, fetch_feed, upload_snapshot):
    await upload_snapshot(RED_JPEG)
    replaced_url = (await fetch_feed())["snapshotUrl"]

    await upload_snapshot(GREEN_JPEG)

    assert (await client.get(replaced_url)).status_code == 404


async def test_delayed_snapshot_does_not_replace_a_newer_one(
    client, clock, fetch_feed, upload_snapshot
):
    await upload_snapshot(GREEN_JPEG)

    await upload_snapshot(RED_JPEG, captured_at=(clock.now() - timedelta(hours=1)).isoformat())

    assert (await client.get((await fetch_feed())["snapshotUrl"])).content == GREEN_JPEG


async def test_future_capture_time_becomes_server_time(clock, fetch_feed, upload_snapshot):
    await upload_snapshot(RED_JPEG, captured_at="9999-12-31T23:59:59-23:00")

    assert datetime.fromisoformat((await fetch_feed())["snapshotAt"]) == clock.now()


async def test_event_snapshot_outlives_later_ones(
    site, camera_id, upload_snapshot, fetch_event_pictures
):
    event_ids = [uuid4(), uuid4()]
    await upload_snapshot(RED_JPEG, event_ids=event_ids)

    await upload_snapshot(GREEN_JPEG)

    pictures = await fetch_event_pictures(site, [*event_ids, uuid4()])
    assert pictures == dict.fromkeys(event_ids, RED_JPEG)


async def test_event_keeps_its_first_snapshot(
    site, camera_id, upload_snapshot, fetch_event_pictures
):
    event_id = uuid4()
    await upload_snapshot(RED_JPEG, event_ids=[event_id])

    response = await upload_snapshot(GREEN_JPEG, event_ids=[event_id])

    assert response.status_code == 204
    assert await fetch_event_pictures(site, [event_id]) == {event_id: RED_JPEG}


async def test_event_snapshot_belongs_to_its_receiver(
    factory, camera_id, upload_snapshot, fetch_event_pictures
):
    event_id = uuid4()

    await upload_snapshot(RED_JPEG, event_ids=[event_id])

    assert await fetch_event_pictures(await factory.create_site(), [event_id]) == {}


async def test_site_without_a_camera_refuses_snapshots(upload_snapshot):
    response = await upload_snapshot(RED_JPEG)

    assert (response.status_code, response.json()["code"]) == (409, "camera_not_configured")


@pytest.mark.parametrize(
    ("size", "expected_status"), [(MAX_IMAGE_BYTES, 204), (MAX_IMAGE_BYTES + 1, 413)]
)
async def test_size_limit_is_that_of_images(camera_id, upload_snapshot, size, expected_status):
    assert (await upload_snapshot(RED_JPEG.ljust(size, b"\0"))).status_code == expected_status


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [
        ({"content": b""}, "body"),
        ({"content": RED_JPEG[:-20]}, "body"),
        ({"content": encode_picture("red", "PNG")}, "body"),
        ({"captured_at": "2027-01-09T03:12:40"}, "capturedAt"),
        ({"captured_at": "0001-01-01T00:00:00+23:00"}, "capturedAt"),
        ({"event_ids": [uuid4()] * 101}, "eventId"),
    ],
)
async def test_bad_upload_names_the_field(camera_id, upload_snapshot, arguments, expected_field):
    response = await upload_snapshot(**{"content": RED_JPEG} | arguments)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)
