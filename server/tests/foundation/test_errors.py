import json
import pickle

import httpx
import pytest

from bongsu.app import create_app
from bongsu.errors import InvalidRequestError
from bongsu.limits import MAX_JSON_BODY_BYTES
from tests.support.actors import read_error
from tests.support.processes import find_free_port


@pytest.fixture
def patch_profile(client, phone):
    headers = {**phone.user.headers, "Content-Type": "application/json"}
    return lambda content: client.patch("/me", content=content, headers=headers)


async def test_unknown_path_has_the_error_format(client):
    assert read_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["truncated", "not UTF-8", "deeply nested", "huge integer"],
)
async def test_unreadable_body_is_an_invalid_request(patch_profile, content):
    assert read_error(await patch_profile(content)) == (422, "invalid_request")


async def test_lone_surrogate_is_refused_by_field_name(patch_profile):
    response = await patch_profile(json.dumps({"displayName": "\ud800"}))

    assert response.json()["fields"][0]["field"] == "displayName"


async def test_body_over_1_mb_is_refused(patch_profile):
    response = await patch_profile(b" " * (MAX_JSON_BODY_BYTES + 1))

    assert read_error(response) == (413, "payload_too_large")


async def test_chunked_body_is_not_read_past_the_limit(patch_profile):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 100:
            chunk_count += 1
            yield b" " * (MAX_JSON_BODY_BYTES // 2)

    assert read_error(await patch_profile(generate_chunks())) == (413, "payload_too_large")
    assert chunk_count == 3


async def test_unreachable_database_is_a_503(settings):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/bongsu"
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://testserver/health")

    assert read_error(response) == (503, "database_unavailable")


def test_error_survives_pickling():
    error = InvalidRequestError("file", "Not an image")

    assert pickle.loads(pickle.dumps(error)).build_body() == error.build_body()
