async def get_camera_feed(scenario):
    return (await scenario.manager.get(f"/cameras/{scenario.site.camera_id}")).json()


async def test_the_manual_has_three_categories(scenario):
    articles = (await scenario.manager.get("/manual?since=0")).json()["items"]

    assert {article["category"] for article in articles} == {"info", "response", "regulation"}


async def test_the_manual_has_no_changes_since_its_latest_version(scenario):
    version = (await scenario.manager.get("/manual")).json()["version"]

    assert (await scenario.manager.get(f"/manual?since={version}")).json()["items"] == []


async def test_a_camera_feed_links_to_the_last_snapshot(scenario):
    response = await scenario.create_client().get((await get_camera_feed(scenario))["snapshotUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_a_camera_feed_links_to_a_player_of_the_fake_stream(scenario):
    response = await scenario.create_client().get((await get_camera_feed(scenario))["streamUrl"])

    assert scenario.backend.addresses.get_stream_url() in response.text
