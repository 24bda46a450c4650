from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from bongsu.cameras.service import remove_camera, set_camera


@pytest.fixture
def stream_server(settings, monkeypatch):
    monkeypatch.setattr(settings, "stream_url", "https://video.example.com")
    monkeypatch.setattr(settings, "stream_publish_url", "rtsps://video.example.com:8322")


@pytest.fixture
async def urls(stream_server, client, site, fetch_feed):
    camera = (await client.get("/gateway/camera", headers=site.gateway_headers)).json()
    return {"read": (await fetch_feed())["streamUrl"], "publish": camera["publishUrl"], "none": ""}


async def authorize_stream(client, url, action, protocol, path):
    body = {"action": action, "protocol": protocol, "path": str(path), "query": urlsplit(url).query}
    return (await client.post("/cameras/authorize", json=body)).status_code


async def test_feed_has_no_stream_without_a_stream_server(fetch_feed):
    assert (await fetch_feed())["streamUrl"] is None


async def test_feed_is_hidden_from_another_sites_member(client, factory, camera_id):
    other_member = await factory.create_member(await factory.create_site())

    response = await client.get(f"/cameras/{camera_id}", headers=other_member.headers)

    assert response.status_code == 404


async def test_setting_a_camera_again_keeps_its_id(context, site, camera_id):
    async with context.session_factory.begin() as session:
        assert await set_camera(session, receiver_id=site.receiver_id) == camera_id


async def test_removed_camera_gets_no_publish_url(context, client, site, camera_id):
    async with context.session_factory.begin() as session:
        await remove_camera(session, receiver_id=site.receiver_id)

    response = await client.get("/gateway/camera", headers=site.gateway_headers)

    assert (response.status_code, response.json()["code"]) == (409, "camera_not_configured")


async def test_player_passes_its_token_to_the_playlist(client, urls, camera_id):
    page = (await client.get(urls["read"])).text

    query = urlsplit(urls["read"]).query
    assert f'"https://video.example.com/{camera_id}/index.m3u8?{query}"' in page


async def test_player_url_expires(client, clock, urls):
    clock.advance(seconds=300)

    assert (await client.get(urls["read"])).status_code == 403


@pytest.mark.parametrize(
    ("token_kind", "action", "protocol", "expected_status"),
    [
        ("read", "read", "hls", 204),
        ("publish", "publish", "rtsp", 204),
        ("read", "publish", "rtsp", 401),
        ("publish", "read", "hls", 401),
        ("read", "read", "rtsp", 401),
        ("read", "api", "", 401),
        ("none", "read", "hls", 401),
    ],
)
async def test_token_permits_one_operation(
    client, urls, camera_id, token_kind, action, protocol, expected_status
):
    status = await authorize_stream(client, urls[token_kind], action, protocol, camera_id)

    assert status == expected_status


@pytest.mark.parametrize(("action", "protocol"), [("read", "hls"), ("publish", "rtsp")])
async def test_token_permits_one_camera(client, urls, action, protocol):
    assert await authorize_stream(client, urls[action], action, protocol, uuid4()) == 401


@pytest.mark.parametrize(
    ("action", "protocol", "lifetime_sec"), [("read", "hls", 300), ("publish", "rtsp", 60)]
)
async def test_token_expires(client, clock, urls, camera_id, action, protocol, lifetime_sec):
    clock.advance(seconds=lifetime_sec)

    assert await authorize_stream(client, urls[action], action, protocol, camera_id) == 401
