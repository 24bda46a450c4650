from datetime import UTC, datetime

import pytest

from bongsu.auth.tokens import sign_token
from bongsu.files.signing import UrlSigner
from bongsu.files.storage import FileStorage

KEY = "photos/example.jpg"


@pytest.fixture
def storage(settings):
    return FileStorage(settings.storage_directory)


@pytest.fixture
async def url(clock, settings, storage):
    clock.set(datetime(2027, 1, 9, 3, 20, tzinfo=UTC))
    await storage.write_file(KEY, b"content")
    return UrlSigner(settings, clock.now()).build_file_url(KEY)


async def test_a_signed_url_serves_the_file(client, url):
    response = await client.get(url)

    assert (response.content, response.headers["Content-Type"]) == (b"content", "image/jpeg")


async def test_a_url_is_stable_within_the_hour(clock, settings, url):
    clock.advance(minutes=39)

    assert UrlSigner(settings, clock.now()).build_file_url(KEY) == url


@pytest.mark.parametrize(("age_hours", "expected_status"), [(1, 200), (2, 403)])
async def test_a_url_lasts_one_to_two_hours(client, clock, url, age_hours, expected_status):
    clock.advance(hours=age_hours)

    assert (await client.get(url)).status_code == expected_status


async def test_a_token_is_valid_for_its_own_file_only(client, storage, url):
    await storage.write_file("photos/other.jpg", b"other")

    assert (await client.get(url.replace("example.jpg", "other.jpg"))).status_code == 403


async def test_a_token_signed_for_another_purpose_is_refused(client, settings, url):
    token = sign_token(settings, purpose="session", subject=KEY, expires_at=None)

    assert (await client.get(f"/files/{KEY}", params={"token": token})).status_code == 403


async def test_a_deleted_file_is_not_found(client, storage, url):
    await storage.delete_file(KEY)

    assert (await client.get(url)).status_code == 404


@pytest.mark.parametrize("key", ["../outside.jpg", "photos/../../outside.jpg", "/outside.jpg"])
def test_a_key_cannot_leave_the_storage_directory(storage, key):
    with pytest.raises(ValueError, match="outside the storage directory"):
        storage.get_path(key)
