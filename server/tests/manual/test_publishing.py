import asyncio

import pytest

from bongsu.manual.publishing import update_bundled_articles
from bongsu.manual.sources import BUNDLED_DIRECTORY, load_sources


def list_slugs(manual):
    return [article["slug"] for article in manual["items"]]


async def run_bundled_update(context):
    async with context.session_factory.begin() as session:
        await update_bundled_articles(session, now=context.clock.now())


async def test_first_sync_returns_the_whole_guide(publish_directory, get_manual):
    await publish_directory()

    manual = await get_manual()

    assert list_slugs(manual) == ["lamps", "fire-response", "non-fire-response"]
    assert (manual["version"], manual["isSnapshot"]) == (1, True)


async def test_returns_the_requested_language(publish_directory, get_manual):
    await publish_directory()

    article = (await get_manual(language="ko"))["items"][0]

    assert (article["title"], article["bodyMarkdown"]) == ("제목", "본문")


async def test_language_defaults_to_the_users(publish_directory, client, factory):
    await publish_directory()
    user = await factory.create_user(language="ko")

    response = await client.get("/manual", headers=user.headers)

    assert response.json()["items"][0]["title"] == "제목"


async def test_later_sync_returns_only_the_edited_article(directory, publish_directory, get_manual):
    await publish_directory()
    original = (await get_manual())["items"][0]
    directory.write_article("info/1-lamps", title="Edited")
    await publish_directory()

    manual = await get_manual(since=1)

    assert manual["items"] == [original | {"title": "Edited", "version": 2}]


async def test_later_sync_reports_a_withdrawal(directory, publish_directory, get_manual):
    await publish_directory()
    directory.delete_article("info/1-lamps")
    await publish_directory()

    [article] = (await get_manual(since=1))["items"]

    assert (article["slug"], article["isWithdrawn"], article["bodyMarkdown"]) == ("lamps", True, "")


async def test_first_sync_omits_a_withdrawn_article(directory, publish_directory, get_manual):
    await publish_directory()
    directory.delete_article("info/1-lamps")
    await publish_directory()

    assert list_slugs(await get_manual()) == ["fire-response", "non-fire-response"]


async def test_republished_article_keeps_its_id(directory, publish_directory, get_manual):
    await publish_directory()
    original = (await get_manual())["items"][0]
    directory.delete_article("info/1-lamps")
    await publish_directory()
    directory.write_article("info/1-lamps")
    await publish_directory()

    assert (await get_manual(since=2))["items"] == [original | {"version": 3}]


async def test_unchanged_directory_keeps_the_version(publish_directory, get_manual):
    await publish_directory()
    await publish_directory()

    manual = await get_manual(since=1)

    assert (manual["items"], manual["version"], manual["isSnapshot"]) == ([], 1, False)


async def test_client_ahead_of_the_server_gets_a_snapshot(publish_directory, get_manual):
    await publish_directory()

    manual = await get_manual(since=7)

    assert (len(manual["items"]), manual["version"], manual["isSnapshot"]) == (3, 1, True)


async def test_concurrent_publishers_create_one_version(publish_directory):
    results = await asyncio.gather(publish_directory(), publish_directory())

    assert [result.version for result in results] == [1, 1]


async def test_bundled_update_fills_an_empty_database(context, get_manual):
    await run_bundled_update(context)

    assert len((await get_manual())["items"]) == len(load_sources(BUNDLED_DIRECTORY))


async def test_bundled_update_keeps_the_providers_articles(context, publish_directory, get_manual):
    await publish_directory()

    await run_bundled_update(context)

    assert (await get_manual(since=1))["items"] == []


async def test_requires_a_session(client):
    assert (await client.get("/manual")).status_code == 401


@pytest.mark.parametrize(
    ("field", "value"), [("since", -1), ("since", 10**30), ("since", "x"), ("language", "fr")]
)
async def test_names_an_invalid_parameter(client, user, field, value):
    response = await client.get("/manual", params={field: value}, headers=user.headers)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)
