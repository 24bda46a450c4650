"""Real ffmpeg processes against a MediaMTX that plays both the camera and the stream server."""

import asyncio
from contextlib import suppress
from io import BytesIO

import pytest
from PIL import Image

from bongsu_gateway import camera, ffmpeg
from bongsu_gateway.ffmpeg import FfmpegError, capture_jpeg
from tests.conftest import build_reset_toml, require_program
from tests.polling import wait_until
from tests.simulated_panel import find_free_port

MEDIAMTX_YAML = """
rtspAddress: 127.0.0.1:{port}
rtspTransports: [tcp]
hls: false
rtmp: false
srt: false
webrtc: false
paths:
  all_others:
"""


def build_camera_toml(rtsp_url):
    return f'{build_reset_toml()}\n[camera]\nrtsp_url = "{rtsp_url}"'


async def wait_for_frame(rtsp_url):
    async def try_capture():
        with suppress(FfmpegError):
            return await capture_jpeg(rtsp_url)

    return await wait_until(try_capture)


def describe_image(content):
    with Image.open(BytesIO(content)) as image:
        return image.format, image.size


async def wait_for_event_snapshot(api):
    snapshots = await wait_until(lambda: [item for item in api.snapshots if item["eventIds"]])
    return snapshots[0]


@pytest.fixture
async def rtsp_server_url(start_process, tmp_path):
    require_program("mediamtx")
    require_program("ffmpeg")
    port = find_free_port()
    config_file = tmp_path / "mediamtx" / "mediamtx.yml"
    config_file.parent.mkdir()
    config_file.write_text(MEDIAMTX_YAML.format(port=port))
    server = await start_process("mediamtx", config_file, stdout=asyncio.subprocess.PIPE)
    await server.stdout.readuntil(b"listener opened")
    url = f"rtsp://127.0.0.1:{port}"
    source = "-nostdin -v error -re -f lavfi -i testsrc=s=320x180:r=10 -pix_fmt yuv420p"
    encoder = "-c:v libx264 -preset ultrafast -tune zerolatency -g 10 -f rtsp -rtsp_transport tcp"
    await start_process("ffmpeg", *source.split(), *encoder.split(), f"{url}/camera")
    await wait_for_frame(f"{url}/camera")
    return url


@pytest.fixture
async def gateway(rtsp_server_url, start_gateway, api):
    api.publish_url = f"{rtsp_server_url}/published"
    start_gateway(extra_toml=build_camera_toml(f"{rtsp_server_url}/camera"))
    await wait_until(lambda: api.snapshots)


@pytest.fixture
async def silent_camera_url():
    require_program("ffmpeg")
    writers = []
    server = await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0)
    yield f"rtsp://127.0.0.1:{server.sockets[0].getsockname()[1]}/camera"
    server.close()
    for writer in writers:
        writer.close()


async def test_snapshot_is_a_jpeg_of_the_camera(gateway, api):
    assert describe_image(api.snapshots[0]["image"]) == ("JPEG", (320, 180))


async def test_snapshots_repeat(rtsp_server_url, start_gateway, api, monkeypatch):
    monkeypatch.setattr(camera, "SNAPSHOT_INTERVAL_SEC", 3)

    start_gateway(extra_toml=build_camera_toml(f"{rtsp_server_url}/camera"))

    await wait_until(lambda: len(api.snapshots) >= 2)
    assert api.snapshots[1]["eventIds"] == []


async def test_alarm_snapshot_survives_a_failed_upload(gateway, api, panel):
    api.failures["/gateway/snapshot"] = (503, "")
    panel.alarms.add(3)
    await wait_until(lambda: api.failed_request_count)

    api.failures.clear()

    snapshot = await wait_for_event_snapshot(api)
    assert snapshot["eventIds"] == [api.events[-1]["id"]]


async def test_reset_snapshot_names_its_result(gateway, api):
    result = await api.run_command([])

    assert (await wait_for_event_snapshot(api))["eventIds"] == [result["id"]]


async def test_stream_is_published(gateway, api):
    assert describe_image(await wait_for_frame(api.publish_url)) == ("JPEG", (320, 180))


async def test_silent_camera_does_not_delay_a_fire(
    silent_camera_url, start_gateway, api, panel, caplog
):
    start_gateway(extra_toml=build_camera_toml(silent_camera_url))
    await api.wait_for_state(3, "normal")

    panel.alarms.add(3)

    await api.wait_for_state(3, "alarm")
    assert "Snapshot capture failed" not in caplog.text


async def test_stalled_ffmpeg_is_stopped(silent_camera_url, monkeypatch):
    monkeypatch.setattr(ffmpeg, "CAPTURE_TIMEOUT_SEC", 0.5)

    with pytest.raises(FfmpegError, match="no progress"):
        await capture_jpeg(silent_camera_url)


async def test_error_omits_the_camera_password(rtsp_server_url):
    url = rtsp_server_url.replace("://", "://viewer:hunter2@")

    with pytest.raises(FfmpegError, match="404") as error:
        await capture_jpeg(f"{url}/missing")

    assert "hunter2" not in str(error.value)
