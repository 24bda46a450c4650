from uuid import uuid4

import pytest


@pytest.fixture
async def article_ids(publish_directory, get_manual):
    await publish_directory()
    return [article["id"] for article in (await get_manual())["items"]]


async def add_bookmark(client, user, article_id):
    (await client.put(f"/bookmarks/{article_id}", headers=user.headers)).raise_for_status()


async def list_bookmarked_ids(client, user):
    response = await client.get("/bookmarks", headers=user.headers)
    return [bookmark["articleId"] for bookmark in response.json()["items"]]


async def test_bookmark_is_visible_in_another_session(client, factory, user, article_ids):
    await add_bookmark(client, user, article_ids[0])

    second_session = await factory.create_second_session(user)

    assert await list_bookmarked_ids(client, second_session) == [article_ids[0]]


async def test_bookmark_is_private(client, factory, user, article_ids):
    await add_bookmark(client, user, article_ids[0])

    assert await list_bookmarked_ids(client, await factory.create_user()) == []


async def test_adding_twice_stores_one_bookmark(client, user, article_ids):
    await add_bookmark(client, user, article_ids[0])
    await add_bookmark(client, user, article_ids[0])

    assert await list_bookmarked_ids(client, user) == [article_ids[0]]


async def test_lists_newest_first(client, clock, user, article_ids):
    for article_id in article_ids:
        clock.advance(seconds=1)
        await add_bookmark(client, user, article_id)

    assert await list_bookmarked_ids(client, user) == article_ids[::-1]


async def test_removal_affects_only_the_caller(client, factory, user, article_ids):
    other_user = await factory.create_user()
    await add_bookmark(client, user, article_ids[0])
    await add_bookmark(client, other_user, article_ids[0])

    await client.delete(f"/bookmarks/{article_ids[0]}", headers=user.headers)

    assert await list_bookmarked_ids(client, user) == []
    assert await list_bookmarked_ids(client, other_user) == [article_ids[0]]


async def test_removing_an_absent_bookmark_succeeds(client, user):
    assert (await client.delete(f"/bookmarks/{uuid4()}", headers=user.headers)).status_code == 204


async def test_unknown_article_is_not_found(client, user):
    assert (await client.put(f"/bookmarks/{uuid4()}", headers=user.headers)).status_code == 404
